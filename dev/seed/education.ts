import { shiftDay } from '@bellwether/contract/days';
import type { ModuleTerms } from '@bellwether/contract/education/schemas';
import { after, DAY_MS } from '@bellwether/server/core/calendar';
import type { Work, Writing } from '@bellwether/server/core/runtime';
import { changeCredits } from '@bellwether/server/features/education/change-credits';
import { markCompletion } from '@bellwether/server/features/education/complete-module';
import { createModule } from '@bellwether/server/features/education/save-module';
import { actingAs } from './acting-as';
import { TEAM, type PersonKey, type StudioKey } from './logins';
import { addTextFile } from './paperwork';
import type { SampleCompany } from './sample-company';

interface SampleModule extends ModuleTerms {
  studio?: StudioKey;
  handout?: [fileName: string, text: string];
  /** How many days ago each person did it. */
  confirmed: Partial<Record<PersonKey, number>>;
  waiting?: Partial<Record<PersonKey, number>>;
}

const MODULES: SampleModule[] = [
  {
    title: 'CPR and AED',
    description:
      'Everyone on the floor holds a current certificate. Book an in-person class, and show your card to your manager. The studio pays.',
    linkUrl: 'https://example.com/cpr-classes',
    credits: 4,
    validMonths: 24,
    confirmed: { ari: 739, desk: 712, tess: 706, manager: 330, colleague: 210, noa: 150, kim: 95, omar: 60 },
  },
  {
    title: 'Front desk basics',
    description:
      'Checking in, selling a class pack, freezing a membership and closing the till. Shadow two shifts, then run one.',
    handout: ['Desk checklist.txt', 'Greet by name, check in, offer water, book the next class.'],
    credits: 2,
    confirmed: {
      ari: 720,
      desk: 690,
      tess: 680,
      manager: 600,
      kim: 590,
      colleague: 230,
      noa: 160,
      omar: 70,
      remy: 25,
    },
  },
  {
    title: 'Winning members back',
    description:
      'How to call someone who has stopped coming: ask, listen, and offer one class at a set time.',
    linkUrl: 'https://example.com/win-back-calls',
    handout: ['Call outline.txt', 'We missed you. What changed? Would Thursday at six suit you?'],
    credits: 3,
    confirmed: { manager: 120, kim: 110, desk: 45, noa: 30 },
    waiting: { colleague: 3, tess: 1 },
  },
  {
    title: 'Respect at work',
    description: 'An hour online, once a year.',
    linkUrl: 'https://example.com/respect-at-work',
    credits: 1,
    validMonths: 12,
    confirmed: { manager: 100, kim: 100, desk: 88, colleague: 86, ari: 80, noa: 75, tess: 90 },
  },
  {
    title: 'Hot room safety',
    studio: 'harbor',
    description: 'Setting heat and humidity, and what to do when someone feels faint.',
    credits: 2,
    confirmed: { manager: 400, colleague: 190 },
    waiting: { ari: 1 },
  },
  {
    title: 'Reformer checks',
    studio: 'northside',
    description: 'The weekly look at springs, ropes and carriage wheels.',
    credits: 2,
    confirmed: { manager: 380, noa: 140, desk: 130 },
  },
];

const CREDITS: [person: PersonKey, daysAgo: number, delta: number, reason: string][] = [
  ['desk', 200, 3, 'Trained Jo on the desk'],
  ['desk', 20, -8, 'Breathwork weekend workshop'],
  ['colleague', 12, 2, 'Ran the open house'],
  ['noa', 9, -5, 'Mat Pilates foundations'],
];

export async function seedEducation(work: Writing, { studios, people }: SampleCompany): Promise<void> {
  const admin = await actingAs(work, people.admin);
  const steps: { daysAgo: number; actorId: string; take: (actor: Work) => Promise<unknown> }[] = [];

  function managerOf(person: PersonKey): string {
    const workplace = Object.values(studios).find(({ staffIds }) => staffIds.includes(people[person]));
    return (TEAM[person].role === 'front_desk' && workplace?.staffIds[0]) || people.admin;
  }

  for (const { studio, handout, confirmed, waiting = {}, ...terms } of MODULES) {
    const { id: moduleId } = await createModule(admin, {
      ...terms,
      locationId: studio && studios[studio].id,
    });
    if (handout)
      await addTextFile(admin, ...handout, {
        locationId: studios.harbor.id,
        ownerType: 'training_module',
        ownerId: moduleId,
      });
    for (const [person, daysAgo] of Object.entries({ ...confirmed, ...waiting }) as [PersonKey, number][]) {
      const completion = {
        moduleId,
        userId: people[person],
        completedOn: shiftDay(studios.lakeview.today, -daysAgo - 1),
      };
      const actorId = person in waiting ? people[person] : managerOf(person);
      steps.push({ daysAgo, actorId, take: (actor) => markCompletion(actor, completion) });
    }
  }
  for (const [person, daysAgo, delta, reason] of CREDITS)
    steps.push({
      daysAgo,
      actorId: managerOf(person),
      take: (actor) => changeCredits(actor, { userId: people[person], delta, reason }),
    });

  for (const { daysAgo, actorId, take } of steps.sort((first, second) => second.daysAgo - first.daysAgo))
    await take(await actingAs(work, actorId, after(work.now, -daysAgo * DAY_MS)));
  await work.db
    .deleteFrom('notifications')
    .where('category', '=', 'training')
    .where('createdAt', '<', after(work.now, -7 * DAY_MS).toISOString())
    .execute();
}
