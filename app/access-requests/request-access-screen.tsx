import {
  cancelAccessRequest,
  listAccessRequests,
  listLocationNames,
  requestAccess,
} from '@bellwether/contract/access-requests/routes';
import { NewAccessRequest } from '@bellwether/contract/access-requests/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStateBadge } from '@/components/access-requests/access-request-list';
import { RoleField } from '@/components/people/role-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SelectField } from '@/components/ui/fields/select-field';
import { TextField } from '@/components/ui/fields/text-field';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { usePages } from '@/hooks/use-read';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

function RequestForm({ locations }: { locations: { id: string; name: string }[] }): ReactElement {
  const { t } = useTranslation();
  const { send } = useWrite(requestAccess);
  const form = useSchemaForm({
    schema: NewAccessRequest,
    defaults: {
      locationId: locations.length === 1 ? locations[0]?.id : undefined,
      requestedRole: 'front_desk',
      note: '',
    },
    save: send,
  });
  return (
    <Card>
      <SelectField
        label={t('people.location')}
        options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.field('locationId')}
      />
      <RoleField roles={['front_desk', 'manager']} {...form.field('requestedRole')} />
      <TextField
        multiline
        label={t('access_requests.note')}
        hint={t('access_requests.note_hint')}
        {...form.field('note')}
      />
      <Button label={t('access_requests.send')} isBusy={form.isSaving} onPress={form.submit} />
    </Card>
  );
}

export default function RequestAccessScreen(): ReactElement {
  const { t } = useTranslation();
  const locations = usePages(listLocationNames, {});
  const requests = usePages(listAccessRequests, {}).data?.filter(({ state }) => state !== 'approved') ?? [];
  const cancel = useWrite(cancelAccessRequest);
  return (
    <Screen title={t('access_requests.request')} subtitle={t('access_requests.no_location')}>
      {requests.length > 0 && (
        <RowGroup>
          {requests.map(({ id, locationName, state }) => (
            <Row
              key={id}
              title={locationName}
              detail={state === 'pending' ? t('access_requests.opens_by_itself') : null}
              trailing={<RequestStateBadge state={state} />}
              actions={
                state === 'pending' && (
                  <IconButton
                    icon="close"
                    tone="muted"
                    label={t('access_requests.withdraw')}
                    onPress={() => cancel.run({ id })}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      )}
      <Loaded query={locations}>{(names) => <RequestForm key={requests.length} locations={names} />}</Loaded>
    </Screen>
  );
}
