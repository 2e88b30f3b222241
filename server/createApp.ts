import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { ApiError } from './ApiError';
import type { GroupStorage } from './groups/GroupContext';
import { addGroupRoutes } from './http/addGroupRoutes';
import { createErrorHandler } from './http/createErrorHandler';
import { createRequestLogger } from './http/createRequestLogger';

export interface AppOptions {
  storage: GroupStorage;
  logger: Logger;
  /** Express's `trust proxy` setting: a hop count, or comma-separated addresses and subnets. */
  trustProxy?: number | string;
  /** The browser origin that may call the API. The phone app needs none. */
  corsOrigin?: string;
  getNow?: () => Date;
}

// A JSON API needs none of the headers that govern the rendering of a document.
const setSecurityHeaders = [helmet.strictTransportSecurity(), helmet.xContentTypeOptions()];

export function createApp(options: AppOptions): Express {
  const { storage, logger, trustProxy = 0, corsOrigin, getNow = () => new Date() } = options;
  const app = express();
  app.set('trust proxy', trustProxy);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLogger(logger), setSecurityHeaders);
  if (corsOrigin) app.use(cors({ origin: corsOrigin, exposedHeaders: 'Retry-After', maxAge: 600 }));
  app.use((_request, response, next) => {
    // A response depends on X-User-Id, which a shared cache doesn't key on.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  addGroupRoutes(app, storage, getNow);
  app.get('/health', async (_request, response) => {
    await storage.repository.checkHealth();
    response.json({ status: 'ok' });
  });

  app.use(() => {
    throw new ApiError('route_not_found', 'No route for this method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
