import { createHmac } from 'node:crypto';

import { SECOND_MS } from '@flight-logger/core';
import { getTableName } from 'drizzle-orm';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { HttpError } from './errors';
import { rateLimits } from './tables';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts attempts in PostgreSQL, so that a limit holds across server processes. */
export class RateLimiter {
  private readonly counterByName = new Map<string, RateLimiterPostgres>();

  constructor(
    private readonly pool: pg.Pool,
    private readonly secret: string,
  ) {}

  /** Counts one attempt by subject, and throws rate_limited if it exceeds the limit. */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    try {
      await this.getCounter(limit).consume(this.hashSubject(subject));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      throw new HttpError('rate_limited', `Limit ${limit.name} of ${limit.maxCount} exceeded`, {
        'Retry-After': String(Math.ceil(rejection.msBeforeNext / SECOND_MS)),
      });
    }
  }

  async reset(limit: RateLimit, subject: string): Promise<void> {
    await this.getCounter(limit).delete(this.hashSubject(subject));
  }

  /** Keeps emails, addresses and pilot ids out of the table. */
  private hashSubject(subject: string): string {
    return createHmac('sha256', this.secret).update(`rate-limit:${subject}`).digest('base64url');
  }

  private getCounter(limit: RateLimit): RateLimiterPostgres {
    let counter = this.counterByName.get(limit.name);
    if (!counter) {
      counter = new RateLimiterPostgres({
        storeClient: this.pool,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowMs / SECOND_MS,
      });
      this.counterByName.set(limit.name, counter);
    }
    return counter;
  }
}
