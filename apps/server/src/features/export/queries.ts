import type { ServerRecords } from '@flight-logger/contract';
import { and, eq, or } from 'drizzle-orm';

import { canViewPilot, isActivePilot } from '../../access/pilots';
import type { Database } from '../../db/database';
import { accounts } from '../accounts/tables';
import { followLinks } from '../followLinks/tables';
import { livePositions, trailPoints } from '../live/tables';
import { friendships } from '../pilots/tables';
import { profiles } from '../profile/tables';
import { landingReports, liftOffers, sosEvents } from '../safety/tables';
import { siteConfirmations, sites } from '../sites/tables';

type Rows = ServerRecords[string];

/** Includes the pilot's own blocks, and never a block of the pilot by someone else. */
function listFriendships(database: Database, pilotId: string): Promise<Rows> {
  const { requesterId, addresseeId, status, isRequesterRetrieve, isAddresseeRetrieve } =
    friendships;
  const isOtherPilot = or(
    and(eq(requesterId, pilotId), eq(addresseeId, profiles.id)),
    and(eq(addresseeId, pilotId), eq(requesterId, profiles.id)),
  );
  const isOwnBlock = and(
    eq(requesterId, pilotId),
    eq(status, 'blocked'),
    isActivePilot(profiles.id),
  );
  return database
    .select({
      pilotName: profiles.displayName,
      requesterId,
      addresseeId,
      status,
      isRequesterRetrieve,
      isAddresseeRetrieve,
    })
    .from(friendships)
    .innerJoin(profiles, isOtherPilot)
    .where(or(canViewPilot(pilotId, profiles.id), isOwnBlock));
}

function listAddedSites(database: Database, pilotId: string): Promise<Rows> {
  const { id, name, lat, lon, altM, windDirs, notes, status } = sites;
  return database
    .select({ id, name, lat, lon, altM, windDirs, notes, status })
    .from(sites)
    .where(eq(sites.createdBy, pilotId));
}

/** Returns a pilot's data that sync does not carry. A table that holds a credential names its columns. */
export async function getServerRecords(
  database: Database,
  pilotId: string,
): Promise<ServerRecords> {
  return {
    accounts: await database
      .select({ email: accounts.email, createdAt: accounts.createdAt })
      .from(accounts)
      .where(eq(accounts.id, pilotId)),
    friendships: await listFriendships(database, pilotId),
    addedSites: await listAddedSites(database, pilotId),
    siteConfirmations: await database
      .select()
      .from(siteConfirmations)
      .where(eq(siteConfirmations.pilotId, pilotId)),
    followLinks: await database
      .select({ label: followLinks.label, expiresAt: followLinks.expiresAt })
      .from(followLinks)
      .where(eq(followLinks.pilotId, pilotId)),
    livePositions: await database
      .select()
      .from(livePositions)
      .where(eq(livePositions.pilotId, pilotId)),
    trailPoints: await database.select().from(trailPoints).where(eq(trailPoints.pilotId, pilotId)),
    sosEvents: await database.select().from(sosEvents).where(eq(sosEvents.pilotId, pilotId)),
    landingReports: await database
      .select()
      .from(landingReports)
      .where(eq(landingReports.pilotId, pilotId)),
    liftOffers: await database.select().from(liftOffers).where(eq(liftOffers.driverId, pilotId)),
  };
}
