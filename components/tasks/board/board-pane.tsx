import { updateBoard } from '@bellwether/contract/tasks/board-routes';
import { mayManageBoards } from '@bellwether/contract/tasks/rules';
import { MAX_COLUMNS, type BoardWithCards } from '@bellwether/contract/tasks/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { ListScreen } from '@/components/ui/screen';
import { useLocationNames, useMe } from '@/hooks/use-me';
import { useSelection } from '@/hooks/use-navigation';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { codeOf } from '@/src/api/code';
import { NewTaskSheet } from '../task-sheets';
import { BoardSheet } from './board-sheet';
import { ColumnSheet } from './column-sheet';
import type { BoardColumn } from './geometry';

/** The libraries for dragging are a quarter of the app, so only those who open a board fetch them. */
export const canvasCode = codeOf({ name: 'board-canvas', load: () => import('./board-canvas') });

export function BoardPane({ board }: { board: BoardWithCards }): ReactElement {
  const { t } = useTranslation();
  const { id, locationId, name, columns, isArchived } = board;
  const { selectedId, select } = useSelection('Task');
  const canvas = useQuery(canvasCode);
  const update = useWrite(updateBoard);
  const [settings, newColumn] = [useSheet(), useSheet()];
  const [addingTo, setAddingTo] = useState<BoardColumn>();
  const [editing, setEditing] = useState<BoardColumn>();
  const owner = useLocationNames([locationId]) || t('tasks.boards.company');
  const isManager = mayManageBoards(useMe(), locationId);
  const mayEdit = isManager && !isArchived;
  const addColumn = mayEdit &&
    columns.length < MAX_COLUMNS && { label: t('tasks.columns.add'), onPress: newColumn.open };

  return (
    <ListScreen
      title={name}
      subtitle={t('tasks.boards.summary', {
        owner,
        count: columns.reduce((sum, { tasks }) => sum + tasks.length, 0),
      })}
      actions={
        mayEdit && (
          <IconButton icon="settings-outline" label={t('tasks.boards.edit')} onPress={settings.open} />
        )
      }
      toolbar={
        isArchived && (
          <Banner
            tone="muted"
            icon="archive-outline"
            message={t('tasks.boards.is_archived')}
            action={
              isManager && {
                label: t('tasks.boards.restore'),
                onPress: () => update.run({ id, isArchived: false }),
              }
            }
          />
        )
      }
    >
      {columns.length === 0 ? (
        <EmptyState
          icon="albums-outline"
          title={t('tasks.columns.none')}
          message={t('tasks.columns.none_message')}
          action={addColumn}
        />
      ) : (
        <Loaded query={canvas} isInset>
          {({ BoardCanvas }) => (
            <BoardCanvas
              board={board}
              selectedId={selectedId}
              onOpenCard={select}
              onAddCard={setAddingTo}
              onEditColumn={mayEdit ? setEditing : undefined}
            >
              {addColumn && <Button kind="secondary" icon="add" {...addColumn} />}
            </BoardCanvas>
          )}
        </Loaded>
      )}
      {addingTo && (
        <NewTaskSheet locationId={locationId} column={addingTo} onClose={() => setAddingTo(undefined)} />
      )}
      {editing && <ColumnSheet board={board} column={editing} onClose={() => setEditing(undefined)} />}
      {newColumn.isOpen && <ColumnSheet board={board} onClose={newColumn.close} />}
      {settings.isOpen && <BoardSheet board={board} onClose={settings.close} />}
    </ListScreen>
  );
}
