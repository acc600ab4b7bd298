import {
  cancelStudioRequest,
  getStudioRequest,
  listStudioRequests,
} from '@bellwether/contract/studio-requests/routes';
import { isUnsettled } from '@bellwether/contract/studio-requests/rules';
import type { StudioRequest } from '@bellwether/contract/studio-requests/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Attachments, useAttachments } from '@/components/files/attachments';
import { Banner } from '@/components/ui/banner';
import { ConfirmButton } from '@/components/ui/confirm';
import { Facts } from '@/components/ui/facts';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useCan, useLocationNames, useMe } from '@/hooks/use-me';
import { useNavigation, useSelection } from '@/hooks/use-navigation';
import { useListedRecord } from '@/hooks/use-read';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';
import { RequestSheet } from './request-sheet';
import { STATE_LOOKS } from './request-states';
import { ReviewButtons } from './review-buttons';

/** The task that a request became, with the files that went along. */
function ItsTask({ request: { locationId, taskId, taskState } }: { request: StudioRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayOpen = useCan('tasks.work', locationId);
  if (!taskId || !taskState) return <Text tone="muted">{t('studio_requests.task_deleted')}</Text>;
  return (
    <>
      <RowGroup>
        <Row
          icon="checkmark-done"
          title={t('studio_requests.its_task')}
          detail={t(`tasks.states.${taskState}`)}
          hasChevron={mayOpen}
          onPress={mayOpen ? () => navigation.navigate('Task', { id: taskId }) : undefined}
        />
      </RowGroup>
      {mayOpen && <Attachments ownerType="task" ownerId={taskId} mayAttach={false} />}
    </>
  );
}

function RequestPage({ request }: { request: StudioRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { deselect } = useSelection('StudioRequest');
  const cancel = useWrite(cancelStudioRequest);
  const edit = useSheet();
  const { id, locationId, title, body, state, reason, submitter, decider, decidedAt, createdAt } = request;
  const isReviewer = useCan('studio_requests.review', locationId);
  const mayCorrect = useMe().id === submitter.id && state === 'new';

  return (
    <Screen
      title={title}
      subtitle={useLocationNames([locationId])}
      actions={
        mayCorrect && (
          <IconButton icon="create-outline" label={t('studio_requests.edit')} onPress={edit.open} />
        )
      }
      footer={isReviewer && isUnsettled(request) && <ReviewButtons request={request} />}
    >
      <Banner
        {...STATE_LOOKS[state]}
        message={t(`studio_requests.standing.${state}`, { name: decider?.name })}
        detail={reason}
      />
      {body ? <Text selectable>{body}</Text> : null}
      <Facts
        facts={[
          { label: t('studio_requests.from'), value: submitter.name },
          { label: t('studio_requests.sent_at'), value: format.instant(createdAt) },
          { label: t('studio_requests.decided_at'), value: decidedAt && format.instant(decidedAt) },
        ]}
      />
      {state === 'converted' ? (
        <ItsTask request={request} />
      ) : (
        <Attachments
          ownerType="studio_request"
          ownerId={id}
          locationId={locationId}
          mayAttach={isUnsettled(request)}
          mayManage={isReviewer}
        />
      )}
      {mayCorrect && (
        <ConfirmButton
          label={t('studio_requests.withdraw')}
          title={t('studio_requests.withdraw_title')}
          message={t('studio_requests.withdraw_message')}
          onConfirm={() => cancel.run({ id }, deselect)}
        />
      )}
      {edit.isOpen && <RequestSheet request={request} onClose={edit.close} />}
    </Screen>
  );
}

export function RequestDetail({ id }: { id: string }): ReactElement {
  useAttachments('studio_request', id);
  return (
    <Loaded query={useListedRecord(getStudioRequest, listStudioRequests, id)} isInset>
      {(request) => <RequestPage request={request} />}
    </Loaded>
  );
}
