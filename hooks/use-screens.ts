import { can } from '@bellwether/contract/permissions';
import { CommonActions } from '@react-navigation/native';
import { createContext, use } from 'react';
import type { ScreenEntry, ScreenName } from '@/src/navigation';
import { useCurrentLocation, useMe } from './use-me';
import { useNavigation } from './use-navigation';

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
    access === 'newcomer'
      ? !can(me, 'staff')
      : [access].flat().some((each) => can(me, each, spansLocations ? undefined : location?.id)),
  );
  return allowed.filter(
    ({ name, isMenu }) => !isMenu || allowed.some(({ parent, menu }) => menu && parent === name),
  );
}

/** A button's props for going to a screen, or false for someone who may not open it. */
export function useScreenLink(
  name: ScreenName,
  label: string,
): { label: string; onPress: () => void } | false {
  const navigation = useNavigation();
  const isAllowed = useAllowedScreens().some((screen) => screen.name === name);
  return isAllowed && { label, onPress: () => navigation.dispatch(CommonActions.navigate(name)) };
}
