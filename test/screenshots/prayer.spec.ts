import { expect, type Page, test } from '@playwright/test';

import { launchApp, openTab, pressButton } from '../e2e/launchApp';
import { stayInBackground, unlockPrivatePrayers } from '../e2e/lockActions';
import { captureScreen } from './captureScreen';

async function openPrayerTab(page: Page, parameters: Record<string, string> = {}): Promise<void> {
  await launchApp(page, parameters);
  await openTab(page, 'Prayer');
}

async function selectFilter(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

test('empty lists', async ({ page }) => {
  await openPrayerTab(page, { auth: 'ok' });
  await captureScreen(page, 'prayer-list-empty');
  await selectFilter(page, 'Answered');
  await captureScreen(page, 'prayer-answered-empty');
  await selectFilter(page, 'Private');
  await captureScreen(page, 'prayer-private-locked');
  await pressButton(page, 'Unlock');
  await captureScreen(page, 'prayer-private-empty');
});

test('lists', async ({ page }) => {
  await openPrayerTab(page, { demo: '1', auth: 'ok' });
  await pressButton(page, 'Pray: Mum’s recovery');
  await captureScreen(page, 'prayer-list');
  await selectFilter(page, 'Answered');
  await captureScreen(page, 'prayer-answered');
  await pressButton(page, 'Archived prayers');
  await captureScreen(page, 'prayer-archived');
  await pressButton(page, 'Back');
  await unlockPrivatePrayers(page);
  await captureScreen(page, 'prayer-private');
  await pressButton(page, /^Tom and me, /);
  await pressButton(page, 'Lock now');
  await captureScreen(page, 'prayer-detail-locked');
});

test('editor', async ({ page }) => {
  await openPrayerTab(page, { demo: '1', authMethod: 'none' });
  await pressButton(page, 'New prayer');
  await captureScreen(page, 'prayer-editor-empty');
  await page.getByRole('textbox', { name: 'Title' }).fill('Anna’s first week at the new school across town');
  await pressButton(page, 'Continue writing');
  await page
    .getByRole('textbox', { name: 'Prayer' })
    .fill('Give her one good friend, and courage at the gate. Joshua 1:9');
  await page.getByRole('textbox', { name: 'Verse' }).fill('Psalm 200');
  await page.getByRole('switch', { name: 'Private' }).click();
  await captureScreen(page, 'prayer-editor-errors');
  await pressButton(page, 'Discard changes');
  await captureScreen(page, 'prayer-editor-discard');
  await pressButton(page, 'Keep writing');
  await pressButton(page, 'Back');
  await captureScreen(page, 'prayer-list-draft');
});

test('detail and answer', async ({ page }) => {
  await openPrayerTab(page, { demo: '1' });
  await pressButton(page, /^Mum’s recovery, /);
  await captureScreen(page, 'prayer-detail');
  await pressButton(page, 'More');
  await captureScreen(page, 'prayer-detail-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Record answer');
  await page.getByRole('textbox').fill('She walked to the garden gate by herself today. Psalm 103:2');
  await captureScreen(page, 'prayer-answer');
  await pressButton(page, 'Save answer');
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
  await captureScreen(page, 'prayer-detail-answered');
});

test('pray through', async ({ page }) => {
  await openPrayerTab(page, { demo: '1' });
  await pressButton(page, /^Pray through your list/);
  await pressButton(page, 'Amen');
  await captureScreen(page, 'prayer-through');
  while (await page.getByRole('button', { name: 'Skip' }).isVisible()) await pressButton(page, 'Skip');
  await captureScreen(page, 'prayer-through-done');
});

test('reminders', async ({ page }) => {
  await openPrayerTab(page, { demo: '1', notifications: 'denied' });
  await pressButton(page, /^Mum’s recovery, /);
  await pressButton(page, /^Add a reminder/);
  await captureScreen(page, 'reminder-sheet');
  await page.getByRole('checkbox', { name: 'Saturday', exact: true }).click();
  await pressButton(page, /Change the time/);
  await captureScreen(page, 'reminder-time');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save reminder');
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminder-denied');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Reminder/);
  await captureScreen(page, 'reminder-list');
});

test('app lock', async ({ page }) => {
  await launchApp(page, { auth: 'cancelled' });
  await page.evaluate(() => window.sheafPreview.updateSettings({ appLock: true }));
  await stayInBackground(page, 60_000);
  await captureScreen(page, 'lock-app');
  await launchApp(page, { authMethod: 'none' });
  await captureScreen(page, 'lock-app-no-passcode');
});
