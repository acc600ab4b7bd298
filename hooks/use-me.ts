import type { Me } from '@bellwether/contract/auth/schemas';
import type { Location } from '@bellwether/contract/locations/schemas';
import { can, type Access } from '@bellwether/contract/permissions';
import { createContext, use } from 'react';
import { ALL_LOCATIONS } from '@/src/store/location';

export const MeContext = createContext<Me | null>(null);
export const ChosenLocationContext = createContext<string | undefined>(undefined);

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in account above it');
  return me;
}

/** The location in the header, or none under "All locations". */
export function useCurrentLocation(): Location | undefined {
  const { isAdmin, locations } = useMe();
  const chosenId = use(ChosenLocationContext);
  if (isAdmin && chosenId === ALL_LOCATIONS) return undefined;
  const chosen = locations.find((location) => location.id === chosenId);
  return chosen ?? (isAdmin && locations.length > 1 ? undefined : locations[0]);
}

/** Whether to offer something at a location, the current one by default. The server checks again. */
export function useCan(access: Access, locationId?: string): boolean {
  const current = useCurrentLocation();
  return can(useMe(), access, locationId ?? current?.id);
}

export function useLocationNames(ids: (string | null)[]): string {
  return useMe()
    .locations.filter(({ id }) => ids.includes(id))
    .map(({ name }) => name)
    .join(', ');
}
