import { listReviewYears } from './reviewYears';

it('omits the current year on November 30', () => {
  expect(listReviewYears([2025, 2027], '2027-11-30')).toEqual([2025]);
});

it('lists the current year first from December 1, also without activity', () => {
  expect(listReviewYears([2025, 2026, 2025], '2027-12-01')).toEqual([2027, 2026, 2025]);
});

it('omits the year of a note that is dated in the future', () => {
  expect(listReviewYears([2028], '2027-12-31')).toEqual([2027]);
});
