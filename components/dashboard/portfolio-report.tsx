import { exportPortfolio, getPortfolio } from '@bellwether/contract/dashboard/routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { MonthPicker } from '@/components/ui/period-picker';
import { Screen } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { useDownload } from '@/hooks/use-files';
import { useMe } from '@/hooks/use-me';
import { useRead } from '@/hooks/use-read';
import { PortfolioTable } from './portfolio-table';
import { SetupSteps } from './setup-steps';
import { SYNC_WATCH } from './sync-banner';

function Report(): ReactElement {
  const { t } = useTranslation();
  const { openExport, isPending } = useDownload();
  const [chosenMonth, setChosenMonth] = useState<string>();
  const query = useRead(getPortfolio, { month: chosenMonth }, SYNC_WATCH);
  const month = chosenMonth ?? query.data?.month;
  return (
    <>
      {month !== undefined && (
        <Inline>
          <MonthPicker value={month} onChange={setChosenMonth} />
          <IconButton
            icon="download-outline"
            label={t('common.export_csv')}
            disabled={isPending}
            onPress={() => openExport(exportPortfolio, { month }, `portfolio-${month}.csv`)}
          />
        </Inline>
      )}
      <Loaded query={query}>{(portfolio) => <PortfolioTable portfolio={portfolio} />}</Loaded>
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
