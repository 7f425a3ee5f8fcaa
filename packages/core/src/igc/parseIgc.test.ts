import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { IgcParseError, MAX_IGC_SIZE_BYTES, parseIgc } from '.';

const DATE_HEADER = 'HFDTE020526';
const FIX_FIELDS = '4551000N00613500EA0090000950';

function createFixes({ count = 40, startTime = '10:00:00', fields = FIX_FIELDS } = {}) {
  return Array.from({ length: count }, (_, index) => {
    const time = new Date(Date.parse(`2026-01-01T${startTime}Z`) + index * 1000);
    return `B${time.toISOString().slice(11, 19).replaceAll(':', '')}${fields}`;
  });
}

function joinLines(...lines) {
  return lines.flat().join('\r\n');
}

function parseLines(...lines) {
  return parseIgc(joinLines(...lines));
}

function getParseError(text) {
  try {
    parseIgc(text);
    return undefined;
  } catch (error) {
    return error;
  }
}

describe('fixes', () => {
  test('reads the time, position and both altitudes', () => {
    const { points } = parseLines(DATE_HEADER, createFixes());

    expect(points[1]).toEqual({
      timeMs: Date.parse('2026-05-02T10:00:01Z'),
      lat: 45.85,
      lon: 6.225,
      baroAltM: 900,
      gpsAltM: 950,
    });
  });

  test.each([
    ['south and west', '4551000S00613500WA0090000950', { lat: -45.85, lon: -6.225 }],
    ['60.000 minutes', '4560000N00660000EA0090000950', { lat: 46, lon: 7 }],
    ['negative altitudes', '4551000N00613500EA-0042-0007', { baroAltM: -42, gpsAltM: -7 }],
    ['a missing pressure altitude', '4551000N00613500EA0000000950', { baroAltM: undefined }],
    ['a track of 2D fixes only', '4551000N00613500EV0090000000', { lat: 45.85 }],
  ])('reads %s', (_, fields, expectedFields) => {
    const { points } = parseLines(DATE_HEADER, createFixes({ fields }));

    expect(points[0]).toMatchObject(expectedFields);
  });

  test('adds the LAD and LOD digits to the minutes', () => {
    const fixes = createFixes({ fields: `${FIX_FIELDS}012603` });

    const { points } = parseLines(DATE_HEADER, 'I033638FXA3940LAD4141LOD', fixes);

    expect(points[0].lat).toBeCloseTo(45.85001, 9);
    expect(points[0].lon).toBeCloseTo(6.225005, 9);
  });

  test('keeps a fix whose declared LAD digit is damaged', () => {
    const { points } = parseLines(
      DATE_HEADER,
      'I013636LAD',
      createFixes({ fields: `${FIX_FIELDS}?` }),
    );

    expect(points[0].lat).toBe(45.85);
  });

  test.each([
    ['a 2D fix', 'B1000404551000N00613500EV0090000000'],
    ['a fix at 0° N 0° E', 'B1000400000004N00000001WA0090000950'],
    ['a repeated time', `B100039${FIX_FIELDS}`],
    ['a time slightly in the past', `B100035${FIX_FIELDS}`],
    ['a binary task record', 'C\u0000\uFFFD\u0001'],
  ])('ignores %s without a warning', (_, record) => {
    const { points, warnings } = parseLines(DATE_HEADER, createFixes(), record);

    expect(points).toHaveLength(40);
    expect(warnings).toEqual([]);
  });

  test.each([
    ['HFALG:GEO', 950],
    ['HFALGALTGPS:ELL', 900],
    ['HFALGWGS84 ELLIPSOID', 900],
  ])('returns altitudes above sea level for %s', (datumHeader, expectedAltM) => {
    const { points } = parseLines(DATE_HEADER, datumHeader, createFixes());

    expect(Math.abs(points[0].gpsAltM - expectedAltM)).toBeLessThanOrEqual(2);
  });
});

describe('dates', () => {
  test.each([
    ['HFDTE020526', '2026-05-02'],
    ['HFDTEDATE:020526,03', '2026-05-02'],
    ['HFDTEDate: 020526', '2026-05-02'],
    ['HFDTE311299', '1999-12-31'],
  ])('reads %s as %s', (dateHeader, expectedDate) => {
    expect(parseLines(dateHeader, createFixes()).header.date).toBe(expectedDate);
  });

  test('uses the last date header before the fixes', () => {
    expect(parseLines('HFDTE010100', DATE_HEADER, createFixes()).header.date).toBe('2026-05-02');
  });

  test.each([
    ['nothing else', []],
    ['a new date header', ['HFDTE030526']],
    [
      'fixes out of order',
      [`B000000${FIX_FIELDS}`, `B000001${FIX_FIELDS}`, `B235959${FIX_FIELDS}`],
    ],
  ])('advances one day at UTC midnight with %s', (_, records) => {
    const before = createFixes({ startTime: '23:59:20' });
    const after = createFixes({ startTime: '00:00:02' });

    const { points } = parseLines(DATE_HEADER, before, records, after);

    expect(points.at(-1).timeMs).toBe(Date.parse('2026-05-03T00:00:41Z'));
  });

  test.each(['003000', '090000', '230000'])(
    'skips only the fix with the corrupt time %s',
    (time) => {
      const fixes = createFixes({ count: 80, startTime: '13:00:00' }).with(
        50,
        `B${time}${FIX_FIELDS}`,
      );

      const { points } = parseLines(DATE_HEADER, fixes);

      expect(points).toHaveLength(79);
      expect(points.at(-1).timeMs).toBe(Date.parse('2026-05-02T13:01:19Z'));
    },
  );
});

describe('text headers', () => {
  test.each([
    ['HFPLTPILOTINCHARGE: Zoë Müller ', { pilotName: 'Zoë Müller' }],
    ['HFGTYWing 3', { gliderType: 'Wing 3' }],
    ['HOSITSite:Planfait', { site: 'Planfait' }],
    ['HFGTYGLIDERTYPE:NKN', { gliderType: undefined }],
  ])('reads %s', (record, expectedFields) => {
    expect(parseLines(DATE_HEADER, record, createFixes()).header).toMatchObject(expectedFields);
  });
});

describe('damaged files', () => {
  test.each([
    ['a truncated record', 'B1000054551000N006'],
    ['a dropped character', 'B100005455100N00613500EA00900009500'],
    ['hour 24', `B240005${FIX_FIELDS}`],
    ['61 minutes of latitude', 'B1000054561000N00613500EA0090000950'],
    ['latitude 91', 'B1000059100000N00613500EA0090000950'],
  ])('skips %s and reports its line', (_, record) => {
    const { points, warnings } = parseLines(DATE_HEADER, createFixes().with(5, record));

    expect(points).toHaveLength(39);
    expect(warnings).toEqual([{ code: 'bad_records_skipped', recordCount: 1, lineNumber: 7 }]);
  });

  test.each(['\n', '\r', '\r\r\n', ' \r\n\t'])('counts lines that end in %j', (lineBreak) => {
    const text = [`\uFEFF${DATE_HEADER}`, ...createFixes(), 'B10'].join(lineBreak);

    expect(parseIgc(text).warnings).toMatchObject([{ recordCount: 1, lineNumber: 42 }]);
  });

  test.each([
    ['empty_file', undefined, ' \r\n'],
    ['file_too_large', undefined, 'B'.repeat(MAX_IGC_SIZE_BYTES + 1)],
    ['not_igc', undefined, '\uFFFDPNG\r\n\u001A\n\u0000\u0000'],
    ['not_igc', undefined, '<?xml version="1.0"?>\n<gpx></gpx>'],
    ['missing_date_header', undefined, joinLines(createFixes())],
    ['missing_date_header', undefined, joinLines('HFDTE300226', createFixes())],
    ['too_few_fixes', undefined, joinLines(DATE_HEADER, createFixes({ count: 29 }))],
    ['too_few_fixes', 5, joinLines(DATE_HEADER, createFixes({ count: 3 }), 'B1000')],
    ['too_many_bad_records', 37, joinLines(DATE_HEADER, createFixes().fill('B1000', 35))],
  ])('throws %s with line number %s', (code, lineNumber, text) => {
    expect(getParseError(text)).toMatchObject({ code, lineNumber });
  });

  test('accepts a file in which exactly a tenth of the records are bad', () => {
    expect(parseLines(DATE_HEADER, createFixes().fill('B1000', 36)).points).toHaveLength(36);
  });

  test('returns ordered, finite points or throws IgcParseError for any mutation', () => {
    const fixes = createFixes({ count: 60, fields: `${FIX_FIELDS}12` });
    const validText = joinLines(DATE_HEADER, 'HFALG:ELL', 'I023636LAD3737LOD', fixes);
    const mutation = fc.record({
      offset: fc.nat(validText.length),
      deleteCount: fc.nat(3),
      insertion: fc.string({ unit: fc.constantFrom(...'0129-.eBHISW:\r\n\0é'), maxLength: 3 }),
    });
    const applyMutation = (text, { offset, deleteCount, insertion }) =>
      text.slice(0, offset) + insertion + text.slice(offset + deleteCount);
    const isValidPoint = ({ timeMs, lat, lon, gpsAltM }, index, points) =>
      Math.abs(lat) <= 90 &&
      Math.abs(lon) <= 180 &&
      Number.isInteger(gpsAltM) &&
      timeMs > (points[index - 1]?.timeMs ?? 0);

    const property = fc.property(fc.array(mutation), (mutations) => {
      const text = mutations.reduce(applyMutation, validText);
      const error = getParseError(text);
      return error ? error instanceof IgcParseError : parseIgc(text).points.every(isValidPoint);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
