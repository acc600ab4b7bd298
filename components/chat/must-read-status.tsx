import { confirmMustRead } from '@bellwether/contract/chat/routes';
import { mayAnnounce, whoHasNotConfirmed } from '@bellwether/contract/chat/rules';
import type { Message, ThreadDetail } from '@bellwether/contract/chat/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { useMe } from '@/hooks/use-me';
import { useWrite } from '@/hooks/use-write';

interface Props {
  thread: ThreadDetail;
  message: Message;
  onShowWho: () => void;
}

export function MustReadStatus({ thread, message, onShowWho }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const confirm = useWrite(confirmMustRead);
  if (!message.confirmedIds.includes(me.id)) {
    return (
      <Button
        kind="secondary"
        icon="checkmark"
        label={t('chat.confirm')}
        isBusy={confirm.isPending}
        onPress={() => confirm.run({ id: message.id })}
      />
    );
  }
  if (!mayAnnounce(me, thread)) return <Badge tone="good" label={t('chat.confirmed')} />;
  const count = whoHasNotConfirmed(message, thread.members).length;
  if (count === 0) return <Badge tone="good" label={t('chat.all_confirmed')} />;
  return <Chip label={t('chat.unconfirmed', { count })} trailingIcon="chevron-forward" onPress={onShowWho} />;
}
