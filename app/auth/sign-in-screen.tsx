import { signIn } from '@bellwether/contract/auth/routes';
import { Credentials } from '@bellwether/contract/auth/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '@/components/auth/credential-fields';
import { ForgotPasswordSheet } from '@/components/auth/forgot-password-sheet';
import { WelcomeFrame } from '@/components/auth/welcome-frame';
import { Button } from '@/components/ui/button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import { useSheet } from '@/hooks/use-sheet';
import { useServerAddressStore } from '@/src/store/server-address';
import { keepSession } from '@/src/store/session';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, hasBuiltInAddress } = useServices();
  const forgot = useSheet();
  const form = useSchemaForm({
    schema: Credentials,
    defaults: { email: '', password: '' },
    failureField: 'password',
    save: async (credentials) => keepSession(await api.call(signIn, credentials)),
  });

  return (
    <WelcomeFrame
      form={form}
      title={t('common.app_name')}
      message={t('auth.tagline')}
      submitLabel={t('auth.sign_in')}
      links={
        <>
          <Button kind="quiet" label={t('auth.forgot')} onPress={forgot.open} />
          {!hasBuiltInAddress && (
            <Button
              kind="quiet"
              label={t('auth.change_server')}
              onPress={() => useServerAddressStore.setState({ address: null })}
            />
          )}
        </>
      }
    >
      <EmailField {...form.field('email')} />
      <PasswordField {...form.field('password')} />
      {forgot.isOpen && <ForgotPasswordSheet email={form.values.email} onClose={forgot.close} />}
    </WelcomeFrame>
  );
}
