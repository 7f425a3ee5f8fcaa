import concurrently from 'concurrently';

import { runEntryPoint } from '../apps/server/src/entryPoint';
import { createDatabaseIfMissing, getDatabaseName, getDatabaseUrl } from './database';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

await runEntryPoint(async () => {
  // A database that is out of reach is reported alone, before the other processes print anything.
  await createDatabaseIfMissing(getDatabaseName(getDatabaseUrl()));
  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`Metro for the phone: port ${METRO_PORT} of this computer`);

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
