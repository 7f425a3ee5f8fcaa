import { formatNumber } from '@flight-logger/core';

/** Formats "1 flight" or "1,200 flights". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
