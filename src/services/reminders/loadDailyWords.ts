import type { LexiconRepository } from '../../database/lexicon/createLexiconRepository';
import { getDailyContent } from '../../domain/daily/getDailyContent';
import type { CalendarDate } from '../../models/dates';
import type { WordSummary } from '../../models/Lexicon';

/** The Word of the day for each of `dates`, in one query. */
export async function loadDailyWords(
  lexicon: LexiconRepository,
  dates: readonly CalendarDate[],
): Promise<Map<CalendarDate, WordSummary>> {
  const words = await lexicon.getSummaries(dates.map((date) => getDailyContent(date).wordStrongId));
  return new Map(
    dates.map((date) => {
      const { wordStrongId } = getDailyContent(date);
      const word = words.find(({ strongId }) => strongId === wordStrongId);
      if (!word) throw new Error(`The lexicon has no entry ${wordStrongId}, the word of ${date}`);
      return [date, word];
    }),
  );
}
