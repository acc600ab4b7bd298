import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useIsWide } from '@/hooks/use-is-wide';
import { useAllowedScreens } from '@/hooks/use-screens';
import { color, space } from '@/src/theme';
import { tabOf } from './screens';

/** Shows only the tabs that this person may open, and keeps a screen's own tab lit. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const tabs = useAllowedScreens().flatMap(({ tab, name, title }) => (tab ? [{ ...tab, name, title }] : []));
  const litTab = tabOf(state.routes[state.index]?.name ?? '');

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, title, icon, Badge }) => {
          const tone = name === litTab ? 'accent' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={name === litTab}
              onPress={() => navigation.navigate<string>(name)}
              style={[styles.tab, isWide && styles.wideTab]}
            >
              <View>
                <Icon name={icon} tone={tone} size={24} />
                {Badge && (
                  <View style={[styles.badge, isWide && styles.wideBadge]}>
                    <Badge />
                  </View>
                )}
              </View>
              <Text
                variant="detail"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={!isWide && styles.smallLabel}
              >
                {t(title)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: color.line, backgroundColor: color.screen },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  wideTab: { flexDirection: 'row', gap: space.snug },
  badge: { position: 'absolute', top: -4, left: 14, width: 48, alignItems: 'flex-start' },
  // It grows away from the label beside it.
  wideBadge: { left: -18, alignItems: 'flex-end' },
  smallLabel: { fontSize: 11 },
});
