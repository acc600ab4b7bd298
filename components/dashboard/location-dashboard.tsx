import { getDashboard } from '@bellwether/contract/dashboard/routes';
import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsAttention } from '@/components/attention/needs-attention';
import { RecoveriesLink } from '@/components/recoveries/recoveries-link';
import { TodayCard } from '@/components/today/today-card';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';
import { useCan, useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';
import { capitalize } from '@/src/utils/format';
import { FigureCards } from './figure-cards';
import { FrozenTrend } from './frozen-trend';
import { SetupSteps } from './setup-steps';
import { SYNC_WATCH, SyncBanner } from './sync-banner';

export function LocationDashboard({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { isAdmin } = useMe();
  const seesReports = useCan('reports.view');
  const query = useRead(getDashboard, { locationId: location.id }, SYNC_WATCH);
  const { today, lastSyncedAt } = query.data ?? location;
  const date = capitalize(format.day(today, { weekday: 'long', month: 'short', day: 'numeric' }));
  const synced = lastSyncedAt
    ? t('dashboard.synced', { ago: format.ago(lastSyncedAt, now) })
    : t('dashboard.never_synced');

  return (
    <Screen isFullWidth title={t('dashboard.title')} subtitle={`${date} · ${synced}`}>
      {isAdmin && <SetupSteps />}
      <TodayCard locationId={location.id} />
      <Loaded query={query}>
        {(dashboard) => (
          <>
            <SyncBanner dashboard={dashboard} isOutdated={query.isError} />
            <FigureCards dashboard={dashboard} />
            <FrozenTrend weeks={dashboard.frozenTrend} />
          </>
        )}
      </Loaded>
      {seesReports && <RecoveriesLink />}
      {seesReports && <NeedsAttention locationId={location.id} />}
    </Screen>
  );
}
