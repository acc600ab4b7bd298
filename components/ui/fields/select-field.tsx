import type { ReactElement } from 'react';
import type { FieldBinding } from '@/hooks/use-schema-form';
import { useSheet } from '@/hooks/use-sheet';
import type { Option } from '../chips';
import { OptionSheet } from '../option-list';
import { Field, PickerButton, type FieldProps } from './field';

interface Props<Value> extends FieldProps, FieldBinding<NoInfer<Value> | null | undefined, NoInfer<Value>> {
  options: Option<Value>[];
  placeholder?: string;
}

/** One of many options, picked in a sheet. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: Props<Value>): ReactElement {
  const sheet = useSheet();
  return (
    <Field {...field}>
      <PickerButton
        label={field.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={sheet.close}
        />
      )}
    </Field>
  );
}
