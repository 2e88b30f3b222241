import fc from 'fast-check';

import { filterBooks } from './bookNames';
import { formatReferences } from './formatReferences';
import { parseReferenceField, parseReferenceQuery } from './parseReferenceField';
import { isValidVerseRef } from './verseRefs';

test.each([
  ['job 1', 'Job 1'],
  [' am 5:24 ', 'Amos 5:24'],
  ['Luke 1:37 (NKJV), mark 9', 'Luke 1:37; Mark 9'],
])('reads the field %j as %s', (text, expectedText) => {
  expect(formatReferences(parseReferenceField(text))).toBe(expectedText);
});

test.each(['', 'Romans', 'John 22', 'John 3:16, 99', 'see John 3:16', 'John 3:16; Acts 40'])(
  'rejects the field %j',
  (text) => {
    expect(parseReferenceField(text)).toEqual([]);
  },
);

test.each([
  ['romans', 'Romans 1'],
  ['deutero 6', 'Deuteronomy 6'],
  ['john 3 16', 'John 3:16'],
  ['1 corinthi 13:', '1 Corinthians 13'],
])('reads the picker query %j as %s', (query, expectedText) => {
  expect(formatReferences(parseReferenceQuery(query))).toBe(expectedText);
});

test('rejects a picker query that starts several book names', () => {
  expect(parseReferenceQuery('ju 3')).toEqual([]);
});

test('filters books by the start of their name, with or without its ordinal', () => {
  expect(filterBooks('Joh').map((book) => book.name)).toEqual(['John', '1 John', '2 John', '3 John']);
});

test('returns only valid refs for an arbitrary query', () => {
  fc.assert(
    fc.property(fc.constantFrom('', 'ps ', '1 jn'), fc.string(), (prefix, suffix) => {
      expect(parseReferenceQuery(prefix + suffix).every(isValidVerseRef)).toBe(true);
    }),
  );
});
