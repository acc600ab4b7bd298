import type { CoverageRequest } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import type { Tone } from '@/src/theme';
import { CoverageActions } from './coverage-actions';
import { RequestCard } from './request-card';

const TONES: Record<CoverageRequest['state'], Tone> = {
  open: 'warning',
  claimed: 'accent',
  approved: 'good',
  cancelled: 'muted',
};

export function CoverageCard({ request }: { request: CoverageRequest }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const { shift, state, cover } = request;
  const job = words.job(shift.role);
  return (
    <RequestCard
      person={request.requester}
      lines={[words.when(shift), request.isSickCall ? t('schedule.coverage.sick_call_detail', { job }) : job]}
      status={{ label: t(`schedule.coverage.states.${state}`), tone: TONES[state] }}
    >
      {state === 'approved' && cover && (
        <Text variant="control">{t('schedule.coverage.covered_by', { name: cover.name })}</Text>
      )}
      {shift.coverage?.id === request.id && <CoverageActions shift={shift} />}
    </RequestCard>
  );
}
