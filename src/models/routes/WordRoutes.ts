import type { StrongId } from '../Lexicon';

export type WordRoutes = {
  Dictionary: undefined;
  DictionaryEntry: { headword: string };
  WordEntry: { strongId: StrongId };
  WordOccurrences: { strongId: StrongId };
};
