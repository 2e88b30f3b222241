import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { seedDemoJournal } from '../../../dev/demo/seedDemoJournal';
import { createTestServices } from '../../../test/createTestServices';
import { pickDateTime } from '../../../test/pickDateTime';
import { pressControl } from '../../../test/pressControl';
import { renderScreen, setAppState } from '../../../test/renderScreen';
import type { SearchRoutes } from '../../models/routes/SearchRoutes';

const WORRY_QUESTION = 'What did I learn about worry last year?';

function renderSearch(
  params?: SearchRoutes['JournalSearch'],
  services = createTestServices(),
): ReturnType<typeof renderScreen> {
  return renderScreen({ name: 'JournalSearch', params }, { seed: seedDemoJournal, services });
}

async function enterQuery(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Search or ask'), text);
}

function findResult(name: RegExp): Promise<unknown> {
  return screen.findByRole('button', { name });
}

async function waitForNoResult(name: RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
}

/** Only Android has the button, so on iOS this presses the on-screen control with the same effect. */
async function pressBack(iosControlName: string): Promise<void> {
  if (Platform.OS === 'ios') await pressControl(iosControlName);
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('Search', () => {
  test('shows grouped results for an unfinished word', async () => {
    await renderSearch();
    await enterQuery('lili');
    expect(await findResult(/^Consider the lilies/)).toBeOnTheScreen();
    expect(screen.getByText('Notes · 1')).toBeOnTheScreen();
  });

  test('filters by a chosen speaker without a query', async () => {
    await renderSearch();
    await pressControl('Filter by speaker');
    await pressControl('Samuel Kamau');
    expect(await screen.findByText('Notes · 2')).toBeOnTheScreen();
  });

  test('filters by chosen dates', async () => {
    await renderSearch({ theme: 'Grace' });
    await pressControl('Filter by date');
    await pressControl(/^From/);
    await pickDateTime(new Date('2027-01-04T12:00'));
    await pressControl('Show these dates');
    expect(await screen.findByText('Notes · 1')).toBeOnTheScreen();
  });

  test('lists more of one kind on See all', async () => {
    await renderSearch({ theme: 'Grace' });
    await pressControl('See all in Notes');
    expect(await findResult(/^No condemnation/)).toBeOnTheScreen();
  });

  test('returns from See all to the groups on Back', async () => {
    await renderSearch({ theme: 'Grace' });
    await pressControl('See all in Notes');
    await findResult(/^No condemnation/);
    await pressBack('All results');
    expect(await findResult(/^See all in Notes/)).toBeOnTheScreen();
  });

  test('returns from an opened result to See all on Back', async () => {
    await renderSearch({ theme: 'Grace' });
    await pressControl('See all in Notes');
    await pressControl(/^No condemnation/);
    await pressBack('Back');
    expect(await findResult(/^All results/)).toBeOnTheScreen();
  });

  test('opens a reflection', async () => {
    await renderSearch({ query: 'Hagar' });
    await pressControl(/^Genesis 16, Study reflection/);
    expect(await screen.findByRole('button', { name: 'Edit reflection' })).toBeOnTheScreen();
  });

  test('offers a query again after its result was opened', async () => {
    await renderSearch({ query: 'Hagar' });
    await pressControl(/^Genesis 16, Study reflection/);
    await pressControl('Back');
    await enterQuery('');
    expect(await screen.findByRole('button', { name: 'Hagar' })).toBeOnTheScreen();
  });

  test('offers a retry when the search fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { context } = await renderSearch();
    await context.database.execute('ALTER TABLE highlights RENAME TO unreadable_highlights');
    await enterQuery('lilies');
    await screen.findByText('This couldn’t be loaded');
    await context.database.execute('ALTER TABLE unreadable_highlights RENAME TO highlights');
    await pressControl('Try again');
    expect(await findResult(/^Consider the lilies/)).toBeOnTheScreen();
  });
});

describe('Ask', () => {
  test('answers a question with exact and related matches', async () => {
    await renderSearch({ query: WORRY_QUESTION });
    expect(await findResult(/^Peace about the scan/)).toBeOnTheScreen();
    expect(screen.getByText(/Also matched .*anxious/)).toBeOnTheScreen();
  });

  test('drops related words when the theme chip is removed', async () => {
    await renderSearch({ query: WORRY_QUESTION });
    await pressControl('Remove words related to Worry');
    await waitForNoResult(/^Peace about the scan/);
    expect(await findResult(/^Consider the lilies/)).toBeOnTheScreen();
  });

  test('widens the answer when the date chip is removed', async () => {
    await renderSearch({ query: 'What did I learn about tithing in 2025?' });
    expect(await screen.findByText('Nothing found in your notes')).toBeOnTheScreen();
    await pressControl('Remove filter 2025');
    expect(await findResult(/^Whose is it anyway/)).toBeOnTheScreen();
  });

  test('takes over a plain search on request', async () => {
    await renderSearch({ query: 'burnout' });
    await pressControl('Ask, with related words');
    expect(await findResult(/^Under the juniper tree/)).toBeOnTheScreen();
  });
});

describe('a private prayer', () => {
  test('stays hidden when the unlock is cancelled', async () => {
    const services = createTestServices();
    services.authenticator.result = 'cancelled';
    await renderSearch({ query: 'lodgers' }, services);
    await pressControl('Include private prayers');
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('leaves with its query when the app goes to the background', async () => {
    await renderSearch({ query: 'lodgers' });
    await pressControl('Include private prayers');
    await findResult(/^Tom and me/);
    await setAppState('background');
    expect(screen.queryByText(/lodgers|Tom and me/, { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByDisplayValue('lodgers', { includeHiddenElements: true })).toBeNull();
  });

  test('is not offered as a theme while locked', async () => {
    await renderSearch();
    await pressControl('Filter by theme');
    fireEvent.changeText(await screen.findByLabelText('Find in this list'), 'Envy');
    expect(await screen.findByText('Nothing here has that name.')).toBeOnTheScreen();
  });
});
