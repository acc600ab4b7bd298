import { shiftMonth } from '@bellwether/contract/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { space } from '@/src/theme';
import { capitalize } from '@/src/utils/format';
import { IconButton } from './icon-button';
import { Text } from './text';

interface Props {
  label: string;
  unit: 'week' | 'month';
  onStep: (direction: -1 | 1) => void;
}

export function PeriodPicker({ label, unit, onStep }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <IconButton icon="chevron-back" label={t(`common.previous_${unit}`)} onPress={() => onStep(-1)} />
      <Text variant="card" aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <IconButton icon="chevron-forward" label={t(`common.next_${unit}`)} onPress={() => onStep(1)} />
    </View>
  );
}

export function MonthPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (month: string) => void;
}): ReactElement {
  const format = useFormat();
  return (
    <PeriodPicker
      unit="month"
      label={capitalize(format.month(value))}
      onStep={(direction) => onChange(shiftMonth(value, direction))}
    />
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginStart: -space.snug,
    marginEnd: 'auto',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
