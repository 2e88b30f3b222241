import { rmSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { HYPHEN_MODES, tokenizeVerse } from '../src/domain/bible/tokenizeVerse';
import { toVerseId } from '../src/domain/bible/verseIds';
import type { BibleVersion } from '../src/models/BibleVersion';
import { readKjvVerses } from './scripture/readKjvVerses';
import { readWebVerses } from './scripture/readWebVerses';
import type { SourceVerse } from './sword/parseSwordBible';

const OUTPUT_PATH = path.join(__dirname, '..', 'assets', 'scripture.db');

const SCHEMA_SQL = `
  -- spans is a JSON array of [style, startIndex, endIndex]; headings is a JSON array of VerseHeading.
  CREATE TABLE bible_verses (
    version TEXT NOT NULL,
    book INTEGER NOT NULL,
    chapter INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    text TEXT NOT NULL,
    starts_paragraph INTEGER NOT NULL,
    spans TEXT,
    headings TEXT,
    PRIMARY KEY (version, book, chapter, verse)
  ) STRICT, WITHOUT ROWID;
`;

function toJsonOrNull(items: unknown[]): string | null {
  return items.length > 0 ? JSON.stringify(items) : null;
}

function insertVerses(database: Database.Database, version: BibleVersion, verses: SourceVerse[]): void {
  const insertVerse = database.prepare('INSERT INTO bible_verses VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  for (const { book, chapter, verse, text, startsParagraph, spans, headings } of verses) {
    const spanTuples = spans.map((span) => [span.style, span.startIndex, span.endIndex]);
    insertVerse.run(
      version,
      book,
      chapter,
      verse,
      text,
      Number(startsParagraph),
      toJsonOrNull(spanTuples),
      toJsonOrNull(headings),
    );
  }
}

/** One index per version, keyed by verse ID: a count needs no join, and a scope is a rowid range. */
function createSearchIndex(database: Database.Database, version: BibleVersion, verses: SourceVerse[]): void {
  const tableName = `${version.toLowerCase()}_search`;
  database.exec(`
    CREATE VIRTUAL TABLE ${tableName} USING fts5(
      terms, content = '', columnsize = 0, tokenize = "ascii tokenchars ''''"
    )
  `);
  const insertTerms = database.prepare(`INSERT INTO ${tableName} (rowid, terms) VALUES (?, ?)`);
  for (const verse of verses) {
    const terms = tokenizeVerse(verse.text, HYPHEN_MODES[version]).map((token) => token.term);
    insertTerms.run(BigInt(toVerseId(verse, verse.verse)), terms.join(' '));
  }
  database.exec(`INSERT INTO ${tableName} (${tableName}) VALUES ('optimize')`);
}

function buildScriptureDatabase(): void {
  const sources: [BibleVersion, SourceVerse[]][] = [
    ['KJV', readKjvVerses()],
    ['WEB', readWebVerses()],
  ];
  const database = new Database(':memory:');
  database.transaction(() => {
    database.exec(SCHEMA_SQL);
    for (const [version, verses] of sources) {
      insertVerses(database, version, verses);
      createSearchIndex(database, version, verses);
      console.log(`${version}: ${verses.length} verses`);
    }
  })();
  rmSync(OUTPUT_PATH, { force: true });
  database.prepare('VACUUM INTO ?').run(OUTPUT_PATH);
  database.close();
}

buildScriptureDatabase();
