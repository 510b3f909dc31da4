import type { FastifyRequest } from 'fastify';

// A type alias, because Fastify's serializer type requires an index signature.
type LoggedError = {
  type: string;
  code?: string;
  message: string;
  stack: string;
  cause?: LoggedError;
};

const REDACTED_MESSAGE = '[redacted]';
const MAX_CAUSE_DEPTH = 4;

function getStackFrames({ stack = '', message }: Error): string {
  // A multi-line message can contain text that looks like a frame.
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line))
    .join('\n');
}

function serializeError(error: unknown, depth = 0): LoggedError {
  if (!(error instanceof Error))
    return { type: typeof error, message: REDACTED_MESSAGE, stack: '' };

  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    message: REDACTED_MESSAGE,
    stack: getStackFrames(error),
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/**
 * Allow-lists the logged fields. A URL can hold a barcode, and the message of a Drizzle or SMTP
 * error holds query parameters or an email address.
 */
export const logSerializers = {
  req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
  res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
  err: (error: unknown) => serializeError(error),
};
