import type { ImportResult, Preview, SampleRow, Warning } from '@bellwether/contract/sources/imports';
import { StatusMeaning, type Field } from '@bellwether/contract/sources/mapping';
import {
  AMOUNT_FIELDS,
  DATE_FIELDS,
  findUnreadable,
  problemOfAsking,
} from '@bellwether/contract/sources/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Row, RowGroup } from '@/components/ui/row';
import { Section } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { describeProblem } from '@/src/i18n';
import type { Format } from '@/src/utils/format';
import { ImportFigures } from '../import-figures';
import { SkippedRows } from '../skipped-rows';

const PLAIN_FIELDS: Field[] = ['date', 'email', 'phone', 'plan'];
const LABELLED_FIELDS: Field[] = [
  'lastVisit',
  'frozenUntil',
  'joinedOn',
  'dues',
  'refunded',
  'memberId',
  'saleId',
];

function describeWarning(warning: Warning, format: Format): string {
  const problem = problemOfAsking(warning);
  if (warning.type !== 'lowers_closed_month') return describeProblem(problem);
  const money = (amount: number): string =>
    format.number(amount, { style: 'currency', currency: warning.currency });
  return describeProblem({
    ...problem,
    values: {
      ...problem.values,
      month: format.month(warning.month),
      before: money(warning.before),
      after: money(warning.after),
    },
  });
}

function Sample({ values }: SampleRow): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const meaning = StatusMeaning.safeParse(values.status).data;

  function shown(field: Field): string {
    const value = values[field];
    if (!value) return '';
    if (DATE_FIELDS.includes(field)) return format.day(value, { dateStyle: 'medium' });
    return AMOUNT_FIELDS.includes(field)
      ? format.number(Number(value), { minimumFractionDigits: 2, maximumFractionDigits: 6 })
      : value;
  }

  const details = [
    ...PLAIN_FIELDS.map(shown),
    ...LABELLED_FIELDS.map((field) => shown(field) && `${t(`sources.fields.${field}`)}: ${shown(field)}`),
  ];
  return (
    <Row
      title={shown('amount') || shown('fullName') || shown('email') || shown('memberId')}
      trailing={meaning && <Badge label={t(`sources.meanings.${meaning}`)} />}
    >
      <Inline wrap gap="snug" style={styles.details}>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="detail">
            {detail}
          </Text>
        ))}
      </Inline>
    </Row>
  );
}

export function PreviewOutcome({
  result,
  warnings,
  sample,
}: Pick<Preview, 'warnings' | 'sample'> & { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unreadable = findUnreadable(result);
  if (unreadable) {
    return (
      <>
        <Banner tone="bad" icon="alert-circle" message={describeProblem(unreadable)} />
        <SkippedRows result={result} />
      </>
    );
  }

  return (
    <>
      {warnings.map((warning, index) => (
        <Banner key={index} tone="warning" icon="warning" message={describeWarning(warning, format)} />
      ))}
      <Section title={t('sources.review.result')}>
        <ImportFigures result={result} />
      </Section>
      {sample.length > 0 && (
        <Section title={t('sources.review.sample')}>
          <RowGroup>
            {sample.map((row) => (
              <Sample key={row.row} {...row} />
            ))}
          </RowGroup>
        </Section>
      )}
      <SkippedRows result={result} />
    </>
  );
}

const styles = StyleSheet.create({ details: { rowGap: 0 } });
