import { POSITION_RETENTION_MS, type LandingStatus } from '@flight-logger/contract';
import { formatInstant, SECOND_MS } from '@flight-logger/core';
import { and, desc, eq } from 'drizzle-orm';

import { canViewPosition, isRetrieveMember } from '../../access/live';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError, HttpError } from '../../http/errors';
import type { EntityKey } from '../sync/repository';
import { lockPilotData } from '../sync/revisions';
import { announceChange } from './announceChange';
import { landingReports, liftOffers } from './tables';

// Correcting a phone's clock adds the request's latency. Closer reports are ordered by arrival.
const TIME_UNCERTAINTY_MS = 30 * SECOND_MS;

interface Report extends EntityKey {
  status: LandingStatus;
  reportedAt: string;
}

type LiftOffer = typeof liftOffers.$inferSelect;

/** Locks the pilot's data and returns their newest report. */
async function findNewestReportForUpdate(
  transaction: Database,
  pilotId: string,
): Promise<Report | undefined> {
  await lockPilotData(transaction, pilotId);
  const [report] = await transaction
    .select()
    .from(landingReports)
    .where(eq(landingReports.pilotId, pilotId))
    .orderBy(desc(landingReports.reportedAt))
    .limit(1);
  return report;
}

/** Idempotent by id. A report that is older than the pilot's newest, or than 24 h, is ignored. */
export function reportLandingStatus(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  report: Report,
): Promise<void> {
  const { id, pilotId, status } = report;
  const nowMs = clock.getTimeMs();
  const reportedMs = Math.min(Date.parse(report.reportedAt), nowMs);
  return database.transaction(async (transaction) => {
    const previous = await findNewestReportForUpdate(transaction, pilotId);
    const previousMs = previous ? Date.parse(previous.reportedAt) : 0;
    if (reportedMs < Math.max(nowMs - POSITION_RETENTION_MS, previousMs - TIME_UNCERTAINTY_MS)) {
      return;
    }
    const reportedAt = formatInstant(Math.max(reportedMs, previousMs + 1));
    const insertion = await transaction
      .insert(landingReports)
      .values({ id, pilotId, status, reportedAt })
      .onConflictDoNothing();
    if (insertion.rowCount === 0) {
      return;
    }
    if (previous?.status === 'need_lift' && status !== 'ok') {
      // Requesting a lift again must not lose the drivers who are already coming.
      await transaction
        .update(liftOffers)
        .set({ reportId: id })
        .where(eq(liftOffers.reportId, previous.id));
    }
    await announceChange(transaction, { kind: status, pilotId });
  });
}

/** Returns the report that a driver acts on. Throws conflict if the pilot has sent a newer one. */
async function getReportForDriver(
  transaction: Database,
  { reportId, driverId }: LiftOffer,
): Promise<Report> {
  const { id, pilotId } = landingReports;
  const [report] = await transaction
    .select({ pilotId })
    .from(landingReports)
    .where(
      and(
        eq(id, reportId),
        isRetrieveMember(driverId, pilotId),
        canViewPosition(driverId, pilotId),
      ),
    );
  if (!report) {
    throw createNotFoundError('Landing report');
  }
  const newestReport = await findNewestReportForUpdate(transaction, report.pilotId);
  if (newestReport?.id !== reportId) {
    throw new HttpError('conflict', 'A newer landing report has replaced this one');
  }
  return newestReport;
}

export function offerLift(database: Database, offer: LiftOffer): Promise<void> {
  return database.transaction(async (transaction) => {
    const { pilotId, status } = await getReportForDriver(transaction, offer);
    if (status === 'picked_up') {
      throw new HttpError('conflict', 'The pilot has already been picked up');
    }
    const insertion = await transaction.insert(liftOffers).values(offer).onConflictDoNothing();
    if (insertion.rowCount === 1) {
      await announceChange(transaction, { kind: 'lift_offered', pilotId, actorId: offer.driverId });
    }
  });
}

export function withdrawLiftOffer(database: Database, offer: LiftOffer): Promise<void> {
  const { reportId, driverId } = offer;
  return database.transaction(async (transaction) => {
    const { pilotId, status } = await getReportForDriver(transaction, offer);
    const deletion = await transaction
      .delete(liftOffers)
      .where(and(eq(liftOffers.reportId, reportId), eq(liftOffers.driverId, driverId)));
    if (deletion.rowCount === 1 && status !== 'picked_up') {
      await announceChange(transaction, {
        kind: 'lift_offer_withdrawn',
        pilotId,
        actorId: driverId,
      });
    }
  });
}

export function confirmPickup(database: Database, offer: LiftOffer): Promise<void> {
  return database.transaction(async (transaction) => {
    const { id, pilotId, status } = await getReportForDriver(transaction, offer);
    if (status !== 'picked_up') {
      await transaction
        .update(landingReports)
        .set({ status: 'picked_up' })
        .where(eq(landingReports.id, id));
      await announceChange(transaction, { kind: 'picked_up', pilotId, actorId: offer.driverId });
    }
  });
}
