import type { Location } from '@bellwether/contract/locations/schemas';
import { getMember } from '@bellwether/contract/members/routes';
import type { ContactMethod, ContactOutcome, Member } from '@bellwether/contract/members/schemas';
import type { Call } from '@bellwether/contract/today/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberProfile, useProfileParts } from '@/components/members/member-profile';
import { Banner } from '@/components/ui/banner';
import { Loaded } from '@/components/ui/loaded';
import { Stack } from '@/components/ui/stack';
import { useNavigation } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';
import { CallOutcomes } from './call-outcomes';
import { REASON_LOOKS, useWhyCall } from './call-reason';

interface Props {
  memberId: string;
  /** Null once it has left the list. The member stays, or the next tap would log someone else. */
  call: Call | null | undefined;
  location: Location;
  callsLeft: number;
  onNext: () => void;
}

interface Logged {
  member: Member;
  outcome: ContactOutcome;
}

function OneCall({
  memberId,
  call,
  location,
  callsLeft,
  onNext,
  onLogged,
}: Props & { onLogged: (logged: Logged) => void }): ReactElement {
  const { t } = useTranslation();
  const whyCall = useWhyCall(location.today);
  const query = useRead(getMember, { id: memberId });
  const { logs } = useProfileParts(memberId);
  const [method, setMethod] = useState<ContactMethod>('call');
  const lastNote = call?.lastOutcome && logs.data?.find(({ voidedAt }) => !voidedAt)?.note;
  const notice =
    call === null ? (
      <Banner tone="warning" icon="information-circle" message={t('today.calls.gone')} />
    ) : (
      call && (
        <Banner {...REASON_LOOKS[call.reason]} message={whyCall(call)} detail={lastNote && `“${lastNote}”`} />
      )
    );
  return (
    <Loaded query={{ ...query, data: query.data ?? call ?? undefined }} isInset>
      {(member) => (
        <MemberProfile
          member={member}
          location={location}
          logs={logs}
          notice={notice}
          onReach={setMethod}
          footer={
            <CallOutcomes
              member={member}
              method={method}
              today={location.today}
              callsLeft={callsLeft}
              onLogged={(outcome) => onLogged({ member, outcome })}
              onSkip={onNext}
            />
          }
        />
      )}
    </Loaded>
  );
}

/** Who to call and why, with one tap for the outcome. The last log stays in reach, in case that tap was wrong. */
export function CallStep(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [last, setLast] = useState<Logged>();

  function handleLogged(logged: Logged): void {
    setLast(logged);
    props.onNext();
  }

  return (
    <Stack grow>
      {last && last.member.id !== props.memberId && (
        <Banner
          isFlush
          tone="good"
          icon="checkmark-circle"
          message={`${last.member.name}: ${t(`members.outcomes.${last.outcome}`)}`}
          action={{
            label: t('members.review'),
            onPress: () => navigation.navigate('Member', { id: last.member.id }),
          }}
        />
      )}
      <OneCall key={props.memberId} {...props} onLogged={handleLogged} />
    </Stack>
  );
}
