import type { ThreadDetail } from '@bellwether/contract/chat/schemas';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListCell } from '@/components/ui/list-cell';
import { Stack } from '@/components/ui/stack';
import { useOlderMessages, useReadReceipts } from '@/hooks/use-transcript';
import type { Transcript } from '@/src/api/transcripts';
import type { OutboxEntry } from '@/src/store/outbox';
import { color, shadow, space } from '@/src/theme';
import { arrangeMessages, type PlacedMessage } from '@/src/utils/arrange-messages';
import { MessageRow, QueuedRow } from './message-row';
import { MessageSheet } from './message-sheet';

/** Within this share of its height from the end, the list follows new messages. */
const FOLLOW_WITHIN = 0.3;

type Line = PlacedMessage | OutboxEntry<'message'>;

// A message keeps its key as it goes from pending to sent.
const keyOf = (line: Line): string =>
  'message' in line ? line.message.senderId + line.message.clientId : line.userId + line.payload.clientId;

interface Props {
  thread: ThreadDetail;
  transcript: Transcript;
  queued: OutboxEntry<'message'>[];
}

export function MessageList({ thread, transcript, queued }: Props): ReactElement {
  const { t } = useTranslation();
  const { messages } = transcript;
  const older = useOlderMessages(thread.id, transcript);
  const list = useRef<FlashListRef<Line>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [openId, setOpenId] = useState<string>();
  useReadReceipts(thread.id, messages.at(-1)?.seq);

  const sent = arrangeMessages(messages);
  const lines = [...sent, ...queued.filter((entry) => !sent.some((line) => keyOf(line) === keyOf(entry)))];
  const open = messages.find(({ id }) => id === openId);

  const lastQueuedAt = queued.at(-1)?.queuedAt;
  useEffect(() => {
    if (lastQueuedAt) list.current?.scrollToEnd({ animated: false });
  }, [lastQueuedAt]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    setIsScrolledBack(contentSize.height - contentOffset.y > (1 + FOLLOW_WITHIN) * layoutMeasurement.height);
  }

  /** The keyboard or a growing composer would otherwise cover the latest messages. */
  function handleResize(): void {
    if (!isScrolledBack) list.current?.scrollToEnd({ animated: false });
  }

  if (lines.length === 0)
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t('chat.no_messages')}
        message={t('chat.say_hello')}
      />
    );
  return (
    <Stack grow role="log" aria-label={t('chat.messages')} onLayout={handleResize}>
      <FlashList
        ref={list}
        data={lines}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        renderItem={({ item }) =>
          'message' in item ? (
            <MessageRow {...item} thread={thread} onOpen={setOpenId} />
          ) : (
            <QueuedRow entry={item} />
          )
        }
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: FOLLOW_WITHIN,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={older.load}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        ListHeaderComponent={
          older.exist ? (
            <Button kind="quiet" label={t('chat.earlier')} isBusy={older.isLoading} onPress={older.load} />
          ) : null
        }
      />
      {isScrolledBack && (
        <IconButton
          icon="arrow-down"
          label={t('chat.latest')}
          onPress={() => list.current?.scrollToEnd({ animated: false })}
          style={styles.toLatest}
        />
      )}
      {open && <MessageSheet thread={thread} message={open} onClose={() => setOpenId(undefined)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toLatest: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: space.snug,
    backgroundColor: color.raised,
    boxShadow: shadow.lifted,
  },
});
