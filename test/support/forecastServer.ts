import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { afterAll } from 'vitest';

interface ForecastServer {
  url: string;
  /** The response to every request. While it is undefined, requests get none. */
  response?: { status: number; body: string };
  requestUrls: string[];
}

/** Starts a fake Open-Meteo server. Call it at the top level of a test file. */
export async function startForecastServer(): Promise<ForecastServer> {
  const server: ForecastServer = { url: '', requestUrls: [] };
  const httpServer = createServer((request, response) => {
    server.requestUrls.push(request.url ?? '');
    if (server.response) {
      response.writeHead(server.response.status).end(server.response.body);
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => httpServer.close().closeAllConnections());
  server.url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/v1/forecast`;
  return server;
}
