import { expect } from '@playwright/test';
import type { App } from './app';

declare global {
  interface Window {
    raisedNotifications: Notification[];
  }
}

// Playwright can't see the system's tray, so this keeps hold of each real Notification that the page makes.
const KEEP_NOTIFICATIONS = `
  window.raisedNotifications = [];
  window.Notification = class extends Notification {
    constructor(...given) {
      super(...given);
      window.raisedNotifications.push(this);
    }
  };`;

/** Allows notifications on this device and reloads the app. Resolves once its socket is listening. */
export async function allowPush({ page }: App) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(KEEP_NOTIFICATIONS);
  const address = page.url();
  await page.goto('about:blank');
  const connected = new Promise<void>((resolve) =>
    // "40" opens Socket.IO's answer to an accepted handshake.
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => String(payload).startsWith('40') && resolve()),
    ),
  );
  await page.goto(address);
  await connected;

  /** The title and body of each notification so far, as "title: body". */
  const shown = () =>
    page.evaluate(() => window.raisedNotifications.map(({ title, body }) => `${title}: ${body}`));

  const setVisibility = (state: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);

  /** Waits for a notification with these words, and resolves to its place among those shown. */
  async function see(words: string | RegExp) {
    const matches = (text: string) => (typeof words === 'string' ? text.includes(words) : words.test(text));
    await expect
      .poll(shown)
      .toContainEqual(
        typeof words === 'string' ? expect.stringContaining(words) : expect.stringMatching(words),
      );
    return (await shown()).findLastIndex(matches);
  }

  return {
    shown,
    see,
    /** Tells the page that its tab is hidden, which a headless browser's never is. */
    background: () => setVisibility('hidden'),
    async tap(words: string | RegExp) {
      await page.evaluate(
        (index) => window.raisedNotifications[index].dispatchEvent(new Event('click')),
        await see(words),
      );
      await setVisibility('visible');
    },
  };
}
