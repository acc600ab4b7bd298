import type { Writing } from '@bellwether/server/core/runtime';
import type { StoredLocation } from '@bellwether/server/features/locations/index';
import { addLocation, addPerson } from './add-records';
import { STUDIOS, TEAM, type PersonKey, type StudioKey } from './logins';

export interface SampleStudio extends StoredLocation {
  key: StudioKey;
  /** Its manager first. */
  staffIds: string[];
}

/** What each feature's seed builds on. */
export interface SampleCompany {
  studios: Record<StudioKey, SampleStudio>;
  people: Record<PersonKey, string>;
  /** How far back its syncs and calls go. */
  daysLived: number;
}

export async function seedCompany(work: Writing, daysLived: number): Promise<SampleCompany> {
  const { studios, people } = { studios: {}, people: {} } as SampleCompany;
  for (const key of Object.keys(STUDIOS) as StudioKey[]) {
    studios[key] = { ...(await addLocation(work, STUDIOS[key])), key, staffIds: [] };
  }
  for (const key of Object.keys(TEAM) as PersonKey[]) {
    const workplaces = TEAM[key].studios.map((studio) => studios[studio]);
    people[key] = await addPerson(work, { ...TEAM[key], locationIds: workplaces.map(({ id }) => id) });
    for (const studio of workplaces) studio.staffIds.push(people[key]);
  }
  return { studios, people, daysLived };
}
