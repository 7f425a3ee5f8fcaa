import { latSchema, lonSchema } from '@flight-logger/contract';
import { KMH_PER_MPS, SECOND_MS, SPEED_UNITS } from '@flight-logger/core';
import { z } from 'zod';

import { HttpError } from '../../../http/errors';
import { parsePosition, type TrackerPosition } from '../message';

// As milliseconds this is in 1973, and as seconds in 5138.
const MIN_TIMESTAMP_MS = 1e11;
const MAX_TIMESTAMP_MS = 1e14;

interface OsmAndReport {
  id: string;
  /** Null if the request has no timestamp. */
  timeMs: number | null;
  position: TrackerPosition | null;
}

const numberSchema = z.union([z.number(), z.string().transform(Number).pipe(z.number())]);

const timestampSchema = z.union(
  [
    numberSchema
      .pipe(z.number().min(0).max(MAX_TIMESTAMP_MS))
      .transform((value) => Math.round(value < MIN_TIMESTAMP_MS ? value * SECOND_MS : value)),
    z.iso.datetime({ offset: true }).transform(Date.parse),
    // A time without a zone is UTC.
    z
      .string()
      .transform((text) => `${text.replace(' ', 'T')}Z`)
      .pipe(z.iso.datetime())
      .transform(Date.parse),
  ],
  'expected Unix seconds, Unix milliseconds or ISO 8601',
);

const parametersSchema = z.object({
  id: z.string(),
  timestamp: timestampSchema.optional(),
  lat: numberSchema.pipe(latSchema),
  lon: numberSchema.pipe(lonSchema),
  altitude: numberSchema.nullable().catch(null),
  speed: numberSchema.nullable().catch(null),
  valid: z.stringbool().catch(true),
});

const jsonBodySchema = z.object({
  device_id: z.string().optional(),
  location: z.looseObject({ coords: z.record(z.string(), z.unknown()) }),
});

type Parameters = Record<string, unknown>;

function decodeParameters(parameters: Parameters, kmhPerSpeedUnit: number): OsmAndReport {
  // A client leaves a placeholder of its URL template empty when it has no value for it.
  const presentEntries = Object.entries(parameters).filter(([, value]) => value !== '');
  const result = parametersSchema.safeParse(Object.fromEntries(presentEntries));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new HttpError('invalid_request', `${path.join('.')}: ${message}`);
  }
  const { id, timestamp, lat, lon, altitude, speed, valid } = result.data;
  const speedKmh = speed === null ? null : speed * kmhPerSpeedUnit;
  return {
    id,
    timeMs: timestamp ?? null,
    position: valid ? parsePosition({ lat, lon, altM: altitude, speedKmh }) : null,
  };
}

/** Decodes the merged query and body of a request. Throws invalid_request if they are malformed. */
export function decodeOsmAndRequest(parameters: Parameters): OsmAndReport {
  const id = parameters.id ?? parameters.deviceid;
  const jsonBody = jsonBodySchema.safeParse(parameters).data;
  if (jsonBody) {
    const { timestamp, coords } = jsonBody.location;
    const { latitude: lat, longitude: lon, altitude, speed } = coords;
    const values = { id: id ?? jsonBody.device_id, timestamp, lat, lon, altitude, speed };
    return decodeParameters(values, KMH_PER_MPS);
  }
  const { location } = parameters;
  const [lat, lon] =
    typeof location === 'string' ? location.split(',') : [parameters.lat, parameters.lon];
  return decodeParameters({ ...parameters, id, lat, lon }, SPEED_UNITS.kt.size);
}
