import { listInvites, listTeammates } from '@bellwether/contract/people/routes';
import type { Teammate } from '@bellwether/contract/people/schemas';
import { Role } from '@bellwether/contract/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteRow } from '@/components/people/invite-row';
import { InviteSheet } from '@/components/people/invite-sheet';
import { PersonDetail } from '@/components/people/person-detail';
import { Avatar } from '@/components/ui/avatar';
import { ChipTabs } from '@/components/ui/chips';
import { AddButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { ListScreen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { SplitView } from '@/components/ui/split-view';
import { useMe } from '@/hooks/use-me';
import { useSelection } from '@/hooks/use-navigation';
import { usePages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';

const SHELVES = ['active', 'invited', 'deactivated'] as const;

function PersonRow({ person: { id, name, photoUrl, memberships } }: { person: Teammate }): ReactElement {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection('Person');
  const places = Role.options.flatMap((role) => {
    const held = memberships.filter((membership) => membership.role === role);
    return held.length === 0
      ? []
      : [t(`common.roles.${role}`), held.map(({ locationName }) => locationName).join(', ')];
  });
  return (
    <Row
      hasChevron
      title={name}
      detail={places.filter(Boolean).join(' · ') || t('people.no_location')}
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      isSelected={id === selectedId}
      onPress={() => select(id)}
    />
  );
}

function PeopleList(): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('active');
  const [search, setSearch] = useState<string>();
  const people = usePages(listTeammates, { search, deactivated: shelf === 'deactivated' });
  const invites = usePages(listInvites, { search });
  const sheet = useSheet();
  const invite = { label: t('people.invite'), onPress: sheet.open };

  return (
    <ListScreen
      title={t(isAdmin ? 'people.title' : 'people.team')}
      subtitle={t('people.menu_detail')}
      actions={<AddButton {...invite} />}
      toolbar={
        <>
          <ChipTabs
            options={SHELVES.filter((value) => isAdmin || value !== 'deactivated').map((value) => ({
              value,
              label: t(`people.shelves.${value}`),
            }))}
            value={shelf}
            onChange={setShelf}
          />
          <SearchBox label={t('common.search_people')} onSearch={setSearch} />
        </>
      }
    >
      {shelf === 'invited' ? (
        <PagedList
          pages={invites}
          empty={{ icon: 'mail-outline', title: t('people.no_invites'), action: invite }}
          renderItem={(pending) => <InviteRow invite={pending} />}
        />
      ) : (
        <PagedList
          pages={people}
          empty={
            search || shelf === 'active'
              ? { icon: 'search', title: t('common.no_matches') }
              : {
                  icon: 'people-outline',
                  title: t('people.none_deactivated'),
                  message: t('people.none_deactivated_message'),
                }
          }
          renderItem={(person) => <PersonRow person={person} />}
        />
      )}
      {sheet.isOpen && (
        <InviteSheet
          onInvited={({ state }) => setShelf(state === 'pending' ? 'invited' : 'active')}
          onClose={sheet.close}
        />
      )}
    </ListScreen>
  );
}

export default function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const { selectedId } = useSelection('Person');
  return (
    <SplitView
      list={<PeopleList />}
      detail={selectedId ? <PersonDetail key={selectedId} id={selectedId} /> : null}
      placeholder={{ icon: 'person-outline', title: t('people.choose') }}
    />
  );
}
