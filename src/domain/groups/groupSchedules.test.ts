import fc from 'fast-check';

import { createGroupRequestSchema } from '../../../contract/requests';
import { formatReferences } from '../references/formatReferences';
import { buildDates, buildSchedule, moveDates, type ScheduleSource } from './groupSchedules';

function formatSchedule(source: ScheduleSource): string[] | undefined {
  return buildSchedule(source).schedule?.map((refs) => formatReferences(refs));
}

describe('buildSchedule', () => {
  test('splits a book, with the remainder on the last day', () => {
    expect(formatSchedule({ kind: 'book', book: 8, chaptersPerDay: 3 })).toEqual(['Ruth 1–3', 'Ruth 4']);
  });

  test('makes a day of each non-blank line', () => {
    expect(formatSchedule({ kind: 'passages', text: 'mark 4:1-20\n\n John 3\n' })).toEqual([
      'Mark 4:1–20',
      'John 3',
    ]);
  });

  test.each([
    ['an invalid passage', 'Mark 1\n\nMark 99', 'Line 3'],
    ['31 chapters in a day', 'Psalm 1-31', 'more than 30'],
    ['401 days', 'Mark 1\n'.repeat(401), 'up to 400'],
    ['blank text', ' \n', 'at least one'],
  ])('returns an error for %s', (_description, text, expectedError) => {
    expect(buildSchedule({ kind: 'passages', text }).error).toContain(expectedError);
  });

  test('returns a schedule or an error for arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const { schedule, error } = buildSchedule({ kind: 'passages', text });
        return (schedule === undefined) !== (error === undefined);
      }),
    );
  });

  test.each(['Psalm 23\n', 'Psalm 1-150; ', '1 ', '\n'])(
    'returns an error for %j repeated 10,000 times',
    (fragment) => {
      expect(buildSchedule({ kind: 'passages', text: fragment.repeat(10_000) }).error).toBeDefined();
    },
  );

  test.each(['starter', 'yearly'] as const)('gives a %s schedule that the contract accepts', (kind) => {
    const days = buildSchedule({ kind }).schedule?.map((refs) => ({ date: '2027-01-11', refs }));
    expect(createGroupRequestSchema.safeParse({ title: 'A', displayName: 'B', days }).error).toBeUndefined();
  });
});

test.each([
  ['daily', '2028-02-28', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['weekdays', '2027-01-14', ['2027-01-14', '2027-01-15', '2027-01-18']],
  ['weekdays', '2027-01-16', ['2027-01-18', '2027-01-19', '2027-01-20']],
  ['weekly', '2027-03-09', ['2027-03-09', '2027-03-16', '2027-03-23']],
] as const)('buildDates is %s from %s', (cadence, startDate, expectedDates) => {
  expect(buildDates(startDate, 3, cadence)).toEqual(expectedDates);
});

describe('moveDates', () => {
  const dates = ['2027-01-11', '2027-01-12', '2027-01-14'];

  test('moves the later days by the same offset', () => {
    expect(moveDates(dates, 1, '2027-01-19')).toEqual(['2027-01-11', '2027-01-19', '2027-01-21']);
  });

  test('moves the first day back without a limit', () => {
    expect(moveDates(dates, 0, '2026-12-31')).toEqual(['2026-12-31', '2027-01-01', '2027-01-03']);
  });

  test("stops at the previous day's date", () => {
    expect(moveDates(dates, 1, '2027-01-01')).toEqual(['2027-01-11', '2027-01-11', '2027-01-13']);
  });
});
