/** @import { FollowView } from '@flight-logger/contract' */

const PILOT_ZOOM = 11.5;
const TRAIL_ID = 'trail';

/** Keeps the pilot in the centre until the viewer drags the map. Throws without WebGL. */
export class PilotMap {
  #map;
  #marker;
  #isFollowing = true;
  /** @type {Pick<FollowView, 'position' | 'trail'>} */
  #view = { position: null, trail: [] };

  /** @param {HTMLElement} container */
  constructor(container) {
    const theme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
    maplibregl.setWorkerUrl('/follow-assets/maplibre-gl-csp-worker.js');
    this.#map = new maplibregl.Map({
      container,
      style: `/maps/styles/${theme}`,
      center: [10, 40],
      zoom: 1,
    });
    this.#map.addControl(new maplibregl.NavigationControl());
    this.#map.on('style.load', () => this.#addTrailLayer());
    const element = document.createElement('div');
    this.#marker = new maplibregl.Marker({ element, className: 'pilot-marker' });
  }

  /** @param {Pick<FollowView, 'position' | 'trail'>} view */
  showView(view) {
    const hadPosition = this.#view.position !== null;
    this.#view = view;
    this.#drawTrail();
    if (!view.position) {
      this.#marker.remove();
      return;
    }
    this.#marker.setLngLat(view.position).addTo(this.#map);
    if (!hadPosition) {
      this.centreOnPilot();
    } else if (this.#isFollowing && !this.#map.isMoving()) {
      this.#map.panTo(view.position);
    }
  }

  centreOnPilot() {
    if (this.#view.position) {
      this.#isFollowing = true;
      this.#map.jumpTo({ center: this.#view.position, zoom: PILOT_ZOOM });
      this.#map.once('dragstart', () => (this.#isFollowing = false));
    }
  }

  #addTrailLayer() {
    const accentColor = getComputedStyle(document.body).getPropertyValue('--accent');
    this.#map.addLayer({
      id: TRAIL_ID,
      type: 'line',
      source: { type: 'geojson', data: { type: 'LineString', coordinates: [] } },
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': accentColor, 'line-width': 3 },
    });
    this.#drawTrail();
  }

  #drawTrail() {
    /** @type {maplibregl.GeoJSONSource | undefined} */
    const source = this.#map.getSource(TRAIL_ID);
    const coordinates = this.#view.trail.map(({ lat, lon }) => [lon, lat]);
    source?.setData({ type: 'LineString', coordinates });
  }
}
