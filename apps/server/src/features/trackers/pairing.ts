import { randomBytes, randomUUID } from 'node:crypto';

import {
  MAX_TRACKER_COUNT,
  parseDeviceId,
  type PairedTracker,
  type Tracker,
  type TrackerPairing,
  type TrackerType,
} from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';
import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { checkCountLimit, HttpError } from '../../http/errors';
import { getSha256 } from '../flights/sha256';
import { lockPilotData } from '../sync/revisions';
import { FEED_PROTOCOLS } from './feeds/providers';
import { getOgnRegistration } from './ogn/deviceDatabase';
import { isDevice } from './queries';
import { trackers, type TrackerRow } from './tables';

const TOKEN_BYTE_COUNT = 16;

type Context = Pick<ServerContext, 'database' | 'clock'>;

/** A token is random, so its hash needs no salt. */
export function hashToken(token: string): string {
  return getSha256(Buffer.from(token));
}

async function describeTracker({ database, clock }: Context, row: TrackerRow): Promise<Tracker> {
  const { id, ownerId, type, deviceId, lastSeenAt } = row;
  const isUnregistered =
    type === 'ogn' &&
    (await getOgnRegistration(database, deviceId, clock.getTimeMs())) === 'unregistered';
  return {
    id,
    ownerId,
    type,
    deviceId,
    lastSeenAt,
    isIdOnly: type === 'tracker' && row.tokenHash === null,
    errorCode: isUnregistered ? 'ogn_not_registered' : row.errorCode,
  };
}

export async function listTrackers(context: Context, ownerId: string): Promise<Tracker[]> {
  const rows = await context.database
    .select()
    .from(trackers)
    .where(eq(trackers.ownerId, ownerId))
    .orderBy(trackers.pairedAt);
  return Promise.all(rows.map((row) => describeTracker(context, row)));
}

async function insertTracker(
  transaction: Database,
  values: typeof trackers.$inferInsert,
): Promise<TrackerRow> {
  await lockPilotData(transaction, values.ownerId);
  const trackerCount = await transaction.$count(trackers, eq(trackers.ownerId, values.ownerId));
  checkCountLimit(trackerCount, MAX_TRACKER_COUNT, 'trackers');
  const [row] = await transaction.insert(trackers).values(values).onConflictDoNothing().returning();
  if (!row) {
    throw new HttpError('conflict', 'deviceId is already paired');
  }
  return row;
}

export async function pairTracker(
  context: Context,
  ownerId: string,
  pairing: TrackerPairing,
): Promise<PairedTracker> {
  const { type } = pairing;
  const deviceId = type === 'osmand' ? randomUUID() : parseDeviceId(type, pairing.deviceId);
  if (!deviceId) {
    throw new HttpError('invalid_request', `deviceId is not valid for type ${type}`);
  }
  const hasToken = type === 'osmand' || (type === 'tracker' && !pairing.isIdOnly);
  const token = hasToken ? randomBytes(TOKEN_BYTE_COUNT).toString('hex') : null;
  const feedProtocol = FEED_PROTOCOLS.find((protocol) => protocol.type === type);
  const nowMs = context.clock.getTimeMs();
  const row = await context.database.transaction((transaction) =>
    insertTracker(transaction, {
      ownerId,
      type,
      deviceId,
      tokenHash: token && hashToken(token),
      pairedAt: formatInstant(nowMs),
      statusAt: formatInstant(nowMs),
      nextPollAt: feedProtocol && formatInstant(nowMs + feedProtocol.firstPollDelayMs),
    }),
  );
  return { ...(await describeTracker(context, row)), token };
}

export async function unpairTracker(
  database: Database,
  ownerId: string,
  id: string,
): Promise<void> {
  await database.delete(trackers).where(and(eq(trackers.id, id), eq(trackers.ownerId, ownerId)));
}

/** Unpairs a device whoever has paired it. Returns that pilot's id, or undefined if nobody has. */
export async function unpairDevice(
  database: Database,
  type: Exclude<TrackerType, 'osmand'>,
  identifier: string,
): Promise<string | undefined> {
  const deviceId = parseDeviceId(type, identifier) ?? identifier;
  const rows = await database.delete(trackers).where(isDevice(type, deviceId)).returning();
  return rows.at(0)?.ownerId;
}
