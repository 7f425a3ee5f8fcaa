import { readFileSync } from 'node:fs';

import { flightSchema } from '@flight-logger/contract';
import { expect, onTestFinished, test } from 'vitest';

import { Account } from '../../apps/mobile/src/account';
import { BaseRuntime } from '../../apps/mobile/src/baseRuntime';
import { readSelection } from '../../apps/mobile/src/features/import/selection';
import { createExternalFile } from '../../dev/fakes/fakeExternalFiles';
import { FakeServices } from '../../dev/fakes/fakeServices';
import { getSamplePath } from '../../dev/sampleData';
import { importFiles } from '../support/batchImport';
import { createZipFile } from '../support/importFiles';

function readSample(fileName) {
  return readFileSync(getSamplePath(`igc/${fileName}`));
}

function createOfflinePhone() {
  const services = new FakeServices('', {});
  services.network.setOnline(false);
  const runtime = new BaseRuntime(services);
  const pilotId = crypto.randomUUID();
  const tokens = runtime.session.createTokenSource(pilotId);
  const account = new Account(runtime.getPilotData(pilotId), services, tokens, runtime.log);
  onTestFinished(() => account.stop());
  return { runtime, account };
}

const fileNames = JSON.parse(readSample('expected.json')).map(({ file }) => file);

test.each(fileNames)('previews a likely flight with a distance in %s', async (fileName) => {
  const { runtime, account } = createOfflinePhone();

  const { preview } = await readSelection(runtime, account, [
    createExternalFile(fileName, readSample(fileName)),
  ]);

  const flight = preview.flights.find(({ isLikelyFlight }) => isLikelyFlight);
  expect(flight.draft.freeDistanceM).toBeGreaterThan(0);
});

test('imports all 48 files from a ZIP as valid flights with their original bytes', async () => {
  const phone = createOfflinePhone();
  const zip = createZipFile(Object.fromEntries(fileNames.map((name) => [name, readSample(name)])));

  const results = await importFiles(phone, [zip]);

  // File 03 is file 04 moved to the antimeridian, with the same times.
  expect(results.filter(({ status }) => status !== 'imported')).toMatchObject([
    { name: '04-gpsbip-flat-triangle.igc', status: 'duplicate' },
  ]);
  expect(new Set(results.map(({ name }) => name)).size).toBe(48);
  for (const { name, flightId } of results.filter(({ status }) => status === 'imported')) {
    expect(flightSchema.safeParse(phone.account.data.flights.get(flightId)).error).toBeUndefined();
    expect(readSample(name).equals(await phone.account.tracks.loadFile(flightId))).toBe(true);
  }
});
