export interface Worker {
  id: string;
  /** Their hours today in a job that makes calls. With none, they get only what they promised. */
  callingHours: number;
}

export interface DueCall {
  memberId: string;
  promisedBy: string | null;
}

export interface Table {
  /** The most pressing first. */
  due: DueCall[];
  /** Everyone who is in today. The earlier wins a tie. */
  workers: Worker[];
  callsEach: number;
  /** Who held each member's call after today's last deal. */
  held: ReadonlyMap<string, string | null | undefined>;
  /** The members who have been contacted today. */
  contacted: ReadonlySet<string>;
}

interface Hand extends Worker {
  size: number;
  /** The size that it is to reach. */
  share: number;
}

/** Whoever is furthest behind for their hours, by Sainte-Laguë's method of sharing seats. */
function nextInLine(hands: Hand[], count: 'size' | 'share'): Hand | undefined {
  const load = (hand: Hand): number => (hand[count] + 0.5) / hand.callingHours;
  return hands.filter((hand) => hand.callingHours > 0).sort((first, second) => load(first) - load(second))[0];
}

/**
 * Who holds each member's call. A call that has been made keeps its place, so a list only shrinks as it is
 * worked, and a call changes hands only when the shares do.
 */
export function dealCalls({ due, workers, callsEach, held, contacted }: Table): Map<string, string> {
  const hands = workers.map((worker): Hand => ({ ...worker, size: 0, share: callsEach }));
  const holders = new Map<string, string>();
  const hasRoom = (hand: Hand): boolean => hand.size < hand.share;

  function offer(memberId: string, workerId: string | null | undefined): void {
    const hand = hands.find(({ id }) => id === workerId);
    if (!hand || !hasRoom(hand) || holders.has(memberId)) return;
    holders.set(memberId, hand.id);
    hand.size += 1;
  }

  for (const [memberId, workerId] of held) if (contacted.has(memberId)) offer(memberId, workerId);
  for (const { memberId, promisedBy } of due) offer(memberId, promisedBy);

  for (const hand of hands) hand.share = hand.size;
  const shared: string[] = [];
  for (const { memberId } of due.filter((call) => !holders.has(call.memberId))) {
    const hand = nextInLine(
      hands.filter(({ share }) => share < callsEach),
      'share',
    );
    if (!hand) break;
    hand.share += 1;
    shared.push(memberId);
  }

  for (const memberId of shared) offer(memberId, held.get(memberId));
  for (const memberId of shared) offer(memberId, nextInLine(hands.filter(hasRoom), 'size')?.id);
  return holders;
}
