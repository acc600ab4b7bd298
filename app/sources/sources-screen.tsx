import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SourceDetail } from '@/components/sources/source-detail';
import { SourceList } from '@/components/sources/source-list';
import { SplitView } from '@/components/ui/split-view';
import { useCurrentLocation } from '@/hooks/use-me';
import { useSelection } from '@/hooks/use-navigation';
import { useOnLocationSwitch } from '@/hooks/use-on-location-switch';

export default function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const { selectedId, deselect } = useSelection('Source');
  useOnLocationSwitch(deselect);
  const locationId = useCurrentLocation()?.id;
  return (
    <SplitView
      list={<SourceList key={locationId} locationId={locationId} />}
      detail={selectedId ? <SourceDetail key={selectedId} id={selectedId} /> : null}
      placeholder={{
        icon: 'git-network-outline',
        title: t('sources.choose'),
        message: t('sources.choose_message'),
      }}
    />
  );
}
