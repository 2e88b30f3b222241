import type { Stroke } from '../../models/Handwriting';
import type { NoteContent } from '../../models/Note';
import { diffStrokes } from '../handwriting/diffStrokes';
import { isContentEmpty } from './noteContent';

/** Everything that an editor changes. */
export interface NoteRevision {
  content: NoteContent;
  strokes: readonly Stroke[];
}

function areContentsEqual(left: NoteContent, right: NoteContent): boolean {
  const keys = Object.keys(left) as (keyof NoteContent)[];
  return keys.every(
    (key) => left[key] === right[key] || JSON.stringify(left[key]) === JSON.stringify(right[key]),
  );
}

/** `base` is the saved note, or a new note's prefilled content. A new note with nothing in it has no changes. */
export function hasUnsavedChanges(
  { content, strokes }: NoteRevision,
  base: NoteRevision,
  isNew: boolean,
): boolean {
  if (diffStrokes(base.strokes, strokes).length > 0) return true;
  return !areContentsEqual(content, base.content) && !(isNew && isContentEmpty(content));
}
