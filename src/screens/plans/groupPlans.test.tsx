import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setUpGroupScreens } from '../../../test/groupApi/setUpGroupScreens';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';

const fixture = setUpGroupScreens('member');

async function expectFirstDayReadOnServer(): Promise<void> {
  await waitFor(async () => {
    await fixture.pollOtherGroup();
    const overview = await fixture.other.groups.findOverview(fixture.otherGroup.id);
    expect(overview?.activity[0]?.readerIds).toEqual([fixture.ownGroup.ownMemberId]);
  });
}

it('opens the group for a plan link whose planId is a group', async () => {
  await renderScreen(
    { name: 'PlanDetail', params: { planId: fixture.ownGroup.id } },
    { services: fixture.services },
  );
  expect(await screen.findByRole('button', { name: /^Day 1 · Today, Mark 1/ })).toBeOnTheScreen();
});

it('sends a day that is opened from Today and marked on its page', async () => {
  await renderScreen('Today', { services: fixture.services });
  await pressControl(/^Mark 1, .*Day 1$/);
  await pressControl('Mark read');
  await expectFirstDayReadOnServer();
});

it('sends a day that is marked in the plan reader', async () => {
  await renderScreen(
    { name: 'PlanReading', params: { planId: fixture.ownGroup.id, dayIndex: 0 } },
    { services: fixture.services },
  );
  await pressControl('Mark as read');
  await expectFirstDayReadOnServer();
});

it('sends a day that is finished in a study session', async () => {
  await renderScreen({ name: 'StudySetup' }, { services: fixture.services });
  await pressControl('Begin');
  await pressControl('Reflect now');
  fireEvent.changeText(await screen.findByLabelText('Your reflection'), 'Hope');
  await pressControl('Save reflection');
  await pressControl('Amen');
  await expectFirstDayReadOnServer();
});

it('takes the reading off Today once a poll finds that the member was removed', async () => {
  await fixture.other.groups.removeMember(fixture.otherGroup.id, fixture.ownGroup.ownMemberId);
  await fixture.other.groups.flushQueue();
  await renderScreen('Today', { services: fixture.services });
  await pressControl(/^Mark 1, .*Day 1$/);
  await screen.findByText('You’re no longer in this group');
  await pressControl('Back');
  await screen.findByRole('button', { name: 'Reading plans' });
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Mark 1, .*Day 1$/ })).toBeNull());
});
