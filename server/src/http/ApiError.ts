interface ApiErrorOptions extends ErrorOptions {
  headers?: Record<string, string>;
  /** The dotted path of the invalid request field. */
  field?: string;
}

/** Becomes the response `{ code, message, field }`. The app shows `message` to the user. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly headers: Record<string, string>;
  readonly field: string | undefined;

  constructor(statusCode: number, code: string, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
    this.headers = options.headers ?? {};
    this.field = options.field;
  }
}

/** The only 401, because the app signs out on that status. */
export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Please sign in again.', {
    headers: { 'www-authenticate': 'Bearer' },
  });
}
