import type { RecoveryFigure, RecoveryReport } from '@bellwether/contract/recoveries/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Tiles } from '@/components/ui/tiles';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { space } from '@/src/theme';

// At full size, it would break in the middle on a small phone.
const LONG_AMOUNT = /[^ ]{7}/;

export interface ReportProps {
  report: RecoveryReport;
  onOpen: (figure: RecoveryFigure) => void;
}

interface TileProps {
  label: string;
  /** With none, there is nothing to work it out from. */
  value: string | false;
  rule: string;
  onPress: () => void;
}

function Tile({ label, value, rule, onPress }: TileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="label">{label}</Text>
      <Text variant={value && LONG_AMOUNT.test(value) ? 'section' : 'title'}>{value || '–'}</Text>
      <Text variant="detail">{rule}</Text>
    </Card>
  );
}

function DuesTile({ report: { dues }, onOpen }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [monthly, other] = (['monthlyDues', 'otherDues'] as const).map((part) =>
    dues
      .flatMap((sum) => (sum[part] === 0 ? [] : format.money(Math.round(sum[part]), sum.currency)))
      .join(' + '),
  );
  const basis = other ? (monthly ? 'mixed' : 'as_exported') : 'monthly';
  return (
    <Tile
      label={t('recoveries.dues')}
      value={monthly || other || false}
      rule={t(`recoveries.dues_rules.${basis}`, { other })}
      onPress={() => onOpen('cameBack')}
    />
  );
}

export function RecoveryTiles({ report, onOpen }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    rate,
    cameBack,
    lapsed,
    contacted,
    cameBackWithoutContact,
    rateWithoutContact,
    daysToFirstContact,
  } = report;
  return (
    <Tiles columns={useIsWide() ? 4 : 2}>
      <Tile
        label={t('recoveries.rate')}
        value={rate !== null && format.percent(rate)}
        rule={t('recoveries.rate_rule', { part: cameBack, count: lapsed })}
        onPress={() => onOpen('cameBack')}
      />
      <DuesTile report={report} onOpen={onOpen} />
      <Tile
        label={t('recoveries.first_contact')}
        value={daysToFirstContact !== null && t('recoveries.days', { count: daysToFirstContact })}
        rule={t('recoveries.first_contact_rule')}
        onPress={() => onOpen('contacted')}
      />
      <Tile
        label={t('recoveries.with_no_contact')}
        value={rateWithoutContact !== null && format.percent(rateWithoutContact)}
        rule={t('recoveries.with_no_contact_rule', {
          part: cameBackWithoutContact,
          count: lapsed - contacted,
        })}
        onPress={() => onOpen('cameBackWithoutContact')}
      />
    </Tiles>
  );
}

const styles = StyleSheet.create({ tile: { paddingVertical: space.snug, gap: 2 } });
