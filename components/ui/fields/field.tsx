import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/src/navigation';
import { color, corner, ink, space, typeScale } from '@/src/theme';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { Inline, Stack } from '../stack';
import { Tappable } from '../tappable';
import { Text } from '../text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a line equally with its neighbours. */
  grow?: boolean;
  /** Offers a button that empties the field. */
  onClear?: (() => void) | false;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  grow,
  onClear,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="hair" grow={grow} style={grow && styles.level}>
      <Text variant="label">{label}</Text>
      <Inline gap="hair">
        <Stack grow>{children}</Stack>
        {onClear && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clear_field', { label })}
            onPress={onClear}
          />
        )}
      </Inline>
      {error ? (
        <Text role="alert" variant="detail" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </Stack>
  );
}

interface PickerButtonProps {
  label: string;
  /** What is chosen, in words. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('common.choose'));
  return (
    <Tappable aria-label={`${label}: ${shown}`} onPress={onPress} style={[inputStyles.box, styles.picker]}>
      <Stack grow>
        <Text tone={text ? 'plain' : 'muted'} numberOfLines={1}>
          {shown}
        </Text>
      </Stack>
      <Icon name={icon} tone="muted" size={18} />
    </Tappable>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.snug,
    borderRadius: corner.card,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: color.line,
    backgroundColor: color.screen,
    outlineColor: ink.accent,
  },
  text: { color: ink.plain, fontSize: typeScale.body.fontSize },
  invalid: { borderColor: color.alarm },
});

const styles = StyleSheet.create({
  level: { alignSelf: 'flex-start' },
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
