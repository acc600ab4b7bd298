import type { ImportResult } from '@bellwether/contract/sources/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Facts } from '@/components/ui/facts';
import { Row, RowGroup } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { capitalize } from '@/src/utils/format';

const STATUSES = ['active', 'lapsed', 'frozen', 'cancelled'] as const;

export function ImportFigures({ result: { rowCount, figures } }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, newMembers, newVisits, unmatchedVisits, sales = [] } = figures;
  const count = (value: number | undefined): string | false => value !== undefined && format.number(value);
  return (
    <>
      {members && (
        <Facts
          facts={STATUSES.map((status) => ({
            label: t(`sources.figures.${status}`),
            value: count(members[status]),
          }))}
        />
      )}
      <Facts
        facts={[
          { label: t('sources.figures.rows'), value: count(rowCount) },
          { label: t('sources.figures.new_members'), value: count(newMembers) },
          { label: t('sources.figures.new_visits'), value: count(newVisits) },
          { label: t('sources.figures.unmatched'), value: count(unmatchedVisits) },
        ]}
      />
      {sales.length > 0 && (
        <RowGroup>
          {sales.map(({ month, currency, amount, count: saleCount }) => (
            <Row
              key={month + currency}
              title={capitalize(format.month(month))}
              detail={t('sources.figures.sales', { count: saleCount })}
              trailing={<Text variant="row">{format.number(amount, { style: 'currency', currency })}</Text>}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
