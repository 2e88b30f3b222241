import type { Page } from '@playwright/test';

import { BACKUP_PASSWORD } from '../backup/backupPassword';
import { pressButton } from './launchApp';

export async function fillBackupPasswords(page: Page): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(BACKUP_PASSWORD);
  await page.getByLabel('Password again', { exact: true }).fill(BACKUP_PASSWORD);
}

export async function chooseBackupFile(page: Page, filePath: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooser).setFiles(filePath);
}

export async function openBackupFile(page: Page, password = BACKUP_PASSWORD): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Open backup');
}
