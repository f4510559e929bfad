import type { FieldError, Mismatch } from '@dermomap/core';

/** A call that did not succeed. The message is for the user. */
export class ApiError extends Error {
  constructor(
    /** 0 when no answer came from the server. */
    readonly status: number,
    /** The problem document's code, or `unreachable`, `timeout` or `bad_answer`. */
    readonly code: string,
    message: string,
    readonly errors: FieldError[] = [],
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function unreachable(): ApiError {
  return new ApiError(0, 'unreachable', 'The server cannot be reached. Check your connection and try again.');
}

/** Whether the server itself said no, so that the same call would fail again. */
export function isRefused(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === 'bad_answer') return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 412, 429].includes(error.status);
}

/** The app and the server speak different versions, so no call can succeed until one is updated. */
export function isMismatch(error: unknown): error is ApiError & Mismatch {
  return error instanceof ApiError && ['app_too_old', 'app_too_new'].includes(error.code);
}

export function isUnanswered(error: unknown): boolean {
  return error instanceof ApiError && error.status === 0;
}
