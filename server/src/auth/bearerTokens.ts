import type { SignInResponse } from '@evenstep/core';
import type { FastifyRequest } from 'fastify';
import { getAccount } from '../account/getAccount.ts';
import type { User } from '../account/UserStore.ts';
import type { Dependencies } from '../Dependencies.ts';
import { createUnauthorizedError } from '../http/ApiError.ts';
import { generateToken, hashToken } from './secrets.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Opts the route out of authentication. */
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** The owner of the bearer token. Not set on a public route. */
    user: User;
  }
}

export function findBearerToken({ headers }: FastifyRequest): string | null {
  return headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? null;
}

export function getBearerTokenHash(request: FastifyRequest): string {
  const token = findBearerToken(request);
  if (!token) throw createUnauthorizedError();
  return hashToken(token);
}

export async function authenticateRequest(request: FastifyRequest): Promise<void> {
  if (request.is404 || request.routeOptions.config.isPublic) return;

  const { credentials } = request.server.dependencies.store;
  const user = await credentials.findTokenOwner(getBearerTokenHash(request));
  if (!user) throw createUnauthorizedError();
  request.user = user;
}

export async function signInUser(dependencies: Dependencies, user: User): Promise<SignInResponse> {
  const token = generateToken();
  await dependencies.store.credentials.insertToken({
    tokenHash: hashToken(token),
    userId: user.id,
    createdAt: dependencies.getNow().toISOString(),
    lastPushNumber: 0,
  });
  return { token, account: await getAccount(dependencies, user) };
}
