import { listRoutines } from '@bellwether/contract/tasks/routine-routes';
import type { Routine } from '@bellwether/contract/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { useFormat } from '@/hooks/use-format';
import { useCurrentLocation } from '@/hooks/use-me';
import { useSelection } from '@/hooks/use-navigation';
import { useOtherLocationName } from '@/hooks/use-other-location-name';
import { usePages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { TasksFrame } from '../tasks-frame';
import { RoutineSheet } from './routine-sheet';
import { describeRhythm, describeTaker } from './routine-words';

const ICONS = { opener: 'sunny-outline', closer: 'moon-outline', person: 'repeat' } as const;

function RoutineRow({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { selectedId, select } = useSelection('Routine');
  const { id, locationId, title, goesTo, missedCount: count } = routine;
  const details = [
    describeRhythm(routine, t, format),
    describeTaker(routine, t),
    useOtherLocationName(locationId),
  ];
  return (
    <Row
      icon={ICONS[goesTo]}
      title={title}
      detail={details.filter(Boolean).join(' · ')}
      trailing={count > 0 && <Badge tone="bad" label={t('tasks.routines.missed', { count })} />}
      isSelected={id === selectedId}
      onPress={() => select(id)}
    />
  );
}

export function RoutineList(): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const routines = usePages(listRoutines, { locationId: useCurrentLocation()?.id });
  const add = { label: t('tasks.routines.add'), onPress: sheet.open };
  return (
    <TasksFrame section="routines" add={add}>
      <PagedList
        pages={routines}
        empty={{
          icon: 'repeat',
          title: t('tasks.routines.none'),
          message: t('tasks.routines.none_message'),
          action: add,
        }}
        renderItem={(routine) => <RoutineRow routine={routine} />}
      />
      {sheet.isOpen && <RoutineSheet onClose={sheet.close} />}
    </TasksFrame>
  );
}
