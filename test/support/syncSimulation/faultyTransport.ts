import type { Transport } from '../../../dev/fakes/fakeNetwork';
import type { Random } from '../../../dev/simulator/random';

const FAULT_PROBABILITY = 0.06;
const REPEAT_COUNT = 5;

/** Loses requests, loses and delays responses, and repeats writes long after they were sent. */
export class FaultyTransport implements Transport {
  readonly faultCounts = { lostRequest: 0, lostResponse: 0, repeatedRequest: 0, expiredToken: 0 };
  isReliable = false;
  private readonly requestsInProgress = new Set<Promise<unknown>>();
  private readonly delayedResponses: (() => void)[] = [];
  private readonly repeatableWrites: { url: string; init: RequestInit }[] = [];

  constructor(
    private readonly transport: Transport,
    private readonly random: Random,
  ) {}

  createSocket(url: string): WebSocket {
    return this.transport.createSocket(url);
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    if (this.shouldFail()) {
      this.faultCounts.lostRequest++;
      throw new TypeError('Request lost');
    }
    const response = await this.sendToServer(url, init);
    if (response.status === 401) {
      this.faultCounts.expiredToken++;
    }
    if (response.ok && ['PUT', 'PATCH', 'DELETE'].includes(init.method ?? '')) {
      this.repeatableWrites.push({ url, init });
    }
    if (this.shouldFail()) {
      await new Promise<void>((resolve) => this.delayedResponses.push(resolve));
    }
    if (this.shouldFail()) {
      this.faultCounts.lostResponse++;
      throw new TypeError('Response lost');
    }
    return response;
  }

  deliverDelayedResponses(): void {
    this.delayedResponses.splice(0).forEach((deliverResponse) => deliverResponse());
  }

  /** Repeats older writes without the newest ones, which they must not undo. */
  repeatOlderWrites(): void {
    for (const { url, init } of this.repeatableWrites.slice(-2 * REPEAT_COUNT, -REPEAT_COUNT)) {
      this.faultCounts.repeatedRequest++;
      void this.sendToServer(url, { ...init, signal: undefined });
    }
  }

  hasRequestInProgress(): boolean {
    return this.requestsInProgress.size > 0;
  }

  async waitForCurrentRequests(): Promise<void> {
    await Promise.allSettled(this.requestsInProgress);
  }

  private shouldFail(): boolean {
    return !this.isReliable && this.random.getUniform() < FAULT_PROBABILITY;
  }

  private async sendToServer(url: string, init: RequestInit): Promise<Response> {
    const request = this.transport.fetch(url, init);
    this.requestsInProgress.add(request);
    try {
      return await request;
    } finally {
      this.requestsInProgress.delete(request);
    }
  }
}
