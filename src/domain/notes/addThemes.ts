import { toNameKey } from '../text/normalizeText';

export const MAX_THEME_LENGTH = 60;

/** Appends the trimmed, non-blank `addedThemes` that are not yet present in any letter case. */
export function addThemes(themes: readonly string[], addedThemes: readonly string[]): string[] {
  const themesByKey = new Map<string, string>();
  for (const theme of [...themes, ...addedThemes]) {
    const key = toNameKey(theme);
    if (key !== '' && !themesByKey.has(key)) themesByKey.set(key, theme.trim());
  }
  return [...themesByKey.values()];
}
