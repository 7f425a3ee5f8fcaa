import { formatIgc, HOUR_MS, MINUTE_MS, parseIgc } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { createRandom, createStraightTrack } from '../../../../../dev/simulator';
import { PILOT_ID, startRecordingPhone } from '../../../../../test/support/recordingPhone';

const OTHER_PILOT_ID = '00000000-0000-4000-8000-000000000002';
const FIX_LINE_LENGTH = 39;
const TRACK = createStraightTrack({ durationMs: 5 * MINUTE_MS, speedKmh: 30, climbMps: -1 });

async function removeLastBytes({ services, recording }, byteCount) {
  const bytes = await services.fileStore.readBytes(recording.file.path);
  services.fileStore.writeBytes(recording.file.path, bytes.slice(0, bytes.length - byteCount));
}

async function stopAndReadFiles(phone) {
  await phone.stopRecording();
  return Promise.all(phone.account.data.flights.getAll().map(({ id }) => phone.readFlightText(id)));
}

test('after each of 200 random interruptions, one flight has every completely written fix', async () => {
  const random = createRandom(3);
  for (let runIndex = 0; runIndex < 200; runIndex++) {
    const fixCount = Math.floor(random.getUniform(1, TRACK.length));
    const lostByteCount =
      runIndex % 4 === 0 ? 0 : Math.floor(random.getUniform(1, FIX_LINE_LENGTH));
    const phone = await startRecordingPhone();
    await phone.playTrack(TRACK.slice(0, fixCount));
    await removeLastBytes(phone, lostByteCount);

    phone.restart();
    await phone.playTrack(TRACK.slice(fixCount));

    const isLastFixIncomplete = lostByteCount > '\r\n'.length;
    const expectedPoints = TRACK.filter(
      (_, index) => !(isLastFixIncomplete && index === fixCount - 1),
    );
    expect(await stopAndReadFiles(phone)).toEqual([formatIgc(expectedPoints)]);
  }
}, 180_000);

test('a resumed recording restores its takeoff', async () => {
  const phone = await startRecordingPhone();
  await phone.playTrack(TRACK.slice(0, 100));

  phone.restart();
  await phone.playTrack(TRACK.slice(100, 101));

  expect(phone.recording.store.getState().flight).toMatchObject({
    status: 'flying',
    takeoff: { timeMs: TRACK[0].timeMs },
  });
});

test('resuming restarts the location updates that a force-close ended', async () => {
  const phone = await startRecordingPhone();
  phone.services.location.isUpdating = false;

  phone.restart();

  await expect.poll(() => phone.services.location.isUpdating).toBe(true);
});

test('a recording that was interrupted an hour ago is not resumed', async () => {
  const phone = await startRecordingPhone();
  phone.services.clock.advanceTime(HOUR_MS);

  phone.restart();

  expect(phone.runtime.recorder.store.getState().recording).toBeUndefined();
  await expect.poll(() => phone.services.location.isUpdating).toBe(false);
});

test('a recording that was not resumed can be saved', async () => {
  const phone = await startRecordingPhone();
  await phone.playTrack(TRACK);
  phone.services.clock.advanceTime(HOUR_MS);
  phone.restart();
  const { recorder } = phone.runtime;

  const [recordingId] = recorder.getUnsavedIds(phone.account.data);
  const [{ flightId }] = await recorder.saveRecording(phone.account, recordingId);

  expect(await phone.readFlightText(flightId)).toBe(formatIgc(TRACK));
  expect(recorder.getUnsavedIds(phone.account.data)).toEqual([]);
});

test('a crash between saving the flight and deleting the recording adds no second flight', async () => {
  const phone = await startRecordingPhone();
  await phone.playTrack(TRACK);
  const { id, file } = phone.recording;
  const bytes = await phone.services.fileStore.readBytes(file.path);
  await phone.stopRecording();
  phone.services.fileStore.writeBytes(file.path, bytes);
  phone.restart();

  await phone.runtime.recorder.saveRecording(phone.account, id);

  expect(phone.account.data.flights.getAll()).toHaveLength(1);
});

test.each([0, 20])(
  'a disk that fills at fix %d gets every fix once it has space',
  async (fixIndex) => {
    const phone = await startRecordingPhone();
    await phone.playTrack(TRACK.slice(0, fixIndex));
    phone.services.fileStore.isDiskFull = true;
    await phone.playTrack(TRACK.slice(fixIndex, -1));

    phone.services.fileStore.isDiskFull = false;
    await phone.playTrack(TRACK.slice(-1));
    phone.restart();

    expect(await stopAndReadFiles(phone)).toEqual([formatIgc(TRACK)]);
  },
);

test('Stop on a full disk keeps recording, so that a kill after space is freed loses nothing', async () => {
  const phone = await startRecordingPhone();
  phone.services.fileStore.isDiskFull = true;
  await phone.playTrack(TRACK.slice(0, -1));
  await expect(phone.stopRecording()).rejects.toThrow('Still recording');

  phone.services.fileStore.isDiskFull = false;
  await phone.playTrack(TRACK.slice(-1));
  phone.restart();

  expect(await stopAndReadFiles(phone)).toEqual([formatIgc(TRACK)]);
});

test.each([
  ['empty', 0],
  ['full of NUL bytes', 512],
])('a recording continues in a file that a power loss left %s', async (_, byteCount) => {
  const phone = await startRecordingPhone();
  phone.services.fileStore.writeBytes(phone.recording.file.path, new Uint8Array(byteCount));

  phone.restart();
  await phone.playTrack(TRACK);

  expect(await stopAndReadFiles(phone)).toEqual([formatIgc(TRACK)]);
});

test('a save that fails on a full disk can be repeated with every fix', async () => {
  const phone = await startRecordingPhone();
  const { recorder } = phone.runtime;
  await phone.playTrack(TRACK);
  phone.services.fileStore.isDiskFull = true;
  await expect(phone.stopRecording()).rejects.toThrow('ENOSPC');
  phone.services.fileStore.isDiskFull = false;

  const [recordingId] = recorder.getUnsavedIds(phone.account.data);
  const [{ flightId }] = await recorder.saveRecording(phone.account, recordingId);

  expect(await phone.readFlightText(flightId)).toBe(formatIgc(TRACK));
});

test('fixes after a night with no GPS keep their date', async () => {
  const phone = await startRecordingPhone();
  const nextDayTrack = TRACK.map((point) => ({ ...point, timeMs: point.timeMs + 22 * HOUR_MS }));
  await phone.playTrack([...TRACK, ...nextDayTrack]);

  const [text] = await stopAndReadFiles(phone);

  expect(parseIgc(text).points.at(-1).timeMs).toBe(Date.parse('2026-05-03T08:05:00Z'));
});

test('fixes after 13 hours with no GPS on the same UTC day keep their date', async () => {
  const phone = await startRecordingPhone();
  const eveningTrack = TRACK.map((point) => ({ ...point, timeMs: point.timeMs + 13 * HOUR_MS }));
  await phone.playTrack([...TRACK, ...eveningTrack]);

  const [text] = await stopAndReadFiles(phone);

  expect(parseIgc(text).points.at(-1).timeMs).toBe(Date.parse('2026-05-02T23:05:00Z'));
});

test('a recording continues through a sign-out and a restart', async () => {
  const phone = await startRecordingPhone();
  await phone.playTrack(TRACK.slice(0, 100));

  phone.runtime.session.signOut();
  phone.restart();
  await phone.playTrack(TRACK.slice(100));
  phone.signIn(PILOT_ID);

  expect(await stopAndReadFiles(phone)).toEqual([formatIgc(TRACK)]);
});

test('when another account starts to record, the first recording waits for its own pilot', async () => {
  const phone = await startRecordingPhone();
  await phone.playTrack(TRACK);
  const { recorder } = phone.runtime;
  const { id } = phone.recording;

  phone.signIn(OTHER_PILOT_ID);
  recorder.startRecording(OTHER_PILOT_ID);

  expect(recorder.getUnsavedIds(phone.account.data)).toEqual([]);
  expect(recorder.getUnsavedIds(phone.runtime.getPilotData(PILOT_ID))).toEqual([id]);
});
