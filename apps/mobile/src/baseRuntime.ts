import { createStore, type StoreApi } from 'zustand/vanilla';

import { Account } from './account';
import { ApiClient } from './api/apiClient';
import { connectQueryManagers } from './api/queryClient';
import { Session } from './api/session';
import { DiagnosticLog } from './diagnostics/diagnosticLog';
import type { RuntimeServices } from './services';
import { migrateStorage } from './storage/migrations';
import { PilotData } from './sync/pilotData';

/** Storage, the session and sync: the part of the runtime that features are built on. */
export class BaseRuntime {
  readonly log: DiagnosticLog;
  readonly publicApi: ApiClient;
  readonly session: Session;
  /** Holds an account while a pilot is signed in, even with an expired session. */
  readonly accountStore: StoreApi<{ account?: Account }> = createStore(() => ({}));
  private readonly dataByPilotId = new Map<string, PilotData>();
  private readonly subscriptions: (() => void)[];

  constructor(readonly services: RuntimeServices) {
    migrateStorage(services.keyValueStore);
    this.log = new DiagnosticLog(services);
    this.publicApi = new ApiClient(services);
    this.session = new Session(services, this.publicApi, this.log);
    this.subscriptions = [
      connectQueryManagers(services),
      services.network.status.subscribe(({ isOnline }) => isOnline && this.reconnect()),
      services.appState.subscribe(({ isForeground }) => isForeground && this.reconnect()),
      this.session.store.subscribe((session, previous) => {
        if (session.pilotId !== previous.pilotId) {
          this.switchAccount(session.pilotId);
        } else if (previous.isExpired && !session.isExpired) {
          this.reconnect();
        }
      }),
    ];
    this.switchAccount(this.session.store.getState().pilotId);
  }

  getAccount(): Account | undefined {
    return this.accountStore.getState().account;
  }

  /** Works for a pilot who has signed out too, so that their recording can still be saved. */
  getPilotData(pilotId: string): PilotData {
    const data = this.dataByPilotId.get(pilotId) ?? new PilotData(pilotId, this.services);
    this.dataByPilotId.set(pilotId, data);
    return data;
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.getAccount()?.stop();
  }

  private switchAccount(pilotId: string | undefined): void {
    this.getAccount()?.stop();
    this.accountStore.setState({ account: pilotId ? this.createAccount(pilotId) : undefined });
    this.reconnect();
  }

  private createAccount(pilotId: string): Account {
    const tokens = this.session.createTokenSource(pilotId);
    return new Account(this.getPilotData(pilotId), this.services, tokens, this.log);
  }

  private reconnect(): void {
    void this.session.sendSignOuts();
    this.getAccount()?.reconnect();
  }
}
