import { Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';

import { normalizeBounds, normalizePosition } from '../../apps/mobile/src/features/maps/geometry';
import {
  CAMERA_PADDING_PT,
  PRESS_RADIUS_PT,
  type MapCamera,
  type MapSource,
  type MapViewProps,
} from '../../apps/mobile/src/services/mapView';
import { updateSources } from './browserMapSources';

const TILE_RETRY_DELAY_MS = 10_000;

function isEqualJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Applies MapViewProps to a maplibre-gl map. */
export class BrowserMap {
  readonly map: MapLibreMap;
  private props?: MapViewProps;
  /** Undefined until the current style has loaded. */
  private drawnSources?: MapSource[];
  private readonly retryTimers = new Map<string, number>();

  constructor(container: HTMLElement) {
    this.map = new MapLibreMap({ container, attributionControl: false, dragRotate: false });
    this.map.on('style.load', () => {
      this.drawnSources = [];
      this.drawSources();
      this.props?.onStyleLoad?.();
      this.reportRegion(false);
    });
    this.map.on('error', (event) => this.reportError(event));
    this.map.on('click', (event) => this.reportPress(event));
    this.map.on('movestart', ({ originalEvent }) => {
      if (originalEvent) {
        this.props?.onGestureStart?.();
      }
    });
    this.map.on('moveend', ({ originalEvent }) => this.reportRegion(originalEvent !== undefined));
  }

  setProps(props: MapViewProps): void {
    const previousProps = this.props;
    this.props = props;
    if (!isEqualJson(previousProps?.mapStyle, props.mapStyle)) {
      this.drawnSources = undefined;
      this.map.setStyle(props.mapStyle, { diff: false });
    }
    if (props.camera && !isEqualJson(previousProps?.camera, props.camera)) {
      this.moveCamera(props.camera);
    }
    this.drawSources();
  }

  destroy(): void {
    this.retryTimers.forEach((timer) => window.clearTimeout(timer));
    this.map.remove();
  }

  private moveCamera(camera: MapCamera): void {
    if ('bounds' in camera) {
      const { west, south, east, north } = camera.bounds;
      this.map.fitBounds([west, south, east, north], {
        padding: CAMERA_PADDING_PT,
        animate: false,
      });
      return;
    }
    this.map.easeTo({
      center: camera.center,
      zoom: camera.zoom ?? this.map.getZoom(),
      bearing: camera.bearingDeg ?? this.map.getBearing(),
      duration: this.drawnSources ? (camera.animationMs ?? 0) : 0,
      easing: (progress) => progress,
    });
  }

  private drawSources(): void {
    if (this.drawnSources) {
      const sources = this.props?.sources ?? [];
      updateSources(this.map, this.drawnSources, sources);
      this.drawnSources = sources;
    }
  }

  private reportError({ error, sourceId }: { error: unknown; sourceId?: string }): void {
    if (!this.drawnSources) {
      this.props?.onLoadError?.('style');
    } else if (sourceId) {
      this.props?.onLoadError?.('tiles');
      this.scheduleTileRetry(sourceId);
    } else {
      console.warn(error);
    }
  }

  private scheduleTileRetry(sourceId: string): void {
    window.clearTimeout(this.retryTimers.get(sourceId));
    const timer = window.setTimeout(() => {
      if (this.map.getSource(sourceId)) {
        this.map.refreshTiles(sourceId);
      }
    }, TILE_RETRY_DELAY_MS);
    this.retryTimers.set(sourceId, timer);
  }

  private reportPress({ lngLat, point: { x, y } }: MapMouseEvent): void {
    const sources = this.drawnSources?.filter((source) => !source.isBelowTiles) ?? [];
    const features = this.map.queryRenderedFeatures(
      [
        [x - PRESS_RADIUS_PT, y - PRESS_RADIUS_PT],
        [x + PRESS_RADIUS_PT, y + PRESS_RADIUS_PT],
      ],
      { layers: sources.flatMap((source) => source.layers.map((layer) => layer.id)) },
    );
    this.props?.onPress?.({ position: normalizePosition(lngLat.toArray()), features });
  }

  private reportRegion(isGesture: boolean): void {
    const [[west, south], [east, north]] = this.map.getBounds().toArray();
    this.props?.onRegionChange?.({
      bounds: normalizeBounds({ west, south, east, north }),
      center: normalizePosition(this.map.getCenter().toArray()),
      zoom: this.map.getZoom(),
      isGesture,
    });
  }
}
