import { createTemplate, deleteTemplate, updateTemplate } from '@bellwether/contract/schedule/routes';
import { NewTemplate, type Template } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

const Naming = NewTemplate.pick({ name: true });

interface Props {
  locationId: string;
  template?: Template;
  onSaved?: (template: Template) => void;
  onClose: () => void;
}

export function TemplateSheet({ locationId, template, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const create = useWrite(createTemplate);
  const update = useWrite(updateTemplate);
  const remove = useWrite(deleteTemplate);
  const form = useSchemaForm({
    schema: Naming,
    defaults: { name: template?.name ?? '' },
    async save({ name }) {
      const saved = await (template
        ? update.send({ id: template.id, name })
        : create.send({ locationId, name, slots: [] }));
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(template ? 'schedule.templates.edit' : 'schedule.templates.add')}
      onClose={onClose}
    >
      <TextField
        label={t('schedule.templates.name')}
        placeholder={t('schedule.templates.name_example')}
        autoFocus={!template}
        {...form.field('name')}
      />
      {template && (
        <ConfirmButton
          label={t('common.delete')}
          title={t('schedule.templates.delete_title', { name: template.name })}
          message={t('schedule.templates.shifts_stay')}
          onConfirm={() => remove.run({ id: template.id }, onClose)}
        />
      )}
    </FormSheet>
  );
}
