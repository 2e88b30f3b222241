import type { Node } from 'jsonc-parser';

import type { Outline, OutlineFileResult } from '../../models/Outline';
import { locateIssues } from './locateIssues';
import {
  extractJsonSource,
  FILE_TOO_LARGE_MESSAGE,
  MAX_FILE_BYTE_COUNT,
  MAX_OUTLINE_COUNT,
  type OutlineIssue,
} from './outlineFormat';
import { parseJsonTree } from './parseJsonTree';
import { readOutline } from './readOutline';

const NO_NOTES_MESSAGE = 'This file has no notes in it.';
const NOT_AN_OUTLINE_MESSAGE =
  'This isn’t a sermon outline. Choose a JSON file that starts with { or [, like the example.';

function rejectFile(message: string): OutlineFileResult {
  return { ok: false, errors: [{ lineNumber: 1, message }] };
}

function readOutlines(notes: readonly Node[], issues: OutlineIssue[]): Outline[] {
  const firstExcessNote = notes[MAX_OUTLINE_COUNT];
  if (firstExcessNote) {
    const message = `This file has ${notes.length} notes, and a file can hold ${MAX_OUTLINE_COUNT}. Move the rest to another file.`;
    issues.push({ offset: firstExcessNote.offset, message });
  }
  return notes.flatMap((note) => {
    if (note.type === 'object') return [readOutline(note, issues)];
    issues.push({ offset: note.offset, message: 'Each note goes between { and }, with a title and a date.' });
    return [];
  });
}

/** Reads one outline or an array of them. With any error it returns every error and no outline. */
export function parseOutlineFile(text: string): OutlineFileResult {
  if (new TextEncoder().encode(text).length > MAX_FILE_BYTE_COUNT) return rejectFile(FILE_TOO_LARGE_MESSAGE);
  const source = extractJsonSource(text);
  if (source.trim() === '') return rejectFile(NO_NOTES_MESSAGE);
  // Prose or a binary file would otherwise give an error for each of its lines. A slash starts a comment.
  if (!/^\s*[[{/]/.test(source)) return rejectFile(NOT_AN_OUTLINE_MESSAGE);

  const { root, issues, isReliable } = parseJsonTree(source);
  if (!root) return rejectFile(NOT_AN_OUTLINE_MESSAGE);
  const notes = root.type === 'array' ? (root.children ?? []) : [root];
  const outlines = isReliable ? readOutlines(notes, issues) : [];
  if (issues.length > 0) return { ok: false, errors: locateIssues(source, notes, issues) };
  return outlines.length > 0 ? { ok: true, outlines } : rejectFile(NO_NOTES_MESSAGE);
}
