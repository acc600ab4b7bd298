import type { Shift } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Stack } from '@/components/ui/stack';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { useOtherLocationName } from '@/hooks/use-other-location-name';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { corner, space, wash } from '@/src/theme';
import { blockLooks } from '../time-block';
import { mayPickUp, PickUpButton } from './pick-up-button';
import { holderOf, lookOf, statusOf } from './shift-status';

export function ShiftCard({ shift, onPress }: { shift: Shift; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const me = useMe();
  const elsewhere = useOtherLocationName(shift.locationId);
  const canPickUp = mayPickUp(me, shift);
  const look = lookOf(shift, me.id);
  const status =
    statusOf(shift, t) ?? (look === 'own' && { label: t('schedule.status.you'), tone: 'accent' as const });

  return (
    <Card style={[styles.card, look !== 'plain' && look !== 'away' && blockLooks[look]]}>
      <Tappable onPress={onPress} style={styles.summary}>
        {shift.assignee ? (
          <Avatar {...shift.assignee} />
        ) : (
          <View style={[styles.nobody, look === 'open' && styles.wanted]}>
            <Icon name="hand-left" tone={look === 'open' ? 'warning' : 'muted'} />
          </View>
        )}
        <View style={styles.words}>
          <Stack style={styles.lines}>
            <Text variant="row">{words.times(shift.startTime, shift.endTime)}</Text>
            <Text variant="detail">{`${elsewhere ?? holderOf(shift, t)} · ${words.job(shift.role)}`}</Text>
          </Stack>
          {status && !canPickUp && <Badge {...status} />}
        </View>
      </Tappable>
      {canPickUp && <PickUpButton kind="secondary" shift={shift} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingEnd: space.base },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingVertical: 14,
    paddingStart: space.base,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.hair },
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  nobody: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: wash.muted,
  },
  wanted: { backgroundColor: wash.warning },
});
