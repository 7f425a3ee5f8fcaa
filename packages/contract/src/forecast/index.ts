import { COMPASS_POINTS, type Forecast } from '@flight-logger/core';
import { z } from 'zod';

import { defineRoute } from '../route';
import { idParamsSchema } from '../scalars';

const forecastSchema = z.object({
  timeZone: z.string(),
  attribution: z.object({ text: z.string(), url: z.string().optional() }),
  hours: z.array(
    z.object({
      time: z.string(),
      wind_kph: z.number().nullable(),
      wind_dir: z.enum(COMPASS_POINTS).nullable(),
      gust_kph: z.number().nullable(),
      cloud: z.number().nullable(),
      chance_of_rain: z.number().nullable(),
    }),
  ),
}) satisfies z.ZodType<Forecast>;

export const forecastRoutes = {
  getSiteForecast: defineRoute({
    method: 'get',
    path: '/sites/:id/forecast',
    summary: "Get a site's hourly forecast, in its local time",
    access: 'session',
    params: idParamsSchema,
    response: forecastSchema,
  }),
};
