import { shiftDay } from '@bellwether/contract/days';
import { NewRoutine, type NewColumn, type Task } from '@bellwether/contract/tasks/schemas';
import { after, DAY_MS, HOUR_MS, instantAt } from '@bellwether/server/core/calendar';
import type { Writing } from '@bellwether/server/core/runtime';
import { convertRequest, decideRequest } from '@bellwether/server/features/studio-requests/review-request';
import { submitRequest } from '@bellwether/server/features/studio-requests/submit-request';
import { updateItem } from '@bellwether/server/features/tasks/checklist';
import { addComment } from '@bellwether/server/features/tasks/comments';
import { createTask } from '@bellwether/server/features/tasks/create-task';
import { selectTasks } from '@bellwether/server/features/tasks/queries';
import { runRoutinesAt } from '@bellwether/server/features/tasks/routines/run-routines';
import { createRoutine } from '@bellwether/server/features/tasks/routines/save-routine';
import { createBoard } from '@bellwether/server/features/tasks/save-board';
import { updateTask } from '@bellwether/server/features/tasks/update-task';
import { actingAs } from './acting-as';
import type { PersonKey, StudioKey } from './logins';
import { addTextFile } from './paperwork';
import type { SampleCompany, SampleStudio } from './sample-company';

/** A ticked checklist item starts with a plus. */
type SampleTask = [
  title: string,
  assignee?: PersonKey,
  dueInDays?: number,
  checklist?: string[],
  description?: string,
];

const TO_DO: NewColumn = { name: 'To do', state: 'todo' };
const DOING: NewColumn = { name: 'Doing', state: 'doing' };
const DONE: NewColumn = { name: 'Done', state: 'done' };

const BOARDS: { name: string; at?: StudioKey; by: PersonKey; columns: [NewColumn, ...SampleTask[]][] }[] = [
  {
    name: '30-day challenge',
    at: 'harbor',
    by: 'manager',
    columns: [
      [
        TO_DO,
        ['Order prize T-shirts', 'colleague', -2, ['+Get two quotes', 'Collect sizes', 'Place the order']],
        [
          'Print lobby posters',
          'desk',
          0,
          ['+Write the wording', '+Choose a photo', 'Check the QR code', 'Print six at A2', 'Hang them'],
          'Two for the lobby, two for the changing rooms and two for the café next door.',
        ],
        ['Brief the instructors', 'manager', 4],
        ['Sign-up sheet at the desk', 'desk', 8, ['Print the grid', 'Buy star stickers']],
      ],
      [
        DOING,
        ['Email copy for members', 'manager', 1, ['+First draft', 'Proofread']],
        ['Partner café discount', 'ari', 3],
      ],
      [DONE, ['Pick the dates', 'manager'], ['Set the prize budget', 'admin']],
    ],
  },
  {
    name: 'Repairs and upkeep',
    at: 'harbor',
    by: 'manager',
    columns: [
      [{ ...TO_DO, name: 'Reported' }, ['Locker 14 sticks'], ['Touch up the paint in Studio B', 'ari', 12]],
      [{ name: 'Waiting on a quote' }, ['Service the hot-room heaters', 'manager', 6]],
      [{ ...DOING, name: 'Booked' }, ['Deep-clean the bolsters', 'desk', 2]],
      [{ ...DONE, name: 'Fixed' }, ['Replace the lobby speaker', 'colleague']],
    ],
  },
  {
    name: 'Open house',
    at: 'northside',
    by: 'manager',
    columns: [
      [TO_DO, ['Invite the neighbours', 'desk', -1], ['Plan three taster classes', 'remy', 5]],
      [DOING, ['Print guest passes', 'noa', 2]],
      [DONE, ['Book the photographer', 'manager']],
    ],
  },
  {
    name: 'New member welcome',
    by: 'admin',
    columns: [
      [{ name: 'Ideas' }, ['A hand-written card after the fifth class'], ['Bring-a-friend week']],
      [TO_DO, ['Script for the first-week call', 'kim', 9], ['Price the welcome bags', 'admin', 0]],
      [DOING, ['Try the studio tour at Harbor', 'manager', 14]],
      [DONE],
    ],
  },
];

const ROUTINES = [
  {
    title: 'Opening checklist',
    repeats: 'daily',
    goesTo: 'opener',
    steps: [
      'Alarm off, lights and heat on',
      'Count the till',
      'Check the voicemail',
      'Put out mats and towels',
    ],
  },
  {
    title: 'Closing checklist',
    repeats: 'daily',
    goesTo: 'closer',
    steps: ['Start the laundry', 'Cash up', 'Lock up and set the alarm'],
  },
  { title: 'Clear the lost and found', repeats: 'weekly', weekdays: [1], goesTo: 'opener' },
  { title: 'Test the smoke alarms', repeats: 'monthly', dayOfMonth: 31, goesTo: 'person' },
];
const ROUTINE_DAYS = 8;

async function addTask(
  work: Writing,
  { people, studios }: SampleCompany,
  by: PersonKey,
  place: { locationId?: string; columnId?: string },
  [title, assignee, dueInDays, checklist, description]: SampleTask,
): Promise<Task> {
  return createTask(await actingAs(work, people[by], after(work.now, -3 * DAY_MS)), {
    ...place,
    title,
    description,
    assigneeId: assignee && people[assignee],
    dueDate: dueInDays === undefined ? null : shiftDay(studios.harbor.today, dueInDays),
    checklist: checklist?.map((item) => ({ text: item.replace('+', ''), done: item.startsWith('+') })),
  });
}

async function seedBoards(work: Writing, company: SampleCompany): Promise<Task[]> {
  const cards: Task[] = [];
  for (const { name, at, by, columns } of BOARDS) {
    const board = await createBoard(await actingAs(work, company.people[by]), {
      name,
      locationId: at && company.studios[at].id,
      columns: columns.map(([column]) => column),
    });
    for (const [index, [, ...tasks]] of columns.entries())
      for (const task of tasks)
        cards.push(await addTask(work, company, by, { columnId: board.columns[index]?.id }, task));
  }
  return cards;
}

/** A week of routines, done by whoever got them, apart from one evening's. */
async function seedRoutines(
  work: Writing,
  { id: locationId, today, timezone }: SampleStudio,
  managerId: string,
): Promise<void> {
  const start = await actingAs(work, managerId, instantAt(shiftDay(today, -ROUTINE_DAYS), '05:00', timezone));
  for (const routine of ROUTINES)
    await createRoutine(start, NewRoutine.parse({ ...routine, locationId, assigneeId: managerId }));

  for (let daysAgo = ROUTINE_DAYS; daysAgo > 0; daysAgo--) {
    const routineDay = shiftDay(today, -daysAgo);
    const now = instantAt(routineDay, '21:00', timezone);
    await runRoutinesAt({ ...work, now }, locationId);
    const tasks = selectTasks(work).where((row) => row.and({ locationId, routineDay }));
    for (const { id, title, assigneeId, checklist } of await tasks.execute()) {
      const person = await actingAs(work, assigneeId ?? managerId, now);
      const isMissed = daysAgo === 3 && title === 'Closing checklist';
      for (const item of isMissed ? checklist.slice(0, 1) : checklist)
        await updateItem(person, { id, itemId: item.id, done: true });
      if (!isMissed) await updateTask(person, { id, state: 'done' });
    }
  }
  await runRoutinesAt(work, locationId);
}

async function seedRequests(
  work: Writing,
  { people, studios }: SampleCompany,
  repairsColumnId?: string | null,
): Promise<void> {
  const dee = await actingAs(work, people.manager, after(work.now, -20 * HOUR_MS));
  async function ask(
    who: PersonKey,
    at: StudioKey,
    hoursAgo: number,
    title: string,
    body: string,
    quote?: string,
  ): Promise<string> {
    const person = await actingAs(work, people[who], after(work.now, -hoursAgo * HOUR_MS));
    const locationId = studios[at].id;
    const attachmentIds = quote
      ? [await addTextFile(person, 'Quote.txt', quote, { locationId, ownerType: 'studio_request' })]
      : [];
    return (await submitRequest(person, { locationId, title, body, attachmentIds })).id;
  }

  const shower = await ask(
    'desk',
    'harbor',
    96,
    'The left shower drips',
    'It runs all night.',
    'New cartridge, fitted: $140.',
  );
  await convertRequest(dee, {
    id: shower,
    columnId: repairsColumnId,
    assigneeId: people.manager,
    dueDate: shiftDay(studios.harbor.today, 2),
  });
  const espresso = await ask(
    'desk',
    'harbor',
    70,
    'An espresso machine for the lobby',
    'Members keep asking.',
  );
  await decideRequest(dee, espresso, {
    state: 'rejected',
    reason: 'Our lease leaves coffee to the café next door.',
  });
  const blocks = await ask(
    'colleague',
    'harbor',
    50,
    'Ten more cork blocks',
    'We run out in the Saturday class.',
  );
  await decideRequest(dee, blocks, { state: 'approved' });
  await ask(
    'desk',
    'harbor',
    5,
    'The card reader keeps dropping out',
    'Three times this morning, with a queue each time.',
    'New reader: $89.',
  );
  await ask('noa', 'northside', 30, 'Reformer 4 has a frayed strap', 'It is tagged and off the floor.');
  await ask('tess', 'eastgate', 80, 'The barre by the window is loose', 'The middle bracket moves.');
  // Their mail would have gone days ago.
  await work.db
    .updateTable('notifications')
    .set({ mailDueAt: null })
    .where('mailDueAt', '<', work.now.toISOString())
    .execute();
}

export async function seedTasks(work: Writing, company: SampleCompany): Promise<void> {
  const { studios, people } = company;
  const atHarbor = { locationId: studios.harbor.id };
  const cards = await seedBoards(work, company);
  await addTask(work, company, 'manager', atHarbor, ['Call the towel service about Friday', 'desk', 1]);
  await addTask(work, company, 'desk', atHarbor, ['Restock the retail shelf', 'colleague', 0]);
  await addTask(work, company, 'admin', {}, ["Send me next quarter's class plan", 'manager', -1]);
  for (const studio of [studios.harbor, studios.northside]) await seedRoutines(work, studio, people.manager);
  // So many tasks given at once would crowd every inbox.
  await work.db.deleteFrom('notifications').where('category', '=', 'tasks').execute();

  const posters = cards.find(({ title }) => title === 'Print lobby posters');
  for (const [who, hoursAgo, body] of [
    ['desk', 26, 'Matte or gloss?'],
    ['manager', 25, 'Matte, please. Gloss glares under the lobby lights.'],
  ] as const) {
    if (posters)
      await addComment(await actingAs(work, people[who], after(work.now, -hoursAgo * HOUR_MS)), {
        id: posters.id,
        body,
      });
  }
  await seedRequests(work, company, cards.find(({ columnName }) => columnName === 'Reported')?.columnId);
}
