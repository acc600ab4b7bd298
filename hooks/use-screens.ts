import { can } from '@bellwether/contract/permissions';
import { createContext, use } from 'react';
import type { ScreenEntry, ScreenName } from '@/src/navigation';
import { useCurrentLocation, useMe } from './use-me';

export interface NamedScreen extends ScreenEntry {
  name: ScreenName;
}

export const ScreensContext = createContext<NamedScreen[]>([]);

/** The screens that this person may open here. The others are hidden from tabs and menus. */
export function useAllowedScreens(): NamedScreen[] {
  const screens = use(ScreensContext);
  const me = useMe();
  const location = useCurrentLocation();
  const allowed = screens.filter(({ access, spansLocations }) =>
    access === 'newcomer' ? !can(me, 'staff') : can(me, access, spansLocations ? undefined : location?.id),
  );
  return allowed.filter(
    ({ name, isMenu }) => !isMenu || allowed.some(({ parent, menu }) => menu && parent === name),
  );
}
