import type { Migration } from './Migration';

// A copy of the names in data/books, since a released migration must not change when that data does.
const BOOK_NAMES = `Genesis, Exodus, Leviticus, Numbers, Deuteronomy, Joshua, Judges, Ruth, 1 Samuel,
  2 Samuel, 1 Kings, 2 Kings, 1 Chronicles, 2 Chronicles, Ezra, Nehemiah, Esther, Job, Psalms, Proverbs,
  Ecclesiastes, Song of Solomon, Isaiah, Jeremiah, Lamentations, Ezekiel, Daniel, Hosea, Joel, Amos,
  Obadiah, Jonah, Micah, Nahum, Habakkuk, Zephaniah, Haggai, Zechariah, Malachi, Matthew, Mark, Luke,
  John, Acts, Romans, 1 Corinthians, 2 Corinthians, Galatians, Ephesians, Philippians, Colossians,
  1 Thessalonians, 2 Thessalonians, 1 Timothy, 2 Timothy, Titus, Philemon, Hebrews, James, 1 Peter,
  2 Peter, 1 John, 2 John, 3 John, Jude, Revelation`.split(/,\s+/);

const TEXT_COLUMNS = ['title', 'themes', 'details', 'lesson', 'answer', 'body'];

function listTextColumns(prefix = ''): string {
  return TEXT_COLUMNS.map((column) => prefix + column).join(', ');
}

function joinThemes(themesJson: string): string {
  return `coalesce((SELECT group_concat(value, ', ') FROM json_each(${themesJson})), '')`;
}

function joinBookNames(refsJson: string): string {
  return `coalesce((
    SELECT group_concat(name, ' ') FROM search_book_names
    WHERE book IN (SELECT value ->> 'book' FROM json_each(${refsJson}))
  ), '')`;
}

/** secure-delete removes a deleted word from the index at once, where FTS5 would keep it until a merge. */
function createIndex(name: string, tokenizer: string): string {
  return `
    CREATE VIRTUAL TABLE ${name} USING fts5(
      ${listTextColumns()}, content = 'search_texts', content_rowid = 'id', columnsize = 0, tokenize = '${tokenizer}'
    );
    INSERT INTO ${name} (${name}, rank) VALUES ('secure-delete', 1);
    CREATE TRIGGER ${name}_insert AFTER INSERT ON search_texts BEGIN
      INSERT INTO ${name} (rowid, ${listTextColumns()}) VALUES (new.id, ${listTextColumns('new.')});
    END;
    CREATE TRIGGER ${name}_delete AFTER DELETE ON search_texts BEGIN
      INSERT INTO ${name} (${name}, rowid, ${listTextColumns()}) VALUES ('delete', old.id, ${listTextColumns('old.')});
    END;`;
}

/** A view of a table's searchable rows, and the triggers that copy it when `watchedColumns` change. */
function createSource(kind: string, table: string, watchedColumns: string, selectSql: string): string {
  const view = `search_source_${kind}`;
  const insertRow = `
    INSERT INTO search_documents (kind, source_id, date, answered_date, speaker_key, is_private)
      SELECT '${kind}', source_id, date, answered_date, speaker_key, is_private FROM ${view} WHERE source_id = new.id;
    INSERT INTO search_texts
      SELECT id, ${listTextColumns()} FROM ${view} JOIN search_documents USING (source_id)
      WHERE source_id = new.id AND kind = '${kind}';`;
  const deleteRow = `DELETE FROM search_documents WHERE source_id = old.id AND kind = '${kind}';`;
  const getRowValue = (row: string): string => `(${watchedColumns.replace(/\w+/g, `${row}.$&`)})`;
  return `
    CREATE VIEW ${view} (source_id, date, answered_date, speaker_key, is_private, ${listTextColumns()})
      AS ${selectSql};
    CREATE TRIGGER ${view}_insert AFTER INSERT ON ${table} BEGIN ${insertRow} END;
    CREATE TRIGGER ${view}_delete AFTER DELETE ON ${table} BEGIN ${deleteRow} END;
    CREATE TRIGGER ${view}_update AFTER UPDATE OF ${watchedColumns} ON ${table}
      WHEN ${getRowValue('old')} IS NOT ${getRowValue('new')}
      BEGIN ${deleteRow} ${insertRow} END;`;
}

export const searchMigration: Migration = {
  name: 'search',
  sql: `
    CREATE VIEW search_book_names (book, name) AS
      SELECT key + 1, value FROM json_each('${JSON.stringify(BOOK_NAMES)}');

    -- The text is in a table of its own, so that filtering and sorting read only narrow rows.
    CREATE TABLE search_documents (
      id INTEGER PRIMARY KEY,
      kind TEXT NOT NULL,
      source_id TEXT NOT NULL,
      date TEXT NOT NULL,
      answered_date TEXT,
      speaker_key TEXT NOT NULL,
      is_private INTEGER NOT NULL,
      UNIQUE (source_id, kind)
    ) STRICT;
    CREATE INDEX search_documents_by_date ON search_documents (date);
    CREATE INDEX search_documents_by_speaker ON search_documents (speaker_key, date);
    CREATE INDEX search_documents_private ON search_documents (source_id, is_private) WHERE is_private = 1;

    CREATE TABLE search_texts (
      id INTEGER PRIMARY KEY,
      ${TEXT_COLUMNS.map((column) => `${column} TEXT NOT NULL`).join(', ')}
    ) STRICT;
    CREATE TRIGGER search_documents_delete AFTER DELETE ON search_documents BEGIN
      DELETE FROM search_texts WHERE id = old.id;
    END;

    -- A prefix cannot be matched against stems ("pray" stems to "prai"), so whole words are indexed too.
    ${createIndex('search_stems', 'porter unicode61 remove_diacritics 2')}
    ${createIndex('search_words', 'unicode61 remove_diacritics 2')}

    ${createSource(
      'note',
      'notes',
      'title, themes, speaker, church, passages, lesson_text, body, date, deleted_at',
      `SELECT id, date, NULL, speaker_key, 0, title, ${joinThemes('notes.themes')},
         speaker || ' ' || church || ' ' || ${joinBookNames('notes.passages')}, lesson_text, '', body
       FROM notes WHERE deleted_at IS NULL`,
    )}
    ${createSource(
      'prayer',
      'prayers',
      'title, themes, ref, answer_text, body, date, answered_date, is_private, deleted_at',
      `SELECT id, date, answered_date, '', is_private, title, ${joinThemes('prayers.themes')},
         ${joinBookNames('json_array(json(prayers.ref))')}, '', iif(answered_date IS NULL, '', answer_text), body
       FROM prayers WHERE deleted_at IS NULL`,
    )}
    ${createSource(
      'reflection',
      'study_sessions',
      'reflection, passages, date',
      `SELECT id, date, NULL, '', 0, '', '', ${joinBookNames('study_sessions.passages')}, reflection, '', ''
       FROM study_sessions WHERE reflection <> ''`,
    )}
    ${createSource(
      'series',
      'series',
      'title',
      `SELECT id, substr(created_at, 1, 10), NULL, '', 0, title, '', '', '', '', '' FROM series`,
    )}

    -- A later row has a greater id.
    CREATE TABLE recent_queries (
      id INTEGER PRIMARY KEY,
      scope TEXT NOT NULL CHECK (scope IN ('journal', 'bible')),
      query TEXT NOT NULL COLLATE NOCASE,
      UNIQUE (scope, query)
    ) STRICT;

    -- An earlier query may hold the words of a prayer that has now become private.
    CREATE TRIGGER recent_queries_forget AFTER UPDATE OF is_private ON prayers
      WHEN new.is_private > old.is_private
      BEGIN DELETE FROM recent_queries WHERE scope = 'journal'; END;
  `,
};
