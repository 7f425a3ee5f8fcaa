import { parseConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { runEntryPoint, waitForTerminationSignal } from './entryPoint';
import { createWorkerFlightAnalyzer } from './features/flights/analyzer';
import { createOpenMeteoProvider } from './features/forecast/openMeteo';
import { createMapData, openMapSources } from './features/maps/mapData';
import { createExpoPushSender } from './features/push/pushSender';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { startServer } from './server';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL);
  const server = await startServer({
    config,
    logger,
    clock: { getTimeMs: Date.now },
    mailer: createSmtpMailer(config),
    forecastSource: createOpenMeteoProvider(config.FORECAST_URL),
    maps: createMapData(openMapSources(config)),
    pushSender: createExpoPushSender(config),
    flightAnalyzer: createWorkerFlightAnalyzer(new URL('analysisWorker.js', import.meta.url)),
  });
  logger.info({ port: server.port }, 'Server started');

  await waitForTerminationSignal();
  await server.stop();
  logger.info('Server stopped');
});
