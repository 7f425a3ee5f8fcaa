import { DAY_MS, MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { describe, expect, test, vi } from 'vitest';

import { MemoryFileStore } from '../../../../../dev/fakes/memoryStores';
import { createStraightTrack, createTrackFromLegs } from '../../../../../dev/simulator';
import { startRecordingPhone } from '../../../../../test/support/recordingPhone';
import { RecordingFile } from './recordingFile';

const GLIDE = { durationMs: 3.5 * MINUTE_MS, speedKmh: 30, climbMps: -1 };
const GROUND = { durationMs: 2 * MINUTE_MS, speedKmh: 0 };
const TRACK = createStraightTrack(GLIDE);

describe('the interruption alert', () => {
  test('is left scheduled by an app that is killed', async () => {
    const phone = await startRecordingPhone();

    phone.runtime.stop();

    const { scheduledDelayMsById } = phone.services.localNotifications;
    expect([...scheduledDelayMsById]).toEqual([['recording-interrupted', 120_000]]);
  });

  test('is postponed once a minute while fixes arrive', async () => {
    const phone = await startRecordingPhone();
    const scheduleNotification = vi.spyOn(
      phone.services.localNotifications,
      'scheduleNotification',
    );

    await phone.playTrack(TRACK);

    expect(scheduleNotification).toHaveBeenCalledTimes(3);
  });

  test('is cancelled by Stop', async () => {
    const phone = await startRecordingPhone();
    await phone.playTrack(TRACK);

    await phone.stopRecording();

    expect(phone.services.localNotifications.scheduledDelayMsById.size).toBe(0);
  });
});

describe('the size limit', () => {
  test('is near after 3.1 days of fixes', () => {
    const fileStore = new MemoryFileStore();
    fileStore.appendBytes = () => {};
    const file = new RecordingFile(fileStore, 'recording.igc');

    let timeMs = 0;
    for (; !file.isNearSizeLimit; timeMs += SECOND_MS) {
      file.appendFix({ ...TRACK[0], timeMs });
    }

    expect(timeMs / DAY_MS).toBeCloseTo(3.1, 1);
  });

  test.each([
    { situation: 'in flight', legs: [GLIDE], expectedUnsavedCount: 0 },
    { situation: 'after the landing', legs: [GLIDE, GROUND], expectedUnsavedCount: 1 },
  ])(
    'leaves $expectedUnsavedCount ended recordings $situation',
    async ({ legs, expectedUnsavedCount }) => {
      const phone = await startRecordingPhone();
      const points = createTrackFromLegs(legs);
      await phone.playTrack(points.slice(0, 60));
      vi.spyOn(phone.recording.file, 'isNearSizeLimit', 'get').mockReturnValue(true);

      await phone.playTrack(points.slice(60));

      expect(phone.runtime.recorder.getUnsavedIds(phone.account.data)).toHaveLength(
        expectedUnsavedCount,
      );
    },
  );
});
