import { COMPASS_POINTS } from '@flight-logger/core';
import { z } from 'zod';

import { addRecord, SiteFileError, type SiteFile, type SiteRecord } from './siteFile';

export const PARAGLIDING_EARTH_ATTRIBUTION =
  'Takeoff sites © ParaglidingEarth contributors, CC BY-SA 3.0';
const NOTE_PROPERTIES = ['takeoff_description', 'flight_rules'];

const collectionSchema = z.object({ features: z.array(z.unknown()) });
const coordinateSchema = z.union([z.number(), z.string()]);
const featureSchema = z.object({
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([coordinateSchema, coordinateSchema], z.unknown()),
  }),
  properties: z.record(z.string(), z.unknown()),
});

function readFeature(json: unknown): SiteRecord {
  const feature = featureSchema.safeParse(json);
  if (!feature.success) {
    throw new SiteFileError('expected a Point geometry and properties');
  }
  const { geometry, properties } = feature.data;
  const getText = (name: string): string => {
    const value = properties[name];
    return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
  };
  if (getText('place').includes('landing')) {
    throw new SiteFileError(`${JSON.stringify(getText('name'))} is a landing, not a takeoff`);
  }
  return {
    name: getText('name'),
    lat: String(geometry.coordinates[1]),
    lon: String(geometry.coordinates[0]),
    altM: getText('takeoff_altitude'),
    // A direction is rated 0 (unsuitable), 1 (possible) or 2 (good).
    windDirs: COMPASS_POINTS.filter((point) => Number(getText(point)) > 0).join(' '),
    notes: NOTE_PROPERTIES.map(getText).filter(Boolean).join('\n\n'),
    attribution: getText('pge_site_id') ? PARAGLIDING_EARTH_ATTRIBUTION : '',
  };
}

function parseFeatures(text: string): unknown[] {
  try {
    return collectionSchema.parse(JSON.parse(text)).features;
  } catch (error) {
    const cause = error instanceof SyntaxError ? error.message : 'features is not an array';
    throw new SiteFileError(`Expected a GeoJSON FeatureCollection: ${cause}`);
  }
}

/** Reads the GeoJSON that ParaglidingEarth's API returns. */
export function parseSiteGeoJson(text: string): SiteFile {
  const file: SiteFile = { sites: [], rejections: [] };
  for (const [featureIndex, feature] of parseFeatures(text).entries()) {
    addRecord(file, `Feature ${featureIndex + 1}`, () => readFeature(feature));
  }
  return file;
}
