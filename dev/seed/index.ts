import type { Writing } from '@bellwether/server/core/runtime';
import { seedChat } from './chat';
import { seedEducation } from './education';
import { seedGoals } from './goals';
import { seedMembers } from './members';
import { seedPaperwork } from './paperwork';
import { seedPlans } from './plans';
import { seedCompany, type SampleCompany } from './sample-company';
import { HISTORY_DAYS } from './sample-members';
import { seedSchedule } from './schedule';
import { seedSources } from './sources';
import { seedSupplies } from './supplies';
import { seedTasks } from './tasks';
import { seedToday } from './today';

const featureSeeds = [
  seedMembers,
  seedSources,
  seedPlans,
  seedGoals,
  seedPaperwork,
  seedEducation,
  seedSupplies,
  seedSchedule,
  seedToday,
  seedTasks,
  seedChat,
];

/** Fills an empty database with a sample chain, whose history runs up to today. Fewer days are quicker. */
export async function seed(work: Writing, daysLived = HISTORY_DAYS): Promise<SampleCompany> {
  const company = await seedCompany(work, daysLived);
  for (const seedFeature of featureSeeds) await seedFeature(work, company);
  return company;
}

/** Enough to fill every chart, in half the time. */
export const seedHalfYear = (work: Writing): Promise<SampleCompany> => seed(work, HISTORY_DAYS / 2);
