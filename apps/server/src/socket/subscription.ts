import type { ServerMessage } from '@flight-logger/contract';

export interface Subscriber {
  pilotId: string;
  channels: Set<string>;
  sendText(text: string): void;
  closeWithError(error: unknown): void;
}

/** One viewer's permission to receive a channel. */
export interface ChannelGrant<Data = unknown> {
  /** Sent at once, unless it is what the subscriber received last. */
  currentData?: unknown;
  /** Returns this viewer's form of a broadcast's data, or undefined to skip the broadcast. */
  mapData?(data: Data): Data | undefined;
}

export function encodeMessage(message: ServerMessage): string {
  return JSON.stringify(message);
}

/**
 * One socket's subscription to one channel. A broadcast that arrives during an authorization
 * waits for its result, so nothing that was published after a revocation is delivered.
 */
export class Subscription {
  private grant?: ChannelGrant;
  private isEnded = false;
  private lastText?: string;
  private queue: Promise<void> = Promise.resolve();
  private queuedTaskCount = 0;

  constructor(
    private readonly subscriber: Subscriber,
    private readonly channel: string,
    private readonly findGrant: () => Promise<ChannelGrant | undefined>,
    private readonly onEnd: () => void,
  ) {}

  /** Checks the permission, after any check in progress, which may have read an older state. */
  authorize(): Promise<void> {
    return this.enqueueTask(async () => {
      const grant = await this.findGrant();
      if (!this.isEnded) {
        this.applyGrant(grant);
      }
    });
  }

  /** text is the encoded message of data, which all subscribers share. */
  deliver(data: unknown, text: string): void {
    if (this.queuedTaskCount === 0) {
      this.sendBroadcast(data, text);
    } else {
      void this.enqueueTask(() => this.sendBroadcast(data, text));
    }
  }

  end(): void {
    if (!this.isEnded) {
      this.isEnded = true;
      this.onEnd();
    }
  }

  private enqueueTask(runTask: () => void | Promise<void>): Promise<void> {
    this.queuedTaskCount++;
    this.queue = this.queue
      .then(() => (this.isEnded ? undefined : runTask()))
      .catch((error) => {
        // The permission is unknown. The client reconnects and subscribes again.
        this.end();
        this.subscriber.closeWithError(error);
      })
      .finally(() => this.queuedTaskCount--);
    return this.queue;
  }

  private applyGrant(grant: ChannelGrant | undefined): void {
    const { subscriber, channel } = this;
    if (!grant) {
      this.end();
      subscriber.sendText(encodeMessage({ type: 'denied', channel }));
      return;
    }
    if (!this.grant) {
      subscriber.sendText(encodeMessage({ type: 'subscribed', channel }));
    }
    this.grant = grant;
    if (grant.currentData !== undefined) {
      const text = this.encodeData(grant.currentData);
      if (text !== this.lastText) {
        this.sendText(text);
      }
    }
  }

  private sendBroadcast(data: unknown, text: string): void {
    const viewerData = this.grant?.mapData ? this.grant.mapData(data) : data;
    if (viewerData !== undefined) {
      this.sendText(viewerData === data ? text : this.encodeData(viewerData));
    }
  }

  private encodeData(data: unknown): string {
    return encodeMessage({ type: 'message', channel: this.channel, data });
  }

  private sendText(text: string): void {
    this.lastText = text;
    this.subscriber.sendText(text);
  }
}
