import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { getMapStyleUrl } from '@flight-logger/contract';
import { PNG } from 'pngjs';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { getBounds } from '../../apps/mobile/src/features/maps/geometry';
import {
  createBlankStyle,
  createGridSource,
  getGrid,
} from '../../apps/mobile/src/features/maps/grid';
import { createReplayTrack } from '../../apps/mobile/src/features/replay/replayFlight';
import { launchBrowser } from '../browser/browser';
import {
  createClimbAndSinkTrack,
  detectMapFeatures,
  RENDER_POLL_OPTIONS,
} from '../browser/mapPixels';
import { createTestServer } from '../support/testServer';

// `npm run export` writes the pages of DOM components here.
const PAGE_DIRECTORY = 'apps/mobile/dist/www.bundle';
const PAGE_SIZE = 320;

const pageFileName = readdirSync(PAGE_DIRECTORY).find((fileName) => fileName.endsWith('.html'));
const server = await createTestServer();
const browser = await launchBrowser();
afterAll(() => browser.close());

const points = createClimbAndSinkTrack();
const bounds = getBounds(points);
const flight = {
  id: 'flight',
  pilotName: 'You',
  color: '#ff00ff',
  track: createReplayTrack(points),
};
const ONLINE_PROPS = { mapStyle: getMapStyleUrl(server.url, 'light') };
const OFFLINE_PROPS = {
  mapStyle: createBlankStyle('light'),
  sources: [createGridSource(getGrid(bounds), 'light')],
};

/** Opens the page from a file:// URL with the bridge that the phone's web view provides. */
async function openTerrainPage(props) {
  const page = await browser.newPage({ viewport: { width: PAGE_SIZE, height: PAGE_SIZE } });
  onTestFinished(() => page.close());
  page.setDefaultTimeout(RENDER_POLL_OPTIONS.timeout);
  page.on('pageerror', (error) => console.error(error));
  const initialProps = {
    names: ['onReady', 'onRendererError'],
    props: { bounds, isFollowing: false, ...props },
  };
  await page.addInitScript(
    (injectedObject) => {
      window.nativeMessages = [];
      window.ReactNativeWebView = {
        injectedObjectJson: () => JSON.stringify(injectedObject),
        postMessage: (json) => window.nativeMessages.push(JSON.parse(json)),
      };
    },
    { EXPO_DOM_HOST_OS: 'android', initialProps },
  );
  await page.goto(pathToFileURL(path.join(PAGE_DIRECTORY, pageFileName)).href);
  await page.waitForFunction(() =>
    window.nativeMessages.some(({ data }) => data?.actionId === 'onReady'),
  );
  await page.evaluate((flights) => window._domRefProxy.setFlights(flights), [flight]);
  return page;
}

async function readCenterPixel(page) {
  const clip = { x: PAGE_SIZE / 2, y: PAGE_SIZE / 2, width: 1, height: 1 };
  return PNG.sync.read(await page.screenshot({ clip })).data.toString('hex', 0, 3);
}

test('draws the track, coloured by climb, over the terrain', async () => {
  const page = await openTerrainPage(ONLINE_PROPS);

  await expect
    .poll(() => detectMapFeatures(page.locator('canvas')), RENDER_POLL_OPTIONS)
    .toEqual({ hasClimbTrack: true, hasSinkTrack: true, hasRelief: true, hasGrid: false });
});

test('draws the track over a grid without the server', async () => {
  const page = await openTerrainPage(OFFLINE_PROPS);

  await expect
    .poll(() => detectMapFeatures(page.locator('canvas')), RENDER_POLL_OPTIONS)
    .toEqual({ hasClimbTrack: true, hasSinkTrack: true, hasRelief: false, hasGrid: true });
});

test.each([
  ['terrain', ONLINE_PROPS],
  ['grid', OFFLINE_PROPS],
])('keeps a followed pilot in the centre over the %s', async (_ground, props) => {
  const page = await openTerrainPage({ ...props, isFollowing: true });
  const playback = {
    timeMs: points[600].timeMs,
    wallClockMs: 0,
    rate: 0,
    endMs: points.at(-1).timeMs,
  };

  await page.evaluate((value) => window._domRefProxy.setPlayback(value), playback);

  await expect.poll(() => readCenterPixel(page), RENDER_POLL_OPTIONS).toBe('ff00ff');
});
