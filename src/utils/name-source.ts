import { capitalize } from './format';

/** "sales_report-2027-01 (2).csv" gives "Sales report": what next month's file will be called too. */
export function nameSourceAfter(fileName: string): string {
  const words = fileName
    .replace(/\.\w+$/, '')
    .split(/[\s_.()-]+/)
    .filter((word) => word && !/\d/.test(word));
  return capitalize(words.join(' ').slice(0, 60));
}
