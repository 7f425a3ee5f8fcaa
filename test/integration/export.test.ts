import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { addEquipment } from '../../apps/mobile/src/features/equipment/equipment';
import { createExport } from '../../apps/mobile/src/features/export/createExport';
import { createExternalFile } from '../../dev/fakes/fakeExternalFiles';
import { importFiles } from '../support/batchImport';
import { createPhone } from '../support/createPhone';
import { buildFlight, createFlight } from '../support/flights';
import { createIgcText, createSegmentedIgcText, createZipFile } from '../support/importFiles';
import { createPilot } from '../support/pilots';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();
const TASK = {
  type: 'goal',
  turnpoints: [
    { name: 'Planfait', lat: 45.85, lon: 6.22, radiusM: 400 },
    { name: 'Doussard', lat: 45.78, lon: 6.22, radiusM: 400 },
  ],
};
const ACCOUNT_FIELD_NAMES = ['id', 'pilotId', 'ownerId', 'createdAt', 'trackFileKey'];

async function createEmptyPhone() {
  return createPhone(server, await createPilot(server));
}

/** Returns a phone with five flights, none of whose three track files it has downloaded. */
async function createPhoneWithLogbook() {
  const pilot = await createPilot(server);
  const phone = await createPhone(server, pilot);
  const addItem = (kind) =>
    addEquipment(phone.services, phone.account.data, { kind, model: `My ${kind}` }).id;
  const file = Buffer.from(createSegmentedIgcText());
  const firstOfFile = {
    file,
    startAt: '2026-05-02T10:00:00.000Z',
    endAt: '2026-05-02T10:05:00.000Z',
  };
  const corrected = {
    file,
    startAt: '2026-05-02T10:17:00.000Z',
    endAt: '2026-05-02T10:19:00.000Z',
  };
  const keptDuplicate = { ...firstOfFile, file: Buffer.from(createIgcText()), source: 'phone' };
  const manual = { source: 'manual', trackSha256: null, manualDistanceM: 12_000 };
  await createFlight(pilot, {
    ...firstOfFile,
    notes: 'Föhn\n=later',
    visibility: 'public',
    equipmentId: addItem('wing'),
  });
  await createFlight(pilot, { ...corrected, visibility: 'friends', harnessId: addItem('harness') });
  await createFlight(pilot, { ...keptDuplicate, reserveId: addItem('reserve') });
  await createFlight(pilot, { ...manual, siteName: 'Dune', motorId: addItem('motor') });
  await createFlight(pilot, { ...manual, notes: 'Entered with the same time' });
  phone.account.data.plans.createPlan({ name: 'Lake', date: '2026-06-01', published: false }, TASK);
  await phone.account.synchronize();
  return phone;
}

async function exportAccount({ runtime, account, services }) {
  const result = await createExport(runtime, account);
  const bytes = await services.fileStore.readBytes(result.path);
  return { result, file: createExternalFile('export.zip', bytes), bytesByPath: unzipSync(bytes) };
}

/** Returns the synced flights, equipment and plans, with models in place of equipment ids. */
async function getComparableData({ account }) {
  await account.synchronize();
  const { flights, equipment, plans } = account.data;
  const replaceIds = (key, value) =>
    ACCOUNT_FIELD_NAMES.includes(key) ? undefined : (equipment.get(value)?.model ?? value);
  return [flights, equipment, plans].map((collection) => ({
    entities: new Set(JSON.parse(JSON.stringify(collection.getAll(), replaceIds))),
    pendingCount: collection.records.pendingIds.size,
  }));
}

describe('an export', () => {
  test('downloads a track that is not on the phone, byte for byte', async () => {
    const pilot = await createPilot(server);
    const file = Buffer.from(createIgcText('2026-05-02T11:00:00Z', 'Möwe'), 'latin1');
    await createFlight(pilot, { file });

    const { bytesByPath } = await exportAccount(await createPhone(server, pilot));

    const [trackPath, ...otherPaths] = Object.keys(bytesByPath);
    expect(trackPath).toMatch(/^tracks\/2026-05-02-1300-\w{8}\.igc$/);
    expect(file.equals(bytesByPath[trackPath])).toBe(true);
    expect(otherPaths).toEqual(['flight-logger.json', 'logbook.csv']);
  });

  test('holds the synced collections and the records of the server', async () => {
    const pilot = await createPilot(server, { displayName: 'Pilot A' });

    const { bytesByPath } = await exportAccount(await createPhone(server, pilot));

    expect(JSON.parse(strFromU8(bytesByPath['flight-logger.json']))).toMatchObject({
      profiles: [{ displayName: 'Pilot A' }],
      settings: [{ liveShare: 'off' }],
      accounts: [{ email: pilot.email }],
    });
  });

  test('names a flight whose track another phone has not uploaded', async () => {
    const pilot = await createPilot(server);
    const { id, path, fields } = buildFlight();
    await pilot.client.put(path, { fields, updatedAt: {} });

    const { result, bytesByPath } = await exportAccount(await createPhone(server, pilot));

    expect(result.flightsWithoutTrack).toMatchObject([{ id }]);
    expect(strFromU8(bytesByPath['INCOMPLETE.txt'])).toContain('Missing track: 2 May 2026, 13:00');
  });

  test('holds unsynced flights when offline, and reports the missing server data', async () => {
    const phone = await createEmptyPhone();
    phone.services.network.setOnline(false);
    await phone.saveFlight();

    const { result } = await exportAccount(phone);

    expect(result).toMatchObject({
      flightCount: 1,
      flightsWithoutTrack: [],
      isServerDataMissing: true,
    });
  });

  test('leaves no file when it is cancelled', async () => {
    const { runtime, account, services } = await createPhoneWithLogbook();
    const controller = new AbortController();
    const onProgress = ({ doneCount }) => doneCount === 4 && controller.abort();

    const result = await createExport(runtime, account, { signal: controller.signal, onProgress });

    expect(result).toBeUndefined();
    expect(services.fileStore.listFiles('share')).toEqual([]);
  });
});

describe('importing an export', () => {
  test('restores flights, equipment and plans in another account', async () => {
    const source = await createPhoneWithLogbook();
    const target = await createEmptyPhone();

    await importFiles(target, [(await exportAccount(source)).file]);

    expect(await getComparableData(target)).toEqual(await getComparableData(source));
  });

  test('adds nothing the second time', async () => {
    const source = await createPhoneWithLogbook();
    const target = await createEmptyPhone();
    const { file } = await exportAccount(source);
    await importFiles(target, [file]);

    const results = await importFiles(target, [file]);

    expect(results).toMatchObject(Array(5).fill({ status: 'duplicate' }));
    expect(await getComparableData(target)).toEqual(await getComparableData(source));
  });

  test('restores a flight to its own account each time it is deleted', async () => {
    const phone = await createEmptyPhone();
    const { flights } = phone.account.data;
    await phone.saveFlight({ notes: 'Deleted twice' });
    const { file } = await exportAccount(phone);

    for (let deletionCount = 0; deletionCount < 2; deletionCount++) {
      flights.delete(flights.getAll()[0].id);
      await phone.account.synchronize();
      await importFiles(phone, [file]);
      await phone.account.synchronize();
    }

    expect(flights.getAll()).toMatchObject([{ notes: 'Deleted twice' }]);
  });

  test('does not publish a plan again', async () => {
    const source = await createEmptyPhone();
    const target = await createEmptyPhone();
    source.account.data.plans.createPlan({ name: 'Lake', date: null, published: true }, TASK);

    await importFiles(target, [(await exportAccount(source)).file]);

    expect(target.account.data.plans.getAll()).toMatchObject([{ name: 'Lake', published: false }]);
  });

  test('reports each flight whose track is missing', async () => {
    const { bytesByPath } = await exportAccount(await createPhoneWithLogbook());
    const zip = createZipFile({ 'repacked/flight-logger.json': bytesByPath['flight-logger.json'] });

    const results = await importFiles(await createEmptyPhone(), [zip]);

    expect(results.filter(({ status }) => status === 'failed')).toMatchObject(
      Array(3).fill({ message: expect.stringContaining('missing from the export') }),
    );
  });

  test.each([
    ['{"flights":', 'export is damaged'],
    ['{"flights":[{"source":7}]}', 'first bad value is flights.0.source'],
  ])('is rejected as a whole if its JSON is %s', async (json, expectedMessage) => {
    const zip = createZipFile({ 'flight-logger.json': json, 'a.igc': createIgcText() });

    await expect(importFiles(await createEmptyPhone(), [zip])).rejects.toThrow(expectedMessage);
  });
});
