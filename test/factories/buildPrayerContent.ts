import type { PrayerContent } from '../../src/models/Prayer';

export function buildPrayerContent(overrides: Partial<PrayerContent> = {}): PrayerContent {
  return {
    title: 'Mum’s recovery',
    body: 'Give her strength for therapy.',
    ref: null,
    themes: [],
    isPrivate: false,
    ...overrides,
  };
}
