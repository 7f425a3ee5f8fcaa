import { DAY_MS, MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { z } from 'zod';

import { instantSchema, latSchema, lonSchema } from '../scalars';

export const FLYING_POSITION_INTERVAL_MS = 10 * SECOND_MS;
export const LANDED_POSITION_INTERVAL_MS = MINUTE_MS;
export const LANDED_SHARING_DURATION_MS = 30 * MINUTE_MS;
/** An older fix is drawn grey. */
export const STALE_POSITION_AGE_MS = 2 * MINUTE_MS;
export const POSITION_RETENTION_MS = DAY_MS;

const positionSourceSchema = z.enum(['phone', 'tracker', 'inreach', 'spot', 'ogn', 'osmand']);
export type PositionSource = z.infer<typeof positionSourceSchema>;

/** altM is above mean sea level. altM and speedKmh are null when the device does not know them. */
export const liveFixSchema = z.object({
  t: instantSchema,
  lat: latSchema,
  lon: lonSchema,
  altM: z.number().min(-1000).max(20_000).nullable(),
  speedKmh: z.number().min(0).max(1000).nullable(),
});
export type LiveFix = z.infer<typeof liveFixSchema>;

/** An SOS is an event of its own, so that a later position cannot overwrite it. */
export const positionReportSchema = liveFixSchema.extend({ state: z.enum(['flying', 'landed']) });
export type PositionReport = z.infer<typeof positionReportSchema>;

/** During an SOS, the state is 'sos' for the pilot and their retrieve members. */
export const livePositionSchema = liveFixSchema.extend({
  state: z.enum(['flying', 'landed', 'sos']),
  source: positionSourceSchema,
});
export type LivePosition = z.infer<typeof livePositionSchema>;

/** t is the press time. */
const sosWithoutFixSchema = z.object({
  t: instantSchema,
  lat: z.null(),
  lon: z.null(),
  altM: z.null(),
  speedKmh: z.null(),
  state: z.literal('sos'),
});

/** The data of a live channel. A new subscriber first receives the current one, if any. */
export const liveMessageSchema = z.union([livePositionSchema, sosWithoutFixSchema]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;

/** A trail covers this long before the newest fix. */
export const TRAIL_DURATION_MS = 30 * MINUTE_MS;

/** Oldest first, with at most one point in each FLYING_POSITION_INTERVAL_MS. */
export const trailSchema = z.array(liveFixSchema.omit({ speedKmh: true }));
export type Trail = z.infer<typeof trailSchema>;
