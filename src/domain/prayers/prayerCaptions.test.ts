import type { PrayerSummary } from '../../models/Prayer';
import { formatPrayerCaption } from './prayerCaptions';

const PRAYER: PrayerSummary = {
  id: 'prayer-1',
  title: 'Wisdom',
  ref: null,
  isPrivate: false,
  status: 'active',
  date: '2026-12-28',
  answeredDate: null,
  prayedDayCount: 0,
  lastPrayedDate: null,
  schedules: [],
};

test.each<[string, Partial<PrayerSummary>]>([
  ['Since Dec 28', {}],
  ['Since Mar 1, 2026', { date: '2026-03-01' }],
  ['Added today', { date: '2027-01-11' }],
  ['Prayed today', { lastPrayedDate: '2027-01-11' }],
  ['Prayed yesterday', { lastPrayedDate: '2027-01-10' }],
  [
    'James 1:5 · Last prayed Tuesday',
    { ref: { book: 59, chapter: 1, verseStart: 5 }, lastPrayedDate: '2027-01-05' },
  ],
  ['Last prayed Jan 4', { lastPrayedDate: '2027-01-04' }],
  [
    'Prayed 9 days · Sundays at 7:00 AM',
    { prayedDayCount: 9, schedules: [{ time: '07:00', weekdays: [0] }] },
  ],
  ['Answered Jan 6, after 9 days', { status: 'answered', answeredDate: '2027-01-06' }],
  ['Answered Dec 28', { status: 'answered', answeredDate: '2026-12-28' }],
  ['Archived · Prayed 1 day', { status: 'archived', prayedDayCount: 1 }],
])('formats the caption %j', (expected, overrides) => {
  expect(formatPrayerCaption({ ...PRAYER, ...overrides }, '2027-01-11')).toBe(expected);
});
