import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, describe, expect, test } from 'vitest';

import { generatedTerrain } from '../../../../../dev/maps/generatedTerrain';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { createMapData } from './mapData';

const assetDirectory = await mkdtemp(path.join(tmpdir(), 'map-assets-'));
afterAll(() => rm(assetDirectory, { recursive: true }));
await mkdir(path.join(assetDirectory, 'fonts/Noto Sans Medium'), { recursive: true });
await mkdir(path.join(assetDirectory, 'sprites'));
await writeFile(path.join(assetDirectory, 'fonts/Noto Sans Medium/0-255.pbf'), 'glyphs');
await writeFile(path.join(assetDirectory, 'sprites/dark@2x.png'), 'sprites');

const basemap = {
  readInfo: async () => ({
    maxZoom: 14,
    fileExtension: '.mvt',
    attribution: '<a href="/terms">&copy; Example</a>',
  }),
  readTile: async ({ z }) => (z === 0 ? Buffer.from('vector tile') : undefined),
};
const server = await createTestServer({
  dependencies: { maps: createMapData({ basemap, terrain: generatedTerrain, assetDirectory }) },
});
const proxiedEmptyServer = await createTestServer({
  peer: server,
  settings: { TRUSTED_PROXY_COUNT: '1' },
  dependencies: { maps: createMapData({}) },
});
const { client } = server;
const PROXY_HEADERS = { 'X-Forwarded-Host': 'flights.example', 'X-Forwarded-Proto': 'https' };

describe('style', () => {
  test('names the tiles by the address that the client used', async () => {
    const { body } = await client.get('/maps/styles/light');

    expect(body.sources.basemap).toMatchObject({
      tiles: [`${server.url}/maps/basemap/{z}/{x}/{y}`],
      maxzoom: 14,
    });
  });

  test("uses a trusted proxy's address", async () => {
    const { body } = await proxiedEmptyServer.client
      .withHeaders(PROXY_HEADERS)
      .get('/maps/styles/light');

    expect(body.glyphs).toBe('https://flights.example/maps/fonts/{fontstack}/{range}.pbf');
  });

  test('ignores proxy headers when no proxy is trusted', async () => {
    const { body } = await client.withHeaders(PROXY_HEADERS).get('/maps/styles/dark');

    expect(body.sprite).toBe(`${server.url}/maps/sprites/dark`);
  });

  test('draws the hillshade directly under the water', async () => {
    const { body } = await client.get('/maps/styles/light');

    const layerIds = body.layers.map((layer) => layer.id);
    expect(layerIds[layerIds.indexOf('water') - 1]).toBe('hillshade');
  });

  test('is a plain background when no map data is configured', async () => {
    const { body } = await proxiedEmptyServer.client.get('/maps/styles/light');

    expect([body.sources, body.layers.map((layer) => layer.id)]).toEqual([{}, ['background']]);
  });
});

describe('tiles', () => {
  test('serves a vector tile compressed', async () => {
    const response = await fetch(`${server.url}/maps/basemap/0/0/0`);

    expect([response.headers.get('Content-Encoding'), await response.text()]).toEqual([
      'gzip',
      'vector tile',
    ]);
  });

  test('lets any origin read and cache a terrain tile', async () => {
    const { headers } = await client.withHeaders({ Origin: 'null' }).get('/maps/terrain/9/264/182');

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/png',
      'access-control-allow-origin': '*',
      'cache-control': 'public, max-age=604800',
    });
  });

  test('returns 404 for an absent tile', async () => {
    expect((await client.get('/maps/terrain/12/0/0')).status).toBe(404);
  });

  test.each(['1/2/0', '30/0/0', '1/-1/0', 'a/b/c'])('rejects the tile index %s', async (index) => {
    expect((await client.get(`/maps/terrain/${index}`)).status).toBe(400);
  });
});

describe('assets', () => {
  test.each([
    ['fonts/Noto%20Sans%20Medium/0-255.pbf', 'glyphs'],
    ['sprites/dark@2x.png', 'sprites'],
  ])('serves %s', async (assetPath, expectedBody) => {
    expect((await client.get(`/maps/${assetPath}`)).body).toBe(expectedBody);
  });

  test('serves an absent glyph range as an empty one', async () => {
    const response = await client.get('/maps/fonts/Noto%20Sans%20Medium/256-511.pbf');

    expect(response).toMatchObject({ status: 200, body: '' });
  });

  test.each(['fonts/..%2Fsprites/0-255.pbf', 'sprites/..%2Flight.json'])(
    'rejects the parent directory in %s',
    async (assetPath) => {
      expect((await client.get(`/maps/${assetPath}`)).status).toBe(400);
    },
  );
});

test('gives attributions as plain text', async () => {
  expect((await client.get('/maps/info')).body.attributions[0]).toBe('© Example');
});

describe('elevations', () => {
  const body = { positions: [{ lat: 45.8533, lon: 6.2228 }] };

  test('returns the ground altitude', async () => {
    const pilot = await createPilot(server);

    expect((await pilot.client.post('/elevations', body)).body).toEqual({ elevationsM: [950] });
  });

  test('requires a session', async () => {
    expect((await client.post('/elevations', body)).status).toBe(401);
  });
});
