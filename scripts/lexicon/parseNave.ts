import type { OutlineLine } from '../../src/models/Dictionary';
import type { VerseRef } from '../../src/models/VerseRef';
import type { SwordEntry } from '../sword/readSwordModule';
import { hasDatedTerm } from './hasDatedTerm';
import { parseReferenceField } from '../../src/domain/references/parseReferenceField';

export interface NaveTopic {
  /** In capitals, as Nave's prints it: `PILATE, PONTIUS`. */
  heading: string;
  title: string;
  outline: OutlineLine[];
  relatedHeadings: string[];
}

/** In a one-chapter book the tag ends early, and the verses follow it: `<ref>Jude 1</ref>:14,15`. */
const VERSE_REF_PATTERN = /<ref osisRef="([^"]*)">[^<]*<\/ref>(?::(\d+(?:[-,]\d+)*))?/g;
const TOPIC_REF_PATTERN = /<ref target="Nave:([^"]*)">/g;

function parseOsisRef(osisRef: string, verseList: string | undefined): VerseRef[] {
  const [[book = '', chapter, verse] = [], end] = osisRef.split('-').map((part) => part.split('.'));
  const verses = verseList ?? (end ? `${verse}-${end[1] === chapter ? '' : `${end[1]}:`}${end[2]}` : verse);
  return parseReferenceField(`${book.replace(/^\d/, '$& ')} ${chapter}${verses ? `:${verses}` : ''}`);
}

function mergeAdjacentRefs(refs: VerseRef[]): VerseRef[] {
  const mergedRefs: VerseRef[] = [];
  for (const ref of refs) {
    const last = mergedRefs.at(-1);
    const isAdjacent =
      last?.book === ref.book &&
      last.chapter === ref.chapter &&
      (last.verseEnd ?? last.verseStart) + 1 === ref.verseStart;
    if (isAdjacent) last.verseEnd = ref.verseEnd ?? ref.verseStart;
    else mergedRefs.push({ ...ref });
  }
  return mergedRefs;
}

/** `recaseWord` gives the usual case of a word that Nave's prints in capitals. */
function cleanLineText(xml: string, recaseWord: (word: string) => string): string {
  const text = xml
    .replace(/<ref osisRef=.*/s, '')
    .replace(/<[^>]*>|→/g, '')
    .replace(/&#(\d+);/g, (_, code: string) => String.fromCodePoint(Number(code)))
    .replace(/&amp;/g, '&')
    .replace(/\s+/g, ' ')
    .replace(/\b0F\b/g, 'OF')
    .replace(/' ?s\b/gi, '’s')
    .replace(/'/g, '’')
    .replace(/\(?\b(?:[AR]\. ?V\.)\)?/g, (label) =>
      label.replace(/A\. ?V\./, 'KJV').replace(/R\. ?V\./, 'Revised Version'),
    )
    .replace(/\b(?!KJV)[A-Z]{2,}(?:-[A-Z]+)*\b/g, recaseWord)
    .replace(/\s*\([^)]*$|[\s,;:]+$/, '')
    .trim()
    .replace(/^\(([^()]*)\)$/, '$1')
    .replace(/^General scriptures concerning$/, 'Passages');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function parseTopic({ key, content }: SwordEntry, recaseWord: (word: string) => string): NaveTopic {
  const lines = [...content.matchAll(/<(lb\/|item)>(.*?)(?=<lb\/>|<\/?item>|<\/?list>|<\/def>)/gs)].map(
    ([, tag, xml = '']) => ({
      text: cleanLineText(xml, recaseWord),
      isNested: tag === 'item',
      refs: mergeAdjacentRefs(
        [...xml.matchAll(VERSE_REF_PATTERN)].flatMap(([, osisRef = '', verseList]) =>
          parseOsisRef(osisRef, verseList),
        ),
      ),
    }),
  );
  const contentLines = lines.filter(
    ({ text, refs }) => !hasDatedTerm(text) && (refs.length > 0 || (text !== '' && !/\bsee\b/i.test(text))),
  );
  // A line without references is kept only as the opening description or as the heading of nested lines.
  const outline = contentLines.filter(
    (line, index) =>
      line.refs.length > 0 ||
      (!line.isNested && (index === 0 || /^\d/.test(line.text) || contentLines[index + 1]?.isNested)),
  );
  const relatedHeadings = [...content.matchAll(TOPIC_REF_PATTERN)].map(([, heading = '']) => heading);
  const title = cleanLineText(key.replace(/ ?\(.*/, ''), recaseWord);
  return { heading: key, title, outline, relatedHeadings: [...new Set(relatedHeadings)] };
}

export function parseNave(entries: SwordEntry[], recaseWord: (word: string) => string): NaveTopic[] {
  return entries.map((entry) => parseTopic(entry, recaseWord));
}
