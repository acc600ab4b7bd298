import type { FileReading } from '@bellwether/contract/sources/imports';
import {
  DateOrder,
  DecimalMark,
  type Field,
  type Mapping,
  type StatusMeaning,
} from '@bellwether/contract/sources/mapping';
import { MEANINGS_OF } from '@bellwether/contract/sources/rules';
import type { Source } from '@bellwether/contract/sources/schemas';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/ui/chips';
import { useMe } from '@/hooks/use-me';

export interface MappingProps {
  source: Source;
  reading: FileReading;
  /** What is saved or has been answered, without what the reader worked out. */
  mapping: Mapping;
  onAnswer: (answer: Mapping) => void;
}

export interface Choice<Value> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface MappingChoices {
  column: (field: Field) => Choice<string>;
  dateOrder: Choice<DateOrder>;
  decimalMark: (field: Field) => Choice<DecimalMark>;
  status: (key: string) => Choice<StatusMeaning>;
  studio: (key: string) => Choice<string>;
}

const NONE = '';

/** Each thing that a mapping decides, as a choice that a question and the editor both offer. */
export function useMappingChoices({ source, reading, mapping, onAnswer }: MappingProps): MappingChoices {
  const { t } = useTranslation();
  const locations = useMe().locations.filter(({ id }) => id === (source.locationId ?? id));
  const headers = [
    ...reading.headers.map(({ name, example }) => ({ value: name, label: name, detail: example })),
    { value: NONE, label: t('sources.mapping.no_column') },
  ];
  const owners = [
    ...locations.map(({ id, name }) => ({ value: id, label: name })),
    { value: NONE, label: t('sources.mapping.not_ours') },
  ];
  return {
    column: (field) => ({
      options: headers,
      value: reading.columns[field],
      onChange: (header) => onAnswer({ columns: { [field]: header || null } }),
    }),
    dateOrder: {
      options: DateOrder.options.map((value) => ({ value, label: t(`sources.mapping.${value}`) })),
      value: mapping.dateOrder,
      onChange: (dateOrder) => onAnswer({ dateOrder }),
    },
    decimalMark: (field) => ({
      options: DecimalMark.options.map((value) => ({ value, label: t(`sources.mapping.${value}`) })),
      value: mapping.decimalMarks?.[field],
      onChange: (mark) => onAnswer({ decimalMarks: { [field]: mark } }),
    }),
    status: (key) => ({
      options: MEANINGS_OF[source.kind].map((value) => ({ value, label: t(`sources.meanings.${value}`) })),
      value: reading.statuses.find((status) => status.key === key)?.meaning ?? mapping.statuses?.[key],
      onChange: (meaning) => onAnswer({ statuses: { [key]: meaning } }),
    }),
    studio: (key) => ({
      options: owners,
      value: reading.studios.find((studio) => studio.key === key)?.locationId ?? NONE,
      onChange: (locationId) => onAnswer({ studios: { [key]: locationId || null } }),
    }),
  };
}
