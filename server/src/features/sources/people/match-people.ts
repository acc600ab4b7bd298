import { randomUUID } from 'node:crypto';
import type { Person } from '../reader/person';
import { Directory, type Entry, type Identity, nameKeyOf } from './directory';
import { byEmailAlone, byEmailWithName, byId, byNameAlone, type Matching, type Mention } from './match-rules';

export interface KnownIdentities {
  memberId: string;
  sourceId: string;
  identities: Identity[];
}

export interface Match {
  /** A new id where the person isn't known. All of their rows get the same one. */
  memberId: string;
  /** Several people fit, so the id is not one of theirs. */
  isAmbiguous: boolean;
}

export function identityOf({ externalId, email, name }: Omit<Person, 'phone'>): Identity {
  return [externalId, email, name];
}

export function signatureOf(identity: Identity): string {
  return identity.join('\n');
}

function findSharedEmails(mentions: Mention[]): Set<string> {
  const firstNames = new Map<string, string>();
  const shared = new Set<string>();
  for (const { email, nameKey } of mentions) {
    if (!email || !nameKey) continue;
    if (!firstNames.has(email)) firstNames.set(email, nameKey);
    else if (firstNames.get(email) !== nameKey) shared.add(email);
  }
  return shared;
}

function detailOf({ externalId, email, name }: Mention): number {
  return (externalId ? 4 : 0) + (email ? 2 : 0) + (name ? 1 : 0);
}

/** Says who each of a file's people is. The result doesn't depend on the order of the rows. */
export function matchPeople(
  people: Person[],
  known: KnownIdentities[],
  sourceId: string,
): (person: Person) => Match {
  const bySignature = new Map<string, Mention>();
  for (const person of people) {
    const signature = signatureOf(identityOf(person));
    const { externalId, email, name } = person;
    if (!bySignature.has(signature))
      bySignature.set(signature, { externalId, email, name, nameKey: nameKeyOf(name) });
  }
  const mentions = [...bySignature.values()].sort((a, b) => detailOf(b) - detailOf(a));

  const directory = new Directory();
  const namedSoBefore = new Map<string, string>();
  for (const each of known) {
    for (const identity of each.identities) {
      directory.add(each.memberId, each.sourceId, identity);
      if (each.sourceId === sourceId && !identity[0]) namedSoBefore.set(signatureOf(identity), each.memberId);
    }
  }

  const matching: Matching = {
    sourceId,
    directory,
    sharedEmails: findSharedEmails(mentions),
    claims: new Map(),
  };
  const assign = (mention: Mention, memberId: string | undefined): void => {
    if (!memberId) return;
    mention.entry = directory.add(memberId, sourceId, identityOf(mention));
    if (!matching.claims.has(mention.entry)) matching.claims.set(mention.entry, mention);
  };
  const byAnyRule = (mention: Mention): Entry | undefined =>
    byId(mention, matching) ??
    byEmailWithName(mention, matching) ??
    byEmailAlone(mention, matching) ??
    byNameAlone(mention, matching);

  // The sure matches go first, so that a guess never takes someone whom a later row names exactly.
  for (const rule of [byId, byEmailWithName]) {
    for (const mention of mentions) if (!mention.entry) assign(mention, rule(mention, matching)?.memberId);
  }
  const ambiguous = new Set<Mention>();
  for (const mention of mentions) {
    if (!mention.entry) assign(mention, byAnyRule(mention)?.memberId);
    if (mention.entry) continue;
    if (fitsSeveral(mention, directory)) ambiguous.add(mention);
    assign(mention, namedSoBefore.get(signatureOf(identityOf(mention))) ?? randomUUID());
  }

  return (person) => {
    const mention = bySignature.get(signatureOf(identityOf(person)));
    if (!mention?.entry) throw new Error('Asked about a person who is not in the file');
    return { memberId: mention.entry.memberId, isAmbiguous: ambiguous.has(mention) };
  };
}

function fitsSeveral({ externalId, email, nameKey }: Mention, directory: Directory): boolean {
  if (externalId) return false;
  return (
    (!email || directory.withEmail(email).length > 1) && (!nameKey || directory.withName(nameKey).length > 1)
  );
}
