import type { ErrorCode } from './errorCodes';

/** Values that the translation of an error code interpolates. */
export type ErrorParams = Record<string, string | number>;

/** An expected failure. `message` is for logs; users see the translation of `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
