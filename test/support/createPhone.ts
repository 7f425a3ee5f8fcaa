import { onTestFinished } from 'vitest';

import { TestPhone } from './phone';
import type { ServerUnderTest, TestPilot } from './pilots';

/** Returns a signed-in phone that stops when the current Vitest test ends. */
export async function createPhone(server: ServerUnderTest, pilot: TestPilot): Promise<TestPhone> {
  const phone = new TestPhone(server);
  onTestFinished(() => phone.runtime.stop());
  await phone.signIn(pilot);
  return phone;
}
