/** Whitespace within a line. Bounded, so that a long run of spaces cannot cause quadratic backtracking. */
export const SPACE = '[ \\t\\u00a0\\u2009\\u202f]{0,4}';

export const VERSE_WORD = `(?:verses?|vss?|vv|ver|v)\\.?${SPACE}`;

/** Runs the sticky `pattern` at `index`. */
export function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}
