import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field, inputStyles } from './field';
import type { MomentFieldProps } from './moment-field-props';

export function MomentField({
  mode,
  earliestDay,
  value,
  onChange,
  ...field
}: MomentFieldProps): ReactElement {
  const { paddingHorizontal, ...look } = StyleSheet.flatten([
    inputStyles.box,
    inputStyles.text,
    field.error !== undefined && inputStyles.invalid,
  ]) as typeof inputStyles.box;
  const style: CSSProperties = {
    ...look,
    paddingInline: paddingHorizontal,
    width: '100%',
    boxSizing: 'border-box',
    fontFamily: 'inherit',
    colorScheme: 'dark',
  };
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={field.error !== undefined}
        min={earliestDay}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </Field>
  );
}
