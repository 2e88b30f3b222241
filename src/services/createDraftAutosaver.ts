export type DraftStatus = 'untouched' | 'pending' | 'saved' | 'failed';

export interface DraftAutosaver {
  /** Replaces the pending write. It runs within WRITE_DELAY_MS, however often this is called. */
  scheduleWrite(writeDraft: () => Promise<void>): void;
  /** Runs the pending write now. Resolves to false when it failed; it is then retried. */
  flushWrite(): Promise<boolean>;
  /** Drops the pending write, and resolves once no write is in flight. */
  cancelWrite(): Promise<void>;
}

// Leaves 200 ms of the half-second bound for the write itself.
const WRITE_DELAY_MS = 300;
const RETRY_DELAY_MS = 2000;

export function createDraftAutosaver(onStatusChange: (status: DraftStatus) => void): DraftAutosaver {
  let pendingWrite: (() => Promise<void>) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastFlush = Promise.resolve(true);
  let hasFailed = false;

  function startTimer(delayMs: number): void {
    timer ??= setTimeout(() => void flushWrite(), delayMs);
  }

  function stopTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function runPendingWrite(): Promise<boolean> {
    const write = pendingWrite;
    if (!write) return true;
    try {
      await write();
      hasFailed = false;
      if (pendingWrite === write) pendingWrite = undefined;
      onStatusChange(pendingWrite ? 'pending' : 'saved');
    } catch (error) {
      console.warn(error);
      hasFailed = true;
      onStatusChange('failed');
      startTimer(RETRY_DELAY_MS);
    }
    return !hasFailed;
  }

  function flushWrite(): Promise<boolean> {
    stopTimer();
    lastFlush = lastFlush.then(runPendingWrite);
    return lastFlush;
  }

  return {
    flushWrite,
    scheduleWrite(writeDraft) {
      pendingWrite = writeDraft;
      if (!hasFailed) onStatusChange('pending');
      startTimer(WRITE_DELAY_MS);
    },
    async cancelWrite() {
      pendingWrite = undefined;
      await lastFlush;
      stopTimer();
      hasFailed = false;
      onStatusChange('untouched');
    },
  };
}
