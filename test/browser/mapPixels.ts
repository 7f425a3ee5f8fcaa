import { MINUTE_MS, type TrackPoint } from '@flight-logger/core';
import type { Locator } from 'playwright-core';
import { PNG } from 'pngjs';

import { createTrackFromLegs } from '../../dev/simulator';

// Software rendering on busy cores can take a minute for one view.
export const RENDER_POLL_OPTIONS = { timeout: 240_000, interval: 2000 };

const CLIMB_RGB = [255, 157, 28];
const SINK_RGB = [30, 120, 230];
const GRID_LINE_RGB = [194, 203, 213];
const COLOR_TOLERANCE = 14;
const MIN_LINE_PIXEL_COUNT = 50;
const MIN_SHADE_PIXEL_COUNT = 300;
// Flat ground has one shade.
const MIN_RELIEF_SHADE_COUNT = 12;

interface MapFeatures {
  hasClimbTrack: boolean;
  hasSinkTrack: boolean;
  hasRelief: boolean;
  hasGrid: boolean;
}

function countPixels(pixels: Buffer[], rgb: number[]): number {
  return pixels.filter((pixel) =>
    rgb.every((value, channel) => Math.abs(pixel[channel] - value) <= COLOR_TOLERANCE),
  ).length;
}

/** Counts the brightness levels that each cover an area, among the greenish greys of the ground. */
function countGroundShades(pixels: Buffer[]): number {
  const pixelCountByShade = new Array<number>(256).fill(0);
  for (const [red, green, blue] of pixels) {
    if (green >= red && green > blue) {
      pixelCountByShade[green]++;
    }
  }
  return pixelCountByShade.filter((pixelCount) => pixelCount >= MIN_SHADE_PIXEL_COUNT).length;
}

/** Reports what a screenshot of a map in the light theme shows. */
export async function detectMapFeatures(map: Locator): Promise<MapFeatures> {
  const { width, height, data } = PNG.sync.read(
    await map.screenshot({ timeout: RENDER_POLL_OPTIONS.timeout }),
  );
  const pixels = Array.from({ length: width * height }, (_, index) =>
    data.subarray(4 * index, 4 * index + 3),
  );
  const bluishPixels = pixels.filter(([, green, blue]) => blue > green);
  return {
    hasClimbTrack: countPixels(pixels, CLIMB_RGB) >= MIN_LINE_PIXEL_COUNT,
    hasSinkTrack: countPixels(pixels, SINK_RGB) >= MIN_LINE_PIXEL_COUNT,
    hasRelief: countGroundShades(pixels) >= MIN_RELIEF_SHADE_COUNT,
    hasGrid: countPixels(bluishPixels, GRID_LINE_RGB) >= width,
  };
}

/** 5 km north in a climb of 1.5 m/s, then 5 km west in a sink of 1.2 m/s. */
export function createClimbAndSinkTrack(): TrackPoint[] {
  return createTrackFromLegs([
    { durationMs: 10 * MINUTE_MS, speedKmh: 30, bearingDeg: 0, climbMps: 1.5 },
    { durationMs: 10 * MINUTE_MS, speedKmh: 30, bearingDeg: 270, climbMps: -1.2 },
  ]);
}
