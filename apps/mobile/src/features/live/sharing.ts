import { LANDED_SHARING_DURATION_MS } from '@flight-logger/contract';
import type { StoreApi } from 'zustand/vanilla';

import type { FlightRecorder } from '../recording/flightRecorder';
import type { Recording } from '../recording/recording';
import { createBestEffortStore, type LiveContext } from './liveContext';
import {
  applyFlightState,
  applyLanding,
  applyRecordingChange,
  type SharingState,
} from './sharingState';

/** Keeps the SharingState in step with the pilot's recording, their settings and their taps. */
export class Sharing {
  readonly store: StoreApi<SharingState>;

  constructor(
    private readonly context: LiveContext,
    private readonly recorder: FlightRecorder,
  ) {
    this.store = createBestEffortStore<SharingState>(context, 'liveSharing', { isFlying: false });
    const state = this.store.getState();
    if (state.isFlying && state.recordingId !== this.getRecording()?.id) {
      // The recording was too old to resume, so the pilot may be at home by now.
      const landingMs = context.services.clock.getTimeMs() - LANDED_SHARING_DURATION_MS;
      this.store.setState(applyLanding(state, landingMs));
    }
  }

  updateState({ hasLiftRequest }: { hasLiftRequest: boolean }): void {
    const nowMs = this.context.services.clock.getTimeMs();
    const { liveShare, autoShareOnTakeoff } = this.context.account.data.settings.get();
    const recording = this.getRecording();
    let state = applyRecordingChange(this.store.getState(), recording?.id, nowMs);
    if (recording) {
      state = applyFlightState(state, recording.store.getState(), { hasLiftRequest }, nowMs);
    }
    if (state.isFlying && !state.choice && autoShareOnTakeoff && liveShare !== 'off') {
      state = { ...state, choice: 'started' };
    }
    this.store.setState(state, true);
  }

  /** Shares the running recording, and accepts its next takeoff without flight evidence. */
  startSharing(): void {
    const { recordingId, isFlying, takeoffMs } = this.store.getState();
    if (recordingId) {
      this.store.setState({ choice: 'started', takeoffMs: isFlying ? takeoffMs : undefined });
    }
  }

  /** Lasts until the pilot starts it again or starts another recording. */
  stopSharing(): void {
    this.store.setState({ choice: 'stopped' });
    this.endLandedSharing();
  }

  endLandedSharing(): void {
    const { landing } = this.store.getState();
    if (landing?.isShared) {
      this.store.setState({ landing: { ...landing, isShared: false } });
    }
  }

  /** Makes the end of the 30 min final, so that a later SOS goes to retrieve members alone. */
  endExpiredSharing(): void {
    const { landing } = this.store.getState();
    const nowMs = this.context.services.clock.getTimeMs();
    if (landing && nowMs - landing.timeMs >= LANDED_SHARING_DURATION_MS) {
      this.endLandedSharing();
    }
  }

  markLandingReported(): void {
    const { landing } = this.store.getState();
    this.store.setState({ landing: landing && { ...landing, isReported: true } });
  }

  private getRecording(): Recording | undefined {
    const { recording } = this.recorder.store.getState();
    return recording?.pilotId === this.context.account.pilotId ? recording : undefined;
  }
}
