import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify, type JWTPayload } from 'jose';
import { APPLE_ISSUER, createAppleIdClient } from '../src/appleSignIn/appleIdClient.ts';
import { createTokenIssuer, startStubServer } from './stubServer.ts';
import { TEST_NOW } from './testApp.ts';

type FormRoute = { Body: Record<'client_id' | 'client_secret' | 'code' | 'token', string> };

const BUNDLE_ID = 'com.example.evenstep';
const TEAM_ID = 'TEAM123456';

const issuer = await createTokenIssuer();
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** Starts a stand-in for appleid.apple.com and returns the real client, pointed at it. */
export async function startAppleIdServer() {
  const now = new Date(TEST_NOW);
  const identityTokensByCode = new Map<string, string>();
  const revokedTokens: string[] = [];

  const { url, close } = await startStubServer((server) => {
    server.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (_request: unknown, body: string) => Object.fromEntries(new URLSearchParams(body)),
    );
    server.addHook<FormRoute>('preHandler', async ({ body }) => {
      if (!body) return;
      await jwtVerify(body.client_secret, clientKeys.publicKey, {
        issuer: TEAM_ID,
        subject: body.client_id,
        audience: APPLE_ISSUER,
        currentDate: now,
      });
    });
    server.get('/auth/keys', () => issuer.keySet);
    server.post<FormRoute>('/auth/token', async ({ body: { code } }, reply) => {
      const identityToken = identityTokensByCode.get(code);
      if (!identityTokensByCode.delete(code))
        return reply.code(400).send({ error: 'invalid_grant' });
      return { refresh_token: `refresh-${code}`, id_token: identityToken };
    });
    server.post<FormRoute>('/auth/revoke', async ({ body }) => {
      revokedTokens.push(body.token);
      return '';
    });
  });

  /** Returns what the phone receives from Apple's sheet. */
  async function createCredential(claims: JWTPayload, signToken = issuer.signToken) {
    const authorizationCode = randomUUID();
    const identityToken = await signToken({
      iss: APPLE_ISSUER,
      aud: BUNDLE_ID,
      sub: randomUUID(),
      exp: now.getTime() / 1000 + 600,
      ...claims,
    });
    identityTokensByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode };
  }

  const appleIdClient = createAppleIdClient({
    baseUrl: url,
    bundleId: BUNDLE_ID,
    teamId: TEAM_ID,
    keyId: 'KEY1234567',
    privateKey: clientKeys.privateKey,
    getNow: () => now,
  });
  return { appleIdClient, createCredential, revokedTokens, close };
}
