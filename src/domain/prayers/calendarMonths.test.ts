import { getMonthRange, getMonthWeeks } from './calendarMonths';

test('the month before March 31 of a leap year ends on February 29', () => {
  expect(getMonthRange('2028-03-31', -1)).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('pads the first and last week of a month that spans six weeks', () => {
  const weeks = getMonthWeeks(getMonthRange('2027-01-11'));
  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  expect(weeks[5]).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

test('a February that starts on Sunday fills four weeks', () => {
  expect(getMonthWeeks(getMonthRange('2026-02-10')).flat()).toHaveLength(28);
});
