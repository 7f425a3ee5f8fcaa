import {
  positionReportSchema,
  type FixOutcome,
  type LiveFix,
  type OwnLiveStatus,
  type PositionReport,
  type PositionSource,
} from '@flight-logger/contract';

import type { Database } from '../../db/database';
import { HttpError } from '../../http/errors';
import type { Caller } from '../../http/handler';
import { BatchQueue } from './batchQueue';
import { createOwnStatusFinder, type OwnStatusFinder } from './ownStatus';
import { getRetentionCutoff, isFutureDated, normalizePosition } from './positions';
import { storePositions, type PositionWrite } from './storePositions';

export type WriteResult = OwnLiveStatus & { outcome: FixOutcome };

function getRejectionReason(fix: LiveFix, status: OwnLiveStatus, nowMs: number): FixOutcome {
  if (status.liveShare === 'off') {
    return 'sharing_off';
  }
  return isFutureDated(fix, nowMs) ? 'future_dated' : 'outdated';
}

/**
 * The one entry for the fixes of phones and trackers. It writes them in batches, because
 * PostgreSQL commits transactions that NOTIFY one at a time.
 */
export class PositionPipeline {
  private readonly queue: BatchQueue<PositionWrite, WriteResult | undefined>;
  private readonly findOwnStatuses: OwnStatusFinder;

  constructor(
    private readonly database: Database,
    private readonly getTimeMs: () => number,
  ) {
    this.findOwnStatuses = createOwnStatusFinder(database);
    this.queue = new BatchQueue({
      intervalMs: 25,
      maxBatchSize: 1000,
      maxItemCountPerKey: 20,
      maxKeyCount: 20_000,
      processBatch: (writes) => this.writeBatch(writes),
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

  /** Returns a result for each write: undefined if its pilot or its session no longer exists. */
  protected async writeBatch(writes: PositionWrite[]): Promise<(WriteResult | undefined)[]> {
    const nowMs = this.getTimeMs();
    const cutoff = getRetentionCutoff(nowMs);
    const acceptedIds = await storePositions(
      this.database,
      writes.filter(({ position }) => position.t > cutoff && !isFutureDated(position, nowMs)),
    );
    const statusByPilotId = await this.findOwnStatuses(writes, nowMs);
    return writes.map(({ pilotId, position }) => {
      const status = statusByPilotId.get(pilotId);
      if (!status) {
        return undefined;
      }
      const outcome = acceptedIds.has(pilotId)
        ? 'accepted'
        : getRejectionReason(position, status, nowMs);
      return { ...status, outcome };
    });
  }
}
