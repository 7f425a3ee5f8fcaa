import { z } from 'zod';

import { liveFixSchema } from '../live';
import { defineRoute } from '../route';
import { idParamsSchema, idSchema, instantSchema, latLonSchema } from '../scalars';
import { trackerPairingSchema, trackerTypeSchema } from './pairing';

export const MAX_TRACKER_COUNT = 10;

const trackerErrorCodeSchema = z.enum([
  'feed_not_found',
  'feed_protected',
  'feed_unreadable',
  'provider_unavailable',
  'provider_rate_limited',
  'ogn_not_registered',
  'ogn_privacy_flag',
  'future_dated',
]);
export type TrackerErrorCode = z.infer<typeof trackerErrorCodeSchema>;

const trackerSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  type: trackerTypeSchema,
  deviceId: z.string(),
  isIdOnly: z.boolean(),
  lastSeenAt: instantSchema.nullable(),
  errorCode: trackerErrorCodeSchema.nullable(),
});
export type Tracker = z.infer<typeof trackerSchema>;

const trackerListSchema = z.object({
  trackers: z.array(trackerSchema),
  /** The types that the operator has enabled. */
  enabledTypes: z.array(trackerTypeSchema),
});
export type TrackerList = z.infer<typeof trackerListSchema>;

/** The server stores only the token's hash, so no later response contains the token. */
const pairedTrackerSchema = trackerSchema.extend({ token: z.string().nullable() });
export type PairedTracker = z.infer<typeof pairedTrackerSchema>;

const osmAndParametersSchema = z.record(z.string(), z.unknown());

const osmAndRoute = {
  path: '/trackers/osmand',
  summary: "Report a position in the OsmAnd protocol, with the tracker's token as id",
  access: 'public',
  query: osmAndParametersSchema,
  // Clients of this protocol retry until the status is 200.
  response: z.object({}),
} as const;

export const trackerRoutes = {
  listTrackers: defineRoute({
    method: 'get',
    path: '/trackers',
    summary: "List the caller's trackers",
    access: 'session',
    response: trackerListSchema,
  }),
  pairTracker: defineRoute({
    method: 'post',
    path: '/trackers',
    summary: 'Pair a tracker with the caller',
    access: 'session',
    body: trackerPairingSchema,
    response: pairedTrackerSchema,
  }),
  unpairTracker: defineRoute({
    method: 'delete',
    path: '/trackers/:id',
    summary: "Unpair one of the caller's trackers",
    access: 'session',
    params: idParamsSchema,
  }),
  ingestTrackerFix: defineRoute({
    method: 'post',
    path: '/trackers/ingest',
    summary: "Report a position, with the tracker's token as a bearer token or in the query",
    access: 'public',
    query: z.object({ token: z.string().optional() }),
    body: latLonSchema.extend({
      deviceId: trackerPairingSchema.shape.deviceId,
      t: z.iso.datetime({ offset: true }),
      altM: liveFixSchema.shape.altM.default(null),
    }),
  }),
  ingestOsmAndQuery: defineRoute({ ...osmAndRoute, method: 'get' }),
  ingestOsmAndBody: defineRoute({
    ...osmAndRoute,
    method: 'post',
    body: osmAndParametersSchema.optional(),
    bodyFormat: 'jsonOrForm',
  }),
};
