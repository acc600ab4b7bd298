import { getStorage } from '@bellwether/contract/files/routes';
import { getLocation, updateLocation } from '@bellwether/contract/locations/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageBar } from '@/components/files/storage-bar';
import { Button } from '@/components/ui/button';
import { ConfirmButton } from '@/components/ui/confirm';
import { Facts } from '@/components/ui/facts';
import { Loaded } from '@/components/ui/loaded';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import { useOpenPath } from '@/hooks/use-open-path';
import { useRead } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { LocationSheet } from './location-sheet';

function Workings({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  return (
    <>
      <StorageBar locationId={id} />
      <RowGroup>
        <Row
          hasChevron
          icon="speedometer"
          title={t('dashboard.title')}
          onPress={() => openPath('/dashboard', id)}
        />
        <Row
          hasChevron
          icon="cloud-upload"
          title={t('sources.title')}
          onPress={() => openPath('/sources', id)}
        />
      </RowGroup>
    </>
  );
}

export function LocationDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRead(getLocation, { id });
  // Asked for now, so that the storage bar doesn't wait for the location.
  useRead(getStorage, { id });
  const update = useWrite(updateLocation);
  const editor = useSheet();
  return (
    <Loaded query={query} isInset>
      {(location) => (
        <Screen
          title={location.name}
          subtitle={location.archivedAt ? t('locations.archived_note') : undefined}
        >
          <Facts
            facts={[
              { label: t('locations.timezone'), value: format.timeZone(location.timezone) },
              { label: t('locations.currency'), value: location.currency },
              { label: t('locations.first_weekday'), value: format.weekday(location.firstWeekday) },
              { label: t('locations.source_studio_id'), value: location.sourceStudioId },
              { label: t('locations.storage_limit'), value: format.number(location.storageLimitMb) },
            ]}
          />
          {!location.archivedAt && <Workings id={id} />}
          <Inline>
            <Button
              grow
              kind="secondary"
              icon="create-outline"
              label={t('common.edit')}
              onPress={editor.open}
            />
            {location.archivedAt ? (
              <Button
                grow
                kind="secondary"
                label={t('locations.restore')}
                isBusy={update.isPending}
                onPress={() => update.run({ id, archived: false })}
              />
            ) : (
              <ConfirmButton
                grow
                icon="archive-outline"
                label={t('locations.archive')}
                title={t('locations.archive_title', { name: location.name })}
                message={t('locations.archive_message')}
                onConfirm={() => update.run({ id, archived: true })}
              />
            )}
          </Inline>
          {editor.isOpen && <LocationSheet location={location} onClose={editor.close} />}
        </Screen>
      )}
    </Loaded>
  );
}
