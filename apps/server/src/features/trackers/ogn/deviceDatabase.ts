import { DAY_MS, formatInstant, MINUTE_MS } from '@flight-logger/core';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { ServerContext } from '../../../context';
import type { Database } from '../../../db/database';
import { decodeDeviceDatabase } from '../decoders/ogn';
import { acquireRequestPermit, fetchText } from '../providerRequests';
import { ognDevices } from '../tables';

// The OGN's terms set both the shortest and the longest time between downloads.
const DOWNLOAD_INTERVAL_MS = 30 * MINUTE_MS;
const MAX_DOWNLOAD_AGE_MS = DAY_MS;
const DOWNLOAD_LIMITS = { timeoutMs: MINUTE_MS, maxResponseBytes: 20 * 1024 * 1024 };

export async function downloadDeviceDatabase(
  { database, clock }: ServerContext,
  url: string,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  if (!(await acquireRequestPermit(database, 'ogn', { nowMs, intervalMs: DOWNLOAD_INTERVAL_MS }))) {
    return;
  }
  const deviceIds = sql.param(decodeDeviceDatabase(await fetchText(url, DOWNLOAD_LIMITS)));
  await database.transaction(async (transaction) => {
    await transaction.delete(ognDevices);
    await transaction.execute(sql`
      insert into ${ognDevices} (device_id, downloaded_at)
      select distinct unnest(${deviceIds}::text[]), ${formatInstant(nowMs)}::timestamptz`);
  });
}

/** Returns unknown while there is no recent download, because an owner may have opted out since. */
export async function getOgnRegistration(
  database: Database,
  deviceId: string,
  nowMs: number,
): Promise<'registered' | 'unregistered' | 'unknown'> {
  const isRecent = gt(ognDevices.downloadedAt, formatInstant(nowMs - MAX_DOWNLOAD_AGE_MS));
  if ((await database.$count(ognDevices, and(isRecent, eq(ognDevices.deviceId, deviceId)))) > 0) {
    return 'registered';
  }
  const recentDevices = await database.select().from(ognDevices).where(isRecent).limit(1);
  return recentDevices.length > 0 ? 'unregistered' : 'unknown';
}
