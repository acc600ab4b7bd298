import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LocationSwitcher } from '@/components/locations/location-switcher';
import { RefusedLogsBanner } from '@/components/members/refused-logs-banner';
import { Bell } from '@/components/notifications/bell';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { RefreshIndicator } from '@/components/ui/refresh';
import { Inline } from '@/components/ui/stack';
import { useIsOffline } from '@/hooks/use-is-offline';
import { color, space } from '@/src/theme';
import { ReleaseBanner } from './release-banner';

export function Header({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <View role="banner">
      <View style={styles.bar}>
        {onBack && (
          <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} style={styles.back} />
        )}
        <Inline grow>
          <LocationSwitcher />
        </Inline>
        <RefreshIndicator />
        <Bell />
      </View>
      {isOffline && <Banner isFlush tone="warning" icon="cloud-offline" message={t('shell.offline')} />}
      <RefusedLogsBanner />
      <ReleaseBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    paddingStart: space.base,
    paddingEnd: space.tight,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: color.line,
  },
  back: { marginStart: -space.snug },
});
