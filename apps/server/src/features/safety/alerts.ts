import { NO_RESPONSE_TIMEOUT_MINUTES, type PushData } from '@flight-logger/contract';
import { formatInstant, HOUR_MS, MINUTE_MS } from '@flight-logger/core';
import { and, eq, gt, inArray, isNull, lte, not, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/database';
import { livePositions } from '../live/tables';
import { settings } from '../profile/tables';
import { announceChange } from './announceChange';
import { hasResponded, MAX_ALERT_FLIGHT_AGE_HOURS } from './subqueries';

interface AlertRule {
  kind: PushData['kind'];
  isDue: SQL | undefined;
  /** Records that the alert was sent, which makes isDue false. */
  changes: PgUpdateSetSource<typeof livePositions>;
}

function createAlertRules(nowMs: number): AlertRule[] {
  const { pilotId, t, state, stateChangedAt, lastFlyingAt, timedOutFixAt } = livePositions;
  const isTimedOut = sql`(${state} = 'flying' and exists (
    select from ${settings}
    where ${settings.id} = ${pilotId}
      and ${t} + ${settings.positionTimeoutMinutes} * interval '1 minute' <= ${formatInstant(nowMs)}
  ))`;
  return [
    {
      kind: 'positions_resumed',
      // A satellite tracker can deliver a newer fix that is itself older than the timeout.
      isDue: and(gt(t, timedOutFixAt), not(isTimedOut)),
      changes: { timedOutFixAt: null },
    },
    {
      kind: 'position_timeout',
      isDue: and(isNull(timedOutFixAt), isTimedOut, not(hasResponded())),
      changes: { timedOutFixAt: t },
    },
    {
      kind: 'no_response',
      isDue: and(
        not(livePositions.isNoResponseAlertSent),
        eq(state, 'landed'),
        gt(lastFlyingAt, formatInstant(nowMs - MAX_ALERT_FLIGHT_AGE_HOURS * HOUR_MS)),
        lte(stateChangedAt, formatInstant(nowMs - NO_RESPONSE_TIMEOUT_MINUTES * MINUTE_MS)),
        not(hasResponded()),
      ),
      changes: { isNoResponseAlertSent: true },
    },
  ];
}

/** The row lock and the single transaction make each alert go out once across all processes. */
function applyAlertRule(database: Database, { kind, isDue, changes }: AlertRule): Promise<void> {
  return database.transaction(async (transaction) => {
    const dueIds = transaction
      .select({ pilotId: livePositions.pilotId })
      .from(livePositions)
      .where(isDue)
      .for('no key update', { skipLocked: true });
    const rows = await transaction
      .update(livePositions)
      .set(changes)
      .where(inArray(livePositions.pilotId, dueIds))
      .returning({ pilotId: livePositions.pilotId });
    for (const { pilotId } of rows) {
      await announceChange(transaction, { kind, pilotId });
    }
  });
}

export async function sendDueAlerts(database: Database, nowMs: number): Promise<void> {
  for (const rule of createAlertRules(nowMs)) {
    await applyAlertRule(database, rule);
  }
}
