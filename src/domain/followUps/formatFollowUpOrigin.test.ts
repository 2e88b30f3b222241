import { formatFollowUpOrigin } from './formatFollowUpOrigin';

it.each([
  ['note', '2027-01-03', '2027-01-10', 'From last Sunday'],
  ['note', '2027-01-03', '2027-01-11', 'From two Sundays ago'],
  ['note', '2026-11-01', '2027-01-11', 'From Nov 1, 2026'],
  ['note', '2027-01-02', '2027-01-11', 'From Jan 2'],
  ['note', '2027-01-17', '2027-01-11', 'From Jan 17'],
  ['study', '2027-01-03', '2027-01-11', 'From your study on Jan 3'],
  ['prayer', '2027-01-03', '2027-01-11', 'Praying since Jan 3'],
] as const)('labels a %s dated %s on %s as "%s"', (kind, date, currentDate, expectedLabel) => {
  expect(formatFollowUpOrigin({ kind, date }, currentDate)).toBe(expectedLabel);
});
