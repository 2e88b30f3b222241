import type { VerseSpan, VerseStyle } from '../../models/BibleVerse';

/** Parses the `spans` column. */
export function parseSpans(json: string | null): VerseSpan[] {
  if (json === null) return [];
  const tuples = JSON.parse(json) as [VerseStyle, number, number][];
  return tuples.map(([style, startIndex, endIndex]) => ({ style, startIndex, endIndex }));
}
