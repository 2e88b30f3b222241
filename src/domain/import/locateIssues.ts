import type { Node } from 'jsonc-parser';

import type { OutlineError } from '../../models/Outline';
import { findOutlineField, quoteExcerpt, type OutlineIssue } from './outlineFormat';

/** Returns the index of the last element of `offsets` at or before its argument. Arguments must not decrease. */
function createOffsetCursor(offsets: readonly number[]): (offset: number) => number {
  let index = -1;
  return (offset) => {
    while ((offsets[index + 1] ?? Infinity) <= offset) index++;
    return index;
  };
}

function listProperties(note: Node): Node[] {
  return note.type === 'object' ? (note.children ?? []) : [];
}

function getKey(property: Node): string {
  return String(property.children?.[0]?.value);
}

function describeNote(note: Node, noteIndex: number): string {
  const title = listProperties(note).find((property) => findOutlineField(getKey(property)) === 'title')
    ?.children?.[1];
  const titleText = title?.type === 'string' ? String(title.value).trim() : '';
  return `Note ${noteIndex + 1}${titleText && ` (${quoteExcerpt(titleText)})`}`;
}

/** Orders `issues` by position, and gives each its line number and the note and field that hold it. */
export function locateIssues(
  text: string,
  notes: readonly Node[],
  issues: readonly OutlineIssue[],
): OutlineError[] {
  const noteLabels = notes.map(describeNote);
  const properties = notes.flatMap(listProperties);
  const findLineBreak = createOffsetCursor(Array.from(text.matchAll(/\n/g), (match) => match.index + 1));
  const findNote = createOffsetCursor(notes.map((note) => note.offset));
  const findProperty = createOffsetCursor(properties.map((property) => property.offset));
  return [...issues]
    .sort((left, right) => left.offset - right.offset)
    .map(({ offset, message }) => {
      const noteIndex = findNote(offset);
      const note = notes[noteIndex];
      const property = properties[findProperty(offset)];
      const field =
        property && offset <= property.offset + property.length && findOutlineField(getKey(property));
      const labels = note && offset <= note.offset + note.length ? [noteLabels[noteIndex], field] : [];
      const location = labels.filter(Boolean).join(', ');
      return {
        lineNumber: findLineBreak(offset) + 2,
        message: location ? `${location}: ${message}` : message,
      };
    });
}
