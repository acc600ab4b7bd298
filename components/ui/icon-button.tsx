import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/src/navigation';
import { corner, ink, size, type Ink } from '@/src/theme';
import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  tone?: Ink;
}

export function IconButton({ icon, label, tone, style, ...rest }: Props): ReactElement {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon name={icon} tone={tone} size={24} />
    </Tappable>
  );
}

export function AddButton(props: Omit<Props, 'icon'>): ReactElement {
  return <IconButton {...props} icon="add" tone="onAccent" style={styles.add} />;
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  add: { backgroundColor: ink.accent },
});
