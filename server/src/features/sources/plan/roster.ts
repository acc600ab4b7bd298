import { shiftDay } from '@bellwether/contract/days';
import { isSameIdentity, signatureOf } from '../people/match-people';
import type { Person } from '../reader/person';
import { KNOWLEDGE_LAYOUT, MEMBER_LAYOUT, toBatches } from './batches';
import { combineSources } from './combine-sources';
import type { KnownMember, Knowledge, MemberFacts, RosterStudio, StoredRoster } from './roster-types';
import { packKnowledge, readStoredMember } from './stored-members';

/** The rows to write, in batches. Whoever is unchanged is in none. */
export interface RosterChanges {
  newcomers: { studio: RosterStudio; batches: string[]; haveVisited: boolean }[];
  changedMembers: string[];
  knowledge: string[];
  newMemberCount: number;
  /** For each location where a member changed, how many of them became cancelled. */
  cancellations: Map<string, number>;
}

function isSame<Flat extends object>(a: Flat | null, b: Flat | null): boolean {
  if (!a || !b) return a === b;
  for (const field in a) if (a[field] !== b[field]) return false;
  return true;
}

/** The members at a source's locations, as one import changes them. */
export class Roster {
  readonly members = new Map<string, KnownMember>();
  readonly studios: Map<string, RosterStudio>;
  readonly sources: Map<string, StoredRoster['sources'][number]>;
  private readonly stored = new Map<string, { facts: MemberFacts; knowledge?: Knowledge }>();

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
    const added = new Map(
      [...this.studios].map(([id, studio]) => [id, { studio, members: [] as MemberFacts[] }]),
    );
    const changed: MemberFacts[] = [];
    const learned: { memberId: string; knowledge: string }[] = [];
    const cancellations = new Map<string, number>();
    const count = (locationId: string, cancelled: boolean): unknown =>
      cancellations.set(locationId, (cancellations.get(locationId) ?? 0) + Number(cancelled));

    for (const [memberId, member] of this.members) {
      const around = surroundings.get(member.facts.locationId);
      if (!around) continue;
      const before = this.stored.get(memberId);
      // Visits change only those who came, and those whom no list keeps.
      const isUntouched = member.bySource[sourceId] === before?.knowledge;
      if (isUntouched && around.membersListId && sources.get(sourceId)?.kind === 'visits') continue;
      const facts = combineSources(member, around);
      if (!before || !isSame(facts, before.facts)) {
        (before ? changed : added.get(facts.locationId)?.members)?.push(facts);
        count(facts.locationId, false);
        if (before)
          count(
            before.facts.locationId,
            facts.standing === 'cancelled' && before.facts.standing !== 'cancelled',
          );
      }

      const [knowledge, known] = [member.bySource[sourceId], before?.knowledge];
      const isKnown =
        knowledge &&
        known &&
        isSame(knowledge.person, known.person) &&
        isSame(knowledge.listing, known.listing) &&
        knowledge.aliases.length === known.aliases.length;
      if (knowledge && !isKnown) learned.push({ memberId, knowledge: packKnowledge(knowledge) });
    }
    return {
      newcomers: [...added.values()].map(({ studio, members }) => ({
        studio,
        batches: toBatches(members, MEMBER_LAYOUT),
        haveVisited: members.some(({ lastVisit }) => lastVisit),
      })),
      changedMembers: toBatches(changed, MEMBER_LAYOUT),
      knowledge: toBatches(learned, KNOWLEDGE_LAYOUT),
      newMemberCount: this.members.size - this.stored.size,
      cancellations,
    };
  }
}
