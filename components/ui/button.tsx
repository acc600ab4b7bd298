import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '@/src/navigation';
import { color, corner, ink, shadow, size, space, wash, type Ink } from '@/src/theme';
import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

export interface ButtonProps extends TappableProps {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  isBusy?: boolean;
  /** Shares a line equally with its neighbours. */
  grow?: boolean;
}

const INKS = { primary: 'onAccent', secondary: 'accent', quiet: 'accent', danger: 'bad' } satisfies Record<
  string,
  Ink
>;

export function Button({
  label,
  kind = 'primary',
  icon,
  isBusy,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const tone = INKS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...rest}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={ink[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="row" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    paddingHorizontal: space.base,
    paddingVertical: space.hair,
    borderRadius: corner.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
  },
  grow: { flex: 1, paddingHorizontal: space.tight },
  primary: { minHeight: 50, backgroundColor: ink.accent, boxShadow: shadow.glow },
  secondary: { backgroundColor: color.accentFaint, borderWidth: 1, borderColor: color.accentLine },
  quiet: { paddingHorizontal: space.tight },
  danger: { backgroundColor: wash.bad },
  label: { flexShrink: 1, textAlign: 'center' },
});
