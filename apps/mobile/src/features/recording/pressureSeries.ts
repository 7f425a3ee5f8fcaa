import type { AltitudeSource } from '@flight-logger/core';

// An iPhone's barometer reports about once a second, and a fix arrives up to 2 s late.
const MAX_SAMPLE_AGE_MS = 3000;

interface SensorState {
  timeMs: number;
  /** Includes offsetM. */
  altitudeM: number;
  offsetM: number;
}

/**
 * The pressure altitude for the file. Two sensors differ by tens of metres, which would read as a
 * climb, so a second one counts only once it has been aligned with the first.
 */
export class PressureSeries {
  private readonly stateBySource = new Map<AltitudeSource, SensorState>();

  addSample(source: AltitudeSource, timeMs: number, altitudeM: number): void {
    const offsetM = this.stateBySource.get(source)?.offsetM ?? this.findOffsetM(timeMs, altitudeM);
    if (offsetM !== undefined) {
      this.stateBySource.set(source, { timeMs, altitudeM: altitudeM + offsetM, offsetM });
    }
  }

  /** Returns undefined if no sensor has a sample near timeMs. */
  getAltitudeM(timeMs: number): number | undefined {
    return [...this.stateBySource.values()].find(
      (state) => Math.abs(state.timeMs - timeMs) <= MAX_SAMPLE_AGE_MS,
    )?.altitudeM;
  }

  private findOffsetM(timeMs: number, altitudeM: number): number | undefined {
    if (this.stateBySource.size === 0) {
      return 0;
    }
    const seriesAltitudeM = this.getAltitudeM(timeMs);
    return seriesAltitudeM === undefined ? undefined : seriesAltitudeM - altitudeM;
  }
}
