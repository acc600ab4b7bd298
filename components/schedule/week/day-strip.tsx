import { daysOfWeek, weekdayOf } from '@bellwether/contract/schedule/rules';
import type { Shift } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components/ui/stack';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { color, corner, ink, space } from '@/src/theme';

interface Props {
  weekStart: string;
  day: string;
  today: string;
  shifts: Shift[];
  onChoose: (day: string) => void;
}

export function DayStrip({ weekStart, day: chosen, today, shifts, onChoose }: Props): ReactElement {
  const format = useFormat();
  const words = useScheduleWords();
  const me = useMe();
  return (
    <Inline role="tablist" gap="hair">
      {daysOfWeek(weekStart).map((day) => {
        const tone = day === chosen ? 'accent' : day === today ? 'plain' : 'muted';
        const isWorking = shifts.some((shift) => shift.day === day && shift.assigneeId === me.id);
        return (
          <Tappable
            key={day}
            role="tab"
            aria-label={words.day(day)}
            aria-selected={day === chosen}
            hitSlop={2}
            onPress={() => onChoose(day)}
            style={[styles.day, day === chosen && styles.chosen]}
          >
            <Text variant="control" tone={tone}>
              {format.weekday(weekdayOf(day), 'narrow')}
            </Text>
            <Text variant="row" tone={tone}>
              {format.day(day, { day: 'numeric' })}
            </Text>
            <View style={[styles.dot, isWorking && styles.working]} />
          </Tappable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: space.hair,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  chosen: { borderColor: ink.accent, backgroundColor: color.accentSoft },
  dot: { width: 4, height: 4, marginTop: 1, borderRadius: corner.round },
  working: { backgroundColor: ink.accent },
});
