import { formatInstant, HOUR_MS } from '@flight-logger/core';

import type { ServerContext } from '../../apps/server/src/context';
import { pairTracker } from '../../apps/server/src/features/trackers/pairing';
import { updateTracker } from '../../apps/server/src/features/trackers/queries';

export async function seedTrackers(context: ServerContext, pilotId: string): Promise<void> {
  const inReach = await pairTracker(context, pilotId, {
    type: 'inreach',
    deviceId: 'FlightLoggerDemo',
    isIdOnly: false,
  });
  const lastSeenAt = formatInstant(context.clock.getTimeMs() - 20 * HOUR_MS);
  await updateTracker(context.database, inReach.id, { lastSeenAt });
  await pairTracker(context, pilotId, { type: 'tracker', deviceId: 'DEMO-0001', isIdOnly: true });
}
