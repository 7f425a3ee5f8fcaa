import type { Account } from '../../account';
import type { BaseRuntime } from '../../baseRuntime';
import { LiveSession, type LiveDependencies } from './liveSession';
import { LOCATION_HOLDER } from './pollScheduler';

/** Runs a LiveSession for whoever is signed in. Sign-out ends sharing, though not the recording. */
export class LiveSessions {
  // Screens render once more with an account that has just signed out.
  private readonly sessionByAccount = new WeakMap<Account, LiveSession>();
  private readonly unsubscribe: () => void;
  private currentSession?: LiveSession;

  constructor(private readonly runtime: BaseRuntime & LiveDependencies) {
    this.unsubscribe = runtime.accountStore.subscribe(({ account }) => this.switchAccount(account));
    this.switchAccount(runtime.getAccount());
  }

  getSession(account: Account): LiveSession {
    const session = this.sessionByAccount.get(account);
    if (!session) {
      throw new Error('account does not belong to this runtime');
    }
    return session;
  }

  stop(): void {
    this.unsubscribe();
    this.currentSession?.stop();
  }

  private switchAccount(account: Account | undefined): void {
    this.currentSession?.stop();
    this.currentSession = undefined;
    this.runtime.location.releaseUpdates(LOCATION_HOLDER);
    if (account) {
      this.currentSession = new LiveSession(this.runtime, account);
      this.sessionByAccount.set(account, this.currentSession);
    }
  }
}
