import { findPastedText } from './findPastedText';

const PARAGRAPH = 'The shepherd goes after the one';

test('returns a long insertion in the middle of the text', () => {
  expect(findPastedText('[]', `[${PARAGRAPH}]`)).toBe(PARAGRAPH);
});

test('returns a long insertion that replaces a longer selection', () => {
  expect(findPastedText('x'.repeat(100), PARAGRAPH)).toBe(PARAGRAPH);
});

test('ignores an autocorrected word', () => {
  expect(findPastedText(`${PARAGRAPH} rigteus`, `${PARAGRAPH} righteousness `)).toBeNull();
});

test('ignores a deletion', () => {
  expect(findPastedText(PARAGRAPH, '')).toBeNull();
});
