import { listThreads, muteThread } from '@bellwether/contract/chat/routes';
import type { Route } from '@bellwether/contract/route';
import { listTasks, updateTask } from '@bellwether/contract/tasks/routes';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SwipeRow } from '@/components/ui/swipe-row';
import type { LoginKey } from '@/dev/app/in-memory-server';
import { resizeTo } from '../support/device';
import { setUpPhone, signInAs, tap } from '../support/launch';

/** Nothing is laid out here for a finger to drag, so the row is told that it has opened. */
async function swipeFirstRow() {
  const [row] = await waitFor(() => screen.UNSAFE_getAllByType(Swipeable));
  act(() => row.props.onSwipeableWillOpen('left'));
}

async function swipeAndTap(name: string) {
  await swipeFirstRow();
  await tap(name);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function openAs(who: LoginKey, path: string, phone = setUpPhone()) {
  resizeTo('phone');
  jest.mocked(getLinkingURL).mockReturnValue(`bellwether://${path}`);
  phone.launch();
  await signInAs(who);
}

/** A phone whose server lists one record, and saves changes to it. */
function phoneWith(record: object, list: Route, change: Route) {
  const phone = setUpPhone();
  phone.server.answer(list, () => ({ items: [{ ...record }], nextCursor: null }));
  phone.server.answer(change, (changes) => Object.assign(record, changes));
  return phone;
}

test('a swipe ticks a task off, and reopens it', async () => {
  const task = {
    id: '1',
    title: 'Fold towels',
    state: 'todo',
    checklist: [],
    dueDate: null,
    today: '2027-01-21',
  };
  await openAs('admin', 'tasks', phoneWith(task, listTasks, updateTask));
  for (const [label, state] of [
    ['Mark as done', 'done'],
    ['Reopen', 'todo'],
  ]) {
    await swipeAndTap(label);
    await waitFor(() => expect(task.state).toBe(state));
  }
});

test('a swipe mutes a thread, and unmutes it', async () => {
  const thread = { id: '1', type: 'group', name: 'Openers', isMuted: false, unreadCount: 0 };
  await openAs('desk', 'chat', phoneWith(thread, listThreads, muteThread));
  for (const label of ['Mute', 'Unmute']) {
    await swipeAndTap(label);
    await waitFor(() => expect(thread.isMuted).toBe(label === 'Mute'));
  }
});

test("a swipe opens a member's contact form, by a button that is hidden until then", async () => {
  await openAs('desk', 'sales/lapsed');
  await waitFor(() => screen.UNSAFE_getAllByType(Swipeable));
  expect(screen.queryByRole('button', { name: 'Log contact' })).toBeNull();
  await swipeFirstRow();
  await tap('Log contact');
  expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
});

test('an open row closes when a list reuses it for another record', async () => {
  const rowOf = (id: string) => (
    <SwipeRow id={id} action={{ label: 'Mute', icon: 'notifications-off', onPress: jest.fn() }}>
      {null}
    </SwipeRow>
  );
  render(rowOf('first'));
  await swipeFirstRow();
  expect(screen.getByRole('button', { name: 'Mute' })).toBeOnTheScreen();
  for (const id of ['second', 'first']) {
    screen.rerender(rowOf(id));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.queryByRole('button', { name: 'Mute' })).toBeNull();
  }
});
