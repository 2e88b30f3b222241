import { switchTimeZone, TEST_TIME_ZONES } from '../../../test/switchTimeZone';
import { addCalendarDays } from '../dates/calendarDates';
import { formatReferences } from '../references/formatReferences';
import { getDailyContent } from './getDailyContent';

describe.each(TEST_TIME_ZONES)('getDailyContent in %s', (timeZone) => {
  switchTimeZone(timeZone);

  it('maps the dates of a leap year to rows 1 to 366', () => {
    const expectedDays = Array.from({ length: 366 }, (_, index) => index + 1);
    const dates = expectedDays.map((day) => addCalendarDays('2027-12-31', day));
    expect(dates.map((date) => getDailyContent(date).dayOfYear)).toEqual(expectedDays);
  });
});

it('skips row 60 in a common year', () => {
  expect(['2027-02-28', '2027-03-01'].map((date) => getDailyContent(date).dayOfYear)).toEqual([59, 61]);
});

it.each([
  ['2027-01-01', 'Isaiah 43:19'],
  ['2027-12-25', 'Luke 2:10–11'],
  ['2028-12-25', 'Luke 2:10–11'],
])('gives %s the promise %s', (date, expectedReference) => {
  expect(formatReferences([getDailyContent(date).promiseRef])).toBe(expectedReference);
});

it('throws for a date that does not exist', () => {
  expect(() => getDailyContent('2027-02-30')).toThrow('Invalid date 2027-02-30');
});
