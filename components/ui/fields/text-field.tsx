import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { FieldBinding } from '@/hooks/use-schema-form';
import { ink, space } from '@/src/theme';
import { Field, inputStyles, type FieldProps } from './field';

/** What Enter does in the fields below it. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export type TextFieldProps = FieldProps &
  FieldBinding<string | null | undefined, string> &
  Omit<TextInputProps, 'value' | 'onChange'>;

export function TextField({
  label,
  hint,
  error,
  grow,
  value,
  onChange,
  ...input
}: TextFieldProps): ReactElement {
  const submit = use(SubmitContext);
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value ?? ''}
        onChangeText={onChange}
        onSubmitEditing={input.multiline ? undefined : submit}
        placeholderTextColor={ink.muted}
        {...input}
        style={[
          inputStyles.box,
          inputStyles.text,
          input.multiline && styles.multiline,
          error !== undefined && inputStyles.invalid,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 84, paddingVertical: space.snug, textAlignVertical: 'top' },
});
