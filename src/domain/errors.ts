import type { ErrorCode } from './types';

/**
 * The server's error codes, and three that the app assigns:
 * - `NETWORK`: no response from the API arrived before the deadline.
 * - `CANCELLED`: the response was discarded, because its session had ended.
 * - `UNEXPECTED`: the error was not an `ApiError`.
 */
export type ApiErrorCode = ErrorCode | 'NETWORK' | 'CANCELLED' | 'UNEXPECTED';

const SESSION_END_REASONS = ['INVALID_TOKEN', 'NOT_AUTHORISED', 'ACCOUNT_DISABLED'] as const;

export type SessionEndReason = (typeof SESSION_END_REASONS)[number];

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'UNEXPECTED';
}

export function isSessionEndReason(code: ApiErrorCode): code is SessionEndReason {
  return SESSION_END_REASONS.some((reason) => reason === code);
}

const INDETERMINATE_CODES: ApiErrorCode[] = [
  'NETWORK',
  'SERVICE_UNAVAILABLE',
  'CANCELLED',
  'UNEXPECTED',
];

/** Returns true if the server may have committed the request that failed with `code`. */
export function isIndeterminateError(code: ApiErrorCode): boolean {
  return INDETERMINATE_CODES.includes(code);
}
