import type { ServerRecords } from '@flight-logger/contract';
import { and, eq, or } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { canViewBlock, canViewPilot } from '../../access/pilots';
import type { Database } from '../../db/database';
import { accounts } from '../accounts/tables';
import { competitions, entries, flightExclusions } from '../competitions/tables';
import { followLinks } from '../followLinks/tables';
import { livePositions, trailPoints } from '../live/tables';
import { friendships } from '../pilots/tables';
import { profiles } from '../profile/tables';
import { landingReports, liftOffers, sosEvents, sosViews } from '../safety/tables';
import { siteConfirmations, sites } from '../sites/tables';
import { trackerFixes, trackers } from '../trackers/tables';

type Rows = ServerRecords[string];

/** Includes the pilot's own blocks, and never a block of the pilot by someone else. */
function listFriendships(database: Database, pilotId: string): Promise<Rows> {
  const { requesterId, addresseeId, status, isRequesterRetrieve, isAddresseeRetrieve } =
    friendships;
  const isOtherPilot = or(
    and(eq(requesterId, pilotId), eq(addresseeId, profiles.id)),
    and(eq(addresseeId, pilotId), eq(requesterId, profiles.id)),
  );
  const isOwnBlock = and(eq(requesterId, pilotId), canViewBlock(pilotId, profiles.id));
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

function listTrackers(database: Database, pilotId: string): Promise<Rows> {
  const { id, type, deviceId, pairedAt, lastSeenAt } = trackers;
  return database
    .select({ id, type, deviceId, pairedAt, lastSeenAt })
    .from(trackers)
    .where(eq(trackers.ownerId, pilotId));
}

/** Returns a pilot's data that sync does not carry. A table that holds a credential names its columns. */
export async function getServerRecords(
  database: Database,
  pilotId: string,
): Promise<ServerRecords> {
  const listRows = (pilotColumn: PgColumn): Promise<Rows> =>
    database.select().from(pilotColumn.table).where(eq(pilotColumn, pilotId));
  return {
    accounts: await database
      .select({ email: accounts.email, createdAt: accounts.createdAt })
      .from(accounts)
      .where(eq(accounts.id, pilotId)),
    friendships: await listFriendships(database, pilotId),
    organisedCompetitions: await listRows(competitions.organiserId),
    competitionEntries: await listRows(entries.pilotId),
    flightExclusions: await listRows(flightExclusions.pilotId),
    addedSites: await listAddedSites(database, pilotId),
    siteConfirmations: await listRows(siteConfirmations.pilotId),
    followLinks: await database
      .select({ label: followLinks.label, expiresAt: followLinks.expiresAt })
      .from(followLinks)
      .where(eq(followLinks.pilotId, pilotId)),
    livePositions: await listRows(livePositions.pilotId),
    trailPoints: await listRows(trailPoints.pilotId),
    sosEvents: await listRows(sosEvents.pilotId),
    sosViews: await listRows(sosViews.viewerId),
    landingReports: await listRows(landingReports.pilotId),
    liftOffers: await listRows(liftOffers.driverId),
    trackers: await listTrackers(database, pilotId),
    trackerFixes: await listRows(trackerFixes.pilotId),
  };
}
