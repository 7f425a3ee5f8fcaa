import { MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { describe, expect, test, vi } from 'vitest';

import { createRawFix } from '../../../../../dev/fakes/playTrack';
import { createStraightTrack } from '../../../../../dev/simulator';
import { buildDataset } from '../../../../../test/support/airspace';
import { PILOT_ID, startRecordingPhone } from '../../../../../test/support/recordingPhone';

// At 10 m/s, so it reaches the zone at index 100.
const NORTHBOUND = createStraightTrack({ durationMs: 10 * MINUTE_MS, speedKmh: 36 });
const DATASET = buildDataset({});
const AIRSPACE_ID = DATASET.airspaces[0].id;

async function startPhone(dataset = DATASET) {
  const phone = await startRecordingPhone();
  phone.runtime.airspace.imports.addFile(dataset);
  return phone;
}

const getStatus = (phone) => phone.runtime.flightAirspace.store.getState().status;
const getProblem = (phone) => phone.runtime.flightAirspace.store.getState().problem;

test('speaks at least 30 s before an entry, with the screen off', async () => {
  const phone = await startPhone();
  phone.services.appState.setState({ isForeground: false });

  await phone.playTrack(NORTHBOUND.slice(0, 70));

  expect(phone.services.speech.spokenTexts).toEqual([
    expect.stringMatching(/^Nearing airspace, \d+ metres north\. Test CTR\.$/),
  ]);
});

test('a mute ends after 5 minutes', async () => {
  const phone = await startPhone();
  await phone.playTrack(NORTHBOUND.slice(0, 70));
  phone.runtime.flightAirspace.muteAirspace(AIRSPACE_ID);
  await phone.playTrack(NORTHBOUND.slice(70, 360));
  expect(phone.services.speech.spokenTexts).toHaveLength(1);

  await phone.playTrack(NORTHBOUND.slice(360, 380));

  expect(phone.services.speech.spokenTexts[1]).toBe('Inside airspace, exit south. Test CTR.');
});

test('a mute does not carry over to the next recording', async () => {
  const phone = await startPhone();
  await phone.playTrack(NORTHBOUND.slice(0, 70));
  phone.runtime.flightAirspace.muteAirspace(AIRSPACE_ID);
  phone.runtime.recorder.deleteRecording(phone.account.data, phone.recording.id);

  phone.runtime.recorder.startRecording(PILOT_ID);
  await expect.poll(() => phone.services.location.isUpdating).toBe(true);
  await phone.playTrack(NORTHBOUND.slice(70, 90));

  expect(phone.services.speech.spokenTexts).toHaveLength(2);
});

test('warnings continue after the app restarts in flight', async () => {
  const phone = await startPhone();
  await phone.playTrack(NORTHBOUND.slice(0, 10));

  phone.restart();
  await phone.playTrack(NORTHBOUND.slice(10, 70));

  expect(getStatus(phone).warnings).toMatchObject([{ level: 'approaching' }]);
});

test('a pilot who waits inside an airspace hears of it once', async () => {
  const phone = await startPhone(buildDataset({ south: 45.8 }));

  await phone.playTrack(createStraightTrack({ durationMs: 5 * MINUTE_MS, speedKmh: 0 }));

  expect(phone.services.speech.spokenTexts).toHaveLength(1);
});

test.each([
  ['hidden on maps', { mapCategories: [] }, 1],
  ['turned off for warnings', { warningCategories: ['prohibited'] }, 0],
])(
  'follows the warning filter for a category %s',
  async (_description, preferences, expectedCount) => {
    const phone = await startPhone();
    phone.runtime.airspace.preferences.setState(preferences);

    await phone.playTrack(NORTHBOUND.slice(0, 70));

    expect(getStatus(phone).warnings).toHaveLength(expectedCount);
  },
);

test('turning speech off keeps the visual warning', async () => {
  const phone = await startPhone();
  phone.runtime.airspace.preferences.setState({ isSpeechEnabled: false });

  await phone.playTrack(NORTHBOUND.slice(0, 70));

  expect(phone.services.speech.spokenTexts).toEqual([]);
  expect(getStatus(phone).warnings).toHaveLength(1);
});

test('sounds the alarm when the speech engine does not respond', async () => {
  const phone = await startPhone();
  vi.spyOn(phone.services.speech, 'speak').mockReturnValue(new Promise(() => {}));

  await phone.playTrack(NORTHBOUND.slice(0, 70));

  expect(phone.services.varioAudio.alarmCount).toBe(1);
});

describe('a flight among airspaces that end 3 km north of the takeoff', () => {
  const dataset = buildDataset(
    ...[45.7, 45.88].flatMap((south) =>
      [6.1, 6.4].map((west) => ({ south, north: south + 0.001, west, east: west + 0.001 })),
    ),
  );

  test('has no problem before their end', async () => {
    const phone = await startPhone(dataset);

    await phone.playTrack(NORTHBOUND.slice(0, 200));

    expect(getProblem(phone)).toBeUndefined();
  });

  test('hears once that the data may end', async () => {
    const phone = await startPhone(dataset);

    await phone.playTrack(NORTHBOUND);

    expect(phone.services.speech.spokenTexts).toEqual(['Airspace data may end here']);
  });

  test('hears nothing when the jump filter releases older fixes', async () => {
    const phone = await startPhone(dataset);
    await phone.playTrack(NORTHBOUND.slice(0, 100));

    await phone.playTrack(NORTHBOUND.slice(100, 140).map((point) => ({ ...point, lon: 6.35 })));

    expect(phone.services.speech.spokenTexts).toEqual([]);
  });

  test('hears when its fixes lose their altitude', async () => {
    const phone = await startPhone(dataset);
    await phone.playTrack(NORTHBOUND.slice(0, 100));

    for (const point of NORTHBOUND.slice(100, 130)) {
      phone.services.clock.setTime(point.timeMs);
      await phone.services.location.emitFixes([
        { ...createRawFix(point), ellipsoidAltM: undefined },
      ]);
    }

    expect(phone.services.speech.spokenTexts).toEqual(['No altitude for the airspace check']);
  });
});

test('reports no data in a cell that has none, even with airspace 10 km away', async () => {
  const phone = await startPhone();
  const start = { lat: 45.9, lon: 5.97, altM: 1000 };

  await phone.playTrack(createStraightTrack({ start, durationMs: 20 * SECOND_MS, speedKmh: 0 }));

  expect(getProblem(phone)).toBe('noData');
});

test('a file that cannot be stored leaves the one that it would replace in use', async () => {
  const phone = await startPhone();
  const { keyValueStore } = phone.services;
  vi.spyOn(keyValueStore, 'setItem').mockImplementationOnce(() => {
    throw new Error('Disk full');
  });

  expect(() => phone.runtime.airspace.imports.addFile(buildDataset({ name: 'New' }))).toThrow();
  await phone.playTrack(NORTHBOUND.slice(0, 20));

  expect(getStatus(phone).nearest.airspace.name).toBe('Test CTR');
});

test('speaks once for two airspaces that share a boundary', async () => {
  const phone = await startPhone(buildDataset({}, { name: 'Test TMA' }));

  await phone.playTrack(NORTHBOUND.slice(0, 70));

  expect(phone.services.speech.spokenTexts).toEqual([expect.stringMatching(/And 1 more\.$/)]);
});

test('keeps its index just across the edge of a tile', async () => {
  const phone = await startPhone();
  const start = { lat: 45.998, lon: 6.2, altM: 1000 };
  const points = createStraightTrack({ start, durationMs: MINUTE_MS, speedKmh: 36 });
  await phone.playTrack(points.slice(0, 15));
  const { region } = phone.runtime.flightAirspace.store.getState();

  await phone.playTrack(points.slice(15));

  expect(phone.runtime.flightAirspace.store.getState().region).toBe(region);
});

test('warns of airspace that is two cells away from the takeoff', async () => {
  const phone = await startPhone(buildDataset({ south: 47.01, north: 47.2 }));
  const points = createStraightTrack({ durationMs: 135 * MINUTE_MS, speedKmh: 60 });

  await phone.playTrack(points.filter((_point, index) => index % 15 === 0));

  expect(getStatus(phone).warnings).toMatchObject([{ level: 'inside' }]);
});
