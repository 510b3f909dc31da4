import { setTimeout as delay } from 'node:timers/promises';
import { AiError } from './AiError.ts';

export interface ProviderEndpoint {
  url: URL;
  apiKey: string | undefined;
}

const MAX_RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10_000;
const QUOTA_ERROR_CODE = 'insufficient_quota';

/** The log keeps an error's `code` and redacts its message. */
class ProviderError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`The AI provider refused the request: ${code}`);
    this.code = code;
  }
}

function getRetryDelayMs(response: Response, retryCount: number): number {
  const retryAfterSeconds = Number.parseFloat(response.headers.get('retry-after') ?? '');
  return retryAfterSeconds >= 0 ? retryAfterSeconds * 1000 : FIRST_RETRY_DELAY_MS * 2 ** retryCount;
}

async function postWithBackoff(
  { url, apiKey }: ProviderEndpoint,
  body: string,
  signal: AbortSignal,
): Promise<unknown> {
  const headers = new Headers({ 'content-type': 'application/json' });
  if (apiKey) headers.set('authorization', `Bearer ${apiKey}`);

  for (let retryCount = 0; ; retryCount++) {
    // A redirect would send the user's photo to a host that the operator did not configure.
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body,
      signal,
      redirect: 'manual',
    });
    if (response.ok) return response.json();

    const isOutOfCredit = (await response.text()).includes(QUOTA_ERROR_CODE);
    const cause = new ProviderError(isOutOfCredit ? QUOTA_ERROR_CODE : `http_${response.status}`);
    if (response.status !== 429 || isOutOfCredit) throw new AiError('ai_unavailable', cause);

    const delayMs = getRetryDelayMs(response, retryCount);
    if (retryCount === MAX_RETRY_COUNT || delayMs > MAX_RETRY_DELAY_MS)
      throw new AiError('ai_busy', cause);
    await delay(delayMs, undefined, { signal });
  }
}

/** Returns the JSON response. Retries only a rate limit, and rejects only with an `AiError`. */
export async function postToProvider(
  endpoint: ProviderEndpoint,
  body: object,
  signal: AbortSignal,
): Promise<unknown> {
  try {
    return await postWithBackoff(endpoint, JSON.stringify(body), signal);
  } catch (error) {
    if (error instanceof AiError) throw error;
    throw new AiError(signal.aborted ? 'ai_timeout' : 'ai_unavailable', error);
  }
}
