import fc from 'fast-check';

import type { Outline, OutlineError } from '../../models/Outline';
import { listIgnoredKeys } from './listIgnoredKeys';
import { MAX_FILE_BYTE_COUNT } from './outlineFormat';
import { parseOutlineFile } from './parseOutlineFile';

const NOTE = {
  title: 'Living water',
  date: '2026-05-17',
  speaker: 'Ana Ruiz',
  passages: ['John 4:10'],
  themes: ['Grace'],
  points: ['He asks first'],
};
const EXPECTED_OUTLINE = {
  title: 'Living water',
  date: '2026-05-17',
  speaker: 'Ana Ruiz',
  refs: [{ book: 43, chapter: 4, verseStart: 10 }],
  themes: ['Grace'],
  body: '- He asks first',
};

function toFile(content: unknown): string {
  return JSON.stringify(content, null, 2);
}

function readOutlines(content: unknown): Outline[] {
  const result = parseOutlineFile(toFile(content));
  return result.ok ? result.outlines : [];
}

function listErrors(text: string): OutlineError[] {
  const result = parseOutlineFile(text);
  return result.ok ? [] : result.errors;
}

function buildExpectedError(lineNumber: number, message: RegExp): OutlineError {
  return { lineNumber, message: expect.stringMatching(message) };
}

describe('a valid file', () => {
  test.each([
    ['one object', toFile(NOTE)],
    ['an array', toFile([NOTE])],
    ['a byte order mark', `\ufeff${toFile(NOTE)}`],
    ['CRLF', toFile(NOTE).replaceAll('\n', '\r\n')],
    ['an unknown key', toFile({ ...NOTE, series: { part: 2 } })],
    ['keys in another letter case', toFile(NOTE).replace('title', 'Title').replace('points', 'POINTS')],
    [
      'strings in place of lists',
      toFile({ ...NOTE, passages: 'John 4:10', themes: 'Grace', points: 'He asks first' }),
    ],
    ['a date with a time and an offset', toFile({ ...NOTE, date: '2026-05-17T23:30:00.000-08:00' })],
    ['a repeated theme', toFile({ ...NOTE, themes: ['Grace', ' grace'] })],
    ['a point that has a bullet', toFile({ ...NOTE, points: ['- He asks first', ''] })],
  ])('imports with %s', (_, text) => {
    expect(parseOutlineFile(text)).toEqual({ ok: true, outlines: [EXPECTED_OUTLINE] });
  });

  test('treats null as an absent optional field', () => {
    expect(readOutlines({ ...NOTE, speaker: null, passages: null, themes: null, points: null })).toEqual([
      { ...EXPECTED_OUTLINE, speaker: '', refs: [], themes: [], body: '' },
    ]);
  });

  test('keeps a passage that does not parse as body text', () => {
    expect(readOutlines({ ...NOTE, passages: ['John 4:10', 'John 4:99'] })).toEqual([
      { ...EXPECTED_OUTLINE, body: 'John 4:99\n\n- He asks first' },
    ]);
  });

  test('holds up to 200 notes', () => {
    expect(readOutlines(Array(200).fill(NOTE))).toHaveLength(200);
  });

  test('has each ignored key listed once', () => {
    const text = `\ufeff${toFile([
      { ...NOTE, church: 'a' },
      { Title: 'b', DATE: NOTE.date, church: 'c', url: 'd' },
    ])}`;
    expect(listIgnoredKeys(text)).toEqual(['church', 'url']);
  });
});

describe('an invalid file', () => {
  test('has every error listed with its line, note and field', () => {
    const text = [
      '[',
      '{"date": "2026-05-17"},',
      '{"title": "B",',
      '"date": "2026-02-30",',
      '"points": ["a", 7]}',
      ']',
    ];
    expect(listErrors(text.join('\n'))).toEqual([
      buildExpectedError(2, /^Note 1: The title is missing/),
      buildExpectedError(4, /^Note 2 \(“B”\), date: “2026-02-30” isn’t a day/),
      buildExpectedError(5, /^Note 2 \(“B”\), points: This should be plain text/),
    ]);
  });

  test.each([
    ['an ambiguous date', '"date": "03/04/2026"', /date: “03\/04\/2026” could mean two different days/],
    ['February 29 in a common year', '"date": "2027-02-29"', /isn’t a day on the calendar/],
    ['text after the date', '"date": "2026-05-17 or so"', /year-month-day/],
    ['a numeric date', '"date": 20260517', /date: The date needs double quotes/],
    ['a repeated key', '"date": "2026-05-17", "Title": "B"', /title: This appears twice/],
    ['a missing comma', '"date": "2026-05-17"\n"speaker": "B"', /date: A comma is missing/],
    ['a trailing comma', '"date": "2026-05-17",', /Remove the comma/],
    ['curly quotes', '"date": “2026-05-17”', /straight double quotes/],
    ['an unclosed string', '"date": "2026-05-17,\n"speaker": "B"', /date: A closing double quote/],
    ['an unescaped quote', '"speaker": "Jo "Red" Lee"', /write \\" for a quote/],
    ['a comment', '"date": "2026-05-17" // Easter', /Comments/],
  ])('gets one error for %s', (_, line, expectedMessage) => {
    expect(listErrors(`{\r\n"title": "A",\r\n${line}\r\n}`)).toEqual([
      buildExpectedError(3, expectedMessage),
    ]);
  });

  test('has its field errors listed beside a missing comma', () => {
    expect(listErrors('[{"title": "A", "date": "2026-05-17"}\n{"title": "B"}]')).toEqual([
      buildExpectedError(1, /comma is missing/),
      buildExpectedError(2, /date is missing/),
    ]);
  });

  test.each([
    ['is empty', ' \n', /no notes/],
    ['holds an empty array', '[]', /no notes/],
    ['is prose', 'Sunday notes\nmore notes', /isn’t a sermon outline/],
    ['is cut short', '{"title": "A"\n', /closing curly bracket/],
    ['holds a string as a note', '["A"]', /^Note 1: Each note goes between/],
    ['holds 201 notes', JSON.stringify(Array(201).fill(NOTE)), /201 notes/],
    ['exceeds 5 MB in bytes', toFile({ ...NOTE, points: 'é'.repeat(MAX_FILE_BYTE_COUNT / 2) }), /5 MB/],
    ['nests deeper than the call stack', '['.repeat(200_000), /isn’t a sermon outline/],
  ])('is rejected when it %s', (_, text, expectedMessage) => {
    expect(listErrors(text)).toEqual([buildExpectedError(1, expectedMessage)]);
  });
});

test('returns valid JSON as outlines or errors on existing lines for arbitrary input', () => {
  const file = toFile([NOTE, NOTE]);
  const mutatedFile = fc
    .tuple(
      fc.nat(file.length),
      fc.nat(8),
      fc.string({ unit: fc.constantFrom(...'"\',:[]{}\\/\n\t\u00a0x1'), maxLength: 3 }),
    )
    .map(([index, length, insertion]) => file.slice(0, index) + insertion + file.slice(index + length));
  fc.assert(
    fc.property(fc.oneof(mutatedFile, fc.json(), fc.string({ unit: 'binary' })), (text) => {
      const result = parseOutlineFile(text);
      if (result.ok) return expect(() => listIgnoredKeys(text)).not.toThrow();
      const lineNumbers = result.errors.map((error) => error.lineNumber);
      expect(lineNumbers[0]).toBeGreaterThanOrEqual(1);
      expect(Math.max(...lineNumbers)).toBeLessThanOrEqual(text.split(/\r\n?|\n/).length);
    }),
    { numRuns: 3000 },
  );
});

test('reads a file inside a Markdown code fence like a clean one', () => {
  const text = '{"title": "Rest", "date": "2026-03-04"}';
  expect(parseOutlineFile(`\`\`\`json\n${text}\n\`\`\`\n`)).toEqual(parseOutlineFile(text));
});

test('counts the line of a code fence in line numbers', () => {
  expect(parseOutlineFile('```json\n{"title": "Rest",\n"date": "2026-02-30"}\n```')).toMatchObject({
    errors: [{ lineNumber: 3 }],
  });
});
