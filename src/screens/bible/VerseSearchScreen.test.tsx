import { fireEvent, screen } from '@testing-library/react-native';

import { findVerse, pressLabel } from '../../../test/readerTestActions';
import { renderScreen } from '../../../test/renderScreen';
import { THEME_COLORS } from '../../constants/colors';

async function searchFor(query: string, options?: Parameters<typeof renderScreen>[1]): Promise<void> {
  await renderScreen({ name: 'VerseSearch' }, options);
  fireEvent.changeText(await screen.findByLabelText('Search the Bible'), query);
}

test('shows the count and marks the match', async () => {
  await searchFor('besom');
  expect(await screen.findByText('1 verse · KJV')).toBeOnTheScreen();
  expect(await screen.findByText('besom')).toHaveStyle({
    backgroundColor: THEME_COLORS.light.highlightYellow,
  });
});

test('searches and labels the chosen version', async () => {
  await searchFor('"lack nothing" shepherd', { settings: { bibleVersion: 'WEB' } });
  expect(await screen.findByText('Psalm 23:1 · WEB')).toBeOnTheScreen();
});

test('limits the search to a testament', async () => {
  await searchFor('love');
  await pressLabel('New Testament');
  expect(await screen.findByText('157 verses · KJV')).toBeOnTheScreen();
});

test('limits the search to a book', async () => {
  await searchFor('love');
  await pressLabel('Book');
  await pressLabel('Hosea');
  expect(await screen.findByText('Hosea 3:1 · KJV')).toBeOnTheScreen();
  expect(screen.queryByText(/^Genesis/)).toBeNull();
});

test('a result opens the reader at its verse', async () => {
  await searchFor('besom');
  await pressLabel(/^Isaiah 14:23/);
  expect(await findVerse(23)).toHaveTextContent(/the besom of destruction/);
});

test('offers to open a typed reference', async () => {
  await searchFor('jn 3:16');
  await pressLabel('Open John 3:16');
  expect(await findVerse(16)).toHaveTextContent(/For God so loved the world/);
});

test('an incomplete word offers a prefix search', async () => {
  await searchFor('beso');
  await pressLabel('Include longer words');
  expect(await screen.findByText('besom')).toBeOnTheScreen();
});

test('query syntax alone finds nothing and causes no error', async () => {
  await searchFor('" * ( -');
  expect(await screen.findByText('No verses found')).toBeOnTheScreen();
});

test('a submitted query is offered again', async () => {
  await searchFor('besom');
  fireEvent(screen.getByLabelText('Search the Bible'), 'submitEditing');
  await screen.findByText('1 verse · KJV');
  await pressLabel('Clear');
  await pressLabel('besom');
  expect(await screen.findByText('1 verse · KJV')).toBeOnTheScreen();
});
