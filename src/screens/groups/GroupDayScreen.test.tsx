import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setUpGroupScreens } from '../../../test/groupApi/setUpGroupScreens';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pressControl } from '../../../test/pressControl';
import { setAppState } from '../../../test/renderScreen';
import { getGroupService } from '../../services/groups/getGroupService';

const fixture = setUpGroupScreens('creator');

async function typePost(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Your post'), text);
}

async function expectOtherPosts(expectedPosts: object[]): Promise<void> {
  await waitFor(async () => {
    await fixture.pollOtherGroup();
    expect(await fixture.other.getPosts(fixture.otherGroup.id)).toMatchObject(expectedPosts);
  });
}

async function renderWithOtherPost(text: string): Promise<void> {
  await fixture.other.addPost(fixture.otherGroup.id, text);
  await fixture.renderGroupScreen('GroupDay');
}

test("shows another member's post on the next poll", async () => {
  await fixture.renderGroupScreen('GroupDay');
  await screen.findByText('No posts yet');
  await act(() => fixture.other.addPost(fixture.otherGroup.id, 'Just read it'));
  expect(await screen.findByText('Just read it')).toBeOnTheScreen();
});

test('sends a reply under its parent', async () => {
  await renderWithOtherPost('A question');
  await pressControl('Reply to Tomas');
  await typePost('An answer');
  await pressControl('Send');
  const [question] = await fixture.other.getPosts(fixture.otherGroup.id);
  await expectOtherPosts([{ text: 'A question' }, { text: 'An answer', parentId: question?.id }]);
});

test('sends an encouragement phrase with one tap', async () => {
  await fixture.renderGroupScreen('GroupDay');
  await pressControl('Send encouragement');
  await pressControl('Praying for you all today');
  await expectOtherPosts([{ kind: 'encouragement', text: 'Praying for you all today' }]);
});

test("sends an encouragement in the member's own words", async () => {
  await fixture.renderGroupScreen('GroupDay');
  await pressControl('Send encouragement');
  await pressControl('Use my own words');
  await typePost('Nearly there');
  await pressControl('Send');
  await expectOtherPosts([{ kind: 'encouragement', text: 'Nearly there' }]);
});

test('shows a post as pending until the network returns', async () => {
  fixture.server.setFault({ drop: 'request' });
  await fixture.renderGroupScreen('GroupDay');
  await typePost('From the train');
  await pressControl('Send');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await screen.findByText('Can’t reach your group')).toBeOnTheScreen();

  fixture.server.setFault({});
  act(() => fixture.services.connectivity.setOnline(true));
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  await expectOtherPosts([{ text: 'From the train' }]);
});

test('keeps a refused post, and sends it again on request', async () => {
  fixture.server.setFault({ status: 403, method: 'POST', requestCount: 1 });
  await fixture.renderGroupScreen('GroupDay');
  await typePost('Worth keeping');
  await pressControl('Send');
  await screen.findByText('Not sent');
  await pressControl('Send again');
  await expectOtherPosts([{ text: 'Worth keeping' }]);
});

test('deletes a refused post after confirmation', async () => {
  fixture.server.setFault({ status: 403, method: 'POST' });
  await fixture.renderGroupScreen('GroupDay');
  await typePost('Never mind');
  await pressControl('Send');
  await screen.findByText('Not sent');
  await pressControl('Options for post by You');
  await pressControl('Delete');
  await pressControl('Delete post');
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('labels only the posts since the previous visit as new', async () => {
  await renderWithOtherPost('Seen');
  await screen.findByText('Seen');
  await waitFor(async () => {
    expect((await getGroupService(fixture.services).findGroup(fixture.ownGroup.id))?.newPostCount).toBe(0);
  });
  await renderWithOtherPost('Unseen');
  await screen.findByText('Unseen');
  expect(screen.getAllByText('New')).toHaveLength(1);
});

test('restores unsent text after a relaunch', async () => {
  await fixture.renderGroupScreen('GroupDay');
  await typePost('Half a thought');
  await setAppState('background');
  await fixture.renderGroupScreen('GroupDay');
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('restores unsent text after Back', async () => {
  await fixture.renderGroupScreen('GroupDetail');
  await pressControl('Read and talk');
  await typePost('Half a thought');
  await pressControl('Back');
  await pressControl('Read and talk');
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('keeps text that is typed while the previous post is being queued', async () => {
  await fixture.renderGroupScreen('GroupDay');
  await typePost('First');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.changeText(screen.getByLabelText('Your post'), 'Second');
  await screen.findByText('First');
  await expectOtherPosts([{ text: 'First' }]);
  expect(screen.getByDisplayValue('Second')).toBeOnTheScreen();
});

test('queues one post for a double tap on Send', async () => {
  await fixture.renderGroupScreen('GroupDay');
  await typePost('Once');
  const sendButton = screen.getByRole('button', { name: 'Send' });
  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  await screen.findByText('Once');
  await act(() => getGroupService(fixture.services).flushQueue());
  await expectOtherPosts([{ text: 'Once' }]);
});

test('returns the text to the field when the queue cannot be written', async () => {
  await fixture.renderGroupScreen('GroupDay');
  await typePost('Worth keeping');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await pressControl('Send');
  await screen.findByText(/couldn’t be saved/);
  expect(await screen.findByDisplayValue('Worth keeping')).toBeOnTheScreen();
});

test('keeps unsent text in the field when the group becomes read-only', async () => {
  await fixture.renderGroupScreen('GroupDay');
  await typePost('Half a thought');
  await setAppState('background');
  fixture.server.setFault({ status: 403 });
  await setAppState('active');
  await screen.findByText('You’re no longer in this group');
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('reports a first poll that cannot be stored', async () => {
  await injectWriteFailure(fixture.services.journalDatabase, 'group_posts');
  await renderWithOtherPost('Just read it');
  expect(await screen.findByText('This page couldn’t be refreshed.')).toBeOnTheScreen();
});

test('says by how much a post is too long, and does not send it', async () => {
  await fixture.renderGroupScreen('GroupDay');
  await typePost('a'.repeat(1002));
  expect(screen.getByText('That’s 2 characters too long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('opens the reader from a reference in a post', async () => {
  await renderWithOtherPost('Compare James 1:5.');
  await pressControl('James 1:5', 'link');
  expect(await screen.findByText(/If any of you lack wisdom/)).toBeOnTheScreen();
});

test('counts the member among the readers once the day is marked', async () => {
  await fixture.renderGroupScreen('GroupDay');
  await pressControl('Mark read');
  expect(await screen.findByRole('button', { name: '1 of 2 has read' })).toBeOnTheScreen();
});

test("hides a member's posts, and shows them again on Undo", async () => {
  await renderWithOtherPost('Unwelcome');
  await pressControl('Options for post by Tomas');
  await pressControl(/^Hide posts by Tomas/);
  await screen.findByText('No posts yet');
  await pressControl('Undo');
  expect(await screen.findByText('Unwelcome')).toBeOnTheScreen();
});

test('removes a post for everyone after confirmation', async () => {
  await renderWithOtherPost('Unwelcome');
  await pressControl('Options for post by Tomas');
  await pressControl('Remove for everyone');
  await pressControl('Remove post');
  expect(await screen.findByText('This post was removed')).toBeOnTheScreen();
  await expectOtherPosts([{ isRemoved: true, text: '' }]);
});
