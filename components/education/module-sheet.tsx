import { createModule, deleteModule, updateModule } from '@bellwether/contract/education/routes';
import { NewModule, type TrainingModule } from '@bellwether/contract/education/schemas';
import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { NumberField } from '@/components/ui/fields/number-field';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useMe } from '@/hooks/use-me';
import { useSelection } from '@/hooks/use-navigation';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

const USUAL_TERM_MONTHS = 12;

interface Props {
  location: Location;
  module?: TrainingModule;
  onClose: () => void;
}

export function ModuleSheet({ location, module, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const { select, deselect } = useSelection('TrainingModule');
  const create = useWrite(createModule);
  const update = useWrite(updateModule);
  const remove = useWrite(deleteModule);
  const form = useSchemaForm({
    schema: NewModule,
    defaults: module ?? {
      locationId: isAdmin ? null : location.id,
      title: '',
      credits: 1,
      validMonths: null,
    },
    async save({ locationId, ...terms }) {
      const { id } = await (module
        ? update.send({ ...terms, id: module.id })
        : create.send({ ...terms, locationId }));
      onClose();
      select(id);
    },
  });
  const place = form.field('locationId');
  const term = form.field('validMonths');

  return (
    <FormSheet
      form={form}
      title={t(module ? 'education.edit' : 'education.add')}
      subtitle={place.value ? location.name : t('education.whole_company')}
      onClose={onClose}
    >
      <TextField label={t('education.module_title')} autoFocus={!module} {...form.field('title')} />
      <TextField multiline label={t('education.description')} {...form.field('description')} />
      <TextField
        label={t('education.link')}
        hint={module ? undefined : t('education.link_hint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('linkUrl')}
      />
      <NumberField label={t('education.sections.credits')} {...form.field('credits')} />
      <SwitchField
        label={t('education.expires')}
        hint={t('education.expires_hint')}
        value={term.value !== null}
        onChange={(expires) => term.onChange(expires ? USUAL_TERM_MONTHS : null)}
      />
      {term.value !== null && <NumberField label={t('education.valid_months')} {...term} />}
      {isAdmin && !module && (
        <SwitchField
          label={t('education.for_whole_company')}
          value={place.value === null}
          onChange={(isForAll) => place.onChange(isForAll ? null : location.id)}
        />
      )}
      {module && (
        <ConfirmButton
          icon="trash-outline"
          label={t('common.delete')}
          title={t('education.delete_title', { title: module.title })}
          message={t('education.delete_message')}
          onConfirm={() => remove.run({ id: module.id }, deselect)}
        />
      )}
    </FormSheet>
  );
}
