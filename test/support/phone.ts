import { WebSocket as NodeWebSocket } from 'ws';

import type { Account } from '../../apps/mobile/src/account';
import { createFlightDraft, saveFlight } from '../../apps/mobile/src/features/flights/flightDraft';
import { createAppRuntime, type AppRuntime } from '../../apps/mobile/src/runtime';
import type { Flight, FlightFields } from '@flight-logger/contract';
import { formatIgc, type TrackPoint } from '@flight-logger/core';
import { FakeServices } from '../../dev/fakes/fakeServices';
import { createDefaultTrack } from './flights';
import { nodeFetch } from './nodeFetch';
import { signInPilot, type ServerUnderTest, type TestPilot } from './pilots';

/** The app's runtime on fake device services and a real network, with nothing rendered. */
export class TestPhone {
  readonly services: FakeServices;
  runtime: AppRuntime;

  constructor(private readonly server: ServerUnderTest) {
    this.services = new FakeServices(server.url, {
      fetch: nodeFetch,
      // ws implements the part of the standard interface that the app uses.
      createSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
    });
    this.runtime = createAppRuntime(this.services);
  }

  get account(): Account {
    const account = this.runtime.getAccount();
    if (!account) {
      throw new Error('No pilot is signed in on this phone');
    }
    return account;
  }

  /** Starts a session of this phone's own and waits for the first sync. */
  async signIn(pilot: TestPilot): Promise<void> {
    const { email, tokens } = await signInPilot(this.server, pilot);
    this.runtime.session.signIn(email, tokens);
    await this.account.synchronize();
  }

  /** Saves a flight on the phone, as an import would. */
  async saveFlight(
    details: Partial<FlightFields> = {},
    points: TrackPoint[] = createDefaultTrack(),
  ): Promise<Flight> {
    const timeRange = { startMs: points[0].timeMs, endMs: points[points.length - 1].timeMs };
    const draft = await createFlightDraft(points, timeRange);
    const bytes = new TextEncoder().encode(formatIgc(points));
    return saveFlight(this.services, this.account.data, { draft, bytes, source: 'igc', details });
  }

  /** Drops everything in memory and starts again from storage. */
  restart(): void {
    this.runtime.stop();
    this.runtime = createAppRuntime(this.services);
  }
}
