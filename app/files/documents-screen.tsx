import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentsPane } from '@/components/files/documents-pane';
import { AtOneLocation } from '@/components/locations/at-one-location';

export default function DocumentsScreen(): ReactElement {
  const title = useTranslation().t('files.owners.location');
  return (
    <AtOneLocation title={title}>
      {(location) => <DocumentsPane location={location} title={title} tabs={null} />}
    </AtOneLocation>
  );
}
