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
  const lists: { id: string; person: Person; listing: Listing }[] = [];
  for (const [id, { person, listing }] of Object.entries(bySource)) {
    const counts = id === membersListId || sources.get(id)?.isComplete === false;
    if (counts && listing?.locationId === facts.locationId) lists.push({ id, person, listing });
  }
  // A list of phone numbers says nothing against a freeze, so it comes after the complete list.
  const rank = ({ id, listing }: (typeof lists)[number]): string =>
    `${id === membersListId ? '1' : listing.statedAt ? `2 ${listing.statedAt}` : '0'} ${id}`;
  return lists.sort((a, b) => (rank(a) < rank(b) ? 1 : -1));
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
  const everyone = [
    ...lists,
    ...Object.keys(bySource)
      .sort()
      .map((id) => bySource[id]),
  ];
  const said = (field: keyof Person): string | undefined =>
    everyone.find((each) => each?.person[field])?.person[field];
  const contact = (field: 'email' | 'phone'): string | null =>
    everyone.length > 0 ? (said(field) ?? null) : facts[field];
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
