import type { LatLon } from '@flight-logger/core';

/** A fix as the receiver reports it. */
export interface RawFix extends LatLon {
  timeMs: number;
  /** Above the WGS84 ellipsoid; undefined for a 2D fix. */
  ellipsoidAltM?: number;
  accuracyM?: number;
}

/** 'disabled' means that location is turned off for the whole phone. */
export type LocationAccess = 'granted' | 'approximate' | 'undetermined' | 'denied' | 'disabled';

export type LocationHandler = (fixes: RawFix[], error?: unknown) => Promise<void>;

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog, if the system still allows that. */
  requestAccess(): Promise<LocationAccess>;
  /** Defines the location task. Call it once, while the entry module loads. */
  setHandler(handler: LocationHandler): void;
  /** Updates continue in the background and across launches. A second call restarts them. */
  startUpdates(): Promise<void>;
  /** Does nothing if updates are off. */
  stopUpdates(): Promise<void>;
  getCurrentPosition(): Promise<LatLon>;
}
