import type { CalendarDate, DateRange } from '../../models/dates';
import { PERIOD_RULES } from './periodRules';

export interface DatePhrase {
  range: DateRange;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

const CONTEXT_LENGTH = 24;

/** Scripture that holds words of time: Hebrews 13:8 and Matthew 6:11. */
const QUOTATION = /\byesterday,? (?:and )?today,? and for ?ever\b|\bgive us today\b/gi;

function getTextBefore(text: string, index: number): string {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index).toLowerCase();
}

/** The leftmost period in `text`; the longest when several start together. */
function findPeriod(text: string, currentDate: CalendarDate): DatePhrase | null {
  const phrases: DatePhrase[] = [];
  for (const { pattern, resolveRange } of PERIOD_RULES) {
    for (const match of text.matchAll(pattern)) {
      const endIndex = match.index + match[0].length;
      const range = resolveRange({
        groups: match.slice(1).map((group?: string) => group?.toLowerCase()),
        textBefore: getTextBefore(text, match.index),
        textAfter: text.slice(endIndex, endIndex + CONTEXT_LENGTH).toLowerCase(),
        currentDate,
      });
      if (!range) continue;
      phrases.push({ range, startIndex: match.index, endIndex });
      break;
    }
  }
  return (
    phrases.sort((left, right) => left.startIndex - right.startIndex || right.endIndex - left.endIndex)[0] ??
    null
  );
}

/** Extends `firstPeriod` over a second one, as in "from March to May". */
function findSpan(text: string, firstPeriod: DatePhrase, currentDate: CalendarDate): DatePhrase | null {
  const remainder = text.slice(firstPeriod.endIndex);
  const [separator] = /^\s+(?:and|to|until|through)\s+/i.exec(remainder) ?? [];
  if (!separator) return null;
  // "in" marks a month as a date, which the separator alone does not.
  const cue = 'in ';
  const lastPeriod = findPeriod(cue + remainder.slice(separator.length), currentDate);
  if (lastPeriod?.startIndex !== cue.length) return null;

  // The first period is its latest occurrence before the second ends: "November to February" crosses a year.
  const { endDate } = lastPeriod.range;
  const firstText = text.slice(firstPeriod.startIndex, firstPeriod.endIndex);
  const isRelative = /\b(?:this|last|past|ago|yesterday|today)\b/i.test(firstText);
  const { startDate } = ((!isRelative && findPeriod(cue + firstText, endDate)) || firstPeriod).range;
  if (startDate > endDate) return null;
  const endIndex = firstPeriod.endIndex + separator.length + lastPeriod.endIndex - cue.length;
  return { range: { startDate, endDate }, startIndex: firstPeriod.startIndex, endIndex };
}

export function findDatePhrase(text: string, currentDate: CalendarDate): DatePhrase | null {
  const unquotedText = text.replace(QUOTATION, (quotation) => '_'.repeat(quotation.length));
  const period = findPeriod(unquotedText, currentDate);
  if (!period) return null;
  const textBefore = getTextBefore(text, period.startIndex);
  // "before 2025" excludes the period that it names.
  if (/\b(?:before|after)\s+$/.test(textBefore)) return null;
  const { startDate } = period.range;
  if (/\bsince\s+(?:the\s+)?$/.test(textBefore) && startDate <= currentDate) {
    return { ...period, range: { startDate, endDate: currentDate } };
  }
  return findSpan(text, period, currentDate) ?? period;
}

/** The inclusive range that `question` names, relative to `currentDate` (`YYYY-MM-DD`), or `null`. */
export function parseDateRange(question: string, currentDate: string): DateRange | null {
  return findDatePhrase(question, currentDate)?.range ?? null;
}
