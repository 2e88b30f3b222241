const QUESTION_PATTERNS = [
  /.\?$/,
  /^(?:(?:what|when|where|who|how)s?|which|why|did|have|has|is|was|were|can|should|show|find|any|anything)\b\S* \S+ \S/,
  /\b(?:notes?|sermons?|messages?|prayers?|lessons?|reflections?) (?:on|about|from|by|for|in|where) \S/,
  /\b(?:(?:this|last|past) (?:\w+ )?(?:week|month|year|sunday)|past \d+ day|(?:in|since) (?:19|20)\d\d)/,
  /^(?:something|stuff|that one|the one) (?:on|about) \S/,
  /answered prayers?\b/,
];

/** Whether `query` reads as a question for Ask rather than as words to search for. */
export function isQuestion(query: string): boolean {
  const text = query.trim().replace(/\s+/g, ' ').toLowerCase();
  return QUESTION_PATTERNS.some((pattern) => pattern.test(text));
}
