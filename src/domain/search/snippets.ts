import type { Snippet } from '../../models/JournalSearch';

/** Unicode noncharacters, which no keyboard produces, put around each match by the index. */
export const MATCH_START = '\ufdd0';
export const MATCH_END = '\ufdd1';

const SNIPPET_LENGTH = 110;
const MAX_LEAD_LENGTH = 50;
const SHORT_LEAD_LENGTH = 24;

/** Converts text with match markers to a single line and its ranges. */
export function parseMarkedText(markedText: string): Snippet {
  const [firstPart = '', ...parts] = markedText.replace(/\s+/g, ' ').trim().split(MATCH_START);
  const snippet: Snippet = { text: firstPart, ranges: [] };
  for (const part of parts) {
    const [match = '', ...rest] = part.split(MATCH_END);
    snippet.ranges.push({ startIndex: snippet.text.length, endIndex: snippet.text.length + match.length });
    snippet.text += match + rest.join('');
  }
  return snippet;
}

export function listMatchedWords({ text, ranges }: Snippet): string[] {
  return ranges.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex).toLowerCase());
}

/** The items of a comma-separated list that hold a match. */
export function listMatchedItems({ text, ranges }: Snippet): string[] {
  return [...text.matchAll(/[^,]+/g)]
    .filter((item) =>
      ranges.some(({ startIndex }) => startIndex >= item.index && startIndex < item.index + item[0].length),
    )
    .map(([item]) => item.trim());
}

/** The start of the match's sentence when that is near, or else a word boundary shortly before the match. */
function findSnippetStart(text: string, matchIndex: number): number {
  const leadIndex = Math.max(0, matchIndex - MAX_LEAD_LENGTH);
  const sentenceEnd = [...text.slice(leadIndex, matchIndex).matchAll(/[.!?]["”]? /g)].pop();
  if (sentenceEnd) return leadIndex + sentenceEnd.index + sentenceEnd[0].length;
  if (leadIndex === 0) return 0;
  const spaceIndex = text.indexOf(' ', matchIndex - SHORT_LEAD_LENGTH);
  return spaceIndex < 0 ? matchIndex : Math.min(spaceIndex + 1, matchIndex);
}

/** The last sentence end within the length limit, unless it is early; or else the last word boundary. */
function findSnippetEnd(text: string, startIndex: number, matchEndIndex: number): number {
  const limitIndex = Math.max(startIndex + SNIPPET_LENGTH, matchEndIndex);
  if (limitIndex >= text.length) return text.length;
  const earliestIndex = Math.max(startIndex + SNIPPET_LENGTH / 2, matchEndIndex);
  const tail = text.slice(earliestIndex, limitIndex + 1);
  const boundary = [...tail.matchAll(/[.!?] /g)].pop() ?? [...tail.matchAll(/[,;:]? /g)].pop();
  return boundary ? earliestIndex + boundary.index : limitIndex;
}

/** Cuts `source` to two or three lines around the range at `rangeIndex`, with an ellipsis at each cut. */
function cropSnippet(source: Snippet, rangeIndex: number): Snippet {
  const { text, ranges } = source;
  if (text.length <= SNIPPET_LENGTH) return source;
  const anchor = ranges[rangeIndex] ?? { startIndex: 0, endIndex: 0 };
  const startIndex = findSnippetStart(text, anchor.startIndex);
  const endIndex = findSnippetEnd(text, startIndex, anchor.endIndex);

  const prefix = startIndex > 0 ? '…' : '';
  const offset = prefix.length - startIndex;
  return {
    text: `${prefix}${text.slice(startIndex, endIndex)}${endIndex < text.length ? '…' : ''}`,
    ranges: ranges
      .filter((range) => range.startIndex >= startIndex && range.endIndex <= endIndex)
      .map((range) => ({ startIndex: range.startIndex + offset, endIndex: range.endIndex + offset })),
  };
}

/** Combines the ranges of two markings of one text. */
export function mergeSnippets(first: Snippet, second: Snippet): Snippet {
  const ranges: Snippet['ranges'] = [];
  for (const range of [...first.ranges, ...second.ranges].sort(
    (left, right) => left.startIndex - right.startIndex,
  )) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && range.startIndex < lastRange.endIndex) {
      lastRange.endIndex = Math.max(lastRange.endIndex, range.endIndex);
    } else {
      ranges.push({ ...range });
    }
  }
  return { text: first.text, ranges };
}

/**
 * Crops the candidate with the best matches, or the first that has text when none matched.
 * A match that `isExact` accepts beats any other.
 */
export function chooseSnippet(
  candidates: Snippet[],
  isExact: (word: string) => boolean = () => true,
): Snippet {
  let best = { snippet: { text: '', ranges: [] } as Snippet, rangeIndex: 0, score: -1 };
  for (const snippet of candidates.filter(({ text }) => text !== '')) {
    const words = listMatchedWords(snippet);
    const score = new Set(words.filter(isExact)).size * 2 + Math.min(words.length, 1);
    if (score > best.score) best = { snippet, score, rangeIndex: Math.max(words.findIndex(isExact), 0) };
  }
  return cropSnippet(best.snippet, best.rangeIndex);
}
