import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/src/theme';
import { tokenStyles } from '@/src/utils/token-styles';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children from top to bottom. */
export function Stack({ gap, grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[gap && gaps[gap], grow && styles.grow, style]} />;
}

/** Children side by side, centred on one line. */
export function Inline({ gap = 'tight', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return <Stack {...rest} gap={gap} style={[styles.inline, wrap && styles.wrap, style]} />;
}

const gaps = tokenStyles('gap', space);
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
