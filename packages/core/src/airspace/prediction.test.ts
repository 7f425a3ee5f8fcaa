import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { AirspaceIndex } from './airspaceIndex';
import { AirspaceMonitor } from './airspaceMonitor';
import { createFix, createPosition, createRectangle } from './testSupport';

const APPROACH_DURATION_S = 240;
const ENTRY_ALTITUDE_M = 3048; // FL100
const TRUTH_STEP_S = 0.02;

const generateUniform = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
const generateNoise = (amplitudeM) =>
  fc.array(generateUniform(-amplitudeM, amplitudeM), { minLength: 37, maxLength: 37 });

const FLIGHT_STYLES = [
  ['flying straight', { speedMps: generateUniform(3, 25), radiusM: fc.constant(0) }],
  [
    'drifting while circling',
    { speedMps: generateUniform(1.5, 8), radiusM: generateUniform(25, 50) },
  ],
];
const WIDE = { westM: -20_000, eastM: 20_000, southM: -20_000, northM: 20_000 };
const SIDE = { ...WIDE, westM: 0, ceiling: 'UNL' };
// Each volume has the origin at ENTRY_ALTITUDE_M on its surface.
const APPROACHES = [
  ['from the side', SIDE, generateUniform(-2, 3)],
  ['of a sliver 2 m wide', { ...SIDE, eastM: 2 }, generateUniform(-2, 3)],
  ['of the tip of a sliver', { ...SIDE, southM: -2, northM: 2 }, generateUniform(-2, 3)],
  [
    'from below',
    { ...WIDE, floor: '3048m', ceiling: 'UNL', floorM: 3048 },
    generateUniform(0.3, 7),
  ],
  [
    'from below a flight level',
    { ...WIDE, floor: 'FL100', ceiling: 'UNL', floorM: 3048 },
    generateUniform(0.3, 7),
  ],
  [
    'of a layer 2 m thick',
    { ...WIDE, floor: '3048m', ceiling: '3050m', floorM: 3048, ceilingM: 3050 },
    generateUniform(0.3, 7),
  ],
  ['from above', { ...WIDE, ceiling: '3048m', ceilingM: 3048 }, generateUniform(-15, -0.5)],
];

/** Returns the true position on a flight that passes the origin at time 0. */
function getTruePosition(flight, timeS) {
  const { speedMps, courseRad, radiusM, periodS, phaseRad, climbMps } = flight;
  const angleRad = phaseRad + (2 * Math.PI * timeS) / periodS;
  return {
    eastM:
      speedMps * timeS * Math.cos(courseRad) + radiusM * (Math.cos(angleRad) - Math.cos(phaseRad)),
    northM:
      speedMps * timeS * Math.sin(courseRad) + radiusM * (Math.sin(angleRad) - Math.sin(phaseRad)),
    // The climb varies by about half over each period.
    altM: ENTRY_ALTITUDE_M + climbMps * (timeS + 2 * (Math.sin(angleRad) - Math.sin(phaseRad))),
  };
}

/** A circle can enter the volume before time 0. */
function getEntryTimeS(flight, { floorM = -Infinity, ceilingM = Infinity, ...volume }) {
  for (let timeS = -APPROACH_DURATION_S; timeS < 0; timeS += TRUTH_STEP_S) {
    const { eastM, northM, altM } = getTruePosition(flight, timeS);
    const isOverArea =
      eastM >= volume.westM &&
      eastM <= volume.eastM &&
      northM >= volume.southM &&
      northM <= volume.northM;
    if (isOverArea && altM >= floorM && altM <= ceilingM) {
      return timeS;
    }
  }
  return 0;
}

/** Returns for how long the warning has been shown without interruption at the entry. */
function getLeadTimeS(flight, volume) {
  const monitor = new AirspaceMonitor(new AirspaceIndex([createRectangle(volume)]));
  const entryTimeS = getEntryTimeS(flight, volume);
  const gpsOffsetM = volume.floor === 'FL100' ? flight.pressureOffsetM : 0;
  let warningStartS;
  for (let timeS = -APPROACH_DURATION_S; timeS <= entryTimeS; timeS++) {
    const getNoiseM = (stride) => flight.noiseM[(-timeS * stride) % flight.noiseM.length];
    const { eastM, northM, altM } = getTruePosition(flight, timeS);
    const { warnings } = monitor.addFix({
      ...createFix(
        timeS,
        eastM + getNoiseM(1),
        northM + getNoiseM(2),
        altM + gpsOffsetM + 2 * getNoiseM(3),
      ),
      baroAltM: flight.hasBarometer ? altM : undefined,
    });
    warningStartS = warnings.length > 0 ? (warningStartS ?? timeS) : undefined;
  }
  return entryTimeS - (warningStartS ?? entryTimeS);
}

describe.each(FLIGHT_STYLES)('%s', (_style, styleParameters) => {
  test.each(APPROACHES)('warns at least 30 s before an entry %s', (_approach, volume, climbMps) => {
    const flights = fc.record({
      ...styleParameters,
      climbMps,
      courseRad: generateUniform(-1.1, 1.1),
      periodS: fc.oneof(generateUniform(16, 35), generateUniform(-35, -16)),
      phaseRad: generateUniform(0, 2 * Math.PI),
      hasBarometer: fc.boolean(),
      pressureOffsetM: generateUniform(-250, 250),
      noiseM: generateNoise(2),
    });

    const property = fc.property(flights, (flight) => {
      expect(getLeadTimeS(flight, volume)).toBeGreaterThanOrEqual(30);
    });

    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

test('warns at least 30 s before rising terrain lifts a ceiling to the wing', () => {
  const index = new AirspaceIndex([createRectangle({ ...WIDE, ceiling: '300m AGL' })]);
  // A 50 % slope, on which the ceiling reaches 2,000 m at the origin.
  const getTerrainM = ({ lon }) => 1700 + (0.5 * (lon - 6)) / (createPosition(1).lon - 6);
  const monitor = new AirspaceMonitor(index, { getTerrainM });

  const timesS = Array.from({ length: 120 }, (_, fixIndex) => fixIndex - 120);
  const warningStartS = timesS.find(
    (timeS) => monitor.addFix(createFix(timeS, 10 * timeS, 0, 2000)).warnings.length > 0,
  );

  expect(warningStartS).toBeGreaterThan(-90);
  expect(warningStartS).toBeLessThanOrEqual(-30);
});
