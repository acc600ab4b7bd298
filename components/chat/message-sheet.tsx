import { deleteMessage, editMessage, markMustRead } from '@bellwether/contract/chat/routes';
import { mayAnnounce, whoHasNotConfirmed, whoHasSeen } from '@bellwether/contract/chat/rules';
import type { Message, ThreadDetail } from '@bellwether/contract/chat/schemas';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Row, RowGroup } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { showConfirmation, showFailure } from '@/src/utils/toast';
import { gistOf } from './chat-words';
import { MemberRoll } from './member-roll';

interface Props {
  message: Message;
  onClose: () => void;
}

function EditSheet({ message: { id, body, isMustRead }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const edit = useWrite(editMessage);
  const form = useSchemaForm({
    schema: editMessage.schema.body,
    defaults: { body },
    save: (values) => edit.send({ ...values, id }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('chat.edit')} onClose={onClose}>
      <TextField
        autoFocus
        multiline
        label={t('chat.message')}
        hint={isMustRead ? t('chat.edit_must_read_hint') : undefined}
        {...form.field('body')}
      />
    </FormSheet>
  );
}

/** What can be done with a message, and who has seen it. */
export function MessageSheet({ thread, message, onClose }: Props & { thread: ThreadDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const mark = useWrite(markMustRead);
  const remove = useWrite(deleteMessage);
  const editing = useSheet();
  const { id, body, isMustRead } = message;
  const isOwn = message.senderId === me.id;
  const isAnnouncer = mayAnnounce(me, thread);

  async function copy(): Promise<void> {
    await setStringAsync(body);
    onClose();
    showConfirmation(t('chat.copied'));
  }

  if (editing.isOpen) return <EditSheet message={message} onClose={onClose} />;
  return (
    <Sheet
      title={message.senderName}
      subtitle={format.instant(message.createdAt)}
      onClose={onClose}
      footer={
        isOwn && (
          <ConfirmButton
            label={t('common.delete')}
            title={t('chat.delete_title')}
            message={t('chat.delete_message')}
            isBusy={remove.isPending}
            onConfirm={() => remove.run({ id }, onClose)}
          />
        )
      }
    >
      <Text tone="muted" numberOfLines={2}>
        {gistOf(message, t)}
      </Text>
      {(body !== '' || isOwn || isAnnouncer) && (
        <RowGroup>
          {body !== '' && (
            <Row icon="copy" title={t('chat.copy')} onPress={() => void copy().catch(showFailure)} />
          )}
          {isOwn && <Row icon="pencil" title={t('common.edit')} onPress={editing.open} />}
          {isAnnouncer && (
            <Row
              icon="megaphone"
              title={t(isMustRead ? 'chat.unmark' : 'chat.mark')}
              detail={isMustRead ? null : t('chat.mark_hint')}
              onPress={() => mark.run({ id, isMustRead: !isMustRead }, onClose)}
            />
          )}
        </RowGroup>
      )}
      {isMustRead && isAnnouncer && (
        <MemberRoll title={t('chat.not_confirmed')} people={whoHasNotConfirmed(message, thread.members)} />
      )}
      {isOwn && <MemberRoll title={t('chat.seen_by')} people={whoHasSeen(message, thread.members)} />}
    </Sheet>
  );
}
