import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import { StretchCardsContext } from './card';

/** Cards in equal columns, each as tall as its neighbours. */
export function Tiles({ columns, children }: { columns: number; children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>
      <StretchCardsContext value={true}>
        {Children.map(children, (tile) => (
          <View style={[styles.tile, { width: `${100 / columns}%` }]}>{tile}</View>
        ))}
      </StretchCardsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.snug / 2 },
  tile: { padding: space.snug / 2 },
});
