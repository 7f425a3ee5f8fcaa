import type { FixRange } from './fixRange';
import { getArcM, getChordM, type Fix } from './positions';
import type { Steps } from './stepwiseSearch';

const LEGS_PER_STEP = 1000;

/** An end fix of one or two candidate ranges of a stage. */
interface Vertex {
  fix: Fix;
  /** The greater ordered deviation of those ranges, by which it lengthens each adjacent leg. */
  deviationM: number;
  /** Upper bounds of the route before and after this vertex, without its own deviation. */
  beforeM: number;
  afterM: number;
  previous: Vertex | undefined;
}

interface Stage {
  adjacentLegCount: number;
  vertices: Vertex[];
  edges: { range: FixRange; start: Vertex; end: Vertex }[];
}

export interface RangeBound {
  range: FixRange;
  /** No route that has this stage's fix in range is longer. */
  maxDistanceM: number;
}

function addVertex(vertices: Vertex[], fix: Fix, deviationM: number): Vertex {
  const last = vertices.at(-1);
  if (last?.fix.index === fix.index) {
    last.deviationM = Math.max(last.deviationM, deviationM);
    return last;
  }
  const vertex = { fix, deviationM, beforeM: 0, afterM: 0, previous: undefined };
  vertices.push(vertex);
  return vertex;
}

function createStage(ranges: FixRange[], adjacentLegCount: number): Stage {
  const vertices: Vertex[] = [];
  const edges = ranges.map((range) => ({
    range,
    start: addVertex(vertices, range.start, range.orderedDeviationM),
    end: addVertex(vertices, range.end, range.orderedDeviationM),
  }));
  return { adjacentLegCount, vertices, edges };
}

function boundRouteBefore(vertex: Vertex, { vertices, adjacentLegCount }: Stage): void {
  const { fix } = vertex;
  let maxM = -Infinity;
  let previous: Vertex | undefined;
  for (let index = 0; index < vertices.length && vertices[index].fix.index <= fix.index; index++) {
    const source = vertices[index];
    const legM = getArcM(getChordM(source.fix, fix));
    const lengthM = source.beforeM + adjacentLegCount * source.deviationM + legM;
    if (lengthM > maxM) {
      maxM = lengthM;
      previous = source;
    }
  }
  vertex.beforeM = maxM;
  vertex.previous = previous;
}

function boundRouteAfter(vertex: Vertex, { vertices, adjacentLegCount }: Stage): void {
  const { fix } = vertex;
  let maxM = -Infinity;
  for (
    let index = vertices.length - 1;
    index >= 0 && vertices[index].fix.index >= fix.index;
    index--
  ) {
    const target = vertices[index];
    const legM = getArcM(getChordM(fix, target.fix));
    const lengthM = legM + adjacentLegCount * target.deviationM + target.afterM;
    if (lengthM > maxM) {
      maxM = lengthM;
    }
  }
  vertex.afterM = maxM;
}

/**
 * Bounds the routes that take one fix from the ranges of each stage, by dynamic programming over
 * the ranges' end fixes. Each stage lists its ranges in track order, and any two ranges are
 * identical or share at most an end fix.
 */
export class RouteBounds {
  private readonly stages: Stage[];
  private legCount = 0;

  constructor(stageRanges: FixRange[][]) {
    this.stages = stageRanges.map((ranges, index) =>
      createStage(ranges, index === 0 || index === stageRanges.length - 1 ? 1 : 2),
    );
  }

  /** The forward pass. Returns the route with the highest bound; empty if the stages admit none. */
  *findBestRoute(): Steps<Fix[]> {
    const { stages } = this;
    for (let index = 1; index < stages.length; index++) {
      yield* this.boundStage(stages[index], stages[index - 1], boundRouteBefore);
    }
    let vertex: Vertex | undefined;
    let maxM = -Infinity;
    for (const end of stages[stages.length - 1].vertices) {
      if (end.beforeM + end.deviationM > maxM) {
        maxM = end.beforeM + end.deviationM;
        vertex = end;
      }
    }
    const route: Fix[] = [];
    for (; vertex; vertex = vertex.previous) {
      route.push(vertex.fix);
    }
    return route.reverse();
  }

  /** The backward pass, after findBestRoute. Returns each stage's ranges that can exceed minDistanceM. */
  *findViableRanges(minDistanceM: number): Steps<RangeBound[][]> {
    const stageBounds: RangeBound[][] = [];
    for (let index = this.stages.length - 1; index >= 0; index--) {
      const stage = this.stages[index];
      if (index + 1 < this.stages.length) {
        yield* this.boundStage(stage, this.stages[index + 1], boundRouteAfter);
      }
      stage.vertices = stage.vertices.filter(
        ({ beforeM, afterM, deviationM }) =>
          beforeM + afterM + stage.adjacentLegCount * deviationM > minDistanceM,
      );
      const bounds: RangeBound[] = [];
      for (const { range, start, end } of stage.edges) {
        const endFixDistanceM = Math.max(start.beforeM + start.afterM, end.beforeM + end.afterM);
        const maxDistanceM = endFixDistanceM + stage.adjacentLegCount * range.orderedDeviationM;
        if (maxDistanceM > minDistanceM) {
          bounds.push({ range, maxDistanceM });
        }
      }
      stageBounds.push(bounds);
    }
    return stageBounds.reverse();
  }

  private *boundStage(stage: Stage, neighbour: Stage, boundVertex: typeof boundRouteBefore): Steps {
    for (const vertex of stage.vertices) {
      boundVertex(vertex, neighbour);
      this.legCount += neighbour.vertices.length;
      if (this.legCount >= LEGS_PER_STEP) {
        this.legCount = 0;
        yield 0;
      }
    }
  }
}
