import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Inline } from '@/components/ui/stack';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { color, corner, ink, size, space } from '@/src/theme';
import { splitLinks } from '@/src/utils/split-links';
import { showFailure } from '@/src/utils/toast';
import { gistOf, type MessageContent } from './chat-words';
import { MessageFile } from './message-file';

interface Props {
  content: MessageContent;
  isOwn: boolean;
  isQueued?: boolean;
  /** Opens the message's actions. */
  onOpen?: () => void;
}

function Link({ text, url }: { text: string; url: string }): ReactElement {
  // In a browser it is a real anchor, which a keyboard can follow.
  const opening =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
      : { onPress: () => void Linking.openURL(url).catch(showFailure) };
  return (
    <Text role="link" tone="accent" {...opening} style={styles.link}>
      {text}
    </Text>
  );
}

export function Bubble({ content, isOwn, isQueued, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { body, attachment, editedAt, deletedAt, isMustRead } = content;
  const runs = splitLinks(body);
  // A control can't hold another, so such a bubble's actions get a button beside it.
  const holdsControls = Boolean(attachment) || runs.length > 1;
  const style = [
    styles.bubble,
    isOwn && styles.own,
    isQueued && styles.queued,
    isMustRead && styles.mustRead,
    Boolean(attachment?.thumbnailUrl) && styles.picture,
  ];

  const inside = (
    <>
      {isMustRead && (
        <Inline gap="hair">
          <Icon name="megaphone" tone="warning" size={14} />
          <Text variant="badge" tone="warning">
            {t('chat.must_read')}
          </Text>
        </Inline>
      )}
      {attachment && <MessageFile key={attachment.url} file={attachment} />}
      {body !== '' && (
        <Text tone={isQueued ? 'muted' : 'plain'} selectable={isQueued}>
          {runs.map(({ text, url }, index) => (url ? <Link key={index} text={text} url={url} /> : text))}
        </Text>
      )}
      {!body && !attachment && (
        <Text tone="muted" style={styles.absent}>
          {gistOf(content, t)}
        </Text>
      )}
      {editedAt && !deletedAt && <Text variant="detail">{t('chat.edited')}</Text>}
    </>
  );

  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      {onOpen && !holdsControls ? (
        <Tappable accessibilityHint={t('chat.actions')} onPress={onOpen} onLongPress={onOpen} style={style}>
          {inside}
        </Tappable>
      ) : (
        <View style={style}>{inside}</View>
      )}
      <View style={styles.margin}>
        {onOpen && holdsControls && (
          <IconButton icon="ellipsis-horizontal" tone="muted" label={t('chat.actions')} onPress={onOpen} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', maxWidth: size.sheet, flexDirection: 'row', alignItems: 'center' },
  ownLine: { flexDirection: 'row-reverse' },
  margin: { width: size.touch },
  bubble: {
    flexShrink: 1,
    minWidth: size.touch,
    paddingHorizontal: space.snug,
    paddingVertical: 10,
    gap: space.hair,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  own: { borderColor: color.accentLine, backgroundColor: color.accentSoft },
  queued: { backgroundColor: color.accentFaint },
  picture: { width: 280 },
  mustRead: { borderColor: ink.warning },
  link: { textDecorationLine: 'underline' },
  absent: { fontStyle: 'italic' },
});
