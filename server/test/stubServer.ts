import Fastify, { type FastifyInstance } from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { onTestFinished } from 'vitest';

/** Serves the routes that `addRoutes` declares on a loopback port until the test finishes. */
export async function startStubServer(addRoutes: (server: FastifyInstance) => void) {
  const server = Fastify({ forceCloseConnections: true });
  addRoutes(server);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  return { url, close: () => server.close() };
}

/** Returns a function that signs RS256 tokens, and the key set that verifies them. */
export async function createTokenIssuer() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: 'key-1' };
  return {
    keySet: { keys: [{ ...(await exportJWK(publicKey)), ...header }] },
    signToken: (claims: JWTPayload) =>
      new SignJWT(claims).setProtectedHeader(header).sign(privateKey),
  };
}
