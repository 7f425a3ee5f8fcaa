import { OfflineManager, type OfflinePack } from '@maplibre/maplibre-react-native';

import { NetworkError } from '../api/errors';
import type { MapPackOptions, MapPackRequest, OfflineMaps } from '../services/offlineMaps';

// The library throttles its events and drops the first on Android, so completion can go unreported.
const POLL_INTERVAL_MS = 500;
// The renderer retries a failed request by itself, without ever giving up.
const MAX_STALLED_POLL_COUNT = 120;

async function findPack(id: string): Promise<OfflinePack | undefined> {
  return (await OfflineManager.getPacks()).find((pack) => pack.metadata.id === id);
}

async function createPack({ id, styleUrl, bounds, maxZoom }: MapPackRequest): Promise<OfflinePack> {
  const ignoreEvent = (): void => {};
  const pack = await OfflineManager.createPack(
    {
      mapStyle: styleUrl,
      bounds: [bounds.west, bounds.south, bounds.east, bounds.north],
      minZoom: 0,
      maxZoom,
      metadata: { id },
    },
    ignoreEvent,
    ignoreEvent,
  );
  OfflineManager.removeListener(pack.id);
  return pack;
}

async function waitUntilComplete(
  pack: OfflinePack,
  { signal, onProgress }: MapPackOptions,
): Promise<void> {
  let completedCount = 0;
  let stalledPollCount = 0;
  while (!signal.aborted && stalledPollCount < MAX_STALLED_POLL_COUNT) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const status = await pack.status();
    onProgress({
      fraction: status.completedResourceCount / Math.max(1, status.requiredResourceCount),
      sizeBytes: status.completedResourceSize,
    });
    if (status.state === 'complete') {
      return;
    }
    stalledPollCount = status.completedResourceCount === completedCount ? stalledPollCount + 1 : 0;
    completedCount = status.completedResourceCount;
  }
  throw new NetworkError(`The map pack stopped after ${completedCount} resources`);
}

export const offlineMaps: OfflineMaps = {
  async downloadPack(request, options) {
    const pack = (await findPack(request.id)) ?? (await createPack(request));
    await pack.resume();
    try {
      await waitUntilComplete(pack, options);
    } finally {
      await pack.pause();
    }
  },

  async deletePack(id) {
    const pack = await findPack(id);
    if (pack) {
      await OfflineManager.deletePack(pack.id);
    }
  },
};
