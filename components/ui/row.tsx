import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/src/navigation';
import { color, space } from '@/src/theme';
import { Card } from './card';
import { Icon } from './icon';
import { Stack } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  title: string;
  detail?: string | null;
  /** Further lines under the detail. */
  children?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Buttons of its own, which stand outside the row's so that none is nested. */
  actions?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  detail,
  children,
  icon,
  leading,
  trailing,
  actions,
  hasChevron,
  isSelected,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} /> : leading}
      <Stack grow>
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </Stack>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" tone="muted" />}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.content}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

/** A card of rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      <View style={styles.overLastLine}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: color.line },
  selected: { backgroundColor: color.accentFaint },
  content: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: space.base,
    paddingVertical: space.snug,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
  },
  actions: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.tight },
  group: { padding: 0, overflow: 'hidden' },
  overLastLine: { marginBottom: -1 },
});
