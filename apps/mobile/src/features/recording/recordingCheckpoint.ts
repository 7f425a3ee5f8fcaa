import { MINUTE_MS } from '@flight-logger/core';

import type { BaseRuntime } from '../../baseRuntime';
import { readJson, writeJson } from '../../storage/storedValue';
import { runIsolated } from './runIsolated';

const STORAGE_KEY = 'activeRecording';
const UPDATE_INTERVAL_MS = MINUTE_MS;
// Long enough to charge a flat phone. After that, the pilot has probably landed and moved on.
const MAX_RESUME_AGE_MS = 30 * MINUTE_MS;
const ALERT_DELAY_MS = 2 * UPDATE_INTERVAL_MS;
const INTERRUPTION_ALERT = {
  id: 'recording-interrupted',
  title: 'Recording interrupted',
  body: 'Flight Logger was closed or has no GPS. Open it to continue your flight.',
};

interface RecordingReference {
  id: string;
  pilotId: string;
}

interface StoredCheckpoint extends RecordingReference {
  /** On the phone's clock. */
  timeMs: number;
}

/**
 * What outlives a killed app: the recording to resume, and a scheduled alert that each update
 * postpones, since neither system reliably restarts the app. Errors in writing are only logged,
 * because a file with no checkpoint is still offered to save.
 */
export class RecordingCheckpoint {
  private lastUpdateMs = -Infinity;

  constructor(private readonly runtime: BaseRuntime) {}

  /** Returns the recording to resume, and deletes a checkpoint that is too old for that. */
  findRecentRecording(): RecordingReference | undefined {
    const { clock, keyValueStore } = this.runtime.services;
    const checkpoint = readJson<StoredCheckpoint>(keyValueStore, STORAGE_KEY);
    if (checkpoint && clock.getTimeMs() - checkpoint.timeMs > MAX_RESUME_AGE_MS) {
      this.deleteCheckpoint();
      return undefined;
    }
    return checkpoint;
  }

  /** Does nothing within UPDATE_INTERVAL_MS of the last update. */
  updateCheckpoint({ id, pilotId }: RecordingReference): void {
    const { log, services } = this.runtime;
    const timeMs = services.clock.getTimeMs();
    if (Math.abs(timeMs - this.lastUpdateMs) < UPDATE_INTERVAL_MS) {
      return;
    }
    this.lastUpdateMs = timeMs;
    const checkpoint: StoredCheckpoint = { id, pilotId, timeMs };
    void runIsolated(log, 'Write checkpoint', () =>
      writeJson(services.keyValueStore, STORAGE_KEY, checkpoint),
    );
    void runIsolated(log, 'Schedule interruption alert', () =>
      services.localNotifications.scheduleNotification(INTERRUPTION_ALERT, ALERT_DELAY_MS),
    );
  }

  deleteCheckpoint(): void {
    const { log, services } = this.runtime;
    this.lastUpdateMs = -Infinity;
    void runIsolated(log, 'Delete checkpoint', () =>
      services.keyValueStore.deleteItem(STORAGE_KEY),
    );
    void runIsolated(log, 'Cancel interruption alert', () =>
      services.localNotifications.dismissNotification(INTERRUPTION_ALERT.id),
    );
  }
}
