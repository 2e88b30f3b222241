import { createScriptureRepository } from '../src/database/bible/createScriptureRepository';
import type { BibleVerse, VerseStyle } from '../src/models/BibleVerse';
import type { BibleVersion } from '../src/models/BibleVersion';
import { openAssetDatabase } from '../test/createTestDatabase';

// These tests read the committed asset, so they need none of the script's sources.
const database = openAssetDatabase('scripture.db');
const repository = createScriptureRepository(database);

async function getVerse(
  version: BibleVersion,
  book: number,
  chapter: number,
  verse: number,
): Promise<BibleVerse> {
  const [bibleVerse] = await repository.getVerses(version, [{ book, chapter, verseStart: verse }]);
  if (!bibleVerse) throw new Error(`No verse ${book}.${chapter}.${verse}`);
  return bibleVerse;
}

function getStyledTexts({ text, spans }: BibleVerse, style: VerseStyle): string[] {
  return spans
    .filter((span) => span.style === style)
    .map((span) => text.slice(span.startIndex, span.endIndex));
}

test.each([
  ['KJV', 31_102],
  ['WEB', 31_095 + 3],
])('the %s has 66 books, 1,189 chapters, %i verses and 116 Psalm titles', async (version, verseCount) => {
  const counts = await database.getFirst(
    `SELECT count(DISTINCT book) AS bookCount, count(DISTINCT book * 1000 + chapter) AS chapterCount,
            count(*) AS verseCount, sum(headings ->> '$[0].kind' = 'title') AS titleCount
     FROM bible_verses WHERE version = ?`,
    [version],
  );
  expect(counts).toEqual({ bookCount: 66, chapterCount: 1189, verseCount, titleCount: 116 });
});

test.each(['KJV', 'WEB'] as const)('Psalm 119 has 176 verses and 22 headings in the %s', async (version) => {
  const verses = await repository.getVerses(version, [
    { book: 19, chapter: 119, verseStart: 1, verseEnd: 999 },
  ]);
  expect(verses).toHaveLength(176);
  expect(verses.flatMap((verse) => verse.headings)).toHaveLength(22);
  expect(verses[0]?.headings).toEqual([
    { kind: 'acrostic', index: 0, text: expect.stringContaining('ALEPH') },
  ]);
});

test('Psalm 23:1 has its title, italics and divine name outside its text', async () => {
  const verse = await getVerse('KJV', 19, 23, 1);
  expect(verse.text).toBe('The LORD is my shepherd; I shall not want.');
  expect(verse.headings).toEqual([{ kind: 'title', index: 0, text: 'A Psalm of David.' }]);
  expect(getStyledTexts(verse, 'added')).toEqual(['is']);
  expect(getStyledTexts(verse, 'divineName')).toEqual(['LORD']);
});

test.each([
  ['markup', /[\\<>¶&]/],
  ['stray spaces', /^ | $| {2}| [,.;:?!”’)]/],
  ['concatenated words', /[a-z][A-Z]|[,;:.?!”][A-Za-z“]/],
])('no verse contains %s', async (_, pattern) => {
  const rows = await database.getAll<{ text: string }>('SELECT text FROM bible_verses');
  expect(rows.filter(({ text }) => pattern.test(text))).toEqual([]);
});

test.each([
  ['KJV', 43, 3, 3, /he cannot see/],
  ['KJV', 58, 4, 16, /come boldly unto/],
  ['KJV', 45, 16, 27, /for ever\. Amen\.$/],
  ['WEB', 1, 1, 1, /God created/],
  ['WEB', 45, 14, 23, /is sin\.$/],
  ['WEB', 45, 16, 25, /^Now to him .* long ages,$/],
  ['WEB', 45, 16, 27, /^to the only wise God/],
  ['WEB', 66, 22, 21, /^The grace of the Lord Jesus Christ be with all the saints\. Amen\.$/],
] as const)('%s %i.%i.%i matches %s', async (version, book, chapter, verse, expectedPattern) => {
  expect((await getVerse(version, book, chapter, verse)).text).toMatch(expectedPattern);
});

test('Exodus 32:14 marks the divine name that has no opening tag in the source', async () => {
  expect(getStyledTexts(await getVerse('KJV', 2, 32, 14), 'divineName')).toEqual(['LORD']);
});

test('words of Jesus keep their range after a split word is joined', async () => {
  expect(getStyledTexts(await getVerse('KJV', 43, 3, 3), 'wordsOfJesus')).toEqual([
    expect.stringMatching(/^Verily, verily.* kingdom of God\.$/),
  ]);
});

test('speaker labels in the Song of Solomon are headings at their offset', async () => {
  const { text, headings } = await getVerse('WEB', 22, 1, 4);
  expect(headings.map((heading) => [heading.text, text.slice(heading.index, heading.index + 8)])).toEqual([
    ['Friends', 'We will '],
    ['Beloved', 'They are'],
  ]);
});
