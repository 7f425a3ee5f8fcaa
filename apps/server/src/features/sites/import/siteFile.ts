import { createTextSchema, siteFieldsSchema, type SiteFields } from '@flight-logger/contract';
import { COMPASS_POINTS, parseDecimal, type CompassPoint } from '@flight-logger/core';

import { SetupError } from '../../../config';

const MAX_ATTRIBUTION_LENGTH = 200;
const UNKNOWN_VALUE = /^(|-|–|\?|#?n\/?a|null|none|nan)$/i;
const GROUPED_THOUSANDS = /^([1-8])([.,'’])(\d{3})([.,]\d+)?$/;

const importedSiteSchema = siteFieldsSchema.extend({
  name: siteFieldsSchema.shape.name.overwrite((name) => name.normalize().replace(/\s+/g, ' ')),
  attribution: createTextSchema(MAX_ATTRIBUTION_LENGTH),
});

export type ImportedSite = SiteFields & { attribution: string };
/** A site's fields as its file spells them. */
export type SiteRecord = Record<keyof ImportedSite, string>;

export interface SiteFile {
  sites: ImportedSite[];
  /** One message for each record that was left out. */
  rejections: string[];
}

/** A fault in a file of sites, or in one of its records. */
export class SiteFileError extends SetupError {}

function parseNumber(fieldName: string, text: string): number {
  const value = parseDecimal(text.replace(',', '.'));
  if (value === undefined) {
    throw new SiteFileError(
      `${fieldName}: expected a decimal number, found ${JSON.stringify(text)}`,
    );
  }
  return value;
}

/** The record's coordinates show its decimal separator, and so what "1,250" means. */
function parseAltitudeM({ altM, lat, lon }: SiteRecord): number | null {
  if (UNKNOWN_VALUE.test(altM)) {
    return null;
  }
  const text = altM.replace(/m$/, '').trim();
  const match = GROUPED_THOUSANDS.exec(text);
  if (!match) {
    return Math.round(parseNumber('altM', text));
  }
  const [, thousands, separator, units, fraction = ''] = match;
  if ((lat + lon).includes(separator)) {
    throw new SiteFileError(`altM: "${text}" is ambiguous; write whole metres with no separator`);
  }
  return Math.round(parseNumber('altM', thousands + units + fraction));
}

function parseWindDirs(text: string): CompassPoint[] {
  const names = UNKNOWN_VALUE.test(text) ? [] : text.toUpperCase().split(/[\s|,;/]+/);
  const unknownName = names.find((name) => name && !COMPASS_POINTS.some((point) => point === name));
  if (unknownName) {
    throw new SiteFileError(
      `windDirs: expected ${COMPASS_POINTS.join(', ')}, found ${JSON.stringify(unknownName)}`,
    );
  }
  return COMPASS_POINTS.filter((point) => names.includes(point));
}

function parseRecord(record: SiteRecord): ImportedSite {
  const result = importedSiteSchema.safeParse({
    ...record,
    lat: parseNumber('lat', record.lat),
    lon: parseNumber('lon', record.lon),
    altM: parseAltitudeM(record),
    windDirs: parseWindDirs(record.windDirs),
  });
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new SiteFileError(`${path.join('.')}: ${message}`);
  }
  if (result.data.lat === 0 && result.data.lon === 0) {
    throw new SiteFileError('lat and lon are both 0, which stands for no position');
  }
  return result.data;
}

/** Adds a record to file's sites or, if readRecord or a field fails, to its rejections. */
export function addRecord(file: SiteFile, location: string, readRecord: () => SiteRecord): void {
  try {
    file.sites.push(parseRecord(readRecord()));
  } catch (error) {
    if (!(error instanceof SiteFileError)) {
      throw error;
    }
    file.rejections.push(`${location}: ${error.message}`);
  }
}
