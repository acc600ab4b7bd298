import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/app';
import { documentMedia } from '@/dev/app/document-media';
import { serveFixtures } from '@/dev/app/fixtures';
import { inMemoryServer, type LoginKey } from '@/dev/app/in-memory-server';
import { inProcessRealtime } from '@/dev/app/in-process-realtime';
import { localPushGateway } from '@/dev/app/local-push-gateway';
import { LOGINS, PASSWORD } from '@/dev/seed/logins';
import { createApi } from '@/src/api/create-api';
import type { Services } from '@/src/services/services';
import { useLocationStore } from '@/src/store/location';
import { forgetSession } from '@/src/store/session';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  jest.useFakeTimers();
  forgetSession();
  useLocationStore.setState({}, true);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

/** The whole app on its four stand-ins. `launch` starts it, and starts it again on the same device. */
export function setUpPhone(overrides: Partial<Services> = {}) {
  const server = inMemoryServer();
  serveFixtures(server);
  const realtime = inProcessRealtime();
  const services = {
    api: createApi(server.transport),
    realtime,
    media: documentMedia,
    push: localPushGateway(realtime),
    hasBuiltInAddress: true,
    ...overrides,
  };
  return { server, realtime, launch: () => render(<App services={services} />) };
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signInAs(who: LoginKey) {
  await type('Email', LOGINS[who].email);
  await type('Password', PASSWORD);
  await tap('Sign in');
  await screen.findByRole('tab', { name: 'More' });
}
