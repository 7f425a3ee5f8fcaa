import { readFileSync } from 'node:fs';

import { formatIgc } from '@flight-logger/core';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';

import { createDefaultTrack } from '../support/flights';
import { createZipFile } from '../support/importFiles';
import { createPilot, TEST_PASSWORD } from '../support/pilots';
import { createTestServer } from '../support/testServer';
import { launchBrowser, openApp } from './browser';

const server = await createTestServer();
const browser = await launchBrowser();
afterAll(() => browser.close());

// Metro bundles other builds of the ZIP and CSV libraries than the ones that Node loads.
test('the bundled app exports the track that it imported from a ZIP', async () => {
  const { email } = await createPilot(server);
  const page = await openApp(browser, server.url, { email, password: TEST_PASSWORD });
  const pressButton = (name) => page.getByRole('button', { name }).last().click();
  const igcText = formatIgc(createDefaultTrack());
  const buffer = Buffer.from(await createZipFile({ 'a.igc': igcText }).readBytes());
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'season.zip', mimeType: 'application/zip', buffer }),
  );

  for (const name of ['Import', 'Choose files', 'Import all', 'Done']) {
    await pressButton(name);
  }
  await page.getByLabel('Profile tab').click();
  const download = page.waitForEvent('download');
  for (const name of ['Export', 'Export everything']) {
    await pressButton(name);
  }

  const [trackBytes] = Object.values(unzipSync(readFileSync(await (await download).path())));
  expect(strFromU8(trackBytes)).toBe(igcText);
});
