import fastifyHelmet from '@fastify/helmet';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/accountRoutes.ts';
import { aiRoutes } from './ai/aiRoutes.ts';
import { appleSignInRoutes } from './appleSignIn/appleSignInRoutes.ts';
import { authRoutes } from './auth/authRoutes.ts';
import { authenticateRequest } from './auth/bearerTokens.ts';
import { billingRoutes } from './billing/billingRoutes.ts';
import { scheduleCleanup } from './db/scheduleCleanup.ts';
import type { Dependencies } from './Dependencies.ts';
import { healthRoutes } from './health/healthRoutes.ts';
import { ApiError } from './http/ApiError.ts';
import { drainConnectionsOnClose } from './http/drainConnections.ts';
import { handleError } from './http/handleError.ts';
import { logSerializers } from './http/logSerializers.ts';
import { productRoutes } from './products/productRoutes.ts';
import { registerRequestLimit } from './rateLimits/requestLimit.ts';
import { recordRoutes } from './records/recordRoutes.ts';
import { referralRoutes } from './referral/referralRoutes.ts';

const MAX_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

const ROUTE_PLUGINS = [
  healthRoutes,
  authRoutes,
  appleSignInRoutes,
  accountRoutes,
  recordRoutes,
  billingRoutes,
  referralRoutes,
  aiRoutes,
  productRoutes,
];

// HTTP clients send a default Content-Type with an empty POST or DELETE, which Fastify would refuse.
async function ignoreEmptyBodyType({ raw: { headers } }: FastifyRequest): Promise<void> {
  const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
  if (!hasBody) delete headers['content-type'];
}

/**
 * Returns the app without listening. `extendApp` adds an entry point's own plugins and hooks, ahead
 * of authentication and the routes. The caller closes `dependencies.store`.
 */
export async function createApp(
  dependencies: Dependencies,
  extendApp?: (app: FastifyInstance) => Promise<void>,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { ...dependencies.logging, serializers: logSerializers },
    trustProxy: dependencies.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });

  app.decorate('dependencies', dependencies);
  app.decorateRequest('user');
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'route_not_found', 'The server doesn’t know this request.');
  });

  await extendApp?.(app);
  await app.register(fastifyHelmet);
  await registerRequestLimit(app);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onRequest', authenticateRequest);
  app.addHook('onRequest', ignoreEmptyBodyType);
  drainConnectionsOnClose(app);
  scheduleCleanup(app);

  for (const routes of ROUTE_PLUGINS) app.register(routes);
  return app;
}
