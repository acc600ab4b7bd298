import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldBinding } from '@/hooks/use-schema-form';
import { space } from '@/src/theme';
import { Chip, type Option } from '../chips';
import { Field, type FieldProps } from './field';

interface Choices<Value> extends FieldProps {
  options: Option<Value>[];
}

/** One of a few options, as chips. */
export function ChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Choices<Value> & FieldBinding<NoInfer<Value> | null | undefined, NoInfer<Value>>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            isActive={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

/** Any number of a few options, as chips. */
export function ChoicesField<Value extends string | number>({
  options,
  value = [],
  onChange,
  ...field
}: Choices<Value> & FieldBinding<NoInfer<Value>[] | undefined, NoInfer<Value>[]>): ReactElement {
  const toggle = (toggled: Value): void =>
    onChange(value.includes(toggled) ? value.filter((other) => other !== toggled) : [...value, toggled]);
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            aria-checked={value.includes(option.value)}
            isActive={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tight },
});
