import { listBalances } from '@bellwether/contract/education/routes';
import type { Location } from '@bellwether/contract/locations/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { SearchBox } from '@/components/ui/search-box';
import { SplitView } from '@/components/ui/split-view';
import { useCan, useMe } from '@/hooks/use-me';
import { useSelection } from '@/hooks/use-navigation';
import { usePages } from '@/hooks/use-read';
import { CreditAccount } from './credit-account';
import { EducationFrame } from './education-frame';

function BalanceList({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection('Credits');
  const [search, setSearch] = useState<string>();
  const balances = usePages(listBalances, { locationId: location.id, search });
  return (
    <EducationFrame
      tab="credits"
      subtitle={t('education.team_at', { name: location.name })}
      toolbar={<SearchBox label={t('common.search_people')} onSearch={setSearch} />}
    >
      <PagedList
        pages={balances}
        empty={{
          icon: 'people-outline',
          title: t(search ? 'common.no_matches' : 'education.views.progress.none'),
        }}
        renderItem={({ id, name, photoUrl, balance }) => (
          <Row
            hasChevron
            title={name}
            detail={t('education.credits', { count: balance })}
            leading={<Avatar name={name} photoUrl={photoUrl} />}
            isSelected={id === selectedId}
            onPress={() => select(id)}
          />
        )}
      />
    </EducationFrame>
  );
}

export function CreditsPane({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { selectedId } = useSelection('Credits');
  if (!useCan('credits.award')) {
    return (
      <EducationFrame tab="credits" subtitle={t('education.your_credits')}>
        <CreditAccount userId={me.id} />
      </EducationFrame>
    );
  }
  return (
    <SplitView
      list={<BalanceList location={location} />}
      detail={selectedId ? <CreditAccount key={selectedId} userId={selectedId} isNamed /> : null}
      placeholder={{ icon: 'ribbon-outline', title: t('education.choose_person') }}
    />
  );
}
