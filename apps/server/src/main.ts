import { parseConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { runEntryPoint, waitForTerminationSignal } from './entryPoint';
import { createWorkerFlightAnalyzer } from './features/flights/analyzer';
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
    flightAnalyzer: createWorkerFlightAnalyzer(new URL('analysisWorker.js', import.meta.url)),
  });
  logger.info({ port: server.port }, 'Server started');

  await waitForTerminationSignal();
  await server.stop();
  logger.info('Server stopped');
});
