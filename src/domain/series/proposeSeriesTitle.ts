import { getBook } from '../../data/books';
import type { Note } from '../../models/Note';
import { splitWords } from '../text/normalizeText';

type TitledNote = Pick<Note, 'title' | 'passages'>;

const TRAILING_WORDS = new Set([
  'part',
  'pt',
  'week',
  'no',
  'the',
  'a',
  'an',
  'of',
  'in',
  'on',
  'to',
  'and',
  'for',
  '',
]);

function getSharedTitleStart(title: string, earlierTitle: string): string {
  const toKey = (token = ''): string => splitWords(token).join('');
  const tokens = title.trim().split(/\s+/);
  const earlierTokens = earlierTitle.trim().split(/\s+/);
  const differenceIndex = tokens.findIndex((token, index) => toKey(token) !== toKey(earlierTokens[index]));
  const sharedTokens = differenceIndex === -1 ? tokens : tokens.slice(0, differenceIndex);
  while (sharedTokens.length > 0 && TRAILING_WORDS.has(toKey(sharedTokens.at(-1)))) sharedTokens.pop();
  return sharedTokens.join(' ').replace(/[:,;(–-]$/, '');
}

/** The start that both titles share, else the book that both passages are in, else the earlier title. */
export function proposeSeriesTitle(note: TitledNote, earlierNote: TitledNote): string {
  const sharedPassage = note.passages.find(({ book }) =>
    earlierNote.passages.some((other) => other.book === book),
  );
  return (
    getSharedTitleStart(note.title, earlierNote.title) ||
    (sharedPassage ? getBook(sharedPassage.book).name : earlierNote.title.trim())
  );
}
