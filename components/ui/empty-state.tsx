import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/src/navigation';
import { space } from '@/src/theme';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps | false;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="tight" style={styles.state}>
      <Icon name={icon} tone="muted" size={44} />
      <Text variant="card" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: space.loose, paddingVertical: space.wide },
  words: { maxWidth: 380, textAlign: 'center' },
  action: { marginTop: space.tight, paddingHorizontal: space.loose },
});
