import { deleteAttachment } from '@bellwether/contract/files/routes';
import type { Attachment } from '@bellwether/contract/files/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/confirm';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Picture } from '@/components/ui/picture';
import { Row } from '@/components/ui/row';
import { useDownload, useImageUri } from '@/hooks/use-files';
import { useFormat } from '@/hooks/use-format';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { color, corner, size } from '@/src/theme';
import { RenameSheet } from './rename-sheet';

function Thumbnail({ attachment }: { attachment: Attachment }): ReactElement {
  const uri = useImageUri(attachment.thumbnailUrl);
  return (
    <View aria-hidden style={styles.thumbnail}>
      {uri ? (
        <Picture source={uri} alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={attachment.mime.startsWith('image/') ? 'image' : 'document-text'} size={24} />
      )}
    </View>
  );
}

/** A file that opens on a tap. */
export function AttachmentRow({
  attachment,
  mayDelete,
  mayRename,
  onDeleted,
}: {
  attachment: Attachment;
  mayDelete?: boolean;
  mayRename?: boolean;
  onDeleted?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const download = useDownload();
  const remove = useWrite(deleteAttachment);
  const confirm = useSheet();
  const rename = useSheet();
  const { id, fileName: name, sizeBytes, createdAt } = attachment;
  return (
    <>
      <Row
        title={name}
        detail={
          download.isPending
            ? t('files.opening')
            : `${format.bytes(sizeBytes)} · ${format.instant(createdAt, { dateStyle: 'medium' })}`
        }
        leading={<Thumbnail attachment={attachment} />}
        actions={
          mayDelete && (
            <>
              {mayRename && (
                <IconButton
                  icon="create-outline"
                  tone="muted"
                  label={t('files.rename', { name })}
                  onPress={rename.open}
                />
              )}
              <IconButton
                icon="trash-outline"
                tone="muted"
                label={t('files.delete', { name })}
                onPress={confirm.open}
              />
            </>
          )
        }
        onPress={() => download.openFile(attachment)}
      />
      {rename.isOpen && <RenameSheet attachment={attachment} onClose={rename.close} />}
      {confirm.isOpen && (
        <ConfirmSheet
          title={t('files.delete_title')}
          message={t('files.delete_message', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove.run({ id }, onDeleted)}
          onClose={confirm.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: size.touch,
    height: size.touch,
    borderRadius: corner.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.raised,
  },
});
