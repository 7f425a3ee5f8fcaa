import { setImmediate } from 'node:timers/promises';

import type { TrackPoint } from '@flight-logger/core';
import { onTestFinished } from 'vitest';

import type { Account } from '../../apps/mobile/src/account';
import type { RecordedSegment } from '../../apps/mobile/src/features/recording/recordedFlights';
import type { Recording } from '../../apps/mobile/src/features/recording/recording';
import { createAppRuntime } from '../../apps/mobile/src/runtime';
import { createOfflineServices } from '../../dev/fakes/offlineServices';
import { playTrack } from '../../dev/fakes/playTrack';
import { DEFAULT_START_MS } from '../../dev/simulator/defaults';

export const PILOT_ID = '00000000-0000-4000-8000-000000000001';

function requireValue<Value>(value: Value | undefined, name: string): Value {
  if (value === undefined) {
    throw new Error(`Expected the phone to have ${name}`);
  }
  return value;
}

/** The app's runtime on a phone that never has a signal. */
class RecordingPhone {
  readonly services = createOfflineServices();
  runtime = createAppRuntime(this.services);

  get account(): Account {
    return requireValue(this.runtime.getAccount(), 'an account');
  }

  get recording(): Recording {
    return requireValue(this.runtime.recorder.store.getState().recording, 'a recording');
  }

  signIn(pilotId: string): void {
    this.runtime.session.signIn('', { pilotId, accessToken: '', refreshToken: '' });
  }

  playTrack(points: TrackPoint[]): Promise<void> {
    return playTrack(this.services, points);
  }

  stopRecording(): Promise<RecordedSegment[]> {
    return this.runtime.recorder.saveRecording(this.account, this.recording.id);
  }

  async readFlightText(flightId: string): Promise<string> {
    const trackPath = this.account.data.flights.getTrackPath(flightId);
    return new TextDecoder().decode(await this.services.fileStore.readBytes(trackPath));
  }

  /** Drops everything in memory and starts again from storage. */
  restart(): void {
    this.runtime.stop();
    this.runtime = createAppRuntime(this.services);
  }
}

/** Returns a phone on which PILOT_ID has just started to record. It stops with the Vitest test. */
export async function startRecordingPhone(): Promise<RecordingPhone> {
  const phone = new RecordingPhone();
  onTestFinished(() => phone.runtime.stop());
  phone.services.clock.pauseTime();
  phone.services.clock.setTime(DEFAULT_START_MS);
  phone.services.location.access = 'granted';
  phone.signIn(PILOT_ID);
  phone.runtime.recorder.startRecording(PILOT_ID);
  await setImmediate();
  return phone;
}
