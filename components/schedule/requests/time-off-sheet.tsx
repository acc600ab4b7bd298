import { shiftDay } from '@bellwether/contract/days';
import type { Location } from '@bellwether/contract/locations/schemas';
import { can } from '@bellwether/contract/permissions';
import { requestTimeOff } from '@bellwether/contract/schedule/request-routes';
import { NewTimeOff } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useMe } from '@/hooks/use-me';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { showConfirmation } from '@/src/utils/toast';
import { DayRangeFields } from '../fields';

interface Props {
  location: Location;
  onSent: () => void;
  onClose: () => void;
}

export function TimeOffSheet({ location, onSent, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { locations, grants } = useMe();
  const write = useWrite(requestTimeOff);
  const tomorrow = shiftDay(location.today, 1);
  const workplaces = locations.filter(
    ({ id }) => id === location.id || can({ isAdmin: false, grants }, 'schedule.request', id),
  );
  const form = useSchemaForm({
    schema: NewTimeOff,
    defaults: { locationId: location.id, from: tomorrow, to: tomorrow, reason: '', everywhere: true },
    async save(values) {
      await write.send(values);
      onClose();
      onSent();
      showConfirmation(t('schedule.time_off.sent'));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('schedule.time_off.request')}
      subtitle={t('schedule.time_off.goes_to', { names: workplaces.map(({ name }) => name).join(', ') })}
      submitLabel={t('schedule.time_off.send')}
      onClose={onClose}
    >
      <DayRangeFields earliestDay={location.today} from={form.field('from')} to={form.field('to')} />
      <TextField
        multiline
        label={t('schedule.time_off.reason')}
        hint={t('schedule.time_off.reason_hint')}
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
