import { getLiveChannel, getLiveRefreshChannel, livePositionSchema } from '@flight-logger/contract';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { publishEvent, type EventListener, type ServerEvent } from '../../db/events';
import type { ChannelHub } from '../../socket/channelHub';

// The largest item, a position, takes under 250 bytes of an event's 7,900.
const MAX_ITEM_COUNT_PER_EVENT = 30;

export const positionsAcceptedEvent = {
  name: 'positions_accepted',
  payloadSchema: z.array(z.object({ pilotId: z.string(), position: livePositionSchema })),
};

/** The ids of the pilots whose audience may have changed. */
export const liveAccessChangedEvent = {
  name: 'live_access_changed',
  payloadSchema: z.array(z.string()),
};

/** The ids of the viewers whose apps must fetch again. */
export const liveViewsChangedEvent = {
  name: 'live_views_changed',
  payloadSchema: z.array(z.string()),
};

/** Publishes items in as many events as their size needs. */
export async function publishItems<Item>(
  transaction: Database,
  event: ServerEvent<Item[]>,
  items: Item[],
): Promise<void> {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += MAX_ITEM_COUNT_PER_EVENT) {
    chunks.push(items.slice(index, index + MAX_ITEM_COUNT_PER_EVENT));
  }
  await publishEvent(transaction, event, ...chunks);
}

/** Events arrive in commit order, so a revocation takes effect before any later position. */
export function forwardLiveEvents(events: EventListener, channels: ChannelHub): void {
  events.subscribe(positionsAcceptedEvent, (items) =>
    items.forEach(({ pilotId, position }) => channels.broadcast(getLiveChannel(pilotId), position)),
  );
  events.subscribe(liveAccessChangedEvent, (pilotIds) =>
    pilotIds.forEach((pilotId) => channels.reauthorize(getLiveChannel(pilotId))),
  );
  events.subscribe(liveViewsChangedEvent, (viewerIds) =>
    viewerIds.forEach((viewerId) => channels.broadcast(getLiveRefreshChannel(viewerId), {})),
  );
}
