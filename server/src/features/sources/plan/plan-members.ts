import type { SampleRow, Warning, Way } from '@bellwether/contract/sources/imports';
import { ListedAs } from '@bellwether/contract/sources/mapping';
import { type MemberRow, readMemberRows } from '../reader/member-rows';
import type { Person } from '../reader/person';
import type { RowValues } from '../reader/row-values';
import { groupByPerson } from './group-by-person';
import { countMembers, looksOlder, warnOfCancellations } from './list-warnings';
import { type PeoplePlan, SAMPLE_ROWS } from './plan-types';
import type { Roster } from './roster';
import type { KnownMember, Listing } from './roster-types';

type OwnRow = MemberRow & { locationId: string };

/** A current membership wins over a frozen one, and that over a cancelled one. Between equals, the newer does. */
function byPrecedence(a: MemberRow, b: MemberRow): number {
  const order = ListedAs.options.indexOf(a.listedAs) - ListedAs.options.indexOf(b.listedAs);
  return order || (b.joinedOn ?? '').localeCompare(a.joinedOn ?? '');
}

/** Makes a complete source the members list of its locations. A location's own list outranks the chain's. */
function claimLocations(roster: Roster, locationIds: Set<string>): string[] {
  const source = roster.sources.get(roster.sourceId);
  const studios = [...roster.studios.values()];
  for (const studio of studios) {
    const hasOwnList = Boolean(roster.sources.get(studio.membersListId ?? '')?.locationId);
    const reaches = source?.locationId || (locationIds.has(studio.id) && !hasOwnList);
    if (source?.isComplete && reaches) studio.membersListId = source.id;
    else if (!source?.isComplete && studio.membersListId === roster.sourceId) studio.membersListId = null;
  }
  return studios.filter(({ membersListId }) => membersListId === roster.sourceId).map(({ id }) => id);
}

/** A chain's list moves a member to the studio that it gives, unless their own studio's list still has them. */
function moveTo(roster: Roster, { facts, bySource }: KnownMember, locationId: string): void {
  const listId = roster.studios.get(facts.locationId)?.membersListId;
  const listedAs = listId && listId !== roster.sourceId ? bySource[listId]?.listing?.listedAs : undefined;
  if (!listedAs || listedAs === 'cancelled') facts.locationId = locationId;
}

function sampleOf({
  row,
  person,
  listedAs,
  plan,
  dues,
  joinedOn,
  lastVisit,
  frozenUntil,
}: MemberRow): SampleRow {
  const { name, externalId, email, phone } = person;
  return {
    row,
    values: {
      fullName: name,
      status: listedAs,
      memberId: externalId,
      email,
      phone,
      plan,
      dues,
      joinedOn,
      lastVisit,
      frozenUntil,
    },
  };
}

export function planMembers(values: RowValues, roster: Roster, way: Way, now: string): PeoplePlan {
  const { sourceId } = roster;
  const { rows, unread } = readMemberRows(values);
  const { columns } = values.sheet;
  const membersBefore = countMembers(roster);
  const listedBefore = new Map<KnownMember, Listing>();
  for (const member of roster.members.values()) {
    const listing = member.bySource[sourceId]?.listing;
    if (listing) listedBefore.set(member, listing);
  }

  const listedNow = new Map<KnownMember, Listing>();
  const locationIds = new Set<string>();
  const sample: SampleRow[] = [];
  const mentions: (MemberRow | { person: Person })[] = [...rows, ...unread.map((person) => ({ person }))];
  for (const group of groupByPerson(mentions, roster)) {
    const read = group.rows.filter((row) => 'row' in row);
    const lastVisit =
      read.reduce((latest, row) => (row.lastVisit && row.lastVisit > latest ? row.lastVisit : latest), '') ||
      null;
    const [best] = read.filter((row): row is OwnRow => row.locationId !== null).sort(byPrecedence);
    for (const member of group.members) {
      roster.noteVisit(member, lastVisit);
      // Whoever has a row that couldn't be read stays as they were.
      const listing = read.length < group.rows.length && listedBefore.get(member);
      if (listing) listedNow.set(member, listing);
    }
    if (!best) continue;

    const { row, person, locationId, listedAs, frozenUntil, plan, dues, joinedOn } = best;
    const member =
      group.members.find(({ facts }) => facts.locationId === locationId) ??
      group.members[0] ??
      roster.add(group.memberId, locationId);
    locationIds.add(locationId);
    if (listedNow.has(member)) continue;
    const before = listedBefore.get(member);
    const statedAt =
      (columns.status ?? columns.frozen ?? columns.frozenUntil)
        ? (before?.listedAs === listedAs && before.statedAt) || now
        : null;
    const listing = { locationId, listedAs, frozenUntil, plan, dues, joinedOn, lastVisit, statedAt };
    moveTo(roster, member, locationId);
    roster.noteVisit(member, lastVisit);
    roster.learn(
      member,
      { person, listing },
      read.map((each) => each.person),
    );
    listedNow.set(member, listing);
    if (sample.length < SAMPLE_ROWS) sample.push(sampleOf({ row, person, ...listing }));
  }

  for (const member of listedBefore.keys()) {
    const person = member.bySource[sourceId]?.person;
    if (person && !listedNow.has(member)) roster.learn(member, { person, listing: null }, []);
  }

  const membersListOf = claimLocations(roster, locationIds);
  const changes = roster.changes();
  const warnings: Warning[] = warnOfCancellations(roster, membersBefore, changes.cancellations);
  const isComplete = roster.sources.get(sourceId)?.isComplete ?? false;
  // A feed's freeze report is often empty, and rightly so.
  if (listedNow.size === 0 && (isComplete || way === 'upload')) warnings.unshift({ type: 'empty_list' });
  else if (looksOlder(listedBefore, listedNow, isComplete)) warnings.unshift({ type: 'older_list' });
  return {
    kind: 'members',
    locationIds: [...locationIds],
    sample,
    changes,
    warnings,
    membersListOf,
    visits: [],
    visitsFrom: null,
  };
}
