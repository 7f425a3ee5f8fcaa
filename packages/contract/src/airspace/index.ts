import { airspaceSchema } from '@flight-logger/core';
import { z } from 'zod';

import { defineRoute } from '../route';
import { createTextSchema, dateSchema, MAX_NAME_LENGTH } from '../scalars';

export const airspaceSourceSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
  /** The day on which the data was published, as stated by whoever imported it. */
  date: dateSchema,
});
export type AirspaceSource = z.infer<typeof airspaceSourceSchema>;

const airspaceDatasetSchema = airspaceSourceSchema.extend({ airspaces: z.array(airspaceSchema) });
export type AirspaceDataset = z.infer<typeof airspaceDatasetSchema>;

export const airspaceRoutes = {
  // Public, so that the request does not tie a place to an account.
  listCellAirspace: defineRoute({
    method: 'get',
    path: '/maps/airspace/:south/:west',
    summary: 'List, by source, the airspaces whose bounds touch a square of one degree',
    access: 'public',
    params: z.object({
      south: z.coerce.number().int().min(-90).max(90),
      west: z.coerce.number().int().min(-180).max(180),
    }),
    response: z.array(airspaceDatasetSchema),
  }),
};
