import type { Writing } from '@bellwether/server/core/runtime';
import { listPlans, savePlan } from '@bellwether/server/features/members/plans';
import { actingAs } from './acting-as';
import type { SampleCompany } from './sample-company';

/** Lakeview's billing periods are left to try setting. */
export async function seedPlans(work: Writing, { studios, people }: SampleCompany): Promise<void> {
  const admin = await actingAs(work, people.admin);
  for (const { id: locationId } of [studios.harbor, studios.northside, studios.eastgate])
    for (const { name } of await listPlans(work, locationId))
      await savePlan(admin, { locationId, name, billingPeriod: 'month' });
}
