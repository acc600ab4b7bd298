import { approveAccess, denyAccess } from '@bellwether/contract/access-requests/routes';
import type { AccessRequest } from '@bellwether/contract/access-requests/schemas';
import { rolesUpToOwn } from '@bellwether/contract/people/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleField } from '@/components/people/role-field';
import { Button } from '@/components/ui/button';
import { Facts } from '@/components/ui/facts';
import { Sheet } from '@/components/ui/sheet';
import { Inline } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useWrite } from '@/hooks/use-write';

export function DecisionSheet({
  request,
  onClose,
}: {
  request: AccessRequest;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const approve = useWrite(approveAccess);
  const deny = useWrite(denyAccess);
  const { id, userName, userEmail, locationId, locationName, requestedRole, note, createdAt } = request;
  const roles = rolesUpToOwn(useMe(), locationId);
  const [role, setRole] = useState(roles.includes(requestedRole) ? requestedRole : 'front_desk');
  return (
    <Sheet
      title={userName}
      subtitle={userEmail}
      onClose={onClose}
      footer={
        <Inline>
          <Button
            grow
            kind="danger"
            label={t('access_requests.deny')}
            isBusy={deny.isPending}
            onPress={() => deny.run({ id }, onClose)}
          />
          <Button
            grow
            label={t('access_requests.approve')}
            isBusy={approve.isPending}
            onPress={() => approve.run({ id, role }, onClose)}
          />
        </Inline>
      }
    >
      {note ? <Text selectable>{note}</Text> : null}
      <Facts
        facts={[
          { label: t('people.location'), value: locationName },
          { label: t('access_requests.asked'), value: format.instant(createdAt) },
        ]}
      />
      <RoleField roles={roles} value={role} onChange={setRole} />
    </Sheet>
  );
}
