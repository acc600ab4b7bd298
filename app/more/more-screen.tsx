import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '@/components/shell/menu';
import { Screen } from '@/components/ui/screen';
import { useCurrentLocation, useMe } from '@/hooks/use-me';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, isAdmin, grants } = useMe();
  const location = useCurrentLocation();
  const role = isAdmin ? 'admin' : grants.find((grant) => grant.locationId === location?.id)?.role;
  return (
    <Screen title={t('shell.more')} subtitle={role ? `${name} · ${t(`common.roles.${role}`)}` : name}>
      <Menu parent="More" />
    </Screen>
  );
}
