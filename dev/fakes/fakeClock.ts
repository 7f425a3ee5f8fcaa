/** Runs at real speed, from a time that a test or a simulation can move. */
export class FakeClock {
  private offsetMs = 0;

  getTimeMs(): number {
    return Date.now() + this.offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  setTime(timeMs: number): void {
    this.offsetMs = timeMs - Date.now();
  }
}
