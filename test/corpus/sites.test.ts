import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { parseSiteFile } from '../../apps/server/src/features/sites/import/parseSiteFile';
import { getSamplePath } from '../../dev/sampleData';

function parseSample(fileName) {
  return parseSiteFile(readFileSync(getSamplePath(`maps/${fileName}`)));
}

test.each([
  ['sites.csv', 11_338],
  ['samples/paraglidingearth.geojson', 10],
])('reads every site of %s', (fileName, expectedCount) => {
  const { sites, rejections } = parseSample(fileName);

  expect(rejections).toEqual([]);
  expect(sites).toHaveLength(expectedCount);
});

test('a GeoJSON site has the same fields as its CSV row', () => {
  const [site] = parseSample('samples/paraglidingearth.geojson').sites;

  const csvSite = parseSample('sites.csv').sites.find(({ name }) => name === site.name);

  expect({ ...site, attribution: '' }).toEqual(csvSite);
});
