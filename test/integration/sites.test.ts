import { DAY_MS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { addTurnpoint, EMPTY_TASK } from '../../apps/mobile/src/features/plans/taskEdits';
import { createPhone } from '../support/createPhone';
import { createPilot } from '../support/pilots';
import { createSite } from '../support/sites';
import { createTestServer } from '../support/testServer';

const ANNECY = { west: 6.1, south: 45.7, east: 6.3, north: 45.9 };
const FLIGHT = { takeoffLat: 45.855, takeoffLon: 6.223 };

const server = await createTestServer();
const creator = await createPilot(server);
const planfait = await createSite(creator);

async function createNewPilotPhone() {
  return createPhone(server, await createPilot(server));
}

test('the sites around the home site are available offline after a restart', async () => {
  const homeSite = await createSite(creator, { name: 'Salève', lat: 46.14, lon: 6.18 });
  const phone = await createNewPilotPhone();
  phone.account.data.profile.update({ homeSiteId: homeSite.id });
  await expect.poll(() => phone.account.sites.findSite(planfait.id)).toBeDefined();

  phone.services.network.setOnline(false);
  phone.restart();

  expect(phone.account.sites.findSite(planfait.id).name).toBe('Planfait');
});

test("the sites near a plan's turnpoints are downloaded when the signal returns", async () => {
  const phone = await createNewPilotPhone();
  const task = [
    { lat: 46.1, lon: 6.5 },
    { lat: 46.5, lon: 6.5 },
  ].reduce(addTurnpoint, EMPTY_TASK);
  phone.services.network.setOnline(false);
  phone.account.data.plans.createPlan({ name: 'North', date: null, published: false }, task);
  await expect.poll(() => phone.account.sites.refreshTask.status.getState().error).toBeDefined();

  phone.services.network.setOnline(true);

  await expect.poll(() => phone.account.sites.findSite(planfait.id)).toBeDefined();
});

test('the sites of a kept area are downloaded', async () => {
  const { sites } = (await createNewPilotPhone()).account;

  await sites.keepArea('annecy', ANNECY);

  expect(sites.findSite(planfait.id)).toBeDefined();
});

test('a site on the edge between two cells is listed once', async () => {
  await createSite(creator, { lat: 10, lon: 10.5 });
  const { sites } = (await createNewPilotPhone()).account;

  await sites.loadNear({ lat: 10, lon: 10.5 });

  expect(sites.cells.getAllSites()).toHaveLength(1);
});

test('the sites of a released area are removed after 90 days', async () => {
  const { account, services } = await createNewPilotPhone();
  await account.sites.keepArea('annecy', ANNECY);
  account.sites.releaseArea('annecy');

  services.clock.advanceTime(91 * DAY_MS);
  await account.sites.refreshTask.run();

  expect(account.sites.findSite(planfait.id)).toBeUndefined();
});

test("a flight's takeoff is found in the cache", async () => {
  const { sites } = (await createPhone(server, creator)).account;

  await sites.loadNear(planfait);

  expect(sites.getTakeoffSite(FLIGHT)).toEqual({ siteId: planfait.id, siteName: 'Planfait' });
});

test('offline with an empty cache, a flight gets no site and no error', async () => {
  const { account, services } = await createPhone(server, creator);
  services.network.setOnline(false);

  await account.sites.loadNear(planfait);

  expect(account.sites.getTakeoffSite(FLIGHT)).toEqual({ siteId: null, siteName: '' });
});
