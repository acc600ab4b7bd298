import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/row';
import { useNavigation } from '@/hooks/use-navigation';

export function RecoveriesLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        hasChevron
        icon="bar-chart"
        title={t('recoveries.title')}
        detail={t('recoveries.subtitle')}
        onPress={() => navigation.navigate('Sales', { section: 'recoveries' })}
      />
    </RowGroup>
  );
}
