import type { SearchQuery } from '../../domain/search/parseSearchQuery';
import type { IndexTable } from './markedDocuments';
import type { QueryParams } from './QueryParams';

function selectIds([table, expression]: [IndexTable, string], params: QueryParams, columns?: string): string {
  return `SELECT rowid FROM ${table}(${params.bindValue(columns ? `{${columns}}: (${expression})` : expression)})`;
}

/** The full-text queries that together match any term. Empty for a query without words. */
export function listAnyTermExpressions({ phrases, prefix }: SearchQuery): [IndexTable, string][] {
  const stemExpression = [...phrases, ...(prefix ? [prefix] : [])].map((term) => `"${term}"`).join(' OR ');
  if (stemExpression === '') return [];
  const stemSearch: [IndexTable, string] = ['search_stems', stemExpression];
  return prefix ? [stemSearch, ['search_words', `"${prefix}"*`]] : [stemSearch];
}

/** True for a `document` with any term in `columns`, and for every document when `query` has no words. */
export function buildAnyTermCondition(query: SearchQuery, params: QueryParams, columns?: string): string {
  const selects = listAnyTermExpressions(query).map((expression) => selectIds(expression, params, columns));
  return selects.length > 0 ? `document.id IN (${selects.join(' UNION ALL ')})` : 'TRUE';
}

/** True for a `document` with every term in `columns`, which are all of the index's by default. */
export function buildAllTermsCondition(
  { phrases, prefix }: SearchQuery,
  params: QueryParams,
  columns?: string,
): string {
  const prefixCondition = buildAnyTermCondition({ phrases: [], prefix }, params, columns);
  if (phrases.length === 0) return prefixCondition;
  const expression = phrases.map((phrase) => `"${phrase}"`).join(' AND ');
  return `${prefixCondition} AND document.id IN (${selectIds(['search_stems', expression], params, columns)})`;
}
