import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { IconName } from '@/src/navigation';
import { color, corner, shadow, size, space, type Tone } from '@/src/theme';
import type { ToastExtras } from '@/src/utils/toast';
import { Button } from './button';
import { Icon } from './icon';
import { Inline, Stack } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';

function Message({
  icon,
  tone,
  toast,
}: {
  icon: IconName;
  tone: Tone;
  toast: ToastConfigParams<ToastExtras>;
}): ReactNode {
  const { action } = toast.props;
  const hideAnd = (then: () => void) => (): void => {
    toast.hide();
    then();
  };
  return (
    toast.isVisible && (
      <Tappable role="alert" onPress={hideAnd(toast.onPress)} style={styles.toast}>
        <Inline>
          <Icon name={icon} tone={tone} size={22} />
          <Stack grow>
            <Text variant="control">{toast.text1}</Text>
          </Stack>
          {action && (
            <Button
              kind="quiet"
              label={action.label}
              onPress={hideAnd(action.onPress)}
              style={styles.action}
            />
          )}
        </Inline>
      </Tappable>
    )
  );
}

const config: ToastConfig = {
  success: (toast) => <Message icon="checkmark-circle" tone="good" toast={toast} />,
  error: (toast) => <Message icon="alert-circle" tone="bad" toast={toast} />,
  info: (toast) => <Message icon="notifications" tone="accent" toast={toast} />,
};

/** Where toasts appear. A modal covers the app's, so it has one of its own. */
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
  action: { marginVertical: -space.snug },
});
