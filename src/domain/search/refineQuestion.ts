import type { JournalFilters, Question } from '../../models/JournalSearch';

/** A part of an understood question that the user can remove. */
export type QuestionPart = `filter:${keyof JournalFilters}` | `keyword:${string}` | `theme:${string}`;

/** `question` without `removedParts`, and with `chosenFilters` in place of its own. */
export function refineQuestion(
  question: Question,
  removedParts: readonly QuestionPart[],
  chosenFilters: JournalFilters,
): Question {
  const isKept = (part: string): boolean => !removedParts.some((removedPart) => removedPart === part);
  const keptFilters = Object.entries(question.filters).filter(([name]) => isKept(`filter:${name}`));
  return {
    filters: { ...Object.fromEntries(keptFilters), ...chosenFilters },
    keywords: question.keywords
      .filter(({ text }) => isKept(`keyword:${text}`))
      .map(({ text, themeNames }) => ({
        text,
        themeNames: themeNames.filter((name) => isKept(`theme:${name}`)),
      })),
  };
}
