import { shadeBooks } from './bookVisits';

function listShades(visitCounts: number[]): string[] {
  return shadeBooks({ visitCounts, chapterCount: 0 })
    .slice(0, visitCounts.length)
    .map(({ shade }) => shade);
}

it('shades each book relative to the most visited one', () => {
  expect(listShades([50, 10, 9, 0])).toEqual(['most', 'often', 'some', 'none']);
});

it('names no book as most visited in a tie', () => {
  expect(listShades([1, 1])).toEqual(['some', 'some']);
});

it('does not call two visits often in a sparse year', () => {
  expect(listShades([3, 2])).toEqual(['most', 'some']);
});
