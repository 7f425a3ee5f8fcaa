import type { FlightFields, Visibility } from '@flight-logger/contract';
import { getFlightTimeRange, type TimeRange } from '@flight-logger/core';

import type { Account } from '../../../account';
import type { BaseRuntime } from '../../../baseRuntime';
import { yieldToEventLoop } from '../../../yieldToEventLoop';
import { createFlightDraft, saveFlight, type FlightDraft } from '../../flights/flightDraft';
import { addManualFlight } from '../../logbook/manualFlight';
import { findDuplicates, isMoreComplete } from '../duplicates';
import { formatFlightStart } from '../formatFlightStart';
import { ImportError } from '../importError';
import { suggestSite } from '../preview';
import type { ProgressOptions } from '../progress';
import { detectSegments, readTrackFile, type TrackFile } from '../trackFile';
import type { BackupFlight } from './backup';
import type { Batch, BatchTrack } from './batch';
import { createFailure, createSuccess, type ImportResult } from './importResult';
import { prepareRestore } from './restore';
import { resolveWingId, type WingChoice } from './wingChoices';

/** Applies to every flight that a backup does not describe. */
export interface BatchChoices {
  visibility: Visibility;
  wingChoices: WingChoice[];
}

interface Segment {
  timeRange: TimeRange;
  backupFlight?: BackupFlight;
}

interface AnalyzedFile {
  track: TrackFile;
  newFlights: { draft: FlightDraft; backupFlight?: BackupFlight }[];
}

class BatchImport {
  private readonly results: ImportResult[] = [];
  private backupFlights: BackupFlight[] = [];
  private backupFlightIds = new Set<string>();
  private readonly readSha256s = new Set<string>();

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly account: Account,
    private readonly choices: BatchChoices,
  ) {}

  async run(
    { tracks, backup, failures }: Batch,
    { signal, onProgress }: ProgressOptions,
  ): Promise<ImportResult[]> {
    if (backup) {
      this.backupFlights = await prepareRestore(this.runtime.services, this.account.data, backup);
      this.backupFlightIds = new Set(this.backupFlights.map(({ id }) => id));
    }
    for (const [trackIndex, batchTrack] of tracks.entries()) {
      onProgress?.({ doneCount: trackIndex, totalCount: tracks.length });
      await yieldToEventLoop();
      if (signal?.aborted) {
        break;
      }
      await this.importTrack(batchTrack);
    }
    if (!signal?.aborted) {
      this.restoreFlightsWithoutTrack();
    }
    return [...failures, ...this.results];
  }

  /** A fault of the file becomes a result. A failed save throws: the disk is full for every file. */
  private async importTrack(batchTrack: BatchTrack): Promise<void> {
    const { name } = batchTrack.file;
    let analyzedFile: AnalyzedFile;
    try {
      analyzedFile = await this.analyzeFile(batchTrack);
    } catch (error) {
      this.results.push(createFailure(name, error, this.runtime.log));
      return;
    }
    const { track, newFlights } = analyzedFile;
    for (const { draft, backupFlight } of newFlights) {
      const flight = await saveFlight(this.runtime.services, this.account.data, {
        draft,
        bytes: track.bytes,
        id: backupFlight?.id,
        source: backupFlight?.source ?? 'igc',
        details: backupFlight ?? (await this.createDetails(batchTrack, track, draft)),
      });
      this.results.push(createSuccess(name, flight));
    }
  }

  private async analyzeFile({ file }: BatchTrack): Promise<AnalyzedFile> {
    const track = await readTrackFile(this.runtime.services, file);
    this.readSha256s.add(track.sha256);
    const newFlights: AnalyzedFile['newFlights'] = [];
    for (const segment of this.findSegments(track)) {
      if (!this.recordIfDuplicate(file.name, segment, track.sha256)) {
        const draft = await createFlightDraft(track.points, segment.timeRange);
        newFlights.push({ draft, backupFlight: segment.backupFlight });
      }
    }
    return { track, newFlights };
  }

  /** A backup's time ranges take precedence over detection, since the pilot may have corrected them. */
  private findSegments(track: TrackFile): Segment[] {
    const backupFlights = this.backupFlights.filter(
      ({ trackSha256 }) => trackSha256 === track.sha256,
    );
    if (backupFlights.length > 0) {
      return backupFlights.map(createBackupSegment);
    }
    const timeRanges = detectSegments(track).filter(({ isLikelyFlight }) => isLikelyFlight);
    if (timeRanges.length === 0) {
      throw new ImportError('no_takeoff', 'The track has no likely flight');
    }
    return timeRanges.map((timeRange) => ({ timeRange }));
  }

  private recordIfDuplicate(
    name: string,
    { timeRange, backupFlight }: Segment,
    trackSha256: string | null,
  ): boolean {
    const { flights } = this.account.data;
    // A backup's flights never duplicate each other: the pilot chose to keep both.
    const candidates = backupFlight
      ? flights.getAll().filter(({ id }) => !this.backupFlightIds.has(id))
      : flights.getAll();
    const duplicate =
      (backupFlight && flights.get(backupFlight.id)) ??
      findDuplicates(candidates, timeRange, trackSha256).find(
        (flight) => !isMoreComplete(timeRange, trackSha256, flight),
      );
    if (duplicate) {
      const message = `Same as your flight of ${formatFlightStart(duplicate)}.`;
      this.results.push({ status: 'duplicate', name, message });
    }
    return duplicate !== undefined;
  }

  private async createDetails(
    { gliderName }: BatchTrack,
    track: TrackFile,
    draft: FlightDraft,
  ): Promise<Partial<FlightFields>> {
    const { visibility, wingChoices } = this.choices;
    return {
      ...(await suggestSite(this.account, track, draft)),
      visibility,
      equipmentId: resolveWingId(this.runtime.services, this.account.data, wingChoices, gliderName),
    };
  }

  private restoreFlightsWithoutTrack(): void {
    for (const flight of this.backupFlights) {
      const { trackSha256 } = flight;
      const isHandled = trackSha256 !== null && this.readSha256s.has(trackSha256);
      const name =
        trackSha256 === null ? 'Manual flight' : `Flight of ${formatFlightStart(flight)}`;
      if (isHandled || this.recordIfDuplicate(name, createBackupSegment(flight), trackSha256)) {
        continue;
      }
      if (trackSha256 === null) {
        addManualFlight(this.runtime.services, this.account.data, flight, flight.id);
        this.results.push(createSuccess(name, flight));
      } else {
        const error = new ImportError('missing_track', "No file matches the flight's trackSha256");
        this.results.push(createFailure(name, error, this.runtime.log));
      }
    }
  }
}

function createBackupSegment(backupFlight: BackupFlight): Segment {
  return { timeRange: getFlightTimeRange(backupFlight), backupFlight };
}

/** Imports one file at a time and skips duplicates, so a repeated run adds only what is missing. */
export function importBatch(
  runtime: BaseRuntime,
  account: Account,
  batch: Batch,
  options: BatchChoices & ProgressOptions,
): Promise<ImportResult[]> {
  return new BatchImport(runtime, account, options).run(batch, options);
}
