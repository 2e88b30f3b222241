import { toBookKey } from './bookNames';
import { matchAt } from './patterns';
import type { BookToken } from './scanBookName';
import type { Locations } from './scanLocations';

/** Abbreviations that precede numbers and times in ordinary sentences: "I am 5", "the time is 10:30". */
const FUNCTION_WORDS = new Set('am he is re so'.split(' '));

/** Names that mean something else before a lone number in any letter case: "Mar 3", "Act 2", "Rm 12". */
const VERSE_REQUIRED_NAMES = new Set(
  `ac act cant da de duet ep es est ga ho ja jam je jo joe jon jr la le mar math mi ml mr na nam nb ne nm number
   palms ph philip philippines pp pr pro rm rut rv song songs ti zach`.split(/\s+/),
);

/** Names that mean something else before a lone number unless capitalised: "job 1", "mark 3 pages". */
const CAPITAL_REQUIRED_NAMES = new Set('acts col ex gal job judges mark mat mic num numbers numb'.split(' '));

/** What makes a lone number a count: "I called John 3 times". */
const COUNTED_NOUN_PATTERN =
  / (?:times|kids|(?:minute|hour|day|week|month|year|dollar|pound|mile)s?|percent)\b/y;

/** Two numbers without a colon are no stronger evidence than one: "Mar 3 27". */
const SPACED_NUMBERS_PATTERN = /\d+ \d/y;

const QUARTER_HOUR_PATTERN = /(?:1[0-2]|[1-9]):(?:15|30|45)(?: [a-z]|\?)/y;

function isCapitalised(name: string): boolean {
  return /^[A-Z][a-z]/.test(name);
}

function isPrecededByWord(text: string, index: number): boolean {
  return /[a-z\d'’] +$/i.test(text.slice(Math.max(0, index - 5), index));
}

function isPrecededByCue(text: string, index: number): boolean {
  return /\b(?:in|read|see) $/i.test(text.slice(Math.max(0, index - 6), index));
}

/** Whether a book name and a number that form a valid reference are more likely ordinary words. */
export function isProse(text: string, token: BookToken, locations: Locations): boolean {
  if (token.hasChapterWord) return false;
  const key = toBookKey(token.name);
  const hasVerse = locations.hasVerse && !matchAt(SPACED_NUMBERS_PATTERN, text, token.endIndex);
  if (FUNCTION_WORDS.has(key)) {
    if (!hasVerse) return !(token.hasDot && isCapitalised(token.name));
    if (!token.hasDot && matchAt(QUARTER_HOUR_PATTERN, text, token.endIndex)) return true;
    return !isCapitalised(token.name) && isPrecededByWord(text, token.startIndex);
  }
  if (hasVerse) return false;
  if (matchAt(COUNTED_NOUN_PATTERN, text, locations.endIndex)) return true;
  const endsSentence = token.hasDot && key === toBookKey(token.book.name) && text[token.endIndex - 1] !== '.';
  return (
    endsSentence ||
    VERSE_REQUIRED_NAMES.has(key) ||
    (CAPITAL_REQUIRED_NAMES.has(key) && /^[a-z]/.test(token.name) && !isPrecededByCue(text, token.startIndex))
  );
}
