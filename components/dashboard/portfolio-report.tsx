import { exportPortfolio, getPortfolio } from '@bellwether/contract/dashboard/routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsAttention } from '@/components/attention/needs-attention';
import { RecoveriesLink } from '@/components/recoveries/recoveries-link';
import { TodayCard } from '@/components/today/today-card';
import { Loaded } from '@/components/ui/loaded';
import { ReportMonth } from '@/components/ui/report-month';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/hooks/use-me';
import { useRead } from '@/hooks/use-read';
import { PortfolioTable } from './portfolio-table';
import { SetupSteps } from './setup-steps';
import { SYNC_WATCH } from './sync-banner';

function Report(): ReactElement {
  const [chosenMonth, setChosenMonth] = useState<string>();
  const query = useRead(getPortfolio, { month: chosenMonth }, SYNC_WATCH);
  const month = chosenMonth ?? query.data?.month;
  return (
    <>
      <TodayCard />
      {month !== undefined && (
        <ReportMonth
          name="portfolio"
          exportRoute={exportPortfolio}
          input={{ month }}
          onChange={setChosenMonth}
        />
      )}
      <Loaded query={query}>{(portfolio) => <PortfolioTable portfolio={portfolio} />}</Loaded>
      <RecoveriesLink />
      <NeedsAttention />
    </>
  );
}

export function PortfolioReport(): ReactElement {
  const { t } = useTranslation();
  const count = useMe().locations.length;
  return (
    <Screen
      isFullWidth
      title={t(count === 0 ? 'dashboard.welcome' : 'dashboard.portfolio')}
      subtitle={t('dashboard.location_count', { count })}
    >
      <SetupSteps />
      {count > 0 && <Report />}
    </Screen>
  );
}
