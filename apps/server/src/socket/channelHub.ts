import type { ServerMessage } from '@flight-logger/contract';

export interface Subscriber {
  pilotId: string;
  channels: Set<string>;
  sendText(text: string): void;
}

type ChannelAuthorizer = (viewerId: string, ownerId: string) => boolean | Promise<boolean>;

export function encodeMessage(message: ServerMessage): string {
  return JSON.stringify(message);
}

/** The subscriptions of this process's sockets. A channel is named "kind:ownerId". */
export class ChannelHub {
  private readonly authorizerByKind = new Map<string, ChannelAuthorizer>();
  private readonly subscribersByChannel = new Map<string, Set<Subscriber>>();

  /** A kind that has no authorizer denies every subscription. */
  defineKind(kind: string, canSubscribe: ChannelAuthorizer): void {
    this.authorizerByKind.set(kind, canSubscribe);
  }

  async subscribe(subscriber: Subscriber, channel: string): Promise<void> {
    const [kind, ownerId] = channel.split(':');
    const isPermitted = await this.authorizerByKind.get(kind)?.(subscriber.pilotId, ownerId);
    if (!isPermitted) {
      subscriber.sendText(encodeMessage({ type: 'denied', channel }));
      return;
    }
    const subscribers = this.subscribersByChannel.get(channel) ?? new Set();
    this.subscribersByChannel.set(channel, subscribers.add(subscriber));
    subscriber.channels.add(channel);
    subscriber.sendText(encodeMessage({ type: 'subscribed', channel }));
  }

  unsubscribe(subscriber: Subscriber, channel: string): void {
    subscriber.channels.delete(channel);
    const subscribers = this.subscribersByChannel.get(channel);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) {
      this.subscribersByChannel.delete(channel);
    }
  }

  /** Sends to this process's subscribers. Call it from an event handler to reach all processes. */
  broadcast(channel: string, data: unknown): void {
    const subscribers = this.subscribersByChannel.get(channel);
    if (subscribers) {
      const text = encodeMessage({ type: 'message', channel, data });
      subscribers.forEach((subscriber) => subscriber.sendText(text));
    }
  }
}
