import { screen } from '@testing-library/react-native';

import { setUpGroupScreens } from '../../../test/groupApi/setUpGroupScreens';
import { renderScreen } from '../../../test/renderScreen';

const fixture = setUpGroupScreens('member');

it('opens the group for a plan link whose planId is a group', async () => {
  await renderScreen(
    { name: 'PlanDetail', params: { planId: fixture.ownGroup.id } },
    { services: fixture.services },
  );
  expect(await screen.findByRole('button', { name: /^Day 1 · Today, Mark 1/ })).toBeOnTheScreen();
});
