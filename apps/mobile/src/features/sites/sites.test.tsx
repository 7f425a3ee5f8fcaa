import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  getServer,
  launchApp,
  openTab,
  pressButton,
  waitForTextRemoval,
} from '../../../../../test/support/app';
import { createFlight } from '../../../../../test/support/flights';
import { createPilot } from '../../../../../test/support/pilots';
import { createSite } from '../../../../../test/support/sites';

let planfait;

beforeAll(async () => {
  const creator = await createPilot(await getServer(), { displayName: 'Pilot A' });
  planfait = await createSite(creator, { notes: 'Land at the lake.' });
  await createSite(creator, { name: 'Saint-André', lat: 43.97, lon: 6.48 });
  await createFlight(creator, { visibility: 'public' });
});

async function openExplore() {
  const { phone } = await launchApp();
  phone.services.location.access = 'denied';
  await openTab('Explore');
  return phone;
}

async function submitSite(name, position) {
  await pressButton('Add a takeoff');
  await enterText('Name', name);
  await pressButton(/^Position/);
  fireEvent(screen.getByLabelText('Map for the position'), 'press', { position, features: [] });
  await pressButton('Done');
  await pressButton('Save');
}

test('search works without location permission', async () => {
  await openExplore();

  await enterText('Search takeoffs', 'ANDRE');

  expect(await screen.findByText('Saint-André')).toBeVisible();
  expect(screen.queryByText('Planfait')).toBeNull();
});

test("Near me shows distances from the phone's position", async () => {
  const phone = await openExplore();
  await screen.findByText('Planfait');
  Object.assign(phone.services.location, { access: 'granted', position: { lat: 44, lon: 6.48 } });

  await pressButton('Near me');

  expect(await screen.findByText('3.3 km')).toBeVisible();
});

test('pressing a cluster zooms in on it', async () => {
  await openExplore();
  await pressButton('Show map');
  const region = { bounds: { west: -180, south: -85, east: 180, north: 85 }, zoom: 1 };
  await createSite(await createPilot(await getServer()), { name: 'Semnoz', lat: 45.8, lon: 6.1 });
  fireEvent(screen.getByLabelText('Map of takeoffs'), 'regionChange', region);

  await pressButton(/Zoom in on \d takeoffs/);

  expect(screen.getByLabelText('Map of takeoffs').props.camera.zoom).toBe(3);
});

test('a site marks the hours whose wind direction matches', async () => {
  await openExplore();
  await pressButton('Planfait');

  await pressButton('Tomorrow', 'radio');

  expect(screen.getByLabelText(/^11:00, from SE, wind 6 km\/h/)).toBeVisible();
  expect(screen.getByLabelText(/^12:00, from SW, direction matches, wind 9 km\/h/)).toBeVisible();
});

test("the forecast shows wind in the pilot's speed unit", async () => {
  const phone = await openExplore();
  act(() => phone.account.data.settings.update({ speedUnit: 'kt' }));
  await pressButton('Planfait');

  await pressButton('Tomorrow', 'radio');

  expect(screen.getByLabelText(/^12:00, .* wind 5 kt, gusts 8 kt/)).toBeVisible();
});

test("a site lists another pilot's public flight", async () => {
  await openExplore();

  await pressButton('Planfait');

  expect(await screen.findByText(/Pilot A/)).toBeVisible();
});

test('offline, a cached site opens with "Forecast unavailable"', async () => {
  const { phone } = await launchApp();
  await act(() => phone.account.sites.loadNear(planfait));
  act(() => phone.services.network.setOnline(false));

  await openTab('Explore');
  await pressButton('Planfait');

  expect(await screen.findByText('Forecast unavailable')).toBeVisible();
  expect(screen.getByText('Land at the lake.')).toBeVisible();
});

test('an added site opens as pending', async () => {
  await openExplore();

  await submitSite('New hill', { lat: -33, lon: 18 });

  expect(await screen.findByText(/Waiting for 2 more pilots/)).toBeVisible();
});

test('adding a site beside another one warns of a duplicate', async () => {
  await openExplore();

  await submitSite('Talloires', { lat: 45.8541, lon: 6.2229 });

  expect(await screen.findByText('Planfait is only 111 m away.')).toBeVisible();
});

test('confirming a site counts once', async () => {
  await openExplore();
  await pressButton('Saint-André');

  await pressButton('Confirm takeoff');

  expect(await screen.findByText(/Waiting for 1 more pilot /)).toBeVisible();
  expect(screen.queryByText('Confirm takeoff')).toBeNull();
});

test('the profile form saves a home site', async () => {
  const { phone } = await launchApp();
  await pressButton('Set up your profile');
  await enterText('Name', 'Pilot B');

  await pressButton('Home site: Choose');
  await pressButton('Planfait');
  await pressButton('Save');

  await waitForTextRemoval('Save');
  expect(phone.account.data.profile.get().homeSiteId).toBe(planfait.id);
});

test('a typed place replaces a site that arrived while the form was open', async () => {
  const { phone } = await launchApp();
  const { flights } = phone.account.data;
  const { id } = await act(() => phone.saveFlight());
  await pressButton('Flight');
  await pressButton(/^Edit/);
  act(() => flights.update(id, { siteId: planfait.id, siteName: 'Planfait' }));

  await pressButton('Takeoff site: Choose');
  await enterText('Takeoff name', 'Upper meadow');
  await pressButton('Use “Upper meadow”');
  await pressButton('Save');

  await waitForTextRemoval('Save');
  expect(flights.get(id)).toMatchObject({ siteId: null, siteName: 'Upper meadow' });
});
