import { rmSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { SCRIPTURE_TABLES } from '../src/database/bible/scriptureTables';
import { HYPHEN_MODES, tokenizeVerse } from '../src/domain/bible/tokenizeVerse';
import { toVerseId } from '../src/domain/bible/verseIds';
import type { BibleVersion } from '../src/models/BibleVersion';
import { readKjvVerses } from './scripture/readKjvVerses';
import { readWebVerses } from './scripture/readWebVerses';
import type { SourceVerse } from './sword/parseSwordBible';

const OUTPUT_PATH = path.join(__dirname, '..', 'assets', 'scripture.db');

// FTS5 seeks page by page, so pages below its default of 4,050 bytes speed up phrases with a frequent word.
const INDEX_PAGE_SIZE = 500;

function toJsonOrNull(items: unknown[]): string | null {
  return items.length > 0 ? JSON.stringify(items) : null;
}

function createVerseTable(database: Database.Database, version: BibleVersion, verses: SourceVerse[]): void {
  const tableName = SCRIPTURE_TABLES[version].verses;
  database.exec(`
    CREATE TABLE ${tableName} (
      id INTEGER PRIMARY KEY,
      text TEXT NOT NULL,
      spans TEXT,
      headings TEXT,
      starts_paragraph INTEGER NOT NULL
    ) STRICT
  `);
  const insertVerse = database.prepare(`INSERT INTO ${tableName} VALUES (?, ?, ?, ?, ?)`);
  for (const verse of verses) {
    insertVerse.run(
      toVerseId(verse, verse.verse),
      verse.text,
      toJsonOrNull(verse.spans.map((span) => [span.style, span.startIndex, span.endIndex])),
      toJsonOrNull(verse.headings),
      Number(verse.startsParagraph),
    );
  }
}

/** One index per version, keyed by verse ID: a count needs no join, and a scope is a rowid range. */
function createSearchIndex(database: Database.Database, version: BibleVersion, verses: SourceVerse[]): void {
  const { index, terms } = SCRIPTURE_TABLES[version];
  database.exec(`
    CREATE VIRTUAL TABLE ${index} USING fts5(
      terms, content = '', columnsize = 0, tokenize = "ascii tokenchars ''''"
    );
    INSERT INTO ${index} (${index}, rank) VALUES ('pgsz', ${INDEX_PAGE_SIZE});
  `);
  const insertTerms = database.prepare(`INSERT INTO ${index} (rowid, terms) VALUES (?, ?)`);
  for (const verse of verses) {
    const verseTerms = tokenizeVerse(verse.text, HYPHEN_MODES[version]).map((token) => token.term);
    insertTerms.run(BigInt(toVerseId(verse, verse.verse)), verseTerms.join(' '));
  }
  // FTS5 does not store document frequencies: fts5vocab counts a term's postings on each read.
  database.exec(`
    INSERT INTO ${index} (${index}) VALUES ('optimize');
    CREATE VIRTUAL TABLE temp.${index}_vocabulary USING fts5vocab(main, ${index}, row);
    CREATE TABLE ${terms} (term TEXT PRIMARY KEY, verse_count INTEGER NOT NULL) STRICT, WITHOUT ROWID;
    INSERT INTO ${terms} SELECT term, doc FROM ${index}_vocabulary;
  `);
}

function createVerseView(database: Database.Database): void {
  const selects = Object.entries(SCRIPTURE_TABLES).map(
    ([version, { verses }]) => `
      SELECT '${version}' AS version, id / 1000000 AS book, id / 1000 % 1000 AS chapter, id % 1000 AS verse,
             text, spans, headings, starts_paragraph
      FROM ${verses}`,
  );
  database.exec(`CREATE VIEW bible_verses AS ${selects.join(' UNION ALL ')}`);
}

function buildScriptureDatabase(): void {
  const sources: [BibleVersion, SourceVerse[]][] = [
    ['KJV', readKjvVerses()],
    ['WEB', readWebVerses()],
  ];
  const database = new Database(':memory:');
  database.transaction(() => {
    for (const [version, verses] of sources) {
      createVerseTable(database, version, verses);
      createSearchIndex(database, version, verses);
      console.log(`${version}: ${verses.length} verses`);
    }
    createVerseView(database);
  })();
  rmSync(OUTPUT_PATH, { force: true });
  database.prepare('VACUUM INTO ?').run(OUTPUT_PATH);
  database.close();
}

buildScriptureDatabase();
