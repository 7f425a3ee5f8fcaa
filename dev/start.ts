import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { SetupError } from '../apps/server/src/config';
import { runEntryPoint } from '../apps/server/src/entryPoint';
import { createDatabaseIfMissing, getDatabaseName, getDatabaseUrl } from './database';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

const DEFAULT_SERVER_PORT = 3000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch((error: Error) => {
    throw new SetupError(
      `Port ${port} is unavailable (${error.message}). Stop the process that uses it.`,
    );
  });
  await once(server.close(), 'close');
}

/** Expo prints no QR code here and does not advertise itself, so the phone needs an address. */
function getMetroUrls(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${METRO_PORT}`);
}

await runEntryPoint(async () => {
  // A setup error is reported alone, before the other processes print anything.
  const serverPort = Number(process.env.PORT ?? DEFAULT_SERVER_PORT);
  await Promise.all([serverPort, METRO_PORT, PREVIEW_PORT].map(assertPortIsFree));
  await createDatabaseIfMissing(getDatabaseName(getDatabaseUrl()));
  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`Metro for the phone: ${getMetroUrls().join(' or ') || 'no network'}`);
  console.log('The server is ready when it prints the demo sign-in. The first start seeds it.');

  const phoneDirectory = process.argv.includes('--simulated-gps') ? 'dev/phone' : 'apps/mobile';
  const { result } = concurrently(
    [
      { name: 'server', command: 'tsx dev/server.ts' },
      {
        name: 'phone',
        command: `expo start --dev-client --port ${METRO_PORT}`,
        cwd: phoneDirectory,
        env: EXPO_ENVIRONMENT,
      },
      {
        name: 'preview',
        command: `expo start --port ${PREVIEW_PORT}`,
        cwd: 'dev/preview',
        env: EXPO_ENVIRONMENT,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  // The process that failed has already printed its error.
  await result.catch(() => process.exit(1));
});
