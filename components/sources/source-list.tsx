import type { SourceKind } from '@bellwether/contract/sources/mapping';
import { listSources } from '@bellwether/contract/sources/routes';
import { awaitsAnswer } from '@bellwether/contract/sources/rules';
import type { Source } from '@bellwether/contract/sources/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { AddButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { ListScreen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useSelection } from '@/hooks/use-navigation';
import { useNow } from '@/hooks/use-now';
import { usePages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import type { IconName } from '@/src/navigation';
import { SourceSheet } from './source-sheet';
import { describeKind } from './source-words';
import { UploadButton } from './upload-button';

const SEARCH_FROM = 9;
const ICONS: Record<SourceKind, IconName> = { members: 'people', visits: 'footsteps', sales: 'cash' };

function SourceBadge({ source }: { source: Source }): ReactNode {
  const { t } = useTranslation();
  if (awaitsAnswer(source.problem)) return <Badge tone="warning" label={t('sources.waiting')} />;
  if (source.problem) return <Badge tone="bad" label={t('sources.failing')} />;
  return source.isPulled && <Badge tone="good" label={t('sources.automatic')} />;
}

/** With no location it lists every source, and what is added is for all locations. */
export function SourceList({ locationId }: { locationId?: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { selectedId, select } = useSelection('Source');
  const [search, setSearch] = useState<string>();
  const sources = usePages(listSources, { locationId, search });
  const sheet = useSheet();
  const isSearchable =
    search !== undefined || sources.isPlaceholderData || (sources.data?.length ?? 0) >= SEARCH_FROM;

  return (
    <ListScreen
      title={t('sources.title')}
      subtitle={t('sources.subtitle')}
      actions={<AddButton label={t('sources.add')} onPress={sheet.open} />}
      toolbar={
        <>
          <UploadButton locationId={locationId} />
          {isSearchable && <SearchBox label={t('sources.search')} onSearch={setSearch} />}
        </>
      }
    >
      <PagedList
        pages={sources}
        empty={
          search
            ? { icon: 'search', title: t('common.no_matches') }
            : { icon: 'documents-outline', title: t('sources.none'), message: t('sources.none_message') }
        }
        renderItem={(source) => (
          <Row
            hasChevron
            icon={ICONS[source.kind]}
            title={source.name}
            detail={describeKind(t, source, source.locationId !== locationId)}
            trailing={<SourceBadge source={source} />}
            isSelected={source.id === selectedId}
            onPress={() => select(source.id)}
          >
            <Text variant="detail">
              {source.lastImportAt
                ? t('sources.imported_ago', { ago: format.ago(source.lastImportAt, now) })
                : t('sources.never_imported')}
            </Text>
          </Row>
        )}
      />
      {sheet.isOpen && (
        <SourceSheet locationId={locationId} onSaved={({ id }) => select(id)} onClose={sheet.close} />
      )}
    </ListScreen>
  );
}
