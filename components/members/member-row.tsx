import { daysBetween } from '@bellwether/contract/days';
import type { Member, MemberStatus } from '@bellwether/contract/members/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useMemberWords } from '@/hooks/use-member-words';
import type { Tone } from '@/src/theme';

const STATUS_TONES: Record<MemberStatus | 'slipping', Tone> = {
  active: 'good',
  slipping: 'warning',
  recovered: 'good',
  frozen: 'accent',
  lapsed: 'muted',
  cancelled: 'bad',
};

interface Props {
  member: Member;
  today: string;
}

function LastContact({ member, today }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { doNotContact, dueOn, lastOutcome, lastContactOn, lastContactBy, lastContactByName } = member;
  const isDue = dueOn !== null && dueOn <= today;

  if (doNotContact)
    return (
      <Text variant="detail" tone="bad">
        {t('members.do_not_contact')}
      </Text>
    );
  if (!lastOutcome || !lastContactOn)
    // A regular needs no call.
    return member.status === 'active' && !member.slipping ? null : (
      <Text variant="detail" tone={isDue ? 'warning' : 'muted'}>
        {t('members.never_contacted')}
      </Text>
    );

  const outcome = `${t(`members.outcomes.${lastOutcome}`)} ${format.nearDay(lastContactOn, today)} · `;
  if (isDue) {
    return (
      <Text variant="detail">
        {outcome}
        <Text variant="detail" tone="warning">
          {t(lastOutcome === 'interested' ? 'members.call_back_today' : 'members.due_now')}
        </Text>
      </Text>
    );
  }
  return (
    <Text variant="detail">
      {outcome}
      {lastContactBy === me.id
        ? t('members.by_you')
        : t('members.by', { name: lastContactByName?.split(' ')[0] })}
    </Text>
  );
}

export function MemberRow({
  member,
  today,
  ...row
}: Props & { isSelected?: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useMemberWords();
  const { name, lastVisit, frozenUntil, slipping } = member;
  const status = slipping ? 'slipping' : member.status;
  const visit = lastVisit
    ? t('members.last_visit_ago', { count: Math.max(daysBetween(lastVisit, today), 0) })
    : t('members.no_visit');
  const thaw =
    status === 'frozen' && frozenUntil
      ? ` · ${t('members.back_on', { day: format.nearDay(frozenUntil, today) })}`
      : '';
  return (
    <Row
      {...row}
      title={name}
      detail={slipping ? words.slipping(slipping) : visit + thaw}
      leading={<Avatar name={name} />}
      trailing={<Badge label={t(`members.statuses.${status}`)} tone={STATUS_TONES[status]} />}
    >
      <LastContact member={member} today={today} />
    </Row>
  );
}
