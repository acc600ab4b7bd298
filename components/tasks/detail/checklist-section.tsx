import {
  addChecklistItem,
  deleteChecklistItem,
  updateChecklistItem,
} from '@bellwether/contract/tasks/routes';
import { ItemText, type ChecklistItem, type Task } from '@bellwether/contract/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row';
import { Section } from '@/components/ui/screen';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { showFailure } from '@/src/utils/toast';
import { Checklist } from '../checklist';
import { ChecklistMark } from '../task-marks';
import { EntryBox } from './entry-box';

function ItemSheet({
  taskId,
  item,
  onClose,
}: {
  taskId: string;
  item: ChecklistItem;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const update = useWrite(updateChecklistItem);
  const remove = useWrite(deleteChecklistItem);
  const ids = { id: taskId, itemId: item.id };
  const form = useSchemaForm({
    schema: addChecklistItem.schema.body,
    defaults: { text: item.text },
    save: ({ text }) => update.send({ ...ids, text }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('tasks.checklist.edit_title')} onClose={onClose}>
      <TextField label={t('tasks.checklist.item')} {...form.field('text')} />
      <ConfirmButton
        label={t('tasks.checklist.remove')}
        title={t('tasks.checklist.remove_title')}
        message={item.text}
        onConfirm={() => remove.run(ids, onClose)}
      />
    </FormSheet>
  );
}

function NewItem({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  const add = useWrite(addChecklistItem);
  const [text, setText] = useState('');

  // The box empties at once, for someone typing a list, and a refused item comes back into it.
  function handleAdd(): void {
    setText('');
    add.send({ id: taskId, text }).catch((error: unknown) => {
      setText((next) => `${text} ${next}`.trim());
      showFailure(error);
    });
  }

  return (
    <EntryBox
      label={t('tasks.checklist.new')}
      button={{ icon: 'add-circle', label: t('tasks.checklist.add') }}
      maxLength={ItemText.maxLength ?? undefined}
      value={text}
      onChangeText={setText}
      onSubmit={handleAdd}
    />
  );
}

export function ChecklistSection({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<ChecklistItem>();
  return (
    <Section title={t('tasks.checklist.title')} action={<ChecklistMark checklist={task.checklist} />}>
      {task.checklist.length > 0 && (
        <RowGroup>
          <Checklist
            task={task}
            renderAction={(item) =>
              !task.isArchived && (
                <IconButton
                  icon="ellipsis-horizontal"
                  tone="muted"
                  label={t('tasks.checklist.edit', { text: item.text })}
                  onPress={() => setEditing(item)}
                />
              )
            }
          />
        </RowGroup>
      )}
      {!task.isArchived && <NewItem taskId={task.id} />}
      {editing && <ItemSheet taskId={task.id} item={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
