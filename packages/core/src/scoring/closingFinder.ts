import type { FixRange } from './fixRange';
import { getArcM, getLegM } from './positions';
import type { TriangleClosing } from './results';

/** A query ends at a pair this close, which is below the resolution of an IGC file. */
export const NEGLIGIBLE_CLOSING_M = 1;
const CACHE_SIZE = 64;
// Bounds one query on a track whose ranges all overlap, where it would be quadratic.
const MAX_VISITS_PER_QUERY = 10_000;

interface Query {
  maxStartIndex: number;
  minEndIndex: number;
  closing: TriangleClosing;
}

export function isClosingWithin(
  closing: TriangleClosing,
  maxStartIndex: number,
  minEndIndex: number,
): boolean {
  return closing.startIndex <= maxStartIndex && closing.endIndex >= minEndIndex;
}

export type ClosingSource = Pick<ClosingFinder, 'findClosing' | 'visitCount'>;

/** Makes a triangle search treat every triangle as perfectly closed. */
export const PERFECT_CLOSING_SOURCE: ClosingSource = {
  visitCount: 0,
  findClosing: (startIndex, endIndex) => ({ startIndex, endIndex, distanceM: 0 }),
};

/** Answers closest-pair queries between the beginning and the end of a track. */
export class ClosingFinder {
  /** The pairs of ranges that all queries have visited. */
  visitCount = 0;
  hasReachedWorkLimit = false;
  private maxVisitCount = 0;
  private readonly recentQueries: Query[] = [];

  constructor(private readonly root: FixRange) {}

  /** Returns the closest pair of a fix up to maxStartIndex and a fix from minEndIndex onwards. */
  findClosing(maxStartIndex: number, minEndIndex: number): TriangleClosing {
    if (maxStartIndex >= minEndIndex) {
      return { startIndex: minEndIndex, endIndex: minEndIndex, distanceM: 0 };
    }
    let closing = this.measureClosing(maxStartIndex, minEndIndex);
    for (let index = this.recentQueries.length - 1; index >= 0; index--) {
      const cached = this.recentQueries[index];
      if (!isClosingWithin(cached.closing, maxStartIndex, minEndIndex)) {
        continue;
      }
      if (cached.maxStartIndex >= maxStartIndex && cached.minEndIndex <= minEndIndex) {
        return cached.closing;
      }
      if (cached.closing.distanceM < closing.distanceM) {
        closing = cached.closing;
      }
    }

    const query = { maxStartIndex, minEndIndex, closing };
    this.maxVisitCount = this.visitCount + MAX_VISITS_PER_QUERY;
    this.visitPair(query, this.root, this.root, 0);
    this.recentQueries.push(query);
    if (this.recentQueries.length > CACHE_SIZE) {
      this.recentQueries.shift();
    }
    return query.closing;
  }

  private measureClosing(startIndex: number, endIndex: number): TriangleClosing {
    return { startIndex, endIndex, distanceM: getLegM(this.root.positions, startIndex, endIndex) };
  }

  private visitPair(query: Query, start: FixRange, end: FixRange, gapM: number): void {
    const { distanceM } = query.closing;
    const isOutside = start.startIndex > query.maxStartIndex || end.endIndex < query.minEndIndex;
    if (isOutside || distanceM <= NEGLIGIBLE_CLOSING_M || getArcM(gapM) >= distanceM) {
      return;
    }
    if (this.visitCount >= this.maxVisitCount) {
      this.hasReachedWorkLimit = true;
      return;
    }
    this.visitCount++;

    if (start.radiusM > end.radiusM) {
      const children = start.getChildren();
      this.visitNearerFirst(query, children[0], end, children[1], end);
    } else if (end.radiusM > 0) {
      const children = end.getChildren();
      this.visitNearerFirst(query, start, children[1], start, children[0]);
    } else {
      query.closing = this.measureClosing(start.startIndex, end.endIndex);
    }
  }

  private visitNearerFirst(
    query: Query,
    start: FixRange,
    end: FixRange,
    otherStart: FixRange,
    otherEnd: FixRange,
  ): void {
    const gapM = start.getGapM(end);
    const otherGapM = otherStart.getGapM(otherEnd);
    if (gapM <= otherGapM) {
      this.visitPair(query, start, end, gapM);
      this.visitPair(query, otherStart, otherEnd, otherGapM);
    } else {
      this.visitPair(query, otherStart, otherEnd, otherGapM);
      this.visitPair(query, start, end, gapM);
    }
  }
}
