import { routes, type FollowLink } from '@flight-logger/contract';
import { formatInstant, HOUR_MS } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { createNotFoundError } from '../../http/errors';
import { handlePublicRoute, handleRoute } from '../../http/handler';
import { getFollowView } from './followView';
import { sendFollowPage, sendFollowPageAsset } from './page';
import {
  deleteFollowLink,
  findFollowLink,
  insertFollowLink,
  listFollowLinks,
  type FollowLinkRow,
} from './queries';
import { createFollowToken, verifyFollowToken } from './tokens';

export function createFollowLinksFeature({
  database,
  clock,
  config,
}: ServerContext): ServerFeature {
  function createLinkResponse({ id, label, expiresAt }: FollowLinkRow): FollowLink {
    return { id, label, expiresAt, path: `/follow/${createFollowToken(config.TOKEN_SECRET, id)}` };
  }

  return {
    routes: [
      handleRoute(routes.listFollowLinks, async ({ pilotId }) => {
        const links = await listFollowLinks(database, pilotId, clock.getTimeMs());
        return links.map(createLinkResponse);
      }),
      handleRoute(routes.createFollowLink, async ({ pilotId, body: { label, durationHours } }) => {
        const nowMs = clock.getTimeMs();
        const expiresAt = formatInstant(nowMs + durationHours * HOUR_MS);
        const link = await insertFollowLink(database, { pilotId, label, expiresAt }, nowMs);
        return createLinkResponse(link);
      }),
      handleRoute(routes.revokeFollowLink, ({ pilotId, params }) =>
        deleteFollowLink(database, pilotId, params.id),
      ),
      handlePublicRoute(routes.getFollowView, async ({ params }) => {
        const nowMs = clock.getTimeMs();
        const linkId = verifyFollowToken(config.TOKEN_SECRET, params.token);
        const link = linkId && (await findFollowLink(database, linkId, nowMs));
        if (!link) {
          throw createNotFoundError('Follow link');
        }
        return getFollowView(database, link.pilotId, nowMs);
      }),
      handlePublicRoute(routes.getFollowPage, async ({ response }) => sendFollowPage(response)),
      handlePublicRoute(routes.getFollowPageAsset, async ({ params, response }) =>
        sendFollowPageAsset(response, params.fileName),
      ),
    ],
  };
}
