import fc from 'fast-check';

import { parseOsis } from './parseOsis';

const NOTE = '<note placement="foot"><reference>1:1 </reference>A note.</note>';

test.each([
  [`God${NOTE}created`, 'God created'],
  [`coins${NOTE}?`, 'coins?'],
  [`“${NOTE}Behold`, '“Behold'],
  ['<q who="Jesus">“Be clean.”</q>Then', '“Be clean.” Then'],
  ['one;<l eID="a"/><l sID="b"/>two', 'one; two'],
  ['Amen. <chapter eID="Rom.16"/> <title>Written to the Romans</title> Glossary', 'Amen.'],
])('converts %s to "%s"', (osis, expectedText) => {
  expect(parseOsis(osis).text).toBe(expectedText);
});

test('removes the zero padding of Strong’s numbers', () => {
  expect(parseOsis('And <w lemma="strong:H0430 strong:H0853">God</w>').taggedWords).toEqual([
    { strongIds: ['H430', 'H853'], startIndex: 4, endIndex: 7 },
  ]);
});

test('a pilcrow starts a paragraph and is outside the text and its spans', () => {
  expect(parseOsis('<q who="Jesus">¶ For God</q>')).toMatchObject({
    text: 'For God',
    spans: [{ style: 'wordsOfJesus', startIndex: 0, endIndex: 7 }],
    startsParagraph: true,
  });
});

test('rejects an unmatched closing tag', () => {
  expect(() => parseOsis('the LORD</divineName>')).toThrow('Unmatched </divineName>');
});

test('yields single-spaced text and in-range spans for arbitrary well-formed input', () => {
  const fragments = ['word', ' ', '¶', '”', '?', NOTE, '<lb type="x-p"/>'];
  const content = fc.string({ unit: fc.constantFrom(...fragments) });
  const element = fc.oneof(
    content,
    content.map((text) => `<q who="Jesus">${text}</q>`),
  );
  fc.assert(
    fc.property(fc.array(element), (elements) => {
      const { text, spans } = parseOsis(elements.join(''));
      expect(text).not.toMatch(/^ | $| {2}|[<>¶]/);
      expect(spans.filter((span) => span.startIndex >= span.endIndex || span.endIndex > text.length)).toEqual(
        [],
      );
    }),
  );
});
