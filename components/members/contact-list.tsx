import { monthOf } from '@bellwether/contract/days';
import type { Location } from '@bellwether/contract/locations/schemas';
import { listContactLogs } from '@bellwether/contract/members/routes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { ListScreen } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';
import { useSelection } from '@/hooks/use-navigation';
import { usePages } from '@/hooks/use-read';
import { METHOD_ICONS } from './contact-card';

export function ContactList({
  location,
  title,
  tabs,
}: {
  location: Location;
  title: string;
  tabs: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { select } = useSelection('Member');
  const logs = usePages(listContactLogs, { locationId: location.id, month: monthOf(location.today) });
  return (
    <ListScreen title={title} subtitle={t('dashboard.contacts')} toolbar={tabs}>
      <PagedList
        pages={logs}
        empty={{
          icon: 'call-outline',
          title: t('members.no_contacts'),
          message: t('members.no_contacts_message'),
        }}
        renderItem={(log) => (
          <Row
            hasChevron
            icon={METHOD_ICONS[log.method]}
            title={log.memberName}
            detail={`${t(`members.outcomes.${log.outcome}`)} · ${format.nearDay(log.contactedOn, location.today)} · ${log.userName}`}
            onPress={() => select(log.memberId)}
          />
        )}
      />
    </ListScreen>
  );
}
