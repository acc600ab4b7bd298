import type { Call } from '@bellwether/contract/today/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallStep } from '@/components/today/call-step';
import { DayPane } from '@/components/today/day-pane';
import { SplitView } from '@/components/ui/split-view';
import { useDay } from '@/hooks/use-day';
import { useIsWide } from '@/hooks/use-is-wide';
import { useCurrentLocation } from '@/hooks/use-me';
import { useNavigation, useParams, useSelection } from '@/hooks/use-navigation';
import { useOnLocationSwitch } from '@/hooks/use-on-location-switch';

export default function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<'Today'>();
  const isWide = useIsWide();
  const location = useCurrentLocation();
  const day = useDay(location?.id);
  const params = useParams<'Today'>();
  const { selectedId, deselect } = useSelection('Call');
  useOnLocationSwitch(deselect);

  const showsPool = params.list
    ? params.list === 'pool'
    : day.calls.mine.length === 0 && day.calls.pool.length > 0;
  const list = showsPool ? 'pool' : 'mine';
  const calls = day.calls[list];
  const position = calls.findIndex(({ id }) => id === selectedId);
  const hasLoaded = (showsPool ? day.poolPages : day.query).data !== undefined;

  function handleSelect({ id }: Call): void {
    if (isWide) navigation.setParams({ id, list });
    else navigation.navigate('Call', { id, list });
  }

  function handleNext(): void {
    const next = calls[position + 1];
    if (next) navigation.setParams({ id: next.id });
    else deselect();
  }

  const pane = (
    <DayPane
      key={location?.id}
      day={day}
      location={location}
      list={list}
      selectedId={selectedId}
      onChooseList={(chosen) => navigation.setParams({ list: chosen, id: undefined })}
      onSelect={handleSelect}
    />
  );
  if (!location) return pane;
  return (
    <SplitView
      list={pane}
      detail={
        selectedId ? (
          <CallStep
            memberId={selectedId}
            call={hasLoaded ? (calls[position] ?? null) : undefined}
            location={location}
            callsLeft={showsPool ? (day.query.data?.poolSize ?? 0) : calls.length}
            onNext={handleNext}
          />
        ) : null
      }
      placeholder={{
        icon: 'call-outline',
        title: t('today.calls.to_make', { count: calls.length }),
        message: t('today.calls.how'),
      }}
    />
  );
}
