import { getThread } from '@bellwether/contract/chat/routes';
import type { ThreadDetail } from '@bellwether/contract/chat/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useTranscript } from '@/hooks/use-transcript';
import { describeProblem } from '@/src/i18n';
import { color, space } from '@/src/theme';
import { titleOf } from './chat-words';
import { Composer } from './composer';
import { Excerpt } from './excerpt';
import { MessageList } from './message-list';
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
  return (
    <Loaded query={detail} isInset>
      {(thread) => (
        <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.pane}>
          <ThreadHeading thread={thread} />
          <Stack grow>
            {atSeq ? (
              <Excerpt key={atSeq} thread={thread} seq={atSeq} onShowLatest={onShowLatest} />
            ) : (
              <Loaded query={latest} isInset>
                {(transcript) => <MessageList thread={thread} transcript={transcript} />}
              </Loaded>
            )}
          </Stack>
          {thread.type === 'dm' && thread.members.length < 2 ? (
            <Banner
              isFlush
              tone="muted"
              icon="person-remove"
              message={describeProblem({ code: 'dm_partner_gone' })}
            />
          ) : (
            <Composer thread={thread} onSend={atSeq ? onShowLatest : undefined} />
          )}
        </KeyboardAvoidingView>
      )}
    </Loaded>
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
