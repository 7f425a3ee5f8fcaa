import { RADIANS_PER_DEGREE, type LatLon } from '@flight-logger/core';
import { PNG } from 'pngjs';

import { TERRARIUM_OFFSET_M } from '../../apps/server/src/features/maps/elevationRaster';
import type { CoverageBox } from '../../apps/server/src/features/maps/settings';
import type { TileArchive, TileIndex } from '../../apps/server/src/features/maps/tileArchive';
import { DEFAULT_TAKEOFF } from '../simulator/defaults';

const TILE_SIZE = 256;
const MAX_ZOOM = 11;
const KM_PER_LAT_DEGREE = 111.2;
const KM_PER_LON_DEGREE = 77.4;
const HILLS_RADIUS_KM = 150;
const RIDGE_BEND_RAD = 3;

// Sine waves that are all zero at the takeoff, which therefore lies on a west-facing slope.
const WAVES = [
  { amplitudeM: 300, eastRadPerKm: 0.7, northRadPerKm: -0.2 },
  { amplitudeM: 130, eastRadPerKm: 0.35, northRadPerKm: 0.6 },
  { amplitudeM: 70, eastRadPerKm: 1.3, northRadPerKm: 1.1 },
  { amplitudeM: 40, eastRadPerKm: 1.1, northRadPerKm: -2.3 },
  { amplitudeM: 15, eastRadPerKm: 4.1, northRadPerKm: 1.7 },
];

export const GENERATED_COVERAGE: CoverageBox = { west: 5, south: 45, east: 7.5, north: 46.7 };

function getGeneratedAltitudeM({ lat, lon }: LatLon): number {
  const eastKm = (lon - DEFAULT_TAKEOFF.lon) * KM_PER_LON_DEGREE;
  const northKm = (lat - DEFAULT_TAKEOFF.lat) * KM_PER_LAT_DEGREE;
  let altitudeM = DEFAULT_TAKEOFF.altM;
  for (const { amplitudeM, eastRadPerKm, northRadPerKm } of WAVES) {
    const acrossRidgeRad = eastRadPerKm * eastKm + northRadPerKm * northKm;
    const alongRidgeRad = eastRadPerKm * northKm - northRadPerKm * eastKm;
    // Straight ridges would cross in a regular pattern.
    const bendRad = RIDGE_BEND_RAD * Math.sin(alongRidgeRad / 3) * Math.sin(acrossRidgeRad / 7);
    altitudeM += amplitudeM * Math.sin(acrossRidgeRad + bendRad);
  }
  return altitudeM * Math.max(0, 1 - (eastKm ** 2 + northKm ** 2) / HILLS_RADIUS_KM ** 2);
}

function renderTile({ z, x, y }: TileIndex): Buffer {
  const image = new PNG({ width: TILE_SIZE, height: TILE_SIZE });
  for (let row = 0; row < TILE_SIZE; row++) {
    const northing = Math.PI * (1 - (2 * (y + (row + 0.5) / TILE_SIZE)) / 2 ** z);
    const lat = Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE;
    for (let column = 0; column < TILE_SIZE; column++) {
      const lon = (360 * (x + (column + 0.5) / TILE_SIZE)) / 2 ** z - 180;
      const rgb = Math.round((getGeneratedAltitudeM({ lat, lon }) + TERRARIUM_OFFSET_M) * 256);
      image.data.writeUInt32BE(rgb * 256 + 255, (row * TILE_SIZE + column) * 4);
    }
  }
  // A fixed filter skips the encoder's search for the best one.
  return PNG.sync.write(image, { filterType: 1 });
}

/** Invented hills around the simulator's default takeoff, for use without the sample archives. */
export const generatedTerrain: TileArchive = {
  readInfo: async () => ({
    maxZoom: MAX_ZOOM,
    fileExtension: '.png',
    attribution: 'Generated terrain for development. These hills do not exist.',
  }),
  readTile: async (index) => (index.z <= MAX_ZOOM ? renderTile(index) : undefined),
};
