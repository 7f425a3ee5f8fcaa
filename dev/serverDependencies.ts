import { parseConfig, type Environment } from '../apps/server/src/config';
import type { ServerDependencies } from '../apps/server/src/context';
import { createOpenMeteoProvider } from '../apps/server/src/features/forecast/openMeteo';
import { createLogger } from '../apps/server/src/logger';
import { createSmtpMailer } from '../apps/server/src/mail/mailer';
import { fakeForecastProvider } from './fakes/fakeForecastProvider';
import { FakePushSender } from './fakes/fakePushSender';
import { inlineFlightAnalyzer } from './fakes/inlineFlightAnalyzer';
import { createDevelopmentMapData } from './maps/mapData';

const DEVELOPMENT_SETTINGS = {
  TOKEN_SECRET: 'a-secret-for-development-and-tests-only',
  MAIL_FROM: 'Flight Logger <no-reply@flight-logger.example>',
  LOG_LEVEL: 'error',
};

/** Returns the dependencies for development and tests, none of which contacts an outside host. */
export function createDevelopmentDependencies(settings: Environment): ServerDependencies {
  const config = parseConfig({ ...DEVELOPMENT_SETTINGS, ...settings });
  return {
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: { getTimeMs: Date.now },
    mailer: createSmtpMailer(config),
    pushSender: new FakePushSender(),
    flightAnalyzer: inlineFlightAnalyzer,
    forecastSource: config.FORECAST_URL
      ? createOpenMeteoProvider(config.FORECAST_URL)
      : fakeForecastProvider,
    maps: createDevelopmentMapData(config),
  };
}
