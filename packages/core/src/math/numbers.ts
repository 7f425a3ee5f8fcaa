export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

/** Returns start for a fraction of 0, and end for a fraction of 1. */
export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
