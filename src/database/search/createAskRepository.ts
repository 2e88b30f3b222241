import { chooseSnippet, listMatchedWords } from '../../domain/search/snippets';
import { createKeywordTest, findMatchedRelatedWords } from '../../domain/search/themeMap';
import type { AskAnswer, Question } from '../../models/JournalSearch';
import { readAccessiblePrayers } from '../prayers/prayerAccess';
import type { RepositoryContext } from '../RepositoryContext';
import { type MarkedDocument, selectMarkedDocuments, toJournalResult } from './markedDocuments';
import { buildKeywordExpression, rankDocuments } from './rankDocuments';

export interface AskRepository {
  /** The ten best notes, prayers and reflections. A question with no keyword and no filter has none. */
  answerQuestion(question: Question): Promise<AskAnswer>;
}

const RESULT_LIMIT = 10;

function listMatches({ title, themes, lesson, answer, body }: MarkedDocument): string[] {
  return [title, themes, lesson, answer, body].flatMap(listMatchedWords);
}

export function createAskRepository(context: RepositoryContext): AskRepository {
  const { database } = context;

  return {
    answerQuestion: (question) =>
      readAccessiblePrayers(context, async (sources) => {
        const { keywords, filters } = question;
        if (keywords.length === 0 && !Object.values(filters).some(Boolean)) {
          return { results: [], relatedWords: [] };
        }
        const ranks = await rankDocuments(database, question, { sources, limit: RESULT_LIMIT });
        const documents = await selectMarkedDocuments(
          database,
          ranks.map(({ id }) => id),
          keywords.length > 0 ? [['search_stems', buildKeywordExpression(keywords)]] : [],
        );
        const getScore = ({ documentId }: MarkedDocument): number =>
          ranks.find(({ id }) => id === documentId)?.score ?? 0;
        documents.sort(
          (left, right) =>
            getScore(right) - getScore(left) || listMatches(right).length - listMatches(left).length,
        );

        const isKeyword = createKeywordTest(keywords);
        const results = documents.map((document) => {
          const { kind, lesson, answer, body } = document;
          const candidates = filters.kind === 'answer' ? [answer, body] : [lesson, body, answer];
          return toJournalResult(document, kind, chooseSnippet(candidates, isKeyword));
        });
        const matchedWords = documents.flatMap(listMatches);
        return { results, relatedWords: findMatchedRelatedWords(matchedWords, keywords) };
      }),
  };
}
