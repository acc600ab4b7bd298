import { markCompletion } from '@bellwether/contract/education/routes';
import { NewCompletion } from '@bellwether/contract/education/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/ui/fields/moment-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';
import { showConfirmation } from '@/src/utils/toast';
import type { Standing } from './use-training';

interface Props {
  standing: Standing;
  onMarked?: () => void;
  onClose: () => void;
}

export function MarkSheet({
  standing: { person, module, isOwn, today },
  onMarked,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const mark = useWrite(markCompletion);
  const form = useSchemaForm({
    schema: NewCompletion,
    defaults: { moduleId: module.id, userId: person.id, completedOn: today },
    failureField: 'completedOn',
    async save(completion) {
      await mark.send(completion);
      onClose();
      onMarked?.();
      showConfirmation(
        isOwn ? t('education.sent') : t('education.confirmed', { name: person.name, count: module.credits }),
      );
    },
  });
  return (
    <FormSheet
      form={form}
      title={module.title}
      subtitle={`${person.name} · ${t('education.credits', { count: module.credits })}`}
      submitLabel={t(isOwn ? 'education.send' : 'education.confirm')}
      onClose={onClose}
    >
      <MomentField
        mode="date"
        label={t('education.completed_on')}
        hint={module.validMonths ? t('education.completed_on_hint') : undefined}
        {...form.field('completedOn')}
      />
    </FormSheet>
  );
}
