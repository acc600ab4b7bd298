import { getMe, signIn } from '@bellwether/contract/auth/routes';
import type { Session } from '@bellwether/contract/auth/schemas';
import { getPathFromState } from '@react-navigation/native';
import { timeoutManager } from '@tanstack/react-query';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { App } from '@/app/app';
import { linking } from '@/app/navigation/linking';
import { screens } from '@/app/navigation/screens';
import { LOGINS, PASSWORD, STUDIOS } from '@/dev/seed/logins';
import { wipeQueryCache } from '@/src/api/query-cache';
import { createServices } from '@/src/services/create-services';
import type { Services } from '@/src/services/services';
import { chooseLocation } from '@/src/store/location';
import { keepSession } from '@/src/store/session';
import { resizeTo } from '../support/device';
import { SCREEN_CASES, type ScreenCase } from './screen-cases';

// The presets have no XMLHttpRequest, so requests go through Node.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
// React takes a stack trace for each element, and jest makes them 100 deep.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 20_000 });
// The cache's week-long timers would keep jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
});

const SIGNS_OF_TROUBLE = /couldn't be loaded|don't have access|NaN|undefined|{{|^[a-z_]+\.[a-z_]+$/;

const server = fork('test/support/seeded-server.ts', { execArgv: ['--import', 'tsx'] });
const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
const sessions: Record<string, Session> = {};
let services: Services;
let locationId: string;

beforeAll(async () => {
  const started = new Promise<{ url: string; now: number }>((resolve, reject) =>
    server.once('message', resolve).once('exit', () => reject(new Error('The seeded server did not start.'))),
  );
  // Transforming the screens takes long, so it is done while the server seeds.
  await Promise.all([...screens.map(({ load }) => load()), import('@/components/tasks/board/board-canvas')]);
  const { url, now } = await started;
  jest.spyOn(Date, 'now').mockImplementation(() => now + Math.round(process.uptime() * 1000));
  // A real server answers when it likes, and not inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  services = createServices(url);
  for (const [who, { email }] of Object.entries(LOGINS))
    sessions[who] = await services.api.call(signIn, { email, password: PASSWORD });
  keepSession(sessions.admin);
  const { locations } = await services.api.call(getMe, {});
  locationId = locations.find(({ name }) => name === STUDIOS.harbor.name)!.id;
});
afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});
afterEach(wipeQueryCache);

async function idOf([route, wanted]: NonNullable<ScreenCase['of']>) {
  const lists = Object.values((await services.api.call(route, { locationId, limit: 200 })) as object);
  return lists.flat().find((record) => (record?.name ?? record?.title) === wanted).id;
}

/** Text outside a `<Text>` shows in a browser, and not on a phone. */
function strayText() {
  const views = screen.root.findAll(({ type }) => typeof type === 'string' && !type.includes('Text'));
  return views.flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

test('every screen has a case', () => {
  expect(Object.keys(SCREEN_CASES).sort()).toEqual(screens.map(({ name }) => name).sort());
});

const cases = Object.entries(SCREEN_CASES).flatMap(([name, own]) => own.map((one) => ({ name, ...one })));

test.each(cases)(
  '$name opens from a link for $as, on a phone and a tablet, and shows $shows',
  async ({ name, as, of, params, shows }) => {
    jest.clearAllMocks();
    keepSession(sessions[as]);
    chooseLocation(locationId);
    const id = of && { [name === 'Board' ? 'boardId' : 'id']: await idOf(of) };
    const path = getPathFromState({ routes: [{ name, params: { ...params, ...id } }] }, linking.config);
    jest.mocked(getLinkingURL).mockReturnValue(`bellwether:/${path}`);

    resizeTo('phone');
    render(<App services={services} />);
    for (const size of ['phone', 'tablet'] as const) {
      resizeTo(size);
      for (const words of shows) await screen.findAllByText(words);
      await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
      expect(screen.queryAllByText(SIGNS_OF_TROUBLE).map(({ props }) => props.children)).toEqual([]);
      expect(strayText()).toEqual([]);
    }
    for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
  },
);
