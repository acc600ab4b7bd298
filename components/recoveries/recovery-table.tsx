import type { RecoveryFigure, RecoveryLine } from '@bellwether/contract/recoveries/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Table, type Column } from '@/components/ui/table';
import { useFormat } from '@/hooks/use-format';
import { useMemberWords } from '@/hooks/use-member-words';
import { FUNNEL } from './recovery-funnel';

interface Props {
  nameTitle: string;
  lines: RecoveryLine[];
  /** Where in the funnel its columns start. */
  firstFigure: RecoveryFigure;
  onOpen: (line: RecoveryLine, figure: RecoveryFigure) => void;
}

export function RecoveryTable({ nameTitle, lines, firstFigure, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useMemberWords();
  const figures = FUNNEL.map(({ figure }): RecoveryFigure => figure);
  const columns: Column<RecoveryLine>[] = [
    ...figures.slice(figures.indexOf(firstFigure)).map((figure): Column<RecoveryLine> => ({
      title: t(`recoveries.figures.${figure}`),
      width: 78,
      isKey: figure === 'cameBack',
      sortBy: (line) => line[figure],
      render: (line) => format.number(line[figure]),
      onOpen: (line) => onOpen(line, figure),
    })),
    {
      title: t('recoveries.rate_column'),
      width: 52,
      isKey: true,
      sortBy: (line) => line.rate,
      render: ({ rate }) => rate !== null && format.percent(rate),
    },
    {
      title: t('recoveries.dues'),
      width: 124,
      sortBy: (line) => line.dues[0]?.monthlyDues,
      render: (line) => line.dues.map((sum) => words.sumOfDues(sum, sum.currency)).join(' + '),
    },
    {
      title: t('recoveries.first_contact'),
      width: 120,
      sortBy: (line) => line.daysToFirstContact,
      render: ({ daysToFirstContact: count }) => count !== null && t('recoveries.days', { count }),
    },
  ];
  return (
    <Table
      nameTitle={nameTitle}
      columns={columns}
      rows={lines}
      onOpen={(line) => onOpen(line, firstFigure)}
    />
  );
}
