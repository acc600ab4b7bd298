import { saveAvailability } from '@bellwether/contract/schedule/routes';
import { WeeklyHours } from '@bellwether/contract/schedule/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { onEachDay, TimeRangeFields, Weekdays, WeekdaysField } from '../fields';
import { withoutEntry, type GridChoice } from '../weekday-grid';

const HoursOnDays = WeeklyHours.omit({ weekday: true }).extend({ weekdays: Weekdays });
const MIDNIGHT = '00:00';

interface Props {
  unavailable: WeeklyHours[];
  chosen: GridChoice<WeeklyHours>;
  firstWeekday: number;
  onClose: () => void;
}

export function UnavailableSheet({ unavailable, chosen, firstWeekday, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(saveAvailability);
  const others = withoutEntry(unavailable, chosen);
  const { start = MIDNIGHT, end = MIDNIGHT } = chosen.entry ?? {};
  const [isAllDay, setIsAllDay] = useState(start === MIDNIGHT && end === MIDNIGHT);
  const form = useSchemaForm({
    schema: HoursOnDays,
    defaults: { start, end, weekdays: [chosen.weekday] },
    save: (values) => write.send({ unavailable: [...others, ...onEachDay(values)] }).then(onClose),
  });

  function handleAllDay(isOn: boolean): void {
    setIsAllDay(isOn);
    form.field('start').onChange(isOn ? MIDNIGHT : '09:00');
    form.field('end').onChange(isOn ? MIDNIGHT : '17:00');
  }

  return (
    <FormSheet form={form} title={t('schedule.availability.when')} onClose={onClose}>
      <WeekdaysField firstWeekday={firstWeekday} {...form.field('weekdays')} />
      <SwitchField label={t('schedule.availability.all_day')} value={isAllDay} onChange={handleAllDay} />
      {!isAllDay && <TimeRangeFields start={form.field('start')} end={form.field('end')} />}
      {chosen.entry && (
        <ConfirmButton
          label={t('common.delete')}
          title={t('schedule.availability.delete_title')}
          message={t('schedule.availability.delete_message')}
          onConfirm={() => write.run({ unavailable: others }, onClose)}
        />
      )}
    </FormSheet>
  );
}
