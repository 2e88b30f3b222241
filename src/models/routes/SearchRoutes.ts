export type SearchRoutes = {
  JournalSearch: { query?: string; theme?: string } | undefined;
};
