import { firstDayOf, monthOf, shiftMonth } from '@bellwether/contract/days';
import type { Writing } from '@bellwether/server/core/runtime';
import type { StudioKey } from './logins';
import type { SampleCompany } from './sample-company';

const TARGETS: Record<StudioKey, { sales_amount: number; contacts: number; recoveries: number }> = {
  harbor: { sales_amount: 10_000, contacts: 30, recoveries: 8 },
  northside: { sales_amount: 11_500, contacts: 150, recoveries: 12 },
  eastgate: { sales_amount: 6500, contacts: 60, recoveries: 6 },
  lakeview: { sales_amount: 8000, contacts: 90, recoveries: 8 },
};

export async function seedGoals({ db }: Writing, { studios }: SampleCompany): Promise<void> {
  const goals = Object.values(studios).flatMap(({ id, key, today }) =>
    Array.from({ length: 12 }, (_unused, ago) => firstDayOf(shiftMonth(monthOf(today), -ago))).flatMap(
      (startsOn) =>
        (['sales_amount', 'contacts', 'recoveries'] as const).map((metric) => ({
          locationId: id,
          startsOn,
          metric,
          target: TARGETS[key][metric],
          rollover: metric === 'sales_amount',
        })),
    ),
  );
  await db.insertInto('goals').values(goals).execute();
}
