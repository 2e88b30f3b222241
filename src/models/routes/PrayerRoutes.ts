import type { VerseRef } from '../VerseRef';

export type PrayerRoutes = {
  PrayerEditor: { prayerId?: string; ref?: VerseRef } | undefined;
  PrayerDetail: { prayerId: string };
  Reminders: undefined;
};
