import { routes } from '@flight-logger/contract';
import { MINUTE_MS } from '@flight-logger/core';

import type { ApiClient } from '../api/apiClient';
import { isRejection, NetworkError } from '../api/errors';
import type { DiagnosticLog } from '../diagnostics/diagnosticLog';
import type { RuntimeServices } from '../services';
import type { Bytes } from '../services/fileStore';
import { getSha256 } from '../storage/sha256';
import type { FlightCollection } from './flightCollection';
import { RetryingTask } from './retryingTask';

// The upload rate of a poor 2G connection.
const MIN_UPLOAD_BYTES_PER_MS = 4;
// One failing file must not block the others, but with no signal every one of them fails.
const MAX_FAILURES_PER_RUN = 3;

/** Moves track files to and from the server, apart from the outbox so that edits never wait. */
export class TrackTransfer {
  readonly uploadTask: RetryingTask;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly services: RuntimeServices,
    private readonly flights: FlightCollection,
    private readonly api: ApiClient,
    private readonly syncTask: RetryingTask,
    log: DiagnosticLog,
  ) {
    this.uploadTask = new RetryingTask(
      () => this.uploadFiles(),
      (error) => log.recordError('Upload track', error),
    );
    this.unsubscribe = flights.records.subscribe((flightId) => {
      if (this.canUpload(flightId)) {
        void this.uploadTask.run();
      }
    });
  }

  /** Returns the original file of one of the pilot's flights, downloading it if necessary. */
  async loadFile(flightId: string): Promise<Bytes> {
    const { fileStore } = this.services;
    const path = this.flights.getTrackPath(flightId);
    if (fileStore.hasFile(path)) {
      return fileStore.readBytes(path);
    }
    const bytes = await this.api.fetchBytes(routes.downloadFlightFile, {
      params: { id: flightId },
    });
    if ((await getSha256(this.services, bytes)) !== this.flights.get(flightId)?.trackSha256) {
      throw new NetworkError("The downloaded file does not match the flight's trackSha256");
    }
    // After stop(), the account's files may have been erased.
    if (!this.uploadTask.isStopped) {
      fileStore.writeBytes(path, bytes);
    }
    return bytes;
  }

  stop(): void {
    this.uploadTask.stop();
    this.unsubscribe();
  }

  /** The server accepts a file only for a flight that it already knows. */
  private canUpload(flightId: string): boolean {
    const { awaitingUploadIds, records } = this.flights;
    return (
      awaitingUploadIds.has(flightId) &&
      !records.pendingIds.has(flightId) &&
      !records.rejectedIds.has(flightId)
    );
  }

  private getUploadableIds(): string[] {
    return [...this.flights.awaitingUploadIds].filter((id) => this.canUpload(id));
  }

  private async uploadFiles(): Promise<void> {
    if (this.getUploadableIds().length === 0) {
      return;
    }
    // A file may have arrived in an earlier run that did not receive its confirmation.
    await this.pullConfirmations();
    const errors: unknown[] = [];
    for (const flightId of this.getUploadableIds()) {
      if (this.uploadTask.isStopped || errors.length === MAX_FAILURES_PER_RUN) {
        break;
      }
      await this.uploadFile(flightId).catch((error) => {
        errors.push(error);
        this.moveToEndOfQueue(flightId);
      });
    }
    await this.pullConfirmations();
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  /** A pull brings the trackFileKey that takes a flight out of the queue. */
  private async pullConfirmations(): Promise<void> {
    await this.syncTask.run();
    const { error } = this.syncTask.status.getState();
    if (error instanceof NetworkError) {
      throw error;
    }
  }

  private moveToEndOfQueue(flightId: string): void {
    if (this.flights.awaitingUploadIds.delete(flightId)) {
      this.flights.awaitingUploadIds.add(flightId);
    }
  }

  private async uploadFile(flightId: string): Promise<void> {
    const record = this.flights.records.get(flightId);
    if (!record || !this.canUpload(flightId)) {
      return;
    }
    const body = await this.services.fileStore.readBytes(this.flights.getTrackPath(flightId));
    const timeoutMs = MINUTE_MS + body.length / MIN_UPLOAD_BYTES_PER_MS;
    try {
      await this.api.request(routes.uploadFlightFile, {
        params: { id: flightId },
        body,
        timeoutMs,
      });
    } catch (error) {
      // The next pull explains not_found: the flight was deleted, or the server was restored.
      if (this.uploadTask.isStopped || !isRejection(error) || error.code === 'not_found') {
        throw error;
      }
      this.flights.markRejected(flightId, record, error.code);
    }
  }
}
