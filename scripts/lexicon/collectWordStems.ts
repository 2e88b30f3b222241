import { splitWords } from '../../src/domain/text/normalizeText';
import { isFunctionWord } from '../../src/domain/words/findKeyWord';

const STEM_LENGTH = 5;

/** Words of a lexicographer's own style, which say nothing about a meaning. */
const DEFINING_WORDS = new Set(
  `act anything especially extension figurative figuratively generally hence implication literal literally
   one other properly something specially specifically state thing used`.split(/\s+/),
);

/** The truncated content words of a definition, for comparing it with another. */
export function collectWordStems(definition: string): Set<string> {
  const contentWords = splitWords(definition).filter(
    (word) => !isFunctionWord(word) && !DEFINING_WORDS.has(word),
  );
  return new Set(contentWords.map((word) => word.replace(/s$/, '').slice(0, STEM_LENGTH)));
}
