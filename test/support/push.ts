import type { FakePushSender } from '../../dev/fakes/fakePushSender';
import { requireSuccess } from './httpClient';
import type { TestPilot } from './pilots';

export function getPushToken(pilot: TestPilot): string {
  return `ExponentPushToken[${pilot.id}]`;
}

export async function registerPushTokens(...pilots: TestPilot[]): Promise<void> {
  for (const pilot of pilots) {
    requireSuccess(await pilot.client.put('/push-token', { token: getPushToken(pilot) }));
  }
}

export function getPushTitles(pushSender: FakePushSender, pilot: TestPilot): unknown[] {
  return pushSender.messages
    .filter(({ to }) => to === getPushToken(pilot))
    .map(({ title }) => title);
}
