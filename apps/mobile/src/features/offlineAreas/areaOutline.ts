import { DATA_EDGE_RANGE_M, getSiteCells, type LatLon, type SiteCell } from '@flight-logger/core';

import type { MapBounds } from '../../services/mapView';
import { getBounds } from '../maps/geometry';

/** Returns the corners as a closed ring. */
export function getAreaOutline({ west, south, east, north }: MapBounds): LatLon[] {
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
    { lat: south, lon: west },
  ];
}

/** Extends beyond bounds, so that the edge of an area is not also the edge of its airspace data. */
export function getAirspaceCells(bounds: MapBounds): SiteCell[] {
  return getSiteCells(getBounds(getAreaOutline(bounds), DATA_EDGE_RANGE_M));
}
