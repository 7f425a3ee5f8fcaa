import { z } from 'zod';

import { defineRoute } from '../route';

export const DELETION_CONFIRMATION = 'DELETE';

export const deletionRoutes = {
  requestDeletion: defineRoute({
    method: 'post',
    path: '/deletion-requests',
    summary: "Close the caller's account now, and queue its data for the daily purge",
    access: 'session',
    body: z.object({ confirmation: z.literal(DELETION_CONFIRMATION) }),
  }),
};
