import { getDestination, MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { act, screen } from '@testing-library/react-native';

import { playTrack } from '../../../../../dev/fakes/playTrack';
import { createStraightTrack } from '../../../../../dev/simulator';
import { DEFAULT_START_MS, DEFAULT_TAKEOFF } from '../../../../../dev/simulator/defaults';
import { buildDataset, loadServerAirspace } from '../../../../../test/support/airspace';
import {
  getServer,
  launchApp,
  openTab,
  pressButton,
  renderApp,
} from '../../../../../test/support/app';
import { createPilot } from '../../../../../test/support/pilots';
import { recordTrack } from '../../../../../test/support/recording';
import { createSite } from '../../../../../test/support/sites';

// Circles of 20 s in a west wind of 5 m/s, which end over the takeoff. The ground there is at 950 m.
const CIRCLES = Array.from({ length: 121 }, (_, index) => {
  const timeS = index - 120;
  const center = getDestination(DEFAULT_TAKEOFF, 32 + 5 * timeS, 90);
  const position = getDestination(center, 32, 270 + 18 * timeS);
  return { ...position, timeMs: DEFAULT_START_MS + timeS * SECOND_MS, gpsAltM: 2000 };
});
// Northwards at 10 m/s: it enters the zone at index 100 and leaves it at index 186.
const GLIDE = createStraightTrack({
  start: { ...DEFAULT_TAKEOFF, altM: 2000 },
  durationMs: 5 * MINUTE_MS,
  speedKmh: 36,
});

beforeAll(async () => {
  const server = await getServer();
  await loadServerAirspace(server, buildDataset({ north: 45.87 }));
  await createSite(await createPilot(server));
});

function flyPoints(phone, points) {
  return act(() => playTrack(phone.services, points));
}

async function startOfflineFlight() {
  const { phone } = await launchApp();
  await openTab('Explore');
  await pressButton(/Planfait/);
  await pressButton(/Download this area/);
  await pressButton('10.0 km', 'radio');
  await pressButton('Download');
  await screen.findByText(/^Downloaded/);

  screen.unmount();
  phone.services.network.setOnline(false);
  phone.restart();
  renderApp(phone);
  phone.services.clock.pauseTime();
  await recordTrack(phone, []);
  await flyPoints(phone, CIRCLES);
  return phone;
}

test('a flight through a downloaded area shows height, wind and airspace with no signal', async () => {
  const phone = await startOfflineFlight();
  expect(await screen.findByLabelText('Above ground: 1,050 m')).toBeVisible();
  expect(await screen.findByLabelText('Wind: W 18 km/h')).toBeVisible();
  expect(screen.getByText('1.0 km N · your level')).toBeVisible();

  await flyPoints(phone, GLIDE.slice(1, 70));
  expect(await screen.findByText('Nearing airspace')).toBeVisible();

  await flyPoints(phone, GLIDE.slice(70, 120));
  expect(await screen.findByText('Inside airspace')).toBeVisible();
  expect(phone.services.speech.spokenTexts).toContain('Inside airspace, exit south. Test CTR.');

  await flyPoints(phone, GLIDE.slice(120));
  expect(await screen.findByText('1.1 km S · your level')).toBeVisible();
});

test('a warning can be muted on the locked digits page', async () => {
  const phone = await startOfflineFlight();
  await pressButton('Digits');
  await pressButton('Lock');
  await flyPoints(phone, GLIDE.slice(1, 120));

  await pressButton('Mute Test CTR for 5 minutes');

  expect(screen.queryByText('Inside airspace')).toBeNull();
  expect(screen.getByText(/^Inside · Exit/)).toBeVisible();
});

describe('the list of offline areas', () => {
  async function addInterruptedArea() {
    const { phone } = await launchApp();
    phone.services.offlineMaps.onHalfway = jest.fn().mockRejectedValueOnce(new Error('Disk full'));
    await openTab('Profile');
    await pressButton('Offline areas');
    await pressButton('Add an area');
    await pressButton(/Planfait/);
    await pressButton('10.0 km', 'radio');
    await pressButton('Download');
    await screen.findByText('Interrupted, not complete');
  }

  test('resumes an interrupted download', async () => {
    await addInterruptedArea();

    await pressButton('Resume Planfait');

    expect(await screen.findByText('Downloaded · 9 MB')).toBeVisible();
  });

  test('says when an area reaches the edge of the airspace data', async () => {
    await addInterruptedArea();

    await pressButton('Resume Planfait');

    expect(await screen.findByText('Airspace data may not cover all of this')).toBeVisible();
  });

  test('deletes an area', async () => {
    await addInterruptedArea();

    await pressButton('Delete Planfait');
    await pressButton('Delete');

    expect(await screen.findByText('No offline areas')).toBeVisible();
  });
});
