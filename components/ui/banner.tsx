import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/src/navigation';
import { corner, size, space, wash, type Tone } from '@/src/theme';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Inline, Stack } from './stack';
import { Text } from './text';

interface Props {
  tone: Tone;
  icon: IconName;
  message: string;
  detail?: string | null;
  action?: ButtonProps | false;
  /** Runs from edge to edge under the header. */
  isFlush?: boolean;
}

export function Banner({ tone, icon, message, detail, action, isFlush }: Props): ReactElement {
  return (
    <Inline
      role="status"
      style={[styles.banner, { backgroundColor: wash[tone] }, !isFlush && styles.rounded]}
    >
      <Icon name={icon} tone={tone} />
      <Stack grow style={styles.words}>
        <Text variant="control" tone={tone === 'muted' ? 'plain' : tone}>
          {message}
        </Text>
        {detail ? (
          <Text variant="detail" tone="plain">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {action && <Button kind="quiet" {...action} style={styles.action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: size.touch, paddingHorizontal: space.base },
  rounded: { borderRadius: corner.card },
  words: { paddingVertical: space.tight },
  action: { maxWidth: '40%', marginEnd: -space.tight },
});
