import { changePassword, deleteAccount, updateProfile } from '@bellwether/contract/profile/routes';
import { DeletionRequest, PasswordChange, ProfileChanges } from '@bellwether/contract/profile/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField, PasswordField } from '@/components/auth/credential-fields';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { leaveDevice } from '@/src/store/leave-device';
import { keepSession } from '@/src/store/session';
import { showConfirmation } from '@/src/utils/toast';

interface Props {
  onClose: () => void;
}

export function NameSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { send } = useWrite(updateProfile);
  const form = useSchemaForm({
    schema: ProfileChanges,
    defaults: { name: useMe().name },
    save: (changes) => send(changes).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('profile.name')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('auth.your_name')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('name')}
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { send } = useWrite(changePassword);
  const form = useSchemaForm({
    schema: PasswordChange,
    defaults: { currentPassword: '', password: '' },
    failureField: 'password',
    async save(change) {
      keepSession(await send(change));
      onClose();
      showConfirmation(t('profile.password_changed'));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('profile.change_password')}
      subtitle={t('auth.reset_message')}
      onClose={onClose}
    >
      <PasswordField autoFocus label={t('profile.current_password')} {...form.field('currentPassword')} />
      <NewPasswordField {...form.field('password')} />
    </FormSheet>
  );
}

export function DeletionSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { send } = useWrite(deleteAccount);
  const form = useSchemaForm({
    schema: DeletionRequest,
    defaults: { password: '' },
    failureField: 'password',
    async save(request) {
      await send(request);
      leaveDevice();
      showConfirmation(t('profile.deleted'));
    },
  });
  return (
    <FormSheet
      isDestructive
      form={form}
      title={t('profile.delete_title')}
      submitLabel={t('profile.delete')}
      onClose={onClose}
    >
      <Text tone="muted">{t('profile.policy.deletion.text')}</Text>
      <PasswordField autoFocus {...form.field('password')} />
    </FormSheet>
  );
}
