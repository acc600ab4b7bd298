import { getMember, listMembers } from '@bellwether/contract/members/routes';
import type { ContactMethod, Member } from '@bellwether/contract/members/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Loaded, NoAccess } from '@/components/ui/loaded';
import { useMe } from '@/hooks/use-me';
import { useListedRecord } from '@/hooks/use-read';
import { LogContactSheet } from './log-contact-sheet';
import { MemberProfile, useProfileParts } from './member-profile';

export function MemberDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { locations } = useMe();
  const query = useListedRecord(getMember, listMembers, id);
  const { logs } = useProfileParts(id);
  const [method, setMethod] = useState<ContactMethod>();

  function renderMember(member: Member): ReactElement {
    const location = locations.find((each) => each.id === member.locationId);
    if (!location) return <NoAccess />;
    return (
      <>
        <MemberProfile
          member={member}
          location={location}
          logs={logs}
          onReach={setMethod}
          footer={
            <Button
              icon="add-circle-outline"
              label={t('members.log_contact')}
              onPress={() => setMethod('call')}
            />
          }
        />
        {method && (
          <LogContactSheet
            member={member}
            chosen={{ method }}
            today={location.today}
            onClose={() => setMethod(undefined)}
          />
        )}
      </>
    );
  }

  return (
    <Loaded query={query} isInset>
      {renderMember}
    </Loaded>
  );
}
