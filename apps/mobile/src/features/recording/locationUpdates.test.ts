import { setImmediate } from 'node:timers/promises';

import { formatIgc } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { createStraightTrack } from '../../../../../dev/simulator';
import { startRecordingPhone } from '../../../../../test/support/recordingPhone';

const TRACK = createStraightTrack({ durationMs: 90_000, speedKmh: 30 });

test('updates continue after Stop while another holder needs them', async () => {
  const phone = await startRecordingPhone();
  await phone.playTrack(TRACK);
  phone.runtime.location.acquireUpdates('other');

  await phone.stopRecording();
  await setImmediate();

  expect(phone.services.location.isUpdating).toBe(true);
});

test('updates stop when the last holder releases them', async () => {
  const phone = await startRecordingPhone();
  await phone.playTrack(TRACK);
  phone.runtime.location.acquireUpdates('other');
  await phone.stopRecording();

  phone.runtime.location.releaseUpdates('other');

  await expect.poll(() => phone.services.location.isUpdating).toBe(false);
});

test('updates restart when a revoked permission returns', async () => {
  const { runtime, services } = await startRecordingPhone();
  Object.assign(services.location, { access: 'denied', isUpdating: false });
  await runtime.location.requestAccess();

  services.location.access = 'granted';

  await expect.poll(() => services.location.isUpdating).toBe(true);
});

test('a listener runs after the fix is in the file', async () => {
  const phone = await startRecordingPhone();
  let hasFile;
  phone.runtime.location.addListener(() => {
    hasFile = phone.services.fileStore.hasFile(phone.recording.file.path);
  });

  await phone.playTrack(TRACK.slice(0, 1));

  expect(hasFile).toBe(true);
});

test('the task awaits a listener even if another one rejects', async () => {
  const phone = await startRecordingPhone();
  const receivedFixes = [];
  phone.runtime.location.addListener(() => Promise.reject(new Error('Simulated fault')));
  phone.runtime.location.addListener(async (fixes) => {
    await setImmediate();
    receivedFixes.push(...fixes);
  });

  await phone.playTrack(TRACK.slice(0, 1));

  expect(receivedFixes).toMatchObject([{ gpsAltM: expect.closeTo(950) }]);
});

test('a listener that never settles does not delay recording', async () => {
  const phone = await startRecordingPhone();
  phone.runtime.location.addListener(() => new Promise(() => {}));

  TRACK.forEach((point) => void phone.playTrack([point]));

  expect((await phone.recording.file.readContent()).text).toBe(formatIgc(TRACK));
});

test.each([
  { shouldRequestAccess: false, expectedPosition: undefined },
  { shouldRequestAccess: true, expectedPosition: { lat: 45.8533, lon: 6.2228 } },
])(
  'with no permission yet and shouldRequestAccess $shouldRequestAccess, the position is $expectedPosition',
  async ({ shouldRequestAccess, expectedPosition }) => {
    const { runtime, services } = await startRecordingPhone();
    services.location.access = 'undetermined';

    const position = await runtime.location.getCurrentPosition({ shouldRequestAccess });

    expect(position).toEqual(expectedPosition);
  },
);
