import fc from 'fast-check';

import askQuestions from '../../../dev/demo/askQuestions.json';
import { askJournal, findMissedQuestions, listAskTitles } from '../../../dev/demo/evaluateAsk';
import { seedDemoJournal } from '../../../dev/demo/seedDemoJournal';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { seedPrayer } from '../../../test/seedPrayer';
import { createPrayerLogRepository } from '../prayers/createPrayerLogRepository';

const ROMANS_8 = { book: 45, chapter: 8, verseStart: 1, verseEnd: 11 };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test('ranks exact before related words, and headings before body text', async () => {
  await saveTestNote(context, { title: 'Exact lesson', lessonText: 'Do not worry.', date: '2026-01-04' });
  await saveTestNote(context, { title: 'Exact body', body: 'I worried.', date: '2026-02-01' });
  await saveTestNote(context, { title: 'Related theme', themes: ['Anxiety'], date: '2026-03-01' });
  await saveTestNote(context, { title: 'Related body', body: 'I was anxious.', date: '2026-04-05' });
  await saveTestNote(context, { title: 'Unrelated', body: 'Harvest festival.' });
  expect(await listAskTitles(context, 'worry')).toEqual([
    'Exact lesson',
    'Exact body',
    'Related theme',
    'Related body',
  ]);
});

test('ranks a synonym before a looser related word', async () => {
  await saveTestNote(context, { title: 'Synonym', body: 'I was anxious.', date: '2026-01-04' });
  await saveTestNote(context, { title: 'Looser', body: 'Take care.', date: '2026-02-01' });
  expect(await listAskTitles(context, 'worry')).toEqual(['Synonym', 'Looser']);
});

test('reports the related words that matched', async () => {
  await saveTestNote(context, { title: 'Scan', body: 'I worry, and I am anxious.' });
  expect((await askJournal(context, 'worry')).relatedWords).toEqual(['anxious']);
});

test('ranks a note on a passage before a newer one that cites it', async () => {
  await saveTestNote(context, { title: 'On it', refs: [ROMANS_8], date: '2020-01-05' });
  await saveTestNote(context, { title: 'Cites it', refs: [{ ...ROMANS_8, book: 43 }], body: 'See Rom 8:1' });
  expect(await listAskTitles(context, 'notes on Romans 8')).toEqual(['On it', 'Cites it']);
});

test('finds an old prayer by the days on which it was prayed', async () => {
  context.clock.setTime('2026-06-01T09:00:00');
  await seedPrayer(context, { title: 'Prayed' }, 'prayed');
  await seedPrayer(context, { title: 'Not prayed' });
  context.clock.setTime('2027-01-11T09:00:00');
  await createPrayerLogRepository(context).setPrayed('prayed', '2027-01-09', true);
  expect(await listAskTitles(context, 'what did I pray about last week')).toEqual(['Prayed']);
});

test('returns at most 10 results', async () => {
  for (let index = 0; index < 11; index++) await saveTestNote(context, { title: 'Grace' });
  expect(await listAskTitles(context, 'grace')).toHaveLength(10);
});

test.each(['what did God say about penguins', 'what is it?', ''])('returns nothing for %j', async (text) => {
  await saveTestNote(context, { title: 'What it is', body: 'God is good.' });
  expect(await listAskTitles(context, text)).toEqual([]);
});

describe('on the demo journal', () => {
  beforeEach(() => seedDemoJournal(context));

  test('has the expected item in the top 3 for at least 90% of the model-labelled questions', async () => {
    const missedQuestions = await findMissedQuestions(askQuestions, (text) => listAskTitles(context, text));
    expect(missedQuestions.length).toBeLessThanOrEqual(askQuestions.length / 10);
  });

  test('lists exactly the prayers that were answered in a month', async () => {
    expect((await listAskTitles(context, 'which prayers were answered in March')).sort()).toEqual([
      'A friend for Ben',
      'Money for the boiler',
      'Peter’s knee operation',
    ]);
  });

  test('lists no answered prayer for a question about unanswered ones', async () => {
    const { results } = await askJournal(context, 'which prayers haven’t been answered');
    expect(new Set(results.map(({ kind, answeredDate }) => `${kind} ${answeredDate}`))).toEqual(
      new Set(['prayer null']),
    );
  });

  test('lists only the notes of a named speaker', async () => {
    const { results } = await askJournal(context, 'what has Pastor Okafor said about grace');
    expect(new Set(results.map(({ speaker }) => speaker))).toEqual(new Set(['Pastor Okafor']));
  });

  test('keeps every marked range inside its snippet, for arbitrary input', async () => {
    const wordArbitrary = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 5 }),
      fc.constantFrom(
        ...askQuestions.flatMap(({ question }) => question.split(' ')),
        '"',
        '*',
        'Psalms 1-150',
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(wordArbitrary), async (words) => {
        for (const { snippet } of (await askJournal(context, words.join(' '))).results) {
          expect(
            snippet.ranges.every((range) => range.startIndex >= 0 && range.endIndex <= snippet.text.length),
          ).toBe(true);
        }
      }),
      { numRuns: 300 },
    );
  });
});
