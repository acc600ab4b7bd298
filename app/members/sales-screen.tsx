import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalsPane } from '@/components/goals/goals-pane';
import { AtOneLocation } from '@/components/locations/at-one-location';
import { ContactList } from '@/components/members/contact-list';
import { MemberDetail } from '@/components/members/member-detail';
import { MemberList } from '@/components/members/member-list';
import { SalesTabs } from '@/components/members/sales-tabs';
import { RecoveriesPane } from '@/components/recoveries/recoveries-pane';
import { SplitView } from '@/components/ui/split-view';
import { useCan, useCurrentLocation } from '@/hooks/use-me';
import { useNavigation, useParams } from '@/hooks/use-navigation';
import { useOnLocationSwitch } from '@/hooks/use-on-location-switch';

export default function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useCurrentLocation();
  const [seesMembers, seesGoals] = [useCan('members.view'), useCan('goals.view')];
  const firstSection = seesMembers ? 'lapsed' : seesGoals ? 'goals' : 'recoveries';
  const { section = firstSection, id } = useParams<'Sales'>();
  useOnLocationSwitch(() => navigation.navigate('Sales', { section }));

  const frame = { title: t('members.title'), tabs: <SalesTabs locationId={current?.id} section={section} /> };
  if (section === 'recoveries') return <RecoveriesPane key={current?.id} {...frame} location={current} />;

  const renderSection = (location: Location): ReactElement => {
    const pane = { ...frame, location };
    if (section === 'goals') return <GoalsPane key={location.id} {...pane} />;
    return section === 'contacts' ? (
      <ContactList key={location.id} {...pane} />
    ) : (
      <MemberList {...pane} status={section} />
    );
  };

  const list = (
    <AtOneLocation keepsState {...frame}>
      {renderSection}
    </AtOneLocation>
  );
  if (!id && (section === 'goals' || !current)) return list;
  return (
    <SplitView
      list={list}
      detail={id ? <MemberDetail key={id} id={id} /> : null}
      placeholder={{
        icon: 'person-outline',
        title: t('members.choose'),
        message: t('members.choose_message'),
      }}
    />
  );
}
