import { routes } from '@flight-logger/contract';
import { HOUR_MS } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute } from '../../http/handler';
import { getSite } from '../sites/queries';
import { StoredForecastProvider } from './storedForecasts';

// All pilots share one upstream quota.
const FORECAST_REQUEST_LIMIT = { name: 'forecasts', maxCount: 200, windowMs: HOUR_MS };

export function createForecastFeature(context: ServerContext): ServerFeature {
  const provider = new StoredForecastProvider(context);
  return {
    routes: [
      handleRoute(routes.getSiteForecast, async ({ pilotId, params }) => {
        await context.rateLimiter.consume(FORECAST_REQUEST_LIMIT, pilotId);
        const site = await getSite(context.database, pilotId, params.id);
        return provider.getForecast(site.lat, site.lon);
      }),
    ],
  };
}
