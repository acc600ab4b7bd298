import type { Problem } from '@bellwether/contract/errors';

/** A call that failed. Status 0 means that no answer came. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly fields: Record<string, string> = {},
  ) {
    super(problem.code);
  }
}

export const unreachable = (): ApiError => new ApiError(0, { code: 'unreachable' });

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** The server has said no to this very request, so sending it again would change nothing. */
export function isRefusal(error: unknown): error is ApiError {
  return hasStatus(error, 400, 403, 404, 409, 413, 422);
}

export function problemOfError(error: unknown): Problem {
  if (error instanceof ApiError) return error.problem;
  console.error(error);
  return { code: 'unexpected' };
}
