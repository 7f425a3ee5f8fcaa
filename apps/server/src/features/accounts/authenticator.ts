import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { HttpError } from '../../http/errors';
import { sessions } from './tables';
import { TokenSigner, type TokenClaims } from './tokens';

/** Identifies the pilot behind an access token, for requests and sockets. */
export class Authenticator {
  private readonly signer: TokenSigner;

  constructor(private readonly context: ServerContext) {
    this.signer = new TokenSigner(context.config, context.clock);
  }

  /** Checks the signature and the expiry, with no query. */
  async verifyToken(accessToken: string): Promise<TokenClaims> {
    const claims = await this.signer.verifyToken('access', accessToken);
    if (!claims) {
      throw new HttpError('unauthorized', 'Access token is missing, invalid or expired');
    }
    return claims;
  }

  /** Also checks that the session has not ended since the token was issued. */
  async verifySession(accessToken: string): Promise<TokenClaims> {
    const claims = await this.verifyToken(accessToken);
    const { database } = this.context;
    if ((await database.$count(sessions, eq(sessions.id, claims.sessionId))) === 0) {
      throw new HttpError('unauthorized', 'Session has ended');
    }
    return claims;
  }
}
