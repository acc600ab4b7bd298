import { addComment, deleteComment, updateComment } from '@bellwether/contract/tasks/routes';
import { mayManageBoards } from '@bellwether/contract/tasks/rules';
import { CommentText, type Task, type TaskComment } from '@bellwether/contract/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { Section } from '@/components/ui/screen';
import { Inline, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import type { Pages } from '@/hooks/use-read';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { changeDraft, useDraft } from '@/src/store/drafts';
import { EntryBox } from './entry-box';

function EditCommentSheet({ comment, onClose }: { comment: TaskComment; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const update = useWrite(updateComment);
  const form = useSchemaForm({
    schema: CommentText,
    defaults: { body: comment.body },
    save: ({ body }) => update.send({ id: comment.taskId, commentId: comment.id, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('tasks.comments.edit')} onClose={onClose}>
      <TextField multiline autoFocus label={t('tasks.comments.one')} {...form.field('body')} />
    </FormSheet>
  );
}

function CommentCard({ task, comment }: { task: Task; comment: TaskComment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const remove = useWrite(deleteComment);
  const [edit, confirm] = [useSheet(), useSheet()];
  const { author, body, createdAt, editedAt } = comment;
  const mayEdit = !task.isArchived && author.id === me.id;
  const mayDelete = mayEdit || (!task.isArchived && mayManageBoards(me, task.locationId));
  const when = format.instant(createdAt, {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <Card>
      <Inline>
        <Avatar name={author.name} photoUrl={author.photoUrl} size={32} />
        <Stack grow>
          <Text variant="control">{author.name}</Text>
          <Text variant="detail">{editedAt ? t('tasks.comments.edited', { when }) : when}</Text>
        </Stack>
        {mayEdit && (
          <IconButton
            icon="create-outline"
            tone="muted"
            label={t('tasks.comments.edit')}
            onPress={edit.open}
          />
        )}
        {mayDelete && (
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('tasks.comments.delete')}
            onPress={confirm.open}
          />
        )}
      </Inline>
      <Text selectable>{body}</Text>
      {edit.isOpen && <EditCommentSheet comment={comment} onClose={edit.close} />}
      {confirm.isOpen && (
        <ConfirmSheet
          title={t('tasks.comments.delete_title')}
          message={t('tasks.comments.delete_message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove.run({ id: task.id, commentId: comment.id })}
          onClose={confirm.close}
        />
      )}
    </Card>
  );
}

function NewComment({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const add = useWrite(addComment);
  const { body } = useDraft(me.id, taskId);
  const setBody = (typed: string): void => changeDraft(me.id, taskId, { body: typed });
  return (
    <EntryBox
      multiline
      label={t('tasks.comments.new')}
      button={{ icon: 'send', label: t('tasks.comments.send') }}
      maxLength={CommentText.shape.body.maxLength ?? undefined}
      readOnly={add.isPending}
      value={body}
      onChangeText={setBody}
      onSubmit={() => add.run({ id: taskId, body }, () => setBody(''))}
    />
  );
}

export function CommentsSection({
  task,
  comments,
}: {
  task: Task;
  comments: Pages<TaskComment>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('tasks.comments.title')}>
      {!task.isArchived && <NewComment taskId={task.id} />}
      <Loaded query={comments}>
        {(items) => items.map((comment) => <CommentCard key={comment.id} task={task} comment={comment} />)}
      </Loaded>
      <ShowMore pages={comments} />
    </Section>
  );
}
