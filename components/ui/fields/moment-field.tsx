import { dateToDay, dayToDate } from '@bellwether/contract/days';
import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useSheet } from '@/hooks/use-sheet';
import { ink } from '@/src/theme';
import { Field, PickerButton } from './field';
import type { MomentFieldProps } from './moment-field-props';

export function MomentField({
  mode,
  earliestDay,
  value,
  onChange,
  ...field
}: MomentFieldProps): ReactElement {
  const format = useFormat();
  const picker = useSheet();
  const isDate = mode === 'date';
  const shown = value || (isDate ? (earliestDay ?? dateToDay(new Date())) : '09:00');

  function handlePress(): void {
    if (picker.isOpen) return picker.close();
    // iOS shows its picker in place, and reports only changes to what it first shows.
    if (Platform.OS === 'ios') onChange(shown);
    picker.open();
  }

  function handlePick(picked: Date): void {
    if (Platform.OS === 'android') picker.close();
    onChange(isDate ? dateToDay(picked) : lightFormat(picked, 'HH:mm'));
  }

  return (
    <Field {...field}>
      <PickerButton
        label={field.label}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        text={value && (isDate ? format.day(value, { dateStyle: 'medium' }) : format.time(value))}
        onPress={handlePress}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === 'ios' ? 'compact' : 'default'}
          themeVariant="dark"
          accentColor={ink.accent}
          value={isDate ? dayToDate(shown) : new Date(`2000-01-01T${shown}:00`)}
          minimumDate={earliestDay ? new Date(`${earliestDay}T00:00:00`) : undefined}
          onValueChange={(_event, picked) => handlePick(picked)}
          onDismiss={picker.close}
        />
      )}
    </Field>
  );
}
