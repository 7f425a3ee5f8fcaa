import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

interface DatabaseProxy {
  databaseUrl: string;
  /** While unavailable, it resets every connection, as a stopped PostgreSQL does. */
  setAvailable(isAvailable: boolean): void;
  /** Resets each connection that sends this text. Pass undefined to stop. */
  resetOnQuery(queryText: string | undefined): void;
}

/** Starts a local TCP proxy, so that a test can cut connections without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isAccepting = true;
  let resetText: string | undefined;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isAccepting) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    socket.on('data', (bytes) => resetText && bytes.includes(resetText) && socket.destroy());
    pipeline(socket, connect(target).setNoDelay(), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set('host', '127.0.0.1');
  proxyUrl.searchParams.set('port', String((proxy.address() as AddressInfo).port));
  return {
    databaseUrl: proxyUrl.href,
    setAvailable(isAvailable) {
      isAccepting = isAvailable;
      sockets.forEach((socket) => isAvailable || socket.destroy());
    },
    resetOnQuery(queryText) {
      resetText = queryText;
    },
  };
}
