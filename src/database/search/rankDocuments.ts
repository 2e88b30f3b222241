import type { SqlExecutor } from '../../device/SqlDatabase';
import { listRelatedWords, listSynonyms } from '../../domain/search/themeMap';
import type { Keyword, Question } from '../../models/JournalSearch';
import type { PrayerSources } from '../prayers/prayerAccess';
import { buildFilterCondition, buildLockedCondition, buildPassageRank, SHOWN_DATE } from './filterConditions';
import { QueryParams } from './QueryParams';

interface RankedDocument {
  id: number;
  score: number;
}

/** Below 1/2, so that a synonym in a title still scores less than the exact word in a body. */
const HEADING_BONUS = 0.45;
const PASSAGE_BONUS = 1;

function toAnyPhraseExpression(phrases: string[]): string {
  return phrases.map((phrase) => `"${phrase}"`).join(' OR ');
}

/** Matches any keyword and any word related to one. */
export function buildKeywordExpression(keywords: Keyword[]): string {
  return toAnyPhraseExpression([
    ...new Set(keywords.flatMap((keyword) => [keyword.text, ...listRelatedWords(keyword)])),
  ]);
}

/**
 * Each expression's inverse document frequency among the accessible documents. FTS5's bm25() counts the
 * whole index, so with it a locked private prayer would change the order of other results.
 */
async function selectWeights(
  executor: SqlExecutor,
  expressions: string[],
  sources: PrayerSources,
): Promise<{ expression: string; weight: number }[]> {
  if (expressions.length === 0) return [];
  const rows = await executor.getAll<{ expression: string; matchCount: number; documentCount: number }>(
    `WITH locked AS MATERIALIZED (
       SELECT id FROM search_documents AS document WHERE ${buildLockedCondition(sources)}
     )
     SELECT value AS expression,
       (SELECT count(*) FROM search_stems(value) WHERE +rowid NOT IN locked) AS matchCount,
       (SELECT count(*) FROM search_documents) - (SELECT count(*) FROM locked) AS documentCount
     FROM json_each(?)`,
    [JSON.stringify(expressions)],
  );
  return rows
    .filter(({ matchCount }) => matchCount > 0)
    .map(({ expression, matchCount, documentCount }) => ({
      expression,
      weight: Math.log(1 + documentCount / matchCount),
    }));
}

/** The best `limit` documents, the newest first among equals. */
export async function rankDocuments(
  executor: SqlExecutor,
  { keywords, filters }: Question,
  { sources, limit }: { sources: PrayerSources; limit: number },
): Promise<RankedDocument[]> {
  // An exact match satisfies all of a keyword's expressions, a synonym two, and any other related word one.
  const expressions = keywords.flatMap((keyword) => [
    toAnyPhraseExpression([keyword.text]),
    toAnyPhraseExpression([...new Set([keyword.text, ...listSynonyms(keyword)])]),
    buildKeywordExpression([keyword]),
  ]);
  const weights = await selectWeights(executor, [...new Set(expressions)], sources);

  const params = new QueryParams();
  const buildMatch = (expression: string): string =>
    `(document.id IN (SELECT rowid FROM search_stems(${params.bindValue(expression)})))`;
  const scoreTerms = weights.map(({ expression, weight }) => {
    const totalWeight = weight * expressions.filter((other) => other === expression).length;
    const headingMatch = buildMatch(`{title themes lesson}: (${expression})`);
    return `${params.bindValue(totalWeight)} * (${buildMatch(expression)} + ${HEADING_BONUS} * ${headingMatch})`;
  });
  scoreTerms.push(`${PASSAGE_BONUS} * (${buildPassageRank(filters, { sources, params })})`);

  const candidates =
    keywords.length === 0
      ? 'search_documents AS document'
      : `search_stems(${params.bindValue(buildKeywordExpression(keywords))}) AS hit
         CROSS JOIN search_documents AS document ON document.id = hit.rowid`;
  return executor.getAll(
    `SELECT document.id, ${scoreTerms.join(' + ')} AS score
     FROM ${candidates}
     WHERE ${buildFilterCondition(filters, { sources, params })}
     ORDER BY score DESC, ${SHOWN_DATE} DESC, document.id DESC
     LIMIT ${params.bindValue(limit)}`,
    params.values,
  );
}
