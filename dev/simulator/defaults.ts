import type { LatLon } from '@flight-logger/core';

export interface SimulatedPosition extends LatLon {
  altM: number;
}

/** Planfait, above Lake Annecy. */
export const DEFAULT_TAKEOFF: SimulatedPosition = { lat: 45.8533, lon: 6.2228, altM: 950 };
export const DEFAULT_START_MS = Date.UTC(2026, 4, 2, 10);
