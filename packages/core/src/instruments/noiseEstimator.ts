import type { AltitudeSample } from './varioFilter';

const AVERAGE_SAMPLE_COUNT = 600;
// Over a longer span, turbulence bends the path as much as noise does, except in level flight.
const MAX_SPAN_MS = 1200;
// Limits what one jolt adds, as a multiple of the current noise.
const MAX_RESIDUAL_RATIO = 4;

/** Measures a sensor's noise by how far each sample lies from the line between its neighbours. */
export class NoiseEstimator {
  private previous?: AltitudeSample;
  private middle?: AltitudeSample;
  private sampleCount = 0;
  private variance = 0;

  constructor(private readonly minNoiseM: number) {}

  /** Returns the standard deviation of the sensor's altitude. */
  getNoiseM(): number {
    return Math.max(this.minNoiseM, Math.sqrt(this.variance));
  }

  addSample(next: AltitudeSample, { isLevel }: { isLevel: boolean }): void {
    const { previous, middle } = this;
    this.previous = middle;
    this.middle = next;
    if (!previous || !middle || (next.timeMs - previous.timeMs > MAX_SPAN_MS && !isLevel)) {
      return;
    }
    const weight = (middle.timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
    const lineAltitudeM = (1 - weight) * previous.altitudeM + weight * next.altitudeM;
    // All three samples add their noise to the distance.
    const variance =
      (middle.altitudeM - lineAltitudeM) ** 2 / (1 + weight ** 2 + (1 - weight) ** 2);
    const maxVariance = (MAX_RESIDUAL_RATIO * this.getNoiseM()) ** 2;
    this.sampleCount = Math.min(this.sampleCount + 1, AVERAGE_SAMPLE_COUNT);
    this.variance += (Math.min(variance, maxVariance) - this.variance) / this.sampleCount;
  }
}
