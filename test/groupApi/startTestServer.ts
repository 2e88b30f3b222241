import express from 'express';

import { createFaultInjectingApp } from '../../dev/groupApi/createFaultInjectingApp';
import { createInMemoryStorage } from '../../dev/groupApi/createInMemoryStorage';
import { FaultInjector, type Fault } from '../../dev/groupApi/FaultInjector';
import { createLogger } from '../../server/createLogger';
import { createPostgresDatabase } from '../../server/postgres/createPostgresDatabase';
import { createPostgresStorage } from '../../server/postgres/createPostgresStorage';
import { startHttpServer } from '../../server/startHttpServer';

export interface TestServer {
  url: string;
  logLines: string[];
  /** Every request received; `body` is set once it is parsed. */
  requests: express.Request[];
  setFault(fault: Fault): void;
  close(): Promise<void>;
}

interface TestServerOptions {
  /** A migrated PostgreSQL database. Without it the server uses the in-memory repository. */
  databaseUrl?: string;
  getNow?: () => Date;
  trustProxy?: number;
}

/** Starts the server's app in this process, on a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { databaseUrl, getNow, trustProxy = 1 } = options;
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => void logLines.push(line) });
  const database = databaseUrl ? createPostgresDatabase(databaseUrl, logger) : null;
  const storage = database ? createPostgresStorage(database) : createInMemoryStorage();
  const faultInjector = new FaultInjector();
  const faultInjectingApp = createFaultInjectingApp({ storage, logger, getNow, trustProxy }, faultInjector);

  const requests: express.Request[] = [];
  const recordingApp = express().use((request, response) => {
    requests.push(request);
    faultInjectingApp(request, response);
  });
  const server = await startHttpServer(recordingApp, 0, '127.0.0.1');

  return {
    url: `http://127.0.0.1:${server.port}`,
    logLines,
    requests,
    setFault: (fault) => faultInjector.setFault(fault),
    async close() {
      await server.close();
      await database?.pool.end();
    },
  };
}
