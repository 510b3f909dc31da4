import { once } from 'node:events';
import { connect } from 'node:net';
import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { drainConnectionsOnClose } from '../drainConnections.ts';

describe('drainConnectionsOnClose', () => {
  it('ends a connection that never sent a request', async () => {
    const app = Fastify();
    drainConnectionsOnClose(app);
    await app.listen({ host: '127.0.0.1', port: 0 });
    connect(app.server.address().port, '127.0.0.1');
    const [socket] = await once(app.server, 'connection');

    await app.close();

    expect(socket.destroyed).toBe(true);
  });
});
