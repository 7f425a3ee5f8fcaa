import type { TrackPoint, VarioSentence } from '@flight-logger/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../../account';
import { UserFacingError } from '../../api/errorMessages';
import type { BaseRuntime } from '../../baseRuntime';
import type { PilotData } from '../../sync/pilotData';
import type { GpsFix } from './fixValidator';
import { startLandingReminder } from './landingReminder';
import type { LocationUpdates } from './locationUpdates';
import { createPreferenceStore, getSelectedWingId, type PreferenceStore } from './preferences';
import { readRecordedTrack, saveRecordedTrack, type RecordedSegment } from './recordedFlights';
import { Recording } from './recording';
import { RecordingCheckpoint } from './recordingCheckpoint';
import type { RecordingFile } from './recordingFile';
import { RecordingFiles } from './recordingFiles';
import { runIsolated } from './runIsolated';
import { VarioConnection } from './varioConnection';

const LOCATION_HOLDER = 'recording';
const SIZE_LIMIT_NOTIFICATION = {
  id: 'recording-ended',
  title: 'Recording ended',
  body: 'It had been running for three days. Open Flight Logger to save it.',
};

type PointListener = (point: TrackPoint, recording: Recording) => void;

/** Once a recording ends, the system may kill the app, and with it the fixes in memory. */
function requireFixesOnDisk(file: RecordingFile): void {
  try {
    file.writePendingLines();
  } catch (cause) {
    throw new UserFacingError('Still recording. Free some storage, then stop again.', { cause });
  }
}

/** Runs the phone's one recording, whoever is signed in and whether or not a screen is mounted. */
export class FlightRecorder {
  /** recording may belong to a pilot who has signed out: check its pilotId before showing it. */
  readonly store: StoreApi<{ recording?: Recording }> = createStore(() => ({}));
  readonly preferences: PreferenceStore;
  readonly files: RecordingFiles;
  private readonly listeners = new Set<PointListener>();
  private readonly checkpoint: RecordingCheckpoint;
  private readonly pendingSaveById = new Map<string, Promise<RecordedSegment[]>>();
  private vario?: VarioConnection;
  private disconnectDevices?: () => void;
  private restoration?: Promise<void>;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly location: LocationUpdates,
  ) {
    this.preferences = createPreferenceStore(runtime.services.keyValueStore);
    this.files = new RecordingFiles(runtime.services.fileStore);
    this.checkpoint = new RecordingCheckpoint(runtime);
    this.resumeRecording();
  }

  /** Returns pilotId's running recording or a new one. Another pilot's ends, and stays unsaved. */
  startRecording(pilotId: string): Recording {
    const { recording } = this.store.getState();
    if (recording?.pilotId === pilotId) {
      return recording;
    }
    if (recording) {
      this.closeRecording();
    }
    const newRecording = this.openRecording(this.runtime.services.crypto.createId(), pilotId);
    this.checkpoint.updateCheckpoint(newRecording);
    return newRecording;
  }

  /**
   * Ends the recording if it is running, and moves it to the logbook as private flights. Resolves
   * with no segment, and changes nothing, if it is too short. After an error it can be repeated.
   */
  saveRecording(account: Account, id: string): Promise<RecordedSegment[]> {
    const pendingSave =
      this.pendingSaveById.get(id) ??
      this.moveToLogbook(account, id).finally(() => {
        this.pendingSaveById.delete(id);
        this.publishUnsavedIds();
      });
    this.pendingSaveById.set(id, pendingSave);
    return pendingSave;
  }

  /** Ends the recording if it is running, and deletes its file. */
  deleteRecording(data: PilotData, id: string): void {
    this.closeIfRunning(id);
    this.files.deleteFile(data, id);
    this.publishUnsavedIds();
  }

  /** Ends the recording if it is running, and keeps its file. */
  closeIfRunning(id: string): void {
    if (this.store.getState().recording?.id === id) {
      this.closeRecording();
    }
  }

  /** Returns the pilot's recordings that have ended and are not on their way to the logbook. */
  getUnsavedIds(data: PilotData): string[] {
    const runningId = this.store.getState().recording?.id;
    return this.files
      .listIds(data)
      .filter((id) => id !== runningId && !this.pendingSaveById.has(id));
  }

  /**
   * Calls listener with each new point that is in the file and has passed the jump filter. Its
   * errors are logged. Asynchronous work belongs in LocationUpdates.addListener.
   */
  addPointListener(listener: PointListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Appends synchronously, except in the moment after a restart when the file is being read. */
  async recordFixes(fixes: GpsFix[]): Promise<void> {
    if (this.restoration) {
      await this.restoration;
    }
    const { recording } = this.store.getState();
    if (!recording) {
      return;
    }
    const { log, services } = this.runtime;
    for (const fix of fixes) {
      void runIsolated(log, 'Record fix', () => this.recordFix(recording, fix));
    }
    this.checkpoint.updateCheckpoint(recording);
    if (recording.file.isNearSizeLimit && recording.store.getState().flight.status !== 'flying') {
      this.closeRecording();
      void runIsolated(log, 'Show size limit', () =>
        services.localNotifications.showNotification(SIZE_LIMIT_NOTIFICATION),
      );
    }
  }

  /** Takes a sentence from a Bluetooth vario. It is ignored unless a recording is running. */
  addVarioSentence(sentence: VarioSentence): void {
    this.vario?.addSentence(sentence);
  }

  /** Detaches this runtime and leaves the recording to the next one, as a killed app does. */
  stop(): void {
    this.disconnectDevices?.();
  }

  private recordFix(recording: Recording, fix: GpsFix): void {
    for (const point of recording.addFix(fix)) {
      for (const listener of this.listeners) {
        void runIsolated(this.runtime.log, 'Point listener', () => listener(point, recording));
      }
    }
  }

  private async moveToLogbook(account: Account, id: string): Promise<RecordedSegment[]> {
    const file = this.files.getFile(account.data, id);
    const track = await readRecordedTrack(file);
    if (!track) {
      return [];
    }
    requireFixesOnDisk(file);
    this.closeIfRunning(id);
    const wingId = getSelectedWingId(this.preferences, id);
    const segments = await saveRecordedTrack(this.runtime.services, account, track, wingId);
    this.files.deleteFile(account.data, id);
    return segments;
  }

  /** Notifies the screens that show getUnsavedIds. */
  private publishUnsavedIds(): void {
    this.store.setState({});
  }

  private resumeRecording(): void {
    const { log } = this.runtime;
    const checkpoint = this.checkpoint.findRecentRecording();
    if (!checkpoint) {
      return;
    }
    const recording = this.openRecording(checkpoint.id, checkpoint.pilotId);
    this.restoration = runIsolated(log, 'Restore recording', () => recording.restoreState()).then(
      () => (this.restoration = undefined),
    );
  }

  private openRecording(id: string, pilotId: string): Recording {
    const { runtime, location } = this;
    const file = this.files.getFile(runtime.getPilotData(pilotId), id);
    const recording = new Recording(id, pilotId, file, runtime.log);
    const vario = new VarioConnection(runtime, location, this.preferences, recording);
    const stopLandingReminder = startLandingReminder(runtime, recording);
    this.vario = vario;
    this.disconnectDevices = () => {
      this.vario = undefined;
      stopLandingReminder();
      void runIsolated(runtime.log, 'Disconnect vario', () => vario.disconnect());
    };
    location.acquireUpdates(LOCATION_HOLDER);
    this.store.setState({ recording });
    return recording;
  }

  private closeRecording(): void {
    this.checkpoint.deleteCheckpoint();
    this.disconnectDevices?.();
    this.disconnectDevices = undefined;
    this.location.releaseUpdates(LOCATION_HOLDER);
    this.store.setState({ recording: undefined });
  }
}
