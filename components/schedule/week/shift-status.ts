import type { Shift } from '@bellwether/contract/schedule/schemas';
import type { TFunction } from 'i18next';
import type { TimeBlockProps } from '../time-block';

/** What sets a shift apart from one that is simply published. */
export function statusOf({ state, coverage, hasEnded }: Shift, t: TFunction): TimeBlockProps['status'] {
  if (state === 'draft') return { label: t('schedule.status.draft'), tone: 'muted' };
  if (state === 'open')
    return hasEnded
      ? { label: t('schedule.status.unfilled'), tone: 'muted' }
      : { label: t('schedule.status.open'), tone: 'warning' };
  if (coverage && !hasEnded)
    return { label: t(`schedule.coverage.states.${coverage.state}`), tone: 'warning' };
  return state === 'covered' ? { label: t('schedule.coverage.states.approved'), tone: 'good' } : undefined;
}

export function lookOf({ state, assigneeId, hasEnded }: Shift, viewerId: string): TimeBlockProps['look'] {
  if (state === 'draft') return 'draft';
  if (state === 'open') return hasEnded ? 'away' : 'open';
  return assigneeId === viewerId ? 'own' : 'plain';
}

export function holderOf({ assignee, state }: Shift, t: TFunction): string {
  return assignee?.name ?? t(state === 'open' ? 'schedule.shift.open' : 'schedule.shift.unassigned');
}
