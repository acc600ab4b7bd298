import { weekdaysFrom } from '@bellwether/contract/schedule/rules';
import type { WeeklyHours } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { color, space } from '@/src/theme';
import { TimeBlock, type TimeBlockProps } from './time-block';

/** An entry that was tapped or, with none, the weekday to add one to. */
export interface GridChoice<Entry> {
  weekday: number;
  entry?: Entry;
}

interface Props<Entry> {
  firstWeekday: number;
  entries: Entry[];
  describe: (entry: Entry) => TimeBlockProps;
  addLabel: (weekday: string) => string;
  onChoose: (choice: GridChoice<Entry>) => void;
}

/** Matched by value, since the list may have been fetched again while the entry's sheet was open. */
export function withoutEntry<Entry>(entries: Entry[], { entry }: GridChoice<Entry>): Entry[] {
  const place = entries.findIndex((other) => JSON.stringify(other) === JSON.stringify(entry));
  return entries.filter((_other, index) => index !== place);
}

/** Weekly hours by day: the days are columns on a tablet, and rows on a phone. */
export function WeekdayGrid<Entry extends WeeklyHours>({
  firstWeekday,
  entries,
  describe,
  addLabel,
  onChoose,
}: Props<Entry>): ReactElement {
  const format = useFormat();
  const layout = useIsWide() ? columns : rows;
  return (
    <Card style={layout.grid}>
      {weekdaysFrom(firstWeekday).map((weekday) => (
        <View key={weekday} style={[layout.day, weekday !== firstWeekday && layout.divided]}>
          <Text variant="control" tone="muted" style={layout.name}>
            {format.weekday(weekday, 'short')}
          </Text>
          <View style={layout.entries}>
            {entries
              .filter((entry) => entry.weekday === weekday)
              .sort((first, second) => first.start.localeCompare(second.start))
              .map((entry, index) => (
                <View key={index} style={layout.entry}>
                  <TimeBlock
                    {...describe(entry)}
                    context={format.weekday(weekday)}
                    onPress={() => onChoose({ weekday, entry })}
                  />
                </View>
              ))}
          </View>
          <IconButton
            icon="add"
            label={addLabel(format.weekday(weekday))}
            onPress={() => onChoose({ weekday })}
          />
        </View>
      ))}
    </Card>
  );
}

const columns = StyleSheet.create({
  grid: { flexDirection: 'row', padding: 0, gap: 0 },
  day: { flex: 1, alignItems: 'center', padding: space.hair },
  divided: { borderStartWidth: 1, borderColor: color.line },
  name: { paddingVertical: space.tight },
  entries: { alignSelf: 'stretch' },
  entry: { padding: space.hair },
});

const rows = StyleSheet.create({
  grid: { padding: 0, gap: 0 },
  day: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.hair, paddingStart: space.snug },
  divided: { borderTopWidth: 1, borderColor: color.line },
  name: { minWidth: 36 },
  entries: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  entry: { flexGrow: 1, flexBasis: 120, maxWidth: '100%', padding: space.hair },
});
