import {
  serverMessageSchema,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
  UNAUTHORIZED_CLOSE_CODE,
  type ClientMessage,
  type ServerMessage,
} from '@flight-logger/contract';

import type { DiagnosticLog } from '../diagnostics/diagnosticLog';
import type { RuntimeServices } from '../services';
import type { TokenSource } from './apiClient';
import { getRetryDelayMs } from './backoff';

const SILENCE_TIMEOUT_MS = 2.5 * SOCKET_HEARTBEAT_INTERVAL_MS;

export interface ChannelListener {
  /** Validate data with the channel's schema. */
  onMessage(data: unknown): void;
  /** Called after every reconnection too. Earlier messages are lost, so fetch the current state. */
  onSubscribed?(): void;
  onDenied?(): void;
}

/** One socket for all channels, which reconnects and resubscribes by itself. */
export class SocketClient {
  private readonly listenerByChannel = new Map<string, ChannelListener>();
  private socket?: WebSocket;
  /** Waits for the next message while there is a socket, and for the next attempt otherwise. */
  private timer?: ReturnType<typeof setTimeout>;
  private isAuthenticated = false;
  private isStopped = false;
  private failureCount = 0;

  constructor(
    private readonly services: Pick<RuntimeServices, 'serverUrl' | 'network'>,
    private readonly tokens: TokenSource,
    private readonly log: DiagnosticLog,
  ) {}

  /** A channel has one listener. Returns a function that unsubscribes. */
  subscribe(channel: string, listener: ChannelListener): () => void {
    this.listenerByChannel.set(channel, listener);
    this.sendMessage({ type: 'subscribe', channel });
    return () => {
      this.listenerByChannel.delete(channel);
      this.sendMessage({ type: 'unsubscribe', channel });
    };
  }

  /** Opens a new socket now. The previous one may have died silently in the background. */
  reconnect(): void {
    this.closeSocket();
    if (this.isStopped) {
      return;
    }
    try {
      this.openSocket(this.tokens.getAccessToken());
    } catch (error) {
      this.log.recordError('Open socket', error);
    }
  }

  stop(): void {
    this.isStopped = true;
    this.closeSocket();
  }

  private openSocket(accessToken: string): void {
    const url = this.services.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
    const socket = this.services.network.createSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
    socket.onmessage = (event) => this.receiveText(String(event.data));
    socket.onclose = (event) => this.handleClose(event.code, accessToken);
    // A close event follows every error.
    socket.onerror = () => {};
    this.socket = socket;
    this.scheduleReconnect(SILENCE_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    this.isAuthenticated = false;
    if (this.socket) {
      Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null });
      this.socket.close();
      this.socket = undefined;
    }
  }

  private scheduleReconnect(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.reconnect(), delayMs);
  }

  private handleClose(closeCode: number, accessToken: string): void {
    this.closeSocket();
    if (closeCode === UNAUTHORIZED_CLOSE_CODE) {
      this.tokens
        .refreshAccessToken(accessToken)
        .catch((error) => this.log.recordError('Refresh socket token', error));
    }
    this.scheduleReconnect(getRetryDelayMs(this.failureCount++));
  }

  private sendMessage(message: ClientMessage): void {
    if (this.isAuthenticated) {
      this.socket?.send(JSON.stringify(message));
    }
  }

  private receiveText(text: string): void {
    this.scheduleReconnect(SILENCE_TIMEOUT_MS);
    try {
      this.handleMessage(serverMessageSchema.parse(JSON.parse(text)));
    } catch (error) {
      this.log.recordError('Handle socket message', error);
    }
  }

  private handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'authenticated':
        this.isAuthenticated = true;
        this.failureCount = 0;
        for (const channel of this.listenerByChannel.keys()) {
          this.sendMessage({ type: 'subscribe', channel });
        }
        return;
      case 'subscribed':
        return this.listenerByChannel.get(message.channel)?.onSubscribed?.();
      case 'denied':
        return this.listenerByChannel.get(message.channel)?.onDenied?.();
      case 'message':
        return this.listenerByChannel.get(message.channel)?.onMessage(message.data);
    }
  }
}
