import fc from 'fast-check';

import type { OutlineLine } from '../../src/models/Dictionary';
import { parseNave } from './parseNave';

function parseLine(xml: string): OutlineLine[] {
  const content = `<def><lb/>→ ${xml}</def>`;
  return parseNave([{ key: 'TOPIC', content }], (word) => word.toLowerCase()).flatMap(
    (topic) => topic.outline,
  );
}

it('reads the verses that follow the tag of a one-chapter book', () => {
  expect(parseLine('ENJOINED <ref osisRef="Jude.1.1">Jude 1</ref>:14,15')).toEqual([
    { text: 'Enjoined', isNested: false, refs: [{ book: 65, chapter: 1, verseStart: 14, verseEnd: 15 }] },
  ]);
});

it('drops a reference to a verse that does not exist', () => {
  expect(
    parseLine('Said <ref osisRef="John.3.99">3:99</ref>; <ref osisRef="John.3.16">16</ref>'),
  ).toMatchObject([{ refs: [{ book: 43, chapter: 3, verseStart: 16 }] }]);
});

it('returns no line without text and references for any input', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (text, osisRef) =>
      parseLine(`${text}<ref osisRef="${osisRef}"></ref>`).every(
        (line) => line.text !== '' || line.refs.length > 0,
      ),
    ),
  );
});
