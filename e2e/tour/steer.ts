import type { Page } from '@playwright/test';
import { focusControl, holdToastsStill, readFront, watchRequests } from './in-page';

export type Front = Awaited<ReturnType<typeof readFront>>;

type Spot = Pick<Front, 'address' | 'locationId'>;

/** Works the app by keyboard. After each move, `front` is what it shows. */
export async function steer(page: Page) {
  const session = await page.evaluate(() => localStorage.getItem('session'));
  await page.addInitScript(watchRequests);
  await page.addInitScript(holdToastsStill);
  // With a listener, no dialog opens.
  page.on('filechooser', () => {});

  async function look() {
    app.front = await page.evaluate(readFront);
  }

  const app = {
    front: {} as Front,

    async press(name: string) {
      if (await page.evaluate(focusControl, name)) await page.keyboard.press('Enter').then(look);
    },

    async closeSheets(leaving: number) {
      while (app.front.sheets > leaving) {
        const { sheets, heading } = app.front;
        await page.keyboard.press('Escape').then(look);
        // A changed form asks first, and the last button discards it.
        if (app.front.sheets > sheets) await app.press(app.front.controls.at(-1)!.name);
        if (app.front.sheets === sheets && app.front.heading === heading)
          throw new Error(`Escape doesn't close "${heading}"`);
      }
    },

    /** As the browser's Forward button would, which is far quicker than loading the app again. */
    async jump({ address, locationId }: Spot) {
      if (locationId !== app.front.locationId) return app.reload({ address, locationId });
      await app.closeSheets(0);
      await page.evaluate((to) => {
        history.pushState(null, '', to);
        dispatchEvent(new PopStateEvent('popstate'));
      }, address);
      await look();
    },

    async reload({ address, locationId }: Spot) {
      await page.evaluate((kept) => {
        localStorage.clear();
        if (kept) localStorage.setItem('session', kept);
      }, session);
      await page.goto(
        locationId ? `${address}${address.includes('?') ? '&' : '?'}at=${locationId}` : address,
      );
      await page.getByRole('heading').first().waitFor();
      await look();
    },
  };

  await app.reload({ address: page.url(), locationId: undefined });
  return app;
}
