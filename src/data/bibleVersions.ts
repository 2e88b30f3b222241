import type { BibleVersion } from '../models/BibleVersion';

export const BIBLE_VERSION_NAMES: Record<BibleVersion, string> = {
  KJV: 'King James Version',
  WEB: 'World English Bible',
};

/** Copyrighted versions that the picker lists and the app does not ship. */
export const UNBUNDLED_VERSIONS = [
  { abbreviation: 'NIV', name: 'New International Version' },
  { abbreviation: 'ESV', name: 'English Standard Version' },
] as const;
