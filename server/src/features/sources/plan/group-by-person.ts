import { nameKeyOf } from '../people/directory';
import { identityOf, type KnownIdentities, type Match, matchPeople } from '../people/match-people';
import type { Person } from '../reader/person';
import type { Roster } from './roster';
import type { KnownMember } from './roster-types';

export interface PersonRows<Row> extends Match {
  /** None for a stranger; several for someone on the lists of more than one of a chain's studios. */
  members: KnownMember[];
  rows: Row[];
}

/** Joins the records that different locations keep of one person, under the id of the first. */
function joinAcrossLocations(roster: Roster): Map<string, KnownMember[]> {
  const people = new Map<string, KnownMember[]>();
  const byLikeness = new Map<string, KnownMember[]>();
  for (const [id, member] of roster.members) {
    const { name, email, externalId, locationId } = member.facts;
    const likeness =
      roster.studios.size > 1 && (email || externalId) ? `${nameKeyOf(name)} ${email || externalId}` : id;
    const twins = byLikeness.get(likeness);
    if (twins?.every(({ facts }) => facts.locationId !== locationId)) {
      twins.push(member);
    } else {
      const alone = [member];
      people.set(id, alone);
      byLikeness.set(likeness, alone);
    }
  }
  return people;
}

function identitiesOf(memberId: string, { facts, bySource }: KnownMember): KnownIdentities[] {
  const known = Object.entries(bySource).map(([sourceId, { person, aliases }]) => ({
    memberId,
    sourceId,
    identities: [identityOf(person), ...aliases],
  }));
  return known.length > 0
    ? known
    : [{ memberId, sourceId: '', identities: [[facts.externalId, facts.email ?? '', facts.name]] }];
}

/** A file's rows, gathered by whom they are about. */
export function groupByPerson<Row extends { person: Person }>(
  rows: Row[],
  roster: Roster,
): PersonRows<Row>[] {
  const people = joinAcrossLocations(roster);
  const known = [...people].flatMap(([id, members]) => members.flatMap((member) => identitiesOf(id, member)));
  const matchOf = matchPeople(
    rows.map(({ person }) => person),
    known,
    roster.sourceId,
  );

  const groups = new Map<string, PersonRows<Row>>();
  for (const row of rows) {
    const { memberId, isAmbiguous } = matchOf(row.person);
    const group = groups.get(memberId);
    if (group) group.rows.push(row);
    else groups.set(memberId, { memberId, isAmbiguous, members: people.get(memberId) ?? [], rows: [row] });
  }
  return [...groups.values()];
}
