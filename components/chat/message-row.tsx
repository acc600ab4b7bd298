import { whoHasSeen } from '@bellwether/contract/chat/rules';
import type { ThreadDetail } from '@bellwether/contract/chat/schemas';
import { dateToDay } from '@bellwether/contract/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OutboxStatus } from '@/components/shell/outbox-status';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import type { OutboxEntry } from '@/src/store/outbox';
import { space } from '@/src/theme';
import type { PlacedMessage } from '@/src/utils/arrange-messages';
import { capitalize } from '@/src/utils/format';
import { Bubble } from './bubble';
import { MustReadStatus } from './must-read-status';

function DayDivider({ day }: { day: string }): ReactElement {
  const format = useFormat();
  const today = dateToDay(useNow());
  return (
    <Text variant="detail" style={styles.day}>
      {capitalize(format.nearDay(day, today))}
    </Text>
  );
}

interface Props extends PlacedMessage {
  thread: ThreadDetail;
  onOpen: (messageId: string) => void;
}

export function MessageRow({ message, opensDay, opensRun, closesRun, thread, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const isOwn = useMe().id === message.senderId;
  const time = useFormat().instant(message.createdAt, { timeStyle: 'short' });
  const count = isOwn ? whoHasSeen(message, thread.members).length : 0;
  const seen = t(thread.type === 'dm' ? 'chat.seen' : 'chat.seen_by_count', { count });
  return (
    <View style={[styles.row, isOwn && styles.own]}>
      {opensDay && <DayDivider day={opensDay} />}
      {!isOwn && opensRun && <Text variant="detail">{`${message.senderName} · ${time}`}</Text>}
      <Bubble
        content={message}
        isOwn={isOwn}
        onOpen={message.deletedAt ? undefined : () => onOpen(message.id)}
      />
      {message.isMustRead && (
        <MustReadStatus
          key={message.id}
          thread={thread}
          message={message}
          onShowWho={() => onOpen(message.id)}
        />
      )}
      {isOwn && closesRun && <Text variant="detail">{count > 0 ? `${time} · ${seen}` : time}</Text>}
    </View>
  );
}

export function QueuedRow({ entry }: { entry: OutboxEntry<'message'> }): ReactElement {
  return (
    <View style={[styles.row, styles.own]}>
      <Bubble isOwn isQueued content={entry.payload} />
      <OutboxStatus entry={entry} />
    </View>
  );
}

export function QueuedRows({ entries }: { entries: OutboxEntry<'message'>[] }): ReactElement[] {
  return entries.map((entry) => <QueuedRow key={entry.payload.clientId} entry={entry} />);
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.base,
    paddingTop: space.hair,
    paddingBottom: space.tight,
    gap: space.hair,
    alignItems: 'flex-start',
  },
  own: { alignItems: 'flex-end' },
  day: { alignSelf: 'center', paddingVertical: space.tight },
});
