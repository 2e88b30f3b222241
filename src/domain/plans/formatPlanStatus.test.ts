import { formatPlanStatus } from './formatPlanStatus';

it.each([
  ['2027-01-10', 0, 'Starts Mon, Jan 11'],
  ['2027-01-11', 0, 'Today is day 1'],
  ['2027-02-09', 29, 'Today is day 30'],
  ['2027-02-10', 29, 'Continue at your own pace'],
  ['2027-01-20', 30, 'Finished'],
])('describes a 30-day plan on %s with %i days read as "%s"', (currentDate, readDayCount, expectedStatus) => {
  expect(formatPlanStatus({ startDate: '2027-01-11', dayCount: 30, readDayCount }, currentDate)).toBe(
    expectedStatus,
  );
});
