import type { Schemas } from './types';

type ErrorResponse = Schemas['ErrorResponse'];

/** The `code` of a request that got no answer from the Pipkin server. */
export const NETWORK_ERROR_CODE = 'network_error';

export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly details: ErrorResponse,
    readonly status?: number,
  ) {
    super(details.message);
    this.name = 'ApiError';
    this.code = details.code;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request might succeed if it is sent again. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}
