import type { ReferenceMatch } from '../../models/VerseRef';
import type { TextState } from './textEdits';

// Lets the preview stay through the space or full stop that follows a reference.
const TRAILING_PATTERN = /^[ .,;:)–-]{0,2}$/;

export function findMatchAtCaret(
  matches: ReferenceMatch[],
  { text, caretIndex }: TextState,
): ReferenceMatch | undefined {
  const match = matches.filter(({ startIndex }) => startIndex <= caretIndex).at(-1);
  return match && TRAILING_PATTERN.test(text.slice(match.endIndex, caretIndex)) ? match : undefined;
}
