import { z } from 'zod';

import type { LatLon } from '../geo';

// A resolution of about 1 m.
const BOUNDARY_UNITS_PER_DEG = 100_000;

const limitSchema = z.union([
  z.object({
    /** 'standard' is pressure altitude at 1013.25 hPa: FL115 is 11,500 ft standard. */
    reference: z.enum(['seaLevel', 'ground', 'standard']),
    value: z.number(),
    unit: z.enum(['ft', 'm']),
  }),
  z.object({ reference: z.literal('unlimited') }),
]);

const boundsSchema = z.object({
  west: z.number().min(-180).max(180),
  south: z.number().min(-90).max(90),
  east: z.number().min(-180).max(180),
  north: z.number().min(-90).max(90),
});

const activationSchema = z.object({ startMs: z.int().optional(), endMs: z.int().optional() });

export const airspaceSchema = z.object({
  /** Derived from the content, so that importing the same definition again gives the same id. */
  id: z.string().min(1),
  name: z.string(),
  airspaceClass: z.string(),
  type: z.string().optional(),
  floor: limitSchema,
  ceiling: limitSchema,
  frequency: z.string().optional(),
  stationName: z.string().optional(),
  transponderCode: z.string().optional(),
  /** Absent: always active. Empty: activated by announcement. */
  activations: z.array(activationSchema).optional(),
  bounds: boundsSchema,
  /** Longitude and latitude of each vertex, relative to the previous one; see getAirspaceRing. */
  boundary: z
    .array(z.int())
    .min(4)
    .refine((deltas) => deltas.length % 2 === 0, 'Expected an even number of values'),
});

export type Airspace = z.infer<typeof airspaceSchema>;
export type AirspaceLimit = z.infer<typeof limitSchema>;
export type AirspaceBounds = z.infer<typeof boundsSchema>;
export type AirspaceActivation = z.infer<typeof activationSchema>;

/** Returns the closed boundary as GeoJSON positions: [longitude, latitude]. */
export function getAirspaceRing({ boundary }: Pick<Airspace, 'boundary'>): [number, number][] {
  const ring: [number, number][] = [];
  let lonUnits = 0;
  let latUnits = 0;
  for (let index = 0; index < boundary.length; index += 2) {
    lonUnits += boundary[index];
    latUnits += boundary[index + 1];
    ring.push([lonUnits / BOUNDARY_UNITS_PER_DEG, latUnits / BOUNDARY_UNITS_PER_DEG]);
  }
  return ring.concat(ring.slice(0, 1));
}

export function encodeBoundary(vertices: LatLon[]): Airspace['boundary'] {
  const boundary: number[] = [];
  let previousLonUnits = 0;
  let previousLatUnits = 0;
  for (const { lat, lon } of vertices) {
    const lonUnits = Math.round(lon * BOUNDARY_UNITS_PER_DEG);
    const latUnits = Math.round(lat * BOUNDARY_UNITS_PER_DEG);
    boundary.push(lonUnits - previousLonUnits, latUnits - previousLatUnits);
    previousLonUnits = lonUnits;
    previousLatUnits = latUnits;
  }
  return boundary;
}

/**
 * Returns false only when the published times exclude the whole interval. They say nothing about
 * the time after the last period, or about an airspace that is activated by announcement.
 */
export function canBeActive(
  { activations = [] }: Airspace,
  startMs: number,
  endMs = startMs,
): boolean {
  const remainingPeriods = activations.filter((period) => startMs <= (period.endMs ?? Infinity));
  return (
    remainingPeriods.length === 0 ||
    remainingPeriods.some((period) => (period.startMs ?? -Infinity) <= endMs)
  );
}
