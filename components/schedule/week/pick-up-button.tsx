import { can, type Rights } from '@bellwether/contract/permissions';
import { pickUpShift } from '@bellwether/contract/schedule/routes';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui/button';
import { WriteButton } from '@/components/ui/write-button';

export function mayPickUp(rights: Rights, { state, hasEnded, obstacle, locationId }: Shift): boolean {
  return state === 'open' && !hasEnded && !obstacle && can(rights, 'schedule.request', locationId);
}

interface Props {
  shift: Shift;
  kind?: ButtonProps['kind'];
  onDone?: () => void;
}

export function PickUpButton({ shift, kind, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <WriteButton
      kind={kind}
      label={t('schedule.shift.pick_up')}
      route={pickUpShift}
      input={{ id: shift.id }}
      confirmation={t('schedule.shift.picked_up')}
      onDone={onDone}
    />
  );
}
