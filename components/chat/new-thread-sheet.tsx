import { startThread } from '@bellwether/contract/chat/routes';
import { NewGroup, type Thread } from '@bellwether/contract/chat/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '@/components/people/people-picker';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Row, RowGroup } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useMe } from '@/hooks/use-me';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { MembersField } from './members-field';

function NewGroupSheet({
  onSaved,
  onClose,
}: {
  onSaved: (thread: Thread) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const start = useWrite(startThread);
  const form = useSchemaForm({
    schema: NewGroup,
    defaults: { type: 'group', name: '', memberIds: [] },
    save: (group) => start.send(group).then(onSaved),
  });
  return (
    <FormSheet form={form} title={t('chat.new_group')} submitLabel={t('chat.create_group')} onClose={onClose}>
      <TextField autoFocus label={t('chat.group_name')} {...form.field('name')} />
      <MembersField hiddenIds={[me.id]} {...form.field('memberIds')} />
    </FormSheet>
  );
}

/** One tap on a person opens the DM with them. */
export function NewThreadSheet({
  onStarted,
  onClose,
}: {
  onStarted: (threadId: string) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const start = useWrite(startThread);
  const group = useSheet();

  function handleSaved({ id }: Thread): void {
    onClose();
    onStarted(id);
  }

  if (group.isOpen) return <NewGroupSheet onSaved={handleSaved} onClose={onClose} />;
  return (
    <Sheet title={t('chat.new_chat')} onClose={onClose}>
      <RowGroup>
        <Row hasChevron icon="people" title={t('chat.new_group')} onPress={group.open} />
      </RowGroup>
      <PeoplePicker
        among={{ permission: 'chat.use' }}
        selectedIds={[]}
        hiddenIds={[me.id]}
        onPick={({ id }) => start.run({ type: 'dm', memberIds: [id] }, handleSaved)}
      />
    </Sheet>
  );
}
