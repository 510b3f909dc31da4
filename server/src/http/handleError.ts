import type { ErrorResponse } from '@evenstep/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError.ts';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  const { validation, statusCode = 500, code } = error;
  if (error instanceof ApiError) return error;

  const issue = validation?.[0];
  if (issue?.message) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || undefined;
    return new ApiError(400, 'invalid_request', issue.message, { field });
  }

  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(413, 'body_too_large', 'This is too large to send.');
  }
  const isUploadAborted = error === request.raw.errored;
  // Only Fastify's own status is forwarded: an upstream client's 401 would sign the user out.
  if (statusCode < 500 && (isUploadAborted || String(code).startsWith('FST_'))) {
    return new ApiError(statusCode, 'invalid_request', 'The server couldn’t read this request.');
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, field, headers } = toApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  else if (error.cause) request.log.warn({ err: error }, 'Request refused');

  reply
    .code(statusCode)
    .headers(headers)
    .send({ code, message, field } satisfies ErrorResponse & { field?: string });
}
