import type { FieldBinding } from '@/hooks/use-schema-form';
import type { FieldProps } from './field';

/** A `date` is `YYYY-MM-DD` and a `time` is `HH:mm`. Both are the location's, with no zone. */
export interface MomentFieldProps extends FieldProps, FieldBinding<string | null | undefined, string> {
  mode: 'date' | 'time';
  earliestDay?: string;
}
