import type { Person } from '../reader/person';
import type { KnownMember, Listing, MemberFacts, SourceRole } from './roster-types';

export interface Surroundings {
  /** The sources that are not removed. */
  sources: Map<string, SourceRole>;
  membersListId: string | null;
  yearAgo: string;
}

/** The lists that name the member, the one that wins first: partial lists by their latest news, then the complete one. */
function rankLists(
  { facts, bySource }: KnownMember,
  { sources, membersListId }: Surroundings,
): { person: Person; listing: Listing }[] {
  const lists = Object.entries(bySource).flatMap(([id, { person, listing }]) => {
    const counts = id === membersListId || sources.get(id)?.isComplete === false;
    if (!counts || listing?.locationId !== facts.locationId) return [];
    // A list of phone numbers says nothing against a freeze, so it comes after the complete list.
    const rank = id === membersListId ? '1' : listing.statedAt ? `2 ${listing.statedAt}` : '0';
    return { person, listing, order: `${rank} ${id}` };
  });
  return lists.sort((a, b) => (a.order < b.order ? 1 : -1));
}

function standingOfUnlisted(
  { facts, bySource }: KnownMember,
  { sources, membersListId, yearAgo }: Surroundings,
): MemberFacts['standing'] {
  if (membersListId) return 'cancelled';
  const sourceIds = Object.keys(bySource);
  if (sourceIds.length === 0) return facts.standing;
  const visits = sourceIds.some((id) => sources.get(id)?.kind === 'visits');
  return visits && facts.lastVisit !== null && facts.lastVisit > yearAgo ? 'active' : 'cancelled';
}

/** What all of a member's sources say, taken together. */
export function combineSources(member: KnownMember, surroundings: Surroundings): MemberFacts {
  const { facts, bySource } = member;
  const lists = rankLists(member, surroundings);
  const others = Object.keys(bySource)
    .sort()
    .flatMap((id) => bySource[id] ?? []);
  const people = [...lists, ...others].map(({ person }) => person);
  const said = (field: keyof Person): string | undefined => people.find((person) => person[field])?.[field];
  const contact = (field: 'email' | 'phone'): string | null =>
    people.length > 0 ? (said(field) ?? null) : facts[field];
  const listed = (field: 'plan' | 'dues' | 'joinedOn' | 'frozenUntil'): string | null =>
    lists.length > 0 ? (lists.find(({ listing }) => listing[field])?.listing[field] ?? null) : facts[field];

  const listedAs = lists[0]?.listing.listedAs ?? standingOfUnlisted(member, surroundings);
  return {
    ...facts,
    externalId: said('externalId') ?? facts.externalId,
    name: said('name') ?? said('email') ?? said('externalId') ?? facts.name,
    email: contact('email'),
    phone: contact('phone'),
    plan: listed('plan'),
    dues: listed('dues'),
    joinedOn: listed('joinedOn'),
    standing: listedAs === 'member' ? 'active' : listedAs,
    frozenUntil: listedAs === 'frozen' ? listed('frozenUntil') : null,
  };
}
