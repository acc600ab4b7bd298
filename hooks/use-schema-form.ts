import { problemOf } from '@bellwether/contract/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  get,
  useForm,
  useFormState,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type * as z from 'zod';
import { ApiError } from '@/src/api/api-error';
import { describeProblem } from '@/src/i18n';
import { showFailure } from '@/src/utils/toast';

/** What every field of the kit takes. */
export interface FieldBinding<Value, Changed = Value> {
  value: Value;
  onChange: (value: Changed) => void;
  error?: string;
}

export interface Submittable {
  submit: () => void;
  isSaving: boolean;
  isDirty: boolean;
}

export interface SchemaForm<Values extends FieldValues> extends Submittable {
  values: Values;
  /** Spread it into a field: `<TextField label="…" {...form.field('name')} />`. */
  field: <Name extends Path<Values>>(name: Name) => FieldBinding<PathValue<Values, Name>>;
}

interface Options<Values extends FieldValues, Valid> {
  schema: z.ZodType<Valid, Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  /** If it rejects, what was typed stays, and the fault is marked or shown in a toast. */
  save: (valid: Valid) => Promise<unknown>;
  /** Where to show a failure that names no field, instead of a toast. */
  failureField?: NoInfer<Path<Values>>;
}

/** A form checked by the same schema that the server will use. */
export function useSchemaForm<Values extends FieldValues, Valid>({
  schema,
  defaults,
  save,
  failureField,
}: Options<Values, Valid>): SchemaForm<Values> {
  const { control, handleSubmit, setValue, setError } = useForm<Values, unknown, Valid>({
    defaultValues: defaults,
    resolver: zodResolver(schema, { error: (issue) => describeProblem(problemOf(issue)) }),
  });
  const values = useWatch({ control }) as Values;
  const { errors, isDirty, isSubmitting, isSubmitted } = useFormState({ control });
  // State would lag behind a double tap.
  const isBusy = useRef(false);

  function showRefusal(error: unknown): void {
    const fields = error instanceof ApiError ? Object.entries(error.fields) : [];
    for (const [name, message] of fields) setError(name as Path<Values>, { message });
    if (!failureField || !(error instanceof ApiError)) showFailure(error);
    else if (fields.length === 0) setError(failureField, { message: describeProblem(error.problem) });
  }

  function submit(): void {
    if (isBusy.current) return;
    isBusy.current = true;
    void handleSubmit((valid) => save(valid).catch(showRefusal))().finally(() => (isBusy.current = false));
  }

  return {
    values,
    isDirty,
    isSaving: isSubmitting,
    submit,
    field: (name) => ({
      value: get(values, name),
      error: isSubmitting ? undefined : (get(errors, name) as FieldError | undefined)?.message,
      onChange: (value) => setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
    }),
  };
}
