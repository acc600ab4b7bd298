import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import type { Pages } from '@/hooks/use-read';
import { Card } from './card';
import { Loaded } from './loaded';
import { ShowMore } from './paged-list';
import { Row, RowGroup } from './row';
import { Section } from './screen';
import { Inline, Stack } from './stack';
import { Text } from './text';

interface TotalProps {
  label: string;
  total: number;
  unit: string;
  note?: string;
  trailing?: ReactNode;
}

/** What a ledger's entries add up to. */
export function LedgerTotal({ label, total, unit, note, trailing }: TotalProps): ReactElement {
  const format = useFormat();
  return (
    <Card>
      <Inline>
        <Stack grow gap="hair">
          <Text variant="label">{label}</Text>
          <Text variant="title">
            {format.number(total)}{' '}
            <Text variant="aside" tone="muted">
              {unit}
            </Text>
          </Text>
          {note ? <Text variant="detail">{note}</Text> : null}
        </Stack>
        {trailing}
      </Inline>
    </Card>
  );
}

export interface LedgerLine {
  title: string;
  detail: string;
  /** Under the delta. */
  outcome?: string;
}

interface Props<Entry> {
  entries: Pages<Entry>;
  describe: (entry: Entry) => LedgerLine;
  emptyMessage?: string;
}

/** A "History" section of entries that each add or take away. */
export function Ledger<Entry extends { id: string; delta: number }>({
  entries,
  describe,
  emptyMessage,
}: Props<Entry>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function renderEntry(entry: Entry): ReactElement {
    const { outcome, ...words } = describe(entry);
    const sign = ['−', '', '+'][Math.sign(entry.delta) + 1];
    const figures = (
      <Stack style={styles.figures}>
        <Text variant="row" tone={entry.delta > 0 ? 'good' : 'plain'}>
          {sign}
          {format.number(Math.abs(entry.delta))}
        </Text>
        {outcome ? <Text variant="detail">{outcome}</Text> : null}
      </Stack>
    );
    return <Row key={entry.id} {...words} trailing={figures} />;
  }

  return (
    <Section title={t('common.history')}>
      <Loaded query={entries}>
        {(items) =>
          items.length > 0 ? (
            <RowGroup>{items.map(renderEntry)}</RowGroup>
          ) : (
            <Text tone="muted">{emptyMessage}</Text>
          )
        }
      </Loaded>
      <ShowMore pages={entries} />
    </Section>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
