import type { ReactElement } from 'react';
import type { FieldBinding } from '@/hooks/use-schema-form';
import type { FieldProps } from './field';
import { MomentField } from './moment-field';

export function OptionalDayField({
  onChange,
  ...field
}: FieldProps & FieldBinding<string | null | undefined>): ReactElement {
  return (
    <MomentField
      mode="date"
      {...field}
      onChange={(day) => onChange(day || null)}
      onClear={Boolean(field.value) && (() => onChange(null))}
    />
  );
}
