import { listMonthDates } from './listMonthDates';

it.each([
  [2027, 365, '2027-02-28'],
  [2028, 366, '2028-02-29'],
])('gives %d its %d dates', (year, expectedCount, expectedEndOfFebruary) => {
  const months = listMonthDates(year);

  expect(months.flatMap((month) => month.dates)).toHaveLength(expectedCount);
  expect(months[1]?.dates.at(-1)).toBe(expectedEndOfFebruary);
});
