import type { FastifyReply, FastifyRequest } from 'fastify';
import { createAiClient } from '../src/ai/createAiClient.ts';
import { startStubServer } from './stubServer.ts';

type Responder = (reply: FastifyReply) => unknown;

export function createCompletionResponder(message: object, finishReason = 'stop'): Responder {
  return (reply) =>
    reply.send({
      object: 'chat.completion',
      choices: [
        {
          index: 0,
          finish_reason: finishReason,
          message: { role: 'assistant', content: null, refusal: null, ...message },
        },
      ],
    });
}

export function createErrorResponder(status: number, error = {}, headers = {}): Responder {
  return (reply) => reply.code(status).headers(headers).send({ error });
}

/** Returns the real client of a loopback provider. The last of `responders` repeats. */
export async function startAiProviderServer(responders: Responder[], environment = {}) {
  const requests: Pick<FastifyRequest, 'headers' | 'body'>[] = [];
  const { url } = await startStubServer((server) => {
    server.post('/v1/chat/completions', ({ headers, body }, reply) => {
      requests.push({ headers, body });
      (responders[requests.length - 1] ?? responders.at(-1))?.(reply);
    });
  });
  const aiClient = createAiClient({
    AI_BASE_URL: `${url}/v1/`,
    AI_MODEL: 'test-model',
    ...environment,
  });
  return { aiClient, requests };
}
