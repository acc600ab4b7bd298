import { exportAudit, listAudit } from '@bellwether/contract/audit/routes';
import type { AuditFilter } from '@bellwether/contract/audit/schemas';
import { getCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditFilterSheet } from '@/components/audit/audit-filter-sheet';
import { AuditRow } from '@/components/audit/audit-row';
import { Chip } from '@/components/ui/chips';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { ListScreen } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { useDownload } from '@/hooks/use-files';
import { usePages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';

export default function AuditScreen(): ReactElement {
  const { t } = useTranslation();
  const { openExport, isPending } = useDownload();
  const sheet = useSheet();
  const [filter, setFilter] = useState<AuditFilter>({});
  // Entries span locations, so their times and the filter's days are both the reader's own.
  const input = { ...filter, timezone: getCalendars()[0].timeZone ?? undefined };
  const entries = usePages(listAudit, input);
  const count = Object.values(filter).filter(Boolean).length;

  return (
    <ListScreen
      title={t('audit.title')}
      subtitle={t('audit.menu_detail')}
      actions={
        <IconButton
          icon="download-outline"
          label={t('common.export_csv')}
          disabled={isPending}
          onPress={() => openExport(exportAudit, input, 'audit-log.csv')}
        />
      }
      toolbar={
        <Inline>
          <Chip
            icon="filter"
            label={t('audit.filters', { count })}
            isActive={count > 0}
            onPress={sheet.open}
          />
          {count > 0 && <Chip label={t('common.clear')} onPress={() => setFilter({})} />}
        </Inline>
      }
    >
      <PagedList
        pages={entries}
        empty={{ icon: 'receipt-outline', title: t('common.no_matches'), message: t('audit.widen') }}
        renderItem={(entry) => <AuditRow entry={entry} />}
      />
      {sheet.isOpen && (
        <AuditFilterSheet
          filter={filter}
          userName={filter.userId && entries.data?.[0]?.names[filter.userId]}
          onChange={setFilter}
          onClose={sheet.close}
        />
      )}
    </ListScreen>
  );
}
