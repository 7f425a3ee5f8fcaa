import { liveFixSchema, type LiveFix } from '@flight-logger/contract';
import {
  createStep,
  formatInstant,
  isSampleStale,
  TrackFilter,
  type TrackPoint,
} from '@flight-logger/core';

import type { RuntimeServices } from '../../services';
import { MAX_TIME_DIFFERENCE_MS, type GpsFix } from '../recording/fixValidator';
import type { LocationUpdates } from '../recording/locationUpdates';

// A value out of range must not make the server reject the position.
const altitudeSchema = liveFixSchema.shape.altM.catch(null);
const speedSchema = liveFixSchema.shape.speedKmh.catch(null);

function getSpeedKmh(previous: TrackPoint | undefined, point: TrackPoint): number | undefined {
  if (!previous || isSampleStale(previous.timeMs, point.timeMs)) {
    return undefined;
  }
  return createStep(previous, point).speedKmh;
}

function createLiveFix({ timeMs, lat, lon, gpsAltM }: GpsFix, speedKmh?: number): LiveFix {
  const altM = altitudeSchema.parse(gpsAltM);
  return { t: formatInstant(timeMs), lat, lon, altM, speedKmh: speedSchema.parse(speedKmh) };
}

/** Requests one position from the system. Resolves with null if there is none. */
export async function getCurrentFix(
  { location, services }: { location: LocationUpdates; services: RuntimeServices },
  options?: { shouldRequestAccess: boolean },
): Promise<LiveFix | null> {
  const position = await location.getCurrentPosition(options);
  // An approximate position is kilometres off, and would send rescuers to the wrong valley.
  const isPrecise = (await services.location.getAccess()) === 'granted';
  return position && isPrecise
    ? createLiveFix({ ...position, timeMs: location.getTimeMs() })
    : null;
}

/** Applies the jump filter, which the recorder's own cannot do after Stop. */
export class LiveFixFilter {
  private filter = new TrackFilter();
  private lastPoint?: TrackPoint;

  /** Returns the newest of fixes that passes, if any does. nowMs is on the clock of the fixes. */
  addFixes(fixes: GpsFix[], nowMs: number): LiveFix | undefined {
    // After the clock is set back, the filter would drop every fix as older than lastPoint.
    if (this.lastPoint && this.lastPoint.timeMs - nowMs > MAX_TIME_DIFFERENCE_MS) {
      this.filter = new TrackFilter();
      this.lastPoint = undefined;
    }
    let liveFix: LiveFix | undefined;
    for (const fix of fixes) {
      const points = this.filter.addPoint({ ...fix, gpsAltM: fix.gpsAltM ?? 0 });
      const point = points.at(-1);
      if (point) {
        const gpsAltM = fix.gpsAltM === undefined ? undefined : point.gpsAltM;
        const speedKmh = getSpeedKmh(points.at(-2) ?? this.lastPoint, point);
        liveFix = createLiveFix({ ...point, gpsAltM }, speedKmh);
        this.lastPoint = point;
      }
    }
    return liveFix;
  }
}
