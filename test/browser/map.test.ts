import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createFlight } from '../support/flights';
import { createPilot, TEST_PASSWORD } from '../support/pilots';
import { createTestServer } from '../support/testServer';
import { launchBrowser, openApp } from './browser';
import { createClimbAndSinkTrack, detectMapFeatures, RENDER_POLL_OPTIONS } from './mapPixels';

const server = await createTestServer();
const pilot = await createPilot(server);
await createFlight(pilot, { points: createClimbAndSinkTrack(), siteName: 'Planfait' });
const browser = await launchBrowser();
afterAll(() => browser.close());

async function openFlightMap(failingUrlPattern) {
  const page = await openApp(
    browser,
    server.url,
    { email: pilot.email, password: TEST_PASSWORD },
    { viewport: { width: 320, height: 480 } },
  );
  onTestFinished(() => page.close());
  if (failingUrlPattern) {
    await page.route(failingUrlPattern, (route) => route.abort());
  }
  await page.getByRole('button', { name: /Planfait/ }).click();
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  return page.getByLabel('Full-screen map of the flight');
}

test('draws the track, coloured by climb, over shaded relief', async () => {
  const map = await openFlightMap();

  await expect
    .poll(() => detectMapFeatures(map), RENDER_POLL_OPTIONS)
    .toEqual({ hasClimbTrack: true, hasSinkTrack: true, hasRelief: true, hasGrid: false });
});

test.each(['styles', 'terrain'])(
  'draws the track on a grid when /maps/%s fails',
  async (resource) => {
    const map = await openFlightMap(`${server.url}/maps/${resource}/**`);

    await expect
      .poll(() => detectMapFeatures(map), RENDER_POLL_OPTIONS)
      .toEqual({ hasClimbTrack: true, hasSinkTrack: true, hasRelief: false, hasGrid: true });
  },
);
