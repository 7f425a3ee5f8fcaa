import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getDistanceM } from '../../geo';
import { airspaceSchema, getAirspaceRing } from '../airspace';
import { OpenAirParseError } from './errors';
import { MAX_OPENAIR_CHARACTER_COUNT, parseOpenAir } from './parseOpenAir';

const HEADER = 'AC D\nAN Test area\nAL GND\nAH FL95\n';
const TRIANGLE = `${HEADER}DP 45:00:00 N 006:00:00 E\nDP 45:30:00 N 006:00:00 E\nDP 45:00:00 N 006:15:00 E\n`;
const CENTER = 'V X=45:00:00 N 006:00:00 E\n';
const SECTOR = `${HEADER}DP 45:00:00 N 006:00:00 E\n${CENTER}`;
const NORTH_TO_EAST = 'DB 45:06:00 N 006:00:00 E, 45:00:00 N 006:08:27 E\n';

const parseAirspace = (text) => parseOpenAir(text).airspaces[0];
const expectBounds = (airspace, [west, south, east, north]) =>
  expect(airspace.bounds).toEqual({
    west: expect.closeTo(west, 3),
    south: expect.closeTo(south, 3),
    east: expect.closeTo(east, 3),
    north: expect.closeTo(north, 3),
  });

describe('records', () => {
  test('reads the descriptive fields', () => {
    expect(parseAirspace(`${TRIANGLE}AY TMA\nAF 123.450\nAG Sélune Info\nAX 7000`)).toMatchObject({
      name: 'Test area',
      airspaceClass: 'D',
      type: 'TMA',
      frequency: '123.450',
      stationName: 'Sélune Info',
      transponderCode: '7000',
    });
  });

  test.each([
    ['FL 115', { reference: 'standard', value: 11_500, unit: 'ft' }],
    ['6500ft STD', { reference: 'standard', value: 6500, unit: 'ft' }],
    ['2500FT AMSL', { reference: 'seaLevel', value: 2500, unit: 'ft' }],
    ['2500 MSL', { reference: 'seaLevel', value: 2500, unit: 'ft' }],
    ['9000 ft', { reference: 'seaLevel', value: 9000, unit: 'ft' }],
    ['1500m MSL', { reference: 'seaLevel', value: 1500, unit: 'm' }],
    ['300M AGL', { reference: 'ground', value: 300, unit: 'm' }],
    ['1000 GND', { reference: 'ground', value: 1000, unit: 'ft' }],
    ['UNL', { reference: 'unlimited' }],
  ])('reads the limit %s', (text, expectedLimit) => {
    expect(parseAirspace(TRIANGLE.replace('FL95', text)).ceiling).toEqual(expectedLimit);
  });

  test.each([
    [
      '2026-06-01T08:30Z/2026-06-30T24:00Z',
      [{ startMs: Date.UTC(2026, 5, 1, 8, 30), endMs: Date.UTC(2026, 6, 1) }],
    ],
    ['NONE/2026-06-01T08:30:15Z', [{ endMs: Date.UTC(2026, 5, 1, 8, 30, 15) }]],
    ['2026-06-01T08:30Z/NONE', [{ startMs: Date.UTC(2026, 5, 1, 8, 30) }]],
    ['NONE', []],
  ])('reads the activation %s', (text, expectedActivations) => {
    expect(parseAirspace(`${TRIANGLE}AA ${text}`).activations).toEqual(expectedActivations);
  });

  test.each([
    ['a BOM and CRLF', `\ufeff${TRIANGLE.replaceAll('\n', '\r\n')}`],
    ['comments', TRIANGLE.replaceAll('\n', ' * remark\n*AC R\n')],
    ['tabs and non-breaking spaces', TRIANGLE.replaceAll(' ', '\t\u00a0')],
    ['no spaces around hemispheres', TRIANGLE.replaceAll(' N ', 'N').replaceAll(' E', 'E')],
    ['AN before AC', TRIANGLE.replace('AC D\nAN Test area', 'AN Test area\nAC D')],
    ['drawing records', `${TRIANGLE}SP 0,1,0,0,255\nV Z=100\n`],
  ])('gives the same result with %s', (_description, text) => {
    expect(parseOpenAir(text.repeat(2))).toEqual(parseOpenAir(TRIANGLE.repeat(2)));
  });

  test('gives an airspace the same id at any position in a file', () => {
    const { airspaces } = parseOpenAir(`${HEADER}${CENTER}DC 1\n${TRIANGLE}`);

    expect(airspaces[1].id).toBe(parseAirspace(TRIANGLE).id);
  });

  test('composes the accents in a name', () => {
    expect(parseAirspace(TRIANGLE.replace('Test area', 'Re\u0301serve')).name).toBe('Réserve');
  });

  test('gives identical blocks different ids', () => {
    const { airspaces } = parseOpenAir(TRIANGLE.repeat(2));

    expect(airspaces[0].id).not.toBe(airspaces[1].id);
  });
});

describe('boundaries', () => {
  test('keeps a cable with 2 vertices', () => {
    const cable = parseAirspace(`${HEADER}DP 45:00 N 6:00 E\nDP 45:00 N 6:00:36 E`);

    expect(getAirspaceRing(cable).flat()).toEqual([6, 45, 6.01, 45, 6, 45]);
  });

  test('closes an open ring', () => {
    expect(getAirspaceRing(parseAirspace(TRIANGLE)).flat()).toEqual([
      6, 45, 6, 45.5, 6.25, 45, 6, 45,
    ]);
  });

  test.each([
    ['33:15:36 S 070:30:18 W', [-70.505, -33.26]],
    ['33:15.600N 7:30.300E', [7.505, 33.26]],
    ['33:59:60 N 007:00:01.8 E', [7.0005, 34]],
  ])('reads the coordinate %s', (text, expectedPosition) => {
    expect(getAirspaceRing(parseAirspace(`${TRIANGLE}DP ${text}`))[3]).toEqual(expectedPosition);
  });

  test('keeps the chords of a circle within 6 m of its radius', () => {
    const ring = getAirspaceRing(parseAirspace(`${HEADER}${CENTER}DC 10`));

    const errorsM = ring.slice(1).map(([lon, lat], index) => {
      const midpoint = { lat: (lat + ring[index][1]) / 2, lon: (lon + ring[index][0]) / 2 };
      return Math.abs(getDistanceM({ lat: 45, lon: 6 }, midpoint) - 18_520);
    });

    expect(Math.max(...errorsM)).toBeLessThan(6);
  });

  test.each([NORTH_TO_EAST, 'DA 6,0,90'])('draws %s clockwise by default', (arc) => {
    expectBounds(parseAirspace(SECTOR + arc), [6, 45, 6.141, 45.1]);
  });

  test.each([NORTH_TO_EAST, 'DA 6,0,90'])('draws %s counterclockwise after V D=-', (arc) => {
    expectBounds(parseAirspace(`${SECTOR}V D=-\n${arc}`), [5.859, 44.9, 6.141, 45.1]);
  });

  test('resets the direction at each airspace', () => {
    const { airspaces } = parseOpenAir(`${SECTOR}V D=-\n${NORTH_TO_EAST}${SECTOR}${NORTH_TO_EAST}`);

    expectBounds(airspaces[1], [6, 45, 6.141, 45.1]);
  });
});

describe('invalid input', () => {
  test.each([
    ['no ceiling', TRIANGLE.replace('AH FL95', ''), 'missing_record', 8],
    ['no class', TRIANGLE.replace('AC D', ''), 'missing_record', 9],
    ['two floors', `${TRIANGLE}AL FL50`, 'duplicate_record', 15],
    ['an ambiguous height', TRIANGLE.replace('FL95', '1.500 m'), 'invalid_limit', 11],
    ['a floor above its ceiling', TRIANGLE.replace('GND', 'FL100'), 'invalid_limit', 10],
    ['61 minutes', TRIANGLE.replace('45:30', '45:61'), 'invalid_coordinate', 13],
    ['no vertices', HEADER, 'invalid_boundary', 8],
    ['one vertex', `${HEADER}DP 45:00 N 6:00 E`, 'invalid_boundary', 8],
    ['two circles', `${HEADER}${CENTER}DC 1\nDC 2`, 'invalid_boundary', 13],
    ['a circle without a centre', `${HEADER}DC 2`, 'invalid_boundary', 12],
    ['a decimal comma', `${HEADER}${CENTER}DC 2,5`, 'invalid_boundary', 13],
    ['a boundary over 180°', `${HEADER}V X=17:00 S 179:59 E\nDC 5`, 'invalid_boundary', 8],
  ])('reports and skips a block with %s', (_description, block, code, lineNumber) => {
    expect(parseOpenAir(TRIANGLE + block)).toMatchObject({
      airspaces: [parseAirspace(TRIANGLE)],
      warnings: [{ code, lineNumber, airspaceName: 'Test area', isSkipped: true }],
    });
  });

  test('reads the block that follows a block without a class', () => {
    const { airspaces } = parseOpenAir(TRIANGLE.replace('AC D\nAN Test', 'AN Bad') + TRIANGLE);

    expect(airspaces).toEqual([parseAirspace(TRIANGLE)]);
  });

  test.each(['weekdays', '2026-02-30T00:00Z/NONE', '2026-06-02T00:00Z/2026-06-01T00:00Z'])(
    'reports the activation %s and keeps the airspace always active',
    (text) => {
      expect(parseOpenAir(`${TRIANGLE}AA NONE/2020-01-01T00:00Z\nAA ${text}`)).toMatchObject({
        airspaces: [{ activations: undefined }],
        warnings: [{ code: 'invalid_activation', lineNumber: 9, isSkipped: false }],
      });
    },
  );

  test('reports an unknown record and keeps the airspace', () => {
    expect(parseOpenAir(`${TRIANGLE}ZZ 1`).warnings).toMatchObject([
      { code: 'unknown_record', lineNumber: 8, isSkipped: false },
    ]);
  });

  test.each([
    ['an empty file', 'not_openair', ''],
    ['a GPX file', 'not_openair', '<?xml version="1.0"?>\n<gpx></gpx>'],
    ['too many characters', 'too_large', ' '.repeat(MAX_OPENAIR_CHARACTER_COUNT + 1)],
    ['too many lines', 'too_large', 'X\n'.repeat(1_000_001)],
    ['too many blocks', 'too_large', 'AC D\n'.repeat(50_001)],
    ['too many vertices', 'too_large', HEADER + CENTER + 'DA 500,0,359\n'.repeat(1100)],
  ])('rejects %s as %s', (_description, code, text) => {
    expect(() => parseOpenAir(text)).toThrow(expect.objectContaining({ code }));
  });

  test('returns valid airspaces or a typed error for mutated input', () => {
    const original = `${TRIANGLE}AA 2026-06-01T08:30Z/NONE\n${SECTOR}${NORTH_TO_EAST}${SECTOR}DA 6,0,90\n${HEADER}${CENTER}DC 2`;
    const insertion = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom('\n', '\0', '9', '0', '-', '.', ':', ',', 'W', '\nAC ', '9'.repeat(400)),
    );
    const mutation = fc.tuple(fc.nat(original.length), fc.nat(12), insertion);

    const property = fc.property(fc.array(mutation, { maxLength: 6 }), (mutations) => {
      const text = mutations.reduce(
        (result, [index, length, inserted]) =>
          result.slice(0, index) + inserted + result.slice(index + length),
        original,
      );
      try {
        const storedAirspaces = JSON.parse(JSON.stringify(parseOpenAir(text).airspaces));
        return airspaceSchema.array().safeParse(storedAirspaces).success;
      } catch (error) {
        return error instanceof OpenAirParseError;
      }
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
