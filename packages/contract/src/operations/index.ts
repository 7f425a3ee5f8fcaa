import { z } from 'zod';

import { defineRoute } from '../route';

const statusSchema = z.object({ status: z.literal('ok') });

export const operationRoutes = {
  getHealth: defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the process responds',
    access: 'public',
    response: statusSchema,
  }),
  getReadiness: defineRoute({
    method: 'get',
    path: '/ready',
    summary: 'Check that the process is connected to PostgreSQL',
    access: 'public',
    response: statusSchema,
  }),
  getMetrics: defineRoute({
    method: 'get',
    path: '/metrics',
    summary: "Get the process's Prometheus metrics, with METRICS_TOKEN as the bearer token",
    access: 'public',
    responseContentType: 'text/plain',
  }),
  getOpenApiDocument: defineRoute({
    method: 'get',
    path: '/openapi.json',
    summary: 'Get the OpenAPI document of every endpoint',
    access: 'public',
    responseContentType: 'application/json',
  }),
};
