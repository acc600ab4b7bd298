import { saveScheduleSettings } from '@bellwether/contract/schedule/routes';
import { ScheduleSettings } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/ui/fields/number-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

export function OvertimeSheet({
  settings,
  onClose,
}: {
  settings: ScheduleSettings;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(saveScheduleSettings);
  const form = useSchemaForm({
    schema: ScheduleSettings,
    defaults: settings,
    save: (values) => write.send(values).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('schedule.team.overtime')} onClose={onClose}>
      <NumberField
        autoFocus
        label={t('schedule.team.overtime_hours')}
        hint={t('schedule.team.overtime_hint')}
        {...form.field('overtimeHours')}
      />
    </FormSheet>
  );
}
