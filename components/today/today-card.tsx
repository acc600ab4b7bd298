import { getToday } from '@bellwether/contract/today/routes';
import type { Today } from '@bellwether/contract/today/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useNavigation } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { color, space } from '@/src/theme';

function Waiting({ day }: { day: Today }): ReactElement {
  const { t } = useTranslation();
  const counts = [
    { what: 'calls', count: day.calls.length, tone: 'accent' },
    { what: 'pool', count: day.calls.length === 0 ? day.poolSize : 0, tone: 'accent' },
    { what: 'tasks', count: day.tasks.length, tone: 'accent' },
    { what: 'must_reads', count: day.mustReads.length, tone: 'warning' },
    { what: 'approvals', count: day.approvals.reduce((sum, { count }) => sum + count, 0), tone: 'warning' },
  ] as const;
  const waiting = counts.filter(({ count }) => count > 0);
  if (waiting.length === 0) return <Text variant="detail">{t('today.nothing_waiting')}</Text>;
  return (
    <Inline wrap gap="hair">
      {waiting.map(({ what, count, tone }) => (
        <Badge key={what} tone={tone} label={t(`today.counts.${what}`, { count })} />
      ))}
    </Inline>
  );
}

export function TodayCard({ locationId }: { locationId?: string }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const navigation = useNavigation();
  const day = useRead(getToday, { locationId }).data;
  return (
    <Card onPress={() => navigation.navigate('Today')} style={styles.card}>
      <Icon name="sunny" size={26} />
      <Stack grow gap="hair">
        <Text variant="card">
          {t('today.title')}
          <Text variant="aside" tone="muted">
            {day?.shifts.map(({ startTime, endTime }) => ` · ${words.shortTimes(startTime, endTime)}`)}
          </Text>
        </Text>
        {day ? <Waiting day={day} /> : <Text variant="detail">{t('today.what')}</Text>}
      </Stack>
      <Icon name="chevron-forward" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingVertical: space.snug,
    borderColor: color.accentLine,
  },
});
