import { expect, test } from '@playwright/test';

import { buildDates } from '../../src/domain/groups/groupSchedules';
import { getBundledSchedule } from '../../src/domain/plans/bundledPlans';
import {
  createPostgresTestDatabase,
  type PostgresTestDatabase,
} from '../groupApi/createPostgresTestDatabase';
import { startServerProcess, type ServerProcess } from '../groupApi/startServerProcess';
import { TestCaller } from '../groupApi/TestCaller';
import { joinGroup, openPlans, readGroupCode, sendPost, startGroup } from './groupActions';
import { launchApp, openTab, pressButton } from './launchApp';

const ACCEPTANCE_DELAY_MS = 5000;

let database: PostgresTestDatabase;
let server: ServerProcess;

test.beforeAll(async () => {
  database = await createPostgresTestDatabase();
  server = await startServerProcess({ env: { DATABASE_URL: database.url, CORS_ORIGIN: '*' } });
});

test.afterAll(async () => {
  await server.stop();
  await database.drop();
});

test('acceptance 9: a device joins by code, sees the plan, and its post reaches the creator within 5 s', async ({
  page: pageA,
  browser,
}) => {
  await launchApp(pageA, { api: server.url });
  await openPlans(pageA);
  await startGroup(pageA, 'Tuesday group', 'Ruth');
  const code = await readGroupCode(pageA);
  await pressButton(pageA, 'Read and talk');
  await expect(pageA.getByText('No posts yet')).toBeVisible();

  const contextB = await browser.newContext();
  const pageB = await contextB.newPage();
  await launchApp(pageB, { api: server.url });
  await openPlans(pageB);
  await joinGroup(pageB, `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase(), 'Tomas');
  await expect(pageB.getByRole('heading', { name: 'Tuesday group' })).toBeVisible();
  await expect(pageB.getByRole('button', { name: 'Day 2 · Tue, Jan 12, Mark 2' })).toBeVisible();

  await pressButton(pageB, 'Read and talk');
  await sendPost(pageB, 'He got up early to pray.');
  await expect(pageA.getByText('He got up early to pray.')).toBeVisible({ timeout: ACCEPTANCE_DELAY_MS });
  await contextB.close();
});

test('a mistyped code shows "No group with this code"', async ({ page }) => {
  await launchApp(page, { api: server.url });
  await openPlans(page);
  await joinGroup(page, 'ZZZZZZ', 'Tomas');
  await expect(page.getByRole('alert')).toHaveText('No group with this code');
});

test('a group and a post made offline survive process termination and reach the server once', async ({
  page,
}) => {
  await page.route(`${server.url}/**`, (route) => route.abort());
  await launchApp(page, { api: server.url });
  await openPlans(page);
  await startGroup(page, 'Camping group', 'Ruth');
  await pressButton(page, 'Read and talk');
  await sendPost(page, 'Written without a signal.');
  await expect(page.getByText('Pending').filter({ visible: true })).toBeVisible();

  await page.unrouteAll();
  await launchApp(page, { api: server.url });
  await openPlans(page);
  await pressButton(page, 'Camping group, 1 member');
  await expect(page.getByRole('button', { name: 'Day 1 · Today, Mark 1, 1 post' })).toBeVisible();
  const storedPosts = await database.runQuery('SELECT FROM group_posts WHERE text = $1', [
    'Written without a signal.',
  ]);
  expect(storedPosts).toHaveLength(1);
});

test("a group's reading appears on Today, and marking it in the reader reaches the server", async ({
  page,
}) => {
  await launchApp(page, { api: server.url });
  await openPlans(page);
  await startGroup(page, 'Morning group', 'Ruth');
  const code = await readGroupCode(page);

  await launchApp(page, { api: server.url });
  await openTab(page, 'Today');
  await pressButton(page, /Morning group/);
  await pressButton(page, 'Open Mark 1');
  await pressButton(page, 'Mark as read');
  await expect
    .poll(() => database.runQuery('SELECT day_index FROM group_progress WHERE code = $1', [code]))
    .toEqual([{ day_index: 0 }]);
});

test.describe('on day 200 of a yearly group with a long thread', () => {
  let addCreatorPost: (text: string) => Promise<unknown>;

  test.beforeEach(async ({ page }) => {
    const schedule = getBundledSchedule('yearly');
    const days = buildDates('2026-06-26', schedule.length, 'daily').map((date, index) => ({
      date,
      refs: schedule[index]!,
    }));
    const creator = new TestCaller(server.url);
    const code = await creator.createGroup({ days });
    addCreatorPost = (text) => creator.addPost(code, { text }, 199);
    for (let postNumber = 1; postNumber <= 40; postNumber += 1) await addCreatorPost(`Post ${postNumber}`);
    await launchApp(page, { api: server.url });
    await openPlans(page);
    await joinGroup(page, code, 'Tomas');
  });

  test('the day list jumps to today', async ({ page }) => {
    await pressButton(page, 'Jump to today');
    await expect(page.getByRole('button', { name: /^Day 200 · Today.*40 new posts$/ })).toBeInViewport();
  });

  test('a sent post scrolls into view', async ({ page }) => {
    await pressButton(page, 'Read and talk');
    await sendPost(page, 'The last word');
    await expect(page.getByText('The last word')).toBeInViewport({ ratio: 1 });
  });

  test('an incoming post scrolls into view when the list is at its end', async ({ page }) => {
    await pressButton(page, 'Read and talk');
    await sendPost(page, 'The last word');
    await expect(page.getByText('The last word')).toBeInViewport({ ratio: 1 });
    await addCreatorPost('One more thing');
    await expect(page.getByText('One more thing')).toBeInViewport({ ratio: 1 });
  });
});
