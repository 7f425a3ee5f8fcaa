import { z } from 'zod';

// The `z` field holds longitude, latitude, altitude and radius as the integers of Google's polyline
// encoding, but without its deltas. A waypoint route omits the radius.
const ENCODED_INTEGER = /[_-~]{0,5}[?-^]/g;
const ENCODED_COORDINATES = new RegExp(`^(${ENCODED_INTEGER.source}){3,4}$`);
const UNITS_PER_DEGREE = 1e5;

// An integer is zigzag-encoded, then written in base 32 with the least significant digit first.
const DIGIT_BASE = 32;
const FINAL_DIGIT_OFFSET = 63;
const CONTINUED_DIGIT_OFFSET = FINAL_DIGIT_OFFSET + DIGIT_BASE;

export const encodedCoordinatesSchema = z
  .string()
  .regex(ENCODED_COORDINATES, 'Expected 3 or 4 polyline integers');

interface QrCoordinates {
  lat: number;
  lon: number;
  altitudeM: number;
  radiusM?: number;
}

function decodeInteger(text: string): number {
  let zigzagValue = 0;
  for (let index = text.length - 1; index >= 0; index--) {
    const digit = (text.charCodeAt(index) - FINAL_DIGIT_OFFSET) % DIGIT_BASE;
    zigzagValue = zigzagValue * DIGIT_BASE + digit;
  }
  return zigzagValue % 2 === 0 ? zigzagValue / 2 : -(zigzagValue + 1) / 2;
}

function encodeInteger(value: number): string {
  let zigzagValue = value < 0 ? -2 * value - 1 : 2 * value;
  let text = '';
  while (zigzagValue >= DIGIT_BASE) {
    text += String.fromCharCode(CONTINUED_DIGIT_OFFSET + (zigzagValue % DIGIT_BASE));
    zigzagValue = Math.floor(zigzagValue / DIGIT_BASE);
  }
  return text + String.fromCharCode(FINAL_DIGIT_OFFSET + zigzagValue);
}

/** Requires text that encodedCoordinatesSchema accepts. */
export function decodeQrCoordinates(text: string): QrCoordinates {
  const values = Array.from(text.matchAll(ENCODED_INTEGER), ([match]) => decodeInteger(match));
  const [lonUnits, latUnits, altitudeM, radiusM] = values;
  return { lat: latUnits / UNITS_PER_DEGREE, lon: lonUnits / UNITS_PER_DEGREE, altitudeM, radiusM };
}

export function encodeQrCoordinates(coordinates: Required<QrCoordinates>): string {
  const { lat, lon, altitudeM, radiusM } = coordinates;
  return [lon * UNITS_PER_DEGREE, lat * UNITS_PER_DEGREE, altitudeM, radiusM]
    .map((value) => encodeInteger(Math.round(value)))
    .join('');
}
