import { expect, test, type Page } from '@playwright/test';

import { buildDates, buildSchedule } from '../../src/domain/groups/groupSchedules';
import { fillField, joinGroup, openPlans, readGroupCode, sendPost, startGroup } from '../e2e/groupActions';
import { launchApp, pressButton } from '../e2e/launchApp';
import { startTestServer, type TestServer } from '../groupApi/startTestServer';
import { TestCaller } from '../groupApi/TestCaller';
import { captureScreen } from './captureScreen';

const CURRENT_DAY_INDEX = 3;

let server: TestServer;

test.beforeEach(async ({ page }) => {
  server = await startTestServer({ getNow: () => new Date('2027-01-11T08:12:00-06:00') });
  await launchApp(page, { api: server.url });
  await openPlans(page);
});

test.afterEach(() => server.close());

/** Ruth's group on day 4 of Mark, with four more members. */
async function seedGroup(title = 'Tuesday group'): Promise<{ code: string; creator: TestCaller }> {
  const schedule = buildSchedule({ kind: 'book', book: 41, chaptersPerDay: 1 }).schedule!;
  const days = buildDates('2027-01-08', schedule.length, 'daily').map((date, index) => ({
    date,
    refs: schedule[index]!,
  }));
  const creator = new TestCaller(server.url);
  const code = await creator.createGroup({ title, days });
  const members = [creator];
  for (const displayName of ['Tomas', 'Joy', 'Samuel', 'Anneliese van der Westhuizen']) {
    members.push(new TestCaller(server.url));
    await members.at(-1)!.joinGroup(code, displayName);
  }
  for (const [dayIndex, readerCount] of [5, 4, 2, 3].entries()) {
    for (const member of members.slice(0, readerCount))
      await member.send('PUT', `/groups/${code}/progress/${dayIndex}`);
  }
  await members[4]!.addPost(code, { text: 'Mark 2:17 takes me back to Hosea 6:6 every time.' }, 1);
  const post = await creator.addPost(
    code,
    { text: 'He was asleep in the same boat. I had never noticed that.' },
    CURRENT_DAY_INDEX,
  );
  await members[1]!.addPost(
    code,
    { text: 'Same. Mark 4:38 is my prayer most weeks.', parentId: post.id },
    CURRENT_DAY_INDEX,
  );
  await members[2]!.addPost(
    code,
    { text: 'Praying for you all today', kind: 'encouragement' },
    CURRENT_DAY_INDEX,
  );
  return { code, creator };
}

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `groups-${name}`);
}

async function captureSheet(page: Page, buttonName: string | RegExp, name: string): Promise<void> {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, `groups-${name}`);
  await pressButton(page.getByRole('dialog'), 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('creating a group', async ({ page }) => {
  await page.getByRole('button', { name: 'Start a group' }).scrollIntoViewIfNeeded();
  await captureWithText(page, 'Read together', 'plans-empty');
  await pressButton(page, 'Start a group');
  await captureWithText(page, 'What to read', 'create');
  await captureSheet(page, 'Book, Mark', 'create-book');
  await page.getByRole('radio', { name: 'Our own passages' }).click();
  await fillField(page, 'Passages', 'Psalm 23\nJohn 99');
  await pressButton(page, 'Choose dates');
  await captureWithText(page, /^Line 2/, 'create-errors');
  await captureSheet(page, 'Back', 'create-discard');

  await fillField(page, 'Group name', 'Shepherd readings');
  await fillField(page, 'Your name', 'Maria');
  await fillField(page, 'Passages', 'Psalm 23\nJohn 10:1-18\nLuke 15; Isaiah 40:11');
  await pressButton(page, 'Choose dates');
  await captureWithText(page, 'Choose the dates', 'create-dates');
  server.setFault({ status: 503 });
  await pressButton(page, 'Create group');
  await captureWithText(page, 'Waiting for its code', 'detail-creating');
  server.setFault({ status: 403 });
  await launchApp(page, { api: server.url });
  await openPlans(page);
  await pressButton(page, /^Shepherd readings/);
  await captureWithText(page, 'Everything you wrote is still here.', 'detail-failed');
  server.setFault({});
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Copy code', 'detail-new');
});

test('managing a group', async ({ page }) => {
  await startGroup(page, 'Tuesday group', 'Maria');
  const code = await readGroupCode(page);
  await pressButton(page, 'Read and talk');
  await captureWithText(page, 'No posts yet', 'day-empty');
  const member = new TestCaller(server.url);
  await member.joinGroup(code);
  await member.addPost(code, { text: 'Meant for another chat, sorry!' });
  await captureSheet(page, 'Options for post by Tomas', 'post-actions');
  await pressButton(page, 'Options for post by Tomas');
  await pressButton(page, 'Remove for everyone');
  await captureWithText(page, 'Remove this post?', 'post-remove');
  await pressButton(page, 'Remove post');
  await captureWithText(page, 'This post was removed', 'day-removed-post');

  await pressButton(page, 'Back');
  await pressButton(page, 'Group options');
  await captureWithText(page, 'Edit name and dates', 'options');
  await captureSheet(page, 'Leave this group', 'leave');
  await captureSheet(page, /^Your name in groups/, 'rename');
  await pressButton(page, /^Members/);
  await captureSheet(page, 'Tomas', 'member-actions');
  await pressButton(page, 'Back');
  await pressButton(page, /^Edit name and dates/);
  await captureWithText(page, 'Edit group', 'edit');
  server.setFault({ status: 403, method: 'PATCH' });
  await pressButton(page, 'Save changes');
  await captureWithText(page, 'Review changes', 'edit-failed');
});

test('taking part in a group', async ({ page }) => {
  const { code } = await seedGroup();
  await joinGroup(page, 'ZZZZZZ', 'Maria');
  await captureWithText(page, 'No group with this code', 'join-unknown');
  await fillField(page, 'Group code', code);
  await captureWithText(page, 'Join a group', 'join');
  await pressButton(page, 'Join group');
  await captureWithText(page, 'All days', 'detail');
  await captureSheet(page, /^Invite with code/, 'invite');
  await pressButton(page, '6 members');
  await captureWithText(page, 'Creator', 'members');
  await pressButton(page, 'Back');

  await pressButton(page, 'Read and talk');
  await pressButton(page, 'Mark read');
  await expect(page.getByRole('button', { name: '4 of 6 have read', exact: true })).toBeVisible();
  server.setFault({ status: 503, method: 'POST' });
  await sendPost(page, 'Good soil takes tending. That stayed with me.');
  await captureWithText(page, 'Pending', 'day');
  await captureSheet(page, '4 of 6 have read', 'day-readers');
  await captureSheet(page, 'Send encouragement', 'encouragement');
  server.setFault({ status: 503 });
  await pressButton(page, 'Reply to Ruth');
  await fillField(page, 'Your post', 'And they still woke him.');
  await captureWithText(page, 'Can’t reach your group', 'day-offline-reply');
  server.setFault({ status: 403, method: 'POST' });
  await captureWithText(page, 'Not sent', 'day-failed-post');
  await captureSheet(page, 'Options for post by You', 'failed-post-actions');
});

test('groups that are pending or over', async ({ page }) => {
  const { code, creator } = await seedGroup(
    'St Andrew’s Wednesday morning women’s Bible study and prayer breakfast',
  );
  await joinGroup(page, code, 'Maria');
  await expect(page.getByText('All days')).toBeVisible();
  await pressButton(page, 'Back');
  server.setFault({ status: 503, method: 'POST' });
  await joinGroup(page, 'K7MQ2X', 'Maria');
  await captureWithText(page, 'No plan to show yet', 'detail-joining');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Start a group' }).scrollIntoViewIfNeeded();
  await captureWithText(page, 'Waiting to join', 'plans');

  await pressButton(page, /^St Andrew’s/);
  const { members } = await creator.getSnapshot(code);
  await creator.send('DELETE', `/groups/${code}/members/${members.at(-1)!.memberId}`);
  await captureWithText(page, 'Remove from this phone', 'detail-removed');
});

test('a build without a group server', async ({ page }) => {
  await launchApp(page, { api: 'none' });
  await openPlans(page);
  await page.getByText('Groups aren’t available').scrollIntoViewIfNeeded();
  await captureScreen(page, 'groups-unavailable');
});
