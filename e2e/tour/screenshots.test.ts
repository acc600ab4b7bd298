import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { LOGINS } from '../../dev/seed/logins';
import { expect, test } from '../support/fixtures';
import { COMPANIES } from './companies';

const { admin, manager, desk } = LOGINS;

/** Each screen is who sees it, its path, words that show it has loaded, and whether to tap them. */
const PICTURES = {
  phones: {
    viewport: { width: 390, height: 844 },
    screens: [
      [manager, '/dashboard', 'Frozen members, 12 weeks', false],
      [desk, '/today', 'Start calling', true],
      [desk, '/schedule', 'Open shift', false],
      [desk, '/chat', 'Harbor Yoga team', true],
    ],
  },
  tablets: {
    viewport: { width: 1180, height: 820 },
    screens: [
      [admin, '/dashboard', 'Needs attention', false],
      [manager, '/schedule', 'Open shifts', false],
    ],
  },
} as const;

for (const [name, { viewport, screens }] of Object.entries(PICTURES)) {
  test(`the README's ${name} @on-request`, async ({ emptyServer: server, open }) => {
    await COMPANIES.sample(server);
    const shots = [];
    for (const [person, path, words, isTapped] of screens) {
      const { page, screen } = await open(server, person, path, { viewport, deviceScaleFactor: 2 });
      await page.clock.setSystemTime(server.clock.now());
      await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'granted' }));
      await page.reload();
      await expect(screen.getByText(words).first()).toBeVisible();
      if (isTapped) await screen.getByText(words).click();
      await page.waitForTimeout(2000);
      shots.push(await page.screenshot());
    }
    const joined = await sharp(shots, { join: { across: shots.length, shim: 32, background: '#333333' } })
      .png()
      .toBuffer();
    await mkdir('docs/images', { recursive: true });
    await sharp(joined).resize(2400).png({ palette: true }).toFile(`docs/images/${name}.png`);
  });
}
