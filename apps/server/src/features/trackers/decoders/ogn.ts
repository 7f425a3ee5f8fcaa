import { DAY_MS } from '@flight-logger/core';
import Papa from 'papaparse';

import type { TrackerMessage, TrackerStatus } from '../message';
import { ProviderError } from '../providerError';
import type { AprsBeacon } from './aprs';

/** How a beacon, the device database and a paired device ID each name an address space. */
const ADDRESS_SPACES = [
  { addressType: 1, databaseType: 'I', deviceIdPrefix: 'ICA' },
  { addressType: 2, databaseType: 'F', deviceIdPrefix: '' },
  { addressType: 3, databaseType: 'O', deviceIdPrefix: 'OGN' },
];

const STATUS_BY_GROUND_STATE = new Map<number, TrackerStatus>([
  [0x8, 'need_lift'], // Needs a ride
  [0x9, 'ok'], // Landed well
  [0xc, 'need_lift'], // Needs technical help
  [0xd, 'emergency'], // Needs medical help
  [0xe, 'emergency'], // Distress call
  [0xf, 'emergency'], // Automatic distress call
]);

/** Returns undefined for an address that cannot be registered, such as a random one. */
export function getOgnDeviceId({ address, addressType }: AprsBeacon): string | undefined {
  const space = ADDRESS_SPACES.find((candidate) => candidate.addressType === addressType);
  return space && space.deviceIdPrefix + address;
}

/** Dates the beacon on the day that puts it nearest to nowMs. Returns undefined if it names another. */
export function convertBeacon(beacon: AprsBeacon, nowMs: number): TrackerMessage | undefined {
  const { timeOfDayMs, dayOfMonth, position, fanetGroundState } = beacon;
  const timeMs = Math.round((nowMs - timeOfDayMs) / DAY_MS) * DAY_MS + timeOfDayMs;
  if (dayOfMonth !== null && dayOfMonth !== new Date(timeMs).getUTCDate()) {
    return undefined;
  }
  if (fanetGroundState === null) {
    return { timeMs, position };
  }
  const status = STATUS_BY_GROUND_STATE.get(fanetGroundState) ?? 'normal';
  return { timeMs, position, status, isOnGround: true };
}

/** Returns the IDs of the devices that may be both tracked and identified. */
export function decodeDeviceDatabase(text: string): string[] {
  const { data: rows, meta } = Papa.parse<Record<string, string | undefined>>(text, {
    header: true,
    delimiter: ',',
    quoteChar: "'",
  });
  if (!meta.fields?.includes('IDENTIFIED')) {
    throw new ProviderError('feed_unreadable', 'Response is not the OGN device database');
  }
  return rows.flatMap((row) => {
    const space = ADDRESS_SPACES.find(({ databaseType }) => databaseType === row['#DEVICE_TYPE']);
    const isPublic = row.TRACKED === 'Y' && row.IDENTIFIED === 'Y';
    return space && isPublic ? `${space.deviceIdPrefix}${row.DEVICE_ID}` : [];
  });
}
