const FUNCTION_WORDS = new Set(
  `a about after against all also am among an and any are art as at be because been before being both but by
   can canst could did didst do does dost doth even for from had hadst has hast hath have having he her him
   himself his how i if in into is it its let may mayest me might mine must my myself neither no nor not now
   o of on or our ourselves own s shall shalt she should shouldest so than that the thee their them themselves
   then there thereof therefore these they thine this those thou though through thus thy thyself till to
   until unto upon us was wast we were wert what when where wherefore which while who whom whose why will
   wilt with would wouldest ye yet you your yourselves`.split(/\s+/),
);

/** Words that carry a phrase's meaning only when it has no other: "went out", "good things". */
const WEAK_WORDS = new Set(
  `again aside away back down forth great made make maketh man men more most off one ones out over thing
   things together up very`.split(/\s+/),
);

export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word.toLowerCase());
}

export function splitPhrase(phrase: string): string[] {
  return phrase.match(/\p{L}+(?:[-–’]\p{L}+)*/gu) ?? [];
}

/** The word that carries the meaning of a KJV phrase, or `null` when it has function words only. */
export function findKeyWord(phrase: string): string | null {
  const contentWords = splitPhrase(phrase).filter((word) => !isFunctionWord(word));
  const strongWords = contentWords.filter((word) => !WEAK_WORDS.has(word.toLowerCase()));
  return strongWords.at(-1) ?? contentWords[0] ?? null;
}
