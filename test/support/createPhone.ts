import type { Flight, FlightFields } from '@flight-logger/contract';
import { onTestFinished } from 'vitest';

import { TestPhone } from './phone';
import { createPilot, type ServerUnderTest, type TestPilot } from './pilots';

/** Returns a signed-in phone that stops when the current Vitest test ends. */
export async function createPhone(server: ServerUnderTest, pilot: TestPilot): Promise<TestPhone> {
  const phone = new TestPhone(server);
  onTestFinished(() => phone.runtime.stop());
  await phone.signIn(pilot);
  return phone;
}

/** Returns a new pilot whose phone has saved a flight and uploaded it. */
export async function createPhoneWithFlight(
  server: ServerUnderTest,
  details?: Partial<FlightFields>,
): Promise<{ pilot: TestPilot; phone: TestPhone; flight: Flight }> {
  const pilot = await createPilot(server);
  const phone = await createPhone(server, pilot);
  const flight = await phone.saveFlight(details);
  await phone.account.synchronize();
  return { pilot, phone, flight };
}
