import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { MINUTE_MS } from '@flight-logger/core';

import type { FakeClock } from '../../../dev/fakes/fakeClock';
import { createRandom } from '../../../dev/simulator/random';
import { TestPhone } from '../phone';
import { createPilot, signInPilot, type ServerUnderTest } from '../pilots';
import { FaultyTransport } from './faultyTransport';
import { LogbookModel, type Discrepancies } from './logbookModel';
import { pickItem, runRandomOperation } from './operations';
import { restartApp } from './restartApp';

const PHONE_COUNT = 3;
// Access tokens therefore expire every 15 operations.
const OPERATION_INTERVAL_MS = MINUTE_MS;

interface SimulationResult extends Discrepancies {
  flightCount: number;
  /** Why a phone's last sync failed, which explains any discrepancy. */
  syncErrors: string[];
  faultCounts: FaultyTransport['faultCounts'];
}

/** No request is on its way when time jumps, since that would look like a minute of latency. */
async function advanceClocks(clocks: FakeClock[], transport: FaultyTransport): Promise<void> {
  await yieldToEventLoop();
  while (transport.hasRequestInProgress()) {
    await transport.waitForCurrentRequests();
  }
  clocks.forEach((clock) => clock.advanceTime(OPERATION_INTERVAL_MS));
}

/** In the first round every phone sends its changes, and in the second it receives the others'. */
async function synchronizeAll(phones: TestPhone[], transport: FaultyTransport): Promise<void> {
  transport.isReliable = true;
  transport.deliverDelayedResponses();
  phones.forEach((phone) => phone.services.network.setOnline(true));
  for (const phone of [...phones, ...phones]) {
    await phone.account.synchronize();
  }
}

/**
 * Runs random operations on three phones of one pilot, and compares the outcome with a model.
 * The seed fixes the random choices; the order of concurrent requests varies between runs.
 */
export async function simulateSync(
  server: ServerUnderTest & { clock: FakeClock },
  { seed, operationCount }: { seed: number; operationCount: number },
): Promise<SimulationResult> {
  const pilot = await createPilot(server);
  const phones = Array.from({ length: PHONE_COUNT }, () => new TestPhone(server));
  const transport = new FaultyTransport(phones[0].services.network.transport, createRandom(-seed));
  const clocks = [server.clock, ...phones.map((phone) => phone.services.clock)];
  const random = createRandom(seed);
  const model = new LogbookModel();
  try {
    for (const phone of phones) {
      restartApp(phone);
      await phone.signIn(pilot);
      phone.services.network.transport = transport;
    }
    for (let operationIndex = 0; operationIndex < operationCount; operationIndex++) {
      await advanceClocks(clocks, transport);
      const phone = pickItem(random, phones);
      await runRandomOperation({ phone, model, transport, random, operationIndex });
    }
    await synchronizeAll(phones, transport);

    const { client } = await signInPilot(server, pilot);
    const discrepancies = await model.findDiscrepancies(phones, async (id) =>
      String((await client.get(`/flights/${id}/file`)).bytes),
    );
    const { faultCounts } = transport;
    const syncErrors = phones
      .flatMap(({ account }) => [account.sync.task, account.tracks.uploadTask])
      .flatMap((task) => task.status.getState().error ?? [])
      .map(String);
    return { ...discrepancies, flightCount: model.flightById.size, syncErrors, faultCounts };
  } finally {
    phones.forEach((phone) => phone.runtime.stop());
  }
}
