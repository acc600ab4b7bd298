import { renameAttachment } from '@bellwether/contract/files/routes';
import type { Attachment } from '@bellwether/contract/files/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

export function RenameSheet({
  attachment: { id, fileName },
  onClose,
}: {
  attachment: Attachment;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { send } = useWrite(renameAttachment);
  // The ending is kept out of reach, since devices pick the app to open a file by it.
  const [, stem = '', ending = ''] = /^(.+?)(\.\w{1,5})?$/s.exec(fileName) ?? [];
  const form = useSchemaForm({
    schema: renameAttachment.schema.body,
    defaults: { fileName: stem },
    save: (typed) => send({ id, fileName: typed.fileName + ending }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('files.rename', { name: fileName })} onClose={onClose}>
      <TextField autoFocus selectTextOnFocus label={t('files.name')} {...form.field('fileName')} />
    </FormSheet>
  );
}
