import type { VerseSpan, VerseStyle } from '../../models/BibleVerse';

export type RunStyle = Exclude<VerseStyle, 'divineName'> | 'smallCaps';

export interface TextRun {
  text: string;
  styles: RunStyle[];
}

/** Cuts `text` between the two indexes at every span boundary. A divine name keeps a full-size initial. */
export function splitIntoRuns(
  text: string,
  spans: readonly VerseSpan[],
  startIndex = 0,
  endIndex = text.length,
): TextRun[] {
  const ranges = spans.map(({ style, ...range }) =>
    style === 'divineName'
      ? { ...range, style: 'smallCaps' as const, startIndex: range.startIndex + 1 }
      : { ...range, style },
  );
  const boundaries = [
    ...new Set([startIndex, ...ranges.flatMap((range) => [range.startIndex, range.endIndex])]),
  ]
    .filter((index) => index >= startIndex && index < endIndex)
    .sort((left, right) => left - right);

  return boundaries.map((runStart, index) => ({
    text: text.slice(runStart, boundaries[index + 1] ?? endIndex),
    styles: ranges
      .filter((range) => range.startIndex <= runStart && runStart < range.endIndex)
      .map((range) => range.style),
  }));
}
