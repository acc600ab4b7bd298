import { signOut } from '@bellwether/contract/auth/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm';
import { useServices } from '@/hooks/use-services';
import { leaveDevice } from '@/src/store/leave-device';
import { useOutboxStore } from '@/src/store/outbox';
import { currentSession } from '@/src/store/session';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const unsent = useOutboxStore((outbox) => outbox.entries);

  function handleSignOut(): void {
    const refreshToken = currentSession()?.refreshToken ?? '';
    // The device forgets the session even when the server can't be told.
    void Promise.allSettled([api.call(signOut, { refreshToken })]);
    leaveDevice();
  }

  const button = { kind: 'secondary', icon: 'log-out-outline', label: t('auth.sign_out') } as const;
  if (unsent.length === 0) return <Button {...button} onPress={handleSignOut} />;
  return (
    <ConfirmButton
      {...button}
      title={t('auth.unsent_title')}
      message={t('auth.unsent_message', { count: unsent.length })}
      onConfirm={handleSignOut}
    />
  );
}
