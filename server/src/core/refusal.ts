import { problemOf, type ErrorBody, type Problem } from '@bellwether/contract/errors';
import type { Language } from '@bellwether/contract/language';
import type { ErrorCode, WordingValues } from '@bellwether/contract/wording';
import type * as z from 'zod';
import { word } from './wording';

/** A request that the server turns down, with the reason that its sender will read. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly fields?: Record<string, Problem>,
  ) {
    super(problem.code);
  }

  toBody(language: Language): ErrorBody {
    const describe = ({ code, values }: Problem): string => word(language, `errors.${code}`, values);
    const fields =
      this.fields && Object.entries(this.fields).map(([name, problem]) => [name, describe(problem)]);
    return {
      ...this.problem,
      status: this.status,
      message: describe(this.problem),
      fields: fields && Object.fromEntries(fields),
    };
  }
}

export const signedOut = (): Refusal => new Refusal(401, { code: 'signed_out' });
export const forbidden = (): Refusal => new Refusal(403, { code: 'forbidden' });
export const notFound = (): Refusal => new Refusal(404, { code: 'not_found' });
export const tooOften = (): Refusal => new Refusal(429, { code: 'too_often' });

export function invalid(code: ErrorCode, field?: string, values?: WordingValues): Refusal {
  return new Refusal(400, { code, values }, field ? { [field]: { code, values } } : undefined);
}

export function conflict(code: ErrorCode, values?: WordingValues): Refusal {
  return new Refusal(409, { code, values });
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(value, { reportInput: true });
  if (!error) return data;
  // Reversed, so that a field's first issue is the one kept.
  const fields = error.issues
    .slice(0, 50)
    .reverse()
    .filter((issue) => issue.path.length > 0)
    .map((issue) => [issue.path.join('.'), problemOf(issue)]);
  throw fields.length > 0
    ? new Refusal(400, { code: 'invalid' }, Object.fromEntries(fields))
    : invalid('malformed');
}
