import { DAY_MS, getTerrainTile, MINUTE_MS } from '@flight-logger/core';
import { describe, expect, test } from 'vitest';

import { checkTrack } from '../../apps/mobile/src/features/airspace/checkTrack';
import { getAirspaceCells } from '../../apps/mobile/src/features/offlineAreas/areaOutline';
import { playTrack } from '../../dev/fakes/playTrack';
import { createStraightTrack } from '../../dev/simulator';
import { DEFAULT_TAKEOFF } from '../../dev/simulator/defaults';
import { buildDataset, loadServerAirspace } from '../support/airspace';
import { createPhone } from '../support/createPhone';
import { createPilot } from '../support/pilots';
import { createSite } from '../support/sites';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const ANNECY = { west: 6.1, south: 45.8, east: 6.3, north: 45.9 };
const ANNECY_CELL = { south: 45, west: 6 };
const TAKEOFF_TILE = getTerrainTile(DEFAULT_TAKEOFF);

const server = await createTestServer();
await loadServerAirspace(server, buildDataset({}));
const planfait = await createSite(await createPilot(server));

const createNewPilotPhone = async () => createPhone(server, await createPilot(server));
const getArea = (phone) => phone.runtime.offlineAreas.store.getState().areas[0];
const addArea = (phone, bounds = ANNECY) =>
  phone.runtime.offlineAreas.addArea(phone.account, 'Annecy', bounds);
const createRegion = (phone, cell = ANNECY_CELL) =>
  phone.runtime.airspace.store.getState().createRegion([cell]);

/** Returns a list to which each later request for map data is added. */
function recordMapRequests({ services: { network } }) {
  const requests = [];
  const { fetch } = network.transport;
  network.transport.fetch = (url, init) => {
    if (url.includes('/maps/')) {
      requests.push({ path: new URL(url).pathname, token: init.headers.Authorization });
    }
    return fetch(url, init);
  };
  return requests;
}

async function addInterruptedArea(phone, interruptDownload) {
  phone.services.offlineMaps.onHalfway = interruptDownload;
  await addArea(phone);
  phone.services.offlineMaps.onHalfway = undefined;
}

describe('an offline area', () => {
  test('provides terrain, airspace and takeoffs after an offline restart', async () => {
    const phone = await createNewPilotPhone();
    await addArea(phone);

    phone.services.network.setOnline(false);
    phone.restart();
    await phone.runtime.terrain.loadTiles([TAKEOFF_TILE]);

    expect(phone.runtime.terrain.getElevationM(DEFAULT_TAKEOFF)).toBeCloseTo(950, -1);
    expect(createRegion(phone).airspaces).toMatchObject([{ name: 'Test CTR' }]);
    expect(phone.account.sites.findSite(planfait.id)).toBeDefined();
  });

  test('holds the airspace just beyond its edge', async () => {
    const phone = await createNewPilotPhone();

    await addArea(phone);

    expect(phone.runtime.airspace.cells.getDatasets({ south: 46, west: 5 })).toBeDefined();
  });

  test('holds the map styles of both themes', async () => {
    const phone = await createNewPilotPhone();

    await addArea(phone);

    expect([...phone.services.offlineMaps.packs.values()]).toMatchObject([
      { styleUrl: `${server.url}/maps/styles/light`, bounds: ANNECY, isComplete: true },
      { styleUrl: `${server.url}/maps/styles/dark`, isComplete: true },
    ]);
  });

  test('resumes when the signal returns, without repeating a request', async () => {
    const phone = await createNewPilotPhone();
    await addInterruptedArea(phone, () => phone.services.network.setOnline(false));
    expect(getArea(phone).content).toBeUndefined();
    phone.restart();
    const requests = recordMapRequests(phone);

    phone.services.network.setOnline(true);

    await expect.poll(() => getArea(phone).content).toBeDefined();
    expect(requests).toEqual([]);
  });

  test('stays paused after a restart', async () => {
    const phone = await createNewPilotPhone();
    await addInterruptedArea(
      phone,
      () => void phone.runtime.offlineAreas.pauseDownload(getArea(phone)),
    );

    phone.restart();

    expect(getArea(phone).content).toBeUndefined();
    expect(phone.runtime.offlineAreas.progress.getState()).toEqual({});
  });

  test('records that the server has no terrain for it', async () => {
    const phone = await createNewPilotPhone();

    await addArea(phone, { west: 20.1, south: 50.1, east: 20.2, north: 50.2 });

    expect(getArea(phone).content.hasTerrainGaps).toBe(true);
  });

  test('does not store a Wi-Fi login page as terrain', async () => {
    const phone = await createNewPilotPhone();
    await phone.runtime.airspace.cells.downloadCells(getAirspaceCells(ANNECY));
    phone.services.network.transport.fetch = async () => new Response('<html>Log in</html>');

    await addArea(phone);

    expect(phone.runtime.terrain.hasTile(TAKEOFF_TILE)).toBe(false);
  });

  test('gets new airspace when the app is opened on the next day', async () => {
    const phone = await createNewPilotPhone();
    const bounds = { west: 21.1, south: 50.1, east: 21.2, north: 50.2 };
    await addArea(phone, bounds);
    await loadServerAirspace(server, { ...buildDataset(bounds), name: 'Otherland' });
    phone.services.clock.advanceTime(DAY_MS);

    phone.restart();

    await expect.poll(() => createRegion(phone, { south: 50, west: 21 }).airspaces).toHaveLength(1);
  });

  test('frees its map and terrain when it is deleted', async () => {
    const phone = await createNewPilotPhone();
    await addArea(phone);

    await phone.runtime.offlineAreas.deleteArea(getArea(phone));

    expect(phone.services.offlineMaps.packs.size).toBe(0);
    expect(phone.services.fileStore.listFiles('terrain')).toEqual([]);
  });

  test('keeps its terrain when an overlapping area is deleted', async () => {
    const phone = await createNewPilotPhone();
    await addArea(phone);
    await addArea(phone, { ...ANNECY, east: 6.2 });

    await phone.runtime.offlineAreas.deleteArea(getArea(phone));

    expect(phone.runtime.terrain.hasTile(TAKEOFF_TILE)).toBe(true);
  });

  test('is erased with the account', async () => {
    const phone = await createNewPilotPhone();
    await addArea(phone);

    await phone.runtime.accountDeletion.deleteAccount(phone.account);

    await expect.poll(() => createRegion(phone).airspaces).toEqual([]);
    expect(getArea(phone)).toBeUndefined();
  });
});

describe('a recording with no offline area', () => {
  async function waitAtTakeoff(phone, start = DEFAULT_TAKEOFF) {
    phone.services.location.access = 'granted';
    phone.runtime.recorder.startRecording(phone.account.pilotId);
    await expect.poll(() => phone.services.location.isUpdating).toBe(true);
    const startMs = phone.services.clock.getTimeMs();
    await playTrack(
      phone.services,
      createStraightTrack({ start, startMs, durationMs: MINUTE_MS, speedKmh: 0 }),
    );
  }

  async function collectRequests(start) {
    const phone = await createNewPilotPhone();
    const requests = recordMapRequests(phone);
    await waitAtTakeoff(phone, start);
    await waitUntil(() => phone.services.fileStore.listFiles('terrain').length === 9);
    return requests;
  }

  test('gets airspace and terrain once there is a signal', async () => {
    const phone = await createNewPilotPhone();
    phone.services.network.setOnline(false);
    await waitAtTakeoff(phone);

    phone.services.network.setOnline(true);
    await waitAtTakeoff(phone);
    await waitUntil(() => phone.runtime.terrain.hasTile(TAKEOFF_TILE));
    await waitAtTakeoff(phone);

    expect(phone.runtime.flightAirspace.store.getState().status).toMatchObject({
      nearest: { airspace: { name: 'Test CTR' } },
      hasTerrainData: true,
    });
  });

  test('sends the same requests from anywhere in a quarter degree', async () => {
    const southWestRequests = await collectRequests({ lat: 45.76, lon: 6.01, altM: 1000 });
    const northEastRequests = await collectRequests({ lat: 45.99, lon: 6.24, altM: 1000 });

    expect(southWestRequests).toEqual(northEastRequests);
  });

  test("requests the pilot's own cell first", async () => {
    const requests = await collectRequests(DEFAULT_TAKEOFF);

    expect(requests[0].path).toBe('/maps/airspace/45/6');
  });

  test('sends no access token with them', async () => {
    const requests = await collectRequests(DEFAULT_TAKEOFF);

    expect(requests.filter(({ token }) => token !== undefined)).toEqual([]);
  });
});

test.each([
  ['online', true, []],
  ['offline', false, [{ certainty: 'unknownTerrain' }]],
])(
  'checks a track high over a limit above ground while %s',
  async (_description, isOnline, expectedEntries) => {
    const phone = await createNewPilotPhone();
    phone.runtime.airspace.imports.addFile(buildDataset({ ceiling: '300 m AGL' }));
    phone.services.network.setOnline(isOnline);
    const start = { ...DEFAULT_TAKEOFF, altM: 2500 };
    const points = createStraightTrack({ start, durationMs: 5 * MINUTE_MS, speedKmh: 36 });

    const entries = await checkTrack(phone.runtime, createRegion(phone).index, points);

    expect(entries).toMatchObject(expectedEntries);
  },
);
