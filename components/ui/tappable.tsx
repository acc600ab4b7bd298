import { useId, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { isStrayTap } from '@/src/utils/stray-tap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** A button of any shape, which dims while it is pressed. */
export function Tappable({ style, onPress, ...rest }: TappableProps): ReactElement {
  const id = useId();
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={(event) => isStrayTap(id, event) || onPress?.()}
      style={({ pressed }) => [style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
