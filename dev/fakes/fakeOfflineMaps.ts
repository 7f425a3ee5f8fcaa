import { NetworkError } from '../../apps/mobile/src/api/errors';
import type {
  MapPackOptions,
  MapPackRequest,
  OfflineMaps,
} from '../../apps/mobile/src/services/offlineMaps';

const PACK_SIZE_BYTES = 8_000_000;

/** Records the packs that were requested. It stores no tiles. */
export class FakeOfflineMaps implements OfflineMaps {
  readonly packs = new Map<string, MapPackRequest & { isComplete: boolean }>();
  /** Awaited when half of a pack has arrived, so that a test can interrupt the download. */
  onHalfway?: () => unknown;

  constructor(private readonly isOnline: () => boolean) {}

  async downloadPack(
    request: MapPackRequest,
    { signal, onProgress }: MapPackOptions,
  ): Promise<void> {
    this.packs.set(request.id, { ...request, isComplete: false });
    onProgress({ fraction: 0.5, sizeBytes: PACK_SIZE_BYTES / 2 });
    await this.onHalfway?.();
    if (signal.aborted || !this.isOnline()) {
      throw new NetworkError(`The download of pack ${request.id} was interrupted`);
    }
    this.packs.set(request.id, { ...request, isComplete: true });
    onProgress({ fraction: 1, sizeBytes: PACK_SIZE_BYTES });
  }

  async deletePack(id: string): Promise<void> {
    this.packs.delete(id);
  }
}
