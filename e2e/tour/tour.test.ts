import { readdirSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { LOGINS } from '../../dev/seed/logins';
import { expect, test } from '../support/fixtures';
import { COMPANIES } from './companies';
import { findFaults } from './find-faults';
import { wander } from './wander';

const SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1280, height: 800 },
];

/** Each must find its way to the screens whose path matches. */
const ROLES = {
  admin: { person: LOGINS.admin, reaches: /^(admin|profile|chat|tasks)/ },
  manager: { person: LOGINS.manager, reaches: /^(?!admin|request-access)/ },
  desk: { person: LOGINS.desk, reaches: /^(?!admin|request-access|sources|.*team)/ },
  newcomer: { person: LOGINS.newcomer, reaches: /^(request-access|profile)/ },
  visitor: { person: null, reaches: /^$/ },
};

const screenPaths = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('screens.ts'))
  .flatMap((file) => [
    ...readFileSync(`app/${file}`, 'utf8').matchAll(/path: '([\w/-]+?)(?:\/:section\?)?'/g),
  ])
  .map(([, path]) => path!);

for (const [role, { person, reaches }] of Object.entries(ROLES)) {
  for (const [data, fill] of Object.entries(COMPANIES)) {
    for (const viewport of SIZES) {
      const name = `${role}-${data}-${viewport.width}`;
      const tag = /^desk-sample-(390|1280)$/.test(name) ? [] : ['@on-request'];

      test(name, { tag }, async ({ emptyServer: server, open }) => {
        await fill(server);
        await rm(`.data/tour/${name}`, { recursive: true, force: true });
        const locale = data === 'crowded' ? 'es-ES' : 'en-US';
        const { page } = await open(server, person, '/', { viewport, locale });
        await page.clock.setSystemTime(server.clock.now());
        const faults = new Map<string, string>();
        const addresses: string[] = [];

        await wander(page, async (front) => {
          const number = String(addresses.push(front.address)).padStart(3, '0');
          const stop = `${number}-${front.heading.slice(0, 30).replace(/[^\p{L}\d]+/gu, '-')}`;
          await page.screenshot({
            path: `.data/tour/${name}/${stop}.jpg`,
            style: '[data-testid=toastAnimatedContainer] { display: none }',
          });
          for (const fault of await findFaults(page, front)) if (!faults.has(fault)) faults.set(fault, stop);
        });

        expect.soft([...faults].map(([fault, stop]) => `${stop} ${fault}`)).toEqual([]);
        const missed = screenPaths.filter(
          (path) => reaches.test(path) && !addresses.some((address) => address.startsWith(`/app/${path}`)),
        );
        expect(missed).toEqual([]);
      });
    }
  }
}
