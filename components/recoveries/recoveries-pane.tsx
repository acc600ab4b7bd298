import type { Location } from '@bellwether/contract/locations/schemas';
import { exportRecoveries, getRecoveries } from '@bellwether/contract/recoveries/routes';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlansButton } from '@/components/members/plans-button';
import { Loaded } from '@/components/ui/loaded';
import { ReportMonth } from '@/components/ui/report-month';
import { Screen, Section } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Tiles } from '@/components/ui/tiles';
import { useIsWide } from '@/hooks/use-is-wide';
import { useRead } from '@/hooks/use-read';
import { LapsesSheet, type LapseChoice } from './lapses-sheet';
import { RecoveryFunnel } from './recovery-funnel';
import { RecoveryTable } from './recovery-table';
import { RecoveryTiles } from './recovery-tiles';
import { RecoveryTrend } from './recovery-trend';

interface Props {
  /** None under "All locations". */
  location: Location | undefined;
  title: string;
  tabs: ReactNode;
}

export function RecoveriesPane({ location, title, tabs }: Props): ReactElement {
  const { t } = useTranslation();
  const columns = useIsWide() ? 2 : 1;
  const [chosenMonth, setChosenMonth] = useState<string>();
  const [opened, setOpened] = useState<LapseChoice>();
  const locationId = location?.id;
  const query = useRead(getRecoveries, { locationId, month: chosenMonth });
  const month = chosenMonth ?? query.data?.month;

  return (
    <Screen isFullWidth title={title} subtitle={t('recoveries.subtitle')}>
      {tabs}
      {month !== undefined && (
        <ReportMonth
          name="recoveries"
          exportRoute={exportRecoveries}
          input={{ locationId, month }}
          onChange={setChosenMonth}
        />
      )}
      <Loaded query={query}>
        {(report) => (
          <>
            <RecoveryTiles report={report} onOpen={(figure) => setOpened({ figure })} />
            <Tiles columns={columns}>
              <RecoveryFunnel report={report} onOpen={(figure) => setOpened({ figure })} />
              <RecoveryTrend
                report={report}
                onOpen={(figure) => setOpened({ figure })}
                onChooseMonth={setChosenMonth}
              />
            </Tiles>
            {!location && (
              <Section title={t('recoveries.by_location')}>
                <RecoveryTable
                  nameTitle={t('dashboard.columns.location')}
                  lines={report.byLocation}
                  onOpen={({ id, name }, figure) => setOpened({ figure, name, locationId: id })}
                  firstFigure="lapsed"
                />
              </Section>
            )}
            {report.byStaff.length > 0 && (
              <Section title={t('recoveries.by_staff')}>
                <RecoveryTable
                  nameTitle={t('recoveries.staff_member')}
                  lines={report.byStaff}
                  onOpen={({ id, name }, figure) => setOpened({ figure, name, staffId: id })}
                  firstFigure="contacted"
                />
                <Text variant="detail">{t('recoveries.credit_rule')}</Text>
              </Section>
            )}
            {location && <PlansButton location={location} />}
            {opened && (
              <LapsesSheet
                locationId={locationId}
                {...opened}
                month={report.month}
                onClose={() => setOpened(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
