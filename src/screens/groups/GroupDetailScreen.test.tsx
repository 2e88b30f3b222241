import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { setUpGroupScreens } from '../../../test/groupApi/setUpGroupScreens';
import { pickDateTime } from '../../../test/pickDateTime';
import { pressControl } from '../../../test/pressControl';
import { getGroupService } from '../../services/groups/getGroupService';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

describe('as the creator', () => {
  const fixture = setUpGroupScreens('creator');

  test('shows who has read a day, and its new posts until they are seen', async () => {
    await fixture.other.groups.setDayRead(fixture.otherGroup.id, 0, true);
    await fixture.other.addPost(fixture.otherGroup.id, 'First');
    await fixture.renderGroupScreen('GroupDetail');
    await pressControl('Day 1 · Today, Mark 1, 1 of 2 has read, 1 new post');
    await screen.findByText('First');
    await pressControl('Back');
    expect(await screen.findByRole('button', { name: /1 of 2 has read, 1 post$/ })).toBeOnTheScreen();
  });

  test('shares an invitation with the code and its link', async () => {
    await fixture.renderGroupScreen('GroupDetail');
    await pressControl(/^Invite with code/);
    await pressControl('Share');
    expect(fixture.services.fileService.sharedTexts).toEqual([
      expect.stringContaining(`sheaf://join/${fixture.ownGroup.code}`),
    ]);
  });

  test('copies the code', async () => {
    await fixture.renderGroupScreen('GroupDetail');
    await pressControl(/^Invite with code/);
    await pressControl('Copy code');
    await screen.findByText('Code copied');
    expect(jest.mocked(setStringAsync).mock.lastCall).toEqual([fixture.ownGroup.code]);
  });

  test('edits the title and moves a day with those after it', async () => {
    await fixture.renderGroupScreen('GroupOptions');
    await pressControl(/^Edit name and dates/);
    fireEvent.changeText(await screen.findByLabelText('Group name'), 'Lent');
    await pressControl(/^Day 2/);
    await pickDateTime(new Date(2027, 0, 19));
    await pressControl('Save changes');
    await screen.findByRole('button', { name: 'Edit name and dates, Lent' });
    const days = [{ date: '2027-01-11' }, { date: '2027-01-19' }, { date: '2027-01-20' }];
    await waitFor(async () => expect(await fixture.pollOtherGroup()).toMatchObject({ title: 'Lent', days }));
  });

  test('shows an edit as pending while the server fails', async () => {
    fixture.server.setFault({ status: 503, method: 'PATCH' });
    await fixture.renderGroupScreen('GroupOptions');
    await pressControl(/^Edit name and dates/);
    await pressControl('Save changes');
    expect(await screen.findByText('Your changes to the plan are pending.')).toBeOnTheScreen();
  });

  test('offers the text of a refused edit again', async () => {
    fixture.server.setFault({ status: 403, method: 'PATCH' });
    await fixture.renderGroupScreen('GroupOptions');
    await pressControl(/^Edit name and dates/);
    fireEvent.changeText(await screen.findByLabelText('Group name'), 'Lent');
    await pressControl('Save changes');
    await pressControl('Review changes');
    expect(await screen.findByDisplayValue('Lent')).toBeOnTheScreen();
  });

  test('removes a member after confirmation', async () => {
    await fixture.renderGroupScreen('GroupMembers');
    await pressControl('Tomas');
    await pressControl('Remove from the group');
    await pressControl('Remove member');
    await screen.findByText('1 member');
    expect((await fixture.pollOtherGroup()).status).toBe('removed');
  });
});

describe('as another member', () => {
  const fixture = setUpGroupScreens('member');

  test('offers no editing of the plan', async () => {
    await fixture.renderGroupScreen('GroupOptions');
    await screen.findByRole('button', { name: /^Members/ });
    expect(screen.queryByText('Edit name and dates')).toBeNull();
  });

  test('renames the member', async () => {
    await fixture.renderGroupScreen('GroupOptions');
    await pressControl('Your name in groups, Tomas');
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Tom');
    await pressControl('Save name');
    await waitFor(async () => expect((await fixture.pollOtherGroup()).members[1]?.displayName).toBe('Tom'));
  });

  test("leaves after confirmation and closes the group's screens", async () => {
    await fixture.renderGroupScreen('GroupDetail');
    await pressControl('Group options');
    await pressControl('Leave this group');
    await pressControl('Leave group');
    await waitFor(async () => expect((await fixture.pollOtherGroup()).members[1]?.hasLeft).toBe(true));
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('becomes read-only once removed, and can be taken off the phone', async () => {
    await fixture.other.groups.removeMember(fixture.otherGroup.id, fixture.ownGroup.ownMemberId);
    await fixture.other.groups.flushQueue();
    await fixture.renderGroupScreen('GroupDetail');
    await screen.findByText('You’re no longer in this group');
    expect(screen.queryByRole('checkbox')).toBeNull();
    await pressControl('Remove from this phone');
    await pressControl('Remove group');
    await waitFor(async () => expect(await getGroupService(fixture.services).listGroups()).toEqual([]));
  });
});
