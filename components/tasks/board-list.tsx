import { createBoard, listBoards } from '@bellwether/contract/tasks/board-routes';
import { NewBoard, TaskState, type Board } from '@bellwether/contract/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlaceField } from '@/components/locations/place-field';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import type { EmptyStateProps } from '@/components/ui/empty-state';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Icon } from '@/components/ui/icon';
import { PagedList } from '@/components/ui/paged-list';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCan, useCurrentLocation, useLocationNames, useMe } from '@/hooks/use-me';
import { useNavigation } from '@/hooks/use-navigation';
import { usePages } from '@/hooks/use-read';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { space } from '@/src/theme';
import { TasksFrame } from './tasks-frame';

const countCards = (columns: Board['columns']): number =>
  columns.reduce((sum, { cardCount }) => sum + cardCount, 0);

function BoardSummary({ board: { id, locationId, name, columns } }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owner = useLocationNames([locationId]) || t('tasks.boards.company');
  const count = countCards(columns);
  const done = countCards(columns.filter(({ state }) => state === 'done'));
  return (
    <Card onPress={() => navigation.navigate('Board', { boardId: id })} style={styles.board}>
      <Inline>
        <Stack grow>
          <Text variant="card">{name}</Text>
          <Text variant="detail">{t('tasks.boards.summary', { owner, count })}</Text>
        </Stack>
        <Icon name="chevron-forward" tone="muted" />
      </Inline>
      {count > 0 && <ProgressBar tone="good" label={t('tasks.finished')} share={done / count} />}
      <Inline wrap gap="hair">
        {columns.map((column) => (
          <Badge key={column.id} label={`${column.name} ${column.cardCount}`} />
        ))}
      </Inline>
    </Card>
  );
}

function NewBoardSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const navigation = useNavigation();
  const create = useWrite(createBoard);
  const form = useSchemaForm({
    schema: NewBoard,
    defaults: {
      name: '',
      locationId: useCurrentLocation()?.id ?? null,
      columns: TaskState.options.map((state) => ({ state, name: t(`tasks.states.${state}`) })),
    },
    async save(draft) {
      const { id } = await create.send(draft);
      onClose();
      navigation.navigate('Board', { boardId: id });
    },
  });
  const place = form.field('locationId');
  const company = { label: t('tasks.boards.company'), detail: t('tasks.boards.company_detail') };
  return (
    <FormSheet form={form} title={t('tasks.boards.new')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('tasks.boards.name')}
        hint={t('tasks.boards.new_hint')}
        {...form.field('name')}
      />
      <PlaceField
        permission="boards.manage"
        nowhere={isAdmin && { ...company, onChoose: () => place.onChange(null) }}
        {...place}
      />
    </FormSheet>
  );
}

export function BoardList(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const [archived, setArchived] = useState(false);
  const sheet = useSheet();
  const boards = usePages(listBoards, { locationId: useCurrentLocation()?.id, archived, search });
  const add = useCan('boards.manage') && { label: t('tasks.boards.add'), onPress: sheet.open };

  function whyEmpty(): EmptyStateProps {
    if (search) return { icon: 'search', title: t('common.no_matches') };
    if (archived) return { icon: 'archive-outline', title: t('tasks.boards.none_archived') };
    return {
      icon: 'albums-outline',
      title: t('tasks.boards.none'),
      message: t(add ? 'tasks.boards.none_message' : 'tasks.boards.none_for_staff'),
      action: add,
    };
  }

  return (
    <TasksFrame
      section="boards"
      add={add}
      onSearch={setSearch}
      past={{ label: t('tasks.boards.archived'), isShown: archived, onChange: setArchived }}
    >
      <PagedList pages={boards} empty={whyEmpty()} renderItem={(board) => <BoardSummary board={board} />} />
      {sheet.isOpen && <NewBoardSheet onClose={sheet.close} />}
    </TasksFrame>
  );
}

const styles = StyleSheet.create({ board: { marginHorizontal: space.base, marginVertical: space.snug / 2 } });
