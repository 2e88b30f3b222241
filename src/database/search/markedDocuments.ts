import type { SqlExecutor } from '../../device/SqlDatabase';
import { getNoteTitle } from '../../domain/notes/getNoteTitle';
import {
  listMatchedItems,
  MATCH_END,
  MATCH_START,
  mergeSnippets,
  parseMarkedText,
} from '../../domain/search/snippets';
import type { JournalKind, JournalResult, Snippet } from '../../models/JournalSearch';
import type { VerseRef } from '../../models/VerseRef';
import { QueryParams } from './QueryParams';

export type IndexTable = 'search_stems' | 'search_words';
type MarkedColumn = 'title' | 'themes' | 'lesson' | 'answer' | 'body';

/** An indexed item whose texts carry the ranges that matched. */
export interface MarkedDocument
  extends
    Record<MarkedColumn, Snippet>,
    Pick<JournalResult, 'speaker' | 'date' | 'answeredDate' | 'isPrivate'> {
  documentId: number;
  id: string;
  kind: JournalKind;
}

type TextRow = Record<MarkedColumn, string> & { documentId: number };
type DocumentRow = TextRow &
  Omit<MarkedDocument, MarkedColumn | 'isPrivate'> & { isPrivate: number; passages: string | null };

/** The position of each column in the index tables. */
const COLUMN_INDEXES: Record<MarkedColumn, number> = { title: 0, themes: 1, lesson: 3, answer: 4, body: 5 };

function selectMarkedTexts(
  executor: SqlExecutor,
  documentIds: number[],
  [table, expression]: [IndexTable, string],
): Promise<TextRow[]> {
  const params = new QueryParams();
  const columns = Object.entries(COLUMN_INDEXES).map(
    ([column, index]) => `highlight(${table}, ${index}, '${MATCH_START}', '${MATCH_END}') AS ${column}`,
  );
  // The unary plus stops SQLite from running the full-text query once per ID.
  return executor.getAll(
    `SELECT rowid AS documentId, ${columns.join(', ')}
     FROM ${table}(${params.bindValue(expression)})
     WHERE +rowid IN ${params.bindList(documentIds)}`,
    params.values,
  );
}

/** The documents in the order of `documentIds`, which must have passed `buildFilterCondition`. */
export async function selectMarkedDocuments(
  executor: SqlExecutor,
  documentIds: number[],
  expressions: [IndexTable, string][],
): Promise<MarkedDocument[]> {
  if (documentIds.length === 0) return [];
  const rows = await executor.getAll<DocumentRow>(
    `SELECT document.id AS documentId, document.source_id AS id, document.kind, document.date,
       document.answered_date AS answeredDate, document.is_private AS isPrivate,
       coalesce(notes.speaker, '') AS speaker, coalesce(notes.passages, study_sessions.passages) AS passages,
       texts.title, texts.themes, texts.lesson, texts.answer, texts.body
     FROM json_each(?) AS position
     CROSS JOIN search_documents AS document ON document.id = position.value
     CROSS JOIN search_texts AS texts ON texts.id = document.id
     LEFT JOIN notes ON document.kind = 'note' AND notes.id = document.source_id
     LEFT JOIN study_sessions ON document.kind = 'reflection' AND study_sessions.id = document.source_id
     ORDER BY position.key`,
    [JSON.stringify(documentIds)],
  );
  const markedRows: TextRow[] = [];
  for (const expression of expressions) {
    markedRows.push(...(await selectMarkedTexts(executor, documentIds, expression)));
  }

  return rows.map(({ passages, ...row }) => {
    const variants = markedRows.filter(({ documentId }) => documentId === row.documentId);
    const markColumn = (column: MarkedColumn): Snippet =>
      variants.length === 0
        ? parseMarkedText(row[column])
        : variants.map((variant) => parseMarkedText(variant[column])).reduce(mergeSnippets);
    return {
      ...row,
      isPrivate: row.isPrivate === 1,
      title:
        passages && row.title.trim() === ''
          ? parseMarkedText(getNoteTitle({ title: '', passages: JSON.parse(passages) as VerseRef[] }))
          : markColumn('title'),
      themes: markColumn('themes'),
      lesson: markColumn('lesson'),
      answer: markColumn('answer'),
      body: markColumn('body'),
    };
  });
}

export function toJournalResult(
  document: MarkedDocument,
  kind: JournalKind,
  snippet: Snippet,
): JournalResult {
  const { id, title, speaker, date, answeredDate, isPrivate } = document;
  return {
    kind,
    id,
    title,
    snippet,
    matchedThemes: listMatchedItems(document.themes),
    speaker,
    date,
    answeredDate,
    isPrivate,
  };
}
