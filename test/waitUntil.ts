import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline)
      throw new Error(`Condition unmet after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
