import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  /** Resolves when the process has logged `message`. */
  waitForLog(message: string): Promise<void>;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

interface ServerProcessOptions {
  env: Record<string, string>;
  /** Node's arguments. The default runs the server's source. */
  args?: string[];
  workingDirectory?: string;
}

/** Starts a process on a free loopback port, which it reports in its "Server started" log entry. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const child = spawn(process.execPath, options.args ?? ['--import', 'tsx', 'server/main.ts'], {
    cwd: options.workingDirectory ?? path.join(__dirname, '..', '..'),
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...options.env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'close');
  const lineReader = createInterface(child.stdout);
  const logEntries: { msg: string; port?: number }[] = [];
  lineReader.on('line', (line) => logEntries.push(JSON.parse(line)));

  async function waitForLog(message: string): Promise<void> {
    while (!logEntries.some((entry) => entry.msg === message)) {
      const hasExited = await Promise.race([
        once(lineReader, 'line').then(() => false),
        exitEvent.then(() => true),
      ]);
      if (hasExited)
        throw new Error(`Server exited before logging "${message}": ${JSON.stringify(logEntries)}`);
    }
  }

  await waitForLog('Server started');
  return {
    url: `http://127.0.0.1:${logEntries.find((entry) => entry.port)?.port}`,
    waitForLog,
    async stop() {
      child.kill('SIGTERM');
      await exitEvent;
      return child.exitCode;
    },
  };
}
