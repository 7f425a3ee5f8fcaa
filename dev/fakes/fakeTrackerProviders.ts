import { once } from 'node:events';
import { createServer as createHttpServer, type ServerResponse } from 'node:http';
import {
  createServer as createTcpServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';

import type { TrackerSettings } from '../../apps/server/src/features/trackers/settings';

export const DEVICE_DATABASE_PATH = '/ogn-devices';
export const DEVICE_DATABASE_HEADER =
  '#DEVICE_TYPE,DEVICE_ID,AIRCRAFT_MODEL,REGISTRATION,CN,TRACKED,IDENTIFIED';

/** Local servers in place of Garmin, SPOT and the Open Glider Network. */
interface FakeTrackerProviders {
  settings: Required<TrackerSettings>;
  /** A body, or a function that responds. A path with no entry has no messages. */
  responseByPath: Map<string, string | ((response: ServerResponse) => void)>;
  requestUrls: URL[];
  /** Every APRS connection so far, including closed ones. */
  aprsConnections: { socket: Socket; receivedText: string }[];
  stop(): Promise<void>;
}

function getEmptyBody(path: string): string {
  if (path.startsWith('/spot/')) {
    return JSON.stringify({ response: { errors: { error: { code: 'E-0195' } } } });
  }
  return path === DEVICE_DATABASE_PATH ? DEVICE_DATABASE_HEADER : '';
}

/** Returns HOST:PORT. */
async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function startFakeTrackerProviders(): Promise<FakeTrackerProviders> {
  const responseByPath: FakeTrackerProviders['responseByPath'] = new Map();
  const requestUrls: URL[] = [];
  const aprsConnections: FakeTrackerProviders['aprsConnections'] = [];

  const httpServer = createHttpServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    requestUrls.push(url);
    const responder = responseByPath.get(url.pathname) ?? getEmptyBody(url.pathname);
    if (typeof responder === 'string') {
      response.end(responder);
    } else {
      responder(response);
    }
  });
  const aprsServer = createTcpServer((socket) => {
    const connection = { socket, receivedText: '' };
    aprsConnections.push(connection);
    socket.on('data', (bytes) => (connection.receivedText += String(bytes)));
    // A client that disconnects with unread data resets the connection.
    socket.on('error', () => socket.destroy());
  });

  const httpUrl = `http://${await listenOnLoopback(httpServer)}`;
  return {
    settings: {
      INREACH_FEED_URL: `${httpUrl}/inreach`,
      SPOT_FEED_URL: `${httpUrl}/spot`,
      OGN_DEVICE_DATABASE_URL: httpUrl + DEVICE_DATABASE_PATH,
      OGN_APRS_URL: `tcp://${await listenOnLoopback(aprsServer)}`,
    },
    responseByPath,
    requestUrls,
    aprsConnections,
    async stop() {
      httpServer.closeAllConnections();
      aprsConnections.forEach(({ socket }) => socket.destroy());
      await Promise.all([httpServer, aprsServer].map((server) => once(server.close(), 'close')));
    },
  };
}
