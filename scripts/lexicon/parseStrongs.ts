import type { LexiconEntry, StrongId, WordClass } from '../../src/models/Lexicon';
import { replaceDatedTerms } from './replaceDatedTerms';

export interface StrongsEntry extends Omit<LexiconEntry, 'gloss' | 'renderings' | 'verseCount'> {
  /** Strong's own list of the KJV's translations. */
  kjvUsage: string;
}

const REFERENCE_PATTERN = /\{\{([GH]\d+)\}\}/g;
const ORIGIN_PATTERN =
  /\b(from|origin|primary|derivat|affinity|akin|compare|form of|case of|feminine|neuter|masculine|plural|participle|imperative|infinitive|comparative|superlative|contracted|the same as|person)/i;

const ABBREVIATIONS: readonly (readonly [RegExp, string])[] = [
  [/\bi\. ?e\.?,?/g, 'that is,'],
  [/\be\. ?g\.?,?/g, 'for example,'],
  [/\bsubject\./g, 'subjectively'],
  [/\binterj\./g, 'interjection'],
  [/\bfig\./g, 'figuratively'],
  [/\blit\./g, 'literally'],
  [/\badv\./g, 'adverb'],
];

function getAttribute(tag: string, name: string): string {
  return (new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? '').normalize('NFC');
}

function getContent(xml: string, openingTag: string, name: string): string {
  return new RegExp(`<${openingTag}>(.*?)</${name}>`, 's').exec(xml)?.[1] ?? '';
}

/** Plain text in which a reference to another entry is `{{G25}}`. */
function stripMarkup(xml: string): string {
  const text = xml
    .replace(/[{}]|\[(idiom|phrase)\]|:--/g, '')
    .replace(/<strongsref language="(.)\w+" strongs="0*(\d+)"\/>/g, '{{$1$2}}')
    .replace(/<w [^>]*src="0*(\d+)"[^>]*>/g, '{{H$1}}')
    .replace(/<w [^>]*>/g, (tag) => getAttribute(tag, 'xlit'))
    .replace(/<greek [^>]*>/g, (tag) => getAttribute(tag, 'translit'))
    .replace(/<\/hi><hi>/g, ' ')
    .replace(/<[^>]*>/g, '')
    .replace(/&amp;/g, '&')
    .replace(/"([^"]*)"/g, '“$1”')
    .replace(/'/g, '’')
    .replace(/\s+/g, ' ')
    .replace(/ ([,;.)])/g, '$1');
  return ABBREVIATIONS.reduce((result, [pattern, expansion]) => result.replace(pattern, expansion), text)
    .normalize('NFC')
    .trim();
}

/** The Greek file often puts the first meanings in the derivation element: G2316 has "a deity" there. */
function splitDerivation(derivationText: string): { derivation: string; meaning: string } {
  const clauses = derivationText.split(/;(?![^(]*\))/).map((clause) => clause.trim());
  const meaningIndex = clauses.findIndex(
    (clause, index) => index > 0 && !ORIGIN_PATTERN.test(clause.replace(/\(.*?\)/g, '').slice(0, 40)),
  );
  const splitIndex = meaningIndex === -1 ? clauses.length : meaningIndex;
  return {
    derivation: clauses.slice(0, splitIndex).join('; '),
    meaning: clauses.slice(splitIndex).join('; '),
  };
}

function classifyGreekWord(lemma: string, derivation: string, definition: string): WordClass {
  if (/^\p{Lu}/u.test(lemma)) return 'name';
  return /(ω|ῶ|μαι|μι|μί)$/.test(lemma) && /\bto\b/.test(definition) && !/adverb/.test(derivation)
    ? 'verb'
    : 'other';
}

function parseGreekEntries(xml: string): Omit<StrongsEntry, 'rootIds'>[] {
  return [...xml.matchAll(/<entry strongs="0*(\d+)">(.*?)<\/entry>/gs)].flatMap(([, number, body = '']) => {
    const wordTag = /<greek [^>]*>/.exec(body)?.[0];
    if (!wordTag) return [];
    const lemma = getAttribute(wordTag, 'unicode');
    const { derivation, meaning } = splitDerivation(
      stripMarkup(getContent(body, 'strongs_derivation', 'strongs_derivation')),
    );
    const definition =
      `${meaning.trim()} ${stripMarkup(getContent(body, 'strongs_def', 'strongs_def'))}`.trim();
    return {
      strongId: `G${number}`,
      language: 'Greek' as const,
      lemma,
      translit: getAttribute(wordTag, 'translit'),
      pronunciation: getAttribute(/<pronunciation [^>]*>/.exec(body)?.[0] ?? '', 'strongs'),
      wordClass: classifyGreekWord(lemma, derivation, definition),
      derivation,
      definition,
      kjvUsage: stripMarkup(getContent(body, 'kjv_def', 'kjv_def')),
    };
  });
}

function classifyHebrewWord(morphology: string, translit: string): WordClass {
  if (morphology.startsWith('n-pr') || /^[ʼʻ]?\p{Lu}/u.test(translit)) return 'name';
  return morphology.split(' ').includes('v') ? 'verb' : 'other';
}

/** Reads neither the `gloss` attribute nor the `list` element, which are not in the public domain. */
function parseHebrewEntries(xml: string): Omit<StrongsEntry, 'rootIds'>[] {
  const entriesXml = xml.replace(/<note type="x-typo">.*?<\/note>/gs, '');
  return [...entriesXml.matchAll(/<div type="entry" n="(\d+)">(.*?)<\/div>/gs)].map(
    ([, number, body = '']) => {
      const wordTag = /<w [^>]*>/.exec(body)?.[0] ?? '';
      const getNote = (type: string): string => stripMarkup(getContent(body, `note type="${type}"`, 'note'));
      const translit = getAttribute(wordTag, 'xlit');
      return {
        strongId: `H${number}`,
        language: getAttribute(wordTag, 'xml:lang') === 'arc' ? 'Aramaic' : 'Hebrew',
        lemma: getAttribute(wordTag, 'lemma'),
        translit,
        pronunciation: getAttribute(wordTag, 'POS'),
        wordClass: classifyHebrewWord(getAttribute(wordTag, 'morph'), translit),
        derivation: getNote('exegesis').replace(/^\(Aramaic\) /, ''),
        definition: getNote('explanation'),
        kjvUsage: getNote('translation'),
      };
    },
  );
}

function toSentence(text: string): string {
  const trimmedText = replaceDatedTerms(text).replace(/^[\s;,.:]+|[\s;,.:]+$/g, '');
  if (trimmedText === '') return '';
  return (
    trimmedText.replace(/\p{L}/u, (letter) => letter.toUpperCase()) + (/[!?]$/.test(trimmedText) ? '' : '.')
  );
}

/** Both dictionaries, with references to other entries replaced by their transliterations. */
export function parseStrongs(greekXml: string, hebrewXml: string): StrongsEntry[] {
  const entries = [...parseGreekEntries(greekXml), ...parseHebrewEntries(hebrewXml)];
  const translitById = new Map<StrongId, string>(entries.map((entry) => [entry.strongId, entry.translit]));
  const resolveReferences = (text: string): string =>
    text.replace(REFERENCE_PATTERN, (_, strongId: StrongId) => translitById.get(strongId) ?? strongId);

  return entries.map((entry) => {
    const referencedIds = [...entry.derivation.matchAll(REFERENCE_PATTERN)].map(
      ([, strongId = '']) => strongId,
    );
    const kjvUsage = resolveReferences(entry.kjvUsage).replace(/\bX |\+ ?/g, '');
    return {
      ...entry,
      derivation: toSentence(resolveReferences(entry.derivation)),
      definition: toSentence(resolveReferences(entry.definition)) || toSentence(kjvUsage),
      rootIds: [...new Set(referencedIds)].filter((id) => id !== entry.strongId && translitById.has(id)),
      kjvUsage,
    };
  });
}
