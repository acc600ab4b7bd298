import type { Location } from '@bellwether/contract/locations/schemas';
import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessRequestList } from '@/components/access-requests/access-request-list';
import { CreditsPane } from '@/components/education/credits-pane';
import { EducationFrame, EducationTabs } from '@/components/education/education-frame';
import { ModulesPane } from '@/components/education/modules-pane';
import { ProgressPane } from '@/components/education/progress-pane';
import { AtOneLocation } from '@/components/locations/at-one-location';
import { useCan } from '@/hooks/use-me';
import { useNavigation, useParams } from '@/hooks/use-navigation';
import { useOnLocationSwitch } from '@/hooks/use-on-location-switch';

export default function EducationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seesTraining = useCan('training.view');
  const approvesAccess = useCan('access_requests.approve');
  const firstSection = useRoute().name === 'Credits' ? 'credits' : 'modules';
  const { section = firstSection } = useParams<'Education'>();
  useOnLocationSwitch(() => navigation.navigate('Education', { section }));

  function renderSection(location: Location): ReactElement {
    if (section === 'progress' || section === 'waiting' || section === 'expiring')
      return <ProgressPane location={location} view={section} />;
    return section === 'credits' ? <CreditsPane location={location} /> : <ModulesPane location={location} />;
  }

  if (approvesAccess && (section === 'access' || !seesTraining)) {
    return (
      <EducationFrame tab="access" subtitle={t('access_requests.menu_detail')}>
        <AccessRequestList />
      </EducationFrame>
    );
  }
  const tab = section === 'waiting' || section === 'expiring' ? 'progress' : section;
  return (
    <AtOneLocation title={t('education.title')} tabs={<EducationTabs tab={tab} />}>
      {renderSection}
    </AtOneLocation>
  );
}
