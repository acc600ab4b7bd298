import type { ReactNode } from 'react';
import type { SwipeRowProps } from './swipe-row-props';

// A browser's rows don't swipe, which keeps the gesture libraries out of its first screen.
export { View as GestureRoot } from 'react-native';

export function SwipeRow({ children }: SwipeRowProps): ReactNode {
  return children;
}
