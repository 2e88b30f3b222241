import { execFileSync } from 'node:child_process';

import { parseSwordBible, type SourceVerse } from '../sword/parseSwordBible';
import { readSwordBible } from '../sword/readSwordModule';
import { joinSplitWords } from './joinSplitWords';

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** One line per verse from Debian's `bible-kjv-text`, an independent copy of the KJV. */
function readReferenceTexts(): string[] {
  const output = execFileSync('bible', ['-f', 'Gen1:1-Rev22:21'], {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return output.trim().split('\n');
}

/** Upper-cases each divine name (11 are "Lord" or "Jah"), and leaves a possessive ’s outside its span. */
function normalizeDivineNames(verse: SourceVerse): SourceVerse {
  let { text } = verse;
  const spans = verse.spans.map((span) => {
    if (span.style !== 'divineName') return span;
    const name = text.slice(span.startIndex, span.endIndex).replace(/’s$/, '').toUpperCase();
    const endIndex = span.startIndex + name.length;
    text = text.slice(0, span.startIndex) + name + text.slice(endIndex);
    return { ...span, endIndex };
  });
  return { ...verse, text, spans };
}

/** The KJV's 31,102 verses with the source's defects repaired, and their Strong's tags. */
export function readKjvVerses(): SourceVerse[] {
  const verses = parseSwordBible(
    readSwordBible('engKJV2006eb').map((verse) => ({
      ...verse,
      // An unconverted USFM marker stands for the opening tag in 27 verses.
      osis: verse.osis.replaceAll('\\nd ', '<divineName>'),
    })),
  );
  const referenceTexts = readReferenceTexts();
  if (referenceTexts.length !== verses.length) {
    throw new Error(`bible-kjv-text has ${referenceTexts.length} verses: expected ${verses.length}`);
  }
  return verses.map((verse, index) =>
    normalizeDivineNames(joinSplitWords(verse, referenceTexts[index] ?? '')),
  );
}
