import type { LatLon } from '@flight-logger/core';

import { interpolateElevationM } from '../../apps/server/src/features/maps/elevationRaster';
import type { MapData } from '../../apps/server/src/features/maps/mapData';
import { DEFAULT_TAKEOFF } from '../simulator/defaults';

const RADIUS_DEG = 0.6;
const STEP_DEG = 0.003;

/** Returns simulateFlight's getGroundAltitudeM for the served terrain within 45 km of center. */
export async function loadGroundAltitude(
  maps: MapData,
  center: LatLon = DEFAULT_TAKEOFF,
): Promise<(position: LatLon) => number> {
  const south = center.lat - RADIUS_DEG;
  const west = center.lon - RADIUS_DEG;
  const size = Math.round((2 * RADIUS_DEG) / STEP_DEG) + 1;
  const positions = Array.from({ length: size * size }, (_, index) => ({
    lat: south + Math.floor(index / size) * STEP_DEG,
    lon: west + (index % size) * STEP_DEG,
  }));
  const samplesM = await maps.getElevationsM(positions);
  const raster = { size, elevationsM: Float32Array.from(samplesM, (sampleM) => sampleM ?? 0) };
  return ({ lat, lon }) =>
    interpolateElevationM(raster, (lon - west) / STEP_DEG, (lat - south) / STEP_DEG);
}
