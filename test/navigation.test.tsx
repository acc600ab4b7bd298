import { getDashboard } from '@bellwether/contract/dashboard/routes';
import { DONE } from '@bellwether/contract/primitives';
import { getHealth } from '@bellwether/contract/system/routes';
import { act, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { getLinkingURL } from 'expo-linking';
import { sampleDashboard } from '@/dev/app/fixtures';
import { useServerAddressStore } from '@/src/store/server-address';
import { setUpPhone, signInAs, tap, type } from './support/launch';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
afterEach(() => jest.mocked(getLinkingURL).mockReturnValue(null));

test('after a switch, no figure of the old location shows, even if its answer arrives late', async () => {
  const { server, realtime, launch } = setUpPhone();
  launch();
  await signInAs('desk');
  await screen.findByText(/412/);

  const release: Record<string, () => void> = {};
  server.answer(
    getDashboard,
    ({ locationId }) =>
      new Promise((resolve) => (release[locationId] = () => resolve(sampleDashboard(locationId)))),
  );
  await act(async () => realtime.receive('data:changed', { topics: ['figures'], locationId: 'harbor' }));
  await tap(/Switch location/);
  await tap(/Northside Pilates/);
  await screen.findByRole('button', { name: 'Switch location: Northside Pilates' });
  expect(selectionAsync).toHaveBeenCalledTimes(1);

  release.harbor();
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryByText(/412/)).toBeNull();
  release.northside();
  await screen.findByText(/538/);
});

test('a link that came before sign-in opens after it', async () => {
  jest.mocked(getLinkingURL).mockReturnValue('bellwether://members/1');
  setUpPhone().launch();
  await signInAs('desk');
  expect(await screen.findByRole('heading', { name: 'Tom Okafor' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Sales' })).toBeSelected();
});

test('a build that names no server asks for one, and takes only HTTPS', async () => {
  const { server, launch } = setUpPhone({ hasBuiltInAddress: false });
  server.answer(getHealth, () => DONE);
  launch();
  await type('Server address', 'http://ops.example.com');
  await tap('Connect');
  await screen.findByText('Enter an HTTPS address, like ops.example.com.');
  await type('Server address', ' https://Ops.example.com/app/accept-invite?code=abc');
  await tap('Connect');
  await screen.findByLabelText('Password');
  expect(useServerAddressStore.getState().address).toBe('https://ops.example.com');
});
