import { refreshSession } from '@bellwether/contract/auth/routes';
import { logContact } from '@bellwether/contract/members/routes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError, unreachable } from '@/src/api/api-error';
import { setUpPhone, signInAs, tap } from './support/launch';

async function queueOffline(...outcomes: string[]) {
  const phone = setUpPhone();
  const received = jest.fn();
  phone.server.answer(logContact, received);
  phone.launch();
  await signInAs('desk');
  await tap('Sales', 'tab');
  await tap(/Priya Raman/);
  act(() => onlineManager.setOnline(false));
  for (const [index, outcome] of outcomes.entries()) {
    await tap('Log contact');
    await tap(outcome, 'radio');
    await tap('Save contact');
    await waitFor(() => expect(screen.getAllByText('Pending')).toHaveLength(index + 1));
  }
  return { ...phone, received };
}

const letTimePass = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

test('a queued log survives a restart and an expired session, and is never sent as the next person', async () => {
  const { server, launch, received } = await queueOffline('Rebooked');
  const madeBy = Date.now();
  screen.unmount();
  server.expireTokens();
  server.answer(refreshSession, () => Promise.reject(new ApiError(401, { code: 'signed_out' })));
  onlineManager.setOnline(true);

  launch();
  await signInAs('colleague');
  await letTimePass(60_000);
  expect(received).not.toHaveBeenCalled();

  await tap('More', 'tab');
  await tap(/Profile/);
  await tap('Sign out');
  await signInAs('desk');
  await waitFor(() =>
    expect(received.mock.calls).toEqual([[expect.objectContaining({ outcome: 'rebooked' }), 'desk']]),
  );
  expect(Date.parse(received.mock.calls[0][0].createdAt)).toBeLessThanOrEqual(madeBy);
});

test('a log whose answer was lost goes again under the same clientId', async () => {
  const { received } = await queueOffline('No answer');
  received.mockRejectedValueOnce(unreachable());
  act(() => onlineManager.setOnline(true));
  await letTimePass(60_000);
  const [first, ...others] = received.mock.calls.map(([log]) => log.clientId);
  expect(others).toEqual([first]);
  expect(screen.queryByText('Pending')).toBeNull();
});

test("a refused log says why, doesn't hold up the rest, and can be retried", async () => {
  const { received } = await queueOffline('No answer', 'Declined');
  received.mockRejectedValueOnce(new ApiError(403, { code: 'forbidden' }));
  act(() => onlineManager.setOnline(true));
  await screen.findByText("Not sent. You don't have access");
  await letTimePass(60_000);
  await tap('Review');
  fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);
  await letTimePass(1000);
  expect(received.mock.calls.map(([log]) => log.outcome)).toEqual(['no_answer', 'declined', 'no_answer']);
});

test('signing out with a log pending warns first, and then leaves nothing on the device', async () => {
  await queueOffline('Left message');
  await tap('More', 'tab');
  await tap(/Profile/);
  await tap('Sign out');
  await screen.findByText('Sign out with unsent work?');
  await tap('Sign out');
  await screen.findByLabelText('Password');
  await letTimePass(5000);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Priya');
});
