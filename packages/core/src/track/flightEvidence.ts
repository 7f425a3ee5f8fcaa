import { getAngleDifferenceDeg, getBearingDeg } from '../geo';
import { SECOND_MS } from '../time';
import { KMH_PER_MPS } from '../units';
import { TAKEOFF_MIN_SPEED_KMH } from './takeoffDetector';
import type { TrackPoint } from './trackPoint';
import type { TrackStep } from './trackStep';

const MIN_CIRCLE_COUNT = 3;
const MAX_CIRCLE_DURATION_MS = 45 * SECOND_MS;
const MIN_TURN_RATE_DEG_PER_S = 4;

// Roads are rarely steeper than 10 %, and a paraglider's glide is about 12 %.
const STEEP_MIN_GRADIENT = 0.1;
const STEEP_MIN_VERTICAL_SPEED_MPS = 0.5;
const SLOPE_WINDOW_MS = 20 * SECOND_MS;
// GPS noise makes up to 6 % of the windows of a mountain drive look steep.
const MIN_STEEP_WINDOW_SHARE = 0.15;
// The cable car and the road up to launch are steep too, but they only climb.
const MIN_STEEP_DESCENT_COUNT = 2;

class CircleCounter {
  circleCount = 0;
  private previousBearingDeg?: number;
  private turnedDeg = 0;
  private turnDurationMs = 0;

  addStep({ from, to, durationMs }: TrackStep): void {
    const bearingDeg = getBearingDeg(from, to);
    const turnDeg = getAngleDifferenceDeg(this.previousBearingDeg ?? bearingDeg, bearingDeg);
    this.previousBearingDeg = bearingDeg;

    const isTurning = Math.abs(turnDeg) >= (MIN_TURN_RATE_DEG_PER_S * durationMs) / SECOND_MS;
    const isReversal = turnDeg * this.turnedDeg < 0;
    this.turnedDeg += turnDeg;
    this.turnDurationMs += durationMs;
    if (!isTurning || isReversal || this.turnDurationMs > MAX_CIRCLE_DURATION_MS) {
      this.resetTurn();
    } else if (Math.abs(this.turnedDeg) >= 360) {
      this.circleCount++;
      this.resetTurn();
    }
  }

  private resetTurn(): void {
    this.turnedDeg = 0;
    this.turnDurationMs = 0;
  }
}

class SlopeCounter {
  windowCount = 0;
  steepWindowCount = 0;
  steepDescentCount = 0;
  private windowStart?: TrackPoint;
  private windowDistanceM = 0;

  addStep({ from, to, durationMs, speedKmh }: TrackStep): void {
    this.windowStart ??= from;
    this.windowDistanceM += ((speedKmh / KMH_PER_MPS) * durationMs) / SECOND_MS;
    const windowDurationMs = to.timeMs - this.windowStart.timeMs;
    if (windowDurationMs < SLOPE_WINDOW_MS) {
      return;
    }

    const altitudeChangeM = Math.abs(to.gpsAltM - this.windowStart.gpsAltM);
    const isSteep =
      altitudeChangeM > STEEP_MIN_GRADIENT * this.windowDistanceM &&
      altitudeChangeM > (STEEP_MIN_VERTICAL_SPEED_MPS * windowDurationMs) / SECOND_MS;
    this.windowCount++;
    this.steepWindowCount += isSteep ? 1 : 0;
    this.steepDescentCount += isSteep && to.gpsAltM < this.windowStart.gpsAltM ? 1 : 0;
    this.windowStart = to;
    this.windowDistanceM = 0;
  }
}

/** Tells a flight from a hike or a drive by its speed and by circles or steep slopes. */
export class FlightEvidence {
  private readonly circles = new CircleCounter();
  private readonly slopes = new SlopeCounter();
  private stepCount = 0;
  private fastStepCount = 0;

  get isSufficient(): boolean {
    const { steepDescentCount, steepWindowCount, windowCount } = this.slopes;
    const isSteep =
      steepDescentCount >= MIN_STEEP_DESCENT_COUNT &&
      steepWindowCount > MIN_STEEP_WINDOW_SHARE * windowCount;
    const isMedianSpeedFast = this.fastStepCount > this.stepCount / 2;
    return isMedianSpeedFast && (isSteep || this.circles.circleCount >= MIN_CIRCLE_COUNT);
  }

  addStep(step: TrackStep): void {
    this.stepCount++;
    this.slopes.addStep(step);
    // The bearing of a slow step is mostly GPS noise.
    if (step.speedKmh <= TAKEOFF_MIN_SPEED_KMH) {
      return;
    }
    this.fastStepCount++;
    if (this.circles.circleCount < MIN_CIRCLE_COUNT) {
      this.circles.addStep(step);
    }
  }
}
