import type { KnownMember, Knowledge, Listing, MemberFacts } from './roster-types';

type PackedListing = [Listing['locationId'], Listing['listedAs'], ...(string | null)[]];
type Packed = [person: string[], aliases: string[][], listing: PackedListing | null];
export const LISTING_POSITION = 2;

/** JSON without field names, which would double what every sync loads. */
export function packKnowledge({ person, aliases, listing }: Knowledge): string {
  return JSON.stringify([
    [person.externalId, person.name, person.email, person.phone],
    aliases.map(({ externalId, name, email }) => [externalId, name, email]),
    listing && [
      listing.locationId,
      listing.listedAs,
      listing.frozenUntil,
      listing.plan,
      listing.dues,
      listing.joinedOn,
      listing.lastVisit,
      listing.statedAt,
    ],
  ] satisfies Packed);
}

function unpackListing([
  locationId,
  listedAs,
  frozenUntil = null,
  plan = null,
  dues = null,
  joinedOn = null,
  lastVisit = null,
  statedAt = null,
]: PackedListing): Listing {
  return { locationId, listedAs, frozenUntil, plan, dues, joinedOn, lastVisit, statedAt };
}

function unpackKnowledge(text: string): Knowledge {
  const [[externalId = '', name = '', email = '', phone = ''], aliases, listing] = JSON.parse(text) as Packed;
  return {
    person: { externalId, name, email, phone },
    aliases: aliases.map(([id = '', otherName = '', otherEmail = '']) => ({
      externalId: id,
      name: otherName,
      email: otherEmail,
    })),
    listing: listing && unpackListing(listing),
  };
}

/** Reads a line in `MEMBER_LAYOUT`, followed by the id and the knowledge of each of the member's sources. */
export function readStoredMember(line: string): KnownMember {
  const [
    id = '',
    locationId = '',
    externalId = '',
    name = '',
    email,
    phone,
    plan,
    dues,
    joinedOn,
    standing,
    frozenUntil,
    lastVisit,
    ...sources
  ] = line.split('\t');
  const bySource: KnownMember['bySource'] = {};
  for (let index = 0; index < sources.length; index += 2) {
    const [sourceId, knowledge] = [sources[index], sources[index + 1]];
    if (sourceId && knowledge) bySource[sourceId] = unpackKnowledge(knowledge);
  }
  return {
    facts: {
      id,
      locationId,
      externalId,
      name,
      email: email || null,
      phone: phone || null,
      plan: plan || null,
      dues: dues || null,
      joinedOn: joinedOn || null,
      standing: standing as MemberFacts['standing'],
      frozenUntil: frozenUntil || null,
      lastVisit: lastVisit || null,
    },
    bySource,
  };
}
