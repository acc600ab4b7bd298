import { confirmReset, signOut } from '@bellwether/contract/auth/routes';
import { DONE } from '@bellwether/contract/primitives';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { getLinkingURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Profiler } from 'react';
import { Modal, Platform, ScrollView, TextInput } from 'react-native';
import { MomentField } from '@/components/ui/fields/moment-field';
import { TextField } from '@/components/ui/fields/text-field';
import { LayerHost } from '@/components/ui/layer';
import { ShrinkingScrollView } from '@/components/ui/shrinking-scroll-view';
import { sampleUser } from '@/dev/app/in-memory-server';
import { unreachable } from '@/src/api/api-error';
import { handOver, keepOnDevice, sizeOf } from '@/src/services/device-files';
import { notificationTray } from '@/src/services/notification-tray';
import { pickImages } from '@/src/services/pick-files';
import { showFailure } from '@/src/utils/toast';
import { pressAndroidBack, resizeTo } from '../support/device';
import { setUpPhone, signInAs, tap, type } from '../support/launch';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  jest.clearAllMocks();
  resizeTo('phone');
});

async function openAsDesk(path: string) {
  jest.mocked(getLinkingURL).mockReturnValue(`bellwether://${path}`);
  const phone = setUpPhone();
  phone.launch();
  await signInAs('desk');
  return phone;
}

describe('a sheet', () => {
  beforeEach(async () => {
    await openAsDesk('members/1');
    await tap('Log contact');
    await type('Note', 'Back in March');
  });

  test('shares one native modal with the sheet over it, and Back closes the top one', async () => {
    const pressBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    pressBack();
    expect(screen.getByText('Discard your changes?')).toBeVisible();
    expect(screen.queryByLabelText('Note')).toBeNull();
    pressBack();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Back in March');
    pressBack();
    await tap('Discard');
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('keeps what was typed through a turn, and has toasts over it', () => {
    resizeTo('tablet');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Back in March');
    act(() => showFailure(unreachable()));
    expect(within(screen.UNSAFE_getByType(Modal)).getByRole('alert')).toBeOnTheScreen();
  });
});

test('a field shows a key in the very next commit, even if its value comes later', () => {
  const shown: string[] = [];
  const field = <TextField label="Note" value="" onChange={jest.fn()} />;
  render(
    <Profiler id="field" onRender={jest.fn()}>
      {field}
    </Profiler>,
  );
  const input = screen.getByLabelText('Note');
  screen.rerender(
    <Profiler id="field" onRender={() => shown.push(input.props.value)}>
      {field}
    </Profiler>,
  );
  fireEvent.changeText(input, 'a');
  expect(shown).toEqual(['', 'a', '']);
});

test('a scroller that the keyboard shrinks keeps the focused field in view', () => {
  const field = {
    measureLayout: (_within: unknown, report: (...frame: number[]) => void) => report(0, 500, 300, 48),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field as never);
  const scroller = render(<ShrinkingScrollView />).UNSAFE_getByType(ScrollView);
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 200 } } });
  expect(scroller.instance.scrollTo).toHaveBeenCalledWith({ y: 372, animated: false });
});

test("the system's picker starts no earlier than it may, and gives the day as shown", async () => {
  const onChange = jest.fn();
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  render(
    <MomentField mode="date" label="To" value="2027-01-02" earliestDay="2027-01-21" onChange={onChange} />,
    { wrapper: LayerHost },
  );
  await tap('To: Jan 2, 2027');
  const picker = isAndroid ? openDialog.mock.calls[0][0] : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.value).toEqual(new Date(2027, 0, 21));
  act(() => picker.onValueChange({}, new Date(2027, 0, 25, 23, 30)));
  if (!isAndroid) await tap('Done');
  expect(onChange.mock.calls).toEqual([['2027-01-25']]);
});

test('whoever signs in next does not land on the link that the last person opened', async () => {
  await openAsDesk('profile');
  await tap('Sign out');
  await signInAs('manager');
  expect(await screen.findByText('412')).toBeVisible();
});

test("a mailed link signs its owner in, and ends the device's earlier session", async () => {
  const { server, launch } = await openAsDesk('more');
  const endSession = jest.fn(() => DONE);
  server.answer(signOut, endSession);
  server.answer(confirmReset, () => ({
    accessToken: 'expired',
    refreshToken: 'manager',
    user: sampleUser('manager'),
  }));
  screen.unmount();
  jest.mocked(getLinkingURL).mockReturnValue('bellwether://reset-password?code=abc');
  launch();
  await type('New password', 'tidy-otter-lantern');
  await tap('Set password');
  await tap('More', 'tab');
  await tap(/Profile/);
  expect(await screen.findByText('manager@example.com')).toBeVisible();
  expect(endSession).toHaveBeenCalledWith({ refreshToken: 'desk' }, undefined);
});

test('an invite link opens its form', async () => {
  jest.mocked(getLinkingURL).mockReturnValue('bellwether://accept-invite?code=abc');
  setUpPhone().launch();
  expect(await screen.findByRole('button', { name: 'Join the team' })).toBeVisible();
});

test('a fetched file gets a name that the system can address, and is shared unless a viewer opens it', async () => {
  const uri = keepOnDevice(new ArrayBuffer(3), '../Lease[2].pdf');
  expect(new File(uri).name).toBe('__Lease_2_.pdf');
  await handOver(uri, 'Lease');
  if (isAndroid) {
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      flags: 1,
    });
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No activity found'));
    await handOver(uri, 'Lease');
  }
  expect(jest.mocked(shareAsync).mock.calls).toEqual([[uri, { dialogTitle: 'Lease' }]]);
});

test('a picked photo has the extension and size of the copy that is sent', async () => {
  const asset = { uri: keepOnDevice(new ArrayBuffer(3), 'copy.jpeg'), fileName: 'IMG_1.heic', fileSize: 9 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [asset] } as never);
  const [photo] = await pickImages();
  expect([photo.name, sizeOf(photo)]).toEqual(['IMG_1.jpeg', 3]);
});

if (isAndroid) {
  test('the back button leads from a linked screen to its parent, and not out of the app', async () => {
    await openAsDesk('members/1');
    await screen.findByRole('heading', { name: 'Tom Okafor' });
    pressAndroidBack();
    expect(await screen.findByText('Priya Raman')).toBeVisible();
  });

  test('a channel that is switched off counts as a refusal', async () => {
    expect(await notificationTray().permission()).toBe('granted');
    jest
      .mocked(Notifications.getNotificationChannelAsync)
      .mockResolvedValueOnce({ importance: Notifications.AndroidImportance.NONE } as never);
    expect(await notificationTray().permission()).toBe('denied');
  });
}
