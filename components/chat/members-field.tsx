import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '@/components/people/people-picker';
import { Text } from '@/components/ui/text';
import type { FieldBinding } from '@/hooks/use-schema-form';

/** Any number of colleagues, for a group. The error stands above them, since the list can be long. */
export function MembersField({
  value,
  onChange,
  error,
  hiddenIds,
}: FieldBinding<string[]> & { hiddenIds: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label">{t('chat.people_chosen', { count: value.length })}</Text>
      {error ? (
        <Text role="alert" variant="detail" tone="bad">
          {value.length === 0 ? t('chat.choose_someone') : error}
        </Text>
      ) : null}
      <PeoplePicker
        among={{ permission: 'chat.use' }}
        selectedIds={value}
        hiddenIds={hiddenIds}
        onPick={({ id }) =>
          onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id])
        }
      />
    </>
  );
}
