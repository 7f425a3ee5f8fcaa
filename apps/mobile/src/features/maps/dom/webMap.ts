import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, setWorkerUrl, type MapOptions } from 'maplibre-gl';
import workerSourceText from 'maplibre-gl/dist/maplibre-gl-csp-worker.js';

import type { MapContent, MapSource } from '../../../services/mapView';
import { updateSources } from './updateSources';

const TILE_RETRY_DELAY_MS = 10_000;

// maplibre-gl builds its default worker from the text of its own functions, which bundling breaks.
setWorkerUrl(URL.createObjectURL(new Blob([workerSourceText], { type: 'text/javascript' })));

/** A maplibre-gl map that shows MapContent. */
export class WebMap {
  readonly map: MapLibreMap;
  private content?: MapContent;
  /** Undefined until the current style has loaded. */
  private drawnSources?: MapSource[];
  private readonly retryTimerBySourceId = new Map<string, number>();

  constructor(options: MapOptions) {
    this.map = new MapLibreMap({ attributionControl: false, ...options });
    this.map.on('style.load', () => {
      this.drawnSources = [];
      this.drawSources();
      this.content?.onStyleLoad?.();
    });
    this.map.on('error', (event) => this.reportError(event));
  }

  get isStyleLoaded(): boolean {
    return this.drawnSources !== undefined;
  }

  setContent(content: MapContent): void {
    const previousStyle = this.content?.mapStyle;
    this.content = content;
    if (JSON.stringify(previousStyle) !== JSON.stringify(content.mapStyle)) {
      this.drawnSources = undefined;
      this.map.setStyle(content.mapStyle, { diff: false });
    }
    this.drawSources();
  }

  destroy(): void {
    this.retryTimerBySourceId.forEach((timer) => window.clearTimeout(timer));
    this.map.remove();
  }

  private drawSources(): void {
    if (this.drawnSources) {
      const sources = this.content?.sources ?? [];
      updateSources(this.map, this.drawnSources, sources);
      this.drawnSources = sources;
    }
  }

  private reportError({ error, sourceId }: { error: unknown; sourceId?: string }): void {
    if (!this.isStyleLoaded) {
      this.content?.onLoadError?.('style');
    } else if (sourceId) {
      this.content?.onLoadError?.('tiles');
      this.scheduleTileRetry(sourceId);
    } else {
      console.warn(error);
    }
  }

  private scheduleTileRetry(sourceId: string): void {
    window.clearTimeout(this.retryTimerBySourceId.get(sourceId));
    const timer = window.setTimeout(() => {
      if (this.map.getSource(sourceId)) {
        this.map.refreshTiles(sourceId);
      }
    }, TILE_RETRY_DELAY_MS);
    this.retryTimerBySourceId.set(sourceId, timer);
  }
}
