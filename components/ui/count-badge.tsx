import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, ink } from '@/src/theme';
import { Text } from './text';

/** How many things wait, or nothing when none do. */
export function CountBadge({
  count,
  tone = 'accent',
}: {
  count?: number;
  tone?: 'accent' | 'muted';
}): ReactElement | null {
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: ink[tone] }]}>
      <Text variant="badge" tone="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
