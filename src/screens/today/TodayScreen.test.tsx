import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildNoteContent } from '../../../test/factories/buildNoteContent';
import { buildPrayerContent } from '../../../test/factories/buildPrayerContent';
import { buildStudyOptions } from '../../../test/factories/buildStudyOptions';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pressControl } from '../../../test/pressControl';
import { renderScreen, setAppState } from '../../../test/renderScreen';
import { createNoteRepository } from '../../database/notes/createNoteRepository';
import { createPlanRepository } from '../../database/plans/createPlanRepository';
import { createPrayerRepository } from '../../database/prayers/createPrayerRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';
import { createStudyRepository } from '../../database/study/createStudyRepository';

const HOUR_MS = 3_600_000;
const LESSON = 'Hope is learned in the hard weeks.';

function saveOldLesson(context: RepositoryContext): Promise<unknown> {
  return createNoteRepository({ ...context, clock: new FakeClock('2027-01-03T11:00') }).saveNote(
    'note-1',
    buildNoteContent({ title: 'Peace with God', date: '2027-01-03', lessonText: LESSON }),
  );
}

afterEach(() => jest.useRealTimers());

it('shows the promise in the chosen version, with its thought', async () => {
  await renderScreen('Today', { settings: { bibleVersion: 'WEB' } });
  expect(
    await screen.findByText('Yahweh is good to those who wait for him, to the soul who seeks him.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Lamentations 3:25 · WEB' })).toBeOnTheScreen();
  expect(screen.getByText(/^This poet had felt/)).toBeOnTheScreen();
});

it('shows the word of the day', async () => {
  await renderScreen('Today');
  expect(await screen.findByRole('button', { name: /wait.*Word of the day/ })).toBeOnTheScreen();
});

it('invites the first note and a plan on a fresh install', async () => {
  await renderScreen('Today');
  expect(await screen.findByText('Write your first note')).toBeOnTheScreen();
  expect(await screen.findByText('Choose a reading plan')).toBeOnTheScreen();
});

it('rolls over on return to the foreground', async () => {
  const { services } = await renderScreen('Today');
  await screen.findByText('Lamentations 3:25 · KJV');
  services.clock.setTime('2027-01-12T07:00');
  await setAppState('active');
  expect(await screen.findByText('James 1:5 · KJV')).toBeOnTheScreen();
});

it('rolls over at local midnight', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const services = createTestServices({ clock: new FakeClock('2027-01-11T23:00') });
  await renderScreen('Today', { services });
  await screen.findByText('Lamentations 3:25 · KJV');
  services.clock.advanceTime(HOUR_MS);
  await act(() => jest.advanceTimersByTimeAsync(HOUR_MS));
  expect(await screen.findByText('James 1:5 · KJV')).toBeOnTheScreen();
});

it('lists the plan reading of the current date', async () => {
  await renderScreen('Today', {
    seed: (context) => createPlanRepository(context).setStartDate('starter', '2027-01-10'),
  });
  expect(await screen.findByRole('button', { name: 'Genesis 1, First 30 days · Day 2' })).toBeOnTheScreen();
});

it('offers to resume an active study session', async () => {
  await renderScreen('Today', {
    seed: (context) => createStudyRepository(context).startSession(buildStudyOptions()),
  });
  expect(await screen.findByRole('button', { name: 'Continue your study, Romans 5:1–11' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start study' })).toBeNull();
});

describe('follow-up card', () => {
  it('opens the note of its lesson', async () => {
    await renderScreen('Today', { seed: saveOldLesson });
    await pressControl(`From two Sundays ago: ${LESSON}`);
    expect(await screen.findByText('Peace with God')).toBeOnTheScreen();
  });

  it('opens its prayer', async () => {
    const content = buildPrayerContent();
    await renderScreen('Today', {
      seed: (context) =>
        createPrayerRepository({ ...context, clock: new FakeClock('2027-01-01T08:00') }).savePrayer(
          'prayer-1',
          content,
        ),
    });
    await pressControl('Pray again');
    expect(await screen.findByText(content.body)).toBeOnTheScreen();
  });

  it('disappears on Not now and returns on Undo', async () => {
    await renderScreen('Today', { seed: saveOldLesson });
    await pressControl('Not now');
    await waitFor(() => expect(screen.queryByText(`“${LESSON}”`)).toBeNull());
    await pressControl('Undo');
    expect(await screen.findByText(`“${LESSON}”`)).toBeOnTheScreen();
  });

  it('stays and reports the failure when Not now cannot be saved', async () => {
    const { context } = await renderScreen('Today', { seed: saveOldLesson });
    await screen.findByText(`“${LESSON}”`);
    await injectWriteFailure(context.database, 'follow_ups');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await pressControl('Not now');
    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText(`“${LESSON}”`)).toBeOnTheScreen();
  });

  it('stays away a month after Don’t ask again', async () => {
    const { services } = await renderScreen('Today', { seed: saveOldLesson });
    await pressControl('More choices');
    await pressControl(/^Don’t ask again/);
    await screen.findByText('You won’t be asked about this again');
    services.clock.setTime('2027-02-11T09:00');
    await renderScreen('Today', { services });
    await screen.findByText('Choose a reading plan');
    expect(screen.queryByText(`“${LESSON}”`)).toBeNull();
  });
});
