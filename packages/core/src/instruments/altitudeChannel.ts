import { MAX_SAMPLE_GAP_MS } from './sampleAge';
import { VarioFilter, type AltitudeSample } from './varioFilter';

/** In order of preference. */
export const ALTITUDE_SOURCES = ['bluetooth', 'barometer', 'gps'] as const;
export type AltitudeSource = (typeof ALTITUDE_SOURCES)[number];

interface SensorModel {
  noiseM: number;
  /** No manoeuvre puts a sample this far from the predicted altitude. */
  outlierThresholdM: number;
}

const PRESSURE_SENSOR: SensorModel = { noiseM: 0.1, outlierThresholdM: 15 };
const GPS_SENSOR: SensorModel = { noiseM: 2, outlierThresholdM: 40 };

/** Feeds one source's samples to a filter, and replaces the filter when the series breaks. */
export class AltitudeChannel {
  filter: VarioFilter;
  private readonly sensor: SensorModel;
  private hasPendingOutlier = false;

  constructor(
    readonly source: AltitudeSource,
    firstSample: AltitudeSample,
  ) {
    this.sensor = source === 'gps' ? GPS_SENSOR : PRESSURE_SENSOR;
    this.filter = new VarioFilter(firstSample, this.sensor.noiseM);
  }

  /** Returns whether the sample was used. One outlier is a spike; two in a row are a step. */
  addSample(sample: AltitudeSample): boolean {
    const intervalMs = sample.timeMs - this.filter.lastSample.timeMs;
    const hasGap = Math.abs(intervalMs) > MAX_SAMPLE_GAP_MS;
    if (intervalMs <= 0 && !hasGap) {
      return false;
    }
    const innovationM = sample.altitudeM - this.filter.getAltitudeM(sample.timeMs);
    const isOutlier = Math.abs(innovationM) > this.sensor.outlierThresholdM;
    if (hasGap || (isOutlier && this.hasPendingOutlier)) {
      this.filter = new VarioFilter(sample, this.sensor.noiseM);
      this.hasPendingOutlier = false;
      return true;
    }
    this.hasPendingOutlier = isOutlier;
    if (!isOutlier) {
      this.filter.addSample(sample);
    }
    return !isOutlier;
  }
}
