import type { SampleRow } from '@bellwether/contract/sources/imports';
import { labelOf, type Person } from '../reader/person';
import type { RowValues } from '../reader/row-values';
import { readVisitRows, type VisitRow } from '../reader/visit-rows';
import { Batches, VISIT_LAYOUT } from './batches';
import { groupByPerson, type PersonRows } from './group-by-person';
import { type PeoplePlan, SAMPLE_ROWS } from './plan-types';
import type { Roster } from './roster';
import type { KnownMember } from './roster-types';

/** A visit is a person and a day. Of two studios in one day, one of ours is kept. */
function studioByDay(rows: VisitRow[]): Map<string, string | null> {
  const days = new Map<string, string | null>();
  for (const { day, locationId } of rows) days.set(day, days.get(day) ?? locationId);
  return days;
}

function mostVisited(days: Map<string, string | null>): string | undefined {
  const counts = new Map<string, number>();
  for (const id of days.values()) if (id) counts.set(id, (counts.get(id) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** Where a studio has no members list, visits create its members. */
function membersOf(
  group: PersonRows<VisitRow>,
  days: Map<string, string | null>,
  roster: Roster,
): KnownMember[] {
  if (group.isAmbiguous) return [];
  if (group.members.length > 0) return group.members;
  const home = roster.studios.get(mostVisited(days) ?? '');
  return home && !home.membersListId ? [roster.add(group.memberId, home.id)] : [];
}

/** As their latest visit names them, with the gaps filled from the others. */
function personOf(rows: VisitRow[], { facts, bySource }: KnownMember, sourceId: string): Person {
  const people = rows.map(({ person }) => person);
  const known = bySource[sourceId]?.person;
  const isOldFile = (rows[0]?.day ?? '') < (facts.lastVisit ?? '');
  if (known) people.splice(isOldFile ? 0 : people.length, 0, known);
  const said = (field: keyof Person): string => people.find((person) => person[field])?.[field] ?? '';
  return { externalId: said('externalId'), name: said('name'), email: said('email'), phone: said('phone') };
}

export function planVisits(values: RowValues, roster: Roster): PeoplePlan {
  const { rows, firstDay } = readVisitRows(values);
  const hasStudioColumn = Boolean(values.sheet.columns.studio);
  const isOwn = ({ locationId }: VisitRow): boolean => locationId !== null || !hasStudioColumn;
  const locationIds = new Set(rows.flatMap(({ locationId }) => locationId ?? []));
  const visits = new Batches(VISIT_LAYOUT);
  const strangers = new Map<VisitRow, 'ambiguous_person' | 'matched_nobody'>();

  for (const group of groupByPerson(rows, roster)) {
    const latestFirst = group.rows.sort((a, b) => (a.day === b.day ? 0 : a.day < b.day ? 1 : -1));
    const days = studioByDay(latestFirst);
    const members = membersOf(group, days, roster);
    if (members.length === 0) {
      for (const row of group.rows)
        strangers.set(row, group.isAmbiguous ? 'ambiguous_person' : 'matched_nobody');
    }
    for (const member of members) {
      const person = personOf(latestFirst, member, roster.sourceId);
      roster.learn(
        member,
        { person, listing: null },
        latestFirst.map((row) => row.person),
      );
      roster.noteVisit(member, latestFirst[0]?.day ?? null);
      for (const [day, studioId] of days) visits.add({ memberId: member.facts.id, day, studioId });
      if (!hasStudioColumn) locationIds.add(member.facts.locationId);
    }
  }

  const sample: SampleRow[] = [];
  for (const visit of rows) {
    const { row, person, day } = visit;
    const reason = strangers.get(visit);
    if (reason) values.skipped.add(row, isOwn(visit) ? reason : 'other_studio', labelOf(person));
    else if (sample.length < SAMPLE_ROWS)
      sample.push({
        row,
        values: { fullName: person.name, date: day, memberId: person.externalId, email: person.email },
      });
  }

  const own = rows.filter(isOwn);
  const unmatched = own.filter((row) => strangers.has(row)).length;
  return {
    kind: 'visits',
    locationIds: [...locationIds],
    sample,
    changes: roster.changes(),
    warnings: unmatched * 2 > own.length ? [{ type: 'unmatched_visits', unmatched, visits: own.length }] : [],
    membersListOf: [],
    visits: visits.finish(),
    visitsFrom: firstDay,
    unmatchedVisits: unmatched,
  };
}
