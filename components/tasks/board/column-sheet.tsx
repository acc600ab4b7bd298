import { addColumn, deleteColumn, updateColumn } from '@bellwether/contract/tasks/board-routes';
import { NewColumn, Position, TaskState, type BoardWithCards } from '@bellwether/contract/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import { SelectField } from '@/components/ui/fields/select-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import type { BoardColumn } from './geometry';

const NO_STATE = 'none';
const PlacedColumn = NewColumn.extend({ position: Position.optional() });

interface RemoveProps {
  column: BoardColumn;
  others: BoardColumn[];
  onRemoved: () => void;
  onClose: () => void;
}

function RemoveColumnSheet({
  column: { id, name, tasks },
  others,
  onRemoved,
  onClose,
}: RemoveProps): ReactElement {
  const { t } = useTranslation();
  const [heirId, setHeirId] = useState(others[0]?.id);
  const hasCards = tasks.length > 0;
  return (
    <Sheet
      title={t('tasks.columns.remove_title', { name })}
      onClose={onClose}
      footer={
        <WriteButton
          kind="danger"
          label={t('tasks.columns.remove')}
          route={deleteColumn}
          input={{ id, moveTo: hasCards ? heirId : undefined }}
          confirmation={t('tasks.columns.removed')}
          onDone={onRemoved}
        />
      }
    >
      <Text tone="muted">{t('tasks.columns.remove_message', { count: tasks.length })}</Text>
      {hasCards && (
        <ChoiceField
          label={t('tasks.columns.move_cards_to')}
          options={others.map((other) => ({ value: other.id, label: other.name }))}
          value={heirId}
          onChange={setHeirId}
        />
      )}
    </Sheet>
  );
}

interface Props {
  board: BoardWithCards;
  /** Left out for a new one. */
  column?: BoardColumn;
  onClose: () => void;
}

export function ColumnSheet({ board, column, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const add = useWrite(addColumn);
  const update = useWrite(updateColumn);
  const removal = useSheet();
  const others = board.columns.filter(({ id }) => id !== column?.id);
  const form = useSchemaForm({
    schema: PlacedColumn,
    defaults: { name: column?.name ?? '', state: column?.state ?? null, position: column?.position },
    save: (values) =>
      (column ? update.send({ ...values, id: column.id }) : add.send({ ...values, id: board.id })).then(
        onClose,
      ),
  });
  const state = form.field('state');

  return (
    <FormSheet
      form={form}
      title={t(column ? 'tasks.columns.edit_title' : 'tasks.columns.new')}
      onClose={onClose}
    >
      <TextField autoFocus={!column} label={t('tasks.boards.name')} {...form.field('name')} />
      <ChoiceField
        label={t('tasks.columns.stands_for')}
        hint={
          state.value
            ? t('tasks.columns.state_hint', { state: t(`tasks.states.${state.value}`) })
            : t('tasks.columns.no_state_hint')
        }
        options={[
          { value: NO_STATE, label: t('tasks.columns.no_state') },
          ...TaskState.options.map((value) => ({ value, label: t(`tasks.states.${value}`) })),
        ]}
        value={state.value ?? NO_STATE}
        onChange={(chosen) => state.onChange(chosen === NO_STATE ? null : chosen)}
      />
      {column && others.length > 0 && (
        <SelectField
          label={t('tasks.move.position')}
          options={[
            { value: 0, label: t('tasks.columns.first') },
            ...others.map(({ name }, index) => ({
              value: index + 1,
              label: t('tasks.move.after', { title: name }),
            })),
          ]}
          {...form.field('position')}
        />
      )}
      {column && (others.length > 0 || column.tasks.length === 0) && (
        <Button kind="danger" label={t('tasks.columns.remove')} onPress={removal.open} />
      )}
      {column && removal.isOpen && (
        <RemoveColumnSheet column={column} others={others} onRemoved={onClose} onClose={removal.close} />
      )}
    </FormSheet>
  );
}
