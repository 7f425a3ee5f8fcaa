import { encodeTerrainTile, getTerrainTile, getTerrainTilePositions } from '@flight-logger/core';
import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Path, Text as SvgText } from 'react-native-svg';

import { simulateFlight } from '../../../../../dev/simulator';
import { createPhone, getServer, pressButton, renderApp } from '../../../../../test/support/app';
import {
  layOutChart,
  openFlightDetail,
  startChartTouch,
} from '../../../../../test/support/debrief';
import { createPilot } from '../../../../../test/support/pilots';
import { createClimbingTrack } from '../../../../../test/support/replay';
import { NativeChartView } from '../../device/NativeChartView';
import { LIGHT_THEME } from '../../ui/theme';

const THERMAL_TRACK = simulateFlight({
  seed: 1,
  profile: 'downwind',
  wind: { speedKmh: 20, fromDeg: 270 },
}).points.slice(0, 1800);

function getMapProps() {
  return screen.getByLabelText('Map of the flight').props;
}

function isScrollLocked() {
  return screen.UNSAFE_getAllByType(ScrollView).some(({ props }) => props.scrollEnabled === false);
}

describe("with the phone's chart renderer", () => {
  async function findSvgProps(elementType) {
    await openFlightDetail({ isOnline: false, views: { ChartView: NativeChartView } });
    await layOutChart();
    const chart = within(screen.getByRole('img', { name: 'Altitude chart' }));
    const elements = await waitFor(() => chart.UNSAFE_getAllByType(elementType));
    return elements.map(({ props }) => props);
  }

  test('the axes show round altitudes and local times', async () => {
    const labels = (await findSvgProps(SvgText)).map(({ children }) => children);

    expect(labels.join(' ')).toBe('1,000 1,500 2,000 2,500 13:00 13:10 13:20 13:30');
  });

  test('a steady climb is drawn from the bottom left to the top right of the plot', async () => {
    const paths = await findSvgProps(Path);

    const line = paths.find(({ stroke }) => stroke === LIGHT_THEME.colors.accent);
    expect(line.d).toMatch(/^M42 113\.9.*L342 12\.\d+$/);
  });
});

test('offline, the altitude chart shows the terrain that is stored on the phone', async () => {
  const ChartView = jest.fn(() => null);
  const points = createClimbingTrack();
  const tile = getTerrainTile(points[0]);
  const phone = await createPhone(await createPilot(await getServer()));
  const elevationsM = getTerrainTilePositions(tile).map(() => 640);
  phone.runtime.terrain.writeTile(tile, encodeTerrainTile(elevationsM));
  phone.services.network.setOnline(false);
  await phone.saveFlight({ siteName: 'Planfait' }, points);
  renderApp(phone, { ChartView });

  await pressButton(/Planfait/);
  await layOutChart();

  await waitFor(() => {
    const [terrainSeries] = ChartView.mock.lastCall[0].option.series;
    expect(terrainSeries.data[0]).toEqual([points[0].timeMs, 640]);
  });
});

describe('the map', () => {
  test('does not scroll away with the chart', async () => {
    await openFlightDetail();
    await screen.findByLabelText('Map of the flight');

    const enclosingScrollViews = screen
      .UNSAFE_getAllByType(ScrollView)
      .filter((scrollView) => within(scrollView).queryByLabelText('Map of the flight'));

    expect(enclosingScrollViews).toHaveLength(0);
  });

  test('stays where the pilot moved it while the cursor moves', async () => {
    await openFlightDetail();
    await layOutChart();
    fireEvent(screen.getByLabelText('Map of the flight'), 'gestureStart');

    await startChartTouch(60, 142);

    expect(getMapProps().camera).toBeUndefined();
  });

  test('returns to the whole flight with Show all', async () => {
    await openFlightDetail();
    await layOutChart();
    const initialCamera = getMapProps().camera;
    fireEvent(screen.getByLabelText('Map of the flight'), 'gestureStart');

    await pressButton('Show all');

    expect(getMapProps().camera.bounds).toEqual(initialCamera.bounds);
  });
});

describe('the cursor', () => {
  test('shows the values under a drag', async () => {
    await openFlightDetail();

    await startChartTouch(60, 142);

    expect(screen.getByText('13:10 · 1,550 m · 36 km/h · +1.0 m/s')).toBeOnTheScreen();
  });

  test('moves a marker on the map', async () => {
    await openFlightDetail();

    await startChartTouch(60, 142);

    expect(getMapProps().markers[0].position.lat).toBeCloseTo(45.9073, 3);
  });

  test('stays at its time on another chart', async () => {
    await openFlightDetail();
    const endTouch = await startChartTouch(142, 142);
    endTouch();

    await pressButton('Vario', 'radio');

    expect(screen.getByRole('img', { name: 'Vario chart' })).toBeOnTheScreen();
    expect(screen.getByText(/^13:10 · /)).toBeOnTheScreen();
  });

  test('moves without rendering the chart again', async () => {
    const ChartView = jest.fn(() => null);
    await openFlightDetail({ isOnline: false, views: { ChartView } });
    await startChartTouch(60, 100);
    ChartView.mockClear();

    await startChartTouch(100, 300);

    expect(ChartView).not.toHaveBeenCalled();
  });

  test('locks scrolling only until the drag ends', async () => {
    await openFlightDetail();
    const endTouch = await startChartTouch(60, 142);
    expect(isScrollLocked()).toBe(true);

    endTouch();

    expect(isScrollLocked()).toBe(false);
  });

  test('leaves a vertical swipe to the scroll view', async () => {
    await openFlightDetail();

    await startChartTouch(60, 64, 40);

    expect(isScrollLocked()).toBe(false);
    expect(getMapProps().markers).toEqual([]);
  });

  test('moves with a screen reader', async () => {
    await openFlightDetail();
    const event = { nativeEvent: { actionName: 'increment' } };

    fireEvent(await screen.findByLabelText('Chart cursor'), 'accessibilityAction', event);

    expect(screen.getByLabelText('Chart cursor')).toHaveAccessibilityValue({ text: /995 m/ });
  });
});

describe('thermals and glides', () => {
  async function openPhases(fixIntervalS = 1) {
    await openFlightDetail({
      points: THERMAL_TRACK.filter((_, index) => index % fixIntervalS === 0),
    });
    await pressButton(/Thermals and glides/);
  }

  async function findThermalRow() {
    return (await screen.findAllByRole('button', { name: 'Thermal' }))[0];
  }

  test('a thermal shows its gain, climb and wind', async () => {
    await openPhases();

    expect(await findThermalRow()).toHaveTextContent(/\+[\d,]+ m\+\d\.\d m\/s20 km\/hfrom W$/);
  });

  test('a tap on a row zooms the map to it', async () => {
    await openPhases();
    const row = await findThermalRow();
    const flightBounds = getMapProps().camera.bounds;

    fireEvent.press(row);

    const { east, west } = getMapProps().camera.bounds;
    expect(east - west).toBeLessThan((flightBounds.east - flightBounds.west) / 2);
  });

  test('a tap on a row brings back a map that the pilot has moved', async () => {
    await openPhases();
    const row = await findThermalRow();
    fireEvent(screen.getByLabelText('Map of the flight'), 'gestureStart');

    fireEvent.press(row);

    expect(getMapProps().camera).toHaveProperty('bounds');
  });

  test('a tap on a row marks it on the chart', async () => {
    await openPhases();

    fireEvent.press(await findThermalRow());

    expect(screen.getByTestId('chart-selection')).toBeOnTheScreen();
  });

  test('fixes 10 s apart give the reason for the missing wind', async () => {
    await openPhases(10);

    expect(await screen.findByText(/^No wind is shown/)).toBeOnTheScreen();
  });

  test('fixes 30 s apart give the reason for the empty table', async () => {
    await openPhases(30);

    expect(await screen.findByText(/over 15 seconds apart/)).toBeOnTheScreen();
  });
});

describe('correcting takeoff and landing', () => {
  async function saveDrag(fromX, toX) {
    await pressButton('Correct takeoff and landing');
    await screen.findByRole('button', { name: 'Save' });
    const endTouch = await startChartTouch(fromX, toX);
    endTouch();
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Correct takeoff and landing' });
  }

  test('updates the statistics while offline', async () => {
    await openFlightDetail({ isOnline: false });

    await saveDrag(340, 242);

    expect(screen.getByLabelText('Total distance: 12.0 km')).toBeOnTheScreen();
  });

  test('sends the times to the server', async () => {
    const { pilot, phone, flightId } = await openFlightDetail();

    await saveDrag(44, 242);
    await phone.account.synchronize();

    expect((await pilot.client.get(`/flights/${flightId}`)).body).toMatchObject({
      startAt: '2026-05-02T11:20:00.000Z',
      endAt: '2026-05-02T11:30:00.000Z',
    });
  });

  test('restores a part that was cut off', async () => {
    await openFlightDetail();
    await saveDrag(340, 242);

    await saveDrag(242, 356);

    expect(screen.getByLabelText('Airtime: 30 min')).toBeOnTheScreen();
  });

  test('a step button moves the time by 5 s', async () => {
    await openFlightDetail();
    await pressButton('Correct takeoff and landing');

    await pressButton('Landing earlier');

    expect(screen.getByText('Landing 13:29:55')).toBeOnTheScreen();
  });
});
