import type { ErrorResponse } from '@evenstep/core';

/** A failed request. Unlike an axios error, it holds neither the request body nor the token. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** Null when no response arrived: a network error or a timeout. */
  readonly status: number | null;
  readonly body: ErrorResponse | null;

  constructor(status: number | null, body: ErrorResponse | null = null) {
    super(
      status === null
        ? 'The request received no response'
        : `The request failed with status ${status}`,
    );
    this.status = status;
    this.body = body;
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** Returns the text that the user sees for a failed action. */
export function formatErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return 'Needs connection. Check that you’re online and try again.';
  if (error instanceof ApiError && error.body) return error.body.message;
  return 'Something went wrong. Please try again.';
}
