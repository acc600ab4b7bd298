import { listAgreements } from '@bellwether/contract/agreements/routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgreementDetail } from '@/components/agreements/agreement-detail';
import { AgreementSheet } from '@/components/agreements/agreement-sheet';
import { Badge } from '@/components/ui/badge';
import { AddButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { ListScreen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { SplitView } from '@/components/ui/split-view';
import { useSelection } from '@/hooks/use-navigation';
import { usePages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';

function AgreementList(): ReactElement {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection('Agreement');
  const [search, setSearch] = useState<string>();
  const agreements = usePages(listAgreements, { search });
  const sheet = useSheet();
  const add = { label: t('agreements.add'), onPress: sheet.open };
  return (
    <ListScreen
      title={t('agreements.title')}
      subtitle={t('agreements.menu_detail')}
      actions={<AddButton {...add} />}
      toolbar={<SearchBox label={t('agreements.search')} onSearch={setSearch} />}
    >
      <PagedList
        pages={agreements}
        empty={
          search
            ? { icon: 'search', title: t('common.no_matches') }
            : {
                icon: 'document-text-outline',
                title: t('agreements.none'),
                message: t('agreements.none_message'),
                action: add,
              }
        }
        renderItem={({ id, title, parties, isRenewalDue }) => (
          <Row
            hasChevron
            icon="document-text"
            title={title}
            detail={parties}
            trailing={isRenewalDue && <Badge label={t('agreements.due')} tone="warning" />}
            isSelected={id === selectedId}
            onPress={() => select(id)}
          />
        )}
      />
      {sheet.isOpen && <AgreementSheet onClose={sheet.close} />}
    </ListScreen>
  );
}

export default function AgreementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { selectedId } = useSelection('Agreement');
  return (
    <SplitView
      list={<AgreementList />}
      detail={selectedId ? <AgreementDetail key={selectedId} id={selectedId} /> : null}
      placeholder={{ icon: 'document-text-outline', title: t('agreements.choose') }}
    />
  );
}
