import {
  type VerseSearch,
  type ScriptureRepository,
  SEARCH_PAGE_SIZE,
} from '../database/bible/createScriptureRepository';
import type { RepositoryContext } from '../database/RepositoryContext';
import { createFilterRepository } from '../database/search/createFilterRepository';
import { createSearchRepository, type JournalSearch } from '../database/search/createSearchRepository';
import { findQueryMatches } from '../domain/bible/findQueryMatches';
import { parseBibleQuery } from '../domain/bible/parseBibleQuery';
import { describeScope } from '../domain/bible/searchScopes';
import { toVerseId } from '../domain/bible/verseIds';
import { parseReferenceField } from '../domain/references/parseReferenceField';
import { createVerseRef } from '../domain/references/verseRefs';
import { parseSearchQuery, toBibleQueryText } from '../domain/search/parseSearchQuery';
import type { VerseMatch } from '../models/BibleVerse';
import type { BibleVersion } from '../models/BibleVersion';
import type { JournalFilters, Page, ResultGroup, ResultKind, VerseResult } from '../models/JournalSearch';
import type { VerseRef } from '../models/VerseRef';

export interface SearchRequest {
  text: string;
  filters: JournalFilters;
  version: BibleVersion;
}

export interface SearchService {
  /** The first results of each kind that has any. */
  searchEverything(request: SearchRequest): Promise<ResultGroup[]>;
  searchKind(request: SearchRequest, kind: Exclude<ResultKind, 'verse'>, page: Page): Promise<ResultGroup>;
}

const GROUP_PREVIEW_COUNT = 3;

/** A query that is a reference filters by that passage and has no words. */
function toSearches({ text, filters, version }: SearchRequest): {
  journal: JournalSearch;
  bible: VerseSearch;
} {
  const passage = parseReferenceField(text);
  const words = passage.length > 0 ? '' : text;
  return {
    journal: {
      query: parseSearchQuery(words),
      filters: passage.length > 0 ? { ...filters, passage } : filters,
    },
    bible: {
      version,
      clauses: parseBibleQuery(toBibleQueryText(words)),
      books: describeScope(filters.book ?? 'bible').books,
    },
  };
}

function toVerseResult(kind: VerseResult['kind'], verse: VerseMatch, search: VerseSearch): VerseResult {
  const { version, text } = verse;
  return {
    kind,
    version,
    text,
    ref: createVerseRef(verse, verse.verse),
    spans: findQueryMatches(verse, search.clauses),
  };
}

export function createSearchService(
  context: RepositoryContext,
  scripture: ScriptureRepository,
): SearchService {
  const journal = createSearchRepository(context);

  /** The members of `refs`, which are in canonical order, whose text matches. */
  async function filterByText(refs: VerseRef[], search: VerseSearch): Promise<VerseRef[]> {
    if (refs.length === 0 || search.clauses.length === 0) return [];
    const verses = await scripture.searchAmongVerses(search, refs);
    const matchedRefs = verses.map((verse) => createVerseRef(verse, verse.verse));
    const lastVerse = verses[SEARCH_PAGE_SIZE - 1];
    if (!lastVerse) return matchedRefs;
    const laterRefs = refs.filter(
      (ref) => toVerseId(ref, ref.verseStart) > toVerseId(lastVerse, lastVerse.verse),
    );
    return [...matchedRefs, ...(await filterByText(laterRefs, search))];
  }

  async function searchHighlights(request: SearchRequest, { limit, offset }: Page): Promise<ResultGroup> {
    const {
      journal: { query, filters },
      bible,
    } = toSearches(request);
    const highlightRefs = await createFilterRepository(context).filterHighlights(filters);
    const hasWords = query.phrases.length > 0 || query.prefix !== null;
    const refs = hasWords ? await filterByText(highlightRefs, bible) : highlightRefs;
    const verses =
      refs.length > 0 ? await scripture.getVerses(bible.version, refs.slice(offset, offset + limit)) : [];
    const results = verses.map((verse) => toVerseResult('highlight', verse, bible));
    return { kind: 'highlight', totalCount: refs.length, results };
  }

  /** Of the filters, only the book applies to Bible text. Any other leaves it out. */
  async function searchBible(request: SearchRequest): Promise<ResultGroup> {
    const { speakers, theme, dates } = request.filters;
    if (speakers || theme || dates) return { kind: 'verse', totalCount: 0, results: [] };
    const { bible } = toSearches(request);
    const { matchCount, results: verses } = await scripture.searchWithCount(bible);
    const results = verses.slice(0, GROUP_PREVIEW_COUNT).map((verse) => toVerseResult('verse', verse, bible));
    return { kind: 'verse', totalCount: matchCount, results };
  }

  return {
    async searchEverything(request) {
      const verseGroups = [
        await searchHighlights(request, { limit: GROUP_PREVIEW_COUNT, offset: 0 }),
        await searchBible(request),
      ];
      // Last, so that nothing is awaited after its check of the private lock.
      const journalGroups = await journal.searchGroups(toSearches(request).journal, GROUP_PREVIEW_COUNT);
      return [...journalGroups, ...verseGroups.filter(({ totalCount }) => totalCount > 0)];
    },

    searchKind: (request, kind, page) =>
      kind === 'highlight'
        ? searchHighlights(request, page)
        : journal.searchKind(toSearches(request).journal, kind, page),
  };
}
