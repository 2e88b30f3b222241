import {
  continueBullet,
  findCaretAfterReturn,
  insertQuotation,
  toggleBullet,
  type TextState,
} from './textEdits';

/** `|` marks the caret, in the input and in the result. */
function applyEdit(markedText: string, edit: (state: TextState) => TextState) {
  const { text, caretIndex } = edit({
    text: markedText.replace('|', ''),
    caretIndex: markedText.indexOf('|'),
  });
  return `${text.slice(0, caretIndex)}|${text.slice(caretIndex)}`;
}

test.each([
  ['- one\n|', '- one\n- |'],
  ['- one\n|two', '- one\n- |two'],
  ['- one\n- \n|', '- one\n|'],
  ['- \n|one', '- \n- |one'],
  ['prose\n|', 'prose\n|'],
  ['- one\n\n|', '- one\n\n|'],
  ['\n|- one', '\n|- one'],
])('continueBullet turns %j into %j', (input, expected) => {
  expect(applyEdit(input, continueBullet)).toBe(expected);
});

test.each([
  ['|', '- |'],
  ['first\nsec|ond', 'first\n- sec|ond'],
  ['- o|ne', 'o|ne'],
  ['-| one', '|one'],
  ['|\nsecond', '- |\nsecond'],
])('toggleBullet turns %j into %j', (input, expected) => {
  expect(applyEdit(input, toggleBullet)).toBe(expected);
});

test.each([
  ['|', '> verse\n|'],
  ['John 3:16| says\nnext', 'John 3:16 says\n> verse\n|\nnext'],
])('insertQuotation turns %j into %j', (input, expected) => {
  expect(applyEdit(input, (state) => insertQuotation(state, 'verse'))).toBe(expected);
});

test.each([
  ['Return', '- one', 5, '- one\n', 6],
  ['Return before an empty line', '- one\n\ntwo', 5, '- one\n\n\ntwo', 6],
  ['Return with an autocorrection', '- dont\ntwo', 6, '- don’t\n\ntwo', 8],
  ['a deletion back to the start of a line', '- one\n-', 7, '- one\n', null],
  ['a letter', '- on', 4, '- one', null],
])('findCaretAfterReturn classifies %s', (_edit, text, caretIndex, nextText, expectedIndex) => {
  expect(findCaretAfterReturn({ text, caretIndex }, nextText)).toBe(expectedIndex);
});
