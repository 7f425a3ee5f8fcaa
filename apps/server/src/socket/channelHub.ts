import { encodeMessage, Subscription, type ChannelGrant, type Subscriber } from './subscription';

/** Returns undefined to deny the subscription. */
type ChannelAuthorizer = (viewerId: string, ownerId: string) => Promise<ChannelGrant | undefined>;

export const authorizeOwner: ChannelAuthorizer = async (viewerId, ownerId) =>
  viewerId === ownerId ? {} : undefined;

/** The subscriptions of this process's sockets. A channel is named "kind:ownerId". */
export class ChannelHub {
  private readonly authorizerByKind = new Map<string, ChannelAuthorizer>();
  private readonly subscriptionsByChannel = new Map<string, Map<Subscriber, Subscription>>();

  /** A kind that has no authorizer denies every subscription. */
  defineKind(kind: string, authorizer: ChannelAuthorizer): void {
    this.authorizerByKind.set(kind, authorizer);
  }

  /** Registers the subscription before it is authorized, so that a revocation finds it. */
  subscribe(subscriber: Subscriber, channel: string): Promise<void> {
    this.unsubscribe(subscriber, channel);
    const [kind, ownerId] = channel.split(':');
    const subscription = new Subscription(
      subscriber,
      channel,
      async () => this.authorizerByKind.get(kind)?.(subscriber.pilotId, ownerId),
      () => this.removeSubscription(subscriber, channel),
    );
    const subscriptions = this.subscriptionsByChannel.get(channel) ?? new Map();
    this.subscriptionsByChannel.set(channel, subscriptions.set(subscriber, subscription));
    subscriber.channels.add(channel);
    return subscription.authorize();
  }

  unsubscribe(subscriber: Subscriber, channel: string): void {
    this.subscriptionsByChannel.get(channel)?.get(subscriber)?.end();
  }

  /** Ends this process's subscriptions to channel that are no longer permitted. */
  reauthorize(channel: string): void {
    this.subscriptionsByChannel.get(channel)?.forEach((subscription) => {
      void subscription.authorize();
    });
  }

  /** Sends to this process's subscribers. Call it from an event handler to reach all processes. */
  broadcast(channel: string, data: unknown): void {
    const subscriptions = this.subscriptionsByChannel.get(channel);
    if (subscriptions) {
      const text = encodeMessage({ type: 'message', channel, data });
      subscriptions.forEach((subscription) => subscription.deliver(data, text));
    }
  }

  private removeSubscription(subscriber: Subscriber, channel: string): void {
    subscriber.channels.delete(channel);
    const subscriptions = this.subscriptionsByChannel.get(channel);
    subscriptions?.delete(subscriber);
    if (subscriptions?.size === 0) {
      this.subscriptionsByChannel.delete(channel);
    }
  }
}
