import { changeCredits } from '@bellwether/contract/education/routes';
import { Credits, NewCreditEntry, type CreditBalance } from '@bellwether/contract/education/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/ui/fields/number-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWrite } from '@/hooks/use-write';

export type CreditChange = 'award' | 'spend';

const Terms = NewCreditEntry.pick({ reason: true }).extend({ amount: Credits.min(1) });

interface Props {
  account: CreditBalance;
  change: CreditChange;
  onClose: () => void;
}

export function CreditSheet({ account, change, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { send } = useWrite(changeCredits);
  const form = useSchemaForm({
    schema: Terms,
    defaults: { reason: '' },
    failureField: 'amount',
    save: ({ amount, reason }) =>
      send({ userId: account.id, delta: change === 'award' ? amount : -amount, reason }).then(onClose),
  });
  const title = t(`education.changes.${change}.title`);
  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={`${account.name} · ${t('education.credits', { count: account.balance })}`}
      submitLabel={title}
      onClose={onClose}
    >
      <NumberField autoFocus label={t('education.sections.credits')} {...form.field('amount')} />
      <TextField
        label={t('education.reason')}
        placeholder={t(`education.changes.${change}.example`)}
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
