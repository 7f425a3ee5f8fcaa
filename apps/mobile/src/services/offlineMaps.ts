import type { MapBounds } from './mapView';

export interface MapPackRequest {
  id: string;
  styleUrl: string;
  bounds: MapBounds;
  maxZoom: number;
}

export interface MapPackProgress {
  /** From 0 to 1. */
  fraction: number;
  sizeBytes: number;
}

export interface MapPackOptions {
  signal: AbortSignal;
  onProgress(progress: MapPackProgress): void;
}

/** The map renderer's own store of styles and tiles, which every MapView reads. */
export interface OfflineMaps {
  /**
   * Creates the pack, or continues the one with request.id. Resolves when it is complete. After a
   * failure or an abort it rejects, and keeps what has arrived.
   */
  downloadPack(request: MapPackRequest, options: MapPackOptions): Promise<void>;
  /** Does nothing if no pack has this id. */
  deletePack(id: string): Promise<void>;
}
