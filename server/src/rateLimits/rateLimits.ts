import { normalizeIP } from '@fastify/rate-limit';
import { addMinutes } from 'date-fns/addMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { FastifyRequest } from 'fastify';
import { hashWithSecret } from '../auth/secrets.ts';
import type { Dependencies } from '../Dependencies.ts';
import { ApiError } from '../http/ApiError.ts';

export interface RateLimit {
  /** Limits with the same name share one counter for each subject. */
  name: string;
  maxCount: number;
  windowMinutes: number;
}

type RequestHook = (request: FastifyRequest) => Promise<void>;

export function createRateLimitError(retryAfterMs: number): ApiError {
  const delayText = formatDistanceStrict(retryAfterMs, 0, { roundingMethod: 'ceil' });
  return new ApiError(429, 'rate_limited', `Too many tries. Try again in ${delayText}.`, {
    headers: { 'retry-after': String(Math.ceil(retryAfterMs / 1000)) },
  });
}

/** Counts one use by `subject` in the store, which all instances share, and throws 429 past it. */
export async function enforceRateLimit(
  { store, secret, getNow, rateLimitMultiplier }: Dependencies,
  { name, maxCount, windowMinutes }: RateLimit,
  subject: string,
): Promise<void> {
  const now = getNow();
  const { count, expiresAt } = await store.rateLimits.incrementCounter(
    {
      subjectHash: hashWithSecret(secret, subject),
      name,
      expiresAt: addMinutes(now, windowMinutes).toISOString(),
    },
    now.toISOString(),
  );
  if (count > maxCount * rateLimitMultiplier) {
    throw createRateLimitError(Date.parse(expiresAt) - now.getTime());
  }
}

/** Returns a route hook that applies `limit` to each IPv4 address or IPv6 /64 network. */
export function limitByIp(limit: RateLimit): RequestHook {
  return ({ server, ip }) => enforceRateLimit(server.dependencies, limit, normalizeIP(ip));
}

/** Returns a route hook that applies `limit` to each account. */
export function limitByUser(limit: RateLimit): RequestHook {
  return ({ server, user }) => enforceRateLimit(server.dependencies, limit, user.id);
}
