import fc from 'fast-check';

import { getEasterDate } from '../dates/calendarPeriods';
import { formatDateRange } from './formatDateRange';
import { parseDateRange } from './parseDateRange';

const MONDAY = '2027-01-11';

test.each([
  ['what did I write today', MONDAY, MONDAY],
  ['yesterday’s sermon', '2027-01-10', '2027-01-10'],
  ['this week', '2027-01-10', '2027-01-16'],
  ['what did I pray about last week', '2027-01-03', '2027-01-09'],
  ['this month', '2027-01-01', '2027-01-31'],
  ['LAST  MONTH', '2026-12-01', '2026-12-31'],
  ['this year', '2027-01-01', '2027-12-31'],
  ['What did I learn about worry last year?', '2026-01-01', '2026-12-31'],
  ['last Sunday', '2027-01-10', '2027-01-10'],
  ['last sundays sermon', '2027-01-10', '2027-01-10'],
  ['this past Sunday', '2027-01-10', '2027-01-10'],
  ['last years notes', '2026-01-01', '2026-12-31'],
  ['the last week of March', '2026-03-01', '2026-03-31'],
  ['Christmas Eve', '2026-12-24', '2026-12-24'],
  ['last Monday', '2027-01-04', '2027-01-04'],
  ['past 30 days', '2026-12-13', MONDAY],
  ['in the last two weeks', '2026-12-29', MONDAY],
  ['the past month', '2026-12-12', MONDAY],
  ['two months ago', '2026-11-01', '2026-11-30'],
  ['which prayers were answered in March', '2026-03-01', '2026-03-31'],
  ['March', '2026-03-01', '2026-03-31'],
  ['notes from may', '2026-05-01', '2026-05-31'],
  ['in May I wrote about hope', '2026-05-01', '2026-05-31'],
  ['my September notes', '2026-09-01', '2026-09-30'],
  ['in January', '2027-01-01', '2027-01-31'],
  ['last January', '2026-01-01', '2026-01-31'],
  ['March 2025', '2025-03-01', '2025-03-31'],
  ['February 2024', '2024-02-01', '2024-02-29'],
  ['in January last year', '2026-01-01', '2026-01-31'],
  ['on Sept 13', '2026-09-13', '2026-09-13'],
  ['March 8th, 2026', '2026-03-08', '2026-03-08'],
  ['in 2025', '2025-01-01', '2025-12-31'],
  ['since June', '2026-06-01', MONDAY],
  ['since 2025', '2025-01-01', MONDAY],
  ['since Easter', '2026-04-05', MONDAY],
  ['from November to January', '2026-11-01', '2027-01-31'],
  ['between March and May 2025', '2025-03-01', '2025-05-31'],
  ['last Christmas', '2026-12-25', '2026-12-25'],
  ['at Easter', '2026-04-05', '2026-04-05'],
  ['Easter 2025', '2025-04-20', '2025-04-20'],
  ['May I see my notes from last week', '2027-01-03', '2027-01-09'],
])('reads %j as %s to %s', (question, startDate, endDate) => {
  expect(parseDateRange(question, MONDAY)).toEqual({ startDate, endDate });
});

test.each([
  '',
  'May I',
  'may I see my notes on grace?',
  'this may be about hope',
  'march around Jericho',
  'the march around Jericho',
  'march 7 times around Jericho',
  'the same yesterday, today and forever',
  'give us today our daily bread',
  'the last week of Jesus',
  'the last years of David',
  'the first Christmas',
  'the Easter story',
  'before 2025',
  'John 3:16',
  'Psalm 23 may help',
  'prayers for April',
  'June’s operation',
  'the last supper',
  'the last days',
  '2000 years ago',
  'past 0 days',
])('finds no date in %j', (question) => {
  expect(parseDateRange(question, MONDAY)).toBeNull();
});

test.each([
  ['last Sunday', '2027-01-10', '2027-01-03', '2027-01-03'],
  ['this week', '2027-01-10', '2027-01-10', '2027-01-16'],
  ['last month', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['last Christmas', '2026-12-24', '2025-12-25', '2025-12-25'],
  ['last week', '2027-01-10', '2027-01-03', '2027-01-09'],
  ['this week', '2027-01-01', '2026-12-27', '2027-01-02'],
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['in March', '2027-03-01', '2027-03-01', '2027-03-31'],
  ['in March', '2027-02-28', '2026-03-01', '2026-03-31'],
  ['Christmas', '2026-12-25', '2026-12-25', '2026-12-25'],
  ['last Christmas', '2026-12-25', '2025-12-25', '2025-12-25'],
  ['Easter', '2027-03-28', '2027-03-28', '2027-03-28'],
  ['last Easter', '2027-03-28', '2026-04-05', '2026-04-05'],
  ['last Easter', '2027-03-29', '2027-03-28', '2027-03-28'],
])('reads %j on %s as %s to %s', (question, currentDate, startDate, endDate) => {
  expect(parseDateRange(question, currentDate)).toEqual({ startDate, endDate });
});

test.each(['1954-04-18', '1981-04-19', '2008-03-23', '2024-03-31', '2038-04-25'])('Easter is %s', (date) => {
  expect(getEasterDate(Number(date.slice(0, 4)))).toBe(date);
});

test('returns null or an ordered range of dates for arbitrary input', () => {
  const wordArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.nat(2200).map(String),
    fc.constantFrom(
      ...'since last this past ago in from to and may March Easter week years Sunday'.split(' '),
    ),
  );
  fc.assert(
    fc.property(fc.array(wordArbitrary), (words) => {
      const { startDate, endDate } = parseDateRange(words.join(' '), MONDAY) ?? {
        startDate: MONDAY,
        endDate: MONDAY,
      };
      expect(`${startDate}/${endDate}`).toMatch(/^\d{4}-\d\d-\d\d\/\d{4}-\d\d-\d\d$/);
      expect(startDate <= endDate).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

test.each(['may ', 'last ', '1 ', ' ', 'march 7 times '])(
  'finds no date in 20,000 repetitions of %j',
  (text) => {
    expect(parseDateRange(`I ${text.repeat(20_000)}`, MONDAY)).toBeNull();
  },
);

test.each([
  ['2026-01-01', '2026-12-31', '2026'],
  ['2026-03-01', '2026-03-31', 'March 2026'],
  ['2027-01-10', '2027-01-10', 'Jan 10'],
  ['2026-06-01', MONDAY, 'Since Jun 1, 2026'],
  ['2026-04-03', '2026-04-06', 'Apr 3 – Apr 6, 2026'],
])('labels %s to %s as %j', (startDate, endDate, expectedLabel) => {
  expect(formatDateRange({ startDate, endDate }, MONDAY)).toBe(expectedLabel);
});
