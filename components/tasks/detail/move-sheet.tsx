import { getBoard } from '@bellwether/contract/tasks/board-routes';
import { moveTask } from '@bellwether/contract/tasks/routes';
import { MAX_CARDS, type Task } from '@bellwether/contract/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/fields/select-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Text } from '@/components/ui/text';
import { useRead } from '@/hooks/use-read';
import { useSchemaForm, type FieldBinding } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { ColumnFields, useBoardsFor } from '../task-fields';

interface PositionProps extends FieldBinding<number> {
  boardId: string;
  columnId: string;
  taskId: string;
}

function PositionField({ boardId, columnId, taskId, ...field }: PositionProps): ReactElement {
  const { t } = useTranslation();
  const column = useRead(getBoard, { id: boardId }).data?.columns.find(({ id }) => id === columnId);
  const others = column?.tasks.filter(({ id }) => id !== taskId) ?? [];
  return (
    <SelectField
      label={t('tasks.move.position')}
      options={[
        { value: 0, label: t('tasks.move.top') },
        { value: MAX_CARDS, label: t('tasks.move.bottom') },
        ...others
          .slice(0, -1)
          .map(({ title }, index) => ({ value: index + 1, label: t('tasks.move.after', { title }) })),
      ]}
      {...field}
    />
  );
}

/** What dragging does, without dragging. It also puts a task on a board, or on another. */
export function MoveSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const move = useWrite(moveTask);
  const boards = useBoardsFor(task.locationId)?.filter(({ locationId }) => locationId === task.locationId);
  const form = useSchemaForm({
    schema: moveTask.schema.body,
    defaults: { columnId: task.columnId ?? undefined, position: 0 },
    save: (place) => move.send({ ...place, id: task.id }).then(onClose),
  });
  const [column, position] = [form.field('columnId'), form.field('position')];
  const board = boards?.find(({ columns }) => columns.some(({ id }) => id === column.value));

  function handleColumnChange(columnId: string): void {
    column.onChange(columnId);
    position.onChange(0);
  }

  return (
    <FormSheet
      form={form}
      title={t('tasks.move.title')}
      subtitle={task.title}
      submitLabel={t('tasks.move.submit')}
      onClose={onClose}
    >
      <ColumnFields boards={boards ?? []} {...column} onChange={handleColumnChange} />
      {boards?.length === 0 && <Text tone="muted">{t('tasks.move.no_boards')}</Text>}
      {board && <PositionField boardId={board.id} columnId={column.value} taskId={task.id} {...position} />}
    </FormSheet>
  );
}
