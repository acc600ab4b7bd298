import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Ink } from '@/src/theme';
import { Card } from './card';
import { Text } from './text';

export interface Fact {
  label: string;
  /** A fact with none is left out. */
  value: string | null | undefined | false;
  tone?: Ink;
}

/** A record's labelled values, flowing across a card. */
export function Facts({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Card style={styles.facts}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, tone }) => (
          <View key={label} style={styles.fact}>
            <Text variant="detail">{label}</Text>
            <Text selectable variant="row" tone={tone}>
              {value}
            </Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.loose, rowGap: space.snug },
  fact: { maxWidth: '100%' },
});
