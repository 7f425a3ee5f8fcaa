import { formatIgc } from '@flight-logger/core';
import { describe, expect, test } from 'vitest';

import { addEquipment } from '../../apps/mobile/src/features/equipment/equipment';
import { readSelection } from '../../apps/mobile/src/features/import/selection';
import { createExternalFile } from '../../dev/fakes/fakeExternalFiles';
import { createStraightTrack, createTrackFromLegs } from '../../dev/simulator';
import { importFiles } from '../support/batchImport';
import { createPhone } from '../support/createPhone';
import { createFlight } from '../support/flights';
import { createIgcText, createSegmentedIgcText, createZipFile } from '../support/importFiles';
import { createLogbookWriter } from '../support/logbook';
import { createPilot } from '../support/pilots';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();
const SEASON_ZIP = createZipFile({
  '2026/a.igc': createIgcText('2026-05-01T10:00:00Z', 'OZONE Delta 4'),
  '2026/b.IGC': createIgcText('2026-05-02T10:00:00Z', 'Ozone Delta4'),
  '2026/c.igc.txt': createIgcText('2026-05-03T10:00:00Z', 'Advance Iota'),
});

async function createEmptyPhone() {
  return createPhone(server, await createPilot(server));
}

function getStatuses(results) {
  return results.map(({ status }) => status);
}

describe('an unusable file', () => {
  const hopLegs = [
    { durationMs: 90_000, speedKmh: 30 },
    { durationMs: 180_000, speedKmh: 0 },
  ];
  const supersonicText = formatIgc(createStraightTrack({ durationMs: 60_000, speedKmh: 2000 }));

  test.each([
    ['an empty file', '', /is empty/],
    ['a binary file', Uint8Array.of(0xff, 0xd8, 0, 1, 2), /not an IGC file/],
    ['a truncated file', createIgcText().split('B100005')[0] + 'B1000', /too short.* line 14\./],
    ['many bad records', createIgcText().replace(/^B100[12].*/gm, 'B1'), /damaged.* line 69\./],
    ['fixes that the filter drops', supersonicText, /jump too far/],
    [
      '101 takeoffs',
      formatIgc(createTrackFromLegs(Array(101).fill(hopLegs).flat())),
      /100 takeoffs/,
    ],
    ['a truncated ZIP', 'PK\x03\x04 and no directory', /ZIP is damaged or incomplete/],
  ])('names the cause for %s', async (_description, content, expectedMessage) => {
    const { runtime, account } = await createEmptyPhone();

    const selection = readSelection(runtime, account, [createExternalFile('file', content)]);

    await expect(selection).rejects.toThrow(expectedMessage);
  });

  test('is rejected without a read if it is over 20 MB', async () => {
    const { runtime, account } = await createEmptyPhone();
    const fileWithoutReadMethods = { name: 'long.igc', sizeBytes: 20 * 1024 * 1024 + 1 };

    const selection = readSelection(runtime, account, [fileWithoutReadMethods]);

    await expect(selection).rejects.toThrow('up to 20 MB');
  });

  test('is named as such if it is a ZIP with no track', async () => {
    const results = importFiles(await createEmptyPhone(), [createZipFile({ 'a.kml': '<kml/>' })]);

    await expect(results).rejects.toThrow('holds no IGC files');
  });
});

test.each(['race.xctsk', '1042'])('recognises a task in a file named %s', async (name) => {
  const { runtime, account } = await createEmptyPhone();
  const turnpoints = [45.8, 45.9].map((lat) => ({
    radius: 400,
    waypoint: { name: 'A', lat, lon: 6.2, altSmoothed: 900 },
  }));
  const file = createExternalFile(
    name,
    JSON.stringify({ taskType: 'CLASSIC', version: 1, turnpoints }),
  );

  expect(await readSelection(runtime, account, [file])).toMatchObject({ kind: 'task' });
});

describe('a batch', () => {
  test('uploads every flight with the chosen visibility', async () => {
    const phone = await createEmptyPhone();

    await importFiles(phone, [SEASON_ZIP], { visibility: 'friends' });
    await phone.account.synchronize();

    expect(phone.account.data.flights.getAll()).toMatchObject(
      Array(3).fill({ visibility: 'friends', trackFileKey: expect.any(String) }),
    );
  });

  test('links a known wing and adds an unknown one', async () => {
    const phone = await createEmptyPhone();
    const { data } = phone.account;
    addEquipment(phone.services, data, { kind: 'wing', make: 'Advance', model: 'Iota' });

    await importFiles(phone, [SEASON_ZIP]);

    const models = data.flights
      .getAll()
      .map(({ equipmentId }) => data.equipment.get(equipmentId).model);
    expect(models).toEqual(['OZONE Delta 4', 'OZONE Delta 4', 'Iota']);
    expect(data.equipment.getAll()).toHaveLength(2);
  });

  test.each([
    [['OZONE Enzo 3', 'Enzo 3 CCC'], ['OZONE Enzo 3']],
    [['DELTA 4', 'Ozone Delta 4 MS'], ['DELTA 4']],
    [
      ['Ozone', 'Ozone Zeno'],
      ['Ozone', 'Ozone Zeno'],
    ],
    [['\0\0', ''], []],
  ])('for the glider names %j, adds the wings %j', async (gliderNames, expectedModels) => {
    const phone = await createEmptyPhone();
    const zip = createZipFile({
      'a.igc': createIgcText('2026-05-01T10:00:00Z', gliderNames[0]),
      'b.igc': createIgcText('2026-05-02T10:00:00Z', gliderNames[1]),
    });

    await importFiles(phone, [zip]);

    expect(phone.account.data.equipment.getAll().map(({ model }) => model)).toEqual(expectedModels);
  });

  test('continues after bad files and gives each cause', async () => {
    const files = [
      createExternalFile('cut.zip', 'PK\x03\x04'),
      createZipFile({ 'inner.zip': '', '__MACOSX/._a.igc': 'metadata', 'tracks/': '' }),
      createExternalFile(
        'ground.igc',
        formatIgc(createStraightTrack({ durationMs: 120_000, speedKmh: 0 })),
      ),
      createExternalFile('good.igc', createIgcText()),
    ];

    expect(await importFiles(await createEmptyPhone(), files)).toMatchObject([
      { name: 'cut.zip', status: 'failed', message: expect.stringContaining('damaged') },
      { name: 'inner.zip', status: 'failed', message: expect.stringContaining('inside a ZIP') },
      { name: 'ground.igc', status: 'failed', message: expect.stringContaining('No takeoff') },
      { name: 'good.igc', status: 'imported' },
    ]);
  });

  test('imports both flights of a file and not its drive', async () => {
    const results = await importFiles(await createEmptyPhone(), [
      createZipFile({ 'day.igc': createSegmentedIgcText() }),
    ]);

    expect(getStatuses(results)).toEqual(['imported', 'imported']);
  });

  test('adds only what is missing when a cancelled import is repeated', async () => {
    const phone = await createEmptyPhone();
    const controller = new AbortController();
    const onProgress = ({ doneCount }) => doneCount === 1 && controller.abort();
    await importFiles(phone, [SEASON_ZIP], { signal: controller.signal, onProgress });
    phone.restart();

    const results = await importFiles(phone, [SEASON_ZIP]);

    expect(getStatuses(results)).toEqual(['duplicate', 'imported', 'imported']);
    expect(phone.account.data.equipment.getAll()).toHaveLength(2);
  });

  test('stops when the disk is full', async () => {
    const phone = await createEmptyPhone();
    phone.services.fileStore.isDiskFull = true;

    await expect(importFiles(phone, [SEASON_ZIP])).rejects.toThrow('ENOSPC');
  });

  test.each([
    ['phone', '11:01:00', 'duplicate'],
    ['phone', '10:59:00', 'duplicate'],
    ['phone', '11:01:01', 'imported'],
    ['tracker', '11:00:00', 'imported'],
  ])(
    'with a %s flight from 11:00:00, a track from %s has the status %s',
    async (source, time, expectedStatus) => {
      const pilot = await createPilot(server);
      await createFlight(pilot, { source });
      const zip = createZipFile({ 'a.igc': createIgcText(`2026-05-02T${time}Z`) });

      const results = await importFiles(await createPhone(server, pilot), [zip]);

      expect(getStatuses(results)).toEqual([expectedStatus]);
    },
  );

  test.each([
    [4, 'duplicate'],
    [15, 'duplicate'],
    [16, 'imported'],
  ])(
    'after a track of 10 min, one of %i min with the same start has the status %s',
    async (durationMinutes, expectedStatus) => {
      const startAt = '2026-05-02T10:00:00Z';
      const points = createStraightTrack({
        startMs: Date.parse(startAt),
        durationMs: durationMinutes * 60_000,
        speedKmh: 30,
      });
      const zip = createZipFile({ 'a.igc': createIgcText(startAt), 'b.igc': formatIgc(points) });

      const results = await importFiles(await createEmptyPhone(), [zip]);

      expect(getStatuses(results)).toEqual(['imported', expectedStatus]);
    },
  );

  test('imports the track of a flight that was entered by hand', async () => {
    const phone = await createEmptyPhone();
    createLogbookWriter(phone.services, phone.account.data).addFlight('2026-05-02');
    const zip = createZipFile({ 'a.igc': createIgcText('2026-05-02T12:00:00Z') });

    expect(getStatuses(await importFiles(phone, [zip]))).toEqual(['imported']);
  });

  test('recognises a flight whose takeoff time has been corrected', async () => {
    const phone = await createEmptyPhone();
    const [{ flightId }] = await importFiles(phone, [SEASON_ZIP]);
    phone.account.data.flights.update(flightId, { startAt: '2026-05-01T10:05:00.000Z' });

    const results = await importFiles(phone, [SEASON_ZIP]);

    expect(getStatuses(results)).toEqual(['duplicate', 'duplicate', 'duplicate']);
  });
});
