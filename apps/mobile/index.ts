import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/device';
import { useIncomingFileUrls } from './src/device/externalFiles';
import { handleUncaughtErrors } from './src/device/uncaughtErrors';
import { createAppRuntime } from './src/runtime';

const services = createDeviceServices();
// This defines the location task, so it must run on a background launch too, where nothing renders.
const runtime = createAppRuntime(services);
handleUncaughtErrors(runtime);

function Root(): ReactNode {
  useIncomingFileUrls();
  return createElement(App, { runtime, services });
}

registerRootComponent(Root);
