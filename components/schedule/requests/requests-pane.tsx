import type { Location } from '@bellwether/contract/locations/schemas';
import { listCoverage, listTimeOff } from '@bellwether/contract/schedule/request-routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chips';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/screen';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsWide } from '@/hooks/use-is-wide';
import { useCan } from '@/hooks/use-me';
import { usePages, type Pages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { ScheduleFrame } from '../schedule-frame';
import { CoverageCard } from './coverage-card';
import { TimeOffCard } from './time-off-card';
import { TimeOffSheet } from './time-off-sheet';

interface ListProps<Request> {
  title: string;
  pages: Pages<Request>;
  empty: string;
  renderRequest: (request: Request) => ReactElement;
}

function RequestList<Request>({ title, pages, empty, renderRequest }: ListProps<Request>): ReactElement {
  return (
    <Stack grow={useIsWide()}>
      <Section title={title}>
        <Loaded query={pages}>
          {(requests) =>
            requests.length > 0 ? (
              requests.map(renderRequest)
            ) : (
              <Card>
                <Text tone="muted">{empty}</Text>
              </Card>
            )
          }
        </Loaded>
        <ShowMore pages={pages} />
      </Section>
    </Stack>
  );
}

export function RequestsPane({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const canRequest = useCan('schedule.request');
  const [current, setCurrent] = useState(true);
  const coverage = usePages(listCoverage, { locationId: location.id, current });
  const timeOff = usePages(listTimeOff, { locationId: location.id, current });
  const form = useSheet();

  return (
    <ScheduleFrame
      locationId={location.id}
      section="requests"
      subtitle={t(current ? 'schedule.requests.current' : 'schedule.requests.past')}
      actions={
        <Chip
          role="checkbox"
          label={t('schedule.requests.history')}
          aria-checked={!current}
          isActive={!current}
          onPress={() => setCurrent(!current)}
        />
      }
      mainAction={
        canRequest && <Button icon="sunny" label={t('schedule.time_off.request')} onPress={form.open} />
      }
    >
      <Stack gap="base" style={isWide && styles.sideBySide}>
        <RequestList
          title={t('schedule.coverage.title')}
          pages={coverage}
          empty={t(current ? 'schedule.coverage.none' : 'schedule.requests.none_past')}
          renderRequest={(request) => <CoverageCard key={request.id} request={request} />}
        />
        <RequestList
          title={t('schedule.time_off.title')}
          pages={timeOff}
          empty={t(current ? 'schedule.time_off.none' : 'schedule.requests.none_past')}
          renderRequest={(request) => (
            <TimeOffCard key={request.id} request={request} today={location.today} />
          )}
        />
      </Stack>
      {form.isOpen && (
        <TimeOffSheet location={location} onSent={() => setCurrent(true)} onClose={form.close} />
      )}
    </ScheduleFrame>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
