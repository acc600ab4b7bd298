import { muteThread } from '@bellwether/contract/chat/routes';
import type { Thread } from '@bellwether/contract/chat/schemas';
import { dateToDay } from '@bellwether/contract/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Inline, Stack } from '@/components/ui/stack';
import { SwipeRow } from '@/components/ui/swipe-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { useOutbox } from '@/hooks/use-outbox';
import { useWrite } from '@/hooks/use-write';
import { useDraft } from '@/src/store/drafts';
import type { Ink } from '@/src/theme';
import { capitalize } from '@/src/utils/format';
import { gistOf, titleOf, type MessageContent } from './chat-words';

export function SentAt({ instant }: { instant: string }): ReactElement {
  const format = useFormat();
  const today = dateToDay(useNow());
  const day = dateToDay(new Date(instant));
  return (
    <Text variant="detail">
      {day === today
        ? format.instant(instant, { timeStyle: 'short' })
        : capitalize(format.nearDay(day, today))}
    </Text>
  );
}

/** What is unsent comes before what was last said. */
function usePreview({ id, type, lastMessage, unreadCount }: Thread): { text: string; tone: Ink } {
  const { t } = useTranslation();
  const me = useMe();
  const {
    body,
    attachments: [attachment],
  } = useDraft(me.id, id);
  const queued = useOutbox('message').entries.filter(({ payload }) => payload.threadId === id);
  const refused = queued.find(({ refusal }) => refusal);
  const pending = queued.at(-1);
  const quote = (name: string, content: MessageContent): string =>
    t('chat.quote', { name, text: gistOf(content, t) });

  if (refused) return { text: quote(t('chat.not_sent'), refused.payload), tone: 'bad' };
  if (pending) return { text: quote(t('shell.pending'), pending.payload), tone: 'muted' };
  if ((body.trim() || attachment) && unreadCount === 0)
    return { text: quote(t('chat.draft'), { body, attachment }), tone: 'warning' };
  if (!lastMessage) return { text: t('chat.no_messages'), tone: 'muted' };
  const tone = unreadCount > 0 ? 'plain' : 'muted';
  if (lastMessage.senderId === me.id) return { text: quote(t('chat.you'), lastMessage), tone };
  return { text: type === 'dm' ? gistOf(lastMessage, t) : quote(lastMessage.senderName, lastMessage), tone };
}

interface Props {
  thread: Thread;
  isSelected?: boolean;
  onPress: () => void;
}

export function ThreadRow({ thread, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, tone } = usePreview(thread);
  const mute = useWrite(muteThread);
  const { id, name, photoUrl, isMuted, unreadCount, lastMessage } = thread;
  return (
    <SwipeRow
      id={id}
      action={{
        label: t(isMuted ? 'chat.unmute' : 'chat.mute'),
        icon: isMuted ? 'notifications' : 'notifications-off',
        onPress: () => mute.run({ id, isMuted: !isMuted }),
      }}
    >
      <Row
        {...row}
        title={titleOf(thread, t)}
        leading={<Avatar name={name} photoUrl={photoUrl} />}
        trailing={
          <Stack gap="hair" style={styles.status}>
            {lastMessage && <SentAt instant={lastMessage.createdAt} />}
            <Inline gap="hair" style={styles.marks}>
              {isMuted && (
                <View role="img" aria-label={t('chat.muted')}>
                  <Icon name="notifications-off" tone="muted" size={14} />
                </View>
              )}
              {unreadCount > 0 && (
                <View role="img" aria-label={t('chat.unread', { count: unreadCount })}>
                  <CountBadge count={unreadCount} tone={isMuted ? 'muted' : 'accent'} />
                </View>
              )}
            </Inline>
          </Stack>
        }
      >
        <Text variant="detail" tone={tone} numberOfLines={1}>
          {text}
        </Text>
      </Row>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-end' }, marks: { minHeight: 18 } });
