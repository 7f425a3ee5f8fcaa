import { migrateDatabase } from '../apps/server/src/db/migrate';
import { runEntryPoint, waitForTerminationSignal } from '../apps/server/src/entryPoint';
import { startServer } from '../apps/server/src/server';
import { createDatabaseIfMissing, getDatabaseName, getDatabaseUrl } from './database';
import { startFakeTrackerProviders } from './fakes/fakeTrackerProviders';
import { startSmtpServer } from './fakes/smtpServer';
import { startLiveSimulation } from './liveSimulation';
import { findSampleMapSettings } from './maps/mapData';
import { seedDemoData } from './seed';
import { DEMO_EMAIL, DEMO_PASSWORD } from './seed/pilots';
import { createDevelopmentDependencies } from './serverDependencies';

await runEntryPoint(async () => {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(getDatabaseName(databaseUrl));
  await migrateDatabase(databaseUrl);
  const smtpServer = await startSmtpServer(({ to, text }) =>
    console.log(`Mail to ${to}:\n${text}`),
  );
  const trackerProviders = await startFakeTrackerProviders();
  const server = await startServer(
    createDevelopmentDependencies({
      DATA_DIRECTORY: '.data',
      ...findSampleMapSettings(),
      ...trackerProviders.settings,
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpServer.url,
    }),
  );
  await seedDemoData(server.context);
  const stopLiveSimulation = await startLiveSimulation(server.context);
  console.log(`Server: http://localhost:${server.port}`);
  console.log(`Demo sign-in: ${DEMO_EMAIL} with the password ${DEMO_PASSWORD}`);
  console.log('Mail is not sent; each code is printed here.');

  await waitForTerminationSignal();
  stopLiveSimulation();
  await server.stop();
  await smtpServer.stop();
  await trackerProviders.stop();
});
