import { createAgreement, updateAgreement } from '@bellwether/contract/agreements/routes';
import { NewAgreement, type Agreement } from '@bellwether/contract/agreements/schemas';
import type { Attachment } from '@bellwether/contract/files/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachSheet } from '@/components/files/attach-sheet';
import { LocationsField } from '@/components/locations/locations-field';
import { Field, PickerButton } from '@/components/ui/fields/field';
import { OptionalDayField } from '@/components/ui/fields/optional-day-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useMe } from '@/hooks/use-me';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';

export function AgreementSheet({
  agreement,
  onClose,
}: {
  agreement?: Agreement;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { locations } = useMe();
  const create = useWrite(createAgreement);
  const update = useWrite(updateAgreement);
  const picker = useSheet();
  const [fileName, setFileName] = useState(agreement?.attachment.fileName);
  const form = useSchemaForm({
    schema: NewAgreement,
    defaults: agreement ?? { title: '', parties: '', locationIds: [] },
    save: (values) =>
      (agreement ? update.send({ ...values, id: agreement.id }) : create.send(values)).then(onClose),
  });
  const file = form.field('attachmentId');

  function handleUploaded([uploaded]: Attachment[]): void {
    if (!uploaded) return;
    setFileName(uploaded.fileName);
    file.onChange(uploaded.id);
  }

  return (
    <FormSheet form={form} title={t(agreement ? 'agreements.edit' : 'agreements.add')} onClose={onClose}>
      <TextField label={t('agreements.name')} autoFocus={!agreement} {...form.field('title')} />
      <TextField label={t('agreements.parties')} {...form.field('parties')} />
      <Field label={t('agreements.file')} error={file.error}>
        <PickerButton icon="attach" label={t('agreements.file')} text={fileName} onPress={picker.open} />
      </Field>
      <LocationsField
        locations={locations}
        hint={t('agreements.locations_hint')}
        {...form.field('locationIds')}
      />
      <OptionalDayField label={t('agreements.signed_on')} {...form.field('signedOn')} />
      <OptionalDayField
        label={t('agreements.renews_on')}
        hint={t('agreements.renews_hint')}
        {...form.field('renewsOn')}
      />
      {picker.isOpen && (
        <AttachSheet
          target={{ ownerType: 'agreement', locationId: form.values.locationIds[0] }}
          onUploaded={handleUploaded}
          onClose={picker.close}
        />
      )}
    </FormSheet>
  );
}
