import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigation } from './navigation/Navigation';
import type { AppRuntime } from './runtime';
import { RuntimeContext, ServicesContext } from './RuntimeContext';
import type { Services } from './services';

interface AppProps {
  runtime: AppRuntime;
  services: Services;
}

export function App({ runtime, services }: AppProps): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={services}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <Navigation />
        </SafeAreaProvider>
      </ServicesContext>
    </RuntimeContext>
  );
}
