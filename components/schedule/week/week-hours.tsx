import type { Week } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useScheduleWords } from '@/hooks/use-schedule-words';

export function WeekHours({ hours, isOvertime }: Week['people'][number]): ReactElement | null {
  const { t } = useTranslation();
  const words = useScheduleWords();
  if (hours === null) return null;
  return (
    <Text variant="detail" tone={isOvertime ? 'warning' : 'muted'}>
      {isOvertime ? t('schedule.hours.overtime', { hours: words.hours(hours) }) : words.hours(hours)}
    </Text>
  );
}
