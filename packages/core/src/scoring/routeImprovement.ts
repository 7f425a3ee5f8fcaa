import { findMaxFix } from './findMaxFix';
import { FixRange } from './fixRange';
import { getChordM, type Fix } from './positions';
import { RouteBounds } from './routeBounds';
import type { Steps } from './stepwiseSearch';

const MIN_SECTION_COUNT = 32;

function splitIntoSections(range: FixRange, maxFixCount: number): FixRange[] {
  const isSection = range.end.index - range.start.index <= maxFixCount || range.radiusM === 0;
  return isSection
    ? [range]
    : range.getChildren().flatMap((child) => splitIntoSections(child, maxFixCount));
}

/**
 * One step of a local search, in linear time. For each fix of route it takes, from every section of
 * the track, the fix furthest from that fix's neighbours, and returns the best route through those.
 */
export function* improveRoute(root: FixRange, route: Fix[]): Steps<Fix[]> {
  const sections = splitIntoSections(root, root.end.index / MIN_SECTION_COUNT);
  const candidates = [...route];
  for (let index = 0; index < route.length; index++) {
    const previous = route[index === 0 ? 1 : index - 1];
    const next = route[index === route.length - 1 ? index - 1 : index + 1];
    const measureM = (fix: Fix): number => (getChordM(previous, fix) + getChordM(fix, next)) / 2;
    for (const section of sections) {
      candidates.push((yield* findMaxFix(section, measureM, 0)) ?? section.start);
    }
  }
  candidates.sort((first, second) => first.index - second.index);
  const ranges = candidates.map((fix) => FixRange.scanFixes(root.positions, fix, fix));
  return yield* new RouteBounds(route.map(() => ranges)).findBestRoute();
}
