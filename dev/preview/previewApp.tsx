import type { ReactNode } from 'react';

import { App } from '../../apps/mobile/src/App';
import { viewCapture } from '../../apps/mobile/src/device/viewCapture';
import TerrainPage from '../../apps/mobile/src/features/replay/dom/TerrainPage';
import { createAppRuntime, type AppRuntime } from '../../apps/mobile/src/runtime';
import type { Services } from '../../apps/mobile/src/services';
import type { KeyValueStore } from '../../apps/mobile/src/services/keyValueStore';
import { FakeDialogHost, FakeDialogs } from '../fakes/FakeDialogs';
import { FakeQrScanner } from '../fakes/FakeQrScanner';
import { FakeServices } from '../fakes/fakeServices';
import { browserExternalFiles, BrowserSystem } from './browserFiles';
import { BrowserMapView } from './BrowserMapView';
import { BrowserChartView, BrowserDateTimePicker } from './browserViews';

/** What the controls beside the frame and the browser tests act on. */
export interface PreviewHandle {
  fakes: FakeServices;
  runtime: AppRuntime;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}

const DEFAULT_SERVER_URL = `http://${location.hostname}:3000`;

const browserStore: KeyValueStore = {
  getItem: (key) => localStorage.getItem(key) ?? undefined,
  setItem: (key, value) => localStorage.setItem(key, value),
  deleteItem: (key) => localStorage.removeItem(key),
  getKeys: () => Object.keys(localStorage),
};

export function createPreviewApp(): ReactNode {
  const serverUrl = new URLSearchParams(location.search).get('server') ?? DEFAULT_SERVER_URL;
  const fakes = new FakeServices(serverUrl, {
    fetch: (url, init) => fetch(url, init),
    createSocket: (url) => new WebSocket(url),
  });
  const dialogs = new FakeDialogs();
  const services: Services = {
    ...fakes,
    dialogs,
    qrScanner: new FakeQrScanner(),
    externalFiles: browserExternalFiles,
    keyValueStore: browserStore,
    secureStore: browserStore,
    system: new BrowserSystem(fakes.fileStore),
    // react-native-view-shot supports browsers, so the preview runs the phone's adapter.
    viewCapture,
    ChartView: BrowserChartView,
    DateTimePicker: BrowserDateTimePicker,
    MapView: BrowserMapView,
    TerrainView: TerrainPage,
  };
  const runtime = createAppRuntime(services);
  window.preview = { fakes, runtime };
  return (
    <>
      <App runtime={runtime} services={services} />
      <FakeDialogHost dialogs={dialogs} />
    </>
  );
}
