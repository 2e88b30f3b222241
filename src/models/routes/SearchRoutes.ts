export type SearchRoutes = {
  /** Without `mode`, the query's wording decides between Search and Ask. */
  JournalSearch: { query?: string; theme?: string; mode?: 'ask' } | undefined;
};
