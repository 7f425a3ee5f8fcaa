import { getAngleDifferenceDeg, getDestination, type LatLon } from '../geo';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { TimeRange } from '../track';
import { KMH_PER_MPS } from '../units';
import { isSampleStale } from './sampleAge';
import { SampleWindow } from './sampleWindow';
import type { AltitudeSample } from './varioFilter';
import type { Wind } from './windFit';

const TRAIL_DURATION_MS = MINUTE_MS;
// Under two circles, so that the core follows the pilot's last corrections.
const WEIGHT_HALF_LIFE_MS = 35_000;
// Puts the core at the centre of the circle when the climb is the same all the way round.
const BASE_WEIGHT_MPS = 0.05;

export interface ThermalSample extends AltitudeSample, LatLon {
  varioMps: number;
}

export interface ThermalReading {
  /** When circling started. */
  startMs: number;
  /** Oldest first. Each sample is where the air that it measured has drifted to. */
  trail: ThermalSample[];
  core: LatLon;
  /** Both are measured from the start of circling. */
  gainM: number;
  averageClimbMps: number;
}

function shiftDownwind(sample: ThermalSample, wind: Wind, nowMs: number): ThermalSample {
  const driftM = ((wind.speedKmh / KMH_PER_MPS) * (nowMs - sample.timeMs)) / SECOND_MS;
  return { ...sample, ...getDestination(sample, driftM, wind.fromDeg + 180) };
}

/** Weights by the climb above the trail's weakest, which also points to the best air in sink. */
function estimateCore(trail: readonly ThermalSample[], newest: ThermalSample): LatLon {
  const minVarioMps = Math.min(...trail.map(({ varioMps }) => varioMps));
  let weightSum = 0;
  let latOffsetSum = 0;
  let lonOffsetSum = 0;
  for (const sample of trail) {
    const ageWeight = 0.5 ** ((newest.timeMs - sample.timeMs) / WEIGHT_HALF_LIFE_MS);
    const weight = (sample.varioMps - minVarioMps + BASE_WEIGHT_MPS) * ageWeight;
    weightSum += weight;
    latOffsetSum += weight * (sample.lat - newest.lat);
    lonOffsetSum += weight * getAngleDifferenceDeg(newest.lon, sample.lon);
  }
  return {
    lat: newest.lat + latOffsetSum / weightSum,
    lon: getAngleDifferenceDeg(0, newest.lon + lonOffsetSum / weightSum),
  };
}

export class ThermalAssistant {
  private readonly history = new SampleWindow<ThermalSample>(TRAIL_DURATION_MS);
  private entrySample: ThermalSample | undefined;
  private cachedReading: ThermalReading | undefined;

  addSample(sample: ThermalSample, circlingRange: TimeRange | undefined): void {
    this.history.addSample(sample);
    this.cachedReading = undefined;
    if (!circlingRange) {
      this.entrySample = undefined;
      return;
    }
    this.entrySample ??= this.history.samples.find(({ timeMs }) => timeMs >= circlingRange.startMs);
  }

  /** Returns undefined on glide, and the same object until the next sample. */
  getReading(nowMs: number, wind: Wind | undefined): ThermalReading | undefined {
    const { entrySample } = this;
    const { newest, samples } = this.history;
    if (!entrySample || !newest || newest === entrySample || isSampleStale(newest.timeMs, nowMs)) {
      return undefined;
    }
    if (this.cachedReading) {
      return this.cachedReading;
    }
    const trail = samples.map((sample) =>
      wind ? shiftDownwind(sample, wind, newest.timeMs) : sample,
    );
    const gainM = newest.altitudeM - entrySample.altitudeM;
    this.cachedReading = {
      startMs: entrySample.timeMs,
      trail,
      core: estimateCore(trail, newest),
      gainM,
      averageClimbMps: (gainM * SECOND_MS) / (newest.timeMs - entrySample.timeMs),
    };
    return this.cachedReading;
  }
}
