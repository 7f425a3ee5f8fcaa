import { hash, timingSafeEqual } from 'node:crypto';

import { routes } from '@flight-logger/contract';
import { sql } from 'drizzle-orm';

import manifest from '../../../package.json';
import type { ServerContext, ServerFeature } from '../../context';
import { getBearerToken } from '../../http/bearerToken';
import { createNotFoundError, HttpError } from '../../http/errors';
import { handlePublicRoute } from '../../http/handler';
import { handleJob } from '../../jobs/job';
import { createOpenApiDocument } from './openApi';
import { releaseStalledJobs, releaseStalledJobsJob } from './stalledJobs';

const OK = { status: 'ok' } as const;

/** Hashing gives both sides the equal length that timingSafeEqual requires. */
function isSameToken(token: string, expectedToken: string): boolean {
  return timingSafeEqual(hash('sha256', token, 'buffer'), hash('sha256', expectedToken, 'buffer'));
}

/** Track storage is not checked: a full disk must not take live tracking and SOS out of service. */
async function isReady({ database, events, logger }: ServerContext): Promise<boolean> {
  try {
    await database.execute(sql`select 1`);
    return events.isListening;
  } catch (error) {
    logger.warn({ error }, 'Readiness query failed');
    return false;
  }
}

export function createOperationsFeature(context: ServerContext): ServerFeature {
  const { config, database, metrics } = context;
  let openApiDocument: object | undefined;

  return {
    routes: [
      handlePublicRoute(routes.getHealth, async () => OK),

      handlePublicRoute(routes.getReadiness, async () => {
        if (!(await isReady(context))) {
          throw new HttpError('service_unavailable', 'Not connected to PostgreSQL');
        }
        return OK;
      }),

      handlePublicRoute(routes.getMetrics, async ({ request, response }) => {
        const token = getBearerToken(request);
        if (!token || !config.METRICS_TOKEN || !isSameToken(token, config.METRICS_TOKEN)) {
          throw createNotFoundError('Route');
        }
        response.type(metrics.registry.contentType).send(await metrics.registry.metrics());
      }),

      handlePublicRoute(routes.getOpenApiDocument, async ({ response }) => {
        openApiDocument ??= createOpenApiDocument(routes, manifest.version);
        response.json(openApiDocument);
      }),
    ],
    jobs: [handleJob(releaseStalledJobsJob, () => releaseStalledJobs(database))],
  };
}
