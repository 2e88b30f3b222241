import { Mutex } from 'async-mutex';

import { getRetryDelayMs } from '../../domain/groups/queueRules';
import type { GroupQueueStore } from '../../stores/createGroupQueueStore';
import { GroupApiError } from './GroupApiError';
import type { GroupListener } from './GroupListener';
import type { GroupSync } from './createGroupSync';

/** Runs `task` after `delayMs`, and returns the function that cancels it. */
export type ScheduleTask = (task: () => Promise<void>, delayMs: number) => () => void;

export interface QueueRunner {
  /** Sends the group's pending actions in order, up to the first that needs a retry. Never rejects. */
  flushGroup(groupId: string): Promise<void>;
  /** Allows or suspends sending. Either way it cancels the scheduled retries. */
  setEnabled(isEnabled: boolean): void;
}

interface GroupRun {
  mutex: Mutex;
  failedAttemptCount: number;
  /** The server named a delay, which no other event may shorten. */
  isRateLimited: boolean;
  hasReportedError: boolean;
  cancelRetry?: () => void;
}

export const scheduleTimeout: ScheduleTask = (task, delayMs) => {
  const timeout = setTimeout(() => void task(), delayMs);
  return () => clearTimeout(timeout);
};

export function createQueueRunner(
  queue: GroupQueueStore,
  sync: GroupSync,
  listener: GroupListener,
  scheduleTask: ScheduleTask,
): QueueRunner {
  const runs = new Map<string, GroupRun>();
  let isEnabled = false;

  function scheduleRetry(groupId: string, run: GroupRun, error: unknown): void {
    const retryAfterMs = error instanceof GroupApiError ? error.retryAfterMs : 0;
    if (!(error instanceof GroupApiError) && !run.hasReportedError) {
      listener.onError(error, 'A group change couldn’t be saved. Check your phone’s storage.');
      run.hasReportedError = true;
    }
    if (!isEnabled) return;
    run.failedAttemptCount += 1;
    run.isRateLimited = retryAfterMs > 0;
    const delayMs = Math.max(getRetryDelayMs(run.failedAttemptCount, Math.random()), retryAfterMs);
    run.cancelRetry = scheduleTask(() => {
      run.isRateLimited = false;
      return flushGroup(groupId);
    }, delayMs);
  }

  async function sendPendingActions(groupId: string, run: GroupRun): Promise<void> {
    if (run.isRateLimited) return;
    run.cancelRetry?.();
    try {
      while (isEnabled) {
        const action = (await queue.getActions()).find(
          (action) => action.groupId === groupId && !action.failure,
        );
        if (!action) return;
        await sync.sendAction(action);
        run.failedAttemptCount = 0;
        run.hasReportedError = false;
      }
    } catch (error) {
      scheduleRetry(groupId, run, error);
    }
  }

  function flushGroup(groupId: string): Promise<void> {
    const run = runs.get(groupId) ?? {
      mutex: new Mutex(),
      failedAttemptCount: 0,
      isRateLimited: false,
      hasReportedError: false,
    };
    runs.set(groupId, run);
    return run.mutex.runExclusive(() => sendPendingActions(groupId, run));
  }

  return {
    flushGroup,
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
      for (const run of runs.values()) {
        run.cancelRetry?.();
        run.isRateLimited = false;
      }
    },
  };
}
