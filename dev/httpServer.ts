import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves `handler`, by default on an ephemeral loopback port. */
export async function startHttpServer(handler: RequestListener, { port = 0, host = '127.0.0.1' } = {}) {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
