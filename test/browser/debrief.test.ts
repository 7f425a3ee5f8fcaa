import { readFileSync } from 'node:fs';

import { MINUTE_MS } from '@flight-logger/core';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createStraightTrack } from '../../dev/simulator';
import { createFlight } from '../support/flights';
import { createPilot, TEST_PASSWORD } from '../support/pilots';
import { createTestServer } from '../support/testServer';
import { launchBrowser, openApp } from './browser';
import { RENDER_POLL_OPTIONS } from './mapPixels';

const TRACK_SELECTOR = 'path[stroke="#0b63c5"]';
const TERRAIN_SELECTOR = 'path[fill="#556576"]';

const server = await createTestServer();
const pilot = await createPilot(server);
// Climbs from 950 m to 2,750 m.
const points = createStraightTrack({ durationMs: 30 * MINUTE_MS, speedKmh: 15, climbMps: 1 });
await createFlight(pilot, { points, siteName: 'Planfait' });
const browser = await launchBrowser();
afterAll(() => browser.close());

async function openFlightDetail() {
  const page = await openApp(browser, server.url, { email: pilot.email, password: TEST_PASSWORD });
  onTestFinished(() => page.close());
  await page.getByRole('button', { name: /Planfait/ }).click();
  return { page, chart: page.getByRole('img', { name: 'Altitude chart' }) };
}

test("the altitude chart draws the server's terrain under the track", async () => {
  const { chart } = await openFlightDetail();
  const terrain = chart.locator(TERRAIN_SELECTOR);

  await expect
    .poll(async () => (await terrain.boundingBox())?.width, RENDER_POLL_OPTIONS)
    .toBeGreaterThan(250);
  const trackBox = await chart.locator(TRACK_SELECTOR).boundingBox();
  expect((await terrain.boundingBox()).y).toBeGreaterThan(trackBox.y);
});

test('a drag to the middle of the drawn line reads the altitude at half time', async () => {
  const { page, chart } = await openFlightDetail();
  await chart.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await chart.locator(TRACK_SELECTOR).boundingBox();

  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 3 });
  await page.mouse.up();

  // One pixel is 6.5 m of climb.
  await expect
    .poll(() => page.getByLabel('Chart cursor').textContent(), RENDER_POLL_OPTIONS)
    .toMatch(/ 1,8[45]\d m /);
});

test('Share picture produces a PNG as wide as the picture', async () => {
  const { page } = await openFlightDetail();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'Share picture' }).click();

  const bytes = readFileSync(await (await download).path());
  const header = { format: bytes.toString('ascii', 1, 4), widthPx: bytes.readUInt32BE(16) };
  expect(header).toEqual({ format: 'PNG', widthPx: 350 });
});
