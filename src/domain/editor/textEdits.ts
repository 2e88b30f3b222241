import { LINE_PREFIXES } from '../notes/parseBodyLines';

/** A text and the caret's index in it. */
export interface TextState {
  text: string;
  caretIndex: number;
}

function getLineStart(text: string, index: number): number {
  return index === 0 ? 0 : text.lastIndexOf('\n', index - 1) + 1;
}

function getLineEnd(text: string, index: number): number {
  const newlineIndex = text.indexOf('\n', index);
  return newlineIndex === -1 ? text.length : newlineIndex;
}

/** Replaces the range with `insertion`, and puts the caret after it. */
function replaceRange(text: string, startIndex: number, endIndex: number, insertion: string): TextState {
  return {
    text: text.slice(0, startIndex) + insertion + text.slice(endIndex),
    caretIndex: startIndex + insertion.length,
  };
}

/**
 * The caret's index in `nextText` when the edit ended in a line break at the caret, and null otherwise.
 * It reads the text, since Android delivers a key event after the change, or not at all.
 */
export function findCaretAfterReturn({ text, caretIndex }: TextState, nextText: string): number | null {
  // Counted from the end, so that an autocorrection that Return triggers does not shift it.
  const nextCaretIndex = nextText.length - (text.length - caretIndex);
  const isReturn =
    nextText[nextCaretIndex - 1] === '\n' && nextText.split('\n').length === text.split('\n').length + 1;
  return isReturn ? nextCaretIndex : null;
}

/** Applied just after Return: a bullet line starts another, and an empty bullet ends the list. */
export function continueBullet(state: TextState): TextState {
  const { text, caretIndex } = state;
  if (text[caretIndex - 1] !== '\n') return state;
  const lineStart = getLineStart(text, caretIndex - 1);
  const previousLine = text.slice(lineStart, caretIndex - 1);
  if (!previousLine.startsWith(LINE_PREFIXES.bullet)) return state;
  const isEmptyBullet = previousLine === LINE_PREFIXES.bullet && getLineEnd(text, caretIndex) === caretIndex;
  if (isEmptyBullet) return replaceRange(text, lineStart, caretIndex, '');
  return replaceRange(text, caretIndex, caretIndex, LINE_PREFIXES.bullet);
}

/** Adds or removes the bullet of the caret's line. */
export function toggleBullet({ text, caretIndex }: TextState): TextState {
  const lineStart = getLineStart(text, caretIndex);
  const edited = text.startsWith(LINE_PREFIXES.bullet, lineStart)
    ? replaceRange(text, lineStart, lineStart + LINE_PREFIXES.bullet.length, '')
    : replaceRange(text, lineStart, lineStart, LINE_PREFIXES.bullet);
  return {
    text: edited.text,
    caretIndex: Math.max(lineStart, caretIndex + edited.text.length - text.length),
  };
}

/** Adds `quotation` on a line of its own under the caret's line, and puts the caret on a new line after it. */
export function insertQuotation({ text, caretIndex }: TextState, quotation: string): TextState {
  const lineEnd = getLineEnd(text, caretIndex);
  const separator = getLineStart(text, caretIndex) === lineEnd ? '' : '\n';
  return replaceRange(text, lineEnd, lineEnd, `${separator}${LINE_PREFIXES.quotation}${quotation}\n`);
}
