import {
  POSITION_RETENTION_MS,
  positionReportSchema,
  type FixOutcome,
  type OwnLiveStatus,
  type PositionReport,
  type PositionSource,
} from '@flight-logger/contract';

import type { Database } from '../../db/database';
import { HttpError } from '../../http/errors';
import type { Caller } from '../../http/handler';
import { BatchQueue } from './batchQueue';
import { findOwnStatuses } from './ownStatus';
import { isFutureDated, normalizePosition } from './positions';
import { storePositions, type PositionWrite } from './storePositions';

export type WriteResult = OwnLiveStatus & { outcome: FixOutcome };

/** Returns a result for each write: undefined if its pilot or its session no longer exists. */
export async function writePositions(
  database: Database,
  writes: PositionWrite[],
  nowMs: number,
): Promise<(WriteResult | undefined)[]> {
  const validWrites = writes.filter(
    ({ pilotId, position }) =>
      !isFutureDated(position, nowMs) && Date.parse(position.t) > nowMs - POSITION_RETENTION_MS,
  );
  const acceptedIds = await storePositions(database, validWrites);
  const statusByPilotId = await findOwnStatuses(database, writes, nowMs);

  function getOutcome({ pilotId, position }: PositionWrite, status: OwnLiveStatus): FixOutcome {
    if (acceptedIds.has(pilotId)) {
      return 'accepted';
    }
    if (status.liveShare === 'off') {
      return 'sharing_off';
    }
    return isFutureDated(position, nowMs) ? 'future_dated' : 'outdated';
  }

  return writes.map((write) => {
    const status = statusByPilotId.get(write.pilotId);
    return status && { ...status, outcome: getOutcome(write, status) };
  });
}

/**
 * The one entry for the fixes of phones and trackers. It writes them in batches, because
 * PostgreSQL commits transactions that NOTIFY one at a time.
 */
export class PositionPipeline {
  private readonly queue: BatchQueue<PositionWrite, WriteResult | undefined>;

  constructor(database: Database, getTimeMs: () => number) {
    this.queue = new BatchQueue({
      intervalMs: 25,
      maxBatchSize: 1000,
      maxItemCountPerKey: 20,
      maxKeyCount: 20_000,
      processBatch: (writes) => writePositions(database, writes, getTimeMs()),
    });
  }

  /** Throws unauthorized if the caller's session has ended. */
  async ingestPhoneFix({ pilotId, sessionId }: Caller, fix: PositionReport): Promise<WriteResult> {
    const position = normalizePosition({ ...fix, source: 'phone' });
    const result = await this.writePosition({ pilotId, sessionId, position });
    if (!result) {
      throw new HttpError('unauthorized', 'Session has ended');
    }
    return result;
  }

  /** Resolves after the commit. Await a pilot's fixes oldest first, outside any transaction. */
  async ingestTrackerFix(
    pilotId: string,
    fix: PositionReport & { source: PositionSource },
  ): Promise<FixOutcome | 'invalid'> {
    // One value that PostgreSQL rejects would fail the batch for every pilot in it.
    if (!positionReportSchema.safeParse(fix).success) {
      return 'invalid';
    }
    const result = await this.writePosition({ pilotId, position: normalizePosition(fix) });
    return result?.outcome ?? 'sharing_off';
  }

  protected writePosition(write: PositionWrite): Promise<WriteResult | undefined> {
    return this.queue.addItem(write.pilotId, write);
  }
}
