import type { BibleVerse, StyledText, VerseSpan } from '../../models/BibleVerse';

function isNextVerse(previous: BibleVerse, verse: BibleVerse): boolean {
  if (verse.book !== previous.book) return false;
  return verse.chapter === previous.chapter
    ? verse.verse === previous.verse + 1
    : verse.chapter === previous.chapter + 1 && verse.verse === 1;
}

/** One paragraph without verse numbers, with an ellipsis where the passage skips verses. */
export function joinVerses(verses: readonly BibleVerse[]): StyledText {
  let text = '';
  const spans: VerseSpan[] = [];
  for (const [index, verse] of verses.entries()) {
    if (verse.text === '') continue;
    const previous = verses[index - 1];
    if (previous && text !== '') text += isNextVerse(previous, verse) ? ' ' : ' … ';
    for (const { style, startIndex, endIndex } of verse.spans) {
      spans.push({ style, startIndex: startIndex + text.length, endIndex: endIndex + text.length });
    }
    text += verse.text;
  }
  return { text, spans };
}
