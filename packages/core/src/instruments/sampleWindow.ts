import { MAX_SAMPLE_GAP_MS } from './sampleAge';

/** The fewest recent samples that span durationMs. A gap or a step back in time empties it. */
export class SampleWindow<Sample extends { timeMs: number }> {
  private readonly queue: Sample[] = [];

  constructor(private readonly durationMs: number) {}

  /** Oldest first. */
  get samples(): readonly Sample[] {
    return this.queue;
  }

  get newest(): Sample | undefined {
    return this.queue.at(-1);
  }

  addSample(sample: Sample): void {
    const intervalMs = sample.timeMs - (this.newest ?? sample).timeMs;
    if (intervalMs < 0 || intervalMs > MAX_SAMPLE_GAP_MS) {
      this.queue.length = 0;
    }
    this.queue.push(sample);
    while (this.queue.length > 1 && sample.timeMs - this.queue[1].timeMs >= this.durationMs) {
      this.queue.shift();
    }
  }

  /** Returns undefined until the samples span durationMs. */
  getEndpoints(): { oldest: Sample; newest: Sample } | undefined {
    const { newest } = this;
    const oldest = this.queue[0];
    const isFull = newest !== undefined && newest.timeMs - oldest.timeMs >= this.durationMs;
    return isFull ? { oldest, newest } : undefined;
  }
}
