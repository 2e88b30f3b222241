import askQuestions from '../../../dev/demo/askQuestions.json';
import { askJournal, listAskTitles } from '../../../dev/demo/evaluateAsk';
import { seedDemoJournal } from '../../../dev/demo/seedDemoJournal';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { seedPrayer } from '../../../test/seedPrayer';
import { parseSearchQuery } from '../../domain/search/parseSearchQuery';
import type { JournalFilters } from '../../models/JournalSearch';
import { createPrayerLogRepository } from '../prayers/createPrayerLogRepository';
import { createPrayerRepository } from '../prayers/createPrayerRepository';
import { createFilterRepository } from './createFilterRepository';
import { createRecentQueryRepository } from './createRecentQueryRepository';
import { createSearchRepository } from './createSearchRepository';

const SEARCHES: [string, JournalFilters][] = [
  ['zebra', {}],
  ['zeb', {}],
  ['hope', {}],
  ['', { theme: 'Secret' }],
  ['', { book: 31 }],
  ['', { dates: { startDate: '2027-01-01', endDate: '2027-01-31' } }],
];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** One per question, holding its words, so that any use of index-wide statistics changes a ranking. */
async function seedPrivatePrayers(): Promise<void> {
  context.setPrivateUnlocked(true);
  for (const [index, { question }] of askQuestions.entries()) {
    const prayerId = `private-${index}`;
    const ref = { book: 31, chapter: 1, verseStart: 1 };
    await seedPrayer(
      context,
      { title: 'Zebra hope', body: question, themes: ['Secret', 'Work'], ref, isPrivate: true },
      prayerId,
    );
    await createPrayerLogRepository(context).setPrayed(prayerId, '2027-01-05', true);
    await createPrayerRepository(context).recordAnswer(prayerId, { text: 'Zebra', date: '2027-01-11' });
  }
  context.setPrivateUnlocked(false);
}

describe.each([
  [
    'Ask result, order or snippet',
    () => Promise.all(askQuestions.map(({ question }) => askJournal(context, question))),
  ],
  [
    'search result, count or snippet',
    () =>
      Promise.all(
        SEARCHES.map(([text, filters]) =>
          createSearchRepository(context).searchGroups({ query: parseSearchQuery(text), filters }, 3),
        ),
      ),
  ],
  ['filter chip or its order', () => createFilterRepository(context).getFilterOptions()],
])('%s', (_description, readOutput: () => Promise<unknown>) => {
  beforeEach(() => seedDemoJournal(context));

  test('is unchanged by locked private prayers', async () => {
    const expectedOutput = await readOutput();
    await seedPrivatePrayers();
    expect(await readOutput()).toEqual(expectedOutput);
  });

  test('includes them once unlocked', async () => {
    await seedPrivatePrayers();
    context.setPrivateUnlocked(true);
    expect(JSON.stringify(await readOutput())).toMatch(/Zebra hope|Secret/);
  });
});

test('a prayer leaves the results when it is made private', async () => {
  await seedPrayer(context, { title: 'Zebra' }, 'prayer');
  await seedPrayer(context, { title: 'Zebra', isPrivate: true }, 'prayer');
  expect(await listAskTitles(context, 'zebra')).toEqual([]);
});

describe('recent queries', () => {
  test('omit a journal query made while unlocked', async () => {
    context.setPrivateUnlocked(true);
    await createRecentQueryRepository(context).addQuery('journal', 'zebra');
    expect(await createRecentQueryRepository(context).listQueries('journal')).toEqual([]);
  });

  test('are cleared when a prayer is made private', async () => {
    await seedPrayer(context, { title: 'Zebra' }, 'prayer');
    await createRecentQueryRepository(context).addQuery('journal', 'zebra');
    await seedPrayer(context, { title: 'Zebra', isPrivate: true }, 'prayer');
    expect(await createRecentQueryRepository(context).listQueries('journal')).toEqual([]);
  });

  test('are the newest 8, without repeats', async () => {
    const repository = createRecentQueryRepository(context);
    for (const query of 'a b c d e f g h i C'.split(' ')) await repository.addQuery('journal', query);
    expect(await repository.listQueries('journal')).toEqual('C i h g f e d b'.split(' '));
  });
});
