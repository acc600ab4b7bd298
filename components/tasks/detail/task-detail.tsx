import { deleteTask, getTask, listComments, listTasks } from '@bellwether/contract/tasks/routes';
import { isPersonal, mayDeleteTask } from '@bellwether/contract/tasks/rules';
import { TaskState, type Task, type TaskComment } from '@bellwether/contract/tasks/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Attachments, useAttachments } from '@/components/files/attachments';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLocationNames, useMe } from '@/hooks/use-me';
import { useSelection } from '@/hooks/use-navigation';
import { useListedRecord, usePages, type Pages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useTaskState } from '@/hooks/use-task-state';
import { useWrite } from '@/hooks/use-write';
import { describeProblem } from '@/src/i18n';
import { EditTaskSheet } from '../task-sheets';
import { ChecklistSection } from './checklist-section';
import { CommentsSection } from './comments-section';
import { TaskFacts } from './task-facts';

interface Props {
  task: Task;
  comments: Pages<TaskComment>;
  closeButton: ReactNode;
}

function TaskPage({ task, comments, closeButton }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { deselect } = useSelection('Task');
  const [state, setState] = useTaskState(task);
  const remove = useWrite(deleteTask);
  const edit = useSheet();
  const { id, locationId, title, description, isArchived } = task;
  const mayDelete = !isArchived && mayDeleteTask(me, task);
  const locationName = useLocationNames([locationId]);

  return (
    <Screen
      title={title}
      subtitle={locationId ? locationName : t(isPersonal(task) ? 'tasks.personal' : 'tasks.boards.company')}
      actions={
        <>
          {!isArchived && <IconButton icon="create-outline" label={t('tasks.edit')} onPress={edit.open} />}
          {closeButton}
        </>
      }
      footer={
        !isArchived &&
        (state === 'done' ? (
          <Banner
            tone="good"
            icon="checkmark-circle"
            message={t('tasks.is_done')}
            action={{ label: t('tasks.reopen'), onPress: () => setState('todo') }}
          />
        ) : (
          <Button icon="checkmark" label={t('tasks.mark_done')} onPress={() => setState('done')} />
        ))
      }
    >
      {description ? <Text selectable>{description}</Text> : null}
      {isArchived ? (
        <Banner tone="muted" icon="archive-outline" message={describeProblem({ code: 'board_archived' })} />
      ) : (
        <ChoiceField
          label={t('tasks.state')}
          options={TaskState.options.map((value) => ({ value, label: t(`tasks.states.${value}`) }))}
          value={state}
          onChange={setState}
        />
      )}
      <TaskFacts task={task} onEdit={edit.open} />
      <ChecklistSection task={task} />
      <Attachments
        ownerType="task"
        ownerId={id}
        locationId={locationId ?? undefined}
        mayAttach={!isArchived}
        mayManage={mayDelete}
      />
      <CommentsSection task={task} comments={comments} />
      {mayDelete && (
        <ConfirmButton
          label={t('tasks.delete')}
          title={t('tasks.delete_title')}
          message={t('tasks.delete_message')}
          onConfirm={() => remove.run({ id }, deselect)}
        />
      )}
      {edit.isOpen && <EditTaskSheet task={task} onClose={edit.close} />}
    </Screen>
  );
}

export function TaskDetail({ id, closeButton }: { id: string; closeButton?: ReactNode }): ReactElement {
  const task = useListedRecord(getTask, listTasks, id);
  const comments = usePages(listComments, { id });
  useAttachments('task', id);
  return (
    <Loaded query={task} isInset>
      {(loaded) => <TaskPage task={loaded} comments={comments} closeButton={closeButton} />}
    </Loaded>
  );
}
