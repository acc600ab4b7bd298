import { listMessages } from '@bellwether/contract/chat/routes';
import type { TestPerson } from '../../server/test/support/test-server';
import type { App } from './app';

export async function send({ screen }: App, body: string) {
  await screen.field('Message').fill(body);
  await screen.button('Send').click();
}

/** Words in the open thread, as opposed to its preview in the list beside it. */
export const inThread = ({ screen }: App, words: string | RegExp) =>
  screen.getByRole('log').getByText(words, { exact: true });

/** What the server holds of a thread, oldest first. */
export async function storedBodies(reader: TestPerson, { id }: { id: string }) {
  return (await reader.call(listMessages, { id })).items.map(({ body }) => body).reverse();
}
