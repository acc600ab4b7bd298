import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { color, corner, space } from '@/src/theme';
import { Tappable } from './tappable';

export function Card({ onPress, style, ...rest }: ViewProps & { onPress?: () => void }): ReactElement {
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...rest} style={[styles.card, style]} />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.base,
    gap: space.tight,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
});
