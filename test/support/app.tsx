import { afterAll, afterEach } from '@jest/globals';
import { cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../apps/mobile/src/App';
import type { Services, ViewServices } from '../../apps/mobile/src/services';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';
import { FakeDialogHost, FakeDialogs } from '../../dev/fakes/FakeDialogs';
import { FakeMapView } from '../../dev/fakes/FakeMapView';
import { FakeQrScanner } from '../../dev/fakes/FakeQrScanner';
import { FakeTerrainView } from '../../dev/fakes/FakeTerrainView';
import { fakeViewCapture } from '../../dev/fakes/fakeViewCapture';
import { TestPhone } from './phone';
import { createPilot, type TestPilot } from './pilots';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { createTestEnvironment } from './testEnvironment';

let serverPromise: Promise<ServerProcess> | undefined;
const phones: TestPhone[] = [];

afterEach(() => {
  cleanup();
  phones.splice(0).forEach((phone) => phone.runtime.stop());
});

afterAll(async () => {
  const server = await serverPromise;
  await server?.kill();
  await server?.environment.destroy();
});

/** Returns this Jest test file's real server, with its own database and SMTP server. */
export function getServer(): Promise<ServerProcess> {
  serverPromise ??= createTestEnvironment().then(startServerProcess);
  return serverPromise;
}

/** Returns a phone that stops when the test ends. It is signed out unless a pilot is given. */
export async function createPhone(pilot?: TestPilot, server?: ServerProcess): Promise<TestPhone> {
  const phone = new TestPhone(server ?? (await getServer()));
  phones.push(phone);
  if (pilot) {
    await phone.signIn(pilot);
  }
  return phone;
}

/**
 * Renders the phone's own component tree; `screen` then refers to it. The chart library takes
 * seconds to load, so a test that looks inside a chart passes NativeChartView.
 */
export function renderApp(phone: TestPhone, views: Partial<ViewServices> = {}): void {
  const dialogs = new FakeDialogs();
  const services: Services = {
    ...phone.services,
    dialogs,
    qrScanner: new FakeQrScanner(),
    viewCapture: fakeViewCapture,
    ChartView: () => null,
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    TerrainView: FakeTerrainView,
    ...views,
  };
  render(
    <View>
      <App runtime={phone.runtime} services={services} />
      <FakeDialogHost dialogs={dialogs} />
    </View>,
  );
}

/** Opens the app on Home for a new pilot. */
export async function launchApp(
  views?: Partial<ViewServices>,
): Promise<{ pilot: TestPilot; phone: TestPhone }> {
  const pilot = await createPilot(await getServer());
  const phone = await createPhone(pilot);
  renderApp(phone, views);
  return { pilot, phone };
}

/** Waits for an enabled control and presses it. */
export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(tabName: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(`${tabName} tab`));
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitForTextRemoval(text: string | RegExp): Promise<void> {
  await waitFor(() => {
    if (screen.queryByText(text)) {
      throw new Error(`Expected ${text} to be removed from the screen`);
    }
  });
}
