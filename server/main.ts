import { once } from 'node:events';
import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { createApp } from './createApp';
import { createLogger } from './createLogger';
import { createPostgresDatabase } from './postgres/createPostgresDatabase';
import { createPostgresStorage } from './postgres/createPostgresStorage';
import { readConfig } from './readConfig';
import { startHttpServer } from './startHttpServer';

const logger = createLogger('info');

async function runServer(): Promise<void> {
  const config = readConfig(process.env);
  logger.level = config.LOG_LEVEL;

  await runner({
    databaseUrl: config.DATABASE_URL,
    dir: path.join(__dirname, 'migrations'),
    migrationsTable: 'pgmigrations',
    direction: 'up',
    singleTransaction: true,
    // Instances that start together migrate one after another.
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });

  const database = createPostgresDatabase(config.DATABASE_URL, logger);
  const app = createApp({
    storage: createPostgresStorage(database),
    logger,
    trustProxy: config.TRUST_PROXY,
    corsOrigin: config.CORS_ORIGIN,
  });
  const server = await startHttpServer(app, config.PORT, config.HOST);
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ port: server.port }, 'Server started');

  await shutdownSignal;
  logger.info('Server stopping');
  await server.close();
  await database.pool.end();
  logger.info('Server stopped');
}

runServer().catch((err: unknown) => {
  logger.fatal({ err }, 'Server failed');
  process.exitCode = 1;
});
