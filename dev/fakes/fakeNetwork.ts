import { createStore } from 'zustand/vanilla';

import type { Network } from '../../apps/mobile/src/services/network';

export type Transport = Pick<Network, 'fetch' | 'createSocket'>;

/** A real transport behind a switch. */
export class FakeNetwork implements Network {
  readonly status = createStore(() => ({ isOnline: true }));
  private readonly sockets = new Set<WebSocket>();

  constructor(public transport: Transport) {}

  setOnline(isOnline: boolean): void {
    if (!isOnline) {
      this.sockets.forEach((socket) => socket.close());
    }
    this.status.setState({ isOnline });
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    if (!this.status.getState().isOnline) {
      throw new TypeError('Network request failed');
    }
    return this.transport.fetch(url, init);
  }

  createSocket(url: string): WebSocket {
    const socket = this.transport.createSocket(url);
    this.sockets.add(socket);
    socket.addEventListener('close', () => this.sockets.delete(socket));
    if (!this.status.getState().isOnline) {
      queueMicrotask(() => socket.close());
    }
    return socket;
  }
}
