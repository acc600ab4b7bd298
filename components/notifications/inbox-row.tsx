import type { InboxEntry, NotificationCategory } from '@bellwether/contract/notifications/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { describePush } from '@/src/i18n';
import type { IconName } from '@/src/navigation';

const ICONS: Record<NotificationCategory, IconName> = {
  direct_messages: 'chatbubble',
  group_messages: 'chatbubbles',
  shifts: 'calendar',
  coverage: 'hand-left',
  approvals: 'checkmark-circle',
  tasks: 'checkmark-done',
  training: 'school',
  supplies: 'cube',
};

export function InboxRow({
  entry: { category, payload, createdAt, seenAt },
  onPress,
}: {
  entry: InboxEntry;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const ago = useFormat().ago(createdAt, useNow());
  const { locations } = useMe();
  const location = locations.length > 1 && locations.find(({ id }) => id === payload.locationId);
  const { title, body } = describePush(payload);
  return (
    <Row
      title={title}
      leading={<Icon name={ICONS[category]} tone={seenAt ? 'muted' : 'accent'} size={22} />}
      trailing={!seenAt && <Badge tone="accent" label={t('notifications.new')} />}
      onPress={onPress}
    >
      <Text variant="detail" tone={seenAt ? 'muted' : 'plain'}>
        {body}
      </Text>
      <Text variant="detail">{location ? `${ago} · ${location.name}` : ago}</Text>
    </Row>
  );
}
