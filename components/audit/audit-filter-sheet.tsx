import type { AuditFilter } from '@bellwether/contract/audit/schemas';
import { can } from '@bellwether/contract/permissions';
import { wordings } from '@bellwether/contract/wording';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonField } from '@/components/people/people-picker';
import { Button } from '@/components/ui/button';
import { MomentField } from '@/components/ui/fields/moment-field';
import { SelectField } from '@/components/ui/fields/select-field';
import { Sheet } from '@/components/ui/sheet';
import { useMe } from '@/hooks/use-me';
import type { FieldBinding } from '@/hooks/use-schema-form';
import { sharedWording } from '@/src/i18n';
import { capitalize } from '@/src/utils/format';

const ACTIONS = wordings.flatMap(({ en }) =>
  'audit' in en
    ? Object.entries<object>(en.audit).flatMap(([record, verbs]) =>
        Object.keys(verbs).map((verb) => `${record}.${verb}`),
      )
    : [],
);

interface Props {
  filter: AuditFilter;
  /** The name of the person filtered by, if known. */
  userName?: string;
  onChange: (filter: AuditFilter) => void;
  onClose: () => void;
}

export function AuditFilterSheet({ filter, userName, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const any = t('audit.any');
  const locations = me.locations
    .filter(({ id }) => can(me, 'audit.view', id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const actions = ACTIONS.map((value) => ({
    value,
    label: capitalize(sharedWording(`audit.${value}`)),
  })).sort((first, second) => first.label.localeCompare(second.label));

  function field(
    name: keyof AuditFilter,
  ): FieldBinding<string | undefined, string | null> & { onClear: false | (() => void) } {
    const set = (value: string | null): void => onChange({ ...filter, [name]: value || undefined });
    return { value: filter[name], onChange: set, onClear: filter[name] !== undefined && (() => set(null)) };
  }

  return (
    <Sheet
      title={t('audit.filters', { count: 0 })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SelectField
        label={t('people.location')}
        placeholder={any}
        options={locations}
        {...field('locationId')}
      />
      <PersonField
        label={t('audit.person')}
        placeholder={any}
        among={{ withFormer: true }}
        initialName={userName}
        {...field('userId')}
      />
      <SelectField label={t('audit.action')} placeholder={any} options={actions} {...field('action')} />
      <MomentField mode="date" label={t('audit.from')} {...field('from')} />
      <MomentField mode="date" label={t('audit.to')} earliestDay={filter.from} {...field('to')} />
    </Sheet>
  );
}
