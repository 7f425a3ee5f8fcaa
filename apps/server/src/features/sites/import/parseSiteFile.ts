import { isUtf8 } from 'node:buffer';

import { parseSiteCsv } from './parseSiteCsv';
import { parseSiteGeoJson } from './parseSiteGeoJson';
import { SiteFileError, type SiteFile } from './siteFile';

/** Reads CSV or GeoJSON. Throws SiteFileError if the file as a whole is unusable. */
export function parseSiteFile(bytes: Uint8Array): SiteFile {
  if (!isUtf8(bytes)) {
    throw new SiteFileError('The file is not UTF-8 text; save it as "CSV UTF-8"');
  }
  const text = new TextDecoder().decode(bytes);
  return text.trimStart().startsWith('{') ? parseSiteGeoJson(text) : parseSiteCsv(text);
}
