import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { color, corner, space } from '@/src/theme';
import { Tappable } from './tappable';

/** Makes the cards below it fill the height that they are given. */
export const StretchCardsContext = createContext(false);

export function Card({ onPress, style, ...rest }: ViewProps & { onPress?: () => void }): ReactElement {
  const look = [styles.card, use(StretchCardsContext) && styles.stretched, style];
  return onPress ? <Tappable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  card: {
    padding: space.base,
    gap: space.tight,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
});
