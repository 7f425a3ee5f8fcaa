import { z } from 'zod';

import { wingClassSchema } from '../profile';
import { defineRoute } from '../route';
import { createTextSchema, idParamsSchema, idSchema, MAX_NAME_LENGTH } from '../scalars';

export const MAX_PILOT_SEARCH_RESULT_COUNT = 30;
/** Includes the requests that a pilot has sent. */
export const MAX_FRIEND_COUNT = 1000;
export const MAX_BLOCK_COUNT = 1000;
export const MAX_RELATED_PILOT_COUNT = 3000;

/** A pilot as the caller sees them: without an email or a phone number. */
const pilotSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  wingClass: wingClassSchema,
  homeSiteName: z.string().nullable(),
  /** 'blocked' is the caller's own block. A pilot who blocks the caller is not found. */
  relationship: z.enum(['self', 'none', 'request_sent', 'request_received', 'friend', 'blocked']),
  /** The caller has made this pilot their retrieve member. */
  isRetrieve: z.boolean(),
  /** This pilot has made the caller their retrieve member. */
  isCallerRetrieve: z.boolean(),
});
export type Pilot = z.infer<typeof pilotSchema>;

/** In every path, id is the other pilot's. */
export const pilotRoutes = {
  searchPilots: defineRoute({
    method: 'get',
    path: '/pilots',
    summary: 'Search other pilots by name, ignoring case and accents',
    access: 'session',
    query: z.object({ search: createTextSchema(MAX_NAME_LENGTH) }),
    response: z.array(pilotSchema),
  }),
  getPilot: defineRoute({
    method: 'get',
    path: '/pilots/:id',
    summary: 'Get a pilot and their relationship to the caller',
    access: 'session',
    params: idParamsSchema,
    response: pilotSchema,
  }),
  listRelatedPilots: defineRoute({
    method: 'get',
    path: '/friendships',
    summary: "List the caller's friends, open requests and blocks",
    access: 'session',
    response: z.array(pilotSchema),
  }),
  requestFriendship: defineRoute({
    method: 'put',
    path: '/friendships/:id',
    summary: 'Send a friend request, or accept the one that the pilot has already sent',
    access: 'session',
    params: idParamsSchema,
  }),
  acceptFriendship: defineRoute({
    method: 'put',
    path: '/friendships/:id/acceptance',
    summary: "Accept a pilot's friend request",
    access: 'session',
    params: idParamsSchema,
  }),
  deleteFriendship: defineRoute({
    method: 'delete',
    path: '/friendships/:id',
    summary: 'Cancel or decline a request, or end a friendship',
    access: 'session',
    params: idParamsSchema,
  }),
  setRetrieve: defineRoute({
    method: 'put',
    path: '/friendships/:id/retrieve',
    summary: "Add a friend to the caller's retrieve members, or remove them",
    access: 'session',
    params: idParamsSchema,
    body: z.object({ isRetrieve: z.boolean() }),
  }),
  blockPilot: defineRoute({
    method: 'put',
    path: '/blocks/:id',
    summary: 'End any friendship with a pilot, and hide the two from each other',
    access: 'session',
    params: idParamsSchema,
  }),
  unblockPilot: defineRoute({
    method: 'delete',
    path: '/blocks/:id',
    summary: "Remove the caller's own block of a pilot",
    access: 'session',
    params: idParamsSchema,
  }),
};
