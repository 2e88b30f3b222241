import fc from 'fast-check';

import { parseReferences } from '../references/parseReferences';
import { createIncrementalParser } from './createIncrementalParser';

test('parses only the changed paragraph after a keystroke', () => {
  const parsedLines: string[] = [];
  const parseText = createIncrementalParser((line) => {
    parsedLines.push(line);
    return [];
  });
  parseText('first\nsecond\nthird');
  parseText('first\nsecond!\nthird');
  expect(parsedLines).toEqual(['first', 'second', 'third', 'second!']);
});

test('returns the same matches as a full parse after any sequence of texts', () => {
  const parseText = createIncrementalParser(parseReferences);
  const text = fc.string({ unit: fc.constantFrom('John 3:16', 'Rom 8', ':1', ', 18', ' and ', '\n', '- ') });
  fc.assert(fc.property(text, (value) => void expect(parseText(value)).toEqual(parseReferences(value))));
});
