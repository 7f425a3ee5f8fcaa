import type { LatLon } from '../geo';

/** One GPS fix. Altitudes are metres above mean sea level; baroAltM refers to 1013.25 hPa. */
export interface TrackPoint extends LatLon {
  timeMs: number;
  gpsAltM: number;
  baroAltM?: number;
}

/** An interval of Unix time that includes both ends. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}
