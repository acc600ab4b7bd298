import type { Language } from '@bellwether/contract/language';
import type { RecoveryFigures, RecoveryReport } from '@bellwether/contract/recoveries/schemas';
import type { CsvRow } from '../../core/http/send-csv';
import { word } from '../../core/wording';

const FIGURE_COLUMNS = [
  'lapsed',
  'contacted',
  'rebooked',
  'cancelled',
  'cameBack',
  'cameBackWithoutContact',
  'rate',
  'rateAfterContact',
  'rateWithoutContact',
  'daysToFirstContact',
] as const;
const DUES_COLUMNS = ['currency', 'monthlyDues', 'otherDues'] as const;

export function reportAsRows(report: Omit<RecoveryReport, 'trend'>, language: Language): CsvRow[] {
  const heading = (key: string): string => word(language, `exports.recoveries.${key}`);

  /** Dues in a further currency take a further row. */
  function rowsOf(group: string, name: string, line: RecoveryFigures): CsvRow[] {
    const figures = FIGURE_COLUMNS.map((column) => line[column] && Number(line[column].toFixed(3)));
    return (line.dues.length > 0 ? line.dues : [null]).map((dues, index) => [
      group,
      name,
      ...figures.map((figure) => (index === 0 ? figure : null)),
      ...DUES_COLUMNS.map((column) => dues?.[column] ?? null),
    ]);
  }

  return [
    ['group', 'name', ...FIGURE_COLUMNS, ...DUES_COLUMNS].map(heading),
    ...(['byLocation', 'byStaff'] as const).flatMap((group) => {
      const title = heading(group);
      return report[group].flatMap((line) => rowsOf(title, line.name, line));
    }),
    ...rowsOf(heading('total'), '', report),
  ];
}
