import { execSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express from 'express';

const DEV_DIRECTORY = path.join(__dirname, '..', '..', 'dev');

/** Exports the dev entry, unless SKIP_EXPORT is set, and serves it on a free loopback port at PREVIEW_URL. */
export default async function servePreview(): Promise<() => void> {
  if (!process.env.SKIP_EXPORT) {
    execSync('npx expo export --platform web', {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  const server = express()
    .use(express.static(path.join(DEV_DIRECTORY, 'dist')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
