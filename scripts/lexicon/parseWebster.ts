import { toLookupKey } from '../../src/domain/dictionary/toLookupKey';
import { parseWebsterSenses, type WebsterSense } from './parseWebsterSenses';

/** One of the homographs that Webster's prints under the same headword. */
export interface WebsterArticle {
  partOfSpeech: string;
  isPlural: boolean;
  isObsolete: boolean;
  /** The lookup key of the word that this one is an inflection of: `speak` for "spake". */
  inflectionOf: string | null;
  /** The lookup key of the article's only content, a cross-reference: `showbread` for "shewbread". */
  redirectTo: string | null;
  senses: WebsterSense[];
}

const HEADWORD_PATTERN = /^(-?[A-Z][A-Z ;'-]*)\n(?=\S)/m;
const INFLECTION_PATTERN =
  /\b(?:imp|p\. ?pr?|pl|pers?|pres|pret|preterit|participle|sing|superl|compar)\b[^;]{0,30}?\b(?:of|from) (?:the verb )?([A-Z][a-z]+)/;
const INFLECTION_NOTE_PATTERN =
  /^(?:of [A-Z]|(?:\S+ ){0,4}(?:imp|p\. ?p|pl|pers?|pret|superl|compar)\.|f [A-Z]|pl of|The past\b)/;
const REDIRECT_PATTERN =
  /^(?:See|Same as|The same as|(?:An? )?(?:[Oo]ld|[Oo]bsolete|[Vv]ariant) (?:\w+ )?of) ([A-Z][a-z-]+)\b/;

const PARTS_OF_SPEECH: Record<string, string> = {
  n: 'noun',
  v: 'verb',
  a: 'adjective',
  adv: 'adverb',
  prep: 'preposition',
  conj: 'conjunction',
  pron: 'pronoun',
  interj: 'interjection',
};

function parseArticle(body: string): WebsterArticle {
  const [header = '', ...paragraphs] = body.split(/\n\n+/);
  const grammar = header.replace(/\n/g, ' ').split(/Etym:|\[/)[0] ?? '';
  const abbreviation = /[ ,](n|v|a|adv|prep|conj|pron|interj)\./.exec(grammar)?.[1] ?? '';
  const partOfSpeech = PARTS_OF_SPEECH[abbreviation] ?? '';
  const opening = (paragraphs[0] ?? '').replace(/^Defn: /, '').replace(/\n/g, ' ');
  const isInflectionNote = INFLECTION_NOTE_PATTERN.test(opening);
  const inflectionOf = INFLECTION_PATTERN.exec(isInflectionNote ? `${grammar} ${opening}` : grammar)?.[1];
  const redirectTo = REDIRECT_PATTERN.exec(opening)?.[1];
  return {
    partOfSpeech,
    isPlural: /n\. ?pl\./.test(grammar),
    inflectionOf: inflectionOf ? toLookupKey(inflectionOf) : null,
    isObsolete: /\b[Oo]bs\b/.test(`${grammar} ${opening}`),
    redirectTo: redirectTo ? toLookupKey(redirectTo) : null,
    senses:
      inflectionOf || isInflectionNote || /\b(prefix|suffix)\b/.test(opening.slice(0, 30))
        ? []
        : parseWebsterSenses(header, paragraphs, partOfSpeech),
  };
}

/** Returns a lookup of the articles under a lookup key. Each is parsed on first use. */
export function parseWebster(sourceText: string): (key: string) => WebsterArticle[] {
  const text = sourceText.replace(/\r/g, '');
  const [, ...parts] = text
    .slice(text.indexOf('\nA\n'), text.lastIndexOf('End of Project'))
    .split(HEADWORD_PATTERN);
  const sourcesByKey = new Map<string, [headword: string, body: string][]>();
  for (let index = 0; index < parts.length; index += 2) {
    const spellings = (parts[index] ?? '').toLowerCase().split(/; */);
    // A leading or trailing hyphen marks an affix.
    const headwords = spellings.filter((spelling) => !/^-|-$|'/.test(spelling));
    for (const [key, headword] of new Map(headwords.map((word) => [toLookupKey(word), word]))) {
      sourcesByKey.set(key, [...(sourcesByKey.get(key) ?? []), [headword, parts[index + 1] ?? '']]);
    }
  }

  const articlesByKey = new Map<string, WebsterArticle[]>();
  return (key) => {
    const sources = sourcesByKey.get(key) ?? [];
    // "re-turn" has the key of "return", and is another word.
    const solidSources = sources.filter(([headword]) => !headword.includes('-'));
    const articles =
      articlesByKey.get(key) ??
      (solidSources.length > 0 ? solidSources : sources).map(([, body]) => parseArticle(body));
    articlesByKey.set(key, articles);
    return articles;
  };
}
