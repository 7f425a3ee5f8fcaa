import {
  clientMessageSchema,
  MAX_SUBSCRIPTIONS_PER_SOCKET,
  UNAUTHORIZED_CLOSE_CODE,
} from '@flight-logger/contract';
import type { WebSocket } from 'ws';
import { ZodError } from 'zod';

import type { ServerContext } from '../context';
import type { Authenticator } from '../features/accounts/authenticator';
import type { TokenClaims } from '../features/accounts/tokens';
import { HttpError } from '../http/errors';
import type { SocketQuota } from './socketQuota';
import { encodeMessage, type Subscriber } from './subscription';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_BUFFERED_BYTES = 512 * 1024;
// Room for a client that subscribes to its maximum at once.
const MAX_QUEUED_MESSAGE_COUNT = 2 * MAX_SUBSCRIPTIONS_PER_SOCKET;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

/** One client's socket. Its first message authenticates it until the access token expires. */
export class Connection {
  claims?: TokenClaims;
  private subscriber?: Subscriber;
  private expiryTimer: ReturnType<typeof setTimeout>;
  private isPongPending = false;
  private queue: Promise<void> = Promise.resolve();
  private queuedMessageCount = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly context: ServerContext,
    private readonly authenticator: Authenticator,
    private readonly quota: SocketQuota,
  ) {
    this.expiryTimer = setTimeout(() => this.closeUnauthorized(), AUTHENTICATION_TIMEOUT_MS);
    socket.on('message', (data) => this.enqueueMessage(String(data)));
    socket.on('pong', () => (this.isPongPending = false));
    socket.on('error', (error) => context.logger.debug({ error }, 'Socket error'));
    socket.on('close', () => void this.queue.then(() => this.releaseResources()));
  }

  /** The ping detects a dead client. The message lets the app, which sees no pings, do the same. */
  sendHeartbeat(): void {
    if (this.isPongPending) {
      this.socket.terminate();
      return;
    }
    this.isPongPending = true;
    this.socket.ping();
    this.sendText(encodeMessage({ type: 'heartbeat' }));
  }

  closeUnauthorized(): void {
    this.socket.close(UNAUTHORIZED_CLOSE_CODE);
  }

  private sendText(text: string): void {
    // A client this far behind is better served by reconnecting and reading the current state.
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else if (this.socket.readyState === this.socket.OPEN) {
      this.socket.send(text);
    }
  }

  private enqueueMessage(text: string): void {
    if (++this.queuedMessageCount > MAX_QUEUED_MESSAGE_COUNT) {
      this.socket.terminate();
      return;
    }
    this.queue = this.queue
      .then(() => this.handleMessage(text))
      .catch((error) => this.closeWithError(error))
      .finally(() => this.queuedMessageCount--);
  }

  private async handleMessage(text: string): Promise<void> {
    if (this.socket.readyState !== this.socket.OPEN) {
      return;
    }
    const message = clientMessageSchema.parse(JSON.parse(text));
    const { subscriber } = this;
    if (!subscriber) {
      return message.type === 'authenticate'
        ? this.authenticate(message.accessToken)
        : this.closeUnauthorized();
    }
    if (message.type === 'unsubscribe') {
      return this.context.channels.unsubscribe(subscriber, message.channel);
    }
    if (message.type === 'subscribe' && subscriber.channels.size < MAX_SUBSCRIPTIONS_PER_SOCKET) {
      return this.context.channels.subscribe(subscriber, message.channel);
    }
    this.socket.close(POLICY_VIOLATION_CLOSE_CODE);
  }

  private async authenticate(accessToken: string): Promise<void> {
    // The claims are set first, so that a sign-out during the session lookup finds this socket.
    this.claims = await this.authenticator.verifyToken(accessToken);
    const { pilotId, expiresAtMs } = await this.authenticator.verifySession(accessToken);
    if (!this.quota.acquire(pilotId)) {
      return this.socket.close(POLICY_VIOLATION_CLOSE_CODE);
    }
    this.subscriber = {
      pilotId,
      channels: new Set(),
      sendText: (text) => this.sendText(text),
      closeWithError: (error) => this.closeWithError(error),
    };
    clearTimeout(this.expiryTimer);
    const lifetimeMs = expiresAtMs - this.context.clock.getTimeMs();
    this.expiryTimer = setTimeout(() => this.closeUnauthorized(), lifetimeMs);
    this.sendText(encodeMessage({ type: 'authenticated' }));
  }

  private closeWithError(error: unknown): void {
    if (error instanceof HttpError) {
      this.closeUnauthorized();
    } else if (error instanceof SyntaxError || error instanceof ZodError) {
      this.socket.close(POLICY_VIOLATION_CLOSE_CODE);
    } else {
      this.context.logger.error({ error }, 'Socket message failed');
      this.socket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  private releaseResources(): void {
    clearTimeout(this.expiryTimer);
    const { subscriber } = this;
    if (!subscriber) {
      return;
    }
    this.quota.release(subscriber.pilotId);
    subscriber.channels.forEach((channel) =>
      this.context.channels.unsubscribe(subscriber, channel),
    );
  }
}
