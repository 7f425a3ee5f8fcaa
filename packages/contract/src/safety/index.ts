import { z } from 'zod';

import { liveFixSchema } from '../live/position';
import { defineRoute } from '../route';
import { idParamsSchema, idSchema, instantSchema } from '../scalars';

export const NO_RESPONSE_TIMEOUT_MINUTES = 15;

export const namedPilotSchema = z.object({ id: idSchema, displayName: z.string() });

export const activeSosSchema = z.object({
  id: idSchema,
  pressedAt: instantSchema,
  /** The retrieve members who have opened it. */
  seenBy: z.array(namedPilotSchema),
});
export type ActiveSos = z.infer<typeof activeSosSchema>;

const landingStatusSchema = z.enum(['ok', 'need_lift', 'picked_up']);
export type LandingStatus = z.infer<typeof landingStatusSchema>;

/** A pilot's newest report. It lasts 24 h; flying again ends any but an open lift request. */
export const landingReportSchema = z.object({
  id: idSchema,
  status: landingStatusSchema,
  reportedAt: instantSchema,
  /** The retrieve members who tapped "I'm coming". */
  drivers: z.array(namedPilotSchema),
});
export type LandingReport = z.infer<typeof landingReportSchema>;

// pressedAt and reportedAt are on the phone's clock; the server corrects them by X-Client-Time.
export const safetyRoutes = {
  raiseSos: defineRoute({
    method: 'put',
    path: '/sos/:id',
    summary: 'Raise an SOS. A repeat alerts nobody again, and moves it if its fix is newer',
    access: 'session',
    params: idParamsSchema,
    // An unusable fix must not make the server reject an SOS.
    body: z.object({ pressedAt: instantSchema, fix: liveFixSchema.nullable().catch(null) }),
  }),
  cancelSos: defineRoute({
    method: 'delete',
    path: '/sos/:id',
    summary: "Cancel the caller's SOS permanently, even one that has not arrived yet",
    access: 'session',
    params: idParamsSchema,
  }),
  markSosSeen: defineRoute({
    method: 'put',
    path: '/sos/:id/seen',
    summary: 'Tell a pilot that the caller, their retrieve member, has seen their SOS',
    access: 'session',
    params: idParamsSchema,
  }),
  reportLandingStatus: defineRoute({
    method: 'put',
    path: '/landing-reports/:id',
    summary: 'Tell the permitted viewers that the caller is OK, needs a lift or was picked up',
    access: 'session',
    params: idParamsSchema,
    body: landingReportSchema.pick({ status: true, reportedAt: true }),
  }),
  offerLift: defineRoute({
    method: 'put',
    path: '/landing-reports/:id/driver',
    summary: 'Say that the caller, a retrieve member, is coming',
    access: 'session',
    params: idParamsSchema,
  }),
  withdrawLiftOffer: defineRoute({
    method: 'delete',
    path: '/landing-reports/:id/driver',
    summary: 'Say that the caller is no longer coming',
    access: 'session',
    params: idParamsSchema,
  }),
  confirmPickup: defineRoute({
    method: 'put',
    path: '/landing-reports/:id/pickup',
    summary: 'Say that the caller, a retrieve member, has picked the pilot up',
    access: 'session',
    params: idParamsSchema,
  }),
};
