import { useCurrentLocation, useMe } from './use-me';

/** A location's name, unless it is the one in the header. */
export function useOtherLocationName(locationId: string | null | undefined): string | undefined {
  const { locations } = useMe();
  return useCurrentLocation()?.id === locationId
    ? undefined
    : locations.find(({ id }) => id === locationId)?.name;
}
