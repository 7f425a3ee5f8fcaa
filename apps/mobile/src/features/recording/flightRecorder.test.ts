import { DAY_MS, formatIgc, getStandardPressurePa, HOUR_MS, MINUTE_MS } from '@flight-logger/core';
import { describe, expect, test } from 'vitest';

import { createRawFix } from '../../../../../dev/fakes/playTrack';
import { createStraightTrack, createTrackFromLegs } from '../../../../../dev/simulator';
import { startRecordingPhone } from '../../../../../test/support/recordingPhone';
import { getFlightReadings } from '../flightComputer/flightReadings';
import { applySaveChoices } from './applySaveChoices';

const GLIDE = { durationMs: 3 * MINUTE_MS, speedKmh: 30, climbMps: -1 };
const GROUND = { durationMs: 4 * MINUTE_MS, speedKmh: 0 };
const DRIVE = { durationMs: 3 * MINUTE_MS, speedKmh: 60 };
const TRACK = createStraightTrack(GLIDE);
const PRESSURE_TRACK = TRACK.map((point) => ({ ...point, baroAltM: point.gpsAltM - 80 }));

async function readFileText({ services, recording }) {
  return new TextDecoder().decode(await services.fileStore.readBytes(recording.file.path));
}

function getReadings({ recording, runtime }) {
  return getFlightReadings(runtime, recording);
}

function throwError() {
  throw new Error('Simulated fault');
}

describe('the file', () => {
  test('has each fix as soon as it arrives', async () => {
    const phone = await startRecordingPhone();

    void phone.services.location.emitFixes(TRACK.slice(0, 2).map(createRawFix));

    expect(await readFileText(phone)).toBe(formatIgc(TRACK.slice(0, 2)));
  });

  test.each([
    ['an accuracy worse than 50 m', { accuracyM: 51 }],
    ['no position', { lat: NaN }],
    ['a time three days ago', { timeMs: TRACK[0].timeMs - 3 * DAY_MS }],
    ['a time in the future', { timeMs: TRACK[0].timeMs + HOUR_MS }],
  ])('omits a fix with %s', async (_, changes) => {
    const phone = await startRecordingPhone();

    await phone.services.location.emitFixes([{ ...createRawFix(TRACK[0]), ...changes }]);
    await phone.playTrack(TRACK.slice(1));

    expect(await readFileText(phone)).toBe(formatIgc(TRACK.slice(1)));
  });

  test('omits a cached fix from three days ago that is delivered twice', async () => {
    const phone = await startRecordingPhone();
    const cachedFix = { ...createRawFix(TRACK[0]), timeMs: TRACK[0].timeMs - 3 * DAY_MS };

    await phone.services.location.emitFixes([cachedFix, cachedFix]);
    await phone.playTrack(TRACK);

    expect(await readFileText(phone)).toBe(formatIgc(TRACK));
  });

  test("continues the barometer's altitude from a Bluetooth vario that reads 40 m higher", async () => {
    const phone = await startRecordingPhone();
    await phone.playTrack(PRESSURE_TRACK.slice(0, 10));

    for (const { baroAltM, ...point } of PRESSURE_TRACK.slice(9)) {
      phone.services.clock.setTime(point.timeMs);
      phone.runtime.recorder.addVarioSentence({ pressurePa: getStandardPressurePa(baroAltM + 40) });
      await phone.playTrack([point]);
    }

    const { points } = await phone.recording.file.readContent();
    expect(points.at(-1)).toMatchObject({ gpsAltM: 770, baroAltM: 690 });
  });

  test('has every fix when their times scatter around the whole second', async () => {
    const phone = await startRecordingPhone();

    await phone.playTrack(
      TRACK.map((point, index) => ({ ...point, timeMs: point.timeMs - (index % 2) })),
    );

    expect(await readFileText(phone)).toBe(formatIgc(TRACK));
  });

  test.each([
    ['an instrument', ({ recording }) => (recording.instruments.addFix = throwError)],
    ['a screen', ({ recording }) => recording.store.subscribe(throwError)],
    ['a point listener', ({ runtime }) => runtime.recorder.addPointListener(throwError)],
    ['the speaker', ({ services }) => (services.varioAudio.setTone = throwError)],
  ])('has a whole batch despite errors in %s', async (_, injectFault) => {
    const phone = await startRecordingPhone();
    injectFault(phone);

    await phone.services.location.emitFixes(TRACK.map(createRawFix));

    expect(await readFileText(phone)).toBe(formatIgc(TRACK));
  });
});

describe('the readings', () => {
  test("work when the phone's clock is an hour ahead of the fixes", async () => {
    const phone = await startRecordingPhone();

    for (const point of TRACK.slice(0, 10)) {
      phone.services.clock.setTime(point.timeMs + HOUR_MS);
      await phone.services.location.emitFixes([createRawFix(point)]);
    }

    expect(getReadings(phone).motion.groundSpeedKmh).toBeCloseTo(30, 1);
  });

  test.each([
    ['the last fix is delivered again', [TRACK[99]]],
    ['delayed fixes arrive in a burst', TRACK.slice(100, 105)],
  ])('stay unavailable when, 40 s after GPS was lost, %s', async (_, latePoints) => {
    const phone = await startRecordingPhone();
    await phone.playTrack(TRACK.slice(0, 100));
    phone.services.clock.getTimeMs = () => TRACK[140].timeMs;

    for (const point of latePoints) {
      await phone.services.location.emitFixes([createRawFix(point)]);
    }

    expect(getReadings(phone)).toMatchObject({
      position: undefined,
      altimeter: undefined,
      motion: undefined,
      flightTimeMs: 140_000,
    });
  });

  test('use the barometer again after the app is swiped away and reopened', async () => {
    const phone = await startRecordingPhone();
    phone.services.appState.setState({ isForeground: false });
    phone.services.barometer.endSubscriptions();

    phone.services.appState.setState({ isForeground: true });
    await phone.playTrack(PRESSURE_TRACK.slice(0, 10));

    expect(getReadings(phone).altimeter.source).toBe('barometer');
  });

  test('ignore a position jump', async () => {
    const phone = await startRecordingPhone();

    await phone.playTrack([...TRACK.slice(0, -1), { ...TRACK.at(-1), lat: 47 }]);

    expect(getReadings(phone).takeoffDistanceM).toBeCloseTo(1490, -1);
  });

  test('have no altitude once the fixes have none', async () => {
    const phone = await startRecordingPhone();
    await phone.playTrack(TRACK.slice(0, 100));
    phone.services.clock.setTime(TRACK[109].timeMs);

    await phone.services.location.emitFixes(
      TRACK.slice(100, 110).map((point) => ({ ...createRawFix(point), ellipsoidAltM: undefined })),
    );

    expect(getReadings(phone)).toMatchObject({ altimeter: undefined, motion: { headingDeg: 0 } });
  });
});

describe('stopping', () => {
  test.each([
    ['under 60 s', TRACK.slice(0, 60)],
    ['with fewer than 30 fixes', TRACK.filter((_, index) => index % 7 === 0)],
  ])('saves nothing from a recording %s', async (_, points) => {
    const phone = await startRecordingPhone();
    await phone.playTrack(points);

    expect(await phone.stopRecording()).toEqual([]);
  });

  test('saves each flight as private, and not the drive home', async () => {
    const phone = await startRecordingPhone();
    phone.account.data.settings.update({ defaultVisibility: 'public' });
    await phone.playTrack(createTrackFromLegs([GLIDE, GROUND, GLIDE, GROUND, DRIVE]));

    await phone.stopRecording();

    const visibilities = phone.account.data.flights.getAll().map(({ visibility }) => visibility);
    expect(visibilities).toEqual(['private', 'private']);
  });

  test('saves one flight when it is requested twice at once', async () => {
    const phone = await startRecordingPhone();
    await phone.playTrack(TRACK);

    await Promise.all([phone.stopRecording(), phone.stopRecording()]);

    expect(phone.account.data.flights.getAll()).toHaveLength(1);
  });

  test('never offers the recording as unsaved while it is being saved', async () => {
    const phone = await startRecordingPhone();
    await phone.playTrack(TRACK);
    const { recorder } = phone.runtime;
    const offeredIds = [];
    recorder.store.subscribe(() => offeredIds.push(...recorder.getUnsavedIds(phone.account.data)));

    await phone.stopRecording();

    expect(offeredIds).toEqual([]);
  });

  test('gives the flight the wing that was chosen for the final glide', async () => {
    const phone = await startRecordingPhone();
    const wingId = phone.services.crypto.createId();
    const selectedWing = { recordingId: phone.recording.id, wingId };
    phone.runtime.recorder.preferences.setState({ selectedWing });
    await phone.playTrack(TRACK);

    await phone.stopRecording();

    expect(phone.account.data.flights.getAll()).toMatchObject([{ equipmentId: wingId }]);
  });

  test('lets the pilot replace the saved segment with an unlikely one', async () => {
    const phone = await startRecordingPhone();
    await phone.playTrack(createTrackFromLegs([GLIDE, GROUND, DRIVE]));
    const [glide, drive] = await phone.stopRecording();
    const choices = [
      { ...glide, isSelected: false },
      { ...drive, isSelected: true },
    ];

    await applySaveChoices(phone.services, phone.account, choices, { notes: 'Paramotor' });

    expect(phone.account.data.flights.getAll()).toMatchObject([
      { startAt: drive.draft.startAt, notes: 'Paramotor' },
    ]);
  });
});

describe('the landing reminder', () => {
  test.each([
    ['is absent in flight', [GLIDE], 0],
    ['appears after a landing', [GLIDE, GROUND], 1],
    ['stays during the drive home', [GLIDE, GROUND, DRIVE], 1],
    [
      'is withdrawn if the wing was only hovering',
      [GLIDE, { ...GROUND, durationMs: 90_000 }, GLIDE],
      0,
    ],
  ])('%s', async (_, legs, expectedCount) => {
    const phone = await startRecordingPhone();

    await phone.playTrack(createTrackFromLegs(legs));

    expect(phone.services.localNotifications.notificationById.size).toBe(expectedCount);
  });
});

test.each([
  { soundMode: 'climb', speedKmh: 30, climbMps: 1, expectedKind: 'climb' },
  { soundMode: 'off', speedKmh: 30, climbMps: 1, expectedKind: undefined },
  { soundMode: 'climb', speedKmh: 0, climbMps: 1, expectedKind: undefined },
  { soundMode: 'climb', speedKmh: 30, climbMps: -4, expectedKind: undefined },
  { soundMode: 'climbAndSink', speedKmh: 30, climbMps: -4, expectedKind: 'sink' },
])(
  'in sound mode $soundMode, $climbMps m/s at $speedKmh km/h plays $expectedKind',
  async ({ soundMode, speedKmh, climbMps, expectedKind }) => {
    const phone = await startRecordingPhone();
    phone.runtime.recorder.preferences.setState({ soundMode });
    const points = createStraightTrack({ durationMs: 20_000, speedKmh, climbMps });

    await phone.playTrack(points.map((point) => ({ ...point, baroAltM: point.gpsAltM - 80 })));

    expect(phone.services.varioAudio.tone?.kind).toBe(expectedKind);
  },
);
