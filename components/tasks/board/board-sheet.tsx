import { clearDoneCards, updateBoard } from '@bellwether/contract/tasks/board-routes';
import type { BoardWithCards } from '@bellwether/contract/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

export function BoardSheet({
  board: { id, name, columns },
  onClose,
}: {
  board: BoardWithCards;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const update = useWrite(updateBoard);
  const clear = useWrite(clearDoneCards);
  const form = useSchemaForm({
    schema: updateBoard.schema.body,
    defaults: { name },
    save: (change) => update.send({ ...change, id }).then(onClose),
  });
  const count = columns.flatMap(({ tasks }) => tasks).filter(({ state }) => state === 'done').length;
  return (
    <FormSheet form={form} title={t('tasks.boards.edit')} onClose={onClose}>
      <TextField label={t('tasks.boards.name')} {...form.field('name')} />
      {count > 0 && (
        <ConfirmButton
          kind="secondary"
          label={t('tasks.boards.clear', { count })}
          title={t('tasks.boards.clear_title')}
          message={t('tasks.boards.clear_message')}
          onConfirm={() => clear.run({ id }, onClose)}
        />
      )}
      <ConfirmButton
        label={t('tasks.boards.archive')}
        title={t('tasks.boards.archive_title', { name })}
        message={t('tasks.boards.archive_message')}
        onConfirm={() => update.run({ id, isArchived: true }, onClose)}
      />
    </FormSheet>
  );
}
