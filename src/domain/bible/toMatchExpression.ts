import type { QueryClause } from './parseBibleQuery';
import { POSSESSIVE_ENDING } from './tokenizeVerse';

/** A possessive's term implies the word before it, so a phrase that starts with both needs only the former. */
function omitImpliedTerm(terms: string[]): string[] {
  return terms[1] === terms[0] + POSSESSIVE_ENDING ? terms.slice(1) : terms;
}

/** An FTS5 query. Terms hold only letters, digits and apostrophes, so quoting them leaves no FTS5 syntax. */
export function toMatchExpression(clauses: QueryClause[]): string {
  return clauses
    .map(({ alternatives, isPrefix }) =>
      alternatives.map((terms) => `"${omitImpliedTerm(terms).join(' ')}"${isPrefix ? '*' : ''}`).join(' OR '),
    )
    .map((clause) => `(${clause})`)
    .join(' AND ');
}

/** The index term that `clauses` consist of, when they are one whole word. */
export function findSoleTerm([clause, ...otherClauses]: QueryClause[]): string | undefined {
  if (!clause || clause.isPrefix || otherClauses.length > 0) return undefined;
  const terms = clause.alternatives.flatMap(omitImpliedTerm);
  return terms.length === 1 ? terms[0] : undefined;
}
