import type { MapMouseEvent } from 'maplibre-gl';

import { WebMap } from '../../apps/mobile/src/features/maps/dom/webMap';
import { normalizeBounds, normalizePosition } from '../../apps/mobile/src/features/maps/geometry';
import {
  getCameraPadding,
  PRESS_RADIUS_PT,
  type MapCamera,
  type MapViewProps,
} from '../../apps/mobile/src/services/mapView';

/** Adds the camera and the events of MapViewProps. */
export class BrowserMap extends WebMap {
  private props?: MapViewProps;

  constructor(container: HTMLElement) {
    super({ container, dragRotate: false });
    this.map.on('style.load', () => this.reportRegion(false));
    this.map.on('click', (event) => this.reportPress(event));
    this.map.on('movestart', ({ originalEvent }) => {
      if (originalEvent) {
        this.props?.onGestureStart?.();
      }
    });
    this.map.on('moveend', ({ originalEvent }) => this.reportRegion(originalEvent !== undefined));
  }

  setProps(props: MapViewProps): void {
    const previousCamera = this.props?.camera;
    this.props = props;
    this.setContent(props);
    if (props.camera && JSON.stringify(previousCamera) !== JSON.stringify(props.camera)) {
      this.moveCamera(props.camera);
    }
  }

  private moveCamera(camera: MapCamera): void {
    if ('bounds' in camera) {
      const { west, south, east, north } = camera.bounds;
      this.map.fitBounds([west, south, east, north], {
        padding: getCameraPadding(camera),
        animate: false,
      });
      return;
    }
    this.map.easeTo({
      center: camera.center,
      zoom: camera.zoom ?? this.map.getZoom(),
      bearing: camera.bearingDeg ?? this.map.getBearing(),
      duration: this.isStyleLoaded ? (camera.animationMs ?? 0) : 0,
      easing: (progress) => progress,
    });
  }

  private reportPress({ lngLat, point: { x, y } }: MapMouseEvent): void {
    const sources = this.props?.sources?.filter((source) => !source.isBelowTiles) ?? [];
    const features = this.map
      .queryRenderedFeatures([
        [x - PRESS_RADIUS_PT, y - PRESS_RADIUS_PT],
        [x + PRESS_RADIUS_PT, y + PRESS_RADIUS_PT],
      ])
      .filter((feature) => sources.some((source) => source.id === feature.source));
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
