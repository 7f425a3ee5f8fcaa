import type { StoreApi } from 'zustand/vanilla';

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  createSocket(url: string): WebSocket;
  /** What the system reports. The server can be unreachable even when isOnline is true. */
  status: StoreApi<{ isOnline: boolean }>;
}
