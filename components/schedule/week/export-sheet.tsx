import { shiftDay } from '@bellwether/contract/days';
import { exportHours } from '@bellwether/contract/schedule/routes';
import { DaysAtLocation, type WeekAtLocation } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useDownload } from '@/hooks/use-files';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { DayRangeFields } from '../fields';

export function ExportSheet({
  week: { locationId, weekStart },
  onClose,
}: {
  week: WeekAtLocation;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const download = useDownload();
  const form = useSchemaForm({
    schema: DaysAtLocation,
    defaults: { locationId, from: weekStart, to: shiftDay(weekStart, 6) },
    save: async (days) => download.openExport(exportHours, days, t('schedule.hours.file_name', days)),
  });
  return (
    <Sheet
      title={t('schedule.hours.export')}
      subtitle={t('schedule.hours.export_explanation')}
      onClose={onClose}
      footer={
        <Button
          icon="download-outline"
          label={t('common.export_csv')}
          isBusy={download.isPending}
          onPress={form.submit}
        />
      }
    >
      <DayRangeFields from={form.field('from')} to={form.field('to')} />
    </Sheet>
  );
}
