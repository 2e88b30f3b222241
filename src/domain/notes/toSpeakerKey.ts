import { splitWords } from '../text/normalizeText';

const HONORIFICS = new Set(
  `the pastor ps pr pst rev revd reverend dr doctor fr father bishop archbishop canon elder deacon
   minister brother br bro sister sr sis mr mrs ms miss prof professor apostle evangelist`.split(/\s+/),
);

/** The key under which speakers are equal, ignoring case, punctuation and leading honorifics. */
export function toSpeakerKey(speaker: string): string {
  const words = splitWords(speaker);
  const nameIndex = words.findIndex((word) => !HONORIFICS.has(word));
  return words.slice(Math.max(nameIndex, 0)).join('');
}
