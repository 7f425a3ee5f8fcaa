import { normalizeBearingDeg, RADIANS_PER_DEGREE, type LatLon } from '../geo';
import { ARC_CORRECTION_PER_M2 } from '../scoring/positions';
import {
  createEdgeProjection,
  type CartesianPoint,
  type Cylinder,
  type EdgeProjection,
} from './cylinderEdge';
import { getLegEnd, type EarthModel } from './earthModel';

const INITIAL_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
// Retaining several samples keeps alternative routes open until the spacing can tell them apart.
const RETAINED_SAMPLE_COUNT = 6;
// Refining one edge can move the optimum of the next beyond its retained samples. Probes at these
// step counts from the best sample follow it; odd counts never repeat an existing sample.
const PROBE_STEP_COUNTS = [-15, -7, 7, 15];
const FINAL_SPACING_M = 2;

interface Sample {
  bearingDeg: number;
  point: CartesianPoint;
}

interface SampledEdge {
  radiusM: number;
  projectBearing: EdgeProjection;
  stepDeg: number;
  samples: Sample[];
}

/** The shortest paths that end at the samples of one edge, by sample index. */
interface ShortestPaths {
  lengthsM: number[];
  predecessorIndices: number[];
}

function createSamples(projectBearing: EdgeProjection, bearingsDeg: number[]): Sample[] {
  return bearingsDeg.map((bearingDeg) => ({ bearingDeg, point: projectBearing(bearingDeg) }));
}

function sampleEdge(earthModel: EarthModel, cylinder: Cylinder): SampledEdge {
  const projectBearing = createEdgeProjection(earthModel, cylinder);
  return {
    radiusM: cylinder.radiusM,
    projectBearing,
    stepDeg: 360 / INITIAL_BEARINGS_DEG.length,
    samples: createSamples(projectBearing, cylinder.radiusM > 0 ? INITIAL_BEARINGS_DEG : [0]),
  };
}

function getSpacingM(edge: SampledEdge): number {
  return edge.radiusM * edge.stepDeg * RADIANS_PER_DEGREE;
}

// Nearly all of the search time is spent here, so the distance is computed inline.
function extendPaths(
  sources: Sample[],
  sourceLengthsM: number[],
  targets: Sample[],
): ShortestPaths {
  const paths: ShortestPaths = { lengthsM: [], predecessorIndices: [] };
  for (const target of targets) {
    const { x, y, z } = target.point;
    let minLengthM = Infinity;
    let predecessorIndex = 0;
    for (let sourceIndex = 0; sourceIndex < sources.length; sourceIndex++) {
      const { point } = sources[sourceIndex];
      const deltaX = point.x - x;
      const deltaY = point.y - y;
      const deltaZ = point.z - z;
      const chordSquared = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
      const legM = Math.sqrt(chordSquared) * (1 + chordSquared * ARC_CORRECTION_PER_M2);
      const lengthM = sourceLengthsM[sourceIndex] + legM;
      if (lengthM < minLengthM) {
        minLengthM = lengthM;
        predecessorIndex = sourceIndex;
      }
    }
    paths.lengthsM.push(minLengthM);
    paths.predecessorIndices.push(predecessorIndex);
  }
  return paths;
}

/** Returns, for each edge, the shortest paths from edges[0] through every edge in between. */
function findShortestPaths(edges: SampledEdge[]): ShortestPaths[] {
  const pathsByEdge: ShortestPaths[] = [
    { lengthsM: edges[0].samples.map(() => 0), predecessorIndices: [] },
  ];
  for (let index = 1; index < edges.length; index++) {
    const { lengthsM } = pathsByEdge[index - 1];
    pathsByEdge.push(extendPaths(edges[index - 1].samples, lengthsM, edges[index].samples));
  }
  return pathsByEdge;
}

/** Retains the samples with the lowest routeLengthsM and adds a sample on each side of them. */
function refineEdge(edge: SampledEdge, routeLengthsM: number[]): SampledEdge {
  const retainedSamples = [...edge.samples.keys()]
    .sort((first, second) => routeLengthsM[first] - routeLengthsM[second])
    .slice(0, RETAINED_SAMPLE_COUNT)
    .map((index) => edge.samples[index]);
  const stepDeg = edge.stepDeg / 2;
  const addedBearingsDeg = new Set<number>();
  for (const { bearingDeg } of retainedSamples) {
    addedBearingsDeg.add(normalizeBearingDeg(bearingDeg - stepDeg));
    addedBearingsDeg.add(normalizeBearingDeg(bearingDeg + stepDeg));
  }
  for (const stepCount of PROBE_STEP_COUNTS) {
    addedBearingsDeg.add(normalizeBearingDeg(retainedSamples[0].bearingDeg + stepCount * stepDeg));
  }
  const addedSamples = createSamples(edge.projectBearing, [...addedBearingsDeg]);
  return { ...edge, stepDeg, samples: [...retainedSamples, ...addedSamples] };
}

/** Refines each edge whose samples are more than spacingM apart. */
function refineEdges(edges: SampledEdge[], spacingM: number): SampledEdge[] {
  const forwardPaths = findShortestPaths(edges);
  const backwardPaths = findShortestPaths([...edges].reverse()).reverse();
  return edges.map((edge, edgeIndex) => {
    if (getSpacingM(edge) <= spacingM) {
      return edge;
    }
    const routeLengthsM = forwardPaths[edgeIndex].lengthsM.map(
      (lengthM, sampleIndex) => lengthM + backwardPaths[edgeIndex].lengthsM[sampleIndex],
    );
    return refineEdge(edge, routeLengthsM);
  });
}

/**
 * Returns one point on the edge of each cylinder, chosen to minimise the route through them.
 *
 * This is a coarse-to-fine beam search: dynamic programming ranks sampled edge points by the
 * shortest route through each, and the best are subdivided. Moving one touch point at a time
 * instead stops in a local minimum when cylinders overlap or are concentric.
 */
export function findTouchPoints(earthModel: EarthModel, cylinders: Cylinder[]): LatLon[] {
  let edges = cylinders.map((cylinder) => sampleEdge(earthModel, cylinder));
  let spacingM = Math.max(...edges.map(getSpacingM));
  while (spacingM > FINAL_SPACING_M) {
    spacingM /= 2;
    edges = refineEdges(edges, spacingM);
  }

  const pathsByEdge = findShortestPaths(edges);
  const { lengthsM } = pathsByEdge[edges.length - 1];
  let sampleIndex = lengthsM.indexOf(Math.min(...lengthsM));
  const touchPoints: LatLon[] = [];
  for (let edgeIndex = edges.length - 1; edgeIndex >= 0; edgeIndex--) {
    const cylinder = cylinders[edgeIndex];
    const { bearingDeg } = edges[edgeIndex].samples[sampleIndex];
    touchPoints.push(getLegEnd(earthModel, cylinder, { bearingDeg, distanceM: cylinder.radiusM }));
    sampleIndex = pathsByEdge[edgeIndex].predecessorIndices[sampleIndex];
  }
  return touchPoints.reverse();
}
