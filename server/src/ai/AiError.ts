import { ApiError } from '../http/ApiError.ts';

// A provider's status is never forwarded, because a 401 would sign the user out.
const AI_ERRORS = {
  ai_not_configured: [503, 'This feature is unavailable because AI isn’t set up on this server.'],
  ai_unavailable: [502, 'The AI service is unavailable. Please try again later.'],
  ai_busy: [503, 'The AI service is busy. Please try again in a minute.'],
  ai_timeout: [503, 'The AI service took too long. Please try again.'],
  ai_refused: [502, 'The AI service declined this request. Change it and try again.'],
  ai_invalid_output: [502, 'The AI service gave an answer that we can’t use. Please try again.'],
} as const;

export class AiError extends ApiError {
  constructor(code: keyof typeof AI_ERRORS, cause?: unknown) {
    const [statusCode, message] = AI_ERRORS[code];
    super(statusCode, code, message, { cause });
  }
}
