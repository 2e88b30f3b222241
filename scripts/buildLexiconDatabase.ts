import { readFileSync } from 'node:fs';
import path from 'node:path';

import { toVerseId } from '../src/domain/bible/verseIds';
import { listBaseForms } from '../src/domain/dictionary/listBaseForms';
import { toLookupKey } from '../src/domain/dictionary/toLookupKey';
import type { StrongId, TaggedPhrase } from '../src/models/Lexicon';
import { buildDictionary, type Dictionary } from './lexicon/buildDictionary';
import { buildLexiconEntries } from './lexicon/buildLexiconEntries';
import { collectKjvWords, type KjvWord } from './lexicon/collectKjvWords';
import { createTypoCorrector } from './lexicon/createTypoCorrector';
import { createWordResolver } from './lexicon/createWordResolver';
import { parseNave } from './lexicon/parseNave';
import { parseStrongs } from './lexicon/parseStrongs';
import { parseWebster } from './lexicon/parseWebster';
import { replaceDatedTerms } from './lexicon/replaceDatedTerms';
import { writeLexiconDatabase } from './lexicon/writeLexiconDatabase';
import { readKjvVerses } from './scripture/readKjvVerses';
import type { SourceVerse } from './sword/parseSwordBible';
import { readSwordModule } from './sword/readSwordModule';

const OUTPUT_PATH = path.join(__dirname, '..', 'assets', 'lexicon.db');
const GREEK_PATH = 'greek/StrongsGreekDictionaryXML_1.4/strongsgreek.xml';
const HEBREW_PATH = 'hebrew/StrongHebrewG.xml';

function listTaggedPhrases({ text, taggedWords }: SourceVerse, knownIds: Set<StrongId>): TaggedPhrase[] {
  return taggedWords.flatMap(({ strongIds, startIndex, endIndex }, index) => {
    // A few tags close before their word's last letter: "afrai" in Luke 8:25.
    const untaggedText = text.slice(endIndex, taggedWords[index + 1]?.startIndex);
    const phrase = text.slice(startIndex, endIndex) + (/^\p{L}+/u.exec(untaggedText)?.[0] ?? '');
    return strongIds.filter((strongId) => knownIds.has(strongId)).map((strongId) => ({ strongId, phrase }));
  });
}

/** `word` is in capitals. It keeps its first one where the KJV mostly capitalises it. */
function recaseWord(word: string, kjvWords: Map<string, KjvWord>): string {
  const kjvWord = kjvWords.get(toLookupKey(word));
  const isProperNoun = kjvWord && kjvWord.innerCapitalCount > kjvWord.lowerCaseCount;
  return isProperNoun ? word.charAt(0) + word.slice(1).toLowerCase() : word.toLowerCase();
}

function rewriteTexts(dictionary: Dictionary, correctText: (text: string) => string): void {
  for (const entry of dictionary.entries.values()) {
    entry.summary = correctText(entry.summary);
    entry.senses = entry.senses.map((sense) => ({ ...sense, text: correctText(sense.text) }));
    entry.outline = entry.outline.map((line) => ({ ...line, text: correctText(line.text) }));
  }
}

function buildLexiconDatabase(strongsDirectory: string, websterDirectory: string): void {
  const readSource = (...segments: string[]): string => readFileSync(path.join(...segments), 'utf8');
  const strongsEntries = parseStrongs(
    readSource(strongsDirectory, GREEK_PATH),
    readSource(strongsDirectory, HEBREW_PATH),
  );
  const websterText = readSource(websterDirectory, 'dictionary.txt');
  const getArticles = parseWebster(websterText);
  const resolveWord = createWordResolver(getArticles);

  const verses = readKjvVerses();
  const knownIds = new Set(strongsEntries.map((entry) => entry.strongId));
  const phrasesByVerseId = new Map(
    verses.map((verse) => [toVerseId(verse, verse.verse), listTaggedPhrases(verse, knownIds)]),
  );
  const kjvWords = collectKjvWords(verses.map((verse) => verse.text));
  const naveTopics = parseNave(readSwordModule('Nave'), (word) => recaseWord(word, kjvWords));

  const lexicon = buildLexiconEntries(strongsEntries, [...phrasesByVerseId.values()], resolveWord);
  const dictionary = buildDictionary(kjvWords, resolveWord, naveTopics, lexicon);
  const isWord = (word: string): boolean =>
    kjvWords.has(word) ||
    [
      word,
      ...listBaseForms(word)
        .filter((form) => form.inflection !== 'spelling')
        .map((form) => form.key),
    ].some((key) => getArticles(key).length > 0);
  const correctTypos = createTypoCorrector(websterText, isWord);
  rewriteTexts(dictionary, (text) => replaceDatedTerms(correctTypos(text)));
  writeLexiconDatabase(OUTPUT_PATH, { lexicon, phrasesByVerseId, dictionary });
  console.log(`${lexicon.length} lexicon entries, ${dictionary.entries.size} dictionary entries`);
}

const [strongsDirectory, websterDirectory] = process.argv.slice(2);
if (!strongsDirectory || !websterDirectory) {
  throw new Error(
    'Usage: buildLexiconDatabase.ts <unpacked strongs package> <unpacked dictionary-js package>',
  );
}
buildLexiconDatabase(strongsDirectory, websterDirectory);
