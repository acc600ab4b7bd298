import { createInvite } from '@bellwether/contract/people/routes';
import { NewInvite, PastedEmails, type Invite } from '@bellwether/contract/people/schemas';
import { can } from '@bellwether/contract/permissions';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationsField } from '@/components/locations/locations-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Text } from '@/components/ui/text';
import { useCurrentLocation, useMe } from '@/hooks/use-me';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { showConfirmation } from '@/src/utils/toast';
import { RoleField } from './role-field';

const Invitation = NewInvite.pick({ role: true, locationIds: true }).extend({ emails: PastedEmails });
const TeamInvitation = Invitation.extend({
  locationIds: NewInvite.shape.locationIds.unwrap().min(1).default([]),
});

export function InviteSheet({
  onInvited,
  onClose,
}: {
  onInvited: (invite: Invite) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const current = useCurrentLocation();
  const { send } = useWrite(createInvite);
  const locations = me.locations.filter(({ id }) => can(me, 'team.manage', id));
  // If one address is refused, trying again must not invite those before it twice.
  const invited = useRef(new Set<string>());

  const form = useSchemaForm({
    schema: me.isAdmin ? Invitation : TeamInvitation,
    defaults: {
      emails: '',
      role: 'front_desk',
      locationIds: current && locations.includes(current) ? [current.id] : [],
    },
    async save({ emails, ...place }) {
      for (const email of emails.filter((address) => !invited.current.has(address))) {
        onInvited(await send({ ...place, email }));
        invited.current.add(email);
      }
      onClose();
      showConfirmation(t('people.invited', { count: emails.length }));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('people.invite')}
      submitLabel={t('people.send_invites')}
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus
        label={t('people.emails')}
        hint={t('people.emails_hint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('emails')}
      />
      <RoleField
        roles={me.isAdmin ? ['front_desk', 'manager', 'admin'] : ['front_desk']}
        {...form.field('role')}
      />
      {form.values.role === 'admin' ? (
        <Text tone="muted">{t('people.admin_holds_all')}</Text>
      ) : (
        <LocationsField
          locations={locations}
          hint={me.isAdmin ? t('people.no_location_hint') : undefined}
          {...form.field('locationIds')}
        />
      )}
    </FormSheet>
  );
}
