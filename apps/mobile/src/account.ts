import type { QueryClient } from '@tanstack/react-query';

import { ApiClient, type TokenSource } from './api/apiClient';
import { createQueryClient } from './api/queryClient';
import { SocketClient } from './api/socketClient';
import type { DiagnosticLog } from './diagnostics/diagnosticLog';
import { SiteCache } from './features/sites/siteCache';
import type { RuntimeServices } from './services';
import type { PilotData } from './sync/pilotData';
import { SyncEngine } from './sync/syncEngine';
import { TrackTransfer } from './sync/trackTransfer';

/** The signed-in pilot's data, and everything that connects it to the server. */
export class Account {
  readonly pilotId: string;
  readonly api: ApiClient;
  readonly socket: SocketClient;
  readonly sync: SyncEngine;
  readonly tracks: TrackTransfer;
  readonly sites: SiteCache;
  readonly queryClient: QueryClient = createQueryClient();

  constructor(
    readonly data: PilotData,
    services: RuntimeServices,
    tokens: TokenSource,
    log: DiagnosticLog,
  ) {
    this.pilotId = data.pilotId;
    this.api = new ApiClient(services, tokens);
    this.socket = new SocketClient(services, tokens, log);
    this.sync = new SyncEngine(data, this.api, log);
    this.tracks = new TrackTransfer(services, data.flights, this.api, this.sync.task, log);
    this.sites = new SiteCache(data, this.api, services.clock, log);
    this.socket.subscribe(`sync:${data.pilotId}`, {
      onSubscribed: () => void this.synchronize(),
      onMessage: (latestCursor) => {
        if (latestCursor !== this.sync.cursors.getState().cursor) {
          void this.sync.task.run();
        }
      },
    });
  }

  /** Sends and receives everything now. Never rejects; the tasks' status holds any error. */
  async synchronize(): Promise<void> {
    await this.sync.task.run();
    await this.tracks.uploadTask.run();
  }

  /** Retries at once, without waiting for a backoff. */
  reconnect(): void {
    this.socket.reconnect();
    void this.sites.refreshTask.run();
    void this.synchronize();
  }

  stop(): void {
    this.socket.stop();
    this.sync.stop();
    this.tracks.stop();
    this.sites.stop();
    this.queryClient.clear();
  }
}
