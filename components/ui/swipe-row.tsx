import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useFontScale } from '@/hooks/use-font-scale';
import { ink, space } from '@/src/theme';
import { Icon } from './icon';
import type { SwipeAction, SwipeRowProps } from './swipe-row-props';
import { Tappable } from './tappable';
import { Text } from './text';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

const ACTION_WIDTH = 112;

interface ActionProps extends SwipeAction {
  isShown: boolean;
  rowOffset: SharedValue<number>;
}

/** It slides in beside the row, which has no ground of its own to hide it. */
function Action({ label, icon, onPress, isShown, rowOffset }: ActionProps): ReactElement {
  const width = ACTION_WIDTH * useFontScale();
  const beside = useAnimatedStyle(() => ({ transform: [{ translateX: rowOffset.get() + width }] }));
  return (
    <Animated.View aria-hidden={!isShown} style={[{ width }, beside]}>
      <Tappable onPress={onPress} style={styles.action}>
        <Icon name={icon} tone="onAccent" />
        <Text variant="label" tone="onAccent" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </Tappable>
    </Animated.View>
  );
}

/** A row that shows a button when it is swiped to the left. */
export function SwipeRow({ id, action, children }: SwipeRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [openedFor, setOpenedFor] = useState<string>();
  const isReusedWhileOpen = openedFor !== undefined && openedFor !== id;
  useLayoutEffect(() => {
    if (!isReusedWhileOpen) return;
    // The first moves it back at once; only the second gives the row its taps back.
    swipeable.current?.reset();
    swipeable.current?.close();
  }, [isReusedWhileOpen]);

  function handlePress(): void {
    swipeable.current?.close();
    action?.onPress();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={action !== undefined}
      overshootRight={false}
      onSwipeableWillOpen={() => setOpenedFor(id)}
      onSwipeableWillClose={() => setOpenedFor(undefined)}
      renderRightActions={(_progress, rowOffset) =>
        action && (
          <Action {...action} isShown={openedFor === id} rowOffset={rowOffset} onPress={handlePress} />
        )
      }
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.hair,
    backgroundColor: ink.accent,
  },
  label: { textAlign: 'center' },
});
