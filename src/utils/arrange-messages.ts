import type { Message } from '@bellwether/contract/chat/schemas';
import { dateToDay } from '@bellwether/contract/days';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const RUN_MINUTES = 5;

/** A run is what one person sent with no pause. It shows their name and the time once. */
export interface PlacedMessage {
  message: Message;
  /** The device's day, on that day's first message. */
  opensDay?: string;
  opensRun: boolean;
  closesRun: boolean;
}

const dayOf = ({ createdAt }: Message): string => dateToDay(new Date(createdAt));

function areOneRun(earlier?: Message, later?: Message): boolean {
  if (!earlier || earlier.senderId !== later?.senderId || dayOf(earlier) !== dayOf(later)) return false;
  return differenceInMinutes(later.createdAt, earlier.createdAt) < RUN_MINUTES;
}

export function arrangeMessages(oldestFirst: Message[]): PlacedMessage[] {
  return oldestFirst.map((message, index) => {
    const previous = oldestFirst[index - 1];
    return {
      message,
      opensDay: previous && dayOf(previous) === dayOf(message) ? undefined : dayOf(message),
      opensRun: !areOneRun(previous, message),
      closesRun: !areOneRun(message, oldestFirst[index + 1]),
    };
  });
}
