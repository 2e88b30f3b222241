import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setUpGroupScreens } from '../../../test/groupApi/setUpGroupScreens';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { getGroupService } from '../../services/groups/getGroupService';

const fixture = setUpGroupScreens('creator');

async function submitJoin(code: string): Promise<void> {
  await renderScreen({ name: 'JoinGroup', params: { code } }, { services: fixture.services });
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Joy');
  await pressControl('Join group');
}

test('joins with the code of a link and shows the plan', async () => {
  const { code } = await fixture.other.createGroup();
  await submitJoin(code!.toLowerCase());
  expect(await screen.findByRole('button', { name: 'Day 3 · Wed, Jan 13, Mark 3' })).toBeOnTheScreen();
});

test.each(['ZZZZZZ', 'K0MQ2'])('keeps the mistyped code %s in the form, and adds no group', async (code) => {
  await submitJoin(code);
  expect(await screen.findByText('No group with this code')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(code)).toBeOnTheScreen();
  await waitFor(async () => expect(await getGroupService(fixture.services).listGroups()).toHaveLength(1));
});

test('shows a join made offline as waiting, and its refusal later', async () => {
  fixture.server.setFault({ drop: 'request' });
  await submitJoin('ZZZZZZ');
  await screen.findByText('Waiting to join');
  fixture.server.setFault({});
  expect(await screen.findByText('No group with this code')).toBeOnTheScreen();
});

test.each(['JoinGroup', 'CreateGroup'] as const)(
  '%s says that groups are unavailable without a server',
  async (name) => {
    await renderScreen({ name });
    expect(await screen.findByText('Groups aren’t available')).toBeOnTheScreen();
  },
);
