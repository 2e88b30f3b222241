import { expect, test, type Page } from '@playwright/test';

import { chooseBackupFile, fillBackupPasswords, openBackupFile } from '../e2e/backupSteps';
import { launchApp, openTab, pressButton } from '../e2e/launchApp';
import { captureScreen } from './captureScreen';

async function openSettingsRow(page: Page, name: string | RegExp, parameters = {}): Promise<void> {
  await launchApp(page, parameters);
  await pressButton(page, 'Settings');
  await pressButton(page, name);
}

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, `settings-${name}`);
}

test('settings and about', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Settings');
  await captureWithText(page, 'No backup yet', 'top');
  await page.getByRole('button', { name: 'Erase all data' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');
  await pressButton(page, /^About/);
  await captureWithText(page, 'What leaves your phone', 'about');
  await page.getByText('Feather icons').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about-credits');
});

test('tip', async ({ page }) => {
  await openSettingsRow(page, /^Tip/);
  await captureWithText(page, 'Everything in Sheaf is free', 'tip');
  await pressButton(page, 'Leave a tip');
  await pressButton(page, 'Fail');
  await captureWithText(page, /didn’t go through/, 'tip-failed');
  await pressButton(page, 'Leave a tip');
  await pressButton(page, 'Pay');
  await captureWithText(page, /Your tip helps/, 'tip-thanks');
});

test('backup', async ({ page }) => {
  await openSettingsRow(page, /^Back up/, { files: 'truncated' });
  await captureWithText(page, 'This password can’t be recovered', 'backup');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Use at least 8 characters', 'backup-invalid');
  await fillBackupPasswords(page);
  await pressButton(page, 'Save');
  await captureWithText(page, /didn’t come out whole/, 'backup-failed');
  await pressButton(page, 'Share');
  await expect(page.getByText('Simulated share sheet')).toBeVisible();
  await page.getByRole('dialog').evaluate((dialog) => (dialog.style.visibility = 'hidden'));
  await page.addStyleTag({ content: '::backdrop { display: none }' });
  await captureScreen(page, 'settings-backup-progress');
  await page.keyboard.press('Escape');
  await captureWithText(page, 'Did you save the backup?', 'backup-shared');
  await pressButton(page, 'Yes, it’s saved');
  await captureWithText(page, 'Your backup is saved', 'backup-saved');
});

test('backup without a passcode', async ({ page }) => {
  await openSettingsRow(page, /^Back up/, { demo: '1', authMethod: 'none' });
  await captureWithText(page, 'This phone needs a passcode', 'backup-no-passcode');
});

test('restore', async ({ page }) => {
  await openSettingsRow(page, /^Restore/, { authMethod: 'none' });
  await captureWithText(page, 'Bring your journal back', 'restore');
  await chooseBackupFile(page, 'assets/logo.svg');
  await captureWithText(page, /isn’t a Sheaf backup/, 'restore-invalid-file');
  await chooseBackupFile(page, 'test/fixtures/backup-v1.sheaf');
  await openBackupFile(page, 'not the password');
  await captureWithText(page, 'Wrong password', 'restore-wrong-password');
  await openBackupFile(page);
  await captureWithText(page, '2 notes', 'restore-review');
  await pressButton(page, 'Restore this backup');
  await captureWithText(page, 'Replace everything on this phone?', 'restore-confirm');
});

test('erase', async ({ page }) => {
  await openSettingsRow(page, 'Erase all data');
  await captureWithText(page, 'What is erased', 'erase');
  await pressButton(page, 'Erase all data');
  await captureWithText(page, 'Erase everything?', 'erase-confirm');
});

test('backup reminder', async ({ page }) => {
  await launchApp(page, { demo: '1' });
  await page.evaluate(() => window.sheafDev.journalDatabase.execute('DELETE FROM backup_status'));
  await openTab(page, 'Notes');
  await captureWithText(page, /only on this phone/, 'backup-reminder');
});
