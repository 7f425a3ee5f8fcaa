import type { TrackerErrorCode, TrackerType } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';
import { and, eq, lt, lte } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { readResponseText } from '../../http/readResponseText';
import { ProviderError } from './providerError';
import { trackerProviders } from './tables';

const ERROR_CODE_BY_STATUS: Record<number, TrackerErrorCode | undefined> = {
  401: 'feed_protected',
  404: 'feed_not_found',
  429: 'provider_rate_limited',
};

export interface RequestLimits {
  timeoutMs: number;
  maxResponseBytes: number;
}

/** Returns true for at most one caller in each intervalMs, across all processes. */
export async function acquireRequestPermit(
  database: Database,
  type: TrackerType,
  { nowMs, intervalMs }: { nowMs: number; intervalMs: number },
): Promise<boolean> {
  const nextRequestAt = formatInstant(nowMs + intervalMs);
  const { rowCount } = await database
    .insert(trackerProviders)
    .values({ type, nextRequestAt })
    .onConflictDoUpdate({
      target: trackerProviders.type,
      set: { nextRequestAt },
      setWhere: lte(trackerProviders.nextRequestAt, formatInstant(nowMs)),
    });
  return rowCount === 1;
}

export async function suspendRequests(
  database: Database,
  type: TrackerType,
  nextRequestAt: string,
): Promise<void> {
  await database
    .update(trackerProviders)
    .set({ nextRequestAt })
    .where(and(eq(trackerProviders.type, type), lt(trackerProviders.nextRequestAt, nextRequestAt)));
}

async function readText(response: Response, maxResponseBytes: number): Promise<string> {
  if (!response.ok) {
    await response.body?.cancel();
    throw new ProviderError(
      ERROR_CODE_BY_STATUS[response.status] ?? 'provider_unavailable',
      `Expected status 200, received ${response.status}`,
      response.headers.get('Retry-After') ?? undefined,
    );
  }
  const text = await readResponseText(response, maxResponseBytes);
  if (text === undefined) {
    throw new ProviderError('feed_unreadable', `Response exceeds ${maxResponseBytes} bytes`);
  }
  return text;
}

/** Follows no redirect, so it contacts only the host that the operator configured. */
export async function fetchText(url: string, limits: RequestLimits): Promise<string> {
  const signal = AbortSignal.timeout(limits.timeoutMs);
  return readText(await fetch(url, { signal, redirect: 'manual' }), limits.maxResponseBytes);
}
