import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm';
import { useServices } from '@/hooks/use-services';
import { revokeSession } from '@/src/api/create-api';
import { leaveDevice } from '@/src/store/leave-device';
import { useOutboxStore } from '@/src/store/outbox';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const unsent = useOutboxStore((outbox) => outbox.entries);

  function handleSignOut(): void {
    revokeSession(api);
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
