import { findSessionHolder } from '../access/rights';
import type { Db } from '../database/open-database';
import { roomsAllowedTo } from './rooms';

export interface SessionReader {
  findHolder: (sessionId: string) => ReturnType<typeof findSessionHolder>;
  /** Says that the sessions or rights of these rooms' people have changed. */
  noteChange: (rooms: string[] | 'any') => void;
}

/**
 * A socket keeps its rooms until the next change, so they must not come from an answer that a change overtook
 * on its way from the database. Such an answer is asked for again.
 */
export function createSessionReader(db: Db): SessionReader {
  const underWay = new Set<(string[] | 'any')[]>();

  const findHolder: SessionReader['findHolder'] = async (sessionId) => {
    const changes: (string[] | 'any')[] = [];
    underWay.add(changes);
    const holder = await findSessionHolder(db, sessionId).finally(() => underWay.delete(changes));
    if (!holder) return undefined;
    const own = roomsAllowedTo(holder);
    const isOvertaken = changes.some((rooms) => rooms === 'any' || rooms.some((room) => own.includes(room)));
    return isOvertaken ? findHolder(sessionId) : holder;
  };

  return { findHolder, noteChange: (rooms) => underWay.forEach((changes) => changes.push(rooms)) };
}
