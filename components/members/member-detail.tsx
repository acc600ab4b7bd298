import { getMember, listContactLogs, listMembers, updateMember } from '@bellwether/contract/members/routes';
import type { ContactLog, ContactMethod, Member } from '@bellwether/contract/members/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Attachments } from '@/components/files/attachments';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Facts } from '@/components/ui/facts';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { Loaded, NoAccess } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';
import { useCan, useMe } from '@/hooks/use-me';
import { useListedRecord, usePages, type Pages } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { capitalize } from '@/src/utils/format';
import { ContactHistory } from './contact-history';
import { LogContactSheet } from './log-contact-sheet';
import { ReachButtons } from './reach-buttons';

function MemberProfile({ member, logs }: { member: Member; logs: Pages<ContactLog> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, locationId, name, plan, dues, joinedOn, dueOn, doNotContact } = member;
  const location = useMe().locations.find((each) => each.id === locationId);
  const mayLog = useCan('contacts.log', locationId);
  const mayManage = useCan('contacts.manage', locationId);
  const update = useWrite(updateMember);
  const [logging, setLogging] = useState<ContactMethod>();
  if (!location) return <NoAccess />;

  const { today, currency } = location;
  const dayOf = (day: string | null): string | null => day && capitalize(format.nearDay(day, today));
  const isDue = dueOn !== null && dueOn <= today;
  const since =
    joinedOn && t('members.since', { month: format.day(joinedOn, { month: 'short', year: 'numeric' }) });

  return (
    <Screen
      title={name}
      subtitle={[plan, dues !== null && format.money(dues, currency), since].filter(Boolean).join(' · ')}
      leading={<Avatar name={name} size={56} />}
      footer={
        mayLog && (
          <Button
            icon="add-circle-outline"
            label={t('members.log_contact')}
            onPress={() => setLogging('call')}
          />
        )
      }
    >
      {doNotContact ? (
        <Banner tone="bad" icon="ban" message={t('members.asked_not_to')} />
      ) : (
        mayLog && <ReachButtons member={member} onReach={setLogging} />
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
      {logging && (
        <LogContactSheet
          member={member}
          method={logging}
          today={today}
          onClose={() => setLogging(undefined)}
        />
      )}
    </Screen>
  );
}

export function MemberDetail({ id }: { id: string }): ReactElement {
  const member = useListedRecord(getMember, listMembers, id);
  const logs = usePages(listContactLogs, { memberId: id });
  return (
    <Loaded query={member} isInset>
      {(loaded) => <MemberProfile member={loaded} logs={logs} />}
    </Loaded>
  );
}
