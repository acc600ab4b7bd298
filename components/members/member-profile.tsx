import type { Location } from '@bellwether/contract/locations/schemas';
import { listContactLogs, updateMember } from '@bellwether/contract/members/routes';
import type { ContactLog, ContactMethod, Member } from '@bellwether/contract/members/schemas';
import { getCallSettings } from '@bellwether/contract/today/routes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Attachments, useAttachments } from '@/components/files/attachments';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { Facts } from '@/components/ui/facts';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { Screen } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';
import { useCan, useCurrentLocation } from '@/hooks/use-me';
import { useMemberWords } from '@/hooks/use-member-words';
import { usePages, useRead, type Pages } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { capitalize } from '@/src/utils/format';
import { ContactHistory } from './contact-history';
import { ReachButtons } from './reach-buttons';

interface Props {
  member: Member;
  location: Location;
  logs: Pages<ContactLog>;
  /** Stands first, under the name. */
  notice?: ReactNode;
  /** How to log a contact, for those who may. */
  footer: ReactNode;
  onReach: (method: ContactMethod) => void;
}

/** Fetches the rest of a profile beside its member rather than after them. */
export function useProfileParts(memberId: string): Pick<Props, 'logs'> {
  const locationId = useCurrentLocation()?.id ?? '';
  useRead(getCallSettings, { locationId }, { enabled: useCan('contacts.log') && locationId !== '' });
  useAttachments('member', memberId);
  return { logs: usePages(listContactLogs, { memberId }) };
}

export function MemberProfile({ member, location, logs, notice, footer, onReach }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useMemberWords();
  const { id, locationId, name, plan, joinedOn, dueOn, doNotContact, slipping } = member;
  const mayLog = useCan('contacts.log', locationId);
  const mayManage = useCan('contacts.manage', locationId);
  const update = useWrite(updateMember);

  const { today, currency } = location;
  const dayOf = (day: string | null): string | null => day && capitalize(format.nearDay(day, today));
  const isDue = dueOn !== null && dueOn <= today;
  const since =
    joinedOn && t('members.since', { month: format.day(joinedOn, { month: 'short', year: 'numeric' }) });

  return (
    <Screen
      title={name}
      subtitle={[plan, words.dues(member, currency), since].filter(Boolean).join(' · ')}
      leading={<Avatar name={name} size={56} />}
      footer={mayLog && footer}
    >
      {notice}
      {slipping && <Banner tone="warning" icon="trending-down" message={words.slipping(slipping)} />}
      {doNotContact ? (
        <Banner tone="bad" icon="ban" message={t('members.asked_not_to')} />
      ) : (
        mayLog && <ReachButtons member={member} location={location} onReach={onReach} />
      )}
      <Facts
        facts={[
          { label: t('members.status'), value: t(`members.statuses.${member.status}`) },
          { label: t('members.last_visit'), value: dayOf(member.lastVisit) ?? t('members.none_known') },
          { label: t('members.frozen_until'), value: dayOf(member.frozenUntil) },
          {
            label: t('members.next_follow_up'),
            value: dayOf(isDue ? today : dueOn),
            tone: isDue ? 'warning' : 'plain',
          },
          { label: t('members.phone'), value: member.phone },
          { label: t('members.email'), value: member.email },
        ]}
      />
      {mayLog && (
        <SwitchField
          label={t('members.do_not_contact')}
          hint={t('members.do_not_contact_hint')}
          value={doNotContact}
          onChange={(value) => update.run({ id, doNotContact: value })}
        />
      )}
      <ContactHistory memberId={id} logs={logs} today={today} />
      <Attachments
        ownerType="member"
        ownerId={id}
        locationId={locationId}
        mayAttach={mayLog}
        mayManage={mayManage}
      />
    </Screen>
  );
}
