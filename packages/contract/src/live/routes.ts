import { z } from 'zod';

import { settingsFieldsSchema, wingClassSchema } from '../profile';
import { defineRoute } from '../route';
import { activeSosSchema, landingReportSchema, namedPilotSchema } from '../safety';
import { livePositionSchema, positionReportSchema, trailSchema } from './position';

/** Carries a LiveMessage for each of the pilot's fixes. */
export function getLiveChannel(pilotId: string): string {
  return `live:${pilotId}`;
}

/** The viewer's own channel. Any message means: fetch listLivePilots and getOwnLiveView again. */
export function getLiveRefreshChannel(viewerId: string): string {
  return `refresh:${viewerId}`;
}

/** A pilot whose live channel the caller may subscribe to. */
const livePilotSchema = namedPilotSchema.extend({
  wingClass: wingClassSchema,
  /** Null when there is no fix from the last 24 h. */
  position: livePositionSchema.nullable(),
  trail: trailSchema,
  landingReport: landingReportSchema.nullable(),
  /** Whether the caller is this pilot's retrieve member. If not, the fields below are null. */
  isViewerRetrieve: z.boolean(),
  phoneNumber: z.string().nullable(),
  sos: activeSosSchema.nullable(),
  alert: z.enum(['position_timeout', 'no_response']).nullable(),
});
export type LivePilot = z.infer<typeof livePilotSchema>;

const ownLiveStatusSchema = z.object({
  liveShare: settingsFieldsSchema.shape.liveShare,
  viewerCount: z.int(),
  retrieveMemberCount: z.int(),
  /** An SOS that appears here has been delivered to the server. */
  sos: activeSosSchema.nullable(),
  landingReport: landingReportSchema.nullable(),
});
export type OwnLiveStatus = z.infer<typeof ownLiveStatusSchema>;

const ownLiveViewSchema = ownLiveStatusSchema.extend({
  viewers: z.array(namedPilotSchema),
  retrieveMembers: z.array(namedPilotSchema.extend({ phoneNumber: z.string().nullable() })),
  followLinkCount: z.int(),
});
export type OwnLiveView = z.infer<typeof ownLiveViewSchema>;

/** outdated: not newer than the pilot's newest fix from any source, or older than 24 h. */
const fixOutcomeSchema = z.enum(['accepted', 'outdated', 'future_dated', 'sharing_off']);
export type FixOutcome = z.infer<typeof fixOutcomeSchema>;

export const liveRoutes = {
  publishPosition: defineRoute({
    method: 'post',
    path: '/live/positions',
    summary: "Publish the caller's newest position. With sharing off, it only moves an active SOS",
    access: 'token',
    body: positionReportSchema,
    // A phone in the background has no socket, so the response carries its status.
    response: ownLiveStatusSchema.extend({ outcome: fixOutcomeSchema }),
  }),
  deletePositions: defineRoute({
    method: 'delete',
    path: '/live/positions',
    summary: "Delete the caller's stored positions, so that stopping in flight raises no alert",
    access: 'session',
  }),
  listLivePilots: defineRoute({
    method: 'get',
    path: '/live/pilots',
    summary: 'List the other pilots whom the caller may follow, with or without a position',
    access: 'session',
    response: z.array(livePilotSchema),
  }),
  getOwnLiveView: defineRoute({
    method: 'get',
    path: '/live/me',
    summary: 'Get who can see the caller, and the state of their SOS and their retrieve',
    access: 'session',
    response: ownLiveViewSchema,
  }),
};
