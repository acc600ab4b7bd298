import type { Dues, Member } from '@bellwether/contract/members/schemas';
import { useTranslation } from 'react-i18next';
import { useFormat } from './use-format';

interface MemberWords {
  /** "$159 a month", or just the amount while the plan has no billing period. */
  dues: (member: Pick<Member, 'dues' | 'billingPeriod'>, currency: string) => string | null;
  /** "$1,272 a month + $90" */
  sumOfDues: (dues: Dues, currency: string) => string;
  /** "Came 3 times a week, none for 12 days" */
  slipping: (evidence: NonNullable<Member['slipping']>) => string;
}

export function useMemberWords(): MemberWords {
  const { t } = useTranslation();
  const format = useFormat();

  const dues: MemberWords['dues'] = (member, currency) => {
    if (member.dues === null) return null;
    const amount = format.money(member.dues, currency);
    return member.billingPeriod ? t(`members.dues_each.${member.billingPeriod}`, { amount }) : amount;
  };

  return {
    dues,
    sumOfDues: ({ monthlyDues, otherDues }, currency) =>
      [
        monthlyDues !== 0 && dues({ dues: monthlyDues, billingPeriod: 'month' }, currency),
        (otherDues !== 0 || monthlyDues === 0) && format.money(otherDues, currency),
      ]
        .filter(Boolean)
        .join(' + '),
    slipping: ({ usualVisitsPerWeek, daysAway }) =>
      t('members.evidence', { count: Math.round(usualVisitsPerWeek), days: daysAway }),
  };
}
