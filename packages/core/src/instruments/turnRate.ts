import { getAngleDifferenceDeg } from '../geo';
import { SECOND_MS } from '../time';
import { getVectorBearingDeg, type GroundVelocity } from './groundVelocity';

// About one circle, over which the airspeed averages out and the drift remains.
const DRIFT_TIME_CONSTANT_MS = 20_000;
// In straight flight the velocity differs from its mean only by gusts and GPS noise.
const MIN_RELATIVE_SPEED_MPS = 2.5;
// With fixes 10 s apart, half a circle to the left looks like half a circle to the right.
const AMBIGUOUS_TURN_DEG = 120;

/**
 * Measures how fast the ground velocity rotates about its recent mean. Unlike the heading over the
 * ground, this rotates evenly in any wind, including one that is faster than the wing.
 */
export class TurnRateEstimator {
  private timeMs: number | undefined;
  private driftEastMps = 0;
  private driftNorthMps = 0;
  private bearingDeg: number | undefined;
  private previousTurnDeg = 0;

  /** Returns the turn rate in degrees per second; clockwise is positive. */
  addVelocity(velocity: GroundVelocity): number {
    if (velocity.timeMs - velocity.intervalMs !== this.timeMs) {
      this.driftEastMps = velocity.eastMps;
      this.driftNorthMps = velocity.northMps;
    }
    const eastMps = velocity.eastMps - this.driftEastMps;
    const northMps = velocity.northMps - this.driftNorthMps;
    const hasBearing = Math.hypot(eastMps, northMps) >= MIN_RELATIVE_SPEED_MPS;
    const bearingDeg = hasBearing ? getVectorBearingDeg(eastMps, northMps) : undefined;
    const turnDeg = this.getTurnDeg(bearingDeg);

    const weight = velocity.intervalMs / (velocity.intervalMs + DRIFT_TIME_CONSTANT_MS);
    this.driftEastMps += weight * eastMps;
    this.driftNorthMps += weight * northMps;
    this.timeMs = velocity.timeMs;
    this.bearingDeg = bearingDeg;
    this.previousTurnDeg = turnDeg;
    return (turnDeg * SECOND_MS) / velocity.intervalMs;
  }

  private getTurnDeg(bearingDeg: number | undefined): number {
    if (bearingDeg === undefined || this.bearingDeg === undefined) {
      return 0;
    }
    const turnDeg = getAngleDifferenceDeg(this.bearingDeg, bearingDeg);
    const isAliased = Math.abs(turnDeg) > AMBIGUOUS_TURN_DEG && turnDeg * this.previousTurnDeg < 0;
    return isAliased ? turnDeg - 360 * Math.sign(turnDeg) : turnDeg;
  }
}
