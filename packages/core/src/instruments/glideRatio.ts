import { getGreatCircleDistanceM, type LatLon } from '../geo';
import type { TimeRange } from '../track';
import { isSampleStale } from './sampleAge';
import { SampleWindow } from './sampleWindow';
import type { AltitudeSample } from './varioFilter';

// About 25 m of descent, which is well above the noise of the altitude.
const GLIDE_DURATION_MS = 20_000;
// Beyond this the flight is level, and the ratio only amplifies noise.
const MAX_GLIDE_RATIO = 100;

/** Returns undefined for a climb or level flight. */
export function getGlideRatio(distanceM: number, heightLossM: number): number | undefined {
  return heightLossM > distanceM / MAX_GLIDE_RATIO ? distanceM / heightLossM : undefined;
}

/** The current glide ratio over the ground. */
export class GlideRatioEstimator {
  private readonly positions = new SampleWindow<AltitudeSample & LatLon>(GLIDE_DURATION_MS);
  private circlingEndMs = -Infinity;

  addSample(sample: AltitudeSample & LatLon, circlingRange: TimeRange | undefined): void {
    this.positions.addSample(sample);
    this.circlingEndMs = circlingRange?.endMs ?? this.circlingEndMs;
  }

  getReading(nowMs: number): number | undefined {
    const endpoints = this.positions.getEndpoints();
    if (!endpoints || isSampleStale(endpoints.newest.timeMs, nowMs)) {
      return undefined;
    }
    const { oldest, newest } = endpoints;
    if (oldest.timeMs < this.circlingEndMs) {
      return undefined;
    }
    const distanceM = getGreatCircleDistanceM(oldest, newest);
    return getGlideRatio(distanceM, oldest.altitudeM - newest.altitudeM);
  }
}
