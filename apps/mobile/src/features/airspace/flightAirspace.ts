import {
  AirspaceMonitor,
  getTerrainTile,
  isAtDataEdge,
  type AirspaceStatus,
  type TrackPoint,
} from '@flight-logger/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BaseRuntime } from '../../baseRuntime';
import type { FlightRecorder } from '../recording/flightRecorder';
import type { Recording } from '../recording/recording';
import { runIsolated } from '../recording/runIsolated';
import type { TerrainStore } from '../terrain/terrainStore';
import { AirspaceAnnouncer } from './airspaceAnnouncer';
import type { AirspaceLibrary, AirspaceReader } from './airspaceLibrary';
import { AirspaceRegion } from './airspaceRegion';
import type { CheckProblem } from './proximityLabels';
import {
  getSurroundings,
  isNearCenterTile,
  SurroundingsDownload,
  type Surroundings,
} from './surroundings';

interface FlightAirspaceState {
  region: AirspaceRegion;
  /** As of the latest fix; undefined before the first. */
  status?: AirspaceStatus;
  problem?: CheckProblem;
  fixTimeMs?: number;
}

const EMPTY_REGION = new AirspaceRegion([]);
// A few minutes of glide.
const EMPTY_CELL_NOTICE_M = 3000;

/** The points cannot tell: during a dropout they repeat the last known altitude. */
function hasAltitude({ store, instruments }: Recording): boolean {
  const { lastPoint } = store.getState();
  const reading = lastPoint && instruments.getAltimeterReading(lastPoint.timeMs);
  return reading?.altitudeM !== undefined;
}

function findCheckProblem(
  point: TrackPoint,
  recording: Recording,
  region: AirspaceRegion,
  status: AirspaceStatus,
): CheckProblem | undefined {
  // Airspace of a neighbouring cell says nothing about one that was never downloaded.
  if (!status.hasAirspaceData || region.hasEmptyCellWithin(point, 0)) {
    return 'noData';
  }
  if (!hasAltitude(recording)) {
    return 'noAltitude';
  }
  const isNearEmptyCell = region.hasEmptyCellWithin(point, EMPTY_CELL_NOTICE_M);
  return isNearEmptyCell || isAtDataEdge(region.index, point) ? 'dataEdge' : undefined;
}

/** Checks each recorded fix against the airspace and speaks the warnings, with or without a screen. */
export class FlightAirspace {
  readonly store: StoreApi<FlightAirspaceState> = createStore(() => ({ region: EMPTY_REGION }));
  private readonly subscriptions: (() => void)[];
  private monitor: AirspaceMonitor;
  private announcer?: AirspaceAnnouncer;
  private download?: SurroundingsDownload;
  private regionReader?: AirspaceReader;

  constructor(
    private readonly runtime: BaseRuntime,
    recorder: FlightRecorder,
    private readonly library: AirspaceLibrary,
    private readonly terrain: TerrainStore,
  ) {
    this.monitor = this.createMonitor();
    this.subscriptions = [
      recorder.addPointListener((point, recording) => this.addPoint(point, recording)),
      recorder.store.subscribe(({ recording }, previous) => {
        if (recording !== previous.recording) {
          this.reset();
        }
      }),
    ];
  }

  /** Returns the data that the running recording depends on, if there is one. */
  getSurroundings(): Surroundings | undefined {
    return this.download?.surroundings;
  }

  /** Takes effect on the screen at once, without waiting for the next fix. */
  muteAirspace(airspaceId: string): void {
    const mutedUntilMs = this.monitor.muteAirspace(airspaceId);
    const { status } = this.store.getState();
    if (status) {
      const warnings = status.warnings.map((warning) =>
        warning.airspace.id === airspaceId ? { ...warning, mutedUntilMs } : warning,
      );
      this.store.setState({ status: { ...status, warnings } });
      // The queue may also hold the announcement of another airspace.
      if (warnings.every((warning) => warning.mutedUntilMs !== undefined)) {
        void runIsolated(this.runtime.log, 'Stop speech', () =>
          this.runtime.services.speech.stop(),
        );
      }
    }
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.download?.abort();
  }

  private createMonitor(): AirspaceMonitor {
    return new AirspaceMonitor(EMPTY_REGION.index, { getTerrainM: this.terrain.getElevationM });
  }

  private reset(): void {
    this.download?.abort();
    this.download = undefined;
    this.monitor = this.createMonitor();
    this.announcer = undefined;
    this.store.setState({ region: EMPTY_REGION }, true);
  }

  private addPoint(point: TrackPoint, recording: Recording): void {
    const download = this.updateDownload(point);
    const region = this.updateRegion(download.surroundings);
    this.monitor.setCategories(this.library.preferences.getState().warningCategories);
    const status = this.monitor.addFix(point);
    const problem = findCheckProblem(point, recording, region, status);
    this.announcer ??= new AirspaceAnnouncer(
      this.runtime,
      recording,
      () => this.library.preferences.getState().isSpeechEnabled,
    );
    this.announcer.announceWarnings(status.warnings);
    this.announcer.announceProblem(problem, point.timeMs);
    this.store.setState({ region, status, problem, fixTimeMs: point.timeMs });
    download.startIfDue(point.timeMs);
  }

  private updateDownload(point: TrackPoint): SurroundingsDownload {
    if (!this.download || !isNearCenterTile(this.download.surroundings, point)) {
      const { runtime, library, terrain } = this;
      const surroundings = getSurroundings(getTerrainTile(point));
      this.download?.abort();
      this.download = new SurroundingsDownload(surroundings, runtime, library, terrain);
      this.regionReader = undefined;
      void terrain.loadTiles(surroundings.tiles);
    }
    return this.download;
  }

  private updateRegion({ cells }: Surroundings): AirspaceRegion {
    const reader = this.library.store.getState();
    if (reader === this.regionReader) {
      return this.store.getState().region;
    }
    const region = reader.createRegion(cells);
    this.monitor.setIndex(region.index);
    this.regionReader = reader;
    return region;
  }
}
