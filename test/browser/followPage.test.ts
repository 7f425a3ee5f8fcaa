import { afterAll, expect, onTestFinished, test } from 'vitest';

import { publishPosition, setLiveShare } from '../support/live';
import { createPilot } from '../support/pilots';
import { createTestServer } from '../support/testServer';
import { launchBrowser } from './browser';

const server = await createTestServer();
const browser = await launchBrowser();
afterAll(() => browser.close());

async function openFollowPage(displayName) {
  const pilot = await createPilot(server, { displayName });
  await setLiveShare(pilot, 'retrieve');
  await publishPosition(pilot);
  const { body: link } = await pilot.client.post('/follow-links', { label: '', durationHours: 1 });
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  onTestFinished(() => page.close());
  await page.goto(server.url + link.path);
  await page.getByText('46.51000, 7.92000').waitFor();
  return { pilot, link, page };
}

test('draws the pilot on the map', async () => {
  const { page } = await openFollowPage('Anna');

  expect(await page.locator('.pilot-marker').isVisible()).toBe(true);
});

test('shows markup in a name as text', async () => {
  const { page } = await openFollowPage('<b>Anna</b>');

  expect(await page.getByRole('heading').textContent()).toBe('<b>Anna</b>');
});

test('removes the position from an open page when the link is revoked', async () => {
  const { pilot, link, page } = await openFollowPage('Anna');

  await pilot.client.delete(`/follow-links/${link.id}`);

  await page.getByRole('heading', { name: 'This link has ended' }).waitFor();
  expect(await page.locator('.pilot-marker').count()).toBe(0);
  expect(await page.getByText('46.51000').isVisible()).toBe(false);
});
