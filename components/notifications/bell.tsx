import { countUnseen } from '@bellwether/contract/notifications/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/ui/count-badge';
import { IconButton } from '@/components/ui/icon-button';
import { useNavigation } from '@/hooks/use-navigation';
import { useRead } from '@/hooks/use-read';

export function Bell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRead(countUnseen, {}).data?.count ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        tone="plain"
        label={t('notifications.bell', { count })}
        onPress={() => navigation.navigate('Inbox')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 3, end: 1, pointerEvents: 'none' } });
