import { listStudioRequests } from '@bellwether/contract/studio-requests/routes';
import type { StudioRequest } from '@bellwether/contract/studio-requests/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TasksFrame } from '@/components/tasks/tasks-frame';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { useFormat } from '@/hooks/use-format';
import { useCan, useCurrentLocation } from '@/hooks/use-me';
import { useSelection } from '@/hooks/use-navigation';
import { useOtherLocationName } from '@/hooks/use-other-location-name';
import { usePages } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { RequestSheet } from './request-sheet';
import { STATE_LOOKS } from './request-states';

function RequestRow({ request }: { request: StudioRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { selectedId, select } = useSelection('StudioRequest');
  const { id, locationId, title, submitter, state, createdAt } = request;
  const details = [
    submitter.name,
    format.instant(createdAt, { month: 'short', day: 'numeric' }),
    useOtherLocationName(locationId),
  ];
  return (
    <Row
      title={title}
      detail={details.filter(Boolean).join(' · ')}
      leading={<Avatar name={submitter.name} photoUrl={submitter.photoUrl} />}
      trailing={<Badge tone={STATE_LOOKS[state].tone} label={t(`studio_requests.states.${state}`)} />}
      isSelected={id === selectedId}
      onPress={() => select(id)}
    />
  );
}

export function RequestList(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const sheet = useSheet();
  const requests = usePages(listStudioRequests, { locationId: useCurrentLocation()?.id, search });
  const add = useCan('studio_requests.submit') && { label: t('studio_requests.add'), onPress: sheet.open };
  return (
    <TasksFrame section="requests" add={add} onSearch={setSearch}>
      <PagedList
        pages={requests}
        empty={
          search
            ? { icon: 'search', title: t('common.no_matches') }
            : {
                icon: 'file-tray-outline',
                title: t('studio_requests.none'),
                message: t('studio_requests.none_message'),
                action: add,
              }
        }
        renderItem={(request) => <RequestRow request={request} />}
      />
      {sheet.isOpen && <RequestSheet onClose={sheet.close} />}
    </TasksFrame>
  );
}
