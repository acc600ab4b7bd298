import { getBoard } from '@bellwether/contract/tasks/board-routes';
import { usePrefetchQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoardPane, canvasCode } from '@/components/tasks/board/board-pane';
import { TaskDetail } from '@/components/tasks/detail/task-detail';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Stack } from '@/components/ui/stack';
import { useIsWide } from '@/hooks/use-is-wide';
import { useNavigation, useParams, useSelection } from '@/hooks/use-navigation';
import { useOnLocationSwitch } from '@/hooks/use-on-location-switch';
import { useRead } from '@/hooks/use-read';
import { color, size } from '@/src/theme';

export default function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { boardId = '' } = useParams<'Board'>();
  const { selectedId, deselect } = useSelection('Task');
  const board = useRead(getBoard, { id: boardId });
  usePrefetchQuery(canvasCode);
  useOnLocationSwitch(() => navigation.navigate('Tasks', { section: 'boards' }));

  return (
    <View style={styles.panes}>
      {(isWide || !selectedId) && (
        <Stack grow>
          <Loaded query={board} isInset>
            {(loaded) => <BoardPane key={loaded.id} board={loaded} />}
          </Loaded>
        </Stack>
      )}
      {selectedId && (
        <Stack grow={!isWide} style={isWide && styles.aside}>
          <TaskDetail
            key={selectedId}
            id={selectedId}
            closeButton={
              <IconButton icon="close" tone="muted" label={t('common.close')} onPress={deselect} />
            }
          />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  aside: { width: size.listPane, borderStartWidth: 1, borderStartColor: color.line },
});
