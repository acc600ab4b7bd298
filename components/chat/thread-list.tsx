import { listThreads } from '@bellwether/contract/chat/routes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '@/components/notifications/permission-banner';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { ListScreen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { useOutbox } from '@/hooks/use-outbox';
import { usePages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { QueuedRows } from './message-row';
import { NewThreadSheet } from './new-thread-sheet';
import { SearchResults } from './search-results';
import { ThreadRow } from './thread-row';

interface Props {
  selectedId?: string;
  onOpen: (threadId: string, atSeq?: number) => void;
}

export function ThreadList({ selectedId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const threads = usePages(listThreads, {});
  const sheet = useSheet();
  // A message refused because its author has left the thread can be seen nowhere else.
  const stranded = useOutbox('message').entries.filter(
    ({ refusal, payload }) => refusal && !threads.data?.some(({ id }) => id === payload.threadId),
  );

  return (
    <ListScreen
      title={t('chat.title')}
      actions={<Button kind="secondary" icon="create-outline" label={t('chat.new')} onPress={sheet.open} />}
      toolbar={
        <>
          <PermissionBanner about="chat" />
          <SearchBox label={t('chat.search')} onSearch={setSearch} />
        </>
      }
    >
      {search ? (
        <SearchResults search={search} onOpen={onOpen} />
      ) : (
        <PagedList
          pages={threads}
          header={<QueuedRows entries={stranded} />}
          empty={{
            icon: 'chatbubbles-outline',
            title: t('chat.none'),
            message: t('chat.none_message'),
            action: { label: t('chat.start'), onPress: sheet.open },
          }}
          renderItem={(thread) => (
            <ThreadRow
              thread={thread}
              isSelected={thread.id === selectedId}
              onPress={() => onOpen(thread.id)}
            />
          )}
        />
      )}
      {sheet.isOpen && <NewThreadSheet onStarted={onOpen} onClose={sheet.close} />}
    </ListScreen>
  );
}
