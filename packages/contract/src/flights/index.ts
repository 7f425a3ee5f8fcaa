import { ROUTE_TYPES, type FlightSummary } from '@flight-logger/core';
import { z } from 'zod';

import { defineRoute } from '../route';
import {
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  latLonSchema,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../scalars';

export const IGC_CONTENT_TYPE = 'application/vnd.fai.igc';

export const visibilitySchema = z.enum(['private', 'friends', 'public']);
export type Visibility = z.infer<typeof visibilitySchema>;

export const flightFieldsSchema = z.object({
  /** Fixed at creation. */
  source: z.enum(['phone', 'igc', 'tracker', 'manual']),
  /** The hash of the track file, or null for a manual flight. Fixed at creation. */
  trackSha256: z.hash('sha256').nullable(),
  startAt: instantSchema,
  endAt: instantSchema,
  /** The takeoff's offset from UTC. The analysis of a track replaces it. */
  utcOffsetMinutes: z.int().min(-720).max(840),
  visibility: visibilitySchema,
  notes: createTextSchema(MAX_NOTES_LENGTH),
  siteId: idSchema.nullable(),
  /** The name of siteId, for use offline, or a place that is not a listed site. */
  siteName: createTextSchema(MAX_NAME_LENGTH),
  /** The wing. */
  equipmentId: idSchema.nullable(),
  harnessId: idSchema.nullable(),
  reserveId: idSchema.nullable(),
  motorId: idSchema.nullable(),
  manualDistanceM: z.int().min(0).max(5_000_000).nullable(),
});
export type FlightFields = z.infer<typeof flightFieldsSchema>;

/** The details of a flight that the pilot has not filled in. */
export const DEFAULT_FLIGHT_DETAILS = {
  visibility: 'private',
  notes: '',
  siteId: null,
  siteName: '',
  equipmentId: null,
  harnessId: null,
  reserveId: null,
  motorId: null,
  manualDistanceM: null,
} satisfies Partial<FlightFields>;

const statisticSchema = z.number().nullable();

export const flightSummarySchema = z.object({
  localDate: dateSchema,
  utcOffsetMinutes: z.number(),
  durationMs: z.number(),
  distanceM: statisticSchema,
  freeDistanceM: statisticSchema,
  maxAltM: statisticSchema,
  gainM: statisticSchema,
  maxSpeedKmh: statisticSchema,
  avgSpeedKmh: statisticSchema,
  maxClimbMs: statisticSchema,
  maxSinkMs: statisticSchema,
  takeoffLat: statisticSchema,
  takeoffLon: statisticSchema,
  thumbnail: z.string().nullable(),
  xcRoute: z
    .object({
      routeType: z.enum(ROUTE_TYPES),
      distanceM: z.number(),
      score: z.number(),
      turnpoints: z.array(latLonSchema),
      closingPoints: z.array(latLonSchema),
    })
    .nullable(),
}) satisfies z.ZodType<FlightSummary>;

export const flightSchema = z.object({
  ...flightFieldsSchema.shape,
  ...flightSummarySchema.shape,
  id: idSchema,
  pilotId: idSchema,
  createdAt: instantSchema,
  /** Set once the server has stored a file that matches trackSha256. */
  trackFileKey: z.string().nullable(),
  /** Null until the server has analysed the track for the current startAt and endAt. */
  analysisVersion: z.int().nullable(),
});
export type Flight = z.infer<typeof flightSchema>;

/** A flight as other pilots see it: without notes and equipment. */
export const sharedFlightSchema = flightSchema
  .pick({
    id: true,
    pilotId: true,
    source: true,
    startAt: true,
    endAt: true,
    siteId: true,
    siteName: true,
    visibility: true,
  })
  .extend({ ...flightSummarySchema.shape, pilotName: z.string() });
export type SharedFlight = z.infer<typeof sharedFlightSchema>;

export const FLIGHT_PAGE_SIZE = 30;
// Twenty years of 1,000 tandem flights.
export const MAX_FLIGHT_COUNT = 20_000;

const flightFilterSchema = z.object({
  pilotId: idSchema.optional(),
  siteId: idSchema.optional(),
  scope: z.literal('friends').optional(),
  /** The startAt and the id of the previous page's last flight. */
  beforeStartAt: instantSchema.optional(),
  beforeId: idSchema.optional(),
});
export type FlightFilter = z.infer<typeof flightFilterSchema>;

export const flightRoutes = {
  listFlights: defineRoute({
    method: 'get',
    path: '/flights',
    summary: 'List the flights that the caller may see, newest first',
    access: 'session',
    query: flightFilterSchema,
    response: z.array(sharedFlightSchema),
  }),
  getFlight: defineRoute({
    method: 'get',
    path: '/flights/:id',
    summary: 'Get a flight that the caller may see',
    access: 'session',
    params: idParamsSchema,
    response: sharedFlightSchema,
  }),
  getFlightTrack: defineRoute({
    method: 'get',
    path: '/flights/:id/track',
    summary: 'Get a visible flight as IGC, from takeoff to landing and without personal headers',
    access: 'session',
    params: idParamsSchema,
    responseContentType: 'text/plain',
  }),
  uploadFlightFile: defineRoute({
    method: 'put',
    path: '/flights/:id/file',
    summary: "Store and analyse the original track file of the caller's flight",
    access: 'session',
    params: idParamsSchema,
    body: z.instanceof(Uint8Array),
    bodyFormat: 'bytes',
  }),
  downloadFlightFile: defineRoute({
    method: 'get',
    path: '/flights/:id/file',
    summary: "Get the original track file of the caller's flight, byte for byte",
    access: 'session',
    params: idParamsSchema,
    responseContentType: IGC_CONTENT_TYPE,
  }),
};
