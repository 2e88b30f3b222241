const DATED_TERM_PATTERN =
  /\b(negro\w*|nigger\w*|mulatto\w*|savages|uncivilized|half-breed|hottentot\w*|gyps(y|ies)|squaw\w*|cool(y|ie)s?|chinam[ae]n|blackamoor|mohammedan\w*|mahometan\w*|papist\w*|popish|romish|idiots?|imbecile|(american|red) indians?|indian warriors|(black|white|colored|african|inferior|lower) races?|inhabitants of, black)\b/i;

/** Whether `text` has a term for a race, a religion or a disability that is now offensive. */
export function hasDatedTerm(text: string): boolean {
  return DATED_TERM_PATTERN.test(text);
}
