import type { PrayerContent } from '../../models/Prayer';

const DERIVED_TITLE_WORD_COUNT = 6;
const MAX_DERIVED_TITLE_LENGTH = 60;

/** The typed title, or else the first words of the body. Empty when both are blank. */
export function getPrayerTitle({ title, body }: Pick<PrayerContent, 'title' | 'body'>): string {
  if (title.trim() !== '') return title.trim();
  const [firstLine = ''] = body.trim().split('\n', 1);
  const words = firstLine.trim().split(/\s+/);
  const leadingWords = words.slice(0, DERIVED_TITLE_WORD_COUNT).join(' ');
  const derivedTitle = [...leadingWords].slice(0, MAX_DERIVED_TITLE_LENGTH).join('');
  return derivedTitle === words.join(' ') ? derivedTitle : `${derivedTitle.replace(/[,;:.]$/, '')}…`;
}
