import type { ServerContext } from '../../../context';
import type { AprsBeacon } from '../decoders/aprs';
import { convertBeacon } from '../decoders/ogn';
import { receiveMessage } from '../ingestMessage';
import { findTracker, isDevice, updateTracker } from '../queries';
import { getOgnRegistration } from './deviceDatabase';

export interface DeviceBeacon extends AprsBeacon {
  deviceId: string;
}

/**
 * The OGN allows a stealth or unregistered device to be shown only anonymously. Every position
 * here has a pilot's name, so such a device is ignored, as one with the no-track flag is.
 */
export async function ingestBeacon(context: ServerContext, beacon: DeviceBeacon): Promise<void> {
  const { database } = context;
  const nowMs = context.clock.getTimeMs();
  const tracker = await findTracker(database, isDevice('ogn', beacon.deviceId));
  const message = convertBeacon(beacon, nowMs);
  if (!tracker || !message) {
    return;
  }
  if (beacon.isNoTrack || beacon.isStealth) {
    return updateTracker(database, tracker.id, { errorCode: 'ogn_privacy_flag' });
  }
  const registration = await getOgnRegistration(database, beacon.deviceId, nowMs);
  if (registration === 'registered') {
    await receiveMessage(context, tracker, message);
  } else if (registration === 'unknown') {
    await updateTracker(database, tracker.id, { errorCode: 'provider_unavailable' });
  }
}
