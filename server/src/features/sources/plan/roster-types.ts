import type { MemberStatus } from '@bellwether/contract/members/schemas';
import type { SourceKind } from '@bellwether/contract/sources/mapping';
import type { Identity } from '../people/directory';
import type { MemberRow } from '../reader/member-rows';
import type { Person } from '../reader/person';
import type { Studio } from '../reader/studios';

/** The columns of `members` that imports write. */
export interface MemberFacts {
  id: string;
  locationId: string;
  externalId: string;
  name: string;
  email: string | null;
  phone: string | null;
  plan: string | null;
  dues: string | null;
  joinedOn: string | null;
  standing: Exclude<MemberStatus, 'recovered'>;
  frozenUntil: string | null;
  lastVisit: string | null;
}

/** A person's entry in a members list. */
export interface Listing extends Omit<MemberRow, 'row' | 'person'> {
  /** When the list first gave this standing; null where it has no column that gives one. */
  statedAt: string | null;
}

/** What one source knows of a member. */
export interface Knowledge {
  /** As the source last named them. */
  person: Person;
  /** The other ways in which it has. */
  aliases: Identity[];
  listing: Listing | null;
}

export interface KnownMember {
  facts: MemberFacts;
  bySource: Record<string, Knowledge>;
}

export interface SourceRole {
  id: string;
  kind: SourceKind;
  isComplete: boolean;
}

export interface RosterStudio extends Studio {
  /** The source of its complete members list. */
  membersListId: string | null;
}

/** What is stored about the people at a source's locations. */
export interface StoredRoster {
  studios: RosterStudio[];
  sources: (SourceRole & { locationId: string | null })[];
  /** Each location's members as lines of text, which the main thread never has to parse. */
  memberLists: string[];
}
