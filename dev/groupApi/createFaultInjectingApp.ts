import cors from 'cors';
import express, { type Express } from 'express';

import { createApp, type AppOptions } from '../../server/createApp';
import { createErrorHandler } from '../../server/http/createErrorHandler';
import { parseInput } from '../../server/http/parseInput';
import { faultSchema, type FaultInjector } from './FaultInjector';

/** The server's app behind `faultInjector`, which `PUT /fault` sets. */
export function createFaultInjectingApp(options: AppOptions, faultInjector: FaultInjector): Express {
  const app = express();
  app.set('trust proxy', options.trustProxy ?? 0);
  app.use(cors({ exposedHeaders: 'Retry-After' }));
  app.put('/fault', express.json({ type: '*/*' }), (request, response) => {
    faultInjector.setFault(parseInput(faultSchema, request.body, 'body'));
    response.sendStatus(204);
  });
  app.use(faultInjector.applyFault, createApp(options), createErrorHandler(options.logger));
  return app;
}
