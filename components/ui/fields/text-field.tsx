import { createContext, startTransition, use, useOptimistic, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { FieldBinding } from '@/hooks/use-schema-form';
import { ink, MAX_FONT_SCALE, space } from '@/src/theme';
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
  // In a sheet the new value comes a commit late. Given the old one, a phone would undo the key and move the caret.
  const [text, showTyped] = useOptimistic(value ?? '');
  function handleChange(typed: string): void {
    startTransition(() => showTyped(typed));
    onChange(typed);
  }
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        value={text}
        onChangeText={handleChange}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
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
