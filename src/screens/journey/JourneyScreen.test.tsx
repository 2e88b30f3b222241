import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { seedPrayer } from '../../../test/seedPrayer';
import { createPrayerLogRepository } from '../../database/prayers/createPrayerLogRepository';
import { createPrayerRepository } from '../../database/prayers/createPrayerRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';
import type { PrayerContent } from '../../models/Prayer';
import { dispatchLockEvent } from '../../stores/lockStore';

async function seedAnsweredPrayer(
  context: RepositoryContext,
  content: Partial<PrayerContent>,
  prayerId = 'prayer-1',
): Promise<void> {
  await seedPrayer(context, content, prayerId);
  await createPrayerLogRepository(context).setPrayed(prayerId, '2027-01-11', true);
  await createPrayerRepository(context).recordAnswer(prayerId, {
    text: `Answer to ${prayerId}`,
    date: '2027-01-11',
  });
}

it('welcomes an empty journal and says when the review opens', async () => {
  await renderScreen('Journey');

  expect(await screen.findByText('Your journey gathers here')).toBeOnTheScreen();
  expect(screen.getByText('Your review of 2027 opens on December 1.')).toBeOnTheScreen();
});

it('offers the current year’s review on December 1', async () => {
  const services = createTestServices();
  services.clock.setTime('2027-12-01T00:00');
  await renderScreen('Journey', { services });

  expect(await screen.findByRole('button', { name: /^2027 in review/ })).toBeOnTheScreen();
});

it('opens the note of a lesson', async () => {
  await renderScreen('Journey', {
    seed: (context) =>
      saveTestNote(context, {
        title: 'Alive to God',
        body: 'Sin is a former owner.',
        lessonText: 'Grace reigns.',
      }),
  });
  await pressControl(/Grace reigns/);

  expect(await screen.findByText('Sin is a former owner.')).toBeOnTheScreen();
});

it('opens an answered prayer', async () => {
  await renderScreen('Journey', {
    seed: (context) => seedAnsweredPrayer(context, { title: 'A job for Daniel' }),
  });
  await pressControl(/^A job for Daniel/);

  expect(await screen.findByText('Answer to prayer-1')).toBeOnTheScreen();
});

it('searches for a theme', async () => {
  await renderScreen('Journey', {
    seed: (context) => saveTestNote(context, { title: 'Alive to God', themes: ['Grace'] }),
  });
  await pressControl('Grace, 1 time');

  expect(await screen.findByText('Alive to God')).toBeOnTheScreen();
});

it('lists the lessons beyond the newest three', async () => {
  await renderScreen('Journey', {
    seed: async (context) => {
      for (const day of [1, 2, 3, 4])
        await saveTestNote(context, { date: `2027-01-0${day}`, lessonText: `Lesson ${day}` });
    },
  });
  await pressControl('Reread all 4 lessons');

  expect(await screen.findByText('“Lesson 1”')).toBeOnTheScreen();
});

it('lists every answered prayer with its answer', async () => {
  await renderScreen('Journey', {
    seed: async (context) => {
      for (const prayerId of ['first', 'second', 'third']) await seedAnsweredPrayer(context, {}, prayerId);
    },
  });
  await pressControl('Reread all 3 answered prayers');

  expect(await screen.findAllByText(/^Answer to/)).toHaveLength(3);
});

describe('a private prayer', () => {
  const seed = (context: RepositoryContext): Promise<void> =>
    seedAnsweredPrayer(context, { title: 'Our marriage', themes: ['Reconciliation'], isPrivate: true });

  it('leaves Journey empty while locked', async () => {
    await renderScreen('Journey', { seed });

    expect(await screen.findByText('Your journey gathers here')).toBeOnTheScreen();
    expect(screen.getByLabelText('Prayed this week: not yet')).toBeOnTheScreen();
  });

  it('is removed on locking, also while another tab is open', async () => {
    await renderScreen('Journey', { seed });
    await act(async () => dispatchLockEvent({ type: 'privateUnlocked' }));
    await screen.findByText('Our marriage');
    await pressControl('Notes', 'tab');
    await act(async () => dispatchLockEvent({ type: 'privateLocked' }));

    await waitFor(() =>
      expect(screen.queryByText(/Our marriage|Reconciliation/, { includeHiddenElements: true })).toBeNull(),
    );
  });
});
