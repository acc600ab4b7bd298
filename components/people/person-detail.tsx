import {
  deactivatePerson,
  deleteMembership,
  getTeammate,
  listRoleDefaults,
  listTeammates,
  reactivatePerson,
} from '@bellwether/contract/people/routes';
import { mayManage } from '@bellwether/contract/people/rules';
import type { Membership, RoleDefault, Teammate } from '@bellwether/contract/people/schemas';
import { can } from '@bellwether/contract/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmButton, ConfirmSheet } from '@/components/ui/confirm';
import { Loaded } from '@/components/ui/loaded';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen, Section } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { useListedRecord, useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { AddMembershipSheet } from './add-membership-sheet';
import { MembershipSheet } from './membership-sheet';

interface Props {
  person: Teammate;
  roleDefaults: RoleDefault[] | undefined;
}

function MembershipRow({
  person: { name },
  roleDefaults,
  membership,
}: Props & { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const remove = useWrite(deleteMembership);
  const sheet = useSheet();
  const isEditable = mayManage(useMe(), membership);
  const { id, role, locationName, permissions, withheld } = membership;
  const detail = [
    t(`common.roles.${role}`),
    permissions.length > 0 && t('people.granted', { count: permissions.length }),
    withheld.length > 0 && t('people.withheld', { count: withheld.length }),
  ];
  return (
    <>
      <Row
        icon={role === 'admin' ? 'shield-checkmark' : 'business'}
        title={locationName ?? t('locations.all')}
        detail={detail.filter(Boolean).join(' · ')}
        hasChevron={isEditable}
        onPress={isEditable ? sheet.open : undefined}
      />
      {sheet.isOpen && role === 'admin' && (
        <ConfirmSheet
          title={t('people.unadmin_title', { name })}
          message={t('people.unadmin_message')}
          confirmLabel={t('people.remove')}
          onConfirm={() => remove.run({ id })}
          onClose={sheet.close}
        />
      )}
      {sheet.isOpen && role !== 'admin' && roleDefaults && (
        <MembershipSheet
          name={name}
          membership={membership}
          roleDefaults={roleDefaults}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function Person({ person, roleDefaults }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const deactivate = useWrite(deactivatePerson);
  const reactivate = useWrite(reactivatePerson);
  const sheet = useSheet();
  const { id, name, email, photoUrl, memberships } = person;
  const isActive = person.deactivatedAt === null;
  const elsewhere = me.locations.filter(
    (location) =>
      can(me, 'team.manage', location.id) &&
      memberships.every(({ locationId }) => locationId !== location.id),
  );

  return (
    <Screen title={name} subtitle={email} leading={<Avatar name={name} photoUrl={photoUrl} size={56} />}>
      {!isActive && (
        <Banner
          tone="warning"
          icon="pause-circle"
          message={t('people.is_deactivated')}
          action={me.isAdmin && { label: t('people.reactivate'), onPress: () => reactivate.run({ id }) }}
        />
      )}
      <Section
        title={t('people.access')}
        action={
          isActive &&
          (me.isAdmin || elsewhere.length > 0) && (
            <Button kind="quiet" icon="add" label={t('people.add_access')} onPress={sheet.open} />
          )
        }
      >
        {memberships.length === 0 ? (
          <Text tone="muted">{t('people.no_location')}</Text>
        ) : (
          <RowGroup>
            {memberships.map((membership) => (
              <MembershipRow
                key={membership.id}
                person={person}
                roleDefaults={roleDefaults}
                membership={membership}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {isActive && me.isAdmin && id !== me.id && (
        <ConfirmButton
          label={t('people.deactivate')}
          title={t('people.deactivate_title', { name })}
          message={t('people.deactivate_message')}
          onConfirm={() => deactivate.run({ id })}
        />
      )}
      {sheet.isOpen && <AddMembershipSheet person={person} locations={elsewhere} onClose={sheet.close} />}
    </Screen>
  );
}

export function PersonDetail({ id }: { id: string }): ReactElement {
  const query = useListedRecord(getTeammate, listTeammates, id);
  const roleDefaults = useRead(listRoleDefaults, {}).data?.items;
  return (
    <Loaded query={query} isInset>
      {(person) => <Person person={person} roleDefaults={roleDefaults} />}
    </Loaded>
  );
}
