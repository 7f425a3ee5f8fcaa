import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStraightTrack } from '../../../../../dev/simulator';
import { getServer, pressButton, waitForTextRemoval } from '../../../../../test/support/app';
import { createFlight } from '../../../../../test/support/flights';
import { createPilot } from '../../../../../test/support/pilots';
import { createClimbingTrack, openFlightView } from '../../../../../test/support/replay';
import { getBounds } from '../maps/geometry';

const QUIXADA = { lat: -4.97, lon: -39.02, altM: 500 };

describe('full-screen map', () => {
  const findMap = () => screen.findByLabelText('Full-screen map of the flight');
  const REGION = { bounds: { west: 6, south: 45, east: 7, north: 46 } };

  test('draws the track on a blank grid with a notice when the style fails', async () => {
    await openFlightView('Map');
    const map = await findMap();

    fireEvent(map, 'regionChange', REGION);
    fireEvent(map, 'loadError', 'style');

    await screen.findByText(/Map unavailable/);
    expect(map.props.mapStyle.sources).toEqual({});
    expect(map.props.sources.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['grid', 'track']),
    );
  });

  test('shows a grid and a notice where the server has no map', async () => {
    await openFlightView('Map');
    const map = await findMap();

    fireEvent(map, 'regionChange', { bounds: getBounds([QUIXADA]), center: QUIXADA, zoom: 12 });

    await screen.findByText('No map of this area');
    expect(map.props.sources.map(({ id }) => id)).toContain('grid');
  });

  test("keeps the server's style offline, so that saved tiles still show", async () => {
    const { phone } = await openFlightView('Map');
    const map = await findMap();

    phone.services.network.setOnline(false);

    await screen.findByText(/Map unavailable/);
    expect(map.props.mapStyle).toMatch(/\/maps\/styles\/light$/);
  });

  test("returns to the server's style when the network does", async () => {
    const { phone } = await openFlightView('Map');
    const map = await findMap();
    phone.services.network.setOnline(false);
    fireEvent(map, 'loadError', 'style');
    await screen.findByText(/Map unavailable/);

    phone.services.network.setOnline(true);

    await waitForTextRemoval(/Map unavailable/);
    expect(map.props.mapStyle).toMatch(/\/maps\/styles\/light$/);
  });
});

describe('replay', () => {
  test('stays where it was paused', async () => {
    const { advanceTime } = await openFlightView('Replay');
    await pressButton('Play');
    advanceTime(6000);

    await pressButton('Pause');
    advanceTime(6000);
    await pressButton('Play');

    expect(await screen.findByText('13:05 local')).toBeTruthy();
  });

  test('continues from the same time at a new speed', async () => {
    const { advanceTime } = await openFlightView('Replay');
    await pressButton('Play');
    advanceTime(6000);

    await pressButton('10×', 'radio');
    advanceTime(6000);

    expect(await screen.findByText('13:06 local')).toBeTruthy();
  });

  test('plays again from the takeoff after the landing', async () => {
    const { advanceTime } = await openFlightView('Replay');
    await pressButton('Play');
    advanceTime(60_000);
    await screen.findByText('13:30 local');

    await pressButton('Play');

    expect(await screen.findByText('13:00 local')).toBeTruthy();
  });

  test('moves to the time of the scrubber', async () => {
    await openFlightView('Replay');

    fireEvent(await screen.findByLabelText('Replay time'), 'valueChange', 1200);

    expect(await screen.findByLabelText('Altitude: 2,150 m')).toBeTruthy();
  });

  test('follows the pilot until a gesture moves the map', async () => {
    await openFlightView('Replay');
    await pressButton('Follow');
    const map = screen.getByLabelText('Replay map');
    expect(map.props.camera.center.lat).toBeCloseTo(45.8533, 4);

    fireEvent(map, 'gestureStart');

    expect(map.props.camera).toBeUndefined();
  });

  test("plays another pilot's flight on the same clock", async () => {
    const otherPilot = await createPilot(await getServer(), { displayName: 'Pilot A' });
    await createFlight(otherPilot, {
      points: createClimbingTrack('2026-05-02T11:25:00Z'),
      visibility: 'public',
    });
    const { advanceTime } = await openFlightView('Replay');
    await pressButton('Group');
    await pressButton('Add Pilot A');
    await screen.findByLabelText('Remove Pilot A');
    await pressButton('Done');

    await pressButton('Play');
    advanceTime(42_000);

    // 35 min after the first takeoff, the second pilot has climbed for 10 min.
    expect(await screen.findByText('Pilot A · 1,550 m')).toBeTruthy();
  });
});

describe('3D', () => {
  const findView = () => screen.findByTestId('terrain-view');

  test('receives the track once and one update per command, not per frame', async () => {
    const { advanceTime } = await openFlightView('Replay');
    await screen.findByLabelText('Replay map');
    await pressButton('3D');

    await pressButton('Play');
    advanceTime(6000);
    await screen.findByText('13:05 local');
    await pressButton('Pause');

    const { flightUpdates, playbackUpdates } = (await findView()).props;
    expect(flightUpdates).toHaveLength(1);
    expect(playbackUpdates.map(({ rate }) => rate)).toEqual([0, 50, 0]);
  });

  test('receives the track again after its web view restarts', async () => {
    await openFlightView('3D');
    const view = await findView();
    await waitFor(() => expect(view.props.flightUpdates).toHaveLength(1));

    fireEvent(view, 'ready');

    await waitFor(() => expect(view.props.flightUpdates).toHaveLength(2));
  });

  test('shows a grid and a notice when tiles fail', async () => {
    await openFlightView('3D');
    const view = await findView();

    fireEvent(view, 'loadError', 'tiles');

    await screen.findByText('Terrain unavailable');
    expect(view.props.sources.map(({ id }) => id)).toEqual(['grid']);
  });

  test('shows a notice where the server has no terrain', async () => {
    const points = createStraightTrack({ start: QUIXADA, durationMs: 600_000, speedKmh: 30 });

    await openFlightView('3D', points);

    expect(await screen.findByText('Terrain unavailable')).toBeTruthy();
  });

  test('points to the 2D map when the phone cannot start WebGL', async () => {
    await openFlightView('3D');

    fireEvent(await findView(), 'rendererError');

    expect(await screen.findByText('3D is not available')).toBeTruthy();
  });
});
