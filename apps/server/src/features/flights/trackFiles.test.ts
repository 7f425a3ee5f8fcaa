import { rename, rm, writeFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { createPhoneWithFlight } from '../../../../../test/support/createPhone';
import { createFlight } from '../../../../../test/support/flights';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { checkTrackFilesJob } from './jobDefinitions';

const server = await createTestServer();

const getFilePath = (pilot, id) =>
  server.context.trackStorage.getPath(`tracks/${pilot.id}/${id}.igc`);

async function uploadFromPhone() {
  const { pilot, flight } = await createPhoneWithFlight(server);
  return { pilot, id: flight.id };
}

test.each([
  ['missing', (filePath) => rm(filePath)],
  ['corrupt', (filePath) => writeFile(filePath, 'damaged')],
])('a read of a %s file makes the phone upload it again', async (_, damageFile) => {
  const { pilot, id } = await uploadFromPhone();
  const getStatus = async () => (await pilot.client.get(`/flights/${id}/file`)).status;
  await damageFile(getFilePath(pilot, id));

  expect(await getStatus()).toBe(404);

  await expect.poll(getStatus).toBe(200);
});

test('the daily check makes the phone upload a missing file again', async () => {
  const { pilot, id } = await uploadFromPhone();
  await rm(getFilePath(pilot, id));

  await server.runJob(checkTrackFilesJob, {});

  await expect
    .poll(() => server.context.trackStorage.hasFile(`tracks/${pilot.id}/${id}.igc`))
    .toBe(true);
});

test('the daily check links a file again that has returned', async () => {
  const pilot = await createPilot(server);
  const { id } = await createFlight(pilot);
  const filePath = getFilePath(pilot, id);
  await rename(filePath, `${filePath}.moved`);
  await server.runJob(checkTrackFilesJob, {});
  await rename(`${filePath}.moved`, filePath);

  await server.runJob(checkTrackFilesJob, {});

  expect((await pilot.client.get(`/flights/${id}/file`)).status).toBe(200);
});
