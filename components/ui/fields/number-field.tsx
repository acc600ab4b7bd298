import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import type { FieldBinding } from '@/hooks/use-schema-form';
import { parseNumber } from '@/src/utils/parse-number';
import type { FieldProps } from './field';
import { TextField } from './text-field';

interface Props extends FieldProps, FieldBinding<number | null | undefined, number> {
  /** Offers a keypad with a minus sign. */
  isSigned?: boolean;
  autoFocus?: boolean;
}

const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

/** A number as the user's locale writes it. Text that isn't one, or none, is reported as NaN. */
export function NumberField({ value, onChange, isSigned, ...field }: Props): ReactElement {
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const current = value ?? Number.NaN;
  // What was typed stays as typed for as long as it means the value.
  const isAsTyped = Object.is(parseNumber(typed, format.locale), current);
  const written = Number.isNaN(current) ? '' : format.number(current, { maximumFractionDigits: 6 });

  function handleChange(text: string): void {
    setTyped(text);
    onChange(parseNumber(text, format.locale));
  }
  return (
    <TextField
      {...field}
      value={isAsTyped ? typed : written}
      onChange={handleChange}
      keyboardType={isSigned ? SIGNED_KEYPAD : 'decimal-pad'}
      selectTextOnFocus
    />
  );
}
