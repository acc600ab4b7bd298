import type { ErrorCode, WordingValues } from '@bellwether/contract/wording';

/** Why a studio's export can't be fetched or read. */
export class ExportError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values?: WordingValues,
  ) {
    super(code);
  }
}
