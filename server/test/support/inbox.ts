import { listNotifications } from '@bellwether/contract/notifications/routes';
import { word } from '../../src/core/wording';
import type { TestPerson } from './test-server';

/** A person's notifications as they read them, oldest first. */
export async function inboxOf(person: TestPerson) {
  const { items } = await person.call(listNotifications, {});
  return items
    .reverse()
    .map(({ payload: { type, values } }) =>
      ['title', 'body'].map((part) => word('en', `notifications.${type}.${part}`, values)).join('. '),
    );
}
