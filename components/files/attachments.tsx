import { listAttachments } from '@bellwether/contract/files/routes';
import type { Attachment, Owner } from '@bellwether/contract/files/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { ShowMore } from '@/components/ui/paged-list';
import { RowGroup } from '@/components/ui/row';
import { Section } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { usePages, type Pages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { AttachSheet } from './attach-sheet';
import { AttachmentRow } from './attachment-row';

interface Props extends Owner {
  /** The record's location, if it has one. */
  locationId?: string;
  /** May add files, and delete their own. */
  mayAttach: boolean;
  /** May delete anyone's. */
  mayManage?: boolean;
}

/** A screen calls this before its record has arrived, so that the files are fetched beside it. */
export function useAttachments(ownerType: Owner['ownerType'], ownerId: string): Pages<Attachment> {
  return usePages(listAttachments, { ownerType, ownerId });
}

/** A record's "Files" section. */
export function Attachments({ ownerType, ownerId, locationId, mayAttach, mayManage }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const files = useAttachments(ownerType, ownerId);
  const sheet = useSheet();
  if (!mayAttach && files.data?.length === 0) return null;
  return (
    <Section
      title={t('files.title')}
      action={
        mayAttach && <Button kind="quiet" icon="attach" label={t('files.attach')} onPress={sheet.open} />
      }
    >
      <Loaded query={files}>
        {(items) =>
          items.length === 0 ? (
            <Text tone="muted">{t('files.none')}</Text>
          ) : (
            <RowGroup>
              {items.map((file) => (
                <AttachmentRow
                  key={file.id}
                  attachment={file}
                  mayDelete={mayManage || (mayAttach && file.uploadedBy === me.id)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      <ShowMore pages={files} />
      {sheet.isOpen && (
        <AttachSheet multiple target={{ ownerType, ownerId, locationId }} onClose={sheet.close} />
      )}
    </Section>
  );
}
