/** In ascending order. A band runs up to the next one's minClimbMps. */
export const CLIMB_BANDS = [
  { minClimbMps: -Infinity, color: '#1239a8' },
  { minClimbMps: -2, color: '#1e78e6' },
  { minClimbMps: -0.75, color: '#6cc0f5' },
  { minClimbMps: 0, color: '#ffd92e' },
  { minClimbMps: 1, color: '#ff9d1c' },
  { minClimbMps: 2, color: '#f55a14' },
  { minClimbMps: 3, color: '#d4151c' },
];

// An 11-hour track keeps a fix every 4 s, which still draws each thermal turn as a loop.
const MAX_DRAWN_FIX_COUNT = 10_000;

/** Fixes joined by a line of one colour. Each segment starts at the previous one's last fix. */
export interface ClimbSegment {
  color: string;
  fixIndices: number[];
}

export function getClimbColor(climbMps: number): string {
  let bandIndex = CLIMB_BANDS.length - 1;
  while (climbMps < CLIMB_BANDS[bandIndex].minClimbMps) {
    bandIndex--;
  }
  return CLIMB_BANDS[bandIndex].color;
}

/** Splits a track wherever its colour changes, thinning it evenly if it is very long. */
export function splitByClimb(climbRatesMps: readonly number[]): ClimbSegment[] {
  const lastIndex = climbRatesMps.length - 1;
  const stride = Math.ceil(climbRatesMps.length / MAX_DRAWN_FIX_COUNT);
  const segments: ClimbSegment[] = [];
  for (let fromIndex = 0; fromIndex < lastIndex; fromIndex += stride) {
    const toIndex = Math.min(lastIndex, fromIndex + stride);
    const color = getClimbColor(climbRatesMps[toIndex]);
    const currentSegment = segments.at(-1);
    if (currentSegment?.color === color) {
      currentSegment.fixIndices.push(toIndex);
    } else {
      segments.push({ color, fixIndices: [fromIndex, toIndex] });
    }
  }
  return segments;
}
