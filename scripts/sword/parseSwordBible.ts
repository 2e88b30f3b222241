import type { VerseHeading } from '../../src/models/BibleVerse';
import { parseOsis, type ParsedOsis } from './parseOsis';
import type { SwordVerse } from './readSwordModule';

export interface SourceVerse extends Omit<ParsedOsis, 'opensNextParagraph'> {
  book: number;
  chapter: number;
  verse: number;
}

const PSALMS = 19;
const ACROSTIC_PSALM = 119;

function toAcrosticHeading(heading: VerseHeading): VerseHeading {
  return { ...heading, kind: 'acrostic', text: heading.text.replace(/\.$/, '') };
}

/** Parses each verse, and moves a heading or a paragraph mark that precedes a verse into it. Omits empty verses. */
export function parseSwordBible(swordVerses: SwordVerse[]): SourceVerse[] {
  const verses: SourceVerse[] = [];
  let pendingHeadings: VerseHeading[] = [];
  let isParagraphPending = false;

  for (const { osis, ...location } of swordVerses) {
    const { opensNextParagraph, ...parsed } = parseOsis(osis);
    const isAcrostic = location.book === PSALMS && location.chapter === ACROSTIC_PSALM;
    const headings = isAcrostic ? parsed.headings.map(toAcrosticHeading) : parsed.headings;

    if (parsed.text === '') {
      // The WEB's "BOOK 2" and the like divide the Psalter, and are no Psalm's title.
      pendingHeadings = headings.filter((heading) => !/^BOOK \d$/.test(heading.text));
      isParagraphPending ||= parsed.startsParagraph;
      continue;
    }
    verses.push({
      ...location,
      ...parsed,
      headings: [...pendingHeadings, ...headings.filter((heading) => heading.index < parsed.text.length)],
      startsParagraph: isParagraphPending || parsed.startsParagraph,
    });
    pendingHeadings = headings
      .filter((heading) => heading.index >= parsed.text.length)
      .map((heading) => ({ ...heading, index: 0 }));
    isParagraphPending = opensNextParagraph;
  }
  return verses;
}
