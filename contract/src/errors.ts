import type * as z from 'zod';
import type { ErrorCode, WordingValues } from './wording';

/** What went wrong, in a form that either side can put into the reader's language. */
export interface Problem {
  code: ErrorCode;
  values?: WordingValues;
}

export interface ErrorBody extends Problem {
  message: string;
  /** As HTTP would answer, which tells a socket's client too whether trying again can help. */
  status: number;
  /** A message for each field at fault, by its dotted path. */
  fields?: Record<string, string>;
}

/** Options for `.refine()` that name the problem and, on an object, the field at fault. */
export function refusedAs(code: ErrorCode, field?: string): { params: Problem; path?: string[] } {
  return { params: { code }, ...(field && { path: [field] }) };
}

export function problemOf(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): Problem {
  switch (issue.code) {
    case 'custom':
      return (issue.params as Problem | undefined) ?? { code: 'field_invalid' };
    case 'too_small': {
      const values = { limit: Number(issue.minimum) };
      if (issue.origin === 'string' || issue.origin === 'array') {
        return values.limit === 1
          ? { code: 'field_required' }
          : { code: `${issue.origin === 'string' ? 'text' : 'list'}_too_short`, values };
      }
      return { code: issue.inclusive ? 'number_too_small' : 'number_not_above', values };
    }
    case 'too_big': {
      const values = { limit: Number(issue.maximum) };
      if (issue.origin === 'string') return { code: 'text_too_long', values };
      return { code: issue.origin === 'array' ? 'list_too_long' : 'number_too_big', values };
    }
    case 'invalid_format':
      return { code: issue.format === 'email' ? 'email_invalid' : 'field_invalid' };
    case 'invalid_type':
      if (issue.expected === 'int') return { code: 'number_not_whole' };
      if (issue.expected === 'number') return { code: 'number_invalid' };
      return { code: issue.input === undefined || issue.input === null ? 'field_required' : 'field_invalid' };
    case 'invalid_value':
      return { code: 'choice_required' };
    default:
      return { code: 'field_invalid' };
  }
}
