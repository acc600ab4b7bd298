import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

export interface Pointer {
  /** Presses, and does whatever it takes to pick a card up. */
  grab: (at: Point) => Promise<void>;
  moveTo: (to: Point, steps?: number) => Promise<void>;
  release: () => Promise<void>;
}

export async function middleOf(element: Locator): Promise<Point> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${String(element)} isn't showing`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function mouseOn({ mouse }: Page): Pointer {
  return {
    async grab({ x, y }) {
      await mouse.move(x, y);
      await mouse.down();
    },
    moveTo: ({ x, y }, steps = 10) => mouse.move(x, y, { steps }),
    release: () => mouse.up(),
  };
}

/** Touches that enter Chromium as a screen's do, so that it decides for itself whether to scroll. */
export async function fingerOn(
  page: Page,
): Promise<Pointer & { swipe: (from: Point, to: Point) => Promise<void> }> {
  const input = await page.context().newCDPSession(page);
  let at: Point = { x: 0, y: 0 };

  async function touch(type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point): Promise<void> {
    at = point ?? at;
    await input.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  }
  async function moveTo(to: Point, steps = 10): Promise<void> {
    for (let left = steps; left > 0; left--)
      await touch('touchMove', { x: at.x + (to.x - at.x) / left, y: at.y + (to.y - at.y) / left });
  }

  return {
    moveTo,
    release: () => touch('touchEnd'),
    async grab(point) {
      await touch('touchStart', point);
      await page.waitForTimeout(500);
    },
    async swipe(from, to) {
      // Sent together, so that a slow machine can't stretch the press into a hold.
      await Promise.all([touch('touchStart', from), moveTo(to)]);
      await touch('touchEnd');
    },
  };
}
