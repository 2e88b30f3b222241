import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { seedDemoJournal } from '../../../../dev/demo/seedDemoJournal';
import { createTestServices, type TestServices } from '../../../../test/createTestServices';
import { saveTestNote } from '../../../../test/factories/saveTestNote';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderScreen';
import { seedPrayer } from '../../../../test/seedPrayer';
import type { RepositoryContext } from '../../../database/RepositoryContext';
import { dispatchLockEvent } from '../../../stores/lockStore';

type Seed = (context: RepositoryContext) => Promise<unknown>;

const seedNote: Seed = (context) =>
  saveTestNote(context, { date: '2027-03-07', title: 'Alive to God', lessonText: 'Grace reigns.' });
const seedPrivatePrayer: Seed = (context) =>
  seedPrayer(context, { themes: ['Reconciliation'], isPrivate: true });

async function renderReview(seed?: Seed, time = '2027-12-01T09:00'): Promise<TestServices> {
  const services = createTestServices();
  services.clock.setTime(time);
  await renderScreen({ name: 'YearReview', params: { year: 2027 } }, { services, seed });
  return services;
}

async function unlockPrivatePrayers(): Promise<void> {
  await act(async () => dispatchLockEvent({ type: 'privateUnlocked' }));
  await screen.findByText('Reconciliation', { includeHiddenElements: true });
}

it('turns through every page of a full year', async () => {
  await renderScreen({ name: 'YearReview', params: { year: 2026 } }, { seed: seedDemoJournal });
  const labels = [
    'What you heard',
    'Where the year was spent',
    'What was on your heart',
    'When you prayed',
    'What was answered',
    'What you learned',
    'Lamentations 3:22–23 · KJV',
  ];
  for (const label of labels) {
    await pressControl('Next page');
    expect(await screen.findByText(label)).toBeOnTheScreen();
  }
});

it('follows a swipe', async () => {
  await renderReview(seedNote);
  fireEvent.scroll(await screen.findByTestId('review-pager'), {
    nativeEvent: { contentOffset: { x: Dimensions.get('window').width } },
  });

  expect(screen.getByLabelText('Page 2 of 4')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'One sermon, kept' })).toBeOnTheScreen();
});

it('stays closed on November 30', async () => {
  await renderReview(seedNote, '2027-11-30T23:59');

  expect(await screen.findByText('This year is still being written')).toBeOnTheScreen();
});

it('shows an empty state when the year has only a locked private prayer', async () => {
  await renderReview(seedPrivatePrayer);

  expect(await screen.findByText('A quiet year so far')).toBeOnTheScreen();
});

describe('the PDF', () => {
  it('omits a private prayer that the screen shows', async () => {
    const { fileService } = await renderReview(async (context) => {
      await seedNote(context);
      await seedPrivatePrayer(context);
    });
    await unlockPrivatePrayers();
    await pressControl('Save review as PDF');
    await waitFor(() => expect(fileService.sharedPdfs).toHaveLength(1));

    expect(fileService.sharedPdfs[0]?.fileName).toBe('Sheaf 2027 in review.pdf');
    expect(fileService.sharedPdfs[0]?.html).toContain('Grace reigns.');
    expect(fileService.sharedPdfs[0]?.html).not.toMatch(/Reconciliation|new prayer/);
  });

  it('is not made when it would be blank', async () => {
    const { fileService } = await renderReview(seedPrivatePrayer);
    await unlockPrivatePrayers();
    await pressControl('Save review as PDF');

    expect(await screen.findByText(/nothing to save yet/)).toBeOnTheScreen();
    expect(fileService.sharedPdfs).toEqual([]);
  });

  it('reports a failure to write it', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { fileService } = await renderReview(seedNote);
    fileService.error = new Error('No space left on device');
    await pressControl('Save review as PDF');

    expect(await screen.findByText(/The PDF couldn’t be made/)).toBeOnTheScreen();
    warn.mockRestore();
  });
});
