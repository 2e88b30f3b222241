import type { Clock } from '../../src/device/Clock';

/** Runs at normal speed from `startTime`, or from the real time without one. */
export class BrowserClock implements Clock {
  private offsetMs: number;

  constructor(startTime: string | null) {
    this.offsetMs = startTime === null ? 0 : new Date(startTime).getTime() - Date.now();
    if (Number.isNaN(this.offsetMs)) throw new Error(`Invalid URL parameter now=${startTime}`);
  }

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
