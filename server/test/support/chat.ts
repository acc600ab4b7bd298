import { sendMessage } from '@bellwether/contract/chat/events';
import { listThreads, startThread } from '@bellwether/contract/chat/routes';
import { randomUUID } from 'node:crypto';
import type { TestPerson } from './test-server';

export const startDm = (starter: TestPerson, other: TestPerson) =>
  starter.call(startThread, { type: 'dm', memberIds: [other.id] });

export const startGroup = (starter: TestPerson, ...others: TestPerson[]) =>
  starter.call(startThread, { type: 'group', name: 'Openers', memberIds: others.map(({ id }) => id) });

export async function teamThreadOf(person: TestPerson) {
  return (await person.call(listThreads)).items.find((thread) => thread.locationId)!;
}

/** Sends each in turn from a device of its own, and resolves to the last message. */
export async function say(person: TestPerson, thread: { id: string }, ...bodies: string[]) {
  const socket = await person.connect();
  const sent = [];
  try {
    for (const body of bodies)
      sent.push(await socket.call(sendMessage, { clientId: randomUUID(), threadId: thread.id, body }));
    return sent.at(-1)!;
  } finally {
    socket.close();
  }
}
