import { routes } from '@flight-logger/contract';
import { formatInstant, getLocalDate, HOUR_MS } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute } from '../../http/handler';
import type { RateLimit } from '../../http/rateLimiter';
import { joinCompetition, leaveCompetition } from './entries';
import { listEntryFlights } from './entryFlights';
import { deleteCompetition, putCompetition, recomputeCompetition, setExclusion } from './organiser';
import { getCompetition, getLeaderboard, listCompetitions } from './queries';

// Entrants' uploads wait while their competition is recounted.
const RECOUNTS_PER_ORGANISER: RateLimit = {
  name: 'recounts_per_organiser',
  maxCount: 120,
  windowMs: HOUR_MS,
};

export function createCompetitionsFeature({
  database,
  clock,
  rateLimiter,
}: ServerContext): ServerFeature {
  return {
    routes: [
      handleRoute(routes.listCompetitions, ({ pilotId, query }) => {
        const today = query.today ?? getLocalDate(clock.getTimeMs(), 0);
        return listCompetitions(database, pilotId, { today, offset: query.offset });
      }),
      handleRoute(routes.getCompetition, ({ pilotId, params }) =>
        getCompetition(database, pilotId, params.id),
      ),
      handleRoute(routes.getLeaderboard, ({ pilotId, params, query }) =>
        getLeaderboard(database, pilotId, { competitionId: params.id, offset: query.offset }),
      ),
      handleRoute(routes.listEntryFlights, ({ pilotId, params, query }) => {
        const key = { competitionId: params.id, pilotId: params.pilotId };
        return listEntryFlights(database, pilotId, key, query.offset);
      }),

      handleRoute(routes.joinCompetition, ({ pilotId, params }) => {
        const joinedAt = formatInstant(clock.getTimeMs());
        return joinCompetition(database, { competitionId: params.id, pilotId }, joinedAt);
      }),
      handleRoute(routes.leaveCompetition, ({ pilotId, params }) =>
        leaveCompetition(database, { competitionId: params.id, pilotId }),
      ),

      handleRoute(routes.putCompetition, async ({ pilotId, params: { id }, body }) => {
        await rateLimiter.consume(RECOUNTS_PER_ORGANISER, pilotId);
        await putCompetition(database, { id, organiserId: pilotId }, body);
      }),
      handleRoute(routes.recomputeScores, async ({ pilotId, params: { id } }) => {
        await rateLimiter.consume(RECOUNTS_PER_ORGANISER, pilotId);
        await recomputeCompetition(database, { id, organiserId: pilotId });
      }),
      handleRoute(routes.deleteCompetition, ({ pilotId, params: { id } }) =>
        deleteCompetition(database, { id, organiserId: pilotId }),
      ),
      handleRoute(routes.excludeFlight, ({ pilotId, params: { id, flightId }, body }) =>
        setExclusion(database, { id, organiserId: pilotId }, { flightId, reason: body.reason }),
      ),
      handleRoute(routes.deleteExclusion, ({ pilotId, params: { id, flightId } }) =>
        setExclusion(database, { id, organiserId: pilotId }, { flightId, reason: null }),
      ),
    ],
  };
}
