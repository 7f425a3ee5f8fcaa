import { z } from 'zod';

import { defineRoute } from '../route';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  latLonSchema,
  MAX_NAME_LENGTH,
} from '../scalars';

export const MAX_FOLLOW_LINK_COUNT = 20;
export const MAX_FOLLOW_LINK_DURATION_HOURS = 30 * 24;

export const followLinkFieldsSchema = z.object({
  label: createTextSchema(MAX_NAME_LENGTH),
  durationHours: z.int().min(1).max(MAX_FOLLOW_LINK_DURATION_HOURS),
});

const followLinkSchema = z.object({
  id: idSchema,
  /** Who the link is for. Only the pilot sees it. */
  label: z.string(),
  expiresAt: instantSchema,
  /** Append it to the server's address to get the URL to share. */
  path: z.string(),
});
export type FollowLink = z.infer<typeof followLinkSchema>;

/** Ready to display: the server formats it in the pilot's units, and ages it by its own clock. */
const followViewSchema = z.object({
  displayName: z.string(),
  /** Null while sharing is off, or when there is no fix from the last 24 h. */
  position: latLonSchema
    .extend({
      statusText: z.string(),
      ageText: z.string(),
      altitudeText: z.string(),
      speedText: z.string(),
      sourceText: z.string(),
      isStale: z.boolean(),
    })
    .nullable(),
  trail: z.array(latLonSchema),
});
export type FollowView = z.infer<typeof followViewSchema>;

const tokenParamsSchema = z.object({ token: z.string() });

export const followLinkRoutes = {
  listFollowLinks: defineRoute({
    method: 'get',
    path: '/follow-links',
    summary: "List the caller's unexpired follow links",
    access: 'session',
    response: z.array(followLinkSchema),
  }),
  createFollowLink: defineRoute({
    method: 'post',
    path: '/follow-links',
    summary: "Create a link that shows the caller's live position without an account",
    access: 'session',
    body: followLinkFieldsSchema,
    response: followLinkSchema,
  }),
  revokeFollowLink: defineRoute({
    method: 'delete',
    path: '/follow-links/:id',
    summary: "Revoke one of the caller's follow links",
    access: 'session',
    params: idParamsSchema,
  }),
  getFollowPage: defineRoute({
    method: 'get',
    path: '/follow/:token',
    summary: 'Get the web page of a follow link',
    access: 'public',
    params: tokenParamsSchema,
    responseContentType: 'text/html',
  }),
  getFollowView: defineRoute({
    method: 'get',
    path: '/follow/:token/view',
    summary: 'Get the position and the trail that a follow link shows',
    access: 'public',
    params: tokenParamsSchema,
    response: followViewSchema,
  }),
  getFollowPageAsset: defineRoute({
    method: 'get',
    path: '/follow-assets/:fileName',
    summary: 'Get a script or a style sheet of the follow page',
    access: 'public',
    params: z.object({ fileName: z.string() }),
    responseContentType: '*/*',
  }),
};
