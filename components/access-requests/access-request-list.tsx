import { listAccessRequests } from '@bellwether/contract/access-requests/routes';
import type { AccessRequest } from '@bellwether/contract/access-requests/schemas';
import { can } from '@bellwether/contract/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { PagedList } from '@/components/ui/paged-list';
import { Row } from '@/components/ui/row';
import { useMe } from '@/hooks/use-me';
import { usePages } from '@/hooks/use-read';
import { DecisionSheet } from './decision-sheet';

const TONES = { pending: 'warning', approved: 'good', denied: 'bad' } as const;

export function RequestStateBadge({ state }: Pick<AccessRequest, 'state'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`access_requests.states.${state}`)} tone={TONES[state]} />;
}

export function WaitingRequestsBadge(): ReactElement | null {
  const { t } = useTranslation();
  const count = usePages(listAccessRequests, { state: 'pending' }).data?.length;
  return count ? <Badge label={t('access_requests.waiting', { count })} tone="accent" /> : null;
}

/** For approvers. */
export function AccessRequestList(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const requests = usePages(listAccessRequests, {});
  const [deciding, setDeciding] = useState<AccessRequest>();
  return (
    <>
      <PagedList
        pages={requests}
        empty={{
          icon: 'person-add-outline',
          title: t('access_requests.none'),
          message: t('access_requests.none_message'),
        }}
        renderItem={(request) => {
          const isOpen =
            request.state === 'pending' && can(me, 'access_requests.approve', request.locationId);
          return (
            <Row
              title={request.userName}
              detail={`${t(`common.roles.${request.requestedRole}`)} · ${request.locationName}`}
              leading={<Avatar name={request.userName} />}
              trailing={<RequestStateBadge state={request.state} />}
              hasChevron={isOpen}
              onPress={isOpen ? () => setDeciding(request) : undefined}
            />
          );
        }}
      />
      {deciding && <DecisionSheet request={deciding} onClose={() => setDeciding(undefined)} />}
    </>
  );
}
