import {
  FlightDetector,
  FlightInstruments,
  getPressureAltitudeM,
  getSentenceAltitudeM,
  roundToIgcPrecision,
  SECOND_MS,
  TrackFilter,
  type FlightState,
  type LatLon,
  type TrackPoint,
  type VarioSentence,
} from '@flight-logger/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DiagnosticLog } from '../../diagnostics/diagnosticLog';
import type { GpsFix } from './fixValidator';
import { FlightScorer } from './flightScorer';
import { PressureSeries } from './pressureSeries';
import type { RecordingFile } from './recordingFile';
import { runIsolated } from './runIsolated';

// Five minutes: the last thermal, at a drawing cost that does not grow with the flight.
const TRAIL_FIX_COUNT = 300;

export interface TrailPoint extends LatLon {
  varioMps: number;
}

export interface RecordingState {
  flight: FlightState;
  /** Whether the latest segment looks like a flight rather than a hike or a drive. */
  hasFlightEvidence: boolean;
  /** The newest fix that passed the jump filter. */
  lastPoint?: TrackPoint;
  trail: TrailPoint[];
  hasWriteError: boolean;
}

/** One running recording: its file, and what is computed from its fixes. */
export class Recording {
  /** Changes once per fix. */
  readonly store: StoreApi<RecordingState> = createStore<RecordingState>(() => ({
    flight: { status: 'ground' },
    hasFlightEvidence: false,
    trail: [],
    hasWriteError: false,
  }));
  readonly instruments = new FlightInstruments();
  readonly scorer = new FlightScorer();
  private readonly filter = new TrackFilter();
  private readonly detector = new FlightDetector();
  private readonly pressureSeries = new PressureSeries();
  private lastWrittenMs?: number;
  private lastPoint?: TrackPoint;
  private trail: TrailPoint[] = [];
  private hasWriteError = false;

  constructor(
    readonly id: string,
    readonly pilotId: string,
    readonly file: RecordingFile,
    private readonly log: DiagnosticLog,
  ) {}

  /** Rebuilds the state from the file after a restart. Add no fix until it has settled. */
  async restoreState(): Promise<void> {
    const { points } = await this.file.reopenFile();
    this.lastWrittenMs = points.at(-1)?.timeMs;
    const acceptedPoints = points.flatMap((point) => this.analyzePoint(point));
    acceptedPoints.slice(-TRAIL_FIX_COUNT).forEach((point) => this.updateInstruments(point));
    this.publishState();
    this.scorer.restoreState(acceptedPoints, this.detector.state);
  }

  addPressure(timeMs: number, pressurePa: number): void {
    if (Number.isFinite(pressurePa) && pressurePa > 0) {
      this.pressureSeries.addSample('barometer', timeMs, getPressureAltitudeM(pressurePa));
      this.instruments.addBarometerPressure(timeMs, pressurePa);
    }
  }

  addVarioSentence(timeMs: number, sentence: VarioSentence): void {
    const altitudeM = getSentenceAltitudeM(sentence);
    if (altitudeM !== undefined) {
      this.pressureSeries.addSample('bluetooth', timeMs, altitudeM);
      this.instruments.addVarioSentence(timeMs, sentence);
    }
  }

  /** Appends fix before anything else can fail. Returns the points that the jump filter releases. */
  addFix(fix: GpsFix): TrackPoint[] {
    const point = this.createPoint(fix);
    if (this.lastWrittenMs !== undefined && point.timeMs <= this.lastWrittenMs) {
      return [];
    }
    this.writePoint(point);

    const acceptedPoints = this.analyzePoint(point);
    const acceptedPoint = acceptedPoints.at(-1);
    if (acceptedPoint) {
      // Whole seconds and metres are too coarse for speed and vario, so they get the original fix.
      const isAltitudeSpike = acceptedPoint.gpsAltM !== point.gpsAltM;
      this.updateInstruments(isAltitudeSpike ? { ...fix, gpsAltM: undefined } : fix);
    }
    void runIsolated(this.log, 'Update score', () =>
      acceptedPoints.forEach((newPoint) => this.scorer.addPoint(newPoint, this.detector.state)),
    );
    this.publishState();
    return acceptedPoints;
  }

  private createPoint({ timeMs, lat, lon, gpsAltM }: GpsFix): TrackPoint {
    return roundToIgcPrecision({
      // Fix times scatter around the whole second, so truncating would put two in the same one.
      timeMs: Math.round(timeMs / SECOND_MS) * SECOND_MS,
      lat,
      lon,
      // IGC writes a missing altitude as 0.
      gpsAltM: gpsAltM ?? 0,
      baroAltM: this.pressureSeries.getAltitudeM(timeMs),
    });
  }

  private writePoint(point: TrackPoint): void {
    try {
      this.file.appendFix(point, this.lastWrittenMs);
      this.hasWriteError = false;
    } catch (error) {
      this.log.recordError('Append fix', error);
      this.hasWriteError = true;
    }
    this.lastWrittenMs = point.timeMs;
  }

  private analyzePoint(point: TrackPoint): TrackPoint[] {
    const acceptedPoints = this.filter.addPoint(point);
    for (const acceptedPoint of acceptedPoints) {
      this.detector.addPoint(acceptedPoint);
      this.lastPoint = acceptedPoint;
    }
    return acceptedPoints;
  }

  private updateInstruments(fix: GpsFix): void {
    try {
      this.instruments.addFix(fix);
      const varioMps = this.instruments.getAltimeterReading(fix.timeMs)?.varioMps ?? 0;
      const trailPoint = { lat: fix.lat, lon: fix.lon, varioMps };
      this.trail = this.trail.slice(1 - TRAIL_FIX_COUNT).concat(trailPoint);
    } catch (error) {
      this.log.recordError('Update instruments', error);
    }
  }

  private publishState(): void {
    const { lastPoint, trail, hasWriteError } = this;
    const { state: flight, hasFlightEvidence } = this.detector;
    this.store.setState({ flight, hasFlightEvidence, lastPoint, trail, hasWriteError });
  }
}
