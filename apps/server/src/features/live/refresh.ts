import { and, inArray, not } from 'drizzle-orm';

import { isSharingEnabled } from '../../access/live';
import { isFriend } from '../../access/pilots';
import type { Database } from '../../db/database';
import { profiles, settings } from '../profile/tables';
import { landingReports } from '../safety/tables';
import { deleteTrackerFixes } from '../trackers/fixDeletion';
import { liveAccessChangedEvent, liveViewsChangedEvent, publishItems } from './events';
import { deleteFixes } from './queries';

/** Tells the apps of a pilot and of their friends to fetch what they may see again. */
export async function refreshLiveViews(transaction: Database, pilotId: string): Promise<void> {
  const friends = await transaction
    .select({ id: profiles.id })
    .from(profiles)
    .where(isFriend(pilotId, profiles.id));
  await publishItems(transaction, liveViewsChangedEvent, [pilotId, ...friends.map(({ id }) => id)]);
}

/**
 * Call it after changing a friendship (with both pilots), a sharing setting or an account, in the
 * same transaction. It deletes the fixes and landing reports of pilots who no longer share, ends
 * the subscriptions that are no longer permitted on every process, and tells apps to refresh.
 */
export async function refreshLiveAccess(transaction: Database, pilotIds: string[]): Promise<void> {
  const nonSharingIds = transaction
    .select({ id: settings.id })
    .from(settings)
    .where(and(inArray(settings.id, pilotIds), not(isSharingEnabled())));
  await deleteFixes(transaction, nonSharingIds);
  await deleteTrackerFixes(transaction, nonSharingIds);
  await transaction.delete(landingReports).where(inArray(landingReports.pilotId, nonSharingIds));
  await publishItems(transaction, liveAccessChangedEvent, pilotIds);
  for (const pilotId of pilotIds) {
    await refreshLiveViews(transaction, pilotId);
  }
}
