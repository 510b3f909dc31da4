import type { FastifyInstance } from 'fastify';

/**
 * Ends each busy connection after its response once `app` is closing. `close()` ends only the
 * connections that are idle at that moment, and would wait for the keep-alive timeout of the rest.
 */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
