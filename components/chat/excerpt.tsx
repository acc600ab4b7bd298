import { listMessages } from '@bellwether/contract/chat/routes';
import type { ThreadDetail } from '@bellwether/contract/chat/schemas';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { useRead } from '@/hooks/use-read';
import { useReadReceipts } from '@/hooks/use-transcript';
import { color, size, space } from '@/src/theme';
import { arrangeMessages } from '@/src/utils/arrange-messages';
import { MessageRow } from './message-row';
import { MessageSheet } from './message-sheet';

const EACH_SIDE = 15;

interface Props {
  thread: ThreadDetail;
  seq: number;
  onShowLatest: () => void;
}

/** One message among those around it, however far back it is. */
export function Excerpt({ thread, seq, onShowLatest }: Props): ReactElement {
  const { t } = useTranslation();
  const around = useRead(listMessages, {
    id: thread.id,
    before: seq + EACH_SIDE + 1,
    limit: 2 * EACH_SIDE + 1,
  });
  const scroller = useRef<ScrollView>(null);
  const [openId, setOpenId] = useState<string>();
  useReadReceipts(thread.id, around.data && seq);
  const open = around.data?.items.find(({ id }) => id === openId);

  function handleSoughtLayout({ nativeEvent }: LayoutChangeEvent): void {
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - 2 * size.touch, animated: false });
  }

  return (
    <>
      <ScrollView ref={scroller} contentContainerStyle={styles.content}>
        <Loaded query={around} isInset>
          {({ items }) =>
            arrangeMessages([...items].reverse()).map((placed) => (
              <View
                key={placed.message.id}
                style={placed.message.seq === seq && styles.sought}
                onLayout={placed.message.seq === seq ? handleSoughtLayout : undefined}
              >
                <MessageRow {...placed} thread={thread} onOpen={setOpenId} />
              </View>
            ))
          }
        </Loaded>
      </ScrollView>
      <Button kind="quiet" icon="arrow-down" label={t('chat.latest')} onPress={onShowLatest} />
      {open && <MessageSheet thread={thread} message={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.tight },
  sought: { backgroundColor: color.accentFaint },
});
