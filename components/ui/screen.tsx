import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from './keyboard';
import { size, space } from '@/src/theme';
import { PullToRefresh } from './refresh';
import { Inline, Stack } from './stack';
import { Text } from './text';

// A longer one would fill a small phone's screen at full size.
const LONG_TITLE = 28;

interface HeadingProps {
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Buttons beside the title. */
  actions?: ReactNode;
}

function Heading({ title, subtitle, leading, actions }: HeadingProps): ReactElement | null {
  if (!title) return null;
  return (
    <Inline gap="snug">
      {leading}
      <Stack grow>
        <Text role="heading" variant={title.length > LONG_TITLE ? 'section' : 'title'}>
          {title}
        </Text>
        {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      </Stack>
      {actions}
    </Inline>
  );
}

interface ScreenProps extends HeadingProps {
  children?: ReactNode;
  /** Stays in view under the content, for the main action. */
  footer?: ReactNode;
  /** Uses a wide screen's whole width, as tables need. */
  isFullWidth?: boolean;
}

/** A screen or pane that scrolls as a whole. */
export function Screen({ children, footer, isFullWidth, ...heading }: ScreenProps): ReactElement {
  const column = [styles.padded, !isFullWidth && styles.column];
  return (
    <Stack grow>
      <KeyboardAwareScrollView
        // So that a keyboard can scroll a page that has no controls.
        tabIndex={0}
        bottomOffset={space.wide}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh />}
      >
        <View style={column}>
          <Heading {...heading} />
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? <View style={column}>{footer}</View> : null}
    </Stack>
  );
}

/** A screen or pane whose heading and `toolbar` stay put, over a child that scrolls by itself. */
export function ListScreen({
  children,
  toolbar,
  ...heading
}: HeadingProps & { children: ReactNode; toolbar?: ReactNode }): ReactElement {
  return (
    <Stack grow>
      <View style={[styles.padded, styles.fixed]}>
        <Heading {...heading} />
        {toolbar}
      </View>
      <Stack grow>{children}</Stack>
    </Stack>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack gap="snug" style={styles.section}>
      <Inline>
        <Text role="heading" aria-level={2} variant="section" style={styles.sectionTitle}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  padded: { padding: space.base, gap: space.snug },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  fixed: { paddingBottom: space.tight },
  section: { marginTop: space.hair },
  sectionTitle: { flex: 1 },
});
