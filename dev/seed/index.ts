import type { Writing } from '@bellwether/server/core/runtime';
import { seedChat } from './chat';
import { seedEducation } from './education';
import { seedSupplies } from './supplies';
import { seedGoals } from './goals';
import { seedMembers } from './members';
import { seedSchedule } from './schedule';
import { seedPaperwork } from './paperwork';
import { seedCompany, type SampleCompany } from './sample-company';
import { seedSources } from './sources';
import { seedTasks } from './tasks';

// prettier-ignore
const featureSeeds = [
  seedMembers,
  seedSources,
  seedGoals,
  seedPaperwork,
  seedEducation,
  seedSupplies,
  seedSchedule,
  seedTasks,
  seedChat,
];

/** Fills an empty database with a sample chain, whose history runs up to today. */
export async function seed(work: Writing): Promise<SampleCompany> {
  const company = await seedCompany(work);
  for (const seedFeature of featureSeeds) await seedFeature(work, company);
  return company;
}
