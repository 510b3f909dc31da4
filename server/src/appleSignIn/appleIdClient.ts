import type { KeyObject } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  SignJWT,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export interface AppleIdentity {
  subject: string;
  /** Null unless Apple verified the address. */
  email: string | null;
}

export interface AppleIdClient {
  verifyIdentityToken(identityToken: string, nonce: string): Promise<AppleIdentity>;
  /** Returns the refresh token. `authorizationCode` must have been issued to `subject`. */
  exchangeCode(authorizationCode: string, subject: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
}

interface AppleIdClientOptions {
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  getNow: () => Date;
}

const REQUEST_TIMEOUT_MS = 5000;

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().toLowerCase().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

const tokenResponseSchema = z.union([
  z.object({ refresh_token: z.string(), id_token: z.string() }),
  z.object({ error: z.literal('invalid_grant') }),
]);

export function createInvalidCredentialError(cause?: unknown): ApiError {
  const message = 'Apple didn’t confirm this sign-in. Please try again.';
  return new ApiError(400, 'invalid_apple_credential', message, { cause });
}

function throwUnavailableError(cause: unknown): never {
  const message = 'Apple isn’t answering. Try again, or sign in with your email.';
  throw new ApiError(502, 'apple_unavailable', message, { cause });
}

function createKeyResolver(baseUrl: string): JWTVerifyGetKey {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl));
  return (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      return throwUnavailableError(error);
    });
}

async function postForm(
  { baseUrl, bundleId, teamId, keyId, privateKey, getNow }: AppleIdClientOptions,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const clientSecret = await new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt(getNow())
    .setExpirationTime(addMinutes(getNow(), 5))
    .sign(privateKey);
  return fetch(new URL(path, baseUrl), {
    method: 'POST',
    body: new URLSearchParams({ ...fields, client_id: bundleId, client_secret: clientSecret }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

export function createAppleIdClient(options: AppleIdClientOptions): AppleIdClient {
  const resolveKey = createKeyResolver(options.baseUrl);

  return {
    async verifyIdentityToken(identityToken, nonce) {
      try {
        const { payload } = await jwtVerify(identityToken, resolveKey, {
          algorithms: ['RS256'],
          issuer: APPLE_ISSUER,
          audience: options.bundleId,
          requiredClaims: ['exp'],
          currentDate: options.getNow(),
        });
        const claims = claimsSchema.extend({ nonce: z.literal(nonce) }).parse(payload);
        return { subject: claims.sub, email: (claims.email_verified && claims.email) || null };
      } catch (error) {
        throw error instanceof ApiError ? error : createInvalidCredentialError(error);
      }
    },

    async exchangeCode(code, subject) {
      const body = await postForm(options, '/auth/token', {
        grant_type: 'authorization_code',
        code,
      })
        .then(async (response) => tokenResponseSchema.parse(await response.json()))
        .catch(throwUnavailableError);
      if ('error' in body || decodeJwt(body.id_token).sub !== subject) {
        throw createInvalidCredentialError();
      }
      return body.refresh_token;
    },

    async revokeToken(token) {
      const fields = { token, token_type_hint: 'refresh_token' };
      const response = await postForm(options, '/auth/revoke', fields);
      if (!response.ok) throw new Error(`POST /auth/revoke returned ${response.status}`);
    },
  };
}
