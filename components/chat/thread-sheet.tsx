import { addToGroup, leaveGroup, muteThread, renameGroup } from '@bellwether/contract/chat/routes';
import { GroupMembers, GroupName, type ThreadDetail } from '@bellwether/contract/chat/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/confirm';
import { SwitchField } from '@/components/ui/fields/switch-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Row, RowGroup } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useSelection } from '@/hooks/use-navigation';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { titleOf } from './chat-words';
import { MemberRoll } from './member-roll';
import { MembersField } from './members-field';

interface Props {
  thread: ThreadDetail;
  onClose: () => void;
}

function RenameSheet({ thread: { id, name }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const rename = useWrite(renameGroup);
  const form = useSchemaForm({
    schema: GroupName,
    defaults: { name },
    save: (values) => rename.send({ ...values, id }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('chat.rename')} onClose={onClose}>
      <TextField autoFocus label={t('chat.group_name')} {...form.field('name')} />
    </FormSheet>
  );
}

function AddPeopleSheet({ thread: { id, members }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const add = useWrite(addToGroup);
  const form = useSchemaForm({
    schema: GroupMembers,
    defaults: { memberIds: [] },
    save: (values) => add.send({ ...values, id }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('chat.add_people')}
      subtitle={t('chat.add_people_hint')}
      submitLabel={t('chat.add')}
      onClose={onClose}
    >
      <MembersField hiddenIds={members.map((member) => member.id)} {...form.field('memberIds')} />
    </FormSheet>
  );
}

export function ThreadSheet({ thread, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { deselect } = useSelection('Thread');
  const mute = useWrite(muteThread);
  const leave = useWrite(leaveGroup);
  const renaming = useSheet();
  const adding = useSheet();
  const { id, type, locationId, members } = thread;
  const isOwnGroup = type === 'group' && !locationId;

  function handleLeft(): void {
    onClose();
    deselect();
  }

  return (
    <Sheet
      title={titleOf(thread, t)}
      subtitle={locationId ? t('chat.team_hint') : undefined}
      onClose={onClose}
      footer={
        isOwnGroup && (
          <ConfirmButton
            label={t('chat.leave')}
            title={t('chat.leave_title')}
            message={t('chat.leave_message')}
            isBusy={leave.isPending}
            onConfirm={() => leave.run({ id }, handleLeft)}
          />
        )
      }
    >
      <SwitchField
        label={t('chat.mute')}
        hint={t('chat.mute_hint')}
        value={thread.isMuted}
        onChange={(isMuted) => mute.run({ id, isMuted })}
      />
      {isOwnGroup && (
        <RowGroup>
          <Row icon="pencil" title={t('chat.rename')} onPress={renaming.open} />
          <Row icon="person-add" title={t('chat.add_people')} onPress={adding.open} />
        </RowGroup>
      )}
      <MemberRoll title={t('chat.people', { count: members.length })} people={members} />
      {renaming.isOpen && <RenameSheet thread={thread} onClose={renaming.close} />}
      {adding.isOpen && <AddPeopleSheet thread={thread} onClose={adding.close} />}
    </Sheet>
  );
}
