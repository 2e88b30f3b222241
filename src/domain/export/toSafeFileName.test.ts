import fc from 'fast-check';

import { toSafeFileName } from './toSafeFileName';

test.each([
  ['God’s self-giving love', 'God’s self-giving love.pdf'],
  ['Gracia y paz: Jesús', 'Gracia y paz Jesús.pdf'],
  ['../notes/100% #1?', 'notes 100 1.pdf'],
  ['...', 'Sheaf.pdf'],
])('names %j as %s', (title, expectedName) => {
  expect(toSafeFileName(title, 'pdf')).toBe(expectedName);
});

test('returns one path segment of at most 255 bytes for any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (title) => {
      const fileName = toSafeFileName(title, 'pdf');
      expect(fileName).toMatch(/^[^./\\:*?"<>|%#\p{C}]+\.pdf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
