import type { Clock } from '../../src/device/Clock';

export class FakeClock implements Clock {
  private now: Date;

  /** `isoTime` without an offset is local time. */
  constructor(isoTime = '2027-01-11T09:00:00') {
    this.now = new Date(isoTime);
  }

  getNow(): Date {
    return new Date(this.now);
  }

  setTime(isoTime: string): void {
    this.now = new Date(isoTime);
  }

  advanceTime(durationMs: number): void {
    this.now = new Date(this.now.getTime() + durationMs);
  }
}
