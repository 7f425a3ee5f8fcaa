import {
  detectPhases,
  filterTrack,
  getAngleDifferenceDeg,
  getBearingDeg,
  parseIgc,
} from '@flight-logger/core';
import { expect, test } from 'vitest';

import { readSampleText } from '../../dev/sampleData';

function readTrack(file) {
  return filterTrack(parseIgc(readSampleText(`igc/${file}`)).points);
}

function getThermals(points) {
  return detectPhases(points).phases.filter(({ kind }) => kind === 'thermal');
}

const SAMPLES = JSON.parse(readSampleText('igc/expected.json'));

test.each(SAMPLES)('$file has no thermal above 8 m/s or wind above 70 km/h', ({ file }) => {
  const implausibleThermals = getThermals(readTrack(file)).filter(
    ({ averageClimbMps, wind }) => averageClimbMps > 8 || wind?.speedKmh > 70,
  );

  expect(implausibleThermals).toEqual([]);
});

test.each([
  '01-compass-straight-613km.igc',
  '05-xctrack-fai-359km.igc',
  '37-flarm-sailplane-cr-cr-lf.igc',
  '45-leonardo-hang-glider.igc',
])('the thermalling flight %s spends 15 to 55 % of its time in thermals', (file) => {
  const { thermalTimeShare } = detectPhases(readTrack(file));

  expect(thermalTimeShare).toBeGreaterThan(0.15);
  expect(thermalTimeShare).toBeLessThan(0.55);
});

test.each([
  '12-flymaster-slow-soaring-10s.igc',
  '24-xctrack-ridge-soaring.igc',
  '25-ascent-ridge-soaring.igc',
  '29-xctrack-dune-soaring.igc',
])('the soaring flight %s spends under 5 % of its time in thermals', (file) => {
  expect(detectPhases(readTrack(file)).thermalTimeShare).toBeLessThan(0.05);
});

test.each(['02-xctracer-straight-464km.igc', '32-naviter-straight-strong-wind.igc'])(
  'the downwind flight %s has a tailwind in 90 % of its thermals',
  (file) => {
    const points = readTrack(file);
    const upwindDeg = getBearingDeg(points.at(-1), points[0]);

    const thermals = getThermals(points);

    const tailwindThermals = thermals.filter(
      ({ wind }) => wind && Math.abs(getAngleDifferenceDeg(wind.fromDeg, upwindDeg)) < 60,
    );
    expect(tailwindThermals.length / thermals.length).toBeGreaterThan(0.9);
  },
);

test('finds the same thermals in a flight shifted across the antimeridian', () => {
  const getGainsM = (file) => getThermals(readTrack(file)).map(({ gainM }) => gainM);

  expect(getGainsM('03-shifted-antimeridian.igc')).toEqual(
    getGainsM('04-gpsbip-flat-triangle.igc'),
  );
});
