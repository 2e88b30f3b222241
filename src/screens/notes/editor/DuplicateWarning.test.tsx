import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { saveTestNote } from '../../../../test/factories/saveTestNote';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const BODY = 'The shepherd leaves the ninety-nine and goes after the one until he finds it.';

async function openEditor() {
  await renderScreen(
    { name: 'NoteEditor' },
    { seed: (context) => saveTestNote(context, { title: 'The lost sheep', body: BODY }) },
  );
  return screen.findByLabelText('Note');
}

test('names the existing note, and keeps the paste on Carry on', async () => {
  fireEvent.changeText(await openEditor(), BODY);
  await screen.findByRole('button', { name: 'Open that note' });
  expect(screen.getByText('The lost sheep')).toBeOnTheScreen();
  await pressControl('Carry on');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(BODY);
});

test('warns about a paste beneath other text', async () => {
  const input = await openEditor();
  fireEvent.changeText(input, 'My own words: ');
  fireEvent.changeText(input, `My own words: ${BODY}`);
  expect(await screen.findByText('This looks like a duplicate')).toBeOnTheScreen();
});

test('warns when a second paste completes a duplicate', async () => {
  const input = await openEditor();
  fireEvent.changeText(input, BODY.slice(0, 40));
  fireEvent.changeText(input, BODY);
  expect(await screen.findByText('This looks like a duplicate')).toBeOnTheScreen();
});

test('replaces the selection with the toolbar’s Paste', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('new');
  const input = await openEditor();
  fireEvent.changeText(input, 'The old song');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 4, end: 7 } } });
  await pressControl('Paste');
  expect(await screen.findByDisplayValue('The new song')).toBeOnTheScreen();
});

test('says so when the clipboard has no text', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('');
  await openEditor();
  await pressControl('Paste');
  expect(await screen.findByText('There’s no text to paste.')).toBeOnTheScreen();
});
