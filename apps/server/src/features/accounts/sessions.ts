import type { SessionTokens } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { publishEvent } from '../../db/events';
import { HttpError } from '../../http/errors';
import { deletionRequests } from '../deletion/tables';
import { sessions } from './tables';
import { TokenSigner } from './tokens';

export const sessionEndedEvent = {
  name: 'session_ended',
  payloadSchema: z.object({ sessionId: z.string() }),
};

async function endSessions(database: Database, condition: SQL): Promise<void> {
  await database.transaction(async (transaction) => {
    const endedSessions = await transaction.delete(sessions).where(condition).returning();
    for (const session of endedSessions) {
      await publishEvent(transaction, sessionEndedEvent, { sessionId: session.id });
    }
  });
}

export function endAllSessions(database: Database, pilotId: string): Promise<void> {
  return endSessions(database, eq(sessions.pilotId, pilotId));
}

export async function startSession(
  context: ServerContext,
  pilotId: string,
): Promise<SessionTokens> {
  const { database, config, clock } = context;
  const [{ id: sessionId, generation }] = await database
    .insert(sessions)
    .values({ pilotId, refreshedAt: formatInstant(clock.getTimeMs()) })
    .returning();
  return new TokenSigner(config, clock).signTokens({ pilotId, sessionId, generation });
}

/**
 * Rotates a refresh token. A token stays valid until its successor is used, so a request whose
 * response was lost can be repeated. Using it after that indicates theft and ends the session.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<SessionTokens> {
  const { database, config, clock } = context;
  const signer = new TokenSigner(config, clock);
  const claims = await signer.verifyToken('refresh', refreshToken);
  if (!claims) {
    throw new HttpError('session_ended', 'refreshToken is invalid or expired');
  }
  if ((await database.$count(deletionRequests, eq(deletionRequests.pilotId, claims.pilotId))) > 0) {
    throw new HttpError('account_deleted', 'The account of refreshToken has been deleted');
  }
  const generation = claims.generation + 1;
  const [session] = await database
    .update(sessions)
    .set({ generation, refreshedAt: formatInstant(clock.getTimeMs()) })
    .where(and(eq(sessions.id, claims.sessionId), lte(sessions.generation, generation)))
    .returning();
  if (!session) {
    await endSessions(database, eq(sessions.id, claims.sessionId));
    throw new HttpError('session_ended', 'The session of refreshToken has ended');
  }
  return signer.signTokens({ ...claims, generation });
}

/** Idempotent: an invalid token has no session left to end. */
export async function endSession(context: ServerContext, refreshToken: string): Promise<void> {
  const signer = new TokenSigner(context.config, context.clock);
  const claims = await signer.verifyToken('refresh', refreshToken);
  if (claims) {
    await endSessions(context.database, eq(sessions.id, claims.sessionId));
  }
}
