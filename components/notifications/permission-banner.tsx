import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { useSheet } from '@/hooks/use-sheet';
import { showFailure } from '@/src/utils/toast';

/** Asks for permission where its use is clear and, once it is denied, says what is being missed. */
export function PermissionBanner({
  about,
}: {
  about: 'chat' | 'schedule' | 'everything';
}): ReactElement | null {
  const { t } = useTranslation();
  const { push } = useServices();
  const help = useSheet();
  const { data: permission, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: push.permission,
    // It is changed outside the app, so each return to the app reads it again.
    staleTime: 0,
    meta: { isTransient: true },
  });

  function handleAsk(): void {
    push.askPermission().then(() => refetch(), showFailure);
  }

  function handleOpenSettings(): void {
    if (Platform.OS === 'web') help.open();
    else openSettings().catch(showFailure);
  }

  function handleCloseHelp(): void {
    help.close();
    void refetch();
  }

  if (!permission || permission === 'granted') return null;
  if (permission === 'undecided') {
    return (
      <Banner
        tone="accent"
        icon="notifications"
        message={t(`notifications.offer.${about}`)}
        action={{ label: t('notifications.turn_on'), onPress: handleAsk }}
      />
    );
  }
  return (
    <>
      <Banner
        tone="warning"
        icon="notifications-off"
        message={t(`notifications.${permission}`)}
        detail={t(`notifications.missing.${about}`)}
        action={
          permission === 'denied' && { label: t('notifications.open_settings'), onPress: handleOpenSettings }
        }
      />
      {help.isOpen && (
        <Sheet
          title={t('notifications.browser_title')}
          onClose={handleCloseHelp}
          footer={<Button label={t('common.done')} onPress={handleCloseHelp} />}
        >
          <Text tone="muted">{t('notifications.browser_steps')}</Text>
        </Sheet>
      )}
    </>
  );
}
