import { REQUIRED_CONFIRMATION_COUNT, type SiteFields } from '@flight-logger/contract';
import { getSiteSearchName } from '@flight-logger/core';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/errors';
import type { EntityKey } from '../sync/repository';
import { addToClusters, lockSites, removeFromClusters } from './clusters';
import { enqueueSiteAssignments } from './earlierFlights';
import { getSite, getSiteDetail } from './queries';
import { siteConfirmations, sites } from './tables';

/** A confirmation vouches for the site as it was, so the first one ends its creator's edits. */
export function putSite(database: Database, key: EntityKey, fields: SiteFields): Promise<void> {
  const { pilotId, id } = key;
  const values = { ...fields, searchName: getSiteSearchName(fields.name) };
  const canEdit = and(
    eq(sites.createdBy, pilotId),
    eq(sites.status, 'pending'),
    eq(sites.confirmations, 0),
  );
  return database.transaction(async (transaction) => {
    await lockSites(transaction);
    await removeFromClusters(transaction, id);
    const { rowCount } = await transaction
      .insert(sites)
      .values({ ...values, id, status: 'pending', createdBy: pilotId })
      .onConflictDoUpdate({ target: sites.id, set: values, setWhere: canEdit });
    if (rowCount === 0) {
      throw createNotFoundError('Editable site');
    }
    await addToClusters(transaction, id);
    await enqueueSiteAssignments(transaction, id);
  });
}

export function deleteSite(database: Database, { pilotId, id }: EntityKey): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockSites(transaction);
    const site = await getSite(transaction, pilotId, id);
    if (!site.isOwn || site.status !== 'pending') {
      throw createNotFoundError('Own pending site');
    }
    await removeFromClusters(transaction, id);
    await transaction.delete(sites).where(eq(sites.id, id));
  });
}

/** Has no effect for the site's creator, for a repeat and for a site that is confirmed already. */
export function confirmSite(database: Database, { pilotId, id }: EntityKey): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockSites(transaction);
    const site = await getSiteDetail(transaction, pilotId, id);
    if (!site.canConfirm) {
      return;
    }
    const confirmations = site.confirmations + 1;
    const status = confirmations >= REQUIRED_CONFIRMATION_COUNT ? 'confirmed' : 'pending';
    await transaction.insert(siteConfirmations).values({ siteId: id, pilotId });
    await transaction.update(sites).set({ confirmations, status }).where(eq(sites.id, id));
    if (status === 'confirmed') {
      await enqueueSiteAssignments(transaction, id);
    }
  });
}
