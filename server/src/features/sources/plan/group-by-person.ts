import { nameKeyOf } from '../people/directory';
import { type KnownPerson, type Match, matchPeople } from '../people/match-people';
import type { Person } from '../reader/person';
import type { Roster } from './roster';
import type { KnownMember } from './roster-types';

export interface PersonRows<Row> extends Match {
  /** None for a stranger; several for someone on the lists of more than one of a chain's studios. */
  members: KnownMember[];
  rows: Row[];
}

/** Joins the records that different locations keep of one person, under the id of the first. */
function joinAcrossLocations({ members, studios, sourceId }: Roster): Map<string, KnownMember[]> {
  const people = new Map<string, KnownMember[]>();
  const byLikeness = new Map<string, KnownMember[]>();
  for (const [id, member] of members) {
    const { name, email, externalId, locationId } = member.facts;
    const likeness = studios.size > 1 && (email || externalId) && `${nameKeyOf(name)} ${email || externalId}`;
    const twins = likeness ? byLikeness.get(likeness) : undefined;
    const ownId = member.bySource[sourceId]?.person.externalId;
    const isTwin = ({ facts, bySource }: KnownMember): boolean =>
      facts.locationId !== locationId &&
      (!ownId || (bySource[sourceId]?.person.externalId ?? ownId) === ownId);
    if (twins?.every(isTwin)) {
      twins.push(member);
    } else {
      const alone = [member];
      people.set(id, alone);
      if (likeness) byLikeness.set(likeness, alone);
    }
  }
  return people;
}

function* knownPeople(people: Map<string, KnownMember[]>): Generator<KnownPerson> {
  for (const [memberId, members] of people) {
    const identities: KnownPerson['identities'] = [];
    for (const { facts, bySource } of members) {
      for (const [sourceId, { person, aliases }] of Object.entries(bySource)) {
        for (const identity of [person, ...aliases]) identities.push([sourceId, identity]);
      }
      if (identities.length === 0)
        identities.push(['', { externalId: facts.externalId, email: facts.email ?? '', name: facts.name }]);
    }
    yield { memberId, identities };
  }
}

/** A file's rows, gathered by whom they are about. */
export function groupByPerson<Row extends { person: Person }>(
  rows: Row[],
  roster: Roster,
): PersonRows<Row>[] {
  const people = joinAcrossLocations(roster);
  const matches = matchPeople(
    rows.map(({ person }) => person),
    knownPeople(people),
    roster.sourceId,
  );
  const groups = new Map<Match | undefined, PersonRows<Row>>();
  rows.forEach((row, index) => {
    const match = matches[index];
    const group = groups.get(match);
    if (group) group.rows.push(row);
    else if (match)
      groups.set(match, {
        memberId: match.memberId,
        isAmbiguous: match.isAmbiguous,
        members: people.get(match.memberId) ?? [],
        rows: [row],
      });
  });
  return [...groups.values()];
}
