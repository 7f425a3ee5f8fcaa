import { MINUTE_MS } from '../time';
import type { TimeRange } from '../track';
import type { GroundVelocity } from './groundVelocity';
import { SampleWindow } from './sampleWindow';
import { fitWind, type Wind } from './windFit';

// Two or three circles: enough to average out gusts, and few enough to follow wind shear.
const FIT_DURATION_MS = MINUTE_MS;
// Outlasts a long glide; after that the pilot is in different air.
const MAX_WIND_AGE_MS = 30 * MINUTE_MS;

export interface WindReading extends Wind {
  ageMs: number;
}

export class WindEstimator {
  private readonly velocities = new SampleWindow<GroundVelocity>(FIT_DURATION_MS);
  private estimate: { wind: Wind; timeMs: number } | undefined;

  addVelocity(velocity: GroundVelocity, circlingRange: TimeRange | undefined): void {
    this.velocities.addSample(velocity);
    if (circlingRange?.endMs !== velocity.timeMs) {
      return;
    }
    const wind = fitWind(
      this.velocities.samples.filter(({ timeMs }) => timeMs > circlingRange.startMs),
    );
    if (wind) {
      this.estimate = { wind, timeMs: velocity.timeMs };
    }
  }

  getReading(nowMs: number): WindReading | undefined {
    if (!this.estimate) {
      return undefined;
    }
    const ageMs = Math.max(0, nowMs - this.estimate.timeMs);
    return ageMs > MAX_WIND_AGE_MS ? undefined : { ...this.estimate.wind, ageMs };
  }
}
