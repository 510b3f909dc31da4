import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError.ts';
import { getAccount } from './getAccount.ts';

/** A route's `onRequest` hook that refuses an account without Pro. */
export async function requirePro(request: FastifyRequest): Promise<void> {
  const { entitlement } = await getAccount(request.server.dependencies, request.user);
  if (!entitlement.pro) throw new ApiError(403, 'pro_required', 'This needs Evenstep Pro.');
}

/** A route's `onRequest` hook that refuses an account that has not allowed AI processing. */
export async function requireAiConsent(request: FastifyRequest): Promise<void> {
  if (!request.user.hasAiConsent) {
    throw new ApiError(403, 'ai_consent_required', 'Allow AI features to use this.');
  }
}
