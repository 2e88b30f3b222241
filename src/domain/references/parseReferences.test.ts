import fc from 'fast-check';

import { BOOKS } from '../../data/books';
import { formatReferences } from './formatReferences';
import { parseReferences } from './parseReferences';
import { isValidVerseRef } from './verseRefs';

function listFormattedMatches(text: string): string[] {
  return parseReferences(text).map((match) => formatReferences(match.refs));
}

function listMatchedTexts(text: string): string[] {
  return parseReferences(text).map((match) => text.slice(match.startIndex, match.endIndex));
}

test('returns the span and the refs of a reference', () => {
  expect(parseReferences('See Mic 7:18-19 today')).toEqual([
    { startIndex: 4, endIndex: 15, refs: [{ book: 33, chapter: 7, verseStart: 18, verseEnd: 19 }] },
  ]);
});

test('omits verseEnd for a single verse', () => {
  expect(parseReferences('Ruth 2:12')[0]?.refs).toStrictEqual([{ book: 8, chapter: 2, verseStart: 12 }]);
});

test('represents a whole chapter as verses 1 to its last', () => {
  expect(parseReferences('Psalm 119')[0]?.refs).toEqual([
    { book: 19, chapter: 119, verseStart: 1, verseEnd: 176 },
  ]);
});

test('splits a range that crosses a chapter into one ref per chapter', () => {
  expect(parseReferences('Heb 4:14-5:3')[0]?.refs).toEqual([
    { book: 58, chapter: 4, verseStart: 14, verseEnd: 16 },
    { book: 58, chapter: 5, verseStart: 1, verseEnd: 3 },
  ]);
});

test('recognises the name and the short name of every book', () => {
  const parsedBooks = BOOKS.map(({ name, shortName }) =>
    parseReferences(`${name} 1:2, ${shortName}. 1:2`).map((match) => match.refs[0]?.book),
  );
  expect(parsedBooks).toEqual(BOOKS.map((book) => [book.number, book.number]));
});

test.each([
  ['eph 1:7', 'Ephesians 1:7'],
  ['LUKE 2:14', 'Luke 2:14'],
  ['Habbakuk 3:17', 'Habakkuk 3:17'],
  ['song of songs 2:4', 'Song of Solomon 2:4'],
  ['Is 40:8', 'Isaiah 40:8'],
  ['is 40:8', 'Isaiah 40:8'],
  ['II Kings 5:1', '2 Kings 5:1'],
  ['First Peter 2:9', '1 Peter 2:9'],
  ['3rd John 4', '3 John 1:4'],
  ['1Sam.3.10', '1 Samuel 3:10'],
  ['1. Cor 15:58', '1 Corinthians 15:58'],
  ['Acts  9 : 3 – 6', 'Acts 9:3–6'],
  ['Mark\u00a04:39', 'Mark 4:39'],
  ['Luke 10 v. 27', 'Luke 10:27'],
  ['Luke chapter 10, verses 25 through 37', 'Luke 10:25–37'],
  ['Micah 6:8b', 'Micah 6:8'],
  ['Luke 15:11ff', 'Luke 15:11–32'],
  ['John 14:1, 6, 15-17', 'John 14:1, 6, 15–17'],
  ['John 14:1; 15', 'John 14:1; 15'],
  ['John 14:1, 15:5 and 7', 'John 14:1; 15:5, 7'],
  ['Psalm 1, 19', 'Psalm 1; 19'],
  ['Ruth 1-4', 'Ruth 1–4'],
  ['Genesis 1-2:3', 'Genesis 1:1–2:3'],
  ['Jude 9', 'Jude 1:9'],
  ['Jude 1', 'Jude 1'],
  ['Philemon 1, 4-7', 'Philemon 1:1, 4–7'],
  ['Job 1', 'Job 1'],
  ['we are in acts 2', 'Acts 2'],
  ['Jhon 3:16', 'John 3:16'],
  ['Leviticous 19:2', 'Leviticus 19:2'],
  ['Hebews 11:1', 'Hebrews 11:1'],
  ['2 Timithy 1:7', '2 Timothy 1:7'],
  ['Roman’s 8:28', 'Romans 8:28'],
  ['Luke - 4:18', 'Luke 4:18'],
  ['Luke 4：18~19', 'Luke 4:18–19'],
  ['Prov 3:5+7', 'Proverbs 3:5, 7'],
  ['luke 4 18-19', 'Luke 4:18–19'],
  ['Jude v24', 'Jude 1:24'],
  ['Luke 2 - 3 things to know', 'Luke 2'],
  ['Isaiah 53:4 - 6 points to Christ', 'Isaiah 53:4–6'],
  ['job 1:21', 'Job 1:21'],
])('parses %j as %s', (text, expectedReference) => {
  expect(listFormattedMatches(text)).toEqual([expectedReference]);
});

test.each([
  'John 22:1',
  'John 3:16-99',
  'John 3:16-10',
  'John 3:0',
  'John 0',
  'John 20-22',
  'John 3:37-4:2',
  'Jude 26',
  '2 John 2:1',
  '3 Peter 1:1',
  'Hezekiah 3:16',
  'John\n3:16',
  'I am 5',
  'the time is 10:30',
  'THE TIME IS 10:30',
  'Is 10:30 too early?',
  'the score is 3:1',
  'job 1',
  'please mark 3 pages',
  'Potluck on Mar 3',
  'meet John 10:30 am',
  'I thanked John. 3 people came',
  'gave Mark 10%',
  'I called John 3 times',
  'met Ruth 2 weeks ago',
  'Daniel 3rd row',
  'landmark 5:3',
  'either 3:15 or 4',
  'Jane 3:15',
  'Romano 8',
  'John, 3 others and I',
  'John v 3',
  'Mar 3 27',
  'Ruth 3 kids',
])('leaves %j as plain text', (text) => {
  expect(parseReferences(text)).toEqual([]);
});

test.each([
  ['John 3:16 and 2 friends', ['John 3:16']],
  ['John 3:16 and 20 friends', ['John 3:16']],
  ['John 3:16 and 17 tell us', ['John 3:16 and 17']],
  ['John 3:16, 2 friends said', ['John 3:16']],
  ['John 3:16, 99', ['John 3:16']],
  ['Romans 8 - 3 promises', ['Romans 8']],
  ['Acts 2, 3,000 were added', ['Acts 2']],
  ['In Acts 2 Peter preached', ['Acts 2']],
  ['Psalm 23 1 Cor 13', ['Psalm 23', '1 Cor 13']],
  ['Luke 15 3 parables', ['Luke 15']],
  ['Acts 2 2027', ['Acts 2']],
  ['(Luke 4:18).', ['Luke 4:18']],
  ['Luke 4:18,\n19', ['Luke 4:18']],
  ['1\nJohn 4:8', ['John 4:8']],
  ['2. John 15:5', ['John 15:5']],
  ['John 15:5, 1 John 4:8', ['John 15:5', '1 John 4:8']],
  ['John 15:1 - 2 Peter 1:3', ['John 15:1', '2 Peter 1:3']],
  ['Mark 1 Peter 5:7 in your Bible', ['1 Peter 5:7']],
  ['the key is 1 John 4:8', ['1 John 4:8']],
])('links only the reference in %j', (text, expectedTexts) => {
  expect(listMatchedTexts(text)).toEqual(expectedTexts);
});

test('returns ordered, single-line matches of valid refs for arbitrary text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'John',
      'Jude',
      'Ps',
      'is',
      'I',
      ' ',
      ' ',
      ':',
      '-',
      ',',
      ';',
      '.',
      'v',
      'ff',
      'and',
      '\n',
    ),
    fc.nat(30).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 60, size: 'max' }), (fragments) => {
      const text = fragments.join('');
      let previousEndIndex = 0;
      for (const { startIndex, endIndex, refs } of parseReferences(text)) {
        expect(startIndex).toBeGreaterThanOrEqual(previousEndIndex);
        expect(text.slice(startIndex, endIndex)).toMatch(/^.+$/);
        expect(refs.length > 0 && refs.every(isValidVerseRef)).toBe(true);
        previousEndIndex = endIndex;
      }
    }),
    { numRuns: 2000 },
  );
});

test.each(['John ', '1 ', 'John 3:16, ', 'John 3 ', ' ', '1', 'a', 'Romnas - 8:'])(
  'parses 20,000 repetitions of %j into valid refs',
  (fragment) => {
    const refs = parseReferences(`Luke 4:18\n${fragment.repeat(20_000)}`).flatMap((match) => match.refs);
    expect(refs.length > 0 && refs.every(isValidVerseRef)).toBe(true);
  },
);
