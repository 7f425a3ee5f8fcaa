import type { Server } from 'node:http';

import {
  MAX_SOCKET_MESSAGE_BYTES,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
} from '@flight-logger/contract';
import { WebSocketServer } from 'ws';

import type { ServerContext } from '../context';
import { Authenticator } from '../features/accounts/authenticator';
import { sessionEndedEvent } from '../features/accounts/sessions';
import { Connection } from './connection';
import { SocketQuota } from './socketQuota';

/** Serves the WebSocket endpoint on httpServer, and returns a function that stops it. */
export function startSocketServer(httpServer: Server, context: ServerContext): () => void {
  const authenticator = new Authenticator(context);
  const quota = new SocketQuota();
  const connections = new Set<Connection>();
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: SOCKET_PATH,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
  });
  socketServer.on('connection', (socket) => {
    const connection = new Connection(socket, context, authenticator, quota);
    connections.add(connection);
    context.metrics.openSockets.inc();
    socket.on('close', () => {
      connections.delete(connection);
      context.metrics.openSockets.dec();
    });
  });

  const heartbeatTimer = setInterval(
    () => connections.forEach((connection) => connection.sendHeartbeat()),
    SOCKET_HEARTBEAT_INTERVAL_MS,
  );

  context.events.subscribe(sessionEndedEvent, ({ sessionId }) => {
    for (const connection of connections) {
      if (connection.claims?.sessionId === sessionId) {
        connection.closeUnauthorized();
      }
    }
  });

  const terminateSockets = (): void => socketServer.clients.forEach((socket) => socket.terminate());
  // A revocation may have been missed. Clients reconnect, are authorized again and catch up.
  context.events.onReconnect(terminateSockets);

  return () => {
    clearInterval(heartbeatTimer);
    terminateSockets();
    socketServer.close();
  };
}
