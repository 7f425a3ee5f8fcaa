import { SECOND_MS } from '../time';
import type { TimeRange } from '../track';
import type { GroundVelocity } from './groundVelocity';
import { TurnRateEstimator } from './turnRate';

const MIN_TURN_RATE_DEG_PER_S = 4;
const ENTRY_DURATION_MS = 15_000;
// The reversal at the end of a ridge beat stays below this.
const ENTRY_ANGLE_DEG = 270;
const EXIT_DURATION_MS = 10_000;
// The minimum turn rate is applied to a whole exit duration, so that GPS noise cannot sustain it.
const PROGRESS_ANGLE_DEG = (MIN_TURN_RATE_DEG_PER_S * EXIT_DURATION_MS) / SECOND_MS;

/** An uninterrupted turn. Its angles are measured in its own direction. */
interface Turn {
  startMs: number;
  /** 1 is clockwise and -1 anticlockwise. */
  direction: number;
  angleDeg: number;
  /** When, and at which angle, the turn last completed a step of PROGRESS_ANGLE_DEG. */
  progressMs: number;
  progressAngleDeg: number;
}

export class CirclingDetector {
  /** At the last velocity; clockwise is positive. */
  turnRateDegPerS = 0;
  /** The current circling phase, backdated to the start of its first turn; undefined on glide. */
  circlingRange: TimeRange | undefined;
  private readonly turnRateEstimator = new TurnRateEstimator();
  private turn: Turn | undefined;

  addVelocity(velocity: GroundVelocity): void {
    this.turnRateDegPerS = this.turnRateEstimator.addVelocity(velocity);
    this.updateTurn(velocity);
    this.updateCirclingRange(velocity.timeMs);
  }

  private updateTurn({ timeMs, intervalMs }: GroundVelocity): void {
    const isTurning = Math.abs(this.turnRateDegPerS) >= MIN_TURN_RATE_DEG_PER_S;
    if (!this.turn && isTurning) {
      const startMs = timeMs - intervalMs;
      const direction = Math.sign(this.turnRateDegPerS);
      this.turn = { startMs, direction, angleDeg: 0, progressMs: startMs, progressAngleDeg: 0 };
    }
    const { turn } = this;
    if (!turn) {
      return;
    }
    turn.angleDeg += (turn.direction * this.turnRateDegPerS * intervalMs) / SECOND_MS;
    const stepDeg = turn.angleDeg - turn.progressAngleDeg;
    if (stepDeg >= PROGRESS_ANGLE_DEG) {
      turn.progressMs = timeMs;
      turn.progressAngleDeg = turn.angleDeg;
      return;
    }
    const isNoise = !isTurning && turn.progressAngleDeg === 0;
    const isReversed = stepDeg <= -PROGRESS_ANGLE_DEG || turn.angleDeg < 0;
    if (isNoise || isReversed || timeMs - turn.progressMs >= EXIT_DURATION_MS) {
      this.turn = undefined;
    }
  }

  private updateCirclingRange(timeMs: number): void {
    const { turn } = this;
    // A turn that starts in time, as after a change of direction, suspends the exit.
    const straightUntilMs = turn?.startMs ?? timeMs;
    if (this.circlingRange && straightUntilMs - this.circlingRange.endMs >= EXIT_DURATION_MS) {
      this.circlingRange = undefined;
    }
    if (
      turn &&
      turn.angleDeg >= ENTRY_ANGLE_DEG &&
      turn.progressMs - turn.startMs >= ENTRY_DURATION_MS
    ) {
      const startMs = this.circlingRange?.startMs ?? turn.startMs;
      this.circlingRange = { startMs, endMs: turn.progressMs };
    }
  }
}
