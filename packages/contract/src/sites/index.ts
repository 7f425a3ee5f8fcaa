import { COMPASS_POINTS } from '@flight-logger/core';
import { z } from 'zod';

import { defineRoute } from '../route';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  latLonSchema,
  latSchema,
  lonSchema,
  MAX_NAME_LENGTH,
} from '../scalars';

export const REQUIRED_CONFIRMATION_COUNT = 2;
export const SITE_PAGE_SIZE = 30;
export const MAX_SITE_OFFSET = 600;
/** The limit for one cell or one map view. */
export const MAX_AREA_SITE_COUNT = 3000;
export const MAX_SITE_NOTES_LENGTH = 4000;

export const siteFieldsSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
  lat: latSchema,
  lon: lonSchema,
  altM: z.int().min(-500).max(8850).nullable(),
  /** The directions from which the wind suits the takeoff. Empty when unknown. */
  windDirs: z
    .array(z.enum(COMPASS_POINTS))
    .overwrite((windDirs) => COMPASS_POINTS.filter((point) => windDirs.includes(point))),
  notes: createTextSchema(MAX_SITE_NOTES_LENGTH),
});
export type SiteFields = z.infer<typeof siteFieldsSchema>;

const siteSchema = siteFieldsSchema.extend({
  id: idSchema,
  status: z.enum(['pending', 'confirmed']),
  confirmations: z.int(),
  /** The credit that an imported site's licence requires; otherwise empty. */
  attribution: z.string(),
  /** Whether the caller added it. No pilot is told who added another site. */
  isOwn: z.boolean(),
});
export type Site = z.infer<typeof siteSchema>;

const siteDetailSchema = siteSchema.extend({
  canConfirm: z.boolean(),
  /** The flights there that the caller may see, their own included. */
  flightCount: z.int(),
});
export type SiteDetail = z.infer<typeof siteDetailSchema>;

const siteFilterSchema = z
  .object({
    search: createTextSchema(MAX_NAME_LENGTH).optional(),
    lat: z.coerce.number().pipe(latSchema).optional(),
    lon: z.coerce.number().pipe(lonSchema).optional(),
    offset: z.coerce.number().int().min(0).max(MAX_SITE_OFFSET).optional(),
  })
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'Expected both lat and lon, or neither',
  );
export type SiteFilter = z.infer<typeof siteFilterSchema>;

const siteBoundsSchema = z
  .object({
    west: z.coerce.number().pipe(lonSchema),
    south: z.coerce.number().pipe(latSchema),
    east: z.coerce.number().max(540),
    north: z.coerce.number().pipe(latSchema),
  })
  .refine(
    ({ west, south, east, north }) => west <= east && south <= north,
    'Expected west <= east and south <= north',
  );

const siteMapSchema = z.object({
  sites: z.array(latLonSchema.extend({ id: idSchema, name: z.string() })),
  clusters: z.array(latLonSchema.extend({ siteCount: z.int() })),
});
export type SiteMap = z.infer<typeof siteMapSchema>;

export const siteRoutes = {
  listSites: defineRoute({
    method: 'get',
    path: '/sites',
    summary: 'Search sites, nearest to lat and lon first, or else by name',
    access: 'session',
    query: siteFilterSchema,
    response: z.array(siteSchema),
  }),
  getSiteMap: defineRoute({
    method: 'get',
    path: '/site-map',
    summary: 'Get the sites of a map view, clustered; east exceeds 180 across the antimeridian',
    access: 'session',
    query: siteBoundsSchema,
    response: siteMapSchema,
  }),
  listCellSites: defineRoute({
    method: 'get',
    path: '/site-cell',
    summary: 'List the sites of a square of one degree, for use offline',
    access: 'session',
    query: z.object({
      south: z.coerce.number().int().pipe(latSchema),
      west: z.coerce.number().int().pipe(lonSchema),
    }),
    response: z.array(siteSchema),
  }),
  getSite: defineRoute({
    method: 'get',
    path: '/sites/:id',
    summary: 'Get a site',
    access: 'session',
    params: idParamsSchema,
    response: siteDetailSchema,
  }),
  putSite: defineRoute({
    method: 'put',
    path: '/sites/:id',
    summary: "Add a pending site, or replace the caller's own that nobody has confirmed",
    access: 'session',
    params: idParamsSchema,
    body: siteFieldsSchema,
    response: siteDetailSchema,
  }),
  deleteSite: defineRoute({
    method: 'delete',
    path: '/sites/:id',
    summary: 'Delete a site that the caller added, while it is pending',
    access: 'session',
    params: idParamsSchema,
  }),
  confirmSite: defineRoute({
    method: 'put',
    path: '/sites/:id/confirmation',
    summary: "Confirm another pilot's pending site",
    access: 'session',
    params: idParamsSchema,
    response: siteDetailSchema,
  }),
};
