import { shiftDay } from '@bellwether/contract/days';
import { between, chance, oneOf } from './chance';
import type { StudioKey } from './logins';

// What the sample chain's booking system knows. None of these people exist.

export const HISTORY_DAYS = 364;

const FIRST_NAMES =
  'Priya Tom Elena Noor Chris Mina Hugo Inés Kaito Léa Marcus Zoe Dev Amara Felix Rosa Owen Yara Theo Lucía Isaac Wren Mateo Hana Caleb Freya Andre Talia Jonah Sofía Malik'.split(
    ' ',
  );
const LAST_NAMES =
  'Raman Okafor Marsh Haddad Vale Sato Brandt Muñoz Whitlock Noyer Reyes Kowal Iyer Boateng Lund Castillo Pryce Nasser Dunne Ferraro Adler Quill Soto Hwang Mercer Olsen Baptiste Shore Tran'.split(
    ' ',
  );
const PLANS = [
  { plan: 'Unlimited', dues: 159, visitsPerWeek: 3.5 },
  { plan: '8 a month', dues: 119, visitsPerWeek: 2 },
  { plan: '4 a month', dues: 69, visitsPerWeek: 1 },
];

type Story = 'active' | 'frozen' | 'lapsed' | 'cancelled';

const ROSTERS: Record<StudioKey, Record<Story, number>> = {
  harbor: { lapsed: 3, frozen: 34, cancelled: 22, active: 412 },
  northside: { lapsed: 63, frozen: 41, cancelled: 35, active: 438 },
  eastgate: { lapsed: 26, frozen: 18, cancelled: 17, active: 246 },
  lakeview: { lapsed: 38, frozen: 29, cancelled: 24, active: 301 },
};

/** Days are counted back from today, so a negative one is still to come. */
export interface SampleMember {
  externalId: string;
  name: string;
  email: string;
  phone: string;
  plan: string;
  dues: number;
  joinedAgo: number;
  /** Newest first. */
  visitsAgo: number[];
  freeze?: { fromAgo: number; untilAgo: number };
  cancelledAgo?: number;
}

/** When they stopped coming, and when they came back or will. Most active members never left. */
function breakOf(story: Story, id: string): { fromAgo: number; untilAgo: number } | undefined {
  if (story === 'frozen')
    return { fromAgo: between(3, 75, id, 'from'), untilAgo: -between(2, 55, id, 'until') };
  if (story === 'lapsed') return { fromAgo: between(32, 85, id, 'from'), untilAgo: -1 };
  if (story === 'cancelled') return { fromAgo: between(70, 300, id, 'from'), untilAgo: -1 };
  const untilAgo = between(1, 260, id, 'until');
  return chance(id, 'took a break') < 0.45
    ? { fromAgo: untilAgo + between(38, 85, id, 'length'), untilAgo }
    : undefined;
}

function sampleMember(studio: StudioKey, story: Story, index: number): SampleMember {
  const number = Object.keys(ROSTERS).indexOf(studio) * 1000 + index;
  const id = String(100_000 + number);
  const name = `${FIRST_NAMES[number % FIRST_NAMES.length]} ${LAST_NAMES[number % LAST_NAMES.length]}`;
  const { visitsPerWeek, ...plan } = oneOf(PLANS, id, 'plan');
  const away = breakOf(story, id);
  const joinedAgo = (away?.fromAgo ?? 0) + between(away ? 40 : 3, 1100, id, 'joined');
  // A few regulars have just begun to drift.
  const lastSeenAgo = chance(id, 'drifts') < 0.06 ? between(11, 22, id, 'drift') : between(0, 3, id, 'seen');
  const certainAgo = [away?.fromAgo, away?.untilAgo, Math.min(lastSeenAgo, joinedAgo)];
  const visitsAgo = Array.from({ length: Math.min(HISTORY_DAYS + 30, joinedAgo) + 1 }, (_unused, ago) => ago)
    .filter((ago) => !away || ago >= away.fromAgo || ago <= away.untilAgo)
    .filter((ago) => certainAgo.includes(ago) || (ago > lastSeenAgo && chance(id, ago) < visitsPerWeek / 7));

  return {
    ...plan,
    externalId: id,
    name,
    email: `${name
      .normalize('NFD')
      .replace(' ', '.')
      .replace(/[^\w.]/g, '')
      .toLowerCase()}${number}@example.com`,
    phone: `(${201 + (number % 19)}) 555-01${String(index % 100).padStart(2, '0')}`,
    joinedAgo,
    visitsAgo,
    freeze: story === 'frozen' || (story === 'active' && chance(id, 'froze') < 0.7) ? away : undefined,
    cancelledAgo: story === 'cancelled' && away ? away.fromAgo - between(40, 68, id, 'cancelled') : undefined,
  };
}

/** Kept, since a year's visits take a while to make up and the sample feed asks at every pull. */
const rosters: Partial<Record<StudioKey, readonly SampleMember[]>> = {};

export function sampleMembers(studio: StudioKey): readonly SampleMember[] {
  const stories = Object.entries(ROSTERS[studio]).flatMap(([story, count]) =>
    Array<Story>(count).fill(story as Story),
  );
  return (rosters[studio] ??= stories.map((story, index) => sampleMember(studio, story, index)));
}

export interface MemberState {
  standing: 'active' | 'frozen' | 'cancelled';
  frozenUntil: string | null;
  lastVisit: string | null;
}

/** What a members export would have said of them that many days before today. */
export function stateOf(
  { visitsAgo, freeze, cancelledAgo = -1 }: SampleMember,
  today: string,
  ago: number,
): MemberState {
  const lastVisitAgo = visitsAgo.find((visit) => visit >= ago);
  const isFrozen = freeze !== undefined && ago < freeze.fromAgo && ago > freeze.untilAgo;
  return {
    standing: ago <= cancelledAgo ? 'cancelled' : isFrozen ? 'frozen' : 'active',
    frozenUntil: isFrozen ? shiftDay(today, -freeze.untilAgo) : null,
    lastVisit: lastVisitAgo === undefined ? null : shiftDay(today, -lastVisitAgo),
  };
}

/** The amounts of a day's sales at the desk. */
export function sampleSales(studio: StudioKey, day: string): number[] {
  const count = between(2, Math.round(ROSTERS[studio].active / 50), studio, day);
  return Array.from({ length: count }, (_unused, sale) =>
    oneOf([18, 25, 25, 49, 69, 119, 159], studio, day, sale),
  );
}
