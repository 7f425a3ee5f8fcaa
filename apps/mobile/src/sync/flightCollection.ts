import { entityTypes, flightSummarySchema, type Flight } from '@flight-logger/contract';
import { FlightTimeline } from '@flight-logger/core';

import type { RuntimeServices } from '../services';
import type { KeyValueStore } from '../services/keyValueStore';
import { Collection } from './collection';
import { pickFields } from './localRecord';
import { setMembership } from './recordStore';

const SUMMARY_FIELD_NAMES = Object.keys(flightSummarySchema.shape);

/** The server sets trackFileKey after it has stored a file that matches trackSha256. */
export function isAwaitingUpload(flight: Flight): boolean {
  return flight.trackSha256 !== null && flight.trackFileKey === null;
}

/** Flights, with their track files. A file is absent until it is first opened on this phone. */
export class FlightCollection extends Collection<Flight> {
  /** The flights whose file this phone has and the server lacks, in sending order. */
  readonly awaitingUploadIds: Set<string>;
  readonly timeline: FlightTimeline<Flight>;

  constructor(
    pilotStorage: KeyValueStore,
    private readonly pilotDirectory: string,
    private readonly services: Pick<RuntimeServices, 'clock' | 'fileStore'>,
  ) {
    super(entityTypes.flights, pilotStorage, services.clock);
    this.timeline = new FlightTimeline(this.getAll());
    this.awaitingUploadIds = new Set(
      this.getAll()
        .filter((flight) => this.hasFileToUpload(flight))
        .map(({ id }) => id),
    );
    this.records.subscribe((id) => {
      const flight = this.get(id);
      this.timeline.setFlight(id, flight);
      setMembership(this.awaitingUploadIds, id, this.hasFileToUpload(flight));
      if (!flight) {
        services.fileStore.deleteFile(this.getTrackPath(id));
      }
    });
  }

  getTrackPath(flightId: string): string {
    return `${this.pilotDirectory}/tracks/${flightId}.igc`;
  }

  hasTrackFile(flightId: string): boolean {
    return this.services.fileStore.hasFile(this.getTrackPath(flightId));
  }

  protected override keepComputedFields(merged: Flight, local: Flight, server: Flight): Flight {
    const hasMergedInputs = (flight: Flight): boolean =>
      flight.startAt === merged.startAt &&
      flight.endAt === merged.endAt &&
      flight.manualDistanceM === merged.manualDistanceM;
    const isServerSummaryCurrent = server.analysisVersion !== null && hasMergedInputs(server);
    if (isServerSummaryCurrent || !hasMergedInputs(local)) {
      return merged;
    }
    return { ...merged, ...pickFields(local, SUMMARY_FIELD_NAMES) };
  }

  private hasFileToUpload(flight: Flight | undefined): boolean {
    return flight !== undefined && isAwaitingUpload(flight) && this.hasTrackFile(flight.id);
  }
}
