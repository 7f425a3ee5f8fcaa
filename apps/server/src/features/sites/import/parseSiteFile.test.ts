import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mutateText } from '../../../../../../test/support/mutations';
import { parseSiteFile } from './parseSiteFile';
import { SiteFileError } from './siteFile';

const HEADER = 'name,lat,lon,altM,windDirs';
const CSV = `${HEADER}\nPré Haut,45.125,-6.5,1250,SW|W\n`;
const EXPECTED_SITE = {
  name: 'Pré Haut',
  lat: 45.125,
  lon: -6.5,
  altM: 1250,
  windDirs: ['SW', 'W'],
  notes: '',
  attribution: '',
};
const GEOJSON = JSON.stringify({
  features: [
    {
      geometry: { type: 'Point', coordinates: [-6.5, 45.125] },
      properties: {
        name: 'Pré Haut',
        takeoff_altitude: '1250',
        takeoff_description: 'Steep.',
        pge_site_id: '1',
        N: '0',
        SW: '1',
        W: '2',
      },
    },
    { geometry: null, properties: {} },
  ],
});

function parseText(text) {
  return parseSiteFile(Buffer.from(text));
}

test.each([
  ['a clean file', CSV],
  [
    'semicolons, decimal commas, a BOM and empty rows',
    '\ufeffname;lat;lon;altM;windDirs\r\n;;;;\r\nPré Haut;45,125;-6,5;1250;SW|W\r\n\r\n',
  ],
  ['a title above the header', `Club takeoffs,,,,\n\n${CSV}`],
  ['a repeated header', `${CSV}${HEADER}\n`],
  [
    'other column names',
    'Longitude\tLatitude\tName\tAltitude (m)\tWind dirs\n-6.5\t45.125\tPré Haut\t1250 m\tw, sw',
  ],
  ['a thousands comma', `${HEADER}\nPré Haut,45.125,-6.5,"1,250",SW|W`],
  ['a thousands point', `${HEADER}\nPré Haut,"45,125","-6,5",1.250,SW|W`],
])('reads %s', (_, text) => {
  expect(parseText(text)).toEqual({ sites: [EXPECTED_SITE], rejections: [] });
});

test.each([
  ['Hill,north,6,,', 'Row 3 "Hill": lat: expected a decimal number, found "north"'],
  ['Hill,95,6,,', 'Row 3 "Hill": lat: Too big'],
  ['Hill,0,0,,', 'Row 3 "Hill": lat and lon are both 0'],
  ['Hill,45.5,6.5,1.250,', 'Row 3 "Hill": altM: "1.250" is ambiguous'],
  ['Hill,45,6,,SO', 'Row 3 "Hill": windDirs: expected N, NE'],
  ['Hill,45,5,6,5,900,S', 'Row 3 "Hill": expected 5 cells, found 7'],
  [',45,6,,', 'Row 3 "": name:'],
])('rejects the row %s and keeps the others', (row, expectedMessage) => {
  expect(parseText(CSV + row)).toEqual({
    sites: [EXPECTED_SITE],
    rejections: [expect.stringContaining(expectedMessage)],
  });
});

test.each([
  ['header row', Buffer.from('Hill,45,6')],
  ['not UTF-8', Buffer.from(CSV, 'latin1')],
  ['Row 3: Quoted field unterminated', Buffer.from(`${CSV}"Hill,45,6\nDale,46,6`)],
  ['hold the same field', Buffer.from('name,lat,lon,latitude')],
  ['GeoJSON FeatureCollection', Buffer.from(GEOJSON.slice(0, 50))],
])('rejects a whole file with the message "%s"', (expectedMessage, bytes) => {
  expect(() => parseSiteFile(bytes)).toThrow(expectedMessage);
});

test('reads ParaglidingEarth GeoJSON with its attribution', () => {
  expect(parseText(GEOJSON)).toEqual({
    sites: [
      { ...EXPECTED_SITE, notes: 'Steep.', attribution: expect.stringContaining('CC BY-SA') },
    ],
    rejections: ['Feature 2: expected a Point geometry and properties'],
  });
});

test('a mutated file gives a result or a SiteFileError', () => {
  const property = fc.property(mutateText(CSV, GEOJSON), (text) => {
    try {
      parseText(text);
      return true;
    } catch (error) {
      return error instanceof SiteFileError;
    }
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
