// Usual delivery delays stay below this. Following them would put their jitter into the vario.
const TOLERANCE_MS = 2000;
// Delayed samples arrive in a burst, whereas a changed clock stays changed.
const CONFIRMATION_DURATION_MS = 500;

interface Observation {
  sourceTimeMs: number;
  targetTimeMs: number;
}

function matchesOffset({ sourceTimeMs, targetTimeMs }: Observation, offsetMs: number): boolean {
  return Math.abs(sourceTimeMs + offsetMs - targetTimeMs) <= TOLERANCE_MS;
}

/** Converts times from one clock to another, with an offset that changes only when a clock jumps. */
export class ClockMapping {
  private unconfirmedJump?: Observation;

  constructor(private offsetMs: number) {}

  /** Takes the two clocks' readings of one sample: when it was made, and when it arrived. */
  addObservation(sourceTimeMs: number, targetTimeMs: number): void {
    const observation = { sourceTimeMs, targetTimeMs };
    const observedOffsetMs = targetTimeMs - sourceTimeMs;
    const jump = this.unconfirmedJump;
    if (matchesOffset(observation, this.offsetMs)) {
      this.unconfirmedJump = undefined;
    } else if (!jump || !matchesOffset(jump, observedOffsetMs)) {
      this.unconfirmedJump = observation;
    } else if (
      sourceTimeMs - jump.sourceTimeMs >= CONFIRMATION_DURATION_MS &&
      targetTimeMs - jump.targetTimeMs >= CONFIRMATION_DURATION_MS
    ) {
      this.offsetMs = observedOffsetMs;
    }
  }

  convertTimeMs(sourceTimeMs: number): number {
    return sourceTimeMs + this.offsetMs;
  }
}
