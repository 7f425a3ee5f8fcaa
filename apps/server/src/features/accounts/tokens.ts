import { createSecretKey, type KeyObject } from 'node:crypto';

import type { SessionTokens } from '@flight-logger/contract';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { errors, jwtVerify, SignJWT } from 'jose';

import type { Config } from '../../config';
import type { Clock } from '../../context';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
// Many pilots do not fly for a whole winter.
export const REFRESH_TOKEN_LIFETIME_MS = 365 * DAY_MS;

type TokenKind = 'access' | 'refresh';

interface SessionIdentity {
  pilotId: string;
  sessionId: string;
  generation: number;
}

export interface TokenClaims extends SessionIdentity {
  expiresAtMs: number;
}

interface TokenPayload {
  sub: string;
  sid: string;
  gen: number;
  exp: number;
}

export class TokenSigner {
  private readonly key: KeyObject;

  constructor(
    config: Config,
    private readonly clock: Clock,
  ) {
    this.key = createSecretKey(config.TOKEN_SECRET, 'utf8');
  }

  async signTokens(identity: SessionIdentity): Promise<SessionTokens> {
    return {
      pilotId: identity.pilotId,
      accessToken: await this.signToken('access', identity, ACCESS_TOKEN_LIFETIME_MS),
      refreshToken: await this.signToken('refresh', identity, REFRESH_TOKEN_LIFETIME_MS),
    };
  }

  /** Returns undefined for a token that is malformed, forged, expired or of the other kind. */
  async verifyToken(kind: TokenKind, token: string): Promise<TokenClaims | undefined> {
    try {
      const { payload } = await jwtVerify<TokenPayload>(token, this.key, {
        algorithms: ['HS256'],
        audience: kind,
        currentDate: new Date(this.clock.getTimeMs()),
      });
      return {
        pilotId: payload.sub,
        sessionId: payload.sid,
        generation: payload.gen,
        expiresAtMs: payload.exp * SECOND_MS,
      };
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return undefined;
      }
      throw error;
    }
  }

  private signToken(
    kind: TokenKind,
    identity: SessionIdentity,
    lifetimeMs: number,
  ): Promise<string> {
    return new SignJWT({ sid: identity.sessionId, gen: identity.generation })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(identity.pilotId)
      .setAudience(kind)
      .setExpirationTime(new Date(this.clock.getTimeMs() + lifetimeMs))
      .sign(this.key);
  }
}
