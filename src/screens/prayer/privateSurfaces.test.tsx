import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildPrayerContent } from '../../../test/factories/buildPrayerContent';
import { buildReminder } from '../../../test/factories/buildReminder';
import { pressControl } from '../../../test/pressControl';
import { cycleThroughBackground, findSecretTexts } from '../../../test/privacyChecks';
import { renderScreen } from '../../../test/renderScreen';
import { seedPrayer } from '../../../test/seedPrayer';
import { createPrayerDraftRepository } from '../../database/prayers/createPrayerDraftRepository';
import { createPrayerRepository } from '../../database/prayers/createPrayerRepository';
import { createPrayerTrashRepository } from '../../database/prayers/createPrayerTrashRepository';
import { createReminderRepository } from '../../database/reminders/createReminderRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';
import { dispatchLockEvent } from '../../stores/lockStore';

interface Surface {
  name: string;
  route: Parameters<typeof renderScreen>[0];
  open?(): Promise<void>;
}

const VERSE_REF = { book: 65, chapter: 1, verseStart: 2 };

/** One prayer in each state, with `label` in every text. */
async function seedEveryState(context: RepositoryContext, label: string, isPrivate: boolean): Promise<void> {
  const prayers = createPrayerRepository(context);
  const content = {
    title: `${label} title`,
    body: `${label} healing`,
    themes: [label],
    ref: VERSE_REF,
    isPrivate,
  };
  for (const state of ['active', 'answered', 'archived', 'trashed'])
    await seedPrayer(context, content, `${label}-${state}`);
  await prayers.recordAnswer(`${label}-answered`, { text: `${label} answer`, date: '2027-12-01' });
  await prayers.archivePrayer(`${label}-archived`);
  await createPrayerTrashRepository(context).trashPrayer(`${label}-trashed`);
  await createPrayerDraftRepository(context).saveDraft(`${label}-draft`, buildPrayerContent(content));
  await createReminderRepository(context).saveReminder(
    buildReminder({ id: label, target: { type: 'prayer', id: `${label}-active` } }),
  );
}

async function renderJournal(route: Surface['route']): Promise<void> {
  const services = createTestServices();
  services.clock.setTime('2027-12-01T09:00');
  await renderScreen(route, {
    services,
    seed: async (context) => {
      await seedEveryState(context, 'Secret', true);
      services.clock.advanceTime(1000);
      await seedEveryState(context, 'Shared', false);
    },
  });
}

function findPublicTexts(): Promise<unknown> {
  return screen.findAllByText(/Shared/, { includeHiddenElements: true });
}

// The unlock shows that the surface can hold the prayer. A query without `meta.reads` fails there or at the lock.
test.each<Surface>([
  { name: 'the active list and its drafts', route: 'Prayer' },
  { name: 'the answered list', route: 'Prayer', open: () => pressControl('Answered', 'radio') },
  { name: 'the archive', route: { name: 'ArchivedPrayers' } },
  { name: 'pray-through', route: { name: 'PrayThrough' } },
  { name: 'theme suggestions', route: { name: 'PrayerEditor' } },
  { name: 'the trash', route: { name: 'DeletedItems' } },
  { name: 'the reminder list', route: { name: 'Reminders' } },
  {
    name: 'the margin',
    route: { name: 'Reader', params: { refs: [VERSE_REF] } },
    open: () => pressControl('3 prayers'),
  },
  { name: 'search', route: { name: 'JournalSearch', params: { query: 'title answer' } } },
  { name: 'Ask', route: { name: 'JournalSearch', params: { query: 'healing', mode: 'ask' } } },
  { name: 'the theme filter', route: { name: 'JournalSearch' }, open: () => pressControl('Filter by theme') },
  { name: 'Journey', route: 'Journey' },
  { name: 'Journey’s answered prayers', route: { name: 'AnsweredPrayers' } },
  { name: 'the year review', route: { name: 'YearReview', params: { year: 2027 } } },
])('a private prayer is in $name only while unlocked', async ({ route, open }) => {
  await renderJournal(route);
  await open?.();
  await findPublicTexts();
  expect(findSecretTexts()).toEqual([]);

  await act(async () => dispatchLockEvent({ type: 'privateUnlocked' }));
  await waitFor(() => expect(findSecretTexts()).not.toEqual([]));

  await cycleThroughBackground();
  await waitFor(() => expect(findSecretTexts()).toEqual([]));
});

test('Today follows up on a public prayer and not on an older private one', async () => {
  const services = createTestServices();
  await renderScreen('Today', {
    services,
    seed: async (context) => {
      for (const [title, isPrivate] of [
        ['Secret title', true],
        ['Shared title', false],
      ] as const) {
        await seedPrayer(context, { title, isPrivate }, title);
        services.clock.setTime(isPrivate ? '2027-02-01T09:00' : '2027-02-15T09:00');
      }
    },
  });
  await findPublicTexts();
  expect(findSecretTexts()).toEqual([]);
});
