import type { SearchQuery } from '../../domain/search/parseSearchQuery';
import { chooseSnippet } from '../../domain/search/snippets';
import type {
  JournalFilters,
  JournalKind,
  JournalResult,
  Page,
  ResultGroup,
} from '../../models/JournalSearch';
import { readAccessiblePrayers } from '../prayers/prayerAccess';
import type { RepositoryContext } from '../RepositoryContext';
import { type MarkedDocument, selectMarkedDocuments, toJournalResult } from './markedDocuments';
import { JOURNAL_KINDS, selectGroupPages } from './selectGroupPages';
import { listAnyTermExpressions } from './termConditions';

export interface JournalSearch {
  query: SearchQuery;
  filters: JournalFilters;
}

export interface SearchRepository {
  /** The first results of each kind that has any. */
  searchGroups(search: JournalSearch, limit: number): Promise<ResultGroup<JournalResult>[]>;
  searchKind(search: JournalSearch, kind: JournalKind, page: Page): Promise<ResultGroup<JournalResult>>;
}

function toGroupResult(document: MarkedDocument, kind: JournalKind): JournalResult {
  const mainText = document.body.text === '' ? document.lesson : document.body;
  const text = kind === 'lesson' || kind === 'answer' ? document[kind] : mainText;
  return toJournalResult(document, kind, chooseSnippet([text]));
}

export function createSearchRepository(context: RepositoryContext): SearchRepository {
  const { database } = context;

  function readGroups(
    search: JournalSearch,
    kinds: JournalKind[],
    page: Page,
  ): Promise<ResultGroup<JournalResult>[]> {
    return readAccessiblePrayers(context, async (sources) => {
      const groupPages = await selectGroupPages(database, search, { kinds, page, sources });
      // One call for all groups: marking repeats the full-text query, which is slow for a short prefix.
      const documents = await selectMarkedDocuments(
        database,
        [...new Set(groupPages.flatMap(({ documentIds }) => documentIds))],
        listAnyTermExpressions(search.query),
      );
      return groupPages.map(({ kind, totalCount, documentIds }) => ({
        kind,
        totalCount,
        results: documentIds
          .flatMap((id) => documents.filter(({ documentId }) => documentId === id))
          .map((document) => toGroupResult(document, kind)),
      }));
    });
  }

  return {
    searchGroups: (search, limit) => readGroups(search, JOURNAL_KINDS, { limit, offset: 0 }),

    async searchKind(search, kind, page) {
      const [group] = await readGroups(search, [kind], page);
      return group ?? { kind, totalCount: 0, results: [] };
    },
  };
}
