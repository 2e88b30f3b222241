import type { StyledText } from '../../models/BibleVerse';

/** Adds the double quotation marks that lie in neighbouring verses, so that an excerpt reads as complete. */
export function balanceQuotes<Excerpt extends StyledText>(excerpt: Excerpt): Excerpt {
  const marks = excerpt.text.match(/[“”]/g) ?? [];
  const prefix = marks[0] === '”' ? '“' : '';
  const suffix = marks.at(-1) === '“' ? '”' : '';
  return {
    ...excerpt,
    text: `${prefix}${excerpt.text}${suffix}`,
    spans: excerpt.spans.map((span) => ({
      ...span,
      startIndex: span.startIndex + prefix.length,
      endIndex: span.endIndex + prefix.length,
    })),
  };
}
