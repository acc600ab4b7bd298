import { dateToDay, dayToDate } from '@bellwether/contract/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { ink } from '@/src/theme';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { Field, PickerButton } from './field';
import type { MomentFieldProps } from './moment-field-props';

export function MomentField({
  mode,
  earliestDay,
  value,
  onChange,
  ...field
}: MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // Android has a dialog of its own. On iOS, this is what the picker in our sheet shows.
  const [shown, setShown] = useState<Date>();
  const isDate = mode === 'date';
  const minimumDate = earliestDay ? new Date(`${earliestDay}T00:00:00`) : undefined;

  function choose(picked: Date): void {
    setShown(undefined);
    onChange(isDate ? dateToDay(picked) : lightFormat(picked, 'HH:mm'));
  }

  function handlePress(): void {
    const current = isDate
      ? dayToDate(value || dateToDay(new Date()))
      : new Date(`2000-01-01T${value || '09:00'}:00`);
    const first = minimumDate && current < minimumDate ? minimumDate : current;
    if (Platform.OS === 'ios') return setShown(first);
    DateTimePickerAndroid.open({
      mode,
      minimumDate,
      value: first,
      onValueChange: (_event, picked) => choose(picked),
    });
  }

  return (
    <Field {...field}>
      <PickerButton
        label={field.label}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        text={value && (isDate ? format.day(value, { dateStyle: 'medium' }) : format.time(value))}
        onPress={handlePress}
      />
      {shown && (
        <Sheet
          isFlush
          title={field.label}
          onClose={() => setShown(undefined)}
          footer={<Button label={t('common.done')} onPress={() => choose(shown)} />}
        >
          <DateTimePicker
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            locale={format.locale}
            themeVariant="dark"
            accentColor={ink.accent}
            value={shown}
            minimumDate={minimumDate}
            onValueChange={(_event, picked) => setShown(picked)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
