export const BIBLE_VERSIONS = ['KJV', 'WEB'] as const;

export type BibleVersion = (typeof BIBLE_VERSIONS)[number];
