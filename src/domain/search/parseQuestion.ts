import type { CalendarDate, DateRange } from '../../models/dates';
import type { JournalFilters, Question, SpeakerOption } from '../../models/JournalSearch';
import { addCalendarDays } from '../dates/calendarDates';
import { parseReferences } from '../references/parseReferences';
import { extractKeywords } from './extractKeywords';
import { findBookMention } from './findBookMention';
import { findSpeakerMention } from './findSpeakerMention';
import { findDatePhrase } from './parseDateRange';
import { MAX_QUERY_LENGTH } from './queryWords';

interface QuestionContext {
  currentDate: CalendarDate;
  speakers: readonly SpeakerOption[];
}

/** In order of precedence. "What did I learn about prayer" matches none: there, prayer is the subject. */
const KIND_PATTERNS: readonly [NonNullable<JournalFilters['kind']>, RegExp][] = [
  [
    'unanswered',
    /^(?:my |show )?unanswered prayers|\bprayers\b.*(?:\bunanswered|(?:\bnot|n['’]t) (?:yet |been )*answered)\b/i,
  ],
  [
    'answer',
    /\b(?:prayers?\b.*\banswer(?:ed)?|^answered|(?:was|were|been|got|god|my) answered|answers? to prayers?)\b/i,
  ],
  [
    'prayer',
    /\b(?:(?:did|have|had|was|am|were) (?:i|we) (?:been )?pray(?:ed|ing)?|i prayed|(?:my|which|what) prayers?)\b/i,
  ],
  ['prayer', /^(?:any |show )?(?:prayers?|praying|prayed) (?:about|for|on|from|in)\b/i],
  ['reflection', /\b(?:reflections?|i reflect(?:ed)?)\b/i],
  ['note', /\b(?:sermons?|preach(?:ed)?)\b(?! on the mount)/i],
];

const KIND_WORDS: Partial<Record<NonNullable<JournalFilters['kind']>, RegExp>> = {
  answer: /\b(?:prayers?|answer(?:s|ed)?|god)\b/gi,
  unanswered: /\b(?:prayers|(?:un)?answered|still|yet|hasn['’]t|weren['’]t)\b/gi,
  prayer: /\b(?:prayers?|pray(?:ed|ing)?)\b/gi,
  reflection: /\breflect(?:ions?|ed)?\b/gi,
};

const LESSON_WORD = /\b(?:learn(?:ed|t|ing)?|lessons?)\b/i;
const SUBJECT_CUE = /\b(?:about|on|of) $/i;
const HOLIDAY = /\b(?:christmas|easter)\b/i;

/** A holiday's services run from Good Friday to Easter Monday, and from before Christmas Eve to the 26th. */
function widenHoliday({ startDate, endDate }: DateRange): DateRange {
  return { startDate: addCalendarDays(startDate, -2), endDate: addCalendarDays(endDate, 1) };
}

/** Reads the filters that `text` names, and makes keywords of the words that remain. */
export function parseQuestion(text: string, { currentDate, speakers }: QuestionContext): Question {
  let remainder = text.slice(0, MAX_QUERY_LENGTH).replace(/\s+/g, ' ').trim();
  const filters: JournalFilters = {};
  const consumeSpan = ({ startIndex, endIndex }: { startIndex: number; endIndex: number }): void => {
    remainder =
      remainder.slice(0, startIndex) + ' '.repeat(endIndex - startIndex) + remainder.slice(endIndex);
  };

  const references = parseReferences(remainder);
  if (references.length > 0) filters.passage = references.flatMap(({ refs }) => refs);
  references.forEach(consumeSpan);

  const datePhrase = findDatePhrase(remainder, currentDate);
  if (datePhrase) {
    const { range, startIndex, endIndex } = datePhrase;
    const phraseText = remainder.slice(startIndex, endIndex);
    const isHoliday = HOLIDAY.test(phraseText) && range.startDate === range.endDate;
    const isSubject =
      isHoliday && !phraseText.includes(' ') && SUBJECT_CUE.test(remainder.slice(0, startIndex));
    if (!isSubject) {
      filters.dates = isHoliday ? widenHoliday(range) : range;
      remainder = `${remainder.slice(0, startIndex)} ${remainder.slice(endIndex).replace(/^['’]s\b/, '')}`;
    }
  }

  const kind = KIND_PATTERNS.find(([, pattern]) => pattern.test(remainder))?.[0];
  if (kind) filters.kind = kind;
  const kindWords = kind && KIND_WORDS[kind];
  if (kindWords) remainder = remainder.replace(kindWords, ' ');

  // Only notes have a speaker: in "my prayers for Pastor Okafor" the name is a keyword.
  const speakerMention = kind && kind !== 'note' ? null : findSpeakerMention(remainder, speakers);
  if (speakerMention) {
    filters.speakers = speakerMention.speakers;
    consumeSpan(speakerMention);
  }

  const bookMention = filters.passage ? null : findBookMention(remainder);
  if (bookMention) {
    filters.book = bookMention.book;
    consumeSpan(bookMention);
  }

  // With a subject, a prayer may be where it was learned. Without one, the question asks for the lessons.
  const keywords = extractKeywords(remainder);
  if (!kind && keywords.length === 0 && LESSON_WORD.test(remainder)) filters.kind = 'lesson';
  return { keywords, filters };
}
