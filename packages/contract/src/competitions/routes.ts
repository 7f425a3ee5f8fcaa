import { z } from 'zod';

import { defineRoute } from '../route';
import { dateSchema, idParamsSchema, idSchema } from '../scalars';
import {
  competitionFieldsSchema,
  competitionSchema,
  entryFlightSchema,
  exclusionFieldsSchema,
  leaderboardRowSchema,
} from './schemas';

const MAX_OFFSET = 1_000_000;

const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).max(MAX_OFFSET).default(0),
});
const exclusionParamsSchema = idParamsSchema.extend({ flightId: idSchema });

export const competitionRoutes = {
  listCompetitions: defineRoute({
    method: 'get',
    path: '/competitions',
    summary: 'List competitions: unfinished before finished, and joined ones first within each',
    access: 'session',
    // today is the caller's date. The default is the date in UTC.
    query: pageQuerySchema.extend({ today: dateSchema.optional() }),
    response: z.array(competitionSchema),
  }),
  getCompetition: defineRoute({
    method: 'get',
    path: '/competitions/:id',
    summary: "Get a competition with the caller's rank and score",
    access: 'session',
    params: idParamsSchema,
    response: competitionSchema,
  }),
  putCompetition: defineRoute({
    method: 'put',
    path: '/competitions/:id',
    summary: 'Create a competition, or edit one that the caller organises',
    access: 'session',
    params: idParamsSchema,
    body: competitionFieldsSchema,
  }),
  deleteCompetition: defineRoute({
    method: 'delete',
    path: '/competitions/:id',
    summary: 'Delete a competition that the caller organises and no other pilot has joined',
    access: 'session',
    params: idParamsSchema,
  }),
  recomputeScores: defineRoute({
    method: 'post',
    path: '/competitions/:id/recompute',
    summary: 'Recompute every score of a competition that the caller organises',
    access: 'session',
    params: idParamsSchema,
  }),
  joinCompetition: defineRoute({
    method: 'put',
    path: '/competitions/:id/entry',
    summary: 'Join a competition',
    access: 'session',
    params: idParamsSchema,
  }),
  leaveCompetition: defineRoute({
    method: 'delete',
    path: '/competitions/:id/entry',
    summary: 'Leave a competition',
    access: 'session',
    params: idParamsSchema,
  }),
  getLeaderboard: defineRoute({
    method: 'get',
    path: '/competitions/:id/leaderboard',
    summary: 'Get a page of the leaderboard',
    access: 'session',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: z.array(leaderboardRowSchema),
  }),
  listEntryFlights: defineRoute({
    method: 'get',
    path: '/competitions/:id/entries/:pilotId/flights',
    summary: "List the entrant's flights that the caller may see, with whether each counts",
    access: 'session',
    params: idParamsSchema.extend({ pilotId: idSchema }),
    query: pageQuerySchema,
    response: z.array(entryFlightSchema),
  }),
  excludeFlight: defineRoute({
    method: 'put',
    path: '/competitions/:id/exclusions/:flightId',
    summary: "Exclude an entrant's flight from a competition that the caller organises",
    access: 'session',
    params: exclusionParamsSchema,
    body: exclusionFieldsSchema,
  }),
  deleteExclusion: defineRoute({
    method: 'delete',
    path: '/competitions/:id/exclusions/:flightId',
    summary: 'Let an excluded flight count again',
    access: 'session',
    params: exclusionParamsSchema,
  }),
};
