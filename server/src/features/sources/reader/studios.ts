import type { Mapping, SeenStudio } from '@bellwether/contract/sources/mapping';
import { keyOf } from './cells';
import type { Sheet } from './sheet';

/** A location that a source can feed. */
export interface Studio {
  id: string;
  name: string;
  sourceStudioId: string | null;
  timezone: string;
  today: string;
}

/** Each value of the studio column with its location, which is null where it is none of the source's. */
export function readStudios(sheet: Sheet, studios: Studio[], mapping: Mapping): SeenStudio[] {
  const owners = new Map<string, string | null>();
  for (const { id, name, sourceStudioId } of studios) {
    for (const key of new Set([keyOf(name), keyOf(sourceStudioId ?? '')])) {
      // Locations that share a name or a site id can't be told apart by it.
      if (key) owners.set(key, owners.has(key) ? null : id);
    }
  }
  const ids = new Set(studios.map(({ id }) => id));
  for (const [key, id] of Object.entries(mapping.studios ?? {}))
    owners.set(key, id && ids.has(id) ? id : null);

  const values = sheet.distinct('studio');
  const namesNoOther = values.every(({ key }) => key === '' || owners.get(key));
  if (studios.length === 1 && namesNoOther && !owners.has('')) owners.set('', studios[0]?.id ?? null);
  return values.map((seen) => ({ ...seen, locationId: owners.get(seen.key) ?? null }));
}
