import { fireEvent, screen } from '@testing-library/react-native';

import { setUpGroupScreens } from '../../../test/groupApi/setUpGroupScreens';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';

const fixture = setUpGroupScreens('creator');

async function renderFilledForm(): Promise<void> {
  await renderScreen(
    { name: 'CreateGroup' },
    { services: fixture.services, settings: { groupDisplayName: 'Ruth' } },
  );
  fireEvent.changeText(await screen.findByLabelText('Group name'), 'Advent');
}

test('creates a group from a book at two chapters a week, and shows its code', async () => {
  await renderFilledForm();
  await pressControl('More chapters a day');
  await pressControl('Choose dates');
  await pressControl('Weekly', 'radio');
  await pressControl('Create group');
  await screen.findByRole('button', { name: /^Invite with code \w{6}$/ });
  expect(screen.getByRole('button', { name: 'Day 8 · Mon, Mar 1, Mark 15–16' })).toBeOnTheScreen();
});

test.each([
  ['First 30 days', '0 of 30 days read'],
  ['Bible in a year', '0 of 365 days read'],
])('creates a group from %s', async (planTitle, expectedProgress) => {
  await renderFilledForm();
  await pressControl(planTitle, 'radio');
  await pressControl('Choose dates');
  await pressControl('Create group');
  await screen.findByRole('button', { name: /^Invite with code/ });
  expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
});

test('keeps the chosen dates after a return to the first step', async () => {
  await renderFilledForm();
  await pressControl('Choose dates');
  await pressControl('Weekly', 'radio');
  await pressControl('Back');
  await pressControl('Choose dates');
  expect(await screen.findByRole('button', { name: 'Day 2 · Mon, Jan 18, Mark 2' })).toBeOnTheScreen();
});

test('names the line of a typed passage that is invalid', async () => {
  await renderFilledForm();
  await pressControl('Our own passages', 'radio');
  fireEvent.changeText(screen.getByLabelText('Passages'), 'Psalm 23\nJohn 99');
  await pressControl('Choose dates');
  expect(screen.getByText(/^Line 2 isn’t a passage/)).toBeOnTheScreen();
});

test('shows a group created offline as waiting for its code', async () => {
  fixture.server.setFault({ drop: 'request' });
  await renderFilledForm();
  await pressControl('Choose dates');
  await pressControl('Create group');
  expect(await screen.findByText('Waiting for its code')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await renderFilledForm();
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByDisplayValue('Advent')).toBeOnTheScreen();
});
