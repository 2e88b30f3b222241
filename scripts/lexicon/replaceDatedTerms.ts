const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\bOrientals\b/g, 'people of the East'],
  [/\boriental\b/gi, 'Eastern'],
  [/\ba savage\b(?=\.| in\b)/g, 'a barbarian'],
  [/\ba cripple\b/g, 'a lame man'],
  [/\bheathenish\b/g, 'pagan'],
];

/** Rewords a dated term in a text that is worth keeping. `hasDatedTerm` selects the texts to drop. */
export function replaceDatedTerms(text: string): string {
  return REPLACEMENTS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}
