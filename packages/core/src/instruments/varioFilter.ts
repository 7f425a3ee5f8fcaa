import { SECOND_MS } from '../time';
import { NoiseEstimator } from './noiseEstimator';
import { SampleWindow } from './sampleWindow';

// Equals an acceleration variance of 1.5 m²/s⁴ at 10 Hz; as a density it holds at any sample rate.
const ACCELERATION_NOISE_DENSITY_M2_PER_S3 = 0.15;
// Faster samples get proportionally less weight, so that a 50 Hz sensor or a burst of Bluetooth
// packets makes the vario smoother and leaves its response time alone.
const FULL_WEIGHT_INTERVAL_S = 0.1;
const INITIAL_VARIO_UNCERTAINTY_MPS = 3;
// The first estimates rest on a few samples and would beep in still air.
const SETTLING_DURATION_MS = 5000;
const AVERAGE_DURATION_MS = 10_000;
const AVERAGE_SAMPLE_INTERVAL_MS = 500;
const MAX_LEVEL_VARIO_MPS = 0.1;

export interface AltitudeSample {
  timeMs: number;
  altitudeM: number;
}

/** A Kalman filter for altitude and vertical speed over one uninterrupted series of samples. */
export class VarioFilter {
  lastSample: AltitudeSample;
  private readonly startMs: number;
  private readonly history = new SampleWindow<AltitudeSample>(AVERAGE_DURATION_MS);
  private readonly noiseEstimator: NoiseEstimator;
  private altitudeM: number;
  private speedMps = 0;
  private altitudeVariance: number;
  private speedVariance = INITIAL_VARIO_UNCERTAINTY_MPS ** 2;
  private covariance = 0;

  /** minNoiseM is the standard deviation of the sensor's altitude, unless more is measured. */
  constructor(firstSample: AltitudeSample, minNoiseM: number) {
    this.noiseEstimator = new NoiseEstimator(minNoiseM);
    this.lastSample = firstSample;
    this.startMs = firstSample.timeMs;
    this.altitudeM = firstSample.altitudeM;
    this.altitudeVariance = minNoiseM ** 2;
    this.history.addSample(firstSample);
  }

  /** sample.timeMs must be later than lastSample.timeMs. */
  addSample(sample: AltitudeSample): void {
    const intervalS = (sample.timeMs - this.lastSample.timeMs) / SECOND_MS;
    const isLevel = Math.abs(this.getAverageVarioMps() ?? Infinity) < MAX_LEVEL_VARIO_MPS;
    this.noiseEstimator.addSample(sample, { isLevel });
    const measurementVariance =
      this.noiseEstimator.getNoiseM() ** 2 * Math.max(1, FULL_WEIGHT_INTERVAL_S / intervalS);
    this.predictState(intervalS);
    this.correctState(sample.altitudeM, measurementVariance);
    this.lastSample = sample;

    const historyEndMs = this.history.newest?.timeMs ?? this.startMs;
    if (sample.timeMs - historyEndMs >= AVERAGE_SAMPLE_INTERVAL_MS) {
      this.history.addSample({ timeMs: sample.timeMs, altitudeM: this.altitudeM });
    }
  }

  isSettled(): boolean {
    return this.lastSample.timeMs - this.startMs >= SETTLING_DURATION_MS;
  }

  /** Extrapolates to timeMs, which should be within a few seconds of the last sample. */
  getAltitudeM(timeMs: number): number {
    const elapsedS = (timeMs - this.lastSample.timeMs) / SECOND_MS;
    return this.altitudeM + (this.getVarioMps() ?? 0) * elapsedS;
  }

  /** Returns the standard deviation of the filtered altitude. */
  getAltitudeNoiseM(): number {
    return Math.sqrt(this.altitudeVariance);
  }

  getVarioMps(): number | undefined {
    return this.isSettled() ? this.speedMps : undefined;
  }

  getAverageVarioMps(): number | undefined {
    const endpoints = this.history.getEndpoints();
    if (!endpoints) {
      return undefined;
    }
    const { oldest, newest } = endpoints;
    return ((newest.altitudeM - oldest.altitudeM) * SECOND_MS) / (newest.timeMs - oldest.timeMs);
  }

  private predictState(intervalS: number): void {
    const addedSpeedVariance = ACCELERATION_NOISE_DENSITY_M2_PER_S3 * intervalS;
    this.altitudeM += this.speedMps * intervalS;
    this.altitudeVariance +=
      2 * this.covariance * intervalS +
      (this.speedVariance + addedSpeedVariance / 3) * intervalS ** 2;
    this.covariance += (this.speedVariance + addedSpeedVariance / 2) * intervalS;
    this.speedVariance += addedSpeedVariance;
  }

  private correctState(measuredAltitudeM: number, measurementVariance: number): void {
    const innovationM = measuredAltitudeM - this.altitudeM;
    const innovationVariance = this.altitudeVariance + measurementVariance;
    const altitudeGain = this.altitudeVariance / innovationVariance;
    const speedGain = this.covariance / innovationVariance;
    this.altitudeM += altitudeGain * innovationM;
    this.speedMps += speedGain * innovationM;
    this.speedVariance -= speedGain * this.covariance;
    this.covariance *= 1 - altitudeGain;
    this.altitudeVariance *= 1 - altitudeGain;
  }
}
