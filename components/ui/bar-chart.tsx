import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { color, corner, ink, size, space, type Tone } from '@/src/theme';
import { Inline } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';

interface Bar {
  id: string;
  label: string;
  /** A second line under the label. */
  caption?: string;
  /** One for each series. */
  values: number[];
}

interface Props {
  /** Stacked from the bottom. */
  series: { name: string; tone: Tone }[];
  bars: Bar[];
  /** Of the tallest bar. */
  height: number;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

const totalOf = ({ values }: Bar): number => values.reduce((sum, value) => sum + value, 0);

export function BarChart({ series, bars, height, selectedId, onSelect }: Props): ReactElement {
  const format = useFormat();
  const scale = height / Math.max(1, ...bars.map(totalOf));

  function describe({ label, caption, values }: Bar): string {
    const figures = series.map(({ name }, index) => `${name}: ${format.number(values[index] ?? 0)}`);
    return [label, ...figures, caption].filter(Boolean).join(', ');
  }

  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.bars}>
        {bars.map((bar) => (
          <Tappable
            key={bar.id}
            aria-label={describe(bar)}
            onPress={() => onSelect(bar.id)}
            style={[styles.column, bar.id === selectedId && styles.selected]}
          >
            <Text variant="control">{format.number(totalOf(bar))}</Text>
            <View style={styles.bar}>
              {series.map(({ name, tone }, index) => (
                <View
                  key={name}
                  style={{ height: (bar.values[index] ?? 0) * scale, backgroundColor: ink[tone] }}
                />
              ))}
            </View>
            <Text variant="detail" tone={bar.id === selectedId ? 'accent' : 'muted'}>
              {bar.label}
            </Text>
            {bar.caption !== undefined && <Text variant="badge">{bar.caption}</Text>}
          </Tappable>
        ))}
      </ScrollView>
      {series.length > 1 && (
        <Inline wrap gap="base">
          {series.map(({ name, tone }) => (
            <Inline key={name} gap="hair">
              <View style={[styles.swatch, { backgroundColor: ink[tone] }]} />
              <Text variant="detail">{name}</Text>
            </Inline>
          ))}
        </Inline>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bars: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    minWidth: size.touch,
    padding: space.hair,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: corner.card,
  },
  selected: { backgroundColor: color.accentFaint },
  bar: {
    width: 26,
    minHeight: 2,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderRadius: corner.bar,
    backgroundColor: color.line,
  },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
