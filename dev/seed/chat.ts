import { after, MINUTE_MS } from '@bellwether/server/core/calendar';
import type { Writing } from '@bellwether/server/core/runtime';
import { confirmMustRead, markMustRead } from '@bellwether/server/features/chat/must-reads';
import { readThread } from '@bellwether/server/features/chat/read-thread';
import { sendMessage } from '@bellwether/server/features/chat/send-message';
import { startThread } from '@bellwether/server/features/chat/start-thread';
import { randomUUID } from 'node:crypto';
import { actingAs } from './acting-as';
import type { PersonKey, StudioKey } from './logins';
import type { SampleCompany } from './sample-company';

/** A line with `confirmedBy` is a must-read. */
type Line = [minutesAgo: number, speaker: PersonKey, body: string, confirmedBy?: PersonKey[]];
type Place = { team: StudioKey } | { name?: string; among: [PersonKey, ...PersonKey[]] };

const CONVERSATIONS: [Place, Line[]][] = [
  [
    { team: 'harbor' },
    [
      [2950, 'ari', 'The card reader froze twice tonight. Holding the side button for ten seconds fixes it.'],
      [2930, 'manager', "Thanks, I'll ask for a replacement."],
      [
        1500,
        'manager',
        'From Monday the side door stays locked after 7 PM. Please let evening members in through the lobby.',
        ['colleague'],
      ],
      [1470, 'colleague', "Got it. I'll put up a sign."],
      [130, 'manager', 'Reformer 4 has a loose strap. Please keep it off the floor.'],
      [127, 'desk', 'Tagged it and moved it to the back.'],
      [32, 'colleague', 'Can anyone take my Friday afternoon?'],
      [25, 'ari', 'Not this week, sorry!'],
    ],
  ],
  [
    { team: 'northside' },
    [
      [1620, 'noa', "We're down to the last box of grip socks in medium."],
      [1590, 'manager', 'More arrive this week. Tracking: https://example.com/orders/4471'],
      [1560, 'desk', "I'll shelve them when they come."],
    ],
  ],
  [
    { team: 'eastgate' },
    [
      [400, 'kim', 'The 6 PM class is full, with four on the waitlist.'],
      [380, 'tess', "I'll call them if anyone cancels."],
    ],
  ],
  [
    { name: 'Spring challenge', among: ['manager', 'desk', 'colleague', 'noa', 'admin'] },
    [
      [4400, 'manager', 'Twenty classes in thirty days. What should the prize be?'],
      [4380, 'desk', 'A T-shirt, and a free month for one finisher.'],
      [4300, 'admin', 'Approved. Keep the shirts under $12 each.'],
    ],
  ],
  [
    { name: 'Managers', among: ['admin', 'manager', 'kim'] },
    [
      [1700, 'admin', "Please set next month's goals before our call."],
      [300, 'kim', 'Eastgate is nearly done. Lakeview is next.'],
    ],
  ],
  [
    { among: ['manager', 'desk'] },
    [
      [210, 'desk', 'Two of my lost sheep rebooked this morning!'],
      [12, 'manager', 'Lovely work. Could you show Ari how you open those calls?'],
    ],
  ],
];

async function openThread(
  work: Writing,
  { studios, people }: SampleCompany,
  place: Place,
): Promise<{ id: string }> {
  if ('team' in place)
    return work.db
      .selectFrom('threads')
      .select('id')
      .where('locationId', '=', studios[place.team].id)
      .executeTakeFirstOrThrow();
  const { name, among } = place;
  const memberIds = among.map((key) => people[key]);
  return startThread(
    await actingAs(work, people[among[0]]),
    name ? { type: 'group', name, memberIds } : { type: 'dm', memberIds },
  );
}

export async function seedChat(writing: Writing, company: SampleCompany): Promise<void> {
  // What was said in the past brings neither a push nor a mail.
  const work = { ...writing, enqueue: () => undefined };
  for (const [place, lines] of CONVERSATIONS) {
    const { id: threadId } = await openThread(work, company, place);
    for (const [minutesAgo, key, body, confirmedBy] of lines) {
      const speaker = await actingAs(work, company.people[key], after(work.now, -minutesAgo * MINUTE_MS));
      const { id } = await sendMessage(speaker, { clientId: randomUUID(), threadId, body });
      await readThread(speaker, threadId);
      if (confirmedBy) await markMustRead(speaker, { id, isMustRead: true });
      for (const reader of confirmedBy ?? [])
        await confirmMustRead(await actingAs(work, company.people[reader]), { id });
    }
  }
  await work.db
    .updateTable('notifications')
    .set({ mailDueAt: null })
    .where('threadId', 'is not', null)
    .execute();
}
