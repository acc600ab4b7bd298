import { expect, test } from 'vitest';
import { matchPeople } from './match-people';

const identityOf = ([externalId, email, name]) => ({ externalId, email, name });
const known = (memberId, sourceId, ...rows) => ({
  memberId,
  identities: rows.map((row) => [sourceId, identityOf(row)]),
});

/** Each row's member: a known one by id, a new one as "new 1", "new 2", and "?" where several fit. */
function whoIs(rows, knownPeople = [], sourceId = 'list') {
  const matches = matchPeople(rows.map(identityOf), knownPeople, sourceId);
  const newIds = [...new Set(matches.map(({ memberId }) => memberId))].filter(
    (id) => !knownPeople.some((each) => each.memberId === id),
  );
  return matches.map(({ memberId, isAmbiguous }) => {
    if (isAmbiguous) return '?';
    return newIds.includes(memberId) ? `new ${newIds.indexOf(memberId) + 1}` : memberId;
  });
}

const ana = known('ana', 'list', ['007', 'alder@x.co', 'Ana Alder']);
const ben = known('ben', 'list', ['008', 'alder@x.co', 'Ben Alder']);
const dan = known('dan', 'list', ['009', 'dan@x.co', "Dan O'Cédar"], ['009', 'old@x.co', "Dan O'Cédar"]);

test('an id wins over a new name and email', () => {
  expect(whoIs([['007', 'dan@x.co', 'Annie Birch']], [ana, dan])).toEqual(['ana']);
});

test('another source’s id matches, unless it plainly names someone else', () => {
  const rows = [
    ['007', '', ''],
    ['008', '', 'Benjamin Alder'],
    ['009', '', 'Zed Maple'],
  ];
  expect(whoIs(rows, [ana, ben, dan], 'visits')).toEqual(['ana', 'ben', 'new 1']);
});

test('a family’s email needs the name beside it', () => {
  const rows = [
    ['', 'alder@x.co', 'BEN ALDER'],
    ['', 'alder@x.co', ''],
    ['', 'alder@x.co', 'Cleo Alder'],
  ];
  expect(whoIs(rows, [ana, ben], 'visits')).toEqual(['ben', '?', 'new 2']);
});

test('any email or name seen for just one person finds them', () => {
  expect(
    whoIs(
      [
        ['', 'old@x.co', 'Daniel C'],
        ['', '', 'dan o’cedar'],
      ],
      [ana, dan],
      'visits',
    ),
  ).toEqual(['dan', 'dan']);
});

test('a name that two people have finds neither', () => {
  const namesake = known('other', 'list', ['010', '', 'Ana Alder']);
  expect(whoIs([['', '', 'Ana Alder']], [ana, namesake], 'visits')).toEqual(['?']);
});

test('two ids from one source are two people, in one file or in two', () => {
  expect(
    whoIs([
      ['1', 'a@x.co', 'Al Ash'],
      ['2', 'a@x.co', 'Al Ash'],
      ['1', '', 'Alan Ash'],
    ]),
  ).toEqual(['new 1', 'new 2', 'new 1']);
  expect(whoIs([['011', 'alder@x.co', 'Ana Alder']], [ana])).toEqual(['new 1']);
});

test('an id that a spreadsheet stripped of its zeros is not a second id', () => {
  expect(whoIs([['7', 'alder@x.co', 'Ana Alder']], [ana, ben])).toEqual(['ana']);
});

test('two names that share an email in one file are two people, whichever comes first', () => {
  const ines = known('ines', 'list', ['', 'm@x.co', 'Inés Muñoz']);
  expect(
    whoIs(
      [
        ['', 'm@x.co', 'Jörg Muñoz'],
        ['', 'm@x.co', 'Ines Munoz'],
      ],
      [ines],
    ),
  ).toEqual(['new 1', 'ines']);
});

test('namesakes with their own emails in one file are two people', () => {
  expect(
    whoIs([
      ['', 'a@x.co', 'Jo Park'],
      ['', 'b@x.co', 'Jo Park'],
    ]),
  ).toEqual(['new 1', 'new 2']);
});
