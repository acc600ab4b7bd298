import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '@/components/shell/menu';
import { Screen } from '@/components/ui/screen';

export default function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('shell.admin')} subtitle={t('shell.admin_detail')}>
      <Menu parent="Admin" />
    </Screen>
  );
}
