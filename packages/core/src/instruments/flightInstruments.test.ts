import { describe, expect, test } from 'vitest';

import { getDestination, getGreatCircleDistanceM } from '../geo';
import { FlightInstruments } from './flightInstruments';

const START = { lat: 46, lon: 7 };
const WEST_WIND = { speedKmh: 18, fromDeg: 270 };
const GLIDE = { durationS: 60, turnDegPerS: 0, climbMps: -1.25 };
const THERMAL = { durationS: 100, turnDegPerS: 18, climbMps: 2 };

/** Flies the legs at 36 km/h through the air, starting northwards, with a fix every second. */
function flyLegs(
  legs,
  { wind = { speedKmh: 0, fromDeg: 0 }, start = START, getLiftMps = () => 0 } = {},
) {
  const instruments = new FlightInstruments();
  let position = start;
  let altitudeM = 2000;
  let headingDeg = 0;
  let nowMs = 0;
  for (const { durationS, turnDegPerS, climbMps, hasFixes = true } of legs) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      nowMs += 1000;
      headingDeg += turnDegPerS;
      position = getDestination(position, 10, headingDeg);
      position = getDestination(position, wind.speedKmh / 3.6, wind.fromDeg + 180);
      altitudeM += climbMps + getLiftMps(position);
      instruments.addVarioSentence(nowMs, { pressureAltitudeM: altitudeM - 100 });
      if (hasFixes) {
        instruments.addFix({ timeMs: nowMs, ...position, gpsAltM: altitudeM });
      }
    }
  }
  return {
    instruments,
    nowMs,
    position,
    motion: instruments.getMotionReading(nowMs),
    wind: instruments.getWindReading(nowMs),
    thermal: instruments.getThermalReading(nowMs),
  };
}

describe('pressure input', () => {
  test('converts barometer pressure to pressure altitude', () => {
    const instruments = new FlightInstruments();

    instruments.addBarometerPressure(0, 89_874.6);

    expect(instruments.getAltimeterReading(0)).toMatchObject({
      source: 'barometer',
      pressureAltitudeM: expect.closeTo(1000, 1),
    });
  });

  test("prefers a sentence's pressure to its altitude", () => {
    const instruments = new FlightInstruments();

    instruments.addVarioSentence(0, { pressurePa: 89_874.6, pressureAltitudeM: 1100 });

    expect(instruments.getAltimeterReading(0).pressureAltitudeM).toBeCloseTo(1000, 1);
  });
});

describe('ground speed and heading', () => {
  test.each([
    ['in the Alps', START],
    ['across the antimeridian', { lat: 0, lon: 179.997_325 }],
  ])('include the drift %s', (_name, start) => {
    expect(flyLegs([GLIDE], { wind: WEST_WIND, start }).motion).toMatchObject({
      groundSpeedKmh: expect.closeTo(40.25, 1),
      headingDeg: expect.closeTo(26.57, 1),
    });
  });

  test('have no heading when the wing is stationary in a headwind', () => {
    const { motion } = flyLegs([GLIDE], { wind: { speedKmh: 35, fromDeg: 0 } });

    expect(motion.headingDeg).toBeUndefined();
  });

  test('ignore a fix with a repeated time', () => {
    const { instruments, nowMs, position } = flyLegs([GLIDE]);

    instruments.addFix({ timeMs: nowMs, ...position, gpsAltM: 1925 });

    expect(instruments.getMotionReading(nowMs).groundSpeedKmh).toBeCloseTo(36);
  });

  test('are unavailable after 6 s without a fix', () => {
    expect(flyLegs([GLIDE, { ...GLIDE, durationS: 6, hasFixes: false }]).motion).toBeUndefined();
  });
});

describe('circling', () => {
  test.each([18, -18])('measures a turn rate of %d°/s', (turnDegPerS) => {
    const { motion } = flyLegs([GLIDE, { ...THERMAL, turnDegPerS }], { wind: WEST_WIND });

    expect(motion.turnRateDegPerS).toBeCloseTo(turnDegPerS, 0);
  });

  test('starts after about one circle', () => {
    expect(flyLegs([GLIDE, { ...THERMAL, durationS: 24 }]).motion.isCircling).toBe(true);
  });

  test('does not start in figures of eight', () => {
    const turns = [18, -18, 18, -18].map((turnDegPerS) => ({
      ...THERMAL,
      durationS: 12,
      turnDegPerS,
    }));

    expect(flyLegs([GLIDE, ...turns]).motion.isCircling).toBe(false);
  });

  test('is detected in a wind faster than the wing', () => {
    const { motion } = flyLegs([GLIDE, THERMAL], { wind: { speedKmh: 45, fromDeg: 90 } });

    expect(motion.isCircling).toBe(true);
  });

  test.each([
    [6, true],
    [11, false],
  ])('after %d s of straight flight, isCircling is %s', (durationS, expected) => {
    expect(flyLegs([GLIDE, THERMAL, { ...GLIDE, durationS }]).motion.isCircling).toBe(expected);
  });

  test('ends with a gap in the fixes', () => {
    const legs = [GLIDE, THERMAL, { ...GLIDE, hasFixes: false }, { ...GLIDE, durationS: 2 }];

    expect(flyLegs(legs).motion.isCircling).toBe(false);
  });
});

describe('wind', () => {
  test.each([WEST_WIND, { speedKmh: 45, fromDeg: 30 }])('measures $speedKmh km/h', (trueWind) => {
    expect(flyLegs([GLIDE, THERMAL], { wind: trueWind }).wind).toMatchObject({
      speedKmh: expect.closeTo(trueWind.speedKmh, 1),
      fromDeg: expect.closeTo(trueWind.fromDeg, 1),
    });
  });

  test('is unavailable after half a circle', () => {
    expect(
      flyLegs([GLIDE, { ...THERMAL, durationS: 10 }], { wind: WEST_WIND }).wind,
    ).toBeUndefined();
  });

  test('ages on glide', () => {
    const { wind } = flyLegs([THERMAL, { ...GLIDE, durationS: 300 }], { wind: WEST_WIND });

    expect(wind.ageMs / 60_000).toBeCloseTo(5, 1);
  });

  test('expires after 30 minutes', () => {
    const { instruments, nowMs } = flyLegs([THERMAL], { wind: WEST_WIND });

    expect(instruments.getWindReading(nowMs + 31 * 60_000)).toBeUndefined();
  });
});

describe('glide ratio', () => {
  test('is measured over the ground', () => {
    const { motion } = flyLegs([GLIDE], { wind: { speedKmh: 18, fromDeg: 180 } });

    expect(motion.glideRatio).toBeCloseTo(12, 1);
  });

  test.each([
    ['climbing', [{ ...GLIDE, climbMps: 1 }]],
    ['flying level', [{ ...GLIDE, climbMps: -0.01 }]],
    ['circling', [{ ...THERMAL, climbMps: -1 }]],
    [
      'the last 20 s include circling',
      [
        { ...THERMAL, climbMps: -1 },
        { ...GLIDE, durationS: 12 },
      ],
    ],
  ])('is unavailable while %s', (_name, legs) => {
    expect(flyLegs(legs).motion.glideRatio).toBeUndefined();
  });
});

describe('thermal assistant', () => {
  test('measures the gain from the start of circling', () => {
    expect(flyLegs([GLIDE, THERMAL]).thermal.gainM).toBeCloseTo(200, -1);
  });

  test('measures the average climb', () => {
    expect(flyLegs([GLIDE, THERMAL]).thermal.averageClimbMps).toBeCloseTo(2, 1);
  });

  test('keeps the gain through a change of direction', () => {
    const { thermal } = flyLegs([GLIDE, THERMAL, { ...THERMAL, turnDegPerS: -18 }]);

    expect(thermal.gainM).toBeCloseTo(400, -1);
  });

  test('restarts the gain in the next thermal', () => {
    expect(flyLegs([THERMAL, GLIDE, THERMAL]).thermal.gainM).toBeCloseTo(200, -1);
  });

  test('shifts the trail downwind so that successive circles coincide', () => {
    const { trail } = flyLegs([GLIDE, THERMAL], { wind: WEST_WIND }).thermal;

    expect(getGreatCircleDistanceM(trail.at(-1), trail.at(-41))).toBeLessThan(1);
  });

  test('moves the core from the centre of the circle towards the best lift', () => {
    // The circle has a radius of 32 m, and its centre is 30 m from the true core.
    const trueCore = getDestination(START, 62, 90);
    const getLiftMps = (position) =>
      3 * Math.exp(-((getGreatCircleDistanceM(position, trueCore) / 40) ** 2));

    const { thermal } = flyLegs([{ ...THERMAL, climbMps: -1 }], { getLiftMps });

    expect(getGreatCircleDistanceM(thermal.core, trueCore)).toBeLessThan(15);
  });

  test.each([
    ['on glide', GLIDE],
    ['without fixes', { ...THERMAL, hasFixes: false }],
  ])('is unavailable %s', (_name, lastLeg) => {
    expect(flyLegs([THERMAL, lastLeg]).thermal).toBeUndefined();
  });
});
