import { shiftDay } from '@bellwether/contract/days';
import { DEFAULT_CALL_BACK_DAYS } from '@bellwether/contract/members/rules';
import {
  ContactDetails,
  ContactMethod,
  ContactOutcome,
  type Member,
} from '@bellwether/contract/members/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/fields/choice-field';
import { MomentField } from '@/components/ui/fields/moment-field';
import { TextField } from '@/components/ui/fields/text-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { useLogContact } from '@/hooks/use-log-contact';
import { useSchemaForm } from '@/hooks/use-schema-form';

interface Props {
  member: Member;
  chosen: { method: ContactMethod; outcome?: ContactOutcome };
  today: string;
  onLogged?: (outcome: ContactOutcome) => void;
  onClose: () => void;
}

export function LogContactSheet({ member, chosen, today, onLogged, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const logContact = useLogContact(member);
  const form = useSchemaForm({
    schema: ContactDetails,
    defaults: { ...chosen, note: '', followUpOn: shiftDay(today, DEFAULT_CALL_BACK_DAYS) },
    async save(details) {
      await logContact(details);
      onClose();
      onLogged?.(details.outcome);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('members.log_contact')}
      subtitle={member.name}
      submitLabel={t('members.save_contact')}
      onClose={onClose}
    >
      <ChoiceField
        label={t('members.method')}
        options={ContactMethod.options.map((value) => ({ value, label: t(`members.methods.${value}`) }))}
        {...form.field('method')}
      />
      <ChoiceField
        label={t('members.outcome')}
        options={ContactOutcome.options.map((value) => ({ value, label: t(`members.outcomes.${value}`) }))}
        {...form.field('outcome')}
      />
      {form.values.outcome === 'interested' && (
        <MomentField
          mode="date"
          label={t('members.call_back_on')}
          earliestDay={today}
          {...form.field('followUpOn')}
        />
      )}
      <TextField multiline label={t('members.note')} {...form.field('note')} />
    </FormSheet>
  );
}
