import { randomUUID } from 'node:crypto';
import { Directory, type Entry, type Identity, Mention } from './directory';
import { byEmailAlone, byEmailWithName, byId, byNameAlone } from './match-rules';

export interface KnownPerson {
  memberId: string;
  identities: [sourceId: string, identity: Identity][];
}

/** Someone who isn't known gets a new id. All of a person's rows get the same object. */
export type Match = Pick<Entry, 'memberId' | 'isAmbiguous'>;

export function signatureOf({ externalId, email, name }: Identity): string {
  return `${externalId}\n${email}\n${name}`;
}

export function isSameIdentity(a: Identity, b: Identity): boolean {
  return a.externalId === b.externalId && a.email === b.email && a.name === b.name;
}

function entryFor(memberId: string): Entry {
  return { memberId, mentions: [], claim: undefined, isAmbiguous: false };
}

/** Ids in order from a random start. PostgreSQL indexes them far faster than scattered ones. */
function idSequence(): () => string {
  const start = randomUUID().slice(0, -6);
  let count = 0;
  return () => start + (count++).toString(16).padStart(6, '0');
}

/** The emails that stand beside more than one name. */
function findSharedEmails(mentions: Mention[]): Set<string> {
  const first = new Map<string, Mention>();
  const shared = new Set<string>();
  for (const mention of mentions) {
    const { email, name } = mention.identity;
    if (!email || !name) continue;
    const other = first.get(email);
    if (!other) first.set(email, mention);
    else if (other.nameKey !== mention.nameKey) shared.add(email);
  }
  return shared;
}

function fitsSeveral(mention: Mention, { emails, names }: Directory): boolean {
  const { externalId, email, name } = mention.identity;
  return (
    !externalId && (!email || emails.find(mention).length > 1) && (!name || names.find(mention).length > 1)
  );
}

/** Whom the source has named in just this way before, which keeps a list's lookalikes apart from one file to the next. */
function namedSoBefore(mention: Mention, { emails, names }: Directory): Entry | undefined {
  const { externalId, email, name } = mention.identity;
  if (externalId) return undefined;
  const [withEmail, withName] = [emails.find(mention), names.find(mention)];
  return (!name || (email && withEmail.length < withName.length) ? withEmail : withName).find(
    ({ claim, mentions }) =>
      !claim &&
      mentions.some(
        ({ sourceId, identity }) =>
          sourceId === mention.sourceId && isSameIdentity(identity, mention.identity),
      ),
  );
}

function detailOf({ identity: { externalId, email, name } }: Mention): number {
  return (externalId ? 4 : 0) + (email ? 2 : 0) + (name ? 1 : 0);
}

/** Each row's mention, and the distinct ones with the most detailed first. */
function gatherMentions(rows: Identity[], sourceId: string): { ofRows: Mention[]; distinct: Mention[] } {
  const seen = new Map<string, Mention>();
  const ofRows = rows.map((identity) => {
    const withId = seen.get(identity.externalId);
    const key =
      withId && !isSameIdentity(withId.identity, identity) ? signatureOf(identity) : identity.externalId;
    const mention = seen.get(key) ?? new Mention(sourceId, identity);
    seen.set(key, mention);
    return mention;
  });
  return { ofRows, distinct: [...seen.values()].sort((a, b) => detailOf(b) - detailOf(a)) };
}

/** Says whom each of a file's rows is about. */
export function matchPeople(rows: Identity[], known: Iterable<KnownPerson>, sourceId: string): Match[] {
  const directory = new Directory();
  let knowsAnyone = false;
  for (const { memberId, identities } of known) {
    const entry = entryFor(memberId);
    for (const [from, identity] of identities) directory.add(new Mention(from, identity), entry);
    knowsAnyone = true;
  }

  const { ofRows, distinct } = gatherMentions(rows, sourceId);
  function assign(mention: Mention, entry: Entry | undefined): void {
    if (!entry) return;
    directory.add(mention, entry);
    entry.claim ??= mention;
  }
  // The sure matches go first, so that a guess never takes someone whom a later row names exactly.
  for (const rule of knowsAnyone ? [byId, byEmailWithName] : []) {
    for (const mention of distinct) if (!mention.entry) assign(mention, rule(mention, directory));
  }

  let sharedEmails: Set<string> | undefined;
  function byEmailOrName(mention: Mention): Entry | undefined {
    // Those with ids come first, so in a first file everyone so far has another id.
    if (mention.identity.externalId && !knowsAnyone) return undefined;
    const isShared = (sharedEmails ??= findSharedEmails(distinct)).has(mention.identity.email);
    return (
      byEmailWithName(mention, directory) ??
      (isShared ? undefined : byEmailAlone(mention, directory)) ??
      byNameAlone(mention, directory)
    );
  }

  const nextId = idSequence();
  function asStranger(mention: Mention): Entry {
    const entry = namedSoBefore(mention, directory) ?? entryFor(nextId());
    entry.isAmbiguous = fitsSeveral(mention, directory);
    return entry;
  }

  for (const mention of distinct) {
    if (!mention.entry)
      assign(mention, byId(mention, directory) ?? byEmailOrName(mention) ?? asStranger(mention));
  }
  return ofRows.flatMap(({ entry }) => entry ?? []);
}
