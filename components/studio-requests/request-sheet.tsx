import type { Attachment } from '@bellwether/contract/files/schemas';
import { submitStudioRequest, updateStudioRequest } from '@bellwether/contract/studio-requests/routes';
import { NewStudioRequest, type StudioRequest } from '@bellwether/contract/studio-requests/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachSheet } from '@/components/files/attach-sheet';
import { AttachmentRow } from '@/components/files/attachment-row';
import { PlaceField } from '@/components/locations/place-field';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/fields/field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { RowGroup } from '@/components/ui/row';
import { Stack } from '@/components/ui/stack';
import { useCurrentLocation } from '@/hooks/use-me';
import { useSchemaForm, type FieldBinding } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { showConfirmation } from '@/src/utils/toast';

function PhotosField({
  locationId,
  onChange,
  error,
}: { locationId?: string } & FieldBinding<string[] | undefined>): ReactElement {
  const { t } = useTranslation();
  const picker = useSheet();
  const [files, setFiles] = useState<Attachment[]>([]);
  function handleChange(kept: Attachment[]): void {
    setFiles(kept);
    onChange(kept.map(({ id }) => id));
  }
  return (
    <Field label={t('studio_requests.photos')} error={error}>
      <Stack gap="tight">
        {files.length > 0 && (
          <RowGroup>
            {files.map((file) => (
              <AttachmentRow
                key={file.id}
                mayDelete
                attachment={file}
                onDeleted={() => handleChange(files.filter((other) => other !== file))}
              />
            ))}
          </RowGroup>
        )}
        <Button
          kind="secondary"
          icon="camera-outline"
          label={t('studio_requests.add_photos')}
          onPress={picker.open}
        />
      </Stack>
      {picker.isOpen && (
        <AttachSheet
          multiple
          target={{ ownerType: 'studio_request', locationId }}
          onUploaded={(uploaded) => handleChange([...files, ...uploaded])}
          onClose={picker.close}
        />
      )}
    </Field>
  );
}

export function RequestSheet({
  request,
  onClose,
}: {
  request?: StudioRequest;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const location = useCurrentLocation();
  const submit = useWrite(submitStudioRequest);
  const update = useWrite(updateStudioRequest);
  const form = useSchemaForm({
    schema: NewStudioRequest,
    defaults: request ?? { locationId: location?.id, title: '', body: '' },
    async save(values) {
      await (request ? update.send({ ...values, id: request.id }) : submit.send(values));
      onClose();
      if (!request) showConfirmation(t('studio_requests.sent'));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(request ? 'studio_requests.edit' : 'studio_requests.new')}
      subtitle={request ? undefined : location?.name}
      submitLabel={request ? undefined : t('studio_requests.send')}
      onClose={onClose}
    >
      <TextField autoFocus={!request} label={t('studio_requests.what')} {...form.field('title')} />
      <TextField multiline label={t('studio_requests.details')} {...form.field('body')} />
      {!request && !location && (
        <PlaceField permission="studio_requests.submit" {...form.field('locationId')} />
      )}
      {!request && <PhotosField locationId={form.values.locationId} {...form.field('attachmentIds')} />}
    </FormSheet>
  );
}
