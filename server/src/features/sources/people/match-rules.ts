import { keyOf } from '../reader/cells';
import type { Directory, Entry } from './directory';

/** The rows of a file that name a person in the same way. */
export interface Mention {
  externalId: string;
  email: string;
  name: string;
  nameKey: string;
  entry?: Entry;
}

export interface Matching {
  sourceId: string;
  directory: Directory;
  /** The emails that stand beside more than one name in this file. */
  sharedEmails: Set<string>;
  /** The first mention that each person was matched to in this file. */
  claims: Map<Entry, Mention>;
}

export type MatchRule = (mention: Mention, matching: Matching) => Entry | undefined;

/** Past this many namesakes behind one placeholder address, nobody can be told apart by them. */
const MAX_CANDIDATES = 100;

function only(entries: Entry[]): Entry | undefined {
  return entries.length === 1 ? entries[0] : undefined;
}

function wordsOf(name: string): string[] {
  return name.split(/[ -]/).map(keyOf);
}

/** A spreadsheet drops an id's leading zeros when the file is saved again. */
function isSameId(a: string, b: string): boolean {
  return a.replace(/^0+/, '') === b.replace(/^0+/, '');
}

/** Two ids from one source are two people, and so are two names that share an email in one file. */
function couldBe(
  entry: Entry,
  { externalId, email, nameKey }: Mention,
  { sourceId, claims }: Matching,
): boolean {
  if (externalId && entry.ids.some(([source, id]) => source === sourceId && !isSameId(id, externalId)))
    return false;
  const claim = claims.get(entry);
  return !(claim?.nameKey && email && nameKey && claim.email === email && claim.nameKey !== nameKey);
}

/** Two systems can give one number to different people. */
function isClearlySomeoneElse(entry: Entry, { email, name }: Mention): boolean {
  if (!name || entry.names.length === 0 || entry.names.includes(name) || entry.emails.includes(email))
    return false;
  const words = wordsOf(name);
  return !entry.names.flatMap(wordsOf).some((word) => words.includes(word));
}

export const byId: MatchRule = (mention, { directory, sourceId }) => {
  const entries = directory.withId(mention.externalId);
  return (
    entries.find(({ ids }) => ids.some(([source, id]) => source === sourceId && id === mention.externalId)) ??
    entries.find(({ nameKeys }) => nameKeys.includes(mention.nameKey)) ??
    only(
      entries.filter(
        (entry) =>
          !isClearlySomeoneElse(entry, mention) && !entry.ids.some(([source]) => source === sourceId),
      ),
    )
  );
};

export const byEmailWithName: MatchRule = (mention, matching) => {
  const [withEmail, withName] = [
    matching.directory.withEmail(mention.email),
    matching.directory.withName(mention.nameKey),
  ];
  const candidates = withEmail.length < withName.length ? withEmail : withName;
  if (candidates.length > MAX_CANDIDATES) return undefined;
  const hasBoth = ({ emails, nameKeys }: Entry): boolean =>
    emails.includes(mention.email) && nameKeys.includes(mention.nameKey);
  return only(candidates.filter((entry) => hasBoth(entry) && couldBe(entry, mention, matching)));
};

export const byEmailAlone: MatchRule = (mention, matching) => {
  const entry = only(matching.directory.withEmail(mention.email));
  return entry && !matching.sharedEmails.has(mention.email) && couldBe(entry, mention, matching)
    ? entry
    : undefined;
};

export const byNameAlone: MatchRule = (mention, matching) => {
  const entry = only(matching.directory.withName(mention.nameKey));
  if (!entry || !couldBe(entry, mention, matching)) return undefined;
  // With two emails for one name in this file, the name isn't one person's alone.
  const claimedEmail = matching.claims.get(entry)?.email;
  return claimedEmail && mention.email && claimedEmail !== mention.email ? undefined : entry;
};
