import { InviteAcceptance } from '@bellwether/contract/auth/schemas';
import { acceptInvite } from '@bellwether/contract/people/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/components/auth/credential-fields';
import { WelcomeFrame } from '@/components/auth/welcome-frame';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/fields/text-field';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import { replaceSession } from '@/src/api/create-api';

export default function AcceptInviteScreen({
  code,
  onFinish,
}: {
  code: string;
  onFinish: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useSchemaForm({
    schema: InviteAcceptance,
    defaults: { code, name: '', password: '' },
    failureField: 'password',
    async save(acceptance) {
      replaceSession(api, await api.call(acceptInvite, acceptance));
      onFinish();
    },
  });
  return (
    <WelcomeFrame
      form={form}
      title={t('auth.invite_title')}
      message={t('auth.invite_message')}
      submitLabel={t('auth.join')}
      links={<Button kind="quiet" label={t('auth.have_account')} onPress={onFinish} />}
    >
      <TextField
        label={t('auth.your_name')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('name')}
      />
      <NewPasswordField {...form.field('password')} />
    </WelcomeFrame>
  );
}
