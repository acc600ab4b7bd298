import { listThreads, searchMessages } from '@bellwether/contract/chat/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { usePages } from '@/hooks/use-read';
import { gistOf } from './chat-words';
import { SentAt, ThreadRow } from './thread-row';

interface Props {
  search: string;
  onOpen: (threadId: string, atSeq?: number) => void;
}

/** The threads that go by that name, then the messages that hold those words. */
export function SearchResults({ search, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const threads = usePages(listThreads, { search, limit: 10 });
  const messages = usePages(searchMessages, { search });
  return (
    <PagedList
      pages={messages}
      header={
        <>
          {threads.data?.map((thread) => (
            <ThreadRow key={thread.id} thread={thread} onPress={() => onOpen(thread.id)} />
          ))}
        </>
      }
      empty={{ icon: 'search', title: t('chat.no_messages_found') }}
      renderItem={(message) => (
        <Row
          title={message.threadName}
          leading={<Avatar name={message.threadName} />}
          trailing={<SentAt instant={message.createdAt} />}
          onPress={() => onOpen(message.threadId, message.seq)}
        >
          <Text variant="detail" numberOfLines={3}>
            {t('chat.quote', { name: message.senderName, text: gistOf(message, t) })}
          </Text>
        </Row>
      )}
    />
  );
}
