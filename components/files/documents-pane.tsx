import { listAttachments } from '@bellwether/contract/files/routes';
import type { Location } from '@bellwether/contract/locations/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { ListScreen } from '@/components/ui/screen';
import { SearchBox } from '@/components/ui/search-box';
import { useCan } from '@/hooks/use-me';
import { usePages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { AttachSheet } from './attach-sheet';
import { AttachmentRow } from './attachment-row';
import { StorageBar } from './storage-bar';

export function DocumentsPane({
  location,
  title,
  tabs,
}: {
  location: Location;
  title: string;
  tabs: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const mayManage = useCan('documents.manage');
  const [search, setSearch] = useState<string>();
  const owner = { ownerType: 'location', ownerId: location.id } as const;
  const documents = usePages(listAttachments, { ...owner, search });
  const sheet = useSheet();
  const upload = mayManage && { label: t('files.upload'), onPress: sheet.open };
  return (
    <ListScreen
      title={title}
      subtitle={t('files.documents_at', { name: location.name })}
      actions={upload && <AddButton {...upload} />}
      toolbar={
        <>
          {tabs}
          <StorageBar locationId={location.id} />
          <SearchBox label={t('files.search')} onSearch={setSearch} />
        </>
      }
    >
      <PagedList
        pages={documents}
        empty={
          search
            ? { icon: 'search', title: t('common.no_matches') }
            : {
                icon: 'folder-open-outline',
                title: t('files.no_documents'),
                message: t('files.no_documents_message'),
                action: upload,
              }
        }
        renderItem={(file) => <AttachmentRow attachment={file} mayDelete={mayManage} mayRename={mayManage} />}
      />
      {sheet.isOpen && (
        <AttachSheet multiple target={{ ...owner, locationId: location.id }} onClose={sheet.close} />
      )}
    </ListScreen>
  );
}
