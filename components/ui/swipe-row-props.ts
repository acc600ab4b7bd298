import type { ReactNode } from 'react';
import type { IconName } from '@/src/navigation';

export interface SwipeAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export interface SwipeRowProps {
  /** The record that the row shows. A list reuses its rows for other records as it scrolls. */
  id: string;
  /** A shortcut for phones, so the same must be possible with a plain button. */
  action?: SwipeAction;
  children: ReactNode;
}
