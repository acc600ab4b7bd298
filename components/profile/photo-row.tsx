import { removePhoto, setPhoto } from '@bellwether/contract/profile/routes';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { useMe } from '@/hooks/use-me';
import { useServices } from '@/hooks/use-services';
import { useWrite } from '@/hooks/use-write';
import { refreshQueries } from '@/src/api/refresh-queries';
import type { PickedFile } from '@/src/services/media';
import { pickImages } from '@/src/services/pick-files';
import { toUploadForm } from '@/src/services/server-media';
import { showFailure } from '@/src/utils/toast';

export function PhotoRow(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { photoUrl } = useMe();
  const client = useQueryClient();
  const remove = useWrite(removePhoto);
  const upload = useMutation({
    mutationFn: (file: PickedFile) => api.call(setPhoto, {}, { body: toUploadForm(file) }),
    onSuccess: () => refreshQueries(client),
    onError: showFailure,
  });
  return (
    <Row
      icon="camera"
      title={t(photoUrl ? 'profile.change_photo' : 'profile.add_photo')}
      detail={upload.isPending ? t('files.uploading', { name: upload.variables.name }) : null}
      actions={
        photoUrl !== null && (
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('profile.remove_photo')}
            onPress={() => remove.run({})}
          />
        )
      }
      onPress={() => void pickImages().then(([file]) => file && upload.mutate(file), showFailure)}
    />
  );
}
