import {
  approveStudioRequest,
  convertStudioRequest,
  rejectStudioRequest,
} from '@bellwether/contract/studio-requests/routes';
import { Conversion, Rejection, type StudioRequest } from '@bellwether/contract/studio-requests/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssigneeField, ColumnFields, DueDateField, useBoardsFor } from '@/components/tasks/task-fields';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { Inline } from '@/components/ui/stack';
import { WriteButton } from '@/components/ui/write-button';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import { useWrite } from '@/hooks/use-write';

interface SheetProps {
  request: StudioRequest;
  onClose: () => void;
}

function RejectSheet({ request: { id, title, submitter }, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const reject = useWrite(rejectStudioRequest);
  const form = useSchemaForm({
    schema: Rejection,
    defaults: { reason: '' },
    save: ({ reason }) => reject.send({ id, reason }).then(onClose),
  });
  return (
    <FormSheet
      isDestructive
      form={form}
      title={t('studio_requests.reject_title')}
      subtitle={title}
      submitLabel={t('studio_requests.reject')}
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus
        label={t('studio_requests.reason')}
        hint={t('studio_requests.reason_hint', { name: submitter.name })}
        {...form.field('reason')}
      />
    </FormSheet>
  );
}

function ConvertSheet({ request: { id, locationId, title }, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const convert = useWrite(convertStudioRequest);
  const boards = useBoardsFor(locationId);
  const form = useSchemaForm({
    schema: Conversion,
    defaults: { columnId: null, assigneeId: null, dueDate: null },
    save: (conversion) => convert.send({ ...conversion, id }).then(onClose),
  });
  const column = form.field('columnId');
  return (
    <FormSheet
      form={form}
      title={t('studio_requests.convert')}
      subtitle={title}
      submitLabel={t('studio_requests.make_task')}
      onClose={onClose}
    >
      {boards?.length ? (
        <ColumnFields boards={boards} {...column} onClear={() => column.onChange(null)} />
      ) : null}
      <AssigneeField locationId={locationId} {...form.field('assigneeId')} />
      <DueDateField locationId={locationId} {...form.field('dueDate')} />
    </FormSheet>
  );
}

/** What a reviewer can do with a request that is new or approved. */
export function ReviewButtons({ request }: { request: StudioRequest }): ReactElement {
  const { t } = useTranslation();
  const [reject, convert] = [useSheet(), useSheet()];
  return (
    <>
      {request.state === 'new' && (
        <Inline>
          <Button grow kind="danger" label={t('studio_requests.reject')} onPress={reject.open} />
          <WriteButton
            grow
            kind="secondary"
            label={t('studio_requests.approve')}
            route={approveStudioRequest}
            input={{ id: request.id }}
            confirmation={t('studio_requests.approved')}
          />
        </Inline>
      )}
      <Button icon="checkmark-done" label={t('studio_requests.convert')} onPress={convert.open} />
      {reject.isOpen && <RejectSheet request={request} onClose={reject.close} />}
      {convert.isOpen && <ConvertSheet request={request} onClose={convert.close} />}
    </>
  );
}
