import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/use-is-wide';
import { color, corner, size, space } from '@/src/theme';
import { IconButton } from './icon-button';
import { KeyboardAvoidingView, ShrinkingScrollView } from './keyboard';
import { Layer } from './layer';
import { Inline, Stack } from './stack';
import { Text } from './text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stay in view above and below the content, which scrolls. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** For rows, which run from edge to edge. */
  isFlush?: boolean;
}

/** Rises from the bottom of a phone, and stands in the middle of a tablet. Mount it to open it. */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  toolbar,
  footer,
  isFlush,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Layer label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard takes the place of the room left for the home bar.
        keyboardVerticalOffset={-bottom}
        style={[styles.backdrop, isWide && styles.centred, { paddingTop: top + space.loose }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            isWide
              ? [styles.floating, { marginBottom: bottom + space.loose }]
              : { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
          ]}
        >
          <Inline style={styles.heading}>
            <Stack grow>
              <Text role="heading" variant="section">
                {title}
              </Text>
              {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
            </Stack>
            <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
          </Inline>
          {toolbar ? <View style={styles.bar}>{toolbar}</View> : null}
          <ShrinkingScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={isFlush ? styles.flush : styles.content}
          >
            {children}
          </ShrinkingScrollView>
          {footer ? <View style={styles.bar}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: color.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: color.card,
  },
  floating: {
    width: size.sheet,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: color.line,
  },
  heading: { padding: space.tight, paddingTop: space.snug, paddingStart: space.base },
  bar: { paddingHorizontal: space.base, paddingBottom: space.base, paddingTop: space.hair, gap: space.tight },
  content: { paddingHorizontal: space.base, paddingBottom: space.snug, gap: space.snug },
  flush: { marginBottom: -1 },
});
