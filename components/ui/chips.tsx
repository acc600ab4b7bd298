import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWide } from '@/hooks/use-is-wide';
import type { IconName } from '@/src/navigation';
import { color, corner, ink, size, space } from '@/src/theme';
import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChipProps extends TappableProps {
  label: string;
  isActive?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, isActive, icon, trailingIcon, ...rest }: ChipProps): ReactElement {
  const tone = isActive ? 'accent' : 'muted';
  return (
    <Tappable aria-label={label} {...rest} style={styles.target}>
      <View style={[styles.pill, isActive && styles.active]}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text variant="control" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} tone={tone} size={16} />}
      </View>
    </Tappable>
  );
}

interface ChipTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The sections of a screen, on one line that scrolls. On a tablet, where a mouse couldn't swipe it, they wrap. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChipTabsProps<Value>): ReactElement {
  const isWide = useIsWide();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  // Widths and not positions, since a browser reports no layout for a chip that only moves.
  const [widths, setWidths] = useState<Record<string, number>>({});
  const end = options
    .slice(0, options.findIndex((option) => option.value === value) + 1)
    .reduce<number>((sum, option) => sum + space.tight + (widths[option.value] ?? 0), space.tight);
  const overhang = width && end + size.touch - width;
  useEffect(() => scroller.current?.scrollTo({ x: Math.max(overhang, 0), animated: false }), [overhang]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
      horizontal
      keyboardShouldPersistTaps="handled"
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={[styles.tabsContent, isWide && styles.wrapped]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          onLayout={({ nativeEvent: { layout } }) =>
            setWidths((known) => ({ ...known, [option.value]: layout.width }))
          }
          label={option.label}
          aria-selected={option.value === value}
          isActive={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center', borderRadius: corner.chip },
  pill: {
    minHeight: 36,
    minWidth: size.touch,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: corner.chip,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  active: { borderColor: ink.accent, backgroundColor: color.accentSoft },
  label: { flexShrink: 1 },
  tabs: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.base, marginVertical: -space.hair },
  tabsContent: { columnGap: space.tight, paddingHorizontal: space.base },
  wrapped: { width: '100%', flexWrap: 'wrap' },
});
