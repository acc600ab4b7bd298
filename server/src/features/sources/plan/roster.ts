import { shiftDay } from '@bellwether/contract/days';
import { isSameIdentity, signatureOf } from '../people/match-people';
import type { Person } from '../reader/person';
import { ChangeList, type MemberState, type RosterChanges } from './change-list';
import { combineSources } from './combine-sources';
import type { KnownMember, Knowledge, RosterStudio, StoredRoster } from './roster-types';
import { readStoredMember } from './stored-members';

/** The members at a source's locations, as one import changes them. */
export class Roster {
  readonly members = new Map<string, KnownMember>();
  readonly studios: Map<string, RosterStudio>;
  readonly sources: Map<string, StoredRoster['sources'][number]>;
  private readonly stored = new Map<string, MemberState>();

  constructor(
    { studios, sources, memberLists }: StoredRoster,
    readonly sourceId: string,
  ) {
    this.studios = new Map(studios.map((studio) => [studio.id, studio]));
    this.sources = new Map(sources.map((source) => [source.id, source]));
    for (const member of memberLists.flatMap((list) => list.split('\n').map(readStoredMember))) {
      this.members.set(member.facts.id, member);
      this.stored.set(member.facts.id, { facts: { ...member.facts }, knowledge: member.bySource[sourceId] });
    }
  }

  add(id: string, locationId: string): KnownMember {
    const member: KnownMember = {
      facts: {
        id,
        locationId,
        externalId: '',
        name: '',
        email: null,
        phone: null,
        plan: null,
        dues: null,
        joinedOn: null,
        standing: 'active',
        frozenUntil: null,
        lastVisit: null,
      },
      bySource: {},
    };
    this.members.set(id, member);
    return member;
  }

  /** Keeps what this source now says of a member, with every way in which it has named them. */
  learn(member: KnownMember, { person, listing }: Omit<Knowledge, 'aliases'>, alsoNamed: Person[]): void {
    const before = member.bySource[this.sourceId];
    const named = before ? [...before.aliases, before.person, ...alsoNamed] : alsoNamed;
    const others = named.filter((other) => !isSameIdentity(other, person));
    const distinct =
      others.length > 1 ? [...new Map(others.map((other) => [signatureOf(other), other])).values()] : others;
    const aliases = distinct.map(({ externalId, email, name }) => ({ externalId, email, name }));
    member.bySource[this.sourceId] = { person, aliases, listing };
  }

  /** An older file never moves a last visit backwards. */
  noteVisit({ facts }: KnownMember, day: string | null): void {
    if (day && day > (facts.lastVisit ?? '')) facts.lastVisit = day;
  }

  changes(): RosterChanges {
    const { sources, sourceId } = this;
    const surroundings = new Map(
      [...this.studios].map(([id, { membersListId, today }]) => [
        id,
        { sources, membersListId, yearAgo: shiftDay(today, -365) },
      ]),
    );
    const changes = new ChangeList();
    for (const [id, member] of this.members) {
      const [around, studio] = [
        surroundings.get(member.facts.locationId),
        this.studios.get(member.facts.locationId),
      ];
      if (!around || !studio) continue;
      const [before, knowledge] = [this.stored.get(id), member.bySource[sourceId]];
      // Where a list keeps the members, visits change only those who came.
      if (knowledge === before?.knowledge && around.membersListId && sources.get(sourceId)?.kind === 'visits')
        continue;
      changes.note(studio, before, { facts: combineSources(member, around), knowledge });
    }
    return changes.finish();
  }
}
