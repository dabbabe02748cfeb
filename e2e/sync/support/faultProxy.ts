import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A number is the status of an HTML page that the proxy returns in place of the server's response. */
export type Fault = 'dropRequest' | 'dropResponse' | number;

/** An HTTP proxy between one device and the server. Requests are identified as `METHOD /path`. */
export async function startFaultProxy(serverUrl: string) {
  const proxyServer = createServer((request, response) => {
    const requestLine = `${request.method} ${request.url}`;
    const fault = proxy.isOffline ? 'dropRequest' : proxy.getFault(requestLine);
    if (fault === 'dropRequest') {
      response.destroy();
    } else if (typeof fault === 'number') {
      request.resume().on('end', () => response.writeHead(fault, { 'content-type': 'text/html' }).end('<p>Proxy'));
    } else {
      const { method, headers } = request;
      const upstreamRequest = sendRequest(proxy.serverUrl + request.url, { method, headers }, (upstreamResponse) => {
        proxy.exchanges.push({ requestLine, status: upstreamResponse.statusCode! });
        if (fault === 'dropResponse') upstreamResponse.resume().on('end', () => response.destroy());
        else upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode!, upstreamResponse.headers));
      });
      upstreamRequest.on('error', () => response.destroy());
      request.on('error', () => upstreamRequest.destroy()).pipe(upstreamRequest);
    }
  }).listen(0, '127.0.0.1');
  proxyServer.keepAliveTimeout = 0;
  await once(proxyServer, 'listening');

  const proxy = {
    url: `http://127.0.0.1:${(proxyServer.address() as AddressInfo).port}`,
    serverUrl,
    isOffline: false,
    getFault: (_requestLine: string): Fault | undefined => undefined,
    /** The requests that the server answered. */
    exchanges: [] as { requestLine: string; status: number }[],

    failOnce(requestPrefix: string, fault: Fault) {
      const faults = [fault];
      proxy.getFault = (requestLine) => (requestLine.startsWith(requestPrefix) ? faults.shift() : undefined);
    },
    countRequests: (requestPrefix: string): number =>
      proxy.exchanges.filter(({ requestLine }) => requestLine.startsWith(requestPrefix)).length,
    stop: () => proxyServer.close().closeAllConnections(),
  };
  return proxy;
}
