import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { ServerContext } from './context';
import { Authenticator } from './features/accounts/authenticator';
import { createErrorHandler, createNotFoundError } from './http/errors';
import type { RouteHandler } from './http/handler';
import { createRequestRecorder, createVersionCheck } from './http/middleware';
import { createRouter } from './http/router';

export function createApp(context: ServerContext, handlers: RouteHandler[]): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.use(createRequestRecorder(context));
  // The 3D view loads tiles from a file:// page. No cookie is used, so any origin is safe.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors());
  app.use(compression());
  app.use(createVersionCheck(config.MIN_APP_VERSION));
  app.use(createRouter(handlers, new Authenticator(context)));
  app.use(() => {
    throw createNotFoundError('Route');
  });
  app.use(createErrorHandler(logger));
  return app;
}
