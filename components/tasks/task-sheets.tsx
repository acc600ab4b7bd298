import type { Person } from '@bellwether/contract/people/schemas';
import { createTask, updateTask } from '@bellwether/contract/tasks/routes';
import { NewTask, type Task } from '@bellwether/contract/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceField } from '@/components/locations/place-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSchemaForm, type SchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { showConfirmation } from '@/src/utils/toast';
import { AssigneeField, DueDateField } from './task-fields';

function TaskFields({
  form,
  assignee,
}: {
  form: SchemaForm<NewTask>;
  assignee?: Person | null;
}): ReactElement {
  const { t } = useTranslation();
  const { locationId, title } = form.values;
  return (
    <>
      <TextField autoFocus={!title} label={t('tasks.task_title')} {...form.field('title')} />
      <TextField multiline label={t('tasks.description')} {...form.field('description')} />
      <AssigneeField locationId={locationId} initialName={assignee?.name} {...form.field('assigneeId')} />
      <DueDateField locationId={locationId} {...form.field('dueDate')} />
    </>
  );
}

interface NewTaskProps {
  locationId: string | null;
  column?: { id: string; name: string };
  assignee?: Person;
  onClose: () => void;
}

export function NewTaskSheet({ locationId, column, assignee, onClose }: NewTaskProps): ReactElement {
  const { t } = useTranslation();
  const create = useWrite(createTask);
  const form = useSchemaForm({
    schema: NewTask,
    defaults: { title: '', description: '', locationId, columnId: column?.id, assigneeId: assignee?.id },
    async save(draft) {
      await create.send(draft);
      onClose();
      showConfirmation(column ? t('tasks.boards.card_added', { column: column.name }) : t('tasks.added'));
    },
  });
  const place = form.field('locationId');
  return (
    <FormSheet
      form={form}
      title={t(column ? 'tasks.boards.new_card' : 'tasks.new')}
      subtitle={column?.name}
      onClose={onClose}
    >
      <TaskFields form={form} assignee={assignee} />
      {!column && (
        <PlaceField
          permission="tasks.work"
          nowhere={{
            label: t('tasks.personal'),
            detail: t('tasks.personal_detail'),
            onChoose: () => place.onChange(null),
          }}
          {...place}
        />
      )}
    </FormSheet>
  );
}

export function EditTaskSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const update = useWrite(updateTask);
  const { id, locationId, title, description, assigneeId, dueDate } = task;
  const [opened] = useState<NewTask>({ locationId, title, description, assigneeId, dueDate });
  const form = useSchemaForm({
    schema: NewTask,
    defaults: opened,
    save(values) {
      // Only what was changed here is sent, so that a colleague's change to another field stands.
      const changed = Object.entries(values).filter(
        ([field, value]) => value !== opened[field as keyof NewTask],
      );
      return update.send({ ...Object.fromEntries(changed), id }).then(onClose);
    },
  });
  return (
    <FormSheet form={form} title={t('tasks.edit')} onClose={onClose}>
      <TaskFields form={form} assignee={task.assignee} />
    </FormSheet>
  );
}
