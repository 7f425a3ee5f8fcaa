import { routes } from '@flight-logger/contract';
import { MINUTE_MS } from '@flight-logger/core';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { getBearerToken } from '../../http/bearerToken';
import { createNotFoundError, HttpError } from '../../http/errors';
import { handlePublicRoute, type RouteHandler } from '../../http/handler';
import { decodeOsmAndRequest } from './decoders/osmAnd';
import { receiveMessage } from './ingestMessage';
import { parsePosition } from './message';
import { hashToken } from './pairing';
import { findTracker, isDevice } from './queries';
import { trackers, type TrackerRow } from './tables';

// High enough for a device that uploads its backlog after a gap in coverage.
const MESSAGE_RATE_LIMIT = { name: 'tracker_messages', maxCount: 1200, windowMs: MINUTE_MS };

function verifyToken({ tokenHash }: TrackerRow, token: string | undefined): void {
  if (tokenHash !== null && hashToken(token ?? '') !== tokenHash) {
    throw new HttpError(
      'unauthorized',
      'Missing or wrong token. Send it as "Authorization: Bearer TOKEN" or in the token query ' +
        'parameter, or pair the device again as "ID only"',
    );
  }
}

async function ingestOsmAndRequest(
  context: ServerContext,
  parameters: Record<string, unknown>,
): Promise<Record<string, never>> {
  const { id, timeMs, position } = decodeOsmAndRequest(parameters);
  const tracker = await findTracker(context.database, eq(trackers.tokenHash, hashToken(id)));
  if (!tracker) {
    throw new HttpError('invalid_request', 'id: expected the token of a paired tracker');
  }
  await context.rateLimiter.consume(MESSAGE_RATE_LIMIT, tracker.id);
  await receiveMessage(context, tracker, {
    timeMs: timeMs ?? context.clock.getTimeMs(),
    // The protocol's speed is in knots but some clients send m/s, so it is derived instead.
    position: position && { ...position, speedKmh: null },
  });
  return {};
}

/** The endpoints that devices call. */
export function createDeviceRoutes(context: ServerContext): RouteHandler[] {
  return [
    handlePublicRoute(routes.ingestTrackerFix, async ({ body, query, request }) => {
      const tracker = await findTracker(context.database, isDevice('tracker', body.deviceId));
      if (!tracker) {
        throw createNotFoundError('Tracker');
      }
      verifyToken(tracker, query.token ?? getBearerToken(request));
      await context.rateLimiter.consume(MESSAGE_RATE_LIMIT, tracker.id);
      const message = { timeMs: Date.parse(body.t), position: parsePosition(body) };
      await receiveMessage(context, tracker, message);
    }),
    handlePublicRoute(routes.ingestOsmAndQuery, ({ query }) => ingestOsmAndRequest(context, query)),
    handlePublicRoute(routes.ingestOsmAndBody, ({ query, body }) =>
      ingestOsmAndRequest(context, { ...query, ...body }),
    ),
  ];
}
