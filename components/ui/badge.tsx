import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, wash, type Tone } from '@/src/theme';
import { tokenStyles } from '@/src/utils/token-styles';
import { Text } from './text';

export function Badge({ label, tone = 'muted' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.badge, washes[tone]]}>
      <Text variant="badge" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const washes = tokenStyles('backgroundColor', wash);
const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: space.tight, paddingVertical: 3, borderRadius: corner.round },
});
