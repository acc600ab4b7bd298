import type { Location } from '@bellwether/contract/locations/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalsPane } from '@/components/goals/goals-pane';
import { AtOneLocation } from '@/components/locations/at-one-location';
import { ContactList } from '@/components/members/contact-list';
import { MemberDetail } from '@/components/members/member-detail';
import { MemberList } from '@/components/members/member-list';
import { SalesTabs } from '@/components/members/sales-tabs';
import { SplitView } from '@/components/ui/split-view';
import { useCan } from '@/hooks/use-me';
import { useNavigation, useParams } from '@/hooks/use-navigation';
import { useOnLocationSwitch } from '@/hooks/use-on-location-switch';

export default function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstSection = useCan('members.view') ? 'lapsed' : 'goals';
  const { section = firstSection, id } = useParams<'Sales'>();
  useOnLocationSwitch(() => navigation.navigate('Sales', { section }));

  function renderSection(location: Location): ReactElement {
    const pane = {
      location,
      title: t('members.title'),
      tabs: <SalesTabs locationId={location.id} section={section} />,
    };
    if (section === 'goals') return <GoalsPane {...pane} />;
    return section === 'contacts' ? <ContactList {...pane} /> : <MemberList {...pane} status={section} />;
  }

  const list = <AtOneLocation title={t('members.title')}>{renderSection}</AtOneLocation>;
  if (section === 'goals' && !id) return list;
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
