import type { TrainingModule } from '@bellwether/contract/education/schemas';
import type { TFunction } from 'i18next';
import type { IconName } from '@/src/navigation';
import type { Tone } from '@/src/theme';
import type { Format } from '@/src/utils/format';
import type { Standing } from './use-training';

/** What most needs a manager has the highest `urgency`. */
export const STATUSES = {
  waiting: { tone: 'accent', icon: 'hourglass', urgency: 4 },
  expired: { tone: 'bad', icon: 'close-circle', urgency: 3 },
  expiring: { tone: 'warning', icon: 'alert-circle', urgency: 2 },
  to_do: { tone: 'muted', icon: 'ellipse-outline', urgency: 1 },
  done: { tone: 'good', icon: 'checkmark-circle', urgency: 0 },
} satisfies Record<Standing['status'], { tone: Tone; icon: IconName; urgency: number }>;

export function describeTerms({ credits, validMonths }: TrainingModule, t: TFunction): string {
  const earns = t('education.credits', { count: credits });
  return validMonths ? `${earns} · ${t('education.every_months', { count: validMonths })}` : earns;
}

/** The date that matters most. */
export function describeDate(
  { confirmed, waiting, today }: Standing,
  t: TFunction,
  format: Format,
): string | undefined {
  const expiresOn = !waiting && confirmed?.expiresOn;
  if (expiresOn)
    return t(expiresOn < today ? 'education.expired_on' : 'education.expires_on', {
      day: format.nearDay(expiresOn, today),
    });
  const latest = waiting ?? confirmed;
  return latest && t('education.done_on', { day: format.nearDay(latest.completedOn, today) });
}
