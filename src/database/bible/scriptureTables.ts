import type { BibleVersion } from '../../models/BibleVersion';

/** The tables of scripture.db. `index` is an FTS5 table, and `terms` holds its document frequencies. */
export const SCRIPTURE_TABLES: Record<BibleVersion, { verses: string; index: string; terms: string }> = {
  KJV: { verses: 'kjv_verses', index: 'kjv_search', terms: 'kjv_terms' },
  WEB: { verses: 'web_verses', index: 'web_search', terms: 'web_terms' },
};
