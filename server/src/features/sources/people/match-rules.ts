import { keyOf } from '../reader/cells';
import type { Directory, Entry, Mention } from './directory';

type MatchRule = (mention: Mention, directory: Directory) => Entry | undefined;

/** Past this many namesakes behind one placeholder address, nobody can be told apart by them. */
const MAX_CANDIDATES = 100;

function only(entries: readonly Entry[]): Entry | undefined {
  return entries.length === 1 ? entries[0] : undefined;
}

function hasEmail({ mentions }: Entry, { identity: { email } }: Mention): boolean {
  return email !== '' && mentions.some(({ identity }) => identity.email === email);
}

function hasName({ mentions }: Entry, { nameKey }: Mention): boolean {
  return nameKey !== '' && mentions.some((other) => other.nameKey === nameKey);
}

function hasIdFromSource({ mentions }: Entry, { sourceId }: Mention, isIt: (id: string) => boolean): boolean {
  return mentions.some(
    ({ sourceId: from, identity: { externalId } }) =>
      from === sourceId && externalId !== '' && isIt(externalId),
  );
}

/** Two ids from one source are two people, and so are two names that share an email in one file. */
function couldBe(entry: Entry, mention: Mention): boolean {
  const { externalId, email, name } = mention.identity;
  // A spreadsheet drops an id's leading zeros when the file is saved again.
  const isOther = (id: string): boolean => id.replace(/^0+/, '') !== externalId.replace(/^0+/, '');
  if (externalId && hasIdFromSource(entry, mention, isOther)) return false;
  const { claim } = entry;
  if (externalId && claim?.identity.externalId) return false;
  return !(
    claim?.nameKey &&
    email &&
    name &&
    claim.identity.email === email &&
    claim.nameKey !== mention.nameKey
  );
}

/** Two systems can give one number to different people. */
function isClearlySomeoneElse(entry: Entry, mention: Mention): boolean {
  const wordsOf = ({ identity }: Mention): string[] => identity.name.split(/[ -]/).map(keyOf).filter(Boolean);
  const [words, knownWords] = [wordsOf(mention), entry.mentions.flatMap(wordsOf)];
  if (words.length === 0 || knownWords.length === 0 || hasEmail(entry, mention)) return false;
  return !knownWords.some((word) => words.includes(word));
}

export const byId: MatchRule = (mention, { ids }) => {
  const entries = ids.find(mention);
  if (entries.length === 0) return undefined;
  return (
    entries.find((entry) => hasIdFromSource(entry, mention, (id) => id === mention.identity.externalId)) ??
    entries.find((entry) => hasName(entry, mention) && couldBe(entry, mention)) ??
    only(entries.filter((entry) => !isClearlySomeoneElse(entry, mention) && couldBe(entry, mention)))
  );
};

export const byEmailWithName: MatchRule = (mention, { emails, names }) => {
  const withEmail = emails.find(mention);
  const candidates = withEmail.length > MAX_CANDIDATES ? names.find(mention) : withEmail;
  if (candidates.length > MAX_CANDIDATES) return undefined;
  return only(
    candidates.filter(
      (entry) => hasEmail(entry, mention) && hasName(entry, mention) && couldBe(entry, mention),
    ),
  );
};

export const byEmailAlone: MatchRule = (mention, { emails }) => {
  const entry = only(emails.find(mention));
  return entry && couldBe(entry, mention) ? entry : undefined;
};

export const byNameAlone: MatchRule = (mention, { names }) => {
  const entry = only(names.find(mention));
  if (!entry || !couldBe(entry, mention)) return undefined;
  // With two emails for one name in this file, the name isn't one person's alone.
  const [claimedEmail, { email }] = [entry.claim?.identity.email, mention.identity];
  return claimedEmail && email && claimedEmail !== email ? undefined : entry;
};
