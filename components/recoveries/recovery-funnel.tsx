import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Inline, Stack } from '@/components/ui/stack';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { space, type Tone } from '@/src/theme';
import type { ReportProps } from './recovery-tiles';

export const FUNNEL = [
  { figure: 'lapsed', tone: 'muted' },
  { figure: 'contacted', tone: 'accent' },
  { figure: 'rebooked', tone: 'accent' },
  { figure: 'cameBack', tone: 'good' },
  { figure: 'cancelled', tone: 'bad' },
] as const;

interface ShareProps {
  label: string;
  value: string;
  share: number;
  tone: Tone;
  rule: string;
  onPress: () => void;
}

export function ShareRow({ label, value, share, tone, rule, onPress }: ShareProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Inline gap="hair">
        <Stack grow>
          <Text variant="row">{label}</Text>
        </Stack>
        <Text variant="row">{value}</Text>
        <Icon name="chevron-forward" tone="muted" size={16} />
      </Inline>
      <View aria-hidden>
        <ProgressBar label={label} share={share} tone={tone} />
      </View>
      <Text variant="detail">{rule}</Text>
    </Tappable>
  );
}

export function RecoveryFunnel({ report, onOpen }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {FUNNEL.map(({ figure, tone }) => (
        <ShareRow
          key={figure}
          label={t(`recoveries.figures.${figure}`)}
          value={format.number(report[figure])}
          share={report[figure] / Math.max(report.lapsed, 1)}
          tone={tone}
          rule={t(`recoveries.rules.${figure}`)}
          onPress={() => onOpen(figure)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { gap: space.hair, paddingVertical: space.hair } });
