import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapBounds } from '../../../services/mapView';
import type { ReplayTrack } from '../../../services/terrainView';
import { sampleTrack } from '../playback';

const PITCH_DEG = 60;
const OVERVIEW_PADDING_PT = 50;
const MAX_OVERVIEW_ZOOM = 13.5;
const FOLLOW_ZOOM = 13;

/** Aims at points in the air, so the map must be created with centerClampedToGround off. */
export class TerrainCamera {
  private readonly pointerIds = new Set<number>();

  constructor(private readonly map: MapLibreMap) {
    const canvas = map.getCanvas();
    canvas.addEventListener('pointerdown', ({ pointerId }) => this.pointerIds.add(pointerId));
    for (const eventName of ['pointerup', 'pointerout'] as const) {
      canvas.addEventListener(eventName, ({ pointerId }) => this.pointerIds.delete(pointerId));
    }
  }

  showOverview({ west, south, east, north }: MapBounds, { altitudesM }: ReplayTrack): void {
    const meanAltitudeM =
      altitudesM.reduce((sumM, altitudeM) => sumM + altitudeM) / altitudesM.length;
    const camera = this.map.cameraForBounds([west, south, east, north], {
      padding: OVERVIEW_PADDING_PT,
      maxZoom: MAX_OVERVIEW_ZOOM,
    });
    this.map.dragPan.enable();
    this.map.touchZoomRotate.enable();
    this.map.jumpTo({ ...camera, pitch: PITCH_DEG, elevation: meanAltitudeM });
  }

  /** Leaves the viewer the zoom, the bearing and the pitch. */
  startFollowing(): void {
    this.map.dragPan.disable();
    this.map.touchZoomRotate.enable({ around: 'center' });
    this.map.jumpTo({ zoom: FOLLOW_ZOOM, pitch: PITCH_DEG });
  }

  centerOnPilot(track: ReplayTrack, timeMs: number): void {
    // Moving the camera would cancel the gesture in progress.
    if (this.pointerIds.size === 0 && !this.map.isMoving()) {
      const { lon, lat, altitudeM } = sampleTrack(track, timeMs);
      this.map.jumpTo({ center: [lon, lat], elevation: altitudeM });
    }
  }
}
