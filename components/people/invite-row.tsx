import { resendInvite, revokeInvite } from '@bellwether/contract/people/routes';
import type { PendingInvite } from '@bellwether/contract/people/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLocationNames } from '@/hooks/use-me';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';

const TONES = { queued: 'muted', sent: 'accent', failed: 'bad', expired: 'warning' } as const;

export function InviteRow({
  invite: { id, email, role, locationIds, mailState, isLive, expiresAt },
}: {
  invite: PendingInvite;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const resend = useWrite(resendInvite);
  const revoke = useWrite(revokeInvite);
  const sheet = useSheet();
  const state = isLive ? mailState : 'expired';
  const detail = [t(`common.roles.${role}`), useLocationNames(locationIds)].filter(Boolean).join(' · ');
  return (
    <>
      <Row
        icon="mail"
        title={email}
        detail={detail}
        trailing={<Badge label={t(`people.invite_states.${state}`)} tone={TONES[state]} />}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={email} subtitle={detail} onClose={sheet.close}>
          <Text tone="muted">{t(`people.invite_notes.${state}`, { until: format.instant(expiresAt) })}</Text>
          <Button
            label={t('people.resend')}
            isBusy={resend.isPending}
            onPress={() => resend.run({ id }, sheet.close)}
          />
          <ConfirmButton
            label={t('people.revoke')}
            title={t('people.revoke_title')}
            message={t('people.revoke_message')}
            onConfirm={() => revoke.run({ id }, sheet.close)}
          />
        </Sheet>
      )}
    </>
  );
}
