import { countUnseen, listNotifications, markSeen } from '@bellwether/contract/notifications/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxRow } from '@/components/notifications/inbox-row';
import { Chip } from '@/components/ui/chips';
import { IconButton } from '@/components/ui/icon-button';
import { PagedList } from '@/components/ui/paged-list';
import { ListScreen } from '@/components/ui/screen';
import { Inline } from '@/components/ui/stack';
import { useNavigation } from '@/hooks/use-navigation';
import { useOpenNotification } from '@/hooks/use-open-notification';
import { usePages, useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inbox = usePages(listNotifications, {});
  const count = useRead(countUnseen, {}).data?.count;
  const see = useWrite(markSeen);
  const open = useOpenNotification();
  return (
    <ListScreen
      title={t('notifications.title')}
      subtitle={count === undefined ? undefined : t('notifications.unseen', { count })}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('notifications.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      toolbar={
        Boolean(count) && (
          <Inline>
            <Chip icon="checkmark-done" label={t('notifications.mark_all')} onPress={() => see.run({})} />
          </Inline>
        )
      }
    >
      <PagedList
        pages={inbox}
        empty={{
          icon: 'notifications-outline',
          title: t('notifications.none'),
          message: t('notifications.none_message'),
        }}
        renderItem={(entry) => <InboxRow entry={entry} onPress={() => open(entry.payload)} />}
      />
    </ListScreen>
  );
}
