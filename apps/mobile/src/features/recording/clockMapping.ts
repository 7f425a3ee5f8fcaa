// Delivery delays stay below this. Following them would put their jitter into the vario.
const TOLERANCE_MS = 2000;

/** Converts times from one clock to another, with an offset that changes only when a clock jumps. */
export class ClockMapping {
  private offsetMs = 0;

  /** Takes the two clocks' readings of about the same instant. */
  addObservation(sourceTimeMs: number, targetTimeMs: number): void {
    if (Math.abs(this.convertTimeMs(sourceTimeMs) - targetTimeMs) > TOLERANCE_MS) {
      this.offsetMs = targetTimeMs - sourceTimeMs;
    }
  }

  convertTimeMs(sourceTimeMs: number): number {
    return sourceTimeMs + this.offsetMs;
  }
}
