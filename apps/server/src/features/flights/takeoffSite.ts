import { entityTypes, type Flight } from '@flight-logger/contract';
import { getTakeoffPosition } from '@flight-logger/core';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { findTakeoffSite } from '../sites/queries';
import { findSyncRecord } from '../sync/queries';
import { flights } from './tables';

/** source never changes, so a later time on siteName means that the pilot has edited the site. */
async function hasEditedSite(transaction: Database, flight: Flight): Promise<boolean> {
  const record = await findSyncRecord(transaction, entityTypes.flights, flight);
  return record !== undefined && record.updatedAt.siteName > record.updatedAt.source;
}

/** Gives an analysed flight the nearest takeoff, unless the pilot has set or cleared its site. */
export async function assignTakeoffSite(transaction: Database, flight: Flight): Promise<void> {
  const takeoff = getTakeoffPosition(flight);
  if (!takeoff || flight.siteId || flight.siteName) {
    return;
  }
  const site = await findTakeoffSite(transaction, flight.pilotId, takeoff);
  if (site && !(await hasEditedSite(transaction, flight))) {
    await transaction
      .update(flights)
      .set({ siteId: site.id, siteName: site.name })
      .where(eq(flights.id, flight.id));
  }
}
