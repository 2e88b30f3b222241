import { rmSync } from 'node:fs';

import Database from 'better-sqlite3';

import { toLookupKey } from '../../src/domain/dictionary/toLookupKey';
import type { LexiconEntry, TaggedPhrase } from '../../src/models/Lexicon';
import type { VerseRef } from '../../src/models/VerseRef';
import type { Dictionary } from './buildDictionary';

const SCHEMA_SQL = `
  -- root_ids is a JSON array of strong_id; renderings is a JSON array of [text, count].
  CREATE TABLE lexicon (
    strong_id TEXT PRIMARY KEY,
    language TEXT NOT NULL,
    lemma TEXT NOT NULL,
    translit TEXT NOT NULL,
    pronunciation TEXT NOT NULL,
    gloss TEXT NOT NULL,
    word_class TEXT NOT NULL,
    verse_count INTEGER NOT NULL,
    derivation TEXT NOT NULL,
    definition TEXT NOT NULL,
    root_ids TEXT NOT NULL,
    renderings TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  -- strong_ids is separated by spaces and phrases by "|"; both are in the order of the KJV's text.
  CREATE TABLE verse_words (
    verse_id INTEGER PRIMARY KEY,
    strong_ids TEXT NOT NULL,
    phrases TEXT NOT NULL
  ) STRICT;
  CREATE VIRTUAL TABLE verse_words_index USING fts5(
    strong_ids, content = 'verse_words', content_rowid = 'verse_id', columnsize = 0, detail = none
  );

  -- All but the first three columns are JSON arrays, in which a reference is [book, chapter, verseStart, verseEnd?].
  -- A sense is [partOfSpeech, text, refs]; an outline line is [text, isNested, refs].
  CREATE TABLE dictionary_entries (
    headword TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    summary TEXT NOT NULL,
    senses TEXT NOT NULL,
    strong_ids TEXT NOT NULL,
    related_headwords TEXT NOT NULL,
    outline TEXT NOT NULL
  ) STRICT;

  -- is_headword is 0 for an inflection, a variant spelling or a synonym of the headword.
  CREATE TABLE dictionary_keys (
    key TEXT NOT NULL,
    rank INTEGER NOT NULL,
    headword TEXT NOT NULL,
    is_headword INTEGER NOT NULL,
    PRIMARY KEY (key, rank)
  ) STRICT, WITHOUT ROWID;
`;

export interface LexiconContent {
  lexicon: LexiconEntry[];
  phrasesByVerseId: Map<number, TaggedPhrase[]>;
  dictionary: Dictionary;
}

function encodeRefs(refs: VerseRef[]): number[][] {
  return refs.map(({ book, chapter, verseStart, verseEnd }) => [
    book,
    chapter,
    verseStart,
    ...(verseEnd ? [verseEnd] : []),
  ]);
}

function insertLexicon(database: Database.Database, lexicon: LexiconEntry[]): void {
  const insertEntry = database.prepare(`
    INSERT INTO lexicon VALUES (
      :strongId, :language, :lemma, :translit, :pronunciation, :gloss, :wordClass, :verseCount,
      :derivation, :definition, :rootIds, :renderings
    )
  `);
  for (const entry of lexicon) {
    const renderings = JSON.stringify(entry.renderings.map(({ text, count }) => [text, count]));
    insertEntry.run({ ...entry, rootIds: JSON.stringify(entry.rootIds), renderings });
  }
}

function insertVerseWords(database: Database.Database, phrasesByVerseId: Map<number, TaggedPhrase[]>): void {
  const insertVerse = database.prepare('INSERT INTO verse_words VALUES (?, ?, ?)');
  for (const [verseId, phrases] of phrasesByVerseId) {
    if (phrases.length === 0) continue;
    insertVerse.run(
      verseId,
      phrases.map((item) => item.strongId).join(' '),
      phrases.map((item) => item.phrase).join('|'),
    );
  }
  database.exec(`
    INSERT INTO verse_words_index (verse_words_index) VALUES ('rebuild');
    INSERT INTO verse_words_index (verse_words_index) VALUES ('optimize');
  `);
}

function insertDictionary(database: Database.Database, { entries, headwordsByKey }: Dictionary): void {
  const insertEntry = database.prepare('INSERT INTO dictionary_entries VALUES (?, ?, ?, ?, ?, ?, ?)');
  for (const { headword, kind, summary, senses, strongIds, relatedHeadwords, outline } of entries.values()) {
    const jsonColumns = [
      senses.map((sense) => [sense.partOfSpeech, sense.text, encodeRefs(sense.refs)]),
      strongIds,
      relatedHeadwords,
      outline.map((line) => [line.text, Number(line.isNested), encodeRefs(line.refs)]),
    ];
    insertEntry.run(headword, kind, summary, ...jsonColumns.map((column) => JSON.stringify(column)));
  }
  const insertKey = database.prepare('INSERT INTO dictionary_keys VALUES (?, ?, ?, ?)');
  for (const [key, headwords] of headwordsByKey) {
    headwords
      .filter((headword) => entries.has(headword))
      .forEach((headword, rank) => insertKey.run(key, rank, headword, Number(toLookupKey(headword) === key)));
  }
}

export function writeLexiconDatabase(outputPath: string, content: LexiconContent): void {
  const database = new Database(':memory:');
  database.transaction(() => {
    database.exec(SCHEMA_SQL);
    insertLexicon(database, content.lexicon);
    insertVerseWords(database, content.phrasesByVerseId);
    insertDictionary(database, content.dictionary);
  })();
  rmSync(outputPath, { force: true });
  database.prepare('VACUUM INTO ?').run(outputPath);
  database.close();
}
