import { shiftDay } from '@bellwether/contract/days';
import { instantAt } from '@bellwether/server/core/calendar';
import type { Work, Writing } from '@bellwether/server/core/runtime';
import { adjustStock, countStock } from '@bellwether/server/features/supplies/adjust-stock';
import { createItem } from '@bellwether/server/features/supplies/save-item';
import { actingAs } from './acting-as';
import type { StudioKey } from './logins';
import type { SampleCompany } from './sample-company';

interface SampleItem {
  name: string;
  unit: string;
  lowStockAt: number;
  /** How much goes in a week, and why. */
  weekly: [amount: number, reason: string];
  lowAt?: StudioKey[];
}

const ITEMS: SampleItem[] = [
  { name: 'Mat cleaner', unit: 'liters', lowStockAt: 4, weekly: [1.5, 'Used'], lowAt: ['harbor'] },
  {
    name: 'Grip socks',
    unit: 'pairs',
    lowStockAt: 20,
    weekly: [9, 'Sold'],
    lowAt: ['northside', 'eastgate'],
  },
  {
    name: 'Toilet paper',
    unit: 'rolls',
    lowStockAt: 24,
    weekly: [14, 'Used'],
    lowAt: ['harbor', 'lakeview'],
  },
  { name: 'Hand towels', unit: 'towels', lowStockAt: 60, weekly: [4, 'Damaged'] },
  { name: 'Coconut water', unit: 'cartons', lowStockAt: 24, weekly: [17, 'Sold'], lowAt: ['lakeview'] },
  { name: 'Disinfectant wipes', unit: 'tubs', lowStockAt: 6, weekly: [3, 'Used'] },
  { name: 'Laundry detergent', unit: 'kg', lowStockAt: 3, weekly: [1.25, 'Used'] },
  { name: 'Hand soap', unit: 'bottles', lowStockAt: 4, weekly: [2, 'Used'] },
  { name: 'Hair ties', unit: 'ties', lowStockAt: 50, weekly: [20, 'Used'] },
];

/** A month of use, deliveries and counts, which leaves a few items low. */
export async function seedSupplies(work: Writing, { studios, people }: SampleCompany): Promise<void> {
  for (const [studioIndex, studio] of Object.values(studios).entries()) {
    const { id: locationId, key, staffIds, today, timezone } = studio;
    const onShift = (turn: number, daysAgo: number, time: string): Promise<Work> =>
      actingAs(
        work,
        staffIds[turn % staffIds.length] ?? people.admin,
        instantAt(shiftDay(today, -daysAgo), time, timezone),
      );

    for (const { weekly, lowAt, ...item } of ITEMS) {
      const [amount, reason] = weekly;
      const use = { delta: -amount, reason };
      const { id } = await createItem(await onShift(0, 30, '10:15'), {
        ...item,
        locationId,
        quantity: item.lowStockAt + 4 * amount,
      });
      await adjustStock(await onShift(1, 23, '18:40'), { id, ...use });
      await countStock(await onShift(2, 15, '20:05'), {
        id,
        quantity: item.lowStockAt + 2 * amount,
        reason: '',
      });
      await adjustStock(await onShift(0, 11, '11:30'), {
        id,
        delta: (lowAt?.includes(key) ? 1 : 4 + studioIndex) * amount,
        reason: 'Delivery',
      });
      await adjustStock(await onShift(3, 7, '07:20'), { id, ...use, delta: -2 * amount });
      await adjustStock(await onShift(1, 1, '17:55'), { id, ...use, delta: -2 * amount });
    }
  }
}
