import { z } from 'zod';

import { defineRoute } from '../route';
import { idSchema } from '../scalars';

const MAX_PUSH_TOKEN_LENGTH = 200;

/** The Android notification channels that the app must create. */
export const PUSH_CHANNEL_IDS = { emergency: 'emergency', retrieve: 'retrieve' } as const;

/** The data of a notification. pilotId is the pilot that it is about. */
export const pushDataSchema = z.object({
  kind: z.enum([
    'sos',
    'sos_cancelled',
    'sos_seen',
    'ok',
    'need_lift',
    'picked_up',
    'lift_offered',
    'lift_offer_withdrawn',
    'position_timeout',
    'positions_resumed',
    'no_response',
  ]),
  pilotId: idSchema,
});
export type PushData = z.infer<typeof pushDataSchema>;

export const pushRoutes = {
  putPushToken: defineRoute({
    method: 'put',
    path: '/push-token',
    summary: "Register this device's Expo push token until its session ends",
    access: 'session',
    body: z.object({
      token: z
        .string()
        .max(MAX_PUSH_TOKEN_LENGTH)
        .regex(/^Expo(nent)?PushToken\[[!-~]+\]$/),
    }),
  }),
};
