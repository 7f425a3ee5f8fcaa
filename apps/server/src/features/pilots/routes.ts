import { routes, type Route } from '@flight-logger/contract';
import { HOUR_MS } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute, type RouteHandler } from '../../http/handler';
import type { RateLimit } from '../../http/rateLimiter';
import {
  acceptFriendship,
  blockPilot,
  changeFriendship,
  deleteFriendship,
  requestFriendship,
  setRetrieve,
  unblockPilot,
  type FriendshipChange,
} from './friendships';
import { getPilot, listRelatedPilots, searchPilots } from './queries';

// Enough to add a whole competition field in one evening.
const FRIEND_REQUESTS_PER_PILOT: RateLimit = {
  name: 'friend_requests_per_pilot',
  maxCount: 200,
  windowMs: HOUR_MS,
};

export function createPilotsFeature({ database, rateLimiter }: ServerContext): ServerFeature {
  function handleChange(
    route: Route<{ id: string }, undefined, undefined, void>,
    change: FriendshipChange,
  ): RouteHandler {
    return handleRoute(route, ({ pilotId, params }) =>
      changeFriendship(database, { callerId: pilotId, otherId: params.id }, change),
    );
  }

  return {
    routes: [
      handleRoute(routes.searchPilots, ({ pilotId, query }) =>
        searchPilots(database, pilotId, query.search),
      ),
      handleRoute(routes.getPilot, ({ pilotId, params }) => getPilot(database, pilotId, params.id)),
      handleRoute(routes.listRelatedPilots, ({ pilotId }) => listRelatedPilots(database, pilotId)),

      handleRoute(routes.requestFriendship, async ({ pilotId, params }) => {
        await rateLimiter.consume(FRIEND_REQUESTS_PER_PILOT, pilotId);
        await changeFriendship(
          database,
          { callerId: pilotId, otherId: params.id },
          requestFriendship,
        );
      }),
      handleRoute(routes.setRetrieve, ({ pilotId, params, body }) =>
        changeFriendship(database, { callerId: pilotId, otherId: params.id }, (transaction, pair) =>
          setRetrieve(transaction, pair, body.isRetrieve),
        ),
      ),
      handleChange(routes.acceptFriendship, acceptFriendship),
      handleChange(routes.deleteFriendship, deleteFriendship),
      handleChange(routes.blockPilot, blockPilot),
      handleChange(routes.unblockPilot, unblockPilot),
    ],
  };
}
