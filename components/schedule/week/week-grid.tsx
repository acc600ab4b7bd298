import { daysOfWeek, isAwayOn, weekdayOf } from '@bellwether/contract/schedule/rules';
import type { Shift, Week } from '@bellwether/contract/schedule/schemas';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useOtherLocationName } from '@/hooks/use-other-location-name';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { color, size, space } from '@/src/theme';
import { TimeBlock } from '../time-block';
import type { ShiftSeed } from './shift-form-sheet';
import { lookOf, statusOf } from './shift-status';
import { WeekHours } from './week-hours';

const SCREENFUL = 6;
const PAGE_SIZE = 25;

interface Props {
  week: Week;
  weekStart: string;
  today: string;
  onOpen: (shiftId: string) => void;
  /** Makes each empty cell a button. */
  onAdd?: (shift: ShiftSeed) => void;
}

function ShiftBlock({
  shift,
  ...block
}: {
  shift: Shift;
  context: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const me = useMe();
  const elsewhere = useOtherLocationName(shift.locationId);
  return (
    <TimeBlock
      {...block}
      title={words.shortTimes(shift.startTime, shift.endTime)}
      lines={[elsewhere ?? words.job(shift.role)]}
      status={statusOf(shift, t)}
      look={lookOf(shift, me.id)}
    />
  );
}

/** One person's week or, with none, the unassigned shifts. */
function PersonRow({
  person,
  week,
  weekStart,
  onOpen,
  onAdd,
}: Props & { person?: Week['people'][number] }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const me = useMe();
  const assigneeId = person?.id ?? null;
  const name = person?.name ?? t('schedule.week.open_shifts');
  const theirs = week.shifts.filter((shift) => shift.assigneeId === assigneeId);

  function renderCell(day: string): ReactNode {
    const context = `${name}, ${words.day(day)}`;
    const shifts = theirs.filter((shift) => shift.day === day);
    if (shifts.length > 0)
      return shifts.map((shift) => (
        <ShiftBlock key={shift.id} shift={shift} context={context} onPress={() => onOpen(shift.id)} />
      ));
    if (person && isAwayOn(day, person.leave))
      return (
        <TimeBlock
          look="away"
          context={context}
          title={t('schedule.time_off.title')}
          lines={[t('schedule.time_off.states.approved')]}
        />
      );
    return (
      onAdd && (
        <Tappable
          aria-label={`${t('schedule.shift.add')}: ${context}`}
          onPress={() => onAdd({ day, assigneeId })}
          style={styles.vacancy}
        >
          <Icon name="add" tone="muted" size={16} />
        </Tappable>
      )
    );
  }

  return (
    <View style={[styles.row, styles.divided]}>
      <View style={styles.name}>
        <Text variant="row" tone={assigneeId === me.id ? 'accent' : 'plain'} numberOfLines={2}>
          {name}
        </Text>
        {person && <WeekHours {...person} />}
      </View>
      {daysOfWeek(weekStart).map((day) => (
        <View key={day} style={styles.cell}>
          {renderCell(day)}
        </View>
      ))}
    </View>
  );
}

/** The week on a tablet: people by days. */
export function WeekGrid(props: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(PAGE_SIZE);
  // What is in view is drawn first, and the rest without holding up taps.
  const drawn = useDeferredValue(shown, SCREENFUL);
  const { week, weekStart, today, onAdd } = props;
  return (
    <>
      <Card style={styles.grid}>
        <View style={[styles.row, styles.days]}>
          <View style={styles.name} />
          {daysOfWeek(weekStart).map((day) => (
            <Text
              key={day}
              variant={day === today ? 'label' : 'detail'}
              tone={day === today ? 'accent' : 'muted'}
              style={styles.cell}
            >
              {`${format.weekday(weekdayOf(day), 'short')} ${format.day(day, { day: 'numeric' })}`}
            </Text>
          ))}
        </View>
        {(onAdd || week.shifts.some(({ assigneeId }) => !assigneeId)) && <PersonRow {...props} />}
        {week.people.slice(0, drawn).map((person) => (
          <PersonRow key={person.id} {...props} person={person} />
        ))}
      </Card>
      {week.people.length > shown && (
        <Button kind="quiet" label={t('common.show_more')} onPress={() => setShown(shown * 2)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingVertical: 0, paddingHorizontal: space.snug, gap: 0 },
  row: { flexDirection: 'row', gap: 6, paddingVertical: space.tight },
  days: { paddingVertical: space.snug },
  divided: { borderTopWidth: 1, borderTopColor: color.line },
  name: { flex: 1.1, justifyContent: 'center' },
  cell: { flex: 1, justifyContent: 'center', gap: space.hair },
  vacancy: {
    flexGrow: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.35,
  },
});
