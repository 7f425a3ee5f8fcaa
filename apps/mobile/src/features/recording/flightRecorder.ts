import { MINUTE_MS, type TrackPoint, type VarioSentence } from '@flight-logger/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../../account';
import type { BaseRuntime } from '../../baseRuntime';
import { readJson, writeJson } from '../../storage/storedValue';
import type { PilotData } from '../../sync/pilotData';
import type { GpsFix } from './fixValidator';
import { startLandingReminder } from './landingReminder';
import type { LocationUpdates } from './locationUpdates';
import { createPreferenceStore, type PreferenceStore } from './preferences';
import { readRecordedTrack, saveRecordedTrack, type RecordedSegment } from './recordedFlights';
import { Recording } from './recording';
import { RecordingFiles } from './recordingFiles';
import { runIsolated } from './runIsolated';
import { VarioConnection } from './varioConnection';

const CHECKPOINT_KEY = 'activeRecording';
const CHECKPOINT_INTERVAL_MS = MINUTE_MS;
// Long enough to charge a flat phone. After that, the pilot has probably landed and moved on.
const MAX_RESUME_AGE_MS = 30 * MINUTE_MS;
const LOCATION_HOLDER = 'recording';

/** Names the recording to resume after a restart. Without it, the file is still offered to save. */
interface Checkpoint {
  id: string;
  pilotId: string;
  /** On the phone's clock. */
  timeMs: number;
}

type PointListener = (point: TrackPoint, recording: Recording) => void;

/** Runs the phone's one recording, whoever is signed in and whether or not a screen is mounted. */
export class FlightRecorder {
  /** recording may belong to a pilot who has signed out: check its pilotId before showing it. */
  readonly store: StoreApi<{ recording?: Recording }> = createStore(() => ({}));
  readonly preferences: PreferenceStore;
  readonly files: RecordingFiles;
  private readonly listeners = new Set<PointListener>();
  private vario?: VarioConnection;
  private disconnectDevices?: () => void;
  private restoration?: Promise<void>;
  private checkpointMs = -Infinity;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly location: LocationUpdates,
  ) {
    this.preferences = createPreferenceStore(runtime.services.keyValueStore);
    this.files = new RecordingFiles(runtime.services.fileStore);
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
    this.writeCheckpoint(newRecording);
    return newRecording;
  }

  /**
   * Ends the recording if it is running, and moves it to the logbook as private flights. Resolves
   * with no segment, and changes nothing, if it is too short. After an error it can be repeated.
   */
  async saveRecording(account: Account, id: string): Promise<RecordedSegment[]> {
    const track = await readRecordedTrack(this.files.getFile(account.data, id));
    if (!track) {
      return [];
    }
    this.closeIfRunning(id);
    const segments = await saveRecordedTrack(this.runtime.services, account, track);
    this.deleteRecording(account.data, id);
    return segments;
  }

  /** Ends the recording if it is running, and deletes its file. */
  deleteRecording(data: PilotData, id: string): void {
    this.closeIfRunning(id);
    this.files.deleteFile(data, id);
    // Notifies the screens that show getUnsavedIds.
    this.store.setState({});
  }

  /** Ends the recording if it is running, and keeps its file. */
  closeIfRunning(id: string): void {
    if (this.store.getState().recording?.id === id) {
      this.closeRecording();
    }
  }

  /** Returns the pilot's recordings that have ended without reaching the logbook. */
  getUnsavedIds(data: PilotData): string[] {
    return this.files.listIds(data).filter((id) => id !== this.store.getState().recording?.id);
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
    if (Math.abs(services.clock.getTimeMs() - this.checkpointMs) >= CHECKPOINT_INTERVAL_MS) {
      this.writeCheckpoint(recording);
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

  private resumeRecording(): void {
    const { log, services } = this.runtime;
    const checkpoint = readJson<Checkpoint>(services.keyValueStore, CHECKPOINT_KEY);
    if (!checkpoint) {
      return;
    }
    if (services.clock.getTimeMs() - checkpoint.timeMs > MAX_RESUME_AGE_MS) {
      this.deleteCheckpoint();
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
    this.deleteCheckpoint();
    this.disconnectDevices?.();
    this.disconnectDevices = undefined;
    this.location.releaseUpdates(LOCATION_HOLDER);
    this.store.setState({ recording: undefined });
  }

  private writeCheckpoint({ id, pilotId }: Recording): void {
    const { log, services } = this.runtime;
    this.checkpointMs = services.clock.getTimeMs();
    const checkpoint: Checkpoint = { id, pilotId, timeMs: this.checkpointMs };
    void runIsolated(log, 'Write checkpoint', () =>
      writeJson(services.keyValueStore, CHECKPOINT_KEY, checkpoint),
    );
  }

  private deleteCheckpoint(): void {
    const { log, services } = this.runtime;
    void runIsolated(log, 'Delete checkpoint', () =>
      services.keyValueStore.deleteItem(CHECKPOINT_KEY),
    );
  }
}
