import {
  RunningScorer,
  sliceTrack,
  XCONTEST_RULES,
  type FlightState,
  type RunningScore,
  type TrackPoint,
} from '@flight-logger/core';

/** Scores a recording's latest flight from takeoff to landing, so that no walk or drive counts. */
export class FlightScorer {
  private current?: { takeoffMs: number; scorer: RunningScorer };

  /** Resumes after a restart. points is the whole recording, and flight its state at the end. */
  restoreState(points: TrackPoint[], flight: FlightState): void {
    if (flight.status !== 'ground') {
      const startMs = flight.takeoff.timeMs;
      const endMs = flight.status === 'landed' ? flight.landing.timeMs : Infinity;
      this.startFlight(startMs, sliceTrack(points, { startMs, endMs }));
    }
  }

  addPoint(point: TrackPoint, flight: FlightState): void {
    if (flight.status !== 'flying') {
      return;
    }
    if (flight.takeoff.timeMs !== this.current?.takeoffMs) {
      this.startFlight(flight.takeoff.timeMs, [flight.takeoff]);
    }
    this.current?.scorer.addFix(point);
  }

  /** Returns undefined before the first takeoff. */
  getScore(): RunningScore | undefined {
    return this.current?.scorer.getScore();
  }

  private startFlight(takeoffMs: number, pastFixes: TrackPoint[]): void {
    this.current = { takeoffMs, scorer: new RunningScorer(XCONTEST_RULES, pastFixes) };
  }
}
