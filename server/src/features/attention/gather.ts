import type { Concern, ConcernKind, ConcernPlace } from '@bellwether/contract/attention/schemas';
import { can, type Access, type Rights } from '@bellwether/contract/permissions';
import type { Scope } from '../../core/runtime';
import type { StoredLocation } from '../locations';

export type Viewer = Rights & { id: string };

export interface Search {
  viewer: Viewer;
  locations: StoredLocation[];
  locationIds: string[];
}

export interface Finder<Place extends ConcernPlace = ConcernPlace> {
  /** It is given only the locations where the viewer has this. */
  access: Access;
  find: (scope: Scope, search: Search) => Promise<Place[]>;
}

/** What the finders turn up for this viewer, in the finders' order. */
export async function gather<Kind extends ConcernKind>(
  scope: Scope,
  finders: Record<Kind, Finder>,
  viewer: Viewer,
  candidates: StoredLocation[],
): Promise<Concern[]> {
  const concerns = await Promise.all(
    (Object.keys(finders) as Kind[]).map(async (kind): Promise<Concern> => {
      const { access, find } = finders[kind];
      const locations = candidates.filter(({ id }) => can(viewer, access, id));
      const locationIds = locations.map(({ id }) => id);
      const places = locations.length > 0 ? await find(scope, { viewer, locations, locationIds }) : [];
      return {
        kind,
        count: places.reduce((sum, { count }) => sum + count, 0),
        places: places.sort((first, second) => second.count - first.count),
      };
    }),
  );
  return concerns.filter(({ count }) => count > 0);
}
