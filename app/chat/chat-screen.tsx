import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadList } from '@/components/chat/thread-list';
import { ThreadPane } from '@/components/chat/thread-pane';
import { SplitView } from '@/components/ui/split-view';
import { useIsWide } from '@/hooks/use-is-wide';
import { useNavigation, useParams } from '@/hooks/use-navigation';

export default function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<'Chat'>();
  const isWide = useIsWide();
  const { id, seq } = useParams<'Chat'>();

  function handleOpen(threadId: string, atSeq?: number): void {
    const params = { id: threadId, seq: atSeq?.toString() };
    if (isWide) navigation.setParams(params);
    else navigation.navigate('Thread', params);
  }

  return (
    <SplitView
      list={<ThreadList selectedId={id} onOpen={handleOpen} />}
      detail={
        id ? (
          <ThreadPane
            key={id}
            id={id}
            atSeq={Number(seq) || undefined}
            onShowLatest={() => navigation.setParams({ seq: undefined })}
          />
        ) : null
      }
      placeholder={{ icon: 'chatbubbles-outline', title: t('chat.choose') }}
    />
  );
}
