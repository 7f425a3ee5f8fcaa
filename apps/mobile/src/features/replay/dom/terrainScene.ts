import type { Layer } from '@deck.gl/core';
import { MapboxOverlay } from '@deck.gl/mapbox';
import type { RasterDEMSourceSpecification } from 'maplibre-gl';

import type { MapSource } from '../../../services/mapView';
import type {
  Playback,
  ReplayFlight,
  TerrainViewHandle,
  TerrainViewProps,
} from '../../../services/terrainView';
import { WebMap } from '../../maps/dom/webMap';
import { getReplayTimeMs, isPlaying } from '../playback';
import { createPilotLayers, createShadowSource, createTrackLayers } from './flightLayers';
import { TerrainCamera } from './terrainCamera';

const GROUND_SOURCE_ID = 'ground';
// deck.gl uses the camera's elevation only while the map has terrain. This source loads no tile.
const FLAT_GROUND: RasterDEMSourceSpecification = {
  type: 'raster-dem',
  tiles: [],
  minzoom: 24,
  maxzoom: 24,
};
// A 3x screen has more than twice the pixels to shade, for detail that a moving view does not show.
const MAX_PIXEL_RATIO = 2;

/** Draws flights with deck.gl inside a maplibre-gl map, and animates the pilots by itself. */
export class TerrainScene extends WebMap implements TerrainViewHandle {
  private readonly overlay = new MapboxOverlay({ interleaved: true });
  private readonly camera = new TerrainCamera(this.map);
  private flights: ReplayFlight[] = [];
  private trackLayers: Layer[] = [];
  private shadowSources: MapSource[] = [];
  private playback?: Playback;
  private frameRequestId = 0;

  constructor(
    container: HTMLElement,
    private props: TerrainViewProps,
  ) {
    super({
      container,
      centerClampedToGround: false,
      maxPitch: 80,
      pixelRatio: Math.min(MAX_PIXEL_RATIO, window.devicePixelRatio),
    });
    this.map.on('style.load', () => this.addGround());
    this.map.addControl(this.overlay);
  }

  setProps(props: TerrainViewProps): void {
    const wasFollowing = this.props.isFollowing;
    this.props = props;
    this.updateContent();
    if (props.isFollowing !== wasFollowing && this.flights.length > 0) {
      this.resetCamera();
      this.drawFrame();
    }
  }

  setFlights(flights: ReplayFlight[]): void {
    const isFirstCall = this.flights.length === 0;
    this.flights = flights;
    this.trackLayers = createTrackLayers(flights);
    this.shadowSources = [createShadowSource(flights[0].track)];
    this.updateContent();
    if (isFirstCall) {
      this.resetCamera();
    }
    this.drawFrame();
  }

  setPlayback(playback: Playback): void {
    this.playback = playback;
    this.drawFrame();
  }

  override destroy(): void {
    cancelAnimationFrame(this.frameRequestId);
    super.destroy();
  }

  private updateContent(): void {
    const { sources = [] } = this.props;
    this.setContent({ ...this.props, sources: [...sources, ...this.shadowSources] });
  }

  /** Copies the style's elevation source: maplibre-gl blurs a hillshade that shares the terrain's. */
  private addGround(): void {
    const styleSources = Object.values(this.map.getStyle().sources);
    const elevationSource = styleSources.find((source) => source.type === 'raster-dem');
    this.map.addSource(GROUND_SOURCE_ID, elevationSource ?? FLAT_GROUND);
    this.map.setTerrain({ source: GROUND_SOURCE_ID });
    if (this.flights.length > 0) {
      this.resetCamera();
      this.drawFrame();
    }
  }

  private resetCamera(): void {
    if (this.props.isFollowing) {
      this.camera.startFollowing();
    } else {
      this.camera.showOverview(this.props.bounds, this.flights[0].track);
    }
  }

  private drawFrame(): void {
    cancelAnimationFrame(this.frameRequestId);
    if (!this.playback || this.flights.length === 0) {
      this.overlay.setProps({ layers: this.trackLayers });
      return;
    }
    const timeMs = getReplayTimeMs(this.playback, Date.now());
    this.overlay.setProps({
      layers: [...this.trackLayers, ...createPilotLayers(this.flights, timeMs)],
    });
    if (this.props.isFollowing) {
      this.camera.centerOnPilot(this.flights[0].track, timeMs);
    }
    if (isPlaying(this.playback, timeMs)) {
      this.frameRequestId = requestAnimationFrame(() => this.drawFrame());
    }
  }
}
