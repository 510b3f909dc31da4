import { auth } from '@googleapis/androidpublisher';
import { createLocalJWKSet, type JWTPayload } from 'jose';
import type { GoogleSubscription } from '../src/billing/googleSubscription.ts';
import { createGoogleVerifier } from '../src/billing/googleVerifier.ts';
import { createTokenIssuer, startStubServer } from './stubServer.ts';

type TokenRoute = { Params: { token: string } };

const PACKAGE_NAME = 'com.example.evenstep';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const ACCESS_TOKEN = 'test-access-token';
const PUSH_AUDIENCE = 'https://api.example.com/billing/notifications/google';
const PUSH_EMAIL = 'push@example.com';

const issuer = await createTokenIssuer();

/** Starts a stand-in for the Play Developer API and returns the real verifier, pointed at it. */
export async function startGooglePlayServer(getNow: () => Date) {
  const subscriptionsByToken = new Map<string, GoogleSubscription>();
  const acknowledgedTokens: string[] = [];
  /** The error statuses of the next requests, by method. */
  const failureQueues: Record<string, number[]> = { GET: [], POST: [] };

  const { url } = await startStubServer((server) => {
    server.addHook('onRequest', async ({ method, headers }, reply) => {
      const isAuthorized = headers.authorization === `Bearer ${ACCESS_TOKEN}`;
      const status = isAuthorized ? failureQueues[method]?.shift() : 401;
      if (status) return reply.code(status).send({ error: { code: status } });
    });
    server.get<TokenRoute>(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
      async ({ params }, reply) =>
        subscriptionsByToken.get(params.token) ?? reply.code(400).send({ error: { code: 400 } }),
    );
    server.post<TokenRoute>(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
      async ({ params: { token } }, reply) => {
        acknowledgedTokens.push(token);
        const acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        subscriptionsByToken.set(token, {
          ...subscriptionsByToken.get(token),
          acknowledgementState,
        });
        return reply.code(204).send();
      },
    );
  });

  /** Returns the request that Pub/Sub sends for a real-time developer notification. */
  async function createPushRequest(
    event: object,
    claims: JWTPayload = {},
    signToken = issuer.signToken,
  ) {
    const token = await signToken({
      iss: 'https://accounts.google.com',
      aud: PUSH_AUDIENCE,
      exp: getNow().getTime() / 1000 + 3600,
      email: PUSH_EMAIL,
      email_verified: true,
      ...claims,
    });
    const data = btoa(JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...event }));
    return {
      method: 'POST' as const,
      url: '/billing/notifications/google',
      headers: { authorization: `Bearer ${token}` },
      body: { message: { data, messageId: '1' } },
    };
  }

  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: ACCESS_TOKEN });
  const verifier = createGoogleVerifier({
    packageName: PACKAGE_NAME,
    clientOptions: { auth: authClient, rootUrl: url },
    pushAuthentication: {
      keySet: createLocalJWKSet(issuer.keySet),
      audience: PUSH_AUDIENCE,
      serviceAccountEmail: PUSH_EMAIL,
    },
    getNow,
  });
  return { verifier, subscriptionsByToken, acknowledgedTokens, failureQueues, createPushRequest };
}
