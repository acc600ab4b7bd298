import { publishWeek } from '@bellwether/contract/schedule/routes';
import type { Week, WeekAtLocation } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteButton } from '@/components/ui/write-button';

export function countDrafts(week: Week | undefined): number {
  return week?.shifts.filter(({ state }) => state === 'draft').length ?? 0;
}

interface Props {
  week: WeekAtLocation;
  drafts: number;
  onDone?: () => void;
}

export function PublishButton({ week, drafts, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <WriteButton
      label={t('schedule.week.publish', { count: drafts })}
      route={publishWeek}
      input={week}
      confirmation={t('schedule.week.published')}
      onDone={onDone}
    />
  );
}
