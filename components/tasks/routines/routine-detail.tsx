import {
  deleteRoutine,
  getRoutine,
  listOccurrences,
  listRoutines,
} from '@bellwether/contract/tasks/routine-routes';
import { MISSED_WITHIN_DAYS } from '@bellwether/contract/tasks/rules';
import type { Occurrence, Routine } from '@bellwether/contract/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm';
import { Facts } from '@/components/ui/facts';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen, Section } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLocationNames } from '@/hooks/use-me';
import { useNavigation, useSelection } from '@/hooks/use-navigation';
import { useListedRecord, usePages, type Pages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import type { Tone } from '@/src/theme';
import { capitalize } from '@/src/utils/format';
import { ChecklistMark } from '../task-marks';
import { RoutineSheet } from './routine-sheet';
import { describeRhythm, describeTaker } from './routine-words';

const TONES: Record<Occurrence['outcome'], Tone> = {
  open: 'accent',
  done: 'good',
  late: 'warning',
  missed: 'bad',
};
const WITH_WEEKDAY = { weekday: 'short', month: 'short', day: 'numeric' } as const;

function OccurrenceRow({
  occurrence: { id, day, assignee, checklist, outcome },
}: {
  occurrence: Occurrence;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Row
      title={capitalize(format.day(day, WITH_WEEKDAY))}
      detail={assignee?.name ?? t('tasks.unassigned')}
      trailing={
        <>
          <ChecklistMark checklist={checklist} />
          <Badge tone={TONES[outcome]} label={t(`tasks.routines.outcomes.${outcome}`)} />
        </>
      }
      onPress={() => navigation.navigate('Task', { id })}
    />
  );
}

function RoutinePage({
  routine,
  occurrences,
}: {
  routine: Routine;
  occurrences: Pages<Occurrence>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { deselect } = useSelection('Routine');
  const remove = useWrite(deleteRoutine);
  const [edit, stop] = [useSheet(), useSheet()];
  const { id, locationId, title, description, steps, nextOn, missedCount } = routine;
  return (
    <Screen
      title={title}
      subtitle={useLocationNames([locationId])}
      actions={
        <>
          <IconButton icon="create-outline" label={t('tasks.routines.edit')} onPress={edit.open} />
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('tasks.routines.stop')}
            onPress={stop.open}
          />
        </>
      }
    >
      {description ? <Text selectable>{description}</Text> : null}
      <Facts
        facts={[
          { label: t('tasks.routines.repeats'), value: describeRhythm(routine, t, format) },
          { label: t('tasks.routines.goes_to'), value: describeTaker(routine, t) },
          { label: t('tasks.routines.next'), value: capitalize(format.day(nextOn, WITH_WEEKDAY)) },
          {
            label: t('tasks.routines.missed_within', { days: MISSED_WITHIN_DAYS }),
            value: format.number(missedCount),
            tone: missedCount > 0 ? 'bad' : 'plain',
          },
        ]}
      />
      {steps.length > 0 && (
        <Section title={t('tasks.checklist.title')}>
          <Card>
            {steps.map((step, index) => (
              <Text key={index}>{`${index + 1}. ${step}`}</Text>
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('common.history')}>
        <Loaded query={occurrences}>
          {(items) =>
            items.length === 0 ? (
              <Text tone="muted">{t('tasks.routines.no_history')}</Text>
            ) : (
              <RowGroup>
                {items.map((occurrence) => (
                  <OccurrenceRow key={occurrence.id} occurrence={occurrence} />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
        <ShowMore pages={occurrences} />
      </Section>
      {edit.isOpen && <RoutineSheet routine={routine} onClose={edit.close} />}
      {stop.isOpen && (
        <ConfirmSheet
          title={t('tasks.routines.stop_title')}
          message={t('tasks.routines.stop_message')}
          confirmLabel={t('tasks.routines.stop')}
          onConfirm={() => remove.run({ id }, deselect)}
          onClose={stop.close}
        />
      )}
    </Screen>
  );
}

export function RoutineDetail({ id }: { id: string }): ReactElement {
  const routine = useListedRecord(getRoutine, listRoutines, id);
  const occurrences = usePages(listOccurrences, { id });
  return (
    <Loaded query={routine} isInset>
      {(loaded) => <RoutinePage routine={loaded} occurrences={occurrences} />}
    </Loaded>
  );
}
