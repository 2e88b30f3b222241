import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

export interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when the requests in flight are answered. */
  close(): Promise<void>;
}

// Longer than the 60 s idle timeout of common proxies, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export async function startHttpServer(
  app: RequestListener,
  port: number,
  host?: string,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // server.close() ends only the connections that are idle at that moment.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const shutdownTimeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      try {
        await promisify(server.close.bind(server))();
      } finally {
        clearInterval(idleCheck);
        clearTimeout(shutdownTimeout);
      }
    },
  };
}
