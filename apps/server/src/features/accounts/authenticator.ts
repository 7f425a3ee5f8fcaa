import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { isActivePilot } from '../../access/pilots';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/errors';
import { sessions } from './tables';
import { TokenSigner, type TokenClaims } from './tokens';

const MAX_CACHED_TOKEN_COUNT = 50_000;

/** Identifies the pilot behind an access token, for requests and sockets. */
export class Authenticator {
  private readonly signer: TokenSigner;
  // A flying pilot sends one token 90 times, and its signature is a fifth of a position's CPU time.
  private readonly claimsByToken = new LRUCache<string, TokenClaims>({
    max: MAX_CACHED_TOKEN_COUNT,
  });

  constructor(private readonly context: ServerContext) {
    this.signer = new TokenSigner(context.config, context.clock);
  }

  /** Checks the signature and the expiry, with no query. */
  async verifyToken(accessToken: string): Promise<TokenClaims> {
    const claims =
      this.claimsByToken.get(accessToken) ?? (await this.signer.verifyToken('access', accessToken));
    if (!claims || claims.expiresAtMs <= this.context.clock.getTimeMs()) {
      throw new HttpError('unauthorized', 'Access token is missing, invalid or expired');
    }
    this.claimsByToken.set(accessToken, claims);
    return claims;
  }

  /** Also checks that the session has not ended since the token was issued. */
  async verifySession(accessToken: string): Promise<TokenClaims> {
    const claims = await this.verifyToken(accessToken);
    const { database } = this.context;
    // A sign-in that was under way during the account's deletion can leave a session behind.
    const isOpen = and(eq(sessions.id, claims.sessionId), isActivePilot(claims.pilotId));
    if ((await database.$count(sessions, isOpen)) === 0) {
      throw new HttpError('unauthorized', 'Session has ended');
    }
    return claims;
  }
}
