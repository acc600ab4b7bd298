import { getStudioRequest } from '@bellwether/contract/studio-requests/routes';
import { updateTask } from '@bellwether/contract/tasks/routes';
import { urgencyOf } from '@bellwether/contract/tasks/rules';
import type { Task } from '@bellwether/contract/tasks/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '@/components/people/people-picker';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useFormat } from '@/hooks/use-format';
import { useNavigation } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { capitalize } from '@/src/utils/format';
import { MoveSheet } from './move-sheet';

function AssignSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const update = useWrite(updateTask);
  const assign = (assigneeId: string | null): void => update.run({ id: task.id, assigneeId }, onClose);
  return (
    <Sheet
      title={t('tasks.assignee')}
      footer={
        task.assigneeId && (
          <Button kind="secondary" label={t('tasks.unassign')} onPress={() => assign(null)} />
        )
      }
      onClose={onClose}
    >
      <PeoplePicker
        among={{ locationId: task.locationId ?? undefined, permission: 'tasks.work' }}
        selectedIds={task.assigneeId ? [task.assigneeId] : []}
        onPick={({ id }) => assign(id)}
      />
    </Sheet>
  );
}

/** Only a request's submitter and its reviewers can read it, so only they get the link. */
function SourceRequestRow({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useRead(getStudioRequest, { id }).data;
  return (
    <Row
      icon="file-tray-outline"
      title={t('tasks.from_request')}
      detail={request?.submitter.name}
      hasChevron={request !== undefined}
      onPress={request && (() => navigation.navigate('StudioRequest', { id }))}
    />
  );
}

/** Who has a task, when it is due and where it stands. Each row leads to changing that. */
export function TaskFacts({ task, onEdit }: { task: Task; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [assign, move] = [useSheet(), useSheet()];
  const { assignee, assignerName, dueDate, today, boardId, sourceRequestId } = task;
  const mayChange = !task.isArchived;
  const isOverdue = task.state !== 'done' && urgencyOf(dueDate, today) === 'overdue';
  const isGiven = assignee && assignerName && task.assignedBy !== assignee.id;
  return (
    <RowGroup>
      <Row
        icon="person-outline"
        title={assignee?.name ?? t('tasks.unassigned')}
        detail={isGiven ? t('tasks.assigned_by', { name: assignerName }) : t('tasks.assignee')}
        hasChevron={mayChange}
        onPress={mayChange ? assign.open : undefined}
      />
      <Row
        icon="calendar-outline"
        title={dueDate ? capitalize(format.nearDay(dueDate, today)) : t('tasks.no_due_date')}
        detail={t(task.routineId ? 'tasks.due_date_of_routine' : 'tasks.due_date')}
        trailing={isOverdue && <Badge tone="bad" label={t('tasks.overdue')} />}
        hasChevron={mayChange}
        onPress={mayChange ? onEdit : undefined}
      />
      {(boardId || !task.routineId) && (
        <Row
          icon="albums-outline"
          title={task.boardName ?? t('tasks.boards.no_board')}
          detail={task.columnName}
          actions={mayChange && <Button kind="quiet" label={t('tasks.move.title')} onPress={move.open} />}
          onPress={boardId ? () => navigation.navigate('Board', { boardId }) : undefined}
        />
      )}
      {sourceRequestId && <SourceRequestRow id={sourceRequestId} />}
      {assign.isOpen && <AssignSheet task={task} onClose={assign.close} />}
      {move.isOpen && <MoveSheet task={task} onClose={move.close} />}
    </RowGroup>
  );
}
