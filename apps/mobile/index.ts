import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/device';
import { createAppRuntime } from './src/runtime';

const services = createDeviceServices();
const runtime = createAppRuntime(services);

registerRootComponent(() => createElement(App, { runtime, services }));
