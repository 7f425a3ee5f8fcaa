import { MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createExternalFile } from '../../../../../dev/fakes/fakeExternalFiles';
import { playTrack } from '../../../../../dev/fakes/playTrack';
import { createStraightTrack } from '../../../../../dev/simulator';
import { buildDataset, formatZone, loadServerAirspace } from '../../../../../test/support/airspace';
import {
  createPhone,
  enterText,
  getServer,
  launchApp,
  openTab,
  pressButton,
  renderApp,
} from '../../../../../test/support/app';
import { createFlight } from '../../../../../test/support/flights';
import { createPilot } from '../../../../../test/support/pilots';
import { recordTrack } from '../../../../../test/support/recording';
import { createSite } from '../../../../../test/support/sites';

beforeAll(async () => {
  const server = await getServer();
  await loadServerAirspace(server, buildDataset({}));
  const otherPilot = await createPilot(server, { displayName: 'Pilot A' });
  await createSite(otherPilot);
  await createFlight(otherPilot, { visibility: 'public' });
});

async function tapMap(lat, lon) {
  fireEvent(await screen.findByLabelText('Task map'), 'press', {
    position: { lat, lon },
    features: [],
  });
}

async function drawRoute(lon = 6.2) {
  await pressButton('Plan');
  await tapMap(45.8, lon);
  await tapMap(45.9, lon);
}

function getDrawnAirspace() {
  const { sources } = screen.getByLabelText('Task map', { includeHiddenElements: true }).props;
  return sources.find(({ id }) => id === 'airspace').data.features;
}

async function pickFile(text) {
  const { phone } = await launchApp();
  phone.services.externalFiles.selectedFiles = [createExternalFile('Comp.txt', text)];
  await openTab('Profile');
  await pressButton('Airspace');
  await pressButton('Import an OpenAir file');
}

describe('the planner', () => {
  test("lists what a route crosses, with the data's date", async () => {
    await launchApp();
    await drawRoute();

    await pressButton(/Crosses 1 airspace/);

    expect(screen.getByText('GND – 3,048 m AMSL')).toBeVisible();
    expect(screen.getByText('Data: Testland, 16 Apr 2026. NOTAMs are not included.')).toBeVisible();
  });

  test('shows details on a tap while inspecting', async () => {
    await launchApp();
    await drawRoute();
    await screen.findByText('Crosses 1 airspace');
    await pressButton('Inspect airspace');

    await tapMap(45.9, 6.3);

    expect(screen.getByText('Controlled, class D')).toBeVisible();
  });

  test('hides a category from the map', async () => {
    await launchApp();
    await drawRoute();
    await pressButton(/Crosses 1 airspace/);
    expect(getDrawnAirspace()).not.toEqual([]);

    await act(async () => fireEvent(screen.getByLabelText('Controlled'), 'valueChange', false));

    expect(getDrawnAirspace()).toEqual([]);
  });

  test('counts a crossing that the filters hide', async () => {
    const { phone } = await launchApp();
    phone.runtime.airspace.preferences.setState({ mapCategories: [], warningCategories: [] });

    await drawRoute();

    expect(await screen.findByText('Crosses 1 airspace · 1 hidden by filters')).toBeVisible();
  });

  test("does not pass a route that has only a neighbour's data in its cell", async () => {
    await launchApp();

    await drawRoute(6.55);

    expect(await screen.findByText('Airspace data may not cover all of this')).toBeVisible();
    expect(screen.getByText('Airspace not fully checked')).toBeVisible();
  });

  test.each([
    [true, 'No airspace data here'],
    [false, 'Airspace here is not fully downloaded'],
  ])('says why a route was not checked when isOnline is %s', async (isOnline, expectedText) => {
    const { phone } = await launchApp();
    act(() => phone.services.network.setOnline(isOnline));

    await drawRoute(9.5);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.getByText('Airspace not fully checked')).toBeVisible();
  });

  test('offers the area of a saved plan', async () => {
    await launchApp();
    await drawRoute();
    await pressButton('Save plan');
    await pressButton('Save');

    await pressButton(/Download this area/);

    expect(await screen.findByText(/^About \d+ MB$/)).toBeVisible();
  });
});

describe('Flight detail', () => {
  test('lists what an own track entered', async () => {
    const pilot = await createPilot(await getServer());
    await createFlight(pilot, { visibility: 'private' });
    renderApp(await createPhone(pilot));
    await pressButton(/5\.0.km/);

    await pressButton(/1 entered/);

    expect(screen.getByText('13:02–13:10 inside')).toBeVisible();
  });

  test("has no airspace row for another pilot's flight", async () => {
    await launchApp();
    await openTab('Explore');
    await pressButton(/Planfait/);

    await pressButton(/Pilot A/);

    await screen.findByText('Thermals and glides');
    expect(screen.queryByText('Airspace')).toBeNull();
  });
});

describe('an OpenAir import', () => {
  test('names the line of a block that is left out', async () => {
    await pickFile(formatZone() + formatZone({ name: 'Bad', floor: 'low' }));

    expect(await screen.findByText('Line 11: Bad')).toBeVisible();
  });

  test("requires the data's date", async () => {
    await pickFile(formatZone());

    await pressButton('Import');

    expect(await screen.findByText('Set the day on which the file was published.')).toBeVisible();
  });

  test('lists the file with its date', async () => {
    await pickFile(formatZone());
    await pressButton('Set date');
    await enterText('Date of the data', '2026-03-19');

    await pressButton('Import');

    expect(await screen.findByText('1 airspace · 19 Mar 2026')).toBeVisible();
  });

  test('rejects another format', async () => {
    await pickFile('<kml/>');

    expect(await screen.findByText(/not an OpenAir file/)).toBeVisible();
  });
});

describe('the flight computer', () => {
  async function recordOffline(...datasets) {
    const { phone } = await launchApp();
    datasets.forEach((dataset) => phone.runtime.airspace.imports.addFile(dataset));
    act(() => phone.services.network.setOnline(false));
    phone.services.clock.pauseTime();
    await recordTrack(phone, []);
    const points = createStraightTrack({ durationMs: MINUTE_MS, speedKmh: 36 });
    await act(() => playTrack(phone.services, points));
    return phone;
  }

  test('says that it has no airspace or terrain data', async () => {
    await recordOffline();

    expect(
      screen.getByLabelText('Airspace: No airspace data here. No terrain or NOTAM data'),
    ).toBeVisible();
  });

  test('names its source at the edge of the data', async () => {
    await recordOffline(buildDataset({ east: 6.15 }));

    expect(screen.getByText('Airspace data may end here · Testland only')).toBeVisible();
  });

  test('shows an approach to one airspace while inside another', async () => {
    await recordOffline(buildDataset({ south: 45.8 }, { name: 'Test TMA' }));

    expect(screen.getByText('+ 405 m N · your level: Test TMA')).toBeVisible();
  });

  test('leaves its warning over the tabs when it is closed', async () => {
    await recordOffline(buildDataset({}));

    await pressButton('Leave and keep recording');

    expect(screen.getByRole('button', { name: 'Mute Test CTR for 5 minutes' })).toBeVisible();
  });

  test('withdraws its airspace readout when GPS is lost', async () => {
    const phone = await recordOffline();

    phone.services.clock.advanceTime(6 * SECOND_MS);

    expect(await screen.findByText('No airspace check without GPS')).toBeVisible();
  });
});
