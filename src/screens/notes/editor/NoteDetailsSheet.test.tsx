import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderScreen';

beforeEach(async () => {
  await renderScreen({ name: 'NoteEditor', params: { noteId: 'note' } });
  await pressControl('Details');
  fireEvent.changeText(await screen.findByLabelText('Passages'), 'John 2');
  fireEvent.changeText(screen.getByLabelText('Passages'), 'John 22');
});

test('explains a passage that is out of range', async () => {
  await pressControl('Done');
  expect(await screen.findByText(/That passage wasn’t found/)).toBeOnTheScreen();
});

test('does not keep a valid prefix of an unparsed passage', async () => {
  await pressControl('Close');
  await screen.findByText('Not found: John 22');
  expect(screen.queryByText('John 2')).toBeNull();
});

test('reopens with the unparsed passage and its error', async () => {
  await pressControl('Close');
  await pressControl('Not found: John 22');
  expect(await screen.findByLabelText('Passages')).toHaveDisplayValue('John 22');
  expect(screen.getByText(/That passage wasn’t found/)).toBeOnTheScreen();
});
