import { keyOf } from '../reader/cells';

/** One way in which a source has named a person. What it didn't say is empty. */
export type Identity = [externalId: string, email: string, name: string];

export interface Entry {
  memberId: string;
  /** A source's ids for this person, by source. */
  ids: [sourceId: string, externalId: string][];
  emails: string[];
  names: string[];
  nameKeys: string[];
}

function index(entries: Map<string, Entry[]>, key: string, entry: Entry): void {
  const others = entries.get(key);
  if (others) others.push(entry);
  else entries.set(key, [entry]);
}

/** People, found by any identifier that has been seen for them. */
export class Directory {
  private readonly entries = new Map<string, Entry>();
  private readonly byId = new Map<string, Entry[]>();
  private readonly byEmail = new Map<string, Entry[]>();
  private readonly byName = new Map<string, Entry[]>();

  add(memberId: string, sourceId: string, [externalId, email, name]: Identity): Entry {
    const entry = this.entries.get(memberId) ?? { memberId, ids: [], emails: [], names: [], nameKeys: [] };
    this.entries.set(memberId, entry);

    if (externalId && !entry.ids.some(([source, id]) => source === sourceId && id === externalId)) {
      if (!entry.ids.some(([, id]) => id === externalId)) index(this.byId, externalId, entry);
      entry.ids.push([sourceId, externalId]);
    }
    if (email && !entry.emails.includes(email)) {
      entry.emails.push(email);
      index(this.byEmail, email, entry);
    }
    if (name && !entry.names.includes(name)) {
      const key = nameKeyOf(name);
      if (!entry.nameKeys.includes(key)) index(this.byName, key, entry);
      entry.names.push(name);
      entry.nameKeys.push(key);
    }
    return entry;
  }

  withId(externalId: string): Entry[] {
    return this.byId.get(externalId) ?? [];
  }

  withEmail(email: string): Entry[] {
    return this.byEmail.get(email) ?? [];
  }

  withName(nameKey: string): Entry[] {
    return this.byName.get(nameKey) ?? [];
  }
}

export function nameKeyOf(name: string): string {
  return keyOf(name) || name;
}
