/** Runs at real speed, from a time that a test or a simulation can move. */
export class FakeClock {
  private offsetMs = 0;
  private pausedAtMs?: number;

  getTimeMs(): number {
    return this.getBaseTimeMs() + this.offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  setTime(timeMs: number): void {
    this.offsetMs = timeMs - this.getBaseTimeMs();
  }

  /** From now on only advanceTime and setTime move the clock, however slow the machine is. */
  pauseTime(): void {
    this.pausedAtMs = this.getBaseTimeMs();
  }

  private getBaseTimeMs(): number {
    return this.pausedAtMs ?? Date.now();
  }
}
