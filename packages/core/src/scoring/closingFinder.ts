import type { FixRange } from './fixRange';
import { getArcM, getFix, getLegM, type Fix } from './positions';
import type { TriangleClosing } from './results';

/** A query ends at a pair this close, which is below the resolution of an IGC file. */
export const NEGLIGIBLE_CLOSING_M = 1;
const CACHE_SIZE = 64;
// Bounds one query on a track whose ranges all overlap, where it would be quadratic.
const MAX_VISITS_PER_QUERY = 10_000;

/** A search for the closest pair of a fix up to maxStartIndex and a fix from minEndIndex onwards. */
export interface ClosingQuery {
  maxStartIndex: number;
  minEndIndex: number;
  /** No such pair is closer than closing by more than this. */
  toleranceM: number;
  closing: TriangleClosing;
}

export type ClosingSource = Pick<ClosingFinder, 'findClosing' | 'visitCount'>;

/** Makes a triangle search treat every triangle as perfectly closed. */
export const PERFECT_CLOSING_SOURCE: ClosingSource = {
  visitCount: 0,
  findClosing: (maxStartIndex, minEndIndex) => {
    const closing = { startIndex: maxStartIndex, endIndex: minEndIndex, distanceM: 0 };
    return { maxStartIndex, minEndIndex, toleranceM: 0, closing };
  },
};

/** Returns whether the pair that query found also lies within the given limits. */
export function isClosingWithin(
  { closing }: ClosingQuery,
  maxStartIndex: number,
  minEndIndex: number,
): boolean {
  return closing.startIndex <= maxStartIndex && closing.endIndex >= minEndIndex;
}

export function getMinClosingM(query: ClosingQuery): number {
  return Math.max(0, query.closing.distanceM - query.toleranceM);
}

function measureClosing(start: Fix, end: Fix): TriangleClosing {
  return { startIndex: start.index, endIndex: end.index, distanceM: getLegM(start, end) };
}

/** Finds the closest pair of fixes between the beginning and the end of a track. */
export class ClosingFinder {
  /** The pairs of ranges that all queries have visited. */
  visitCount = 0;
  hasReachedWorkLimit = false;
  private maxVisitCount = 0;
  private readonly recentQueries: ClosingQuery[] = [];

  constructor(
    private readonly root: FixRange,
    private readonly maxVisitsPerQuery = MAX_VISITS_PER_QUERY,
  ) {}

  /** Returns a completed query with these limits, or a wider one whose pair lies within them. */
  findClosing(maxStartIndex: number, minEndIndex: number, toleranceM: number): ClosingQuery {
    const { positions } = this.root;
    const lastStart = getFix(positions, Math.min(maxStartIndex, minEndIndex));
    let closing = measureClosing(lastStart, getFix(positions, minEndIndex));
    for (let index = this.recentQueries.length - 1; index >= 0; index--) {
      const cached = this.recentQueries[index];
      if (!isClosingWithin(cached, maxStartIndex, minEndIndex)) {
        continue;
      }
      const isWider = cached.maxStartIndex >= maxStartIndex && cached.minEndIndex <= minEndIndex;
      if (isWider && cached.toleranceM <= toleranceM) {
        return cached;
      }
      if (cached.closing.distanceM < closing.distanceM) {
        closing = cached.closing;
      }
    }

    // Half the tolerance lets the result serve the next, finer queries too.
    const query = { maxStartIndex, minEndIndex, toleranceM: toleranceM / 2, closing };
    this.maxVisitCount = this.visitCount + this.maxVisitsPerQuery;
    this.visitPair(query, this.root, this.root, 0);
    this.recentQueries.push(query);
    if (this.recentQueries.length > CACHE_SIZE) {
      this.recentQueries.shift();
    }
    return query;
  }

  /** Returns a lower bound of the closings that query admits between start and end. */
  private boundPairM(query: ClosingQuery, start: FixRange, end: FixRange): number {
    const isOutside = start.start.index > query.maxStartIndex || end.end.index < query.minEndIndex;
    return isOutside ? Infinity : getArcM(start.getGapM(end));
  }

  private visitPair(query: ClosingQuery, start: FixRange, end: FixRange, gapM: number): void {
    const { distanceM } = query.closing;
    if (gapM >= distanceM - query.toleranceM || distanceM <= NEGLIGIBLE_CLOSING_M) {
      return;
    }
    if (this.visitCount >= this.maxVisitCount) {
      this.hasReachedWorkLimit = true;
      return;
    }
    this.visitCount++;

    if (getLegM(start.start, end.end) < distanceM) {
      query.closing = measureClosing(start.start, end.end);
    }
    if (start.radiusM > end.radiusM) {
      const children = start.getChildren();
      this.visitNearerFirst(query, children[0], end, children[1], end);
    } else if (end.radiusM > 0) {
      const children = end.getChildren();
      this.visitNearerFirst(query, start, children[1], start, children[0]);
    }
  }

  private visitNearerFirst(
    query: ClosingQuery,
    start: FixRange,
    end: FixRange,
    otherStart: FixRange,
    otherEnd: FixRange,
  ): void {
    const gapM = this.boundPairM(query, start, end);
    const otherGapM = this.boundPairM(query, otherStart, otherEnd);
    if (gapM <= otherGapM) {
      this.visitPair(query, start, end, gapM);
      this.visitPair(query, otherStart, otherEnd, otherGapM);
    } else {
      this.visitPair(query, otherStart, otherEnd, otherGapM);
      this.visitPair(query, start, end, gapM);
    }
  }
}
