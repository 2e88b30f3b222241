import fc from 'fast-check';

import { splitIntoRuns } from './splitIntoRuns';

test('sets a divine name in small capitals after its initial', () => {
  expect(splitIntoRuns('The LORD is', [{ style: 'divineName', startIndex: 4, endIndex: 8 }])).toEqual([
    { text: 'The L', styles: [] },
    { text: 'ORD', styles: ['smallCaps'] },
    { text: ' is', styles: [] },
  ]);
});

test('combines the styles of overlapping spans', () => {
  const runs = splitIntoRuns('I am he', [
    { style: 'wordsOfJesus', startIndex: 0, endIndex: 7 },
    { style: 'added', startIndex: 5, endIndex: 7 },
  ]);
  expect(runs).toEqual([
    { text: 'I am ', styles: ['wordsOfJesus'] },
    { text: 'he', styles: ['wordsOfJesus', 'added'] },
  ]);
});

test('preserves the text between startIndex and endIndex for arbitrary spans', () => {
  const span = fc.record({
    style: fc.constantFrom('added', 'divineName', 'match'),
    startIndex: fc.nat(12),
    endIndex: fc.nat(12),
  });
  fc.assert(
    fc.property(fc.string(), fc.array(span), fc.nat(12), fc.nat(12), (text, spans, startIndex, endIndex) => {
      const runs = splitIntoRuns(text, spans, startIndex, endIndex);
      expect(runs.map((run) => run.text).join('')).toBe(text.slice(startIndex, endIndex));
    }),
  );
});
