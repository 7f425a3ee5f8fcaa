import type { FixRange } from './fixRange';
import { getLegM, type Positions } from './positions';
import type { Steps } from './stepwiseSearch';

const LEGS_PER_STEP = 1000;

/** An end fix of one or two candidate ranges of a stage. */
interface Vertex {
  fixIndex: number;
  /** The most that a route gains by using a fix inside one of those ranges instead. */
  slackM: number;
  /** Upper bounds of the route before and after this vertex, without its own slack. */
  beforeM: number;
  afterM: number;
  previous: Vertex | undefined;
}

export interface RangeBound {
  range: FixRange;
  /** No route that has this stage's fix in range is longer. */
  maxDistanceM: number;
}

interface RouteBounds {
  stageBounds: RangeBound[][];
  /** The fix indices of the route with the highest bound; empty if the stages admit no route. */
  routeIndices: number[];
}

interface Stage {
  vertices: Vertex[];
  edges: { range: FixRange; slackM: number; start: Vertex; end: Vertex }[];
}

function addVertex(vertices: Vertex[], fixIndex: number, slackM: number): Vertex {
  const last = vertices.at(-1);
  if (last?.fixIndex === fixIndex) {
    last.slackM = Math.max(last.slackM, slackM);
    return last;
  }
  const vertex = { fixIndex, slackM, beforeM: 0, afterM: 0, previous: undefined };
  vertices.push(vertex);
  return vertex;
}

function createStage(ranges: FixRange[], adjacentLegCount: number): Stage {
  const vertices: Vertex[] = [];
  const edges = ranges.map((range) => {
    const slackM = adjacentLegCount * range.deviationM;
    const start = addVertex(vertices, range.startIndex, slackM);
    const end = addVertex(vertices, range.endIndex, slackM);
    return { range, slackM, start, end };
  });
  return { vertices, edges };
}

function boundRouteBefore(positions: Positions, vertex: Vertex, sources: Vertex[]): void {
  const { fixIndex } = vertex;
  let maxM = -Infinity;
  for (let index = 0; index < sources.length && sources[index].fixIndex <= fixIndex; index++) {
    const source = sources[index];
    const lengthM = source.beforeM + source.slackM + getLegM(positions, source.fixIndex, fixIndex);
    if (lengthM > maxM) {
      maxM = lengthM;
      vertex.previous = source;
    }
  }
  vertex.beforeM = maxM;
}

function boundRouteAfter(positions: Positions, vertex: Vertex, targets: Vertex[]): void {
  const { fixIndex } = vertex;
  let maxM = -Infinity;
  for (let index = targets.length - 1; index >= 0 && targets[index].fixIndex >= fixIndex; index--) {
    const target = targets[index];
    const lengthM = target.afterM + target.slackM + getLegM(positions, fixIndex, target.fixIndex);
    if (lengthM > maxM) {
      maxM = lengthM;
    }
  }
  vertex.afterM = maxM;
}

/** Bounds each vertex from the stage that precedes its own in stages. */
function* runPass(
  positions: Positions,
  stages: Stage[],
  boundVertex: typeof boundRouteBefore,
): Steps {
  let legCount = 0;
  for (let stageIndex = 1; stageIndex < stages.length; stageIndex++) {
    const neighbours = stages[stageIndex - 1].vertices;
    for (const vertex of stages[stageIndex].vertices) {
      boundVertex(positions, vertex, neighbours);
      legCount += neighbours.length;
      if (legCount >= LEGS_PER_STEP) {
        legCount = 0;
        yield 0;
      }
    }
  }
}

function traceBestRoute(lastStage: Stage): number[] {
  let vertex: Vertex | undefined;
  let maxM = -Infinity;
  for (const end of lastStage.vertices) {
    if (end.beforeM + end.slackM > maxM) {
      maxM = end.beforeM + end.slackM;
      vertex = end;
    }
  }
  const routeIndices: number[] = [];
  for (; vertex; vertex = vertex.previous) {
    routeIndices.push(vertex.fixIndex);
  }
  return routeIndices.reverse();
}

/**
 * Bounds the routes that take one fix from the ranges of each stage, by dynamic programming over
 * the ranges' end fixes. Each stage lists its ranges in track order, and any two ranges must be
 * identical or share at most an end fix.
 */
export function* boundRoutes(positions: Positions, stageRanges: FixRange[][]): Steps<RouteBounds> {
  const lastIndex = stageRanges.length - 1;
  const stages = stageRanges.map((ranges, index) =>
    createStage(ranges, index === 0 || index === lastIndex ? 1 : 2),
  );
  yield* runPass(positions, stages, boundRouteBefore);
  yield* runPass(positions, [...stages].reverse(), boundRouteAfter);

  const stageBounds = stages.map(({ edges }) =>
    edges.map(({ range, slackM, start, end }) => ({
      range,
      maxDistanceM: slackM + Math.max(start.beforeM + start.afterM, end.beforeM + end.afterM),
    })),
  );
  return { stageBounds, routeIndices: traceBestRoute(stages[lastIndex]) };
}
