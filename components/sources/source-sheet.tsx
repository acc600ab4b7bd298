import { SourceKind } from '@bellwether/contract/sources/mapping';
import { createSource, updateSource } from '@bellwether/contract/sources/routes';
import { NewSource, type Source } from '@bellwether/contract/sources/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

interface Props {
  source?: Source;
  locationId?: string;
  onSaved?: (source: Source) => void;
  onClose: () => void;
}

const SourceForm = NewSource.pick({ kind: true, name: true, isComplete: true });

export function SourceSheet({ source, locationId, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const create = useWrite(createSource);
  const update = useWrite(updateSource);
  const form = useSchemaForm({
    schema: SourceForm,
    defaults: { kind: source?.kind ?? 'members', name: source?.name ?? '', isComplete: source?.isComplete },
    async save(values) {
      const saved = await (source
        ? update.send({ ...values, id: source.id })
        : create.send({ ...values, locationId }));
      onClose();
      onSaved?.(saved);
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(source ? 'sources.edit' : 'sources.add')}
      subtitle={source || locationId ? undefined : t('sources.add_for_all')}
      onClose={onClose}
    >
      {!source && (
        <ChoiceField
          label={t('sources.kind')}
          hint={t(`sources.kind_hints.${form.values.kind}`)}
          options={SourceKind.options.map((value) => ({ value, label: t(`sources.kinds.${value}`) }))}
          {...form.field('kind')}
        />
      )}
      <TextField label={t('sources.name')} placeholder={t('sources.name_example')} {...form.field('name')} />
      {source?.kind === 'members' && (
        <SwitchField
          label={t('sources.is_complete')}
          hint={t('sources.is_complete_hint')}
          {...form.field('isComplete')}
        />
      )}
    </FormSheet>
  );
}
