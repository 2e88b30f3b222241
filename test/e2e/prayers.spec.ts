import { expect, type Page, test } from '@playwright/test';

import { launchApp, openTab, pressButton } from './launchApp';
import { answerPrompt, stayInBackground, unlockPrivatePrayers } from './lockActions';
import { getVerse, openPassage } from './readerActions';

async function startPrayer(page: Page, title: string): Promise<void> {
  await openTab(page, 'Prayer');
  await pressButton(page, 'New prayer');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

function getScheduledBodies(page: Page): Promise<string[]> {
  return page.evaluate(() => window.sheafDev.notificationScheduler.scheduled.map(({ body }) => body));
}

test('a prayer is prayed, answered and reopened', async ({ page }) => {
  await launchApp(page);
  await startPrayer(page, 'A job for Daniel');
  await pressButton(page, 'Save');
  await pressButton(page, 'Pray: A job for Daniel');
  await pressButton(page, 'A job for Daniel, Prayed today');
  await pressButton(page, 'Record answer');
  await page.getByRole('textbox', { name: 'How it was answered' }).fill('He starts on Monday.');
  await pressButton(page, 'Save answer');
  await expect(page.getByRole('button', { name: 'Edit answer' })).toBeVisible();

  await launchApp(page);
  await openTab(page, 'Prayer');
  await page.getByRole('radio', { name: 'Answered' }).click();
  await pressButton(page, 'A job for Daniel, Answered Jan 11');
  await expect(page.getByText('He starts on Monday.')).toBeVisible();
  await pressButton(page, 'Reopen');
  await expect(page.getByRole('button', { name: 'Prayed today. Undo' })).toBeVisible();
});

test('a prayer started from a verse shows in that chapter’s margin', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Bible');
  await openPassage(page, 'James 1');
  await getVerse(page, 5).click();
  await pressButton(page, 'Pray');
  await page.getByRole('textbox', { name: 'Title' }).fill('Wisdom about the move');
  await pressButton(page, 'Save');
  await pressButton(page, 'Your prayers on verse 5');
  await expect(page.getByRole('dialog')).toContainText('Wisdom about the move');
});

test('a private draft survives process termination, and returns only after the unlock', async ({ page }) => {
  await launchApp(page, { auth: 'ok' });
  await startPrayer(page, '');
  await page.getByRole('switch', { name: 'Private' }).click();
  await pressButton(page, 'Continue writing');
  await page.getByRole('textbox', { name: 'Prayer' }).fill('Forgive my envy');
  await expect(page.getByText('Draft saved')).toBeVisible();

  await launchApp(page, { auth: 'ok' });
  await openTab(page, 'Prayer');
  await expect(page.getByText('What’s on your heart?')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('envy');
  await unlockPrivatePrayers(page);
  await pressButton(page, /^Forgive my envy, Draft/);
  await pressButton(page, 'Continue writing');
  await expect(page.getByRole('textbox', { name: 'Prayer' })).toHaveValue('Forgive my envy');
});

test('a prayer made private leaves its notification, and the notification opens it locked', async ({
  page,
}) => {
  await launchApp(page, { auth: 'ok', notifications: 'granted' });
  await startPrayer(page, 'The credit card');
  await pressButton(page, 'Save');
  await pressButton(page, /^The credit card, /);
  await pressButton(page, /^Add a reminder/);
  await pressButton(page, 'Save reminder');
  await expect.poll(() => getScheduledBodies(page)).toEqual(['The credit card']);

  await pressButton(page, 'Edit');
  await page.getByRole('switch', { name: 'Private' }).click();
  await pressButton(page, 'Save');
  await expect.poll(() => getScheduledBodies(page)).toEqual(['Take a quiet moment.']);
  await pressButton(page, 'Back');
  await stayInBackground(page);

  await page.evaluate(() => {
    const scheduler = window.sheafDev.notificationScheduler;
    for (const { url } of scheduler.scheduled) scheduler.tapNotification(url);
  });
  await expect(page.getByText('This prayer is private')).toBeVisible();
  expect(await page.content()).not.toContain('credit card');
  await pressButton(page, 'Unlock');
  await expect(page.getByRole('heading', { name: 'The credit card' })).toBeVisible();
});

test('the app lock holds on a cold start and after a minute away, and keeps the open editor', async ({
  page,
}) => {
  await launchApp(page);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await answerPrompt(page, 'Authenticate');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await launchApp(page);
  await answerPrompt(page, 'Cancel');
  await expect(page.getByRole('tab')).toHaveCount(0);
  await pressButton(page, 'Unlock');
  await answerPrompt(page, 'Authenticate');
  await startPrayer(page, 'Half a thought');

  await stayInBackground(page, 60_000);
  await answerPrompt(page, 'Fail');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await pressButton(page, 'Unlock');
  await answerPrompt(page, 'Authenticate');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Half a thought');
});
