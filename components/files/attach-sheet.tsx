import type { Attachment } from '@bellwether/contract/files/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/fields/select-field';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row, RowGroup } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useUpload } from '@/hooks/use-files';
import { useCurrentLocation, useMe } from '@/hooks/use-me';
import type { UploadTarget } from '@/src/services/media';
import { pickDocuments, pickImages } from '@/src/services/pick-files';
import { showFailure } from '@/src/utils/toast';

interface Props {
  /** Its `locationId` is the record's own, where it has one. */
  target: UploadTarget;
  multiple?: boolean;
  onUploaded?: (attachments: Attachment[]) => void;
  onClose: () => void;
}

/** Picks photos or files, uploads them with progress, and closes once all have arrived. */
export function AttachSheet({ target, multiple, onUploaded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { locations } = useMe();
  const current = useCurrentLocation();
  const { upload, progress } = useUpload();
  const [pickedLocationId, setPickedLocationId] = useState(locations[0]?.id);
  const knownLocationId = target.locationId ?? current?.id;

  async function attach(pick: typeof pickImages): Promise<void> {
    const files = await pick({ multiple });
    if (files.length === 0) return;
    const arrived = await upload(files, { ...target, locationId: knownLocationId ?? pickedLocationId });
    if (arrived.length > 0) onUploaded?.(arrived);
    if (arrived.length === files.length) onClose();
  }

  return (
    <Sheet title={t('files.attach')} subtitle={t('files.limit')} onClose={onClose}>
      {!knownLocationId && (
        <SelectField
          label={t('files.counts_against')}
          options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          value={pickedLocationId}
          onChange={setPickedLocationId}
        />
      )}
      {progress ? (
        <Card>
          <Text numberOfLines={1}>{t('files.uploading', { name: progress.fileName })}</Text>
          <ProgressBar label={progress.fileName} share={progress.share} />
        </Card>
      ) : (
        <RowGroup>
          <Row
            icon="image"
            title={t('files.choose_photo')}
            onPress={() => void attach(pickImages).catch(showFailure)}
          />
          <Row
            icon="document"
            title={t('files.choose_file')}
            onPress={() => void attach(pickDocuments).catch(showFailure)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
