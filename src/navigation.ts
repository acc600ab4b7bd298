import type { Access } from '@bellwether/contract/permissions';
import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Each screen's parameters, all text since they stand in its URL. A feature adds its own in its `screens.ts`. */
export interface ScreenParams {
  More: undefined;
  Admin: undefined;
}
export type ScreenName = keyof ScreenParams;

export interface ScreenEntry {
  /** Its address, after `/app/` or `bellwether://`. */
  path: string;
  title: ParseKeys;
  /** In a browser, each screen's code is a file of its own. */
  load: () => Promise<{ default: ComponentType }>;
  /** Checked at the current location; of several, any will do. `newcomer` is for people with no membership alone. */
  access: Access | Access[] | 'newcomer';
  /** It isn't about the current location, so access at any will do. */
  spansLocations?: boolean;
  /** Where Back leads when there is no history, and so which tab stays lit. A tab has none. */
  parent?: ScreenName;
  tab?: { icon: IconName; order: number; Badge?: ComponentType };
  /** Lists it in its parent, More or Admin. Rows whose `order` is in the same hundred form a group. */
  menu?: {
    icon: IconName;
    order: number;
    detail: ParseKeys;
    Badge?: ComponentType;
    isNotForAdmins?: boolean;
  };
  /** It only lists other screens, and is hidden when they all are. */
  isMenu?: boolean;
}

export type Screens = Partial<Record<ScreenName, ScreenEntry>>;
