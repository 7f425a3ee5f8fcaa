import { DELETION_CONFIRMATION, routes } from '@flight-logger/contract';

import type { Account } from '../../account';
import { UserFacingError } from '../../api/errorMessages';
import type { BaseRuntime } from '../../baseRuntime';
import { deleteSharedFiles } from '../../storage/shareBytes';
import type { FlightRecorder } from '../recording/flightRecorder';

const REQUESTED_KEY = 'isDeletionRequested';

/**
 * Deletes the account, and erases its data from the requesting phone. Another phone is only signed
 * out, because no response from the server may delete an unsynced flight.
 */
export class AccountDeletion {
  readonly stop: () => void;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly recorder: FlightRecorder,
  ) {
    this.stop = runtime.session.store.subscribe(({ deletedPilotId }, previous) => {
      if (deletedPilotId && deletedPilotId !== previous.deletedPilotId) {
        this.closeRecording(deletedPilotId);
        this.eraseIfRequested(deletedPilotId);
      }
    });
  }

  async deleteAccount({ api, data, pilotId }: Account): Promise<void> {
    if (this.recorder.store.getState().recording?.pilotId === pilotId) {
      throw new UserFacingError('A flight is being recorded. Stop the recording first.');
    }
    // Stored first: if the response is lost, the phone learns the result at its next connection.
    data.storage.setItem(REQUESTED_KEY, 'true');
    await api.request(routes.requestDeletion, { body: { confirmation: DELETION_CONFIRMATION } });
    this.runtime.session.signOutDeletedAccount(pilotId);
  }

  /** Nobody can sign in to a deleted account, so nobody could stop its recording. */
  private closeRecording(pilotId: string): void {
    const { recording } = this.recorder.store.getState();
    if (recording?.pilotId === pilotId) {
      this.recorder.closeIfRunning(recording.id);
    }
  }

  private eraseIfRequested(pilotId: string): void {
    const { services } = this.runtime;
    const { storage, directory } = this.runtime.getPilotData(pilotId);
    if (!storage.getItem(REQUESTED_KEY)) {
      return;
    }
    storage.getKeys().forEach((key) => storage.deleteItem(key));
    services.fileStore.deleteDirectory(directory);
    deleteSharedFiles(services);
  }
}
