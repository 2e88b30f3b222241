import type { RepositoryContext } from '../../src/database/RepositoryContext';
import { createAskRepository } from '../../src/database/search/createAskRepository';
import { createFilterRepository } from '../../src/database/search/createFilterRepository';
import { toCalendarDate } from '../../src/domain/dates/calendarDates';
import { parseQuestion } from '../../src/domain/search/parseQuestion';
import type { AskAnswer } from '../../src/models/JournalSearch';

export interface LabelledQuestion {
  question: string;
  /** Any one of them counts as the expected item. */
  expectedTitles: string[];
}

/** Answers `text` as the search screen does. */
export async function askJournal(context: RepositoryContext, text: string): Promise<AskAnswer> {
  const speakers = await createFilterRepository(context).listSpeakers();
  const question = parseQuestion(text, { currentDate: toCalendarDate(context.clock.getNow()), speakers });
  return createAskRepository(context).answerQuestion(question);
}

export async function listAskTitles(context: RepositoryContext, text: string): Promise<string[]> {
  return (await askJournal(context, text)).results.map(({ title }) => title.text);
}

/** The questions whose expected item is not among the first three titles of `listTitles`. */
export async function findMissedQuestions(
  questions: readonly LabelledQuestion[],
  listTitles: (question: string) => Promise<string[]>,
): Promise<string[]> {
  const missedQuestions: string[] = [];
  for (const { question, expectedTitles } of questions) {
    const topTitles = (await listTitles(question)).slice(0, 3);
    if (!topTitles.some((title) => expectedTitles.includes(title))) missedQuestions.push(question);
  }
  return missedQuestions;
}
