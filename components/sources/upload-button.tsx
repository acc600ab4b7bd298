import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useExportUpload } from '@/hooks/use-export-upload';
import { pickDocuments } from '@/src/services/pick-files';
import { FileReview } from './review/file-review';
import { UploadRow } from './upload-row';

/** Picks exports and sees each one in. With no location, they are a chain's. */
export function UploadButton({ locationId }: { locationId?: string }): ReactElement {
  const { t } = useTranslation();
  const { uploads, start, clear } = useExportUpload(locationId);
  const [isPutAway, setIsPutAway] = useState(false);
  const isRunning = uploads.some(({ state }) => ['waiting', 'working', 'review'].includes(state.step));
  const reviewed = uploads.find(({ state }) => state.step === 'review');

  async function handlePress(): Promise<void> {
    setIsPutAway(false);
    if (!isRunning) await start(await pickDocuments({ multiple: true }));
  }

  return (
    <>
      <Button
        icon="cloud-upload-outline"
        label={t(
          isRunning
            ? 'sources.upload.show'
            : locationId
              ? 'sources.upload.start'
              : 'sources.upload.start_for_all',
        )}
        onPress={() => void handlePress()}
      />
      {reviewed?.state.step === 'review' && (
        <FileReview key={reviewed.file.uri} file={reviewed.file} {...reviewed.state} />
      )}
      {!reviewed && uploads.length > 0 && !(isPutAway && isRunning) && (
        <Sheet
          isFlush
          title={t(isRunning ? 'sources.upload.running' : 'sources.upload.finished')}
          footer={!isRunning && <Button label={t('common.done')} onPress={clear} />}
          onClose={isRunning ? () => setIsPutAway(true) : clear}
        >
          {uploads.map((upload) => (
            <UploadRow key={upload.file.uri} {...upload} />
          ))}
        </Sheet>
      )}
    </>
  );
}
