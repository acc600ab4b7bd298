import { Batches, KNOWLEDGE_LAYOUT, MEMBER_LAYOUT } from './batches';
import type { Knowledge, MemberFacts, RosterStudio } from './roster-types';
import { packKnowledge } from './stored-members';

/** A member, with what the importing source knows of them. */
export interface MemberState {
  facts: MemberFacts;
  knowledge?: Knowledge;
}

/** The rows to write, in batches. Whoever is unchanged is in none. */
export interface RosterChanges {
  newcomers: { studio: RosterStudio; batches: string[]; haveVisited: boolean }[];
  changedMembers: string[];
  newKnowledge: string[];
  changedKnowledge: string[];
  newMemberCount: number;
  /** For each location where a member changed, how many of them became cancelled. */
  cancellations: Map<string, number>;
}

function isSame<Flat extends object>(a: Flat | null, b: Flat | null): boolean {
  if (!a || !b) return a === b;
  for (const field in a) if (a[field] !== b[field]) return false;
  return true;
}

function isSameKnowledge(a: Knowledge, b: Knowledge): boolean {
  return isSame(a.person, b.person) && isSame(a.listing, b.listing) && a.aliases.length === b.aliases.length;
}

export class ChangeList {
  private readonly newcomers = new Map<RosterStudio, { rows: Batches<MemberFacts>; haveVisited: boolean }>();
  private readonly changedMembers = new Batches<MemberFacts>(MEMBER_LAYOUT);
  private readonly newKnowledge = new Batches(KNOWLEDGE_LAYOUT);
  private readonly changedKnowledge = new Batches(KNOWLEDGE_LAYOUT);
  private readonly cancellations = new Map<string, number>();
  private newMemberCount = 0;

  note(studio: RosterStudio, before: MemberState | undefined, { facts, knowledge }: MemberState): void {
    if (!before) this.addNewcomer(studio, facts);
    else if (!isSame(facts, before.facts)) this.change(before.facts, facts);

    const known = before?.knowledge;
    if (!knowledge || (known && isSameKnowledge(known, knowledge))) return;
    (known ? this.changedKnowledge : this.newKnowledge).add({
      memberId: facts.id,
      knowledge: packKnowledge(knowledge),
    });
  }

  finish(): RosterChanges {
    return {
      newcomers: [...this.newcomers].map(([studio, { rows, haveVisited }]) => ({
        studio,
        haveVisited,
        batches: rows.finish(),
      })),
      changedMembers: this.changedMembers.finish(),
      newKnowledge: this.newKnowledge.finish(),
      changedKnowledge: this.changedKnowledge.finish(),
      newMemberCount: this.newMemberCount,
      cancellations: this.cancellations,
    };
  }

  private addNewcomer(studio: RosterStudio, facts: MemberFacts): void {
    const here = this.newcomers.get(studio) ?? {
      rows: new Batches<MemberFacts>(MEMBER_LAYOUT),
      haveVisited: false,
    };
    this.newcomers.set(studio, here);
    here.rows.add(facts);
    here.haveVisited ||= facts.lastVisit !== null;
    this.newMemberCount += 1;
    this.countAt(facts.locationId, false);
  }

  private change(before: MemberFacts, after: MemberFacts): void {
    this.changedMembers.add(after);
    this.countAt(after.locationId, false);
    this.countAt(before.locationId, after.standing === 'cancelled' && before.standing !== 'cancelled');
  }

  private countAt(locationId: string, isCancelled: boolean): void {
    this.cancellations.set(locationId, (this.cancellations.get(locationId) ?? 0) + Number(isCancelled));
  }
}
