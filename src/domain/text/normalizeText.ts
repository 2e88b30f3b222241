/** The key under which folder names and themes are equal: trimmed, single-spaced, lower case. */
export function toNameKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** The lower-case words of `text`, without diacritics, apostrophes or punctuation. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  return foldedText.match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}

/** The trimmed, non-blank `names`, without those that repeat an earlier one in any letter case. */
export function getDistinctNames(names: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = toNameKey(name);
    if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, name.trim());
  }
  return [...namesByKey.values()];
}
