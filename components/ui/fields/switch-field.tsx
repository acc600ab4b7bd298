import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldBinding } from '@/hooks/use-schema-form';
import { color, corner, ink, size, space } from '@/src/theme';
import { Stack } from '../stack';
import { Tappable } from '../tappable';
import { Text } from '../text';

interface Props extends FieldBinding<boolean | undefined, boolean> {
  label: string;
  hint?: string;
  disabled?: boolean;
}

/** The whole line is the switch, so that it is easy to hit. */
export function SwitchField({ label, hint, error, disabled, value = false, onChange }: Props): ReactElement {
  const note = error ?? hint;
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={note}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <Stack grow>
        <Text>{label}</Text>
        {note ? (
          <Text variant="detail" tone={error ? 'bad' : 'muted'}>
            {note}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    paddingVertical: space.hair,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
  },
  track: { width: 48, padding: 3, borderRadius: corner.round, backgroundColor: color.line },
  on: { alignItems: 'flex-end', backgroundColor: ink.accent },
  thumb: { width: 22, height: 22, borderRadius: corner.round, backgroundColor: ink.plain },
});
