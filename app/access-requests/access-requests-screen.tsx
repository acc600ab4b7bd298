import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessRequestList } from '@/components/access-requests/access-request-list';
import { ListScreen } from '@/components/ui/screen';

export default function AccessRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen title={t('access_requests.title')} subtitle={t('access_requests.menu_detail')}>
      <AccessRequestList />
    </ListScreen>
  );
}
