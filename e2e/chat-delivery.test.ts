import { deleteMessage, editMessage, leaveGroup } from '@bellwether/contract/chat/routes';
import { say, startDm, startGroup } from '../server/test/support/chat';
import { driveApp, type App } from './support/app';
import { inThread, send, storedBodies } from './support/chat';
import { expect, test } from './support/fixtures';

const numbered = (count: number) => Array.from({ length: count }, (_unused, index) => `Note ${index + 1}`);

/** Scrolls up until the first note shows, checking at each step that those drawn are consecutive. Counts them. */
async function scrollThroughNotes(app: App) {
  const seen = new Set<number>();
  await app.screen.getByRole('log').hover();
  while (!seen.has(1)) {
    const drawn = await inThread(app, /^Note \d+$/).evaluateAll((notes) =>
      notes
        .map((note) => ({
          top: note.getBoundingClientRect().top,
          number: Number(note.textContent!.slice(5)),
        }))
        .filter(({ top }) => top > 0 && top < innerHeight)
        .sort((first, second) => first.top - second.top)
        .map(({ number }) => number),
    );
    expect(drawn).toEqual(drawn.map((_unused, index) => drawn[0] + index));
    for (const number of drawn) seen.add(number);
    await app.page.mouse.wheel(0, -300);
    await app.page.waitForTimeout(80);
  }
  return seen.size;
}

test('acceptance check 11: a message sent offline goes from pending to sent exactly once', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const dm = await startDm(desk, colleague);
  const sam = await open(server, desk, `/chat/${dm.id}`);
  const jo = await open(server, colleague, `/chat/${dm.id}`);
  await expect(sam.screen.text('Write the first one below.')).toBeVisible();

  await sam.setOffline(true);
  await send(sam, 'Running late');
  await expect(inThread(sam, 'Pending')).toBeVisible();
  expect(await storedBodies(desk, dm)).toEqual([]);

  await sam.setOffline(false);
  await expect(inThread(sam, /· seen$/)).toBeVisible();
  await expect(inThread(sam, 'Pending')).toBeHidden();
  for (const app of [sam, jo]) await expect(inThread(app, 'Running late')).toHaveCount(1);
  expect(await storedBodies(desk, dm)).toEqual(['Running late']);
});

test('a thread that was never opened on this device takes a message offline', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const dm = await startDm(desk, colleague);
  const sam = await open(server, desk, '/chat');
  await sam.screen.row('Jo Park').waitFor();
  await sam.setOffline(true);
  await sam.screen.row('Jo Park').click();
  await send(sam, 'No signal here');
  await expect(sam.screen.text('Pending')).toBeVisible();
  await sam.setOffline(false);
  await expect(inThread(sam, 'No signal here')).toBeVisible();
  await expect.poll(() => storedBodies(desk, dm)).toEqual(['No signal here']);
});

test('five fast taps on Send make one message, and the same text typed again makes another', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const dm = await startDm(desk, colleague);
  const sam = await open(server, desk, `/chat/${dm.id}`);
  await sam.screen.field('Message').fill('Yes');
  await sam.screen
    .button('Send')
    .evaluate((button: HTMLElement) => Array.from({ length: 5 }, () => button.click()));
  await send(sam, 'Yes');
  await send(sam, 'Done');
  await expect.poll(() => storedBodies(desk, dm)).toEqual(['Yes', 'Yes', 'Done']);
});

test('a message whose acknowledgement was lost is resent an hour later, and stays one', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const dm = await startDm(desk, colleague);
  const first = await open(server, desk);
  await first.page.routeWebSocket(/socket\.io/, (socket) =>
    socket.connectToServer().onMessage((frame) => String(frame).includes('Only once') || socket.send(frame)),
  );
  await first.goTo(`/chat/${dm.id}`);
  await expect(first.screen.text('Write the first one below.')).toBeVisible();
  await first.page.route('**/changes?*', (route) => route.abort());
  await send(first, 'Only once');
  await expect.poll(() => storedBodies(desk, dm)).toEqual(['Only once']);
  await expect(inThread(first, 'Pending')).toBeVisible();
  await first.page.close();

  server.clock.advance(3_600_000);
  const later = driveApp(await first.page.context().newPage());
  await later.goTo(`/chat/${dm.id}`);
  await send(later, 'Next');
  await expect.poll(() => storedBodies(desk, dm)).toEqual(['Only once', 'Next']);
  await expect(inThread(later, 'Only once')).toHaveCount(1);
});

test('pending messages outlive the app and arrive in order, past one that is refused', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const [dm, group] = [await startDm(desk, colleague), await startGroup(desk, colleague)];
  const killed = await open(server, desk);
  await killed.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  for (const [thread, body] of [
    [dm, 'One'],
    [group, 'Too late'],
    [dm, 'Two'],
    [dm, 'Three'],
  ] as const) {
    await killed.goTo(`/chat/${thread.id}`);
    await send(killed, body);
    await expect(inThread(killed, body)).toBeVisible();
  }
  await killed.page.close();
  await desk.call(leaveGroup, { id: group.id });

  const app = driveApp(await killed.page.context().newPage());
  await app.goTo('/chat');
  await expect.poll(() => storedBodies(desk, dm)).toEqual(['One', 'Two', 'Three']);
  await app.screen.button('Try again').click();
  await expect(app.alert("Not sent. You don't have access")).toBeVisible();
  await app.screen.button('Discard').click();
  await expect(app.screen.text('Too late')).toBeHidden();
});

test('250 messages while away and one during the catch-up make 251 in order, with edits and deletions', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const dm = await startDm(desk, colleague);
  const [edited, deleted] = [await say(colleague, dm, 'At 5'), await say(colleague, dm, 'Oops')];
  const sam = await open(server, desk, `/chat/${dm.id}`);
  await expect(inThread(sam, 'Oops')).toBeVisible();

  await sam.setOffline(true);
  await say(colleague, dm, ...numbered(250));
  await colleague.call(editMessage, { id: edited.id, body: 'At 6' });
  await colleague.call(deleteMessage, { id: deleted.id });
  let straggler: Promise<unknown> | undefined;
  await sam.page.route('**/changes?*', async (route) => {
    const response = await route.fetch();
    if (!(await response.json()).nextCursor) await (straggler ??= say(colleague, dm, 'Note 251'));
    await route.fulfill({ response });
  });
  await sam.setOffline(false);

  await expect(inThread(sam, 'Note 251')).toBeInViewport();
  expect(await scrollThroughNotes(sam)).toBe(251);
  for (const words of ['At 6', 'Message deleted']) await expect(inThread(sam, words)).toBeVisible();
});

test('scrolling up brings older messages, and skips none @tablet', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const dm = await startDm(desk, colleague);
  await say(colleague, dm, ...numbered(160));
  const sam = await open(server, desk, `/chat/${dm.id}`);
  await expect(inThread(sam, 'Note 160')).toBeInViewport();
  expect(await scrollThroughNotes(sam)).toBe(160);
  await sam.screen.button('Go to latest').click();
  await expect(inThread(sam, 'Note 160')).toBeInViewport();
});

test('two people talk over connections that keep dropping, and both see every message once', async ({
  company: { server, desk, colleague },
  open,
}) => {
  const dm = await startDm(desk, colleague);
  const apps = [await open(server, desk), await open(server, colleague)];
  for (const app of apps) {
    let frames = 0;
    await app.page.routeWebSocket(/socket\.io/, (device) => {
      const remote = device.connectToServer();
      for (const [from, to] of [
        [device, remote],
        [remote, device],
      ])
        from.onMessage((frame) => (++frames % 19 === 0 ? device.close() : to.send(frame)));
    });
    await app.goTo(`/chat/${dm.id}`);
  }

  const notes = numbered(24);
  for (const [index, note] of notes.entries()) await send(apps[index % 2], note);
  await expect.poll(() => storedBodies(desk, dm), { timeout: 60_000 }).toHaveLength(notes.length);
  const stored = await storedBodies(desk, dm);
  for (const [side, app] of apps.entries()) {
    const own = notes.filter((_note, index) => index % 2 === side);
    expect(stored.filter((note) => own.includes(note))).toEqual(own);
    await expect(inThread(app, stored.at(-1)!)).toBeInViewport();
    await app.page.setViewportSize({ width: 390, height: 2400 });
    await expect(inThread(app, 'Pending')).toBeHidden();
    for (const note of notes) await expect(inThread(app, note)).toHaveCount(1);
  }
});
