import { routes, type SessionTokens } from '@flight-logger/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DiagnosticLog } from '../diagnostics/diagnosticLog';
import type { RuntimeServices } from '../services';
import { readJson, writeJson } from '../storage/storedValue';
import type { ApiClient, TokenSource } from './apiClient';
import { ApiError, hasErrorCode } from './errors';

const IDENTITY_KEY = 'identity';
const SECRETS_KEY = 'session';

interface Identity {
  /** Undefined when signed out. */
  pilotId?: string;
  /** Kept after sign-out, to fill in the sign-in form. */
  email: string;
}

interface Secrets {
  tokens?: SessionTokens;
  /** The refresh tokens of sign-outs that the server has not heard of yet. */
  signOutQueue: string[];
}

interface SessionState extends Identity {
  /** The server has ended the session. The pilot's data stays usable; nothing syncs. */
  isExpired: boolean;
  /** The last account that the server has confirmed as deleted. */
  deletedPilotId?: string;
}

/** Who is signed in on this phone. Only the pilot or an explicit error code changes that. */
export class Session {
  readonly store: StoreApi<SessionState>;
  private secrets: Secrets = { signOutQueue: [] };
  private refreshInProgress?: { promise: Promise<void>; controller: AbortController };

  constructor(
    private readonly services: Pick<RuntimeServices, 'keyValueStore' | 'secureStore'>,
    private readonly publicApi: ApiClient,
    private readonly log: DiagnosticLog,
  ) {
    const identity = readJson<Identity>(services.keyValueStore, IDENTITY_KEY) ?? { email: '' };
    try {
      this.secrets = readJson<Secrets>(services.secureStore, SECRETS_KEY) ?? this.secrets;
    } catch (error) {
      // A phone restored from a backup cannot decrypt them. The logbook must still open.
      log.recordError('Read session', error);
    }
    const isExpired =
      Boolean(identity.pilotId) && this.secrets.tokens?.pilotId !== identity.pilotId;
    this.store = createStore(() => ({ ...identity, isExpired }));
  }

  signIn(email: string, tokens: SessionTokens): void {
    this.replaceTokens(tokens);
    this.setIdentity({ pilotId: tokens.pilotId, email });
  }

  /** Works offline, and deletes none of the pilot's data. */
  signOut(): void {
    this.replaceTokens(undefined);
    this.setIdentity({ pilotId: undefined, email: this.store.getState().email });
  }

  /** Unlike an expired session, a deleted account has nothing to sign in to again. */
  signOutDeletedAccount(pilotId: string): void {
    if (this.store.getState().pilotId === pilotId) {
      this.updateSecrets({ tokens: undefined });
      this.setIdentity({ pilotId: undefined, email: '' });
    }
    this.store.setState({ deletedPilotId: pilotId });
  }

  /** Ends signed-out sessions on the server, which also removes their push tokens. */
  async sendSignOuts(): Promise<void> {
    try {
      for (const refreshToken of this.secrets.signOutQueue) {
        await this.publicApi.request(routes.signOut, { body: { refreshToken } });
        const signOutQueue = this.secrets.signOutQueue.filter((token) => token !== refreshToken);
        this.updateSecrets({ signOutQueue });
      }
    } catch (error) {
      this.log.recordError('Send sign-out', error);
    }
  }

  /** Binds tokens to one pilot, so that late requests never go out under the next account. */
  createTokenSource(pilotId: string): TokenSource {
    return {
      getAccessToken: () => this.getTokens(pilotId).accessToken,
      refreshAccessToken: async (rejectedToken, signal) => {
        const tokens = this.getTokens(pilotId);
        if (tokens.accessToken === rejectedToken) {
          await this.joinRefresh(tokens, signal);
        }
        return this.getTokens(pilotId).accessToken;
      },
    };
  }

  private getTokens(pilotId: string): SessionTokens {
    const { tokens } = this.secrets;
    if (tokens?.pilotId !== pilotId) {
      throw new ApiError('session_ended', 'This pilot has no session on this device');
    }
    return tokens;
  }

  /** Concurrent callers share one request. Any of them can abort it, since it is safe to repeat. */
  private async joinRefresh(tokens: SessionTokens, signal?: AbortSignal): Promise<void> {
    if (!this.refreshInProgress) {
      const controller = new AbortController();
      const promise = this.refreshTokens(tokens, controller.signal).finally(() => {
        this.refreshInProgress = undefined;
      });
      this.refreshInProgress = { promise, controller };
    }
    const { promise, controller } = this.refreshInProgress;
    const abortRefresh = (): void => controller.abort();
    signal?.addEventListener('abort', abortRefresh);
    await promise.finally(() => signal?.removeEventListener('abort', abortRefresh));
  }

  private async refreshTokens(previous: SessionTokens, signal: AbortSignal): Promise<void> {
    let tokens: SessionTokens | undefined;
    try {
      const body = { refreshToken: previous.refreshToken };
      tokens = await this.publicApi.request(routes.refreshSession, { body, signal });
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) {
        this.signOutDeletedAccount(previous.pilotId);
        return;
      }
      if (!hasErrorCode(error, 'session_ended')) {
        throw error;
      }
    }
    // The pilot may have signed out or in while the request was under way.
    if (this.secrets.tokens === previous) {
      this.updateSecrets({ tokens });
      this.store.setState({ isExpired: !tokens });
    }
  }

  private replaceTokens(tokens: SessionTokens | undefined): void {
    const { tokens: previous, signOutQueue } = this.secrets;
    this.updateSecrets({
      tokens,
      signOutQueue: previous ? [...signOutQueue, previous.refreshToken] : signOutQueue,
    });
    void this.sendSignOuts();
  }

  private updateSecrets(changes: Partial<Secrets>): void {
    this.secrets = { ...this.secrets, ...changes };
    writeJson(this.services.secureStore, SECRETS_KEY, this.secrets);
  }

  private setIdentity(identity: Identity): void {
    writeJson(this.services.keyValueStore, IDENTITY_KEY, identity);
    this.store.setState({ ...identity, isExpired: false });
  }
}
