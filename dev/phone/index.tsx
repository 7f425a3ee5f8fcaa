import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '../../apps/mobile/src/App';
import { createDeviceServices } from '../../apps/mobile/src/device';
import { useIncomingFileUrls } from '../../apps/mobile/src/device/externalFiles';
import { createAppRuntime } from '../../apps/mobile/src/runtime';
import { FakeClock } from '../fakes/fakeClock';
import { FakeBarometer } from '../fakes/fakeFlightDevices';
import { FakeLocationSource } from '../fakes/fakeLocationSource';
import { TrackPlayer } from '../fakes/trackPlayer';
import { PlayerControls } from './PlayerControls';

// The clock is simulated too, so that it keeps up with a track that plays faster than real time.
const sensors = {
  barometer: new FakeBarometer(),
  clock: new FakeClock(),
  location: new FakeLocationSource(),
};
const services = { ...createDeviceServices(), ...sensors };
const runtime = createAppRuntime(services);
const player = new TrackPlayer(sensors);

function Root(): ReactNode {
  useIncomingFileUrls();
  return (
    <>
      <App runtime={runtime} services={services} />
      <PlayerControls player={player} externalFiles={services.externalFiles} />
    </>
  );
}

registerRootComponent(Root);
