import type { Message } from '@bellwether/contract/chat/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Sheet } from '@/components/ui/sheet';
import { Stack } from '@/components/ui/stack';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useDownload, useImageUri } from '@/hooks/use-files';
import { useFormat } from '@/hooks/use-format';
import { useSheet } from '@/hooks/use-sheet';
import { color, corner, size, space } from '@/src/theme';

interface Props {
  file: NonNullable<Message['attachment']>;
}

function PictureSheet({ file, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const download = useDownload();
  const thumbnail = useImageUri(file.thumbnailUrl);
  const original = useImageUri(file.url);
  return (
    <Sheet
      title={file.fileName}
      onClose={onClose}
      footer={
        <Button
          kind="secondary"
          icon="download-outline"
          label={t('common.save')}
          isBusy={download.isPending}
          onPress={() => download.openFile(file)}
        />
      }
    >
      <Picture
        source={original ?? thumbnail}
        accessibilityLabel={file.fileName}
        contentFit="contain"
        style={styles.whole}
      />
    </Sheet>
  );
}

/** Its frame has a fixed size, so that the list doesn't jump when the picture arrives. */
function InlinePicture({ file }: Props): ReactElement {
  const uri = useImageUri(file.thumbnailUrl);
  const sheet = useSheet();
  return (
    <>
      <Tappable aria-label={file.fileName} onPress={sheet.open} style={styles.frame}>
        {uri ? (
          <Picture source={uri} accessibilityLabel={file.fileName} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="image" tone="muted" size={32} />
        )}
      </Tappable>
      {sheet.isOpen && <PictureSheet file={file} onClose={sheet.close} />}
    </>
  );
}

export function MessageFile({ file }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const download = useDownload();
  if (file.thumbnailUrl) return <InlinePicture file={file} />;
  return (
    <Tappable onPress={() => download.openFile(file)} style={styles.document}>
      <Icon name="document-text" size={28} />
      <Stack style={styles.words}>
        <Text variant="row" numberOfLines={2}>
          {file.fileName}
        </Text>
        <Text variant="detail">{download.isPending ? t('files.opening') : format.bytes(file.sizeBytes)}</Text>
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 180,
    borderRadius: corner.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.raised,
  },
  whole: { height: 480 },
  document: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.tight },
  words: { flexShrink: 1 },
});
