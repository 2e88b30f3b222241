import type { CalendarDate, DateRange } from '../../models/dates';
import { addCalendarDays } from '../dates/calendarDates';
import {
  addPeriods,
  createDayRange,
  createMonthRange,
  createYearRange,
  getEasterDate,
  getEnclosingPeriod,
  getLatestWeekday,
  getYear,
  type PeriodUnit,
} from '../dates/calendarPeriods';

export interface PeriodMatch {
  /** The pattern's capture groups, in lower case. */
  groups: (string | undefined)[];
  /** The few characters on each side of the match, in lower case. */
  textBefore: string;
  textAfter: string;
  currentDate: CalendarDate;
}

export interface PeriodRule {
  pattern: RegExp;
  /** `null` when the words name no date in this context. */
  resolveRange(match: PeriodMatch): DateRange | null;
}

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

const UNIT = '(day|week|month|year)';
const COUNT = `(\\d{1,3}|a|few|${NUMBERS.join('|')})`;
const YEAR = '(?:19|20)\\d\\d';
const MONTH = `(${MONTHS.join('|')}|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const QUALIFIER = '(?:(this|last) )?';
const JOURNAL_NOUN = '(?:note|sermon|prayer|message|lesson|reflection)s?';
/** A possessive typed without its apostrophe, as in "last weeks sermon". */
const POSSESSIVE = `(?:s(?= ${JOURNAL_NOUN}))?`;
const YEAR_SUFFIX = `(?:,? (?:of )?(${YEAR}|last year|this year))?`;

/** Months that are also verbs, given names or abbreviations need a word of time beside them. */
const AMBIGUOUS_MONTH = /^(?:march|april|june|august|\w{3})$/;
const MONTH_CUE_BEFORE = /\b(?:in|during|from|since|of|between|until|through|early|late|mid)\s+$/;
const MONTH_CUE_AFTER = new RegExp(`^\\s+${JOURNAL_NOUN}\\b`);
const QUANTITY_AFTER = /^\s+(?:times|days|years|people|men|pigs|miles)\b/;

function createRule(source: string, resolveRange: PeriodRule['resolveRange']): PeriodRule {
  return { pattern: new RegExp(`\\b${source.replaceAll(' ', '\\s+')}\\b`, 'gi'), resolveRange };
}

function parseCount(word = 'one'): number {
  if (word === 'few') return 3;
  return /^\d/.test(word) ? Number(word) : Math.max(NUMBERS.indexOf(word), 0) + 1;
}

/** The occurrence of a yearly period in the year that the words give, or else its latest one. */
function findOccurrence(
  getRange: (year: number) => DateRange,
  { qualifier, yearText, currentDate }: { qualifier?: string; yearText?: string; currentDate: CalendarDate },
): DateRange {
  const currentYear = getYear(currentDate);
  if (yearText?.startsWith('last')) return getRange(currentYear - 1);
  if (yearText) return getRange(yearText.startsWith('this') ? currentYear : Number(yearText));
  const range = getRange(currentYear);
  const hasOccurred = qualifier === 'last' ? range.endDate < currentDate : range.startDate <= currentDate;
  return hasOccurred ? range : getRange(currentYear - 1);
}

function resolveMonth({ groups, textBefore, textAfter, currentDate }: PeriodMatch): DateRange | null {
  const [qualifier, dayBefore, monthName = '', dayAfter, yearText] = groups;
  const day = Number(dayBefore ?? dayAfter ?? 0);
  const isWholeText = `${textBefore}${textAfter}`.replace(/[\s?.]/g, '') === '';
  const hasCue = MONTH_CUE_BEFORE.test(textBefore) || MONTH_CUE_AFTER.test(textAfter);
  if (AMBIGUOUS_MONTH.test(monthName) && !(qualifier || day || yearText || hasCue || isWholeText))
    return null;
  // "Psalm 23 may help", "this may be", "march 7 times", "from April's mother".
  const isVerb =
    (monthName === 'may' && /^\s+(?:i|we|be|have|not|help|mean|seem|never|also)\b/.test(textAfter)) ||
    (dayAfter !== undefined && QUANTITY_AFTER.test(textAfter));
  if (isVerb && !hasCue && !yearText) return null;
  if (/^['’]s\b/.test(textAfter) && AMBIGUOUS_MONTH.test(monthName) && !qualifier) return null;

  const monthIndex = MONTHS.findIndex((month) => month.startsWith(monthName));
  const getRange = (year: number): DateRange => {
    const month = createMonthRange(year, monthIndex);
    const date = addCalendarDays(month.startDate, day - 1);
    return day > 0 && date <= month.endDate ? createDayRange(date) : month;
  };
  return findOccurrence(getRange, { qualifier, yearText, currentDate });
}

export const PERIOD_RULES: readonly PeriodRule[] = [
  createRule(`(?:today|tonight|this (?:morning|evening))${POSSESSIVE}`, ({ currentDate }) =>
    createDayRange(currentDate),
  ),

  createRule(`(?:yesterday|last night)${POSSESSIVE}`, ({ currentDate }) =>
    createDayRange(addCalendarDays(currentDate, -1)),
  ),

  createRule(
    `(this|last) (week|month|year)(?! of)${POSSESSIVE}`,
    ({ groups: [qualifier, unitName], currentDate }) => {
      const unit = unitName as PeriodUnit;
      return getEnclosingPeriod(addPeriods(currentDate, unit, qualifier === 'last' ? -1 : 0), unit);
    },
  ),

  createRule(`(?:past (?:${COUNT} )?|last ${COUNT} )${UNIT}s?`, ({ groups, currentDate }) => {
    const count = parseCount(groups[0] ?? groups[1]);
    if (count === 0) return null;
    const startDate = addCalendarDays(addPeriods(currentDate, groups[2] as PeriodUnit, -count), 1);
    return { startDate, endDate: currentDate };
  }),

  createRule(`${COUNT} ${UNIT}s? ago`, ({ groups: [count, unitName], currentDate }) => {
    const unit = unitName as PeriodUnit;
    return getEnclosingPeriod(addPeriods(currentDate, unit, -parseCount(count)), unit);
  }),

  createRule(
    `(?:this (?=past))?(last|past|this|on|since) (${WEEKDAYS.join('|')})${POSSESSIVE}`,
    ({ groups: [qualifier, name = ''], currentDate }) => {
      const latestDate =
        qualifier === 'last' || qualifier === 'past' ? addCalendarDays(currentDate, -1) : currentDate;
      const startDate = getLatestWeekday(latestDate, WEEKDAYS.indexOf(name));
      return { startDate, endDate: qualifier === 'since' ? currentDate : startDate };
    },
  ),

  // A number after a colon, or before one, belongs to a Scripture reference.
  createRule(`${QUALIFIER}(?:${DAY} of )?${MONTH}(?: ${DAY}(?![:\\d]))?${YEAR_SUFFIX}`, resolveMonth),

  createRule(
    `${QUALIFIER}(christmas|easter)(?: (day|eve|sunday))?${YEAR_SUFFIX}`,
    ({ groups, textBefore, textAfter, currentDate }) => {
      if (/\bfirst\s+$/.test(textBefore) || /^\s+story\b/.test(textAfter)) return null;
      const [qualifier, holiday, dayName, yearText] = groups;
      const getRange = (year: number): DateRange => {
        const date = holiday === 'easter' ? getEasterDate(year) : `${year}-12-25`;
        return createDayRange(addCalendarDays(date, dayName === 'eve' ? -1 : 0));
      };
      return findOccurrence(getRange, { qualifier, yearText, currentDate });
    },
  ),

  createRule(`(${YEAR})`, ({ groups: [year], textBefore, textAfter }) => {
    const isQuantity = /[:$£€]$/.test(textBefore) || QUANTITY_AFTER.test(textAfter);
    return isQuantity ? null : createYearRange(Number(year));
  }),
];
