import type { VerseRef } from '../VerseRef';

export type PrayerRoutes = {
  /** `ref` and `isPrivate` are the initial values of a new prayer. */
  PrayerEditor: { prayerId?: string; ref?: VerseRef; isPrivate?: boolean } | undefined;
  PrayerDetail: { prayerId: string };
  PrayerAnswer: { prayerId: string };
  PrayThrough: undefined;
  ArchivedPrayers: undefined;
  Reminders: undefined;
};
