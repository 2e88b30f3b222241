import type { VerseRef } from './VerseRef';

export interface DailyContent {
  /** 1 to 366, counted as in a leap year: March 1 is always 61. */
  dayOfYear: number;
  promiseRef: VerseRef;
  thought: string;
  /** A Strong's number without zero padding, such as `H6960` or `G26`. */
  wordStrongId: string;
}
