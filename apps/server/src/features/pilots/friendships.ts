import { MAX_BLOCK_COUNT, MAX_FRIEND_COUNT } from '@flight-logger/contract';
import { and, eq, ne, or, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { createNotFoundError, HttpError } from '../../http/errors';
import { refreshLiveAccess } from '../live/refresh';
import { profiles } from '../profile/tables';
import { enqueueSosNotifications } from '../safety/sosNotifications';
import { lockPilotData } from '../sync/revisions';
import { getPilot } from './queries';
import { friendships } from './tables';

interface PilotPair {
  callerId: string;
  otherId: string;
}

export type FriendshipChange = (transaction: Database, pair: PilotPair) => Promise<void>;

const { requesterId, addresseeId, status } = friendships;

function isFromCaller({ callerId, otherId }: PilotPair): SQL | undefined {
  return and(eq(requesterId, callerId), eq(addresseeId, otherId));
}

function isToCaller({ callerId, otherId }: PilotPair): SQL | undefined {
  return and(eq(requesterId, otherId), eq(addresseeId, callerId));
}

/** Runs a change with both pilots locked, and applies it to their live channels on commit. */
export async function changeFriendship(
  database: Database,
  pair: PilotPair,
  applyChange: FriendshipChange,
): Promise<void> {
  if (pair.callerId === pair.otherId) {
    throw new HttpError('invalid_request', "params.id must not be the caller's id");
  }
  // A fixed lock order keeps two crossed requests from deadlocking.
  const pilotIds = [pair.callerId, pair.otherId].sort();
  await database.transaction(async (transaction) => {
    for (const pilotId of pilotIds) {
      await lockPilotData(transaction, pilotId);
    }
    await applyChange(transaction, pair);
    await refreshLiveAccess(transaction, pilotIds);
  });
}

async function checkFriendLimit(transaction: Database, pilotId: string): Promise<void> {
  const isFriendOrSentRequest = or(
    and(eq(requesterId, pilotId), ne(status, 'blocked')),
    and(eq(addresseeId, pilotId), eq(status, 'accepted')),
  );
  if ((await transaction.$count(friendships, isFriendOrSentRequest)) >= MAX_FRIEND_COUNT) {
    throw new HttpError('limit_exceeded', `At most ${MAX_FRIEND_COUNT} friends and sent requests`);
  }
}

export async function acceptFriendship(transaction: Database, pair: PilotPair): Promise<void> {
  const { relationship } = await getPilot(transaction, pair.callerId, pair.otherId);
  if (relationship === 'friend') {
    return;
  }
  if (relationship !== 'request_received') {
    throw createNotFoundError('Friend request');
  }
  await checkFriendLimit(transaction, pair.callerId);
  await transaction.update(friendships).set({ status: 'accepted' }).where(isToCaller(pair));
}

export async function requestFriendship(transaction: Database, pair: PilotPair): Promise<void> {
  const { relationship } = await getPilot(transaction, pair.callerId, pair.otherId);
  if (relationship === 'blocked') {
    throw createNotFoundError('Pilot');
  }
  if (relationship === 'request_received') {
    await acceptFriendship(transaction, pair);
  }
  if (relationship === 'none') {
    await checkFriendLimit(transaction, pair.callerId);
    await transaction
      .insert(friendships)
      .values({ requesterId: pair.callerId, addresseeId: pair.otherId, status: 'pending' });
  }
}

export async function deleteFriendship(transaction: Database, pair: PilotPair): Promise<void> {
  await transaction
    .delete(friendships)
    .where(and(or(isFromCaller(pair), isToCaller(pair)), ne(status, 'blocked')));
}

/** Sets whether the other pilot is a retrieve member of the caller. A new one gets an active SOS. */
export async function setRetrieve(
  transaction: Database,
  pair: PilotPair,
  isRetrieve: boolean,
): Promise<void> {
  const friend = await getPilot(transaction, pair.callerId, pair.otherId);
  if (friend.relationship !== 'friend') {
    throw createNotFoundError('Friendship');
  }
  await transaction
    .update(friendships)
    .set({ isAddresseeRetrieve: isRetrieve })
    .where(isFromCaller(pair));
  await transaction
    .update(friendships)
    .set({ isRequesterRetrieve: isRetrieve })
    .where(isToCaller(pair));
  if (isRetrieve && !friend.isRetrieve) {
    await enqueueSosNotifications(transaction, { kind: 'sos', pilotId: pair.callerId }, friend.id);
  }
}

/** Succeeds for an unknown id too, so that the response does not reveal a hidden pilot. */
export async function blockPilot(transaction: Database, pair: PilotPair): Promise<void> {
  const isOwnBlock = and(eq(requesterId, pair.callerId), eq(status, 'blocked'));
  if ((await transaction.$count(friendships, isOwnBlock)) >= MAX_BLOCK_COUNT) {
    throw new HttpError('limit_exceeded', `At most ${MAX_BLOCK_COUNT} blocked pilots`);
  }
  if ((await transaction.$count(profiles, eq(profiles.id, pair.otherId))) === 0) {
    return;
  }
  await deleteFriendship(transaction, pair);
  await transaction
    .insert(friendships)
    .values({ requesterId: pair.callerId, addresseeId: pair.otherId, status: 'blocked' })
    .onConflictDoNothing();
}

export async function unblockPilot(transaction: Database, pair: PilotPair): Promise<void> {
  await transaction.delete(friendships).where(and(isFromCaller(pair), eq(status, 'blocked')));
}
