import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { IconName } from '@/src/navigation';
import { color, corner, shadow, size, space, type Tone } from '@/src/theme';
import { Icon } from './icon';
import { Inline, Stack } from './stack';
import { Text } from './text';

function Message({ icon, tone, text }: { icon: IconName; tone: Tone; text?: string }): ReactElement {
  return (
    <Inline role="alert" style={styles.toast}>
      <Icon name={icon} tone={tone} size={22} />
      <Stack grow>
        <Text variant="control">{text}</Text>
      </Stack>
    </Inline>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <Message icon="checkmark-circle" tone="good" text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Message icon="alert-circle" tone="bad" text={text1} />,
};

/** Where toasts appear. A modal covers the app's, so each sheet has one of its own. */
export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 64} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: size.sheet,
    padding: space.snug,
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.raised,
    boxShadow: shadow.lifted,
  },
});
