import { confirmReset } from '@bellwether/contract/auth/routes';
import { PasswordReset } from '@bellwether/contract/auth/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/components/auth/credential-fields';
import { WelcomeFrame } from '@/components/auth/welcome-frame';
import { Button } from '@/components/ui/button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import { replaceSession } from '@/src/api/create-api';

export default function ResetPasswordScreen({
  code,
  onFinish,
}: {
  code: string;
  onFinish: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useSchemaForm({
    schema: PasswordReset,
    defaults: { code, password: '' },
    failureField: 'password',
    async save(reset) {
      replaceSession(api, await api.call(confirmReset, reset));
      onFinish();
    },
  });
  return (
    <WelcomeFrame
      form={form}
      title={t('auth.reset_title')}
      message={t('auth.reset_message')}
      submitLabel={t('auth.set_password')}
      links={<Button kind="quiet" label={t('auth.back_to_sign_in')} onPress={onFinish} />}
    >
      <NewPasswordField {...form.field('password')} />
    </WelcomeFrame>
  );
}
