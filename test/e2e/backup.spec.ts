import { expect, test, type Page } from '@playwright/test';

import { dumpJournal } from '../backup/dumpJournal';
import { chooseBackupFile, fillBackupPasswords, openBackupFile } from './backupSteps';
import { launchApp, openTab, pressButton } from './launchApp';

function dumpPageJournal(page: Page): ReturnType<typeof dumpJournal> {
  return dumpJournal({
    getAll: (sql) => page.evaluate((query) => window.sheafDev.journalDatabase.getAll(query), sql),
  });
}

async function confirmRestore(page: Page): Promise<void> {
  await pressButton(page, 'Restore this backup');
  await pressButton(page, 'Replace and restore');
  await expect(page.getByText('Your journal is restored.')).toBeVisible();
}

test('acceptance 8: a wrong password changes nothing, and the right one restores every record', async ({
  page,
}) => {
  await launchApp(page, { demo: '1', auth: 'ok' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Back up,/);
  await fillBackupPasswords(page);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save');
  const backupPath = await (await download).path();
  await pressButton(page, 'Done');
  const originalRecords = await dumpPageJournal(page);
  expect(originalRecords.notes?.length).toBeGreaterThan(50);

  await pressButton(page, 'Erase all data');
  await pressButton(page, 'Erase all data');
  await pressButton(page, 'Erase everything');
  await pressButton(page, 'Restore from a backup');

  await chooseBackupFile(page, backupPath);
  await openBackupFile(page, 'not the password');
  await expect(page.getByText('Wrong password', { exact: true })).toBeVisible();
  expect(Object.values(await dumpPageJournal(page)).flat()).toEqual([]);

  await openBackupFile(page);
  await confirmRestore(page);
  expect(await dumpPageJournal(page)).toEqual(originalRecords);

  await launchApp(page, { onboarded: null });
  await expect(page.getByRole('tab', { name: 'Notes' })).toBeVisible();
  expect(await dumpPageJournal(page)).toEqual(originalRecords);
});

test('the version 1 fixture restores over an existing journal, with private prayers locked', async ({
  page,
}) => {
  await launchApp(page, { demo: '1', auth: 'ok' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Restore,/);
  await chooseBackupFile(page, 'test/fixtures/backup-v1.sheaf');
  await openBackupFile(page);
  await confirmRestore(page);

  await openTab(page, 'Notes');
  await expect(page.getByRole('button', { name: /Alive to God/ })).toBeVisible();
  await openTab(page, 'Prayer');
  await page.getByRole('radio', { name: 'Private' }).click();
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await expect(page.getByText('A quiet confession')).toHaveCount(0);
  await pressButton(page, 'Unlock');
  await expect(page.getByText('A quiet confession')).toBeVisible();
});
