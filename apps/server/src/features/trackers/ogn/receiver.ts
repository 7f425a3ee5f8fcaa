import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../../../context';
import { connectClient, createDatabase, type Database } from '../../../db/database';
import { BatchQueue } from '../../live/batchQueue';
import { decodeAprsLine } from '../decoders/aprs';
import { getOgnDeviceId } from '../decoders/ogn';
import { trackers } from '../tables';
import { AprsClient, type AprsOptions } from './aprsClient';
import { ingestBeacon, type DeviceBeacon } from './ingestBeacon';

interface ReceiverOptions extends AprsOptions {
  /** How often the lock's owner reloads the paired devices, and the others try the lock. */
  checkIntervalMs: number;
}

export const OGN_TIMINGS = {
  checkIntervalMs: 5 * SECOND_MS,
  // The server sends a comment every 20 s.
  idleTimeoutMs: MINUTE_MS,
  reconnectDelayMs: SECOND_MS,
};

async function tryAcquireLock(session: Database): Promise<boolean> {
  const { rows } = await session.execute<{ isAcquired: boolean }>(
    sql`select pg_try_advisory_lock(hashtext('ogn')) as "isAcquired"`,
  );
  return rows[0].isAcquired;
}

async function listPairedDeviceIds(database: Database): Promise<Set<string>> {
  const rows = await database
    .select({ deviceId: trackers.deviceId })
    .from(trackers)
    .where(eq(trackers.type, 'ogn'));
  return new Set(rows.map(({ deviceId }) => deviceId));
}

/** Every process runs one. The one that holds an advisory lock has the APRS connection. */
export class OgnReceiver {
  private readonly stopController = new AbortController();
  private readonly queue: BatchQueue<DeviceBeacon, void>;
  private pairedDeviceIds = new Set<string>();
  private runPromise?: Promise<void>;

  constructor(
    private readonly context: ServerContext,
    private readonly options: ReceiverOptions,
  ) {
    // The queue keeps each device's beacons in order, and bounds them while the database is slow.
    this.queue = new BatchQueue({
      intervalMs: 0,
      maxBatchSize: 50,
      maxItemCountPerKey: 50,
      maxKeyCount: 20_000,
      processBatch: (beacons) =>
        Promise.all(beacons.map((beacon) => ingestBeacon(context, beacon).catch(this.logError))),
    });
  }

  start(): void {
    this.runPromise = this.runUntilStopped();
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    await this.runPromise;
  }

  private readonly logError = (error: unknown): void => {
    this.context.logger.warn({ error }, 'OGN reception failed');
  };

  /** Resolves with false as soon as the receiver is stopped. */
  private waitForNextCheck(): Promise<boolean> {
    const { signal } = this.stopController;
    return sleep(this.options.checkIntervalMs, true, { signal }).catch(() => false);
  }

  private async runUntilStopped(): Promise<void> {
    do {
      await this.runSession().catch(this.logError);
    } while (await this.waitForNextCheck());
  }

  /** The lock lasts as long as the database session, so the APRS connection ends with it. */
  private async runSession(): Promise<void> {
    const { config, logger } = this.context;
    const aprsClient = new AprsClient(this.options, logger, (line) => this.handleLine(line));
    const client = await connectClient(config.DATABASE_URL);
    client.on('error', (error) => {
      this.logError(error);
      aprsClient.stop();
    });
    const session = createDatabase(client);
    try {
      while (!(await tryAcquireLock(session))) {
        if (!(await this.waitForNextCheck())) {
          return;
        }
      }
      this.pairedDeviceIds = await listPairedDeviceIds(session);
      aprsClient.start();
      while (await this.waitForNextCheck()) {
        this.pairedDeviceIds = await listPairedDeviceIds(session);
      }
    } finally {
      aprsClient.stop();
      await client.end();
    }
  }

  private handleLine(line: string): void {
    const beacon = decodeAprsLine(line);
    const deviceId = beacon && getOgnDeviceId(beacon);
    if (beacon && deviceId && this.pairedDeviceIds.has(deviceId)) {
      this.queue.addItem(deviceId, { ...beacon, deviceId }).catch(this.logError);
    }
  }
}
