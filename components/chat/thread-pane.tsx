import { getThread } from '@bellwether/contract/chat/routes';
import type { ThreadDetail } from '@bellwether/contract/chat/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOutbox } from '@/hooks/use-outbox';
import { useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useTranscript } from '@/hooks/use-transcript';
import { isRefusal } from '@/src/api/api-error';
import { describeProblem } from '@/src/i18n';
import { color, space } from '@/src/theme';
import { titleOf } from './chat-words';
import { Composer } from './composer';
import { Excerpt } from './excerpt';
import { MessageList } from './message-list';
import { QueuedRows } from './message-row';
import { ThreadSheet } from './thread-sheet';

function ThreadHeading({ thread }: { thread: ThreadDetail }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const kind = thread.type === 'dm' ? t('chat.direct') : t('chat.people', { count: thread.members.length });
  return (
    <Inline gap="snug" style={styles.heading}>
      <Avatar name={thread.name} photoUrl={thread.photoUrl} />
      <Stack grow>
        <Text role="heading" variant="card" numberOfLines={1}>
          {titleOf(thread, t)}
        </Text>
        <Text variant="detail">{thread.isMuted ? `${kind} · ${t('chat.muted')}` : kind}</Text>
      </Stack>
      <IconButton icon="information-circle-outline" label={t('chat.details')} onPress={sheet.open} />
      {sheet.isOpen && <ThreadSheet thread={thread} onClose={sheet.close} />}
    </Inline>
  );
}

interface Props {
  id: string;
  /** Shows the messages around this one instead of the latest. */
  atSeq?: number;
  onShowLatest: () => void;
}

export function ThreadPane({ id, atSeq, onShowLatest }: Props): ReactElement {
  const detail = useRead(getThread, { id });
  const latest = useTranscript(id);
  const queued = useOutbox('message').entries.filter(({ payload }) => payload.threadId === id);
  const isShutOut = isRefusal(detail.error);
  const thread = isShutOut ? undefined : detail.data;

  function renderMessages(): ReactElement {
    if (thread && atSeq)
      return <Excerpt key={atSeq} thread={thread} seq={atSeq} onShowLatest={onShowLatest} />;
    if (thread && latest.data)
      return <MessageList thread={thread} transcript={latest.data} queued={queued} />;
    // A thread that this device has never loaded can still be written to offline.
    return (
      <ScrollView>
        <Loaded<unknown> query={thread ? latest : detail} isInset>
          {() => null}
        </Loaded>
        <QueuedRows entries={queued} />
      </ScrollView>
    );
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.pane}>
      {thread && <ThreadHeading thread={thread} />}
      <Stack grow>{renderMessages()}</Stack>
      {thread?.type === 'dm' && thread.members.length < 2 ? (
        <Banner
          isFlush
          tone="muted"
          icon="person-remove"
          message={describeProblem({ code: 'dm_partner_gone' })}
        />
      ) : (
        !isShutOut && (
          <Composer
            threadId={id}
            locationId={thread?.locationId ?? undefined}
            onSend={atSeq ? onShowLatest : undefined}
          />
        )
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  heading: {
    padding: space.tight,
    paddingStart: space.base,
    borderBottomWidth: 1,
    borderBottomColor: color.line,
  },
});
