import { keyOf } from '../reader/cells';
import type { Person } from '../reader/person';

/** One way in which a source has named a person. */
export type Identity = Omit<Person, 'phone'>;

/** An identity from one source, and the person that it has been found to be. */
export class Mention {
  entry: Entry | undefined;
  private key: string | undefined;

  constructor(
    readonly sourceId: string,
    readonly identity: Identity,
  ) {}

  get nameKey(): string {
    return (this.key ??= nameKeyOf(this.identity.name));
  }
}

export interface Entry {
  memberId: string;
  mentions: Mention[];
  /** The first mention of them in the file being matched. */
  claim: Mention | undefined;
  /** Several people fit the rows that made this entry, so it is none of them. */
  isAmbiguous: boolean;
}

export function nameKeyOf(name: string): string {
  return keyOf(name) || name;
}

const NOBODY: readonly Entry[] = [];

/** Catches up only when it is asked, since a file whose ids all match needs no index of names or emails. */
class Index {
  private readonly entries = new Map<string, Entry[]>();
  private indexed = 0;

  constructor(
    private readonly mentions: Mention[],
    private readonly keyFor: (mention: Mention) => string,
  ) {}

  find(like: Mention): readonly Entry[] {
    const key = this.keyFor(like);
    if (!key) return NOBODY;
    for (; this.indexed < this.mentions.length; this.indexed += 1) this.add(this.mentions[this.indexed]);
    return this.entries.get(key) ?? NOBODY;
  }

  private add(mention: Mention | undefined): void {
    const key = mention && this.keyFor(mention);
    if (!key || !mention.entry) return;
    const others = this.entries.get(key);
    if (!others) this.entries.set(key, [mention.entry]);
    else if (mention.entry.mentions.find((each) => this.keyFor(each) === key) === mention)
      others.push(mention.entry);
  }
}

/** People, found by any identifier that has been seen for them. */
export class Directory {
  private readonly mentions: Mention[] = [];
  readonly ids = new Index(this.mentions, ({ identity }) => identity.externalId);
  readonly emails = new Index(this.mentions, ({ identity }) => identity.email);
  readonly names = new Index(this.mentions, ({ nameKey }) => nameKey);

  add(mention: Mention, entry: Entry): void {
    mention.entry = entry;
    // Pushing onto an empty array reserves room for many, and most people have one.
    if (entry.mentions.length === 0) entry.mentions = [mention];
    else entry.mentions.push(mention);
    this.mentions.push(mention);
  }
}
