import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { SAMPLE_THREAD } from '@/dev/app/chat-fixtures';
import { setUpPhone, signInAs, tap } from './support/launch';

const system = jest.mocked(Notifications);
const payload = {
  type: 'direct_message',
  values: { sender: 'Dee Walsh', text: 'Call me' },
  path: `/chat/${SAMPLE_THREAD.id}`,
  threadId: SAMPLE_THREAD.id,
} as const;

function startByTapping(userId: string) {
  const response = {
    notification: {
      request: { content: { data: { userId, payload: { ...payload, locationId: 'northside' } } } },
    },
  };
  system.getLastNotificationResponse.mockReturnValueOnce(response as never);
  setUpPhone().launch();
}

beforeEach(() => jest.clearAllMocks());

test('a tap that starts the app opens its thread and its location, after signing in', async () => {
  startByTapping('desk');
  await signInAs('desk');
  expect(await screen.findByText(SAMPLE_THREAD.lastMessage.body)).toBeVisible();
  expect(screen.getByText('Northside Pilates')).toBeVisible();
});

test("a tap on a colleague's notification opens nothing", async () => {
  startByTapping('manager');
  await signInAs('desk');
  expect(await screen.findByText('412')).toBeVisible();
  expect(screen.queryByText(SAMPLE_THREAD.lastMessage.body)).toBeNull();
});

test('the socket raises a system notification, whose tap opens the thread, until sign-out', async () => {
  const { launch, realtime } = setUpPhone();
  launch();
  await signInAs('desk');
  await act(async () => realtime.receive('push:new', payload));
  const [[request]] = system.scheduleNotificationAsync.mock.calls;
  expect(request.content).toMatchObject({ title: 'Dee Walsh', body: 'Call me' });

  act(() =>
    system.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: { request } } as never),
  );
  expect(await screen.findByText(SAMPLE_THREAD.lastMessage.body)).toBeVisible();

  await tap('More', 'tab');
  await tap(/Profile/);
  await tap('Sign out');
  await act(async () => realtime.receive('push:new', payload));
  expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('permission is asked for from Chat and not at launch, and a refusal links to settings', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true } as never);
  setUpPhone().launch();
  await signInAs('desk');
  await tap(/Chat/, 'tab');
  await screen.findByText('Turn on');
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();

  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false } as never);
  await tap('Turn on');
  await tap('Settings');
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(openSettings).toHaveBeenCalled();
});
