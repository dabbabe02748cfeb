import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

/** Exceeds the 60 s idle timeout of common proxies, so the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 25_000;

export interface Listener {
  server: Server;
  url: string;
  port: number;
  /** Stops accepting connections, and resolves when the active requests end or `DRAIN_TIMEOUT_MS` passes. */
  drain(): Promise<void>;
}

export async function startListener(host: string, requestedPort: number): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  let activeRequestCount = 0;
  const closeConnectionsIfDrained = () => {
    if (!server.listening && activeRequestCount === 0) server.closeAllConnections();
  };
  server.on('request', (_request, response) => {
    activeRequestCount += 1;
    if (!server.listening) response.setHeader('Connection', 'close');
    response.once('close', () => {
      activeRequestCount -= 1;
      closeConnectionsIfDrained();
    });
  });

  await once(server.listen(requestedPort, host), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    server,
    port,
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    async drain() {
      const closeEvent = once(server.close(), 'close');
      const timer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      closeConnectionsIfDrained();
      await closeEvent;
      clearTimeout(timer);
    },
  };
}
